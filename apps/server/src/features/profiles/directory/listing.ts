import { hasOptions } from '@rollbook/contract/fields';
import { fold, searchWords, type Tx } from '#platform';
import { shownTo, type Entry } from '../entries';
import type { Subject } from '../queries';
import type { Audience } from '../tables';

const MAX_WORDS = 300;
const MAX_CHOICES = 1000;
const SUMMARIZED = ['headline', 'employer', 'location'];

// Nobody can type these as words. As words they share the index, which gives their holders in order of name.
export const EVERYONE = '*';
export const choiceWord = (fieldAndOption: string) => `=${fieldAndOption}`;

type Listed = Pick<Subject, 'membershipId' | 'personName' | 'listed' | 'onPublicPage' | 'entries'>;

const textsOf = ({ value }: Entry) => [value].flat().filter((part) => typeof part === 'string');

function wordsOf(name: string, shown: Entry[]) {
  const isLong = ({ field }: Entry) => Number(field.kind === 'longText');
  const texts = shown.toSorted((a, b) => isLong(a) - isLong(b)).flatMap(textsOf);
  const choices = shown
    .filter(({ field }) => hasOptions(field.kind))
    .flatMap((entry) => textsOf(entry).map((option) => choiceWord(`${entry.field.id}:${option}`)));
  const prose = [name, ...texts].join(' ').replace(/https?:\/\/(www\.)?/g, '');
  return { typed: searchWords(prose).slice(0, MAX_WORDS).sort(), exact: choices.slice(0, MAX_CHOICES) };
}

/** What the directory holds of a profile, worked out for each audience so that no query ever reads a value. */
export function listingRowsOf({ membershipId, personName, listed, onPublicPage, entries }: Listed) {
  const summaryFor = (audience: Audience) =>
    shownTo(audience, entries)
      .filter(({ field }) => SUMMARIZED.includes(field.id))
      .flatMap(textsOf)
      .join(' · ');

  function wordRowsFor(kind: Audience) {
    if (!listed || (kind === 'visitors' && !onPublicPage)) return [];
    // Those who are signed in find names in `memberWords`, which has the whole roll.
    const { typed, exact } = wordsOf(kind === 'visitors' ? personName : '', shownTo(kind, entries));
    if (kind === 'visitors') exact.push(EVERYONE);
    const allWords = ` ${searchWords(personName).join(' ')}`;
    const person = { kind, personName: fold(personName), personId: membershipId, allWords };
    return [
      ...typed.map((word, index) => ({ ...person, word, wordBefore: typed[index - 1] ?? '' })),
      ...exact.map((word) => ({ ...person, word, wordBefore: '' })),
    ];
  }

  return {
    profile: {
      membershipId,
      listed,
      onPublicPage,
      membersSummary: summaryFor('members'),
      publicSummary: summaryFor('public'),
    },
    words: (['members', 'public', 'visitors'] as const).flatMap(wordRowsFor),
  };
}

/** Call with the membership locked. */
export async function saveListing({ db }: Tx, subject: Listed) {
  const { profile, words } = listingRowsOf(subject);
  await db
    .insertInto('profiles')
    .values(profile)
    .onConflict((existing) => existing.columns(['communityId', 'membershipId']).doUpdateSet(profile))
    .execute();
  await db.deleteFrom('profileWords').where('personId', '=', subject.membershipId).execute();
  if (words.length > 0) await db.insertInto('profileWords').values(words).execute();
}
