import type { PageInput } from '@rollbook/contract/schemas';
import { expressionBuilder, sql, type SelectQueryBuilder } from 'kysely';
import { afterPrefix, prefixesIn, readPage, searchWords, type Reader, type Tables } from '#platform';
import { narrowest, type Criterion } from './criteria';
import { END_OF_NAME, spaced } from './words';

const FEW_MATCHES = 1500;

/** Joined in SQL, since SQLite plans a statement again each time that a whole pattern is passed as a parameter. */
const startsAWord = (prefix: string, rest = '%') => sql<string>`('% ' || ${prefix} || ${rest})`;

function hasWordsStarting(prefixes: string[], rest?: string) {
  const eb = expressionBuilder<Tables, 'memberships'>();
  return eb.and(prefixes.map((prefix) => eb('memberships.words', 'like', startsAWord(prefix, rest))));
}

/** The member list's search, for acting on all that it finds. The list itself is read from the catalogue. */
export function recordsFoundBy(q = ''): Criterion | undefined {
  const prefixes = prefixesIn(q);
  return prefixes.length > 0 ? { condition: hasWordsStarting(prefixes) } : undefined;
}

/** The ids of those whose name has just these words, in any order and whatever their case or accents. */
export function selectNamesakes({ db }: Reader, name: string) {
  const words = searchWords(name).sort();
  return db
    .selectFrom('memberWords')
    .select('personId as id')
    .where((eb) => eb.and({ word: words[0] ?? '', allWords: spaced(words) }));
}

export interface Search extends Criterion {
  /** One row for each person found. */
  hits: SelectQueryBuilder<Tables, 'memberWords', object>;
}

/** Finds the people who have, for each word typed, a word that starts with it. With no word typed there is no search. */
export async function searchFor(ctx: Reader, q = ''): Promise<Search | undefined> {
  const prefixes = prefixesIn(q);
  const typed = prefixes.map((prefix) => {
    const range = ctx.db
      .selectFrom('memberWords')
      .where('word', '>=', prefix)
      .where('word', '<', afterPrefix(prefix));
    return { prefix, range, candidates: range.select('personId as id'), fewIs: FEW_MATCHES };
  });
  const lead = (typed.length > 1 && (await narrowest(ctx, typed))) || typed[0];
  if (!lead) return undefined;

  // Someone with two words in the range is found under the first.
  let hits = lead.range.where('wordBefore', '<', lead.prefix);
  for (const prefix of prefixes)
    if (prefix !== lead.prefix) hits = hits.where('allWords', 'like', startsAWord(prefix));
  return {
    hits,
    candidates: hits.select('personId as id'),
    isExact: true,
    fewIs: FEW_MATCHES,
    condition: hasWordsStarting(prefixes, `%${END_OF_NAME}%`),
  };
}

/**
 * A page of the people in `query` whom a search finds. The best match comes first: by the word that matched, then by
 * name. That is the order of the index, so a page costs the same however many match.
 */
export function readFound<DB, TB extends keyof DB, Row, Item>(
  query: SelectQueryBuilder<DB, TB, Row>,
  page: PageInput,
  { search, present }: { search: Search; present: (row: Row) => Item },
) {
  const hits = search.hits.select(['word', 'personName', 'personId']);
  const people = query as unknown as SelectQueryBuilder<Tables, 'memberships', Row>;
  return readPage(people.innerJoin(hits.as('hits'), 'hits.personId', 'memberships.id'), page, {
    order: ['hits.word', 'hits.personName', 'hits.personId'],
    present,
  });
}
