import { setTimeout } from 'node:timers/promises';
import { MENTION } from '@rollbook/contract/mentions';
import { sql } from 'kysely';
import { inEachCommunity } from '#features/communities';
import {
  afterPrefix,
  insertAll,
  MAX_SEARCH_WORDS,
  prepared,
  recurringJob,
  rowLimit,
  searchWords,
  type Db,
  type Tx,
} from '#platform';
import type { PostRow } from './tables';

// Each word of a post belongs on another page of the index, and its author should not wait for them all to be written.
// So the words wait in one row of `unfiledWords`, where searches find them too, until a job files them.

const POSTS_A_BATCH = 10;
/** Nobody waits for this work, so members' own writes get most of the time. */
const PAUSE_MS = 40;

type Written = Pick<PostRow, 'id' | 'text'>;

/** The commonest English words are left out: they are in nearly every post, and find nothing in particular. */
export const wordsOf = (text: string) =>
  searchWords(text.replace(MENTION, ' ')).filter(
    (word) => !/^([a-z]|of|to|in|is|it|on|at|as|an|be|by|or|we|the|and)$/.test(word),
  );

/** For each word typed, the posts that have a word starting with it. One of two letters must be the whole word. */
export const postsWithEachWord = (db: Db, q: string) =>
  wordsOf(q)
    .slice(0, MAX_SEARCH_WORDS)
    .map((word) => {
      const [last, spelled] = word.length > 2 ? [afterPrefix(word), word] : [word, `${word} `];
      return db
        .selectFrom('postWords')
        .select('postId')
        .where('word', '>=', word)
        .where('word', '<=', last)
        .unionAll(
          db
            .selectFrom('unfiledWords')
            .select('postId')
            .where('words', 'like', sql<string>`('% ' || ${spelled} || '%')`),
        );
    });

const putAside = prepared((db, row: { postId: string; words: string }) =>
  db.insertInto('unfiledWords').values(row),
);

export const addToSearch = (tx: Tx, { id, text }: Written) =>
  putAside(tx, { postId: id, words: ` ${wordsOf(text).join(' ')} ` });

export async function dropFromSearch({ db }: Tx, { id, text }: Written) {
  // In this order, since the first waits for a job that is filing them.
  await db.deleteFrom('unfiledWords').where('postId', '=', id).execute();
  const words = wordsOf(text);
  if (words.length > 0)
    await db.deleteFrom('postWords').where('word', 'in', words).where('postId', '=', id).execute();
}

/** Says whether there is more to do. */
async function fileSome(tx: Tx) {
  const some = tx.db.selectFrom('unfiledWords').select('postId').limit(rowLimit(POSTS_A_BATCH));
  const posts = await tx.db.deleteFrom('unfiledWords').where('postId', 'in', some).returningAll().execute();
  const rows = posts.flatMap(({ postId, words }) =>
    (words.match(/[^ ]+/g) ?? []).map((word) => ({ word, postId })),
  );
  await insertAll(tx.db, 'postWords', rows);
  return posts.length === POSTS_A_BATCH;
}

export const fileWords = recurringJob('file the words of new posts', { everyMinutes: 1 }, async (outside) => {
  const waiting = await outside.dbAcrossCommunities
    .selectFrom('unfiledWords')
    .select('communityId')
    .distinct()
    .execute();
  await inEachCommunity(outside, waiting, async (ctx) => {
    while (!ctx.stopping.aborted && (await ctx.transaction(fileSome))) await setTimeout(PAUSE_MS);
  });
});
