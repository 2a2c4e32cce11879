import { insertAll, prepared, searchWords, type Tables, type Tx } from '#platform';
import type { MembershipRow } from '../tables';

// A record's `words` are those of its name, a bar, and those that only the office searches by: " ada byron| 0042".
// Each word before the bar also has a row in `memberWords`.

export const END_OF_NAME = '|';

/** A space stands before each word, so that `like` can ask how one starts. */
export const spaced = (words: string[]) => (words.length > 0 ? ` ${words.join(' ')}` : '');

export function wordsOf({
  name,
  number,
  email,
  erased,
}: Pick<MembershipRow, 'name' | 'number' | 'email' | 'erased'>) {
  const others = searchWords([erased ? name : '', number, email].join(' '));
  return spaced(erased ? [] : searchWords(name).sort()) + END_OF_NAME + spaced(others);
}

type Filed = Pick<MembershipRow, 'id' | 'sortName' | 'words'>;

export function wordRowsOf(people: Filed[]) {
  const rows: Omit<Tables['memberWords'], 'communityId'>[] = [];
  for (const { id: personId, sortName: personName, words } of people) {
    const allWords = words.slice(0, words.indexOf(END_OF_NAME));
    let wordBefore = '';
    for (const word of allWords.split(' ').slice(1)) {
      rows.push({ word, wordBefore, allWords, personName, personId });
      wordBefore = word;
    }
  }
  return rows;
}

export const fileWords = ({ db }: Tx, people: Filed[]) => insertAll(db, 'memberWords', wordRowsOf(people));

const deleteRow = prepared((db, key: Record<'word' | 'personName' | 'personId', string>) =>
  db
    .deleteFrom('memberWords')
    .where('word', '=', key.word)
    .where('personName', '=', key.personName)
    .where('personId', '=', key.personId),
);

/** Takes the records as they were when their words were filed. */
export async function unfileWords(tx: Tx, people: Filed[]) {
  for (const { word, personName, personId } of wordRowsOf(people))
    await deleteRow(tx, { word, personName, personId });
}
