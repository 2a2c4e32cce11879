import { MENTION } from '@rollbook/contract/mentions';
import { afterPrefix, MAX_SEARCH_WORDS, prepared, searchWords, type Db, type Tx } from '#platform';
import type { PostRow } from './tables';

/** The commonest English words are left out: they are in nearly every post, and find nothing in particular. */
export const wordsOf = (text: string) =>
  searchWords(text.replace(MENTION, ' ')).filter(
    (word) => !/^([a-z]|of|to|in|is|it|on|at|as|an|be|by|or|we|the|and)$/.test(word),
  );

/** For each word typed, the posts that have a word starting with it. */
export const postsWithEachWord = (db: Db, q: string) =>
  wordsOf(q)
    .slice(0, MAX_SEARCH_WORDS)
    .map((prefix) =>
      db
        .selectFrom('postWords')
        .select('postId')
        .where('word', '>=', prefix)
        .where('word', '<=', prefix.length > 2 ? afterPrefix(prefix) : prefix),
    );

type Words = { postId: string; words: string[] };
const insertWords = prepared((db, { postId, words }: Words) =>
  db.insertInto('postWords').values(words.map((word) => ({ word, postId }))),
);
const deleteWords = prepared((db, { postId, words }: Words) =>
  db.deleteFrom('postWords').where('word', 'in', words).where('postId', '=', postId),
);

const withWordsOf =
  (statement: typeof insertWords | typeof deleteWords) =>
  async (tx: Tx, { id, text }: Pick<PostRow, 'id' | 'text'>) => {
    const words = wordsOf(text);
    if (words.length > 0) await statement(tx, { postId: id, words });
  };

export const addToSearch = withWordsOf(insertWords);
export const dropFromSearch = withWordsOf(deleteWords);
