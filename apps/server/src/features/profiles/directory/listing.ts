import { hasOptions } from '@rollbook/contract/fields';
import { searchWords, type Tx } from '#platform';
import { shownTo, type Entry } from '../entries';
import type { Subject } from '../queries';
import type { Audience } from '../tables';

const MAX_WORDS = 300;
const MAX_CHOICES = 1000;
const SUMMARIZED = ['headline', 'employer', 'location'];

/** Nobody can type this as a word, so it can stand among them. */
export const choiceWord = (fieldAndOption: string) => `=${fieldAndOption}`;

type Listed = Pick<Subject, 'membershipId' | 'listed' | 'onPublicPage' | 'entries'>;

const textsOf = ({ value }: Entry) => [value].flat().filter((part) => typeof part === 'string');

function wordsOf(shown: Entry[]) {
  const isLong = ({ field }: Entry) => Number(field.kind === 'longText');
  const texts = shown.toSorted((a, b) => isLong(a) - isLong(b)).flatMap(textsOf);
  const choices = shown
    .filter(({ field }) => hasOptions(field.kind))
    .flatMap((entry) => textsOf(entry).map((option) => choiceWord(`${entry.field.id}:${option}`)));
  const prose = texts.join(' ').replace(/https?:\/\/(www\.)?/g, '');
  return [...searchWords(prose).slice(0, MAX_WORDS), ...choices.slice(0, MAX_CHOICES)];
}

/** What the directory holds of a profile, worked out for each audience so that no query ever reads a value. */
export function listingOf({ membershipId, listed, onPublicPage, entries }: Listed) {
  const summaryFor = (audience: Audience) =>
    shownTo(audience, entries)
      .filter(({ field }) => SUMMARIZED.includes(field.id))
      .flatMap(textsOf)
      .join(' · ');

  return {
    membershipId,
    listed,
    onPublicPage,
    membersSummary: summaryFor('members'),
    publicSummary: summaryFor('public'),
    membersWords: wordsOf(shownTo('members', entries)),
    publicWords: wordsOf(shownTo('public', entries)),
  };
}

/** Call with the membership locked. */
export async function saveListing({ db }: Tx, subject: Listed) {
  const profile = listingOf(subject);
  await db
    .insertInto('profiles')
    .values(profile)
    .onConflict((existing) => existing.columns(['communityId', 'membershipId']).doUpdateSet(profile))
    .execute();
}
