import type { PageInput } from '@rollbook/contract/schemas';
import { expressionBuilder, sql, type SelectQueryBuilder } from 'kysely';
import { afterPrefix, prefixesIn, readPage, searchWords, type Reader, type Tables } from '#platform';
import { narrowest, type Criterion } from './criteria';
import type { MembershipRow } from '../tables';

const FEW_MATCHES = 1500;

/** A `name` has a row for each word. A `record` has one row, with the words of its name, number and address. */
type Kind = Tables['memberWords']['kind'];

export function wordRowsOf({
  id,
  name,
  sortName,
  number,
  email,
  erased,
}: Pick<MembershipRow, 'id' | 'name' | 'sortName' | 'number' | 'email' | 'erased'>) {
  const row = (kind: Kind, words: string[], personName = '', word = '', wordBefore = '') => ({
    kind,
    word,
    wordBefore,
    allWords: ` ${words.join(' ')}`,
    personName,
    personId: id,
  });
  const ofName = erased ? [] : searchWords(name).sort();
  return [
    ...ofName.map((word, index) => row('name', ofName, sortName, word, ofName[index - 1])),
    row('record', searchWords([name, number, email].join(' '))),
  ];
}

const startsAWord = (prefix: string) => sql<string>`('% ' || ${prefix} || '%')`;

/** The member list's search, for acting on all that it finds. The list itself is read from the catalogue. */
export function recordsFoundBy({ db }: Reader, q = ''): Criterion | undefined {
  const prefixes = prefixesIn(q);
  if (prefixes.length === 0) return undefined;
  const candidates = db
    .selectFrom('memberWords')
    .select('personId as id')
    .where((words) => words.and({ kind: 'record', word: '', personName: '' }))
    .where((words) => words.and(prefixes.map((prefix) => words('allWords', 'like', startsAWord(prefix)))));
  const eb = expressionBuilder<Tables, 'memberships'>();
  return { condition: eb.exists(candidates.where('personId', '=', eb.ref('memberships.id'))) };
}

/** The ids of those whose name has just these words, in any order and whatever their case or accents. */
export function selectNamesakes({ db }: Reader, name: string) {
  const words = searchWords(name).sort();
  return db
    .selectFrom('memberWords')
    .select('personId as id')
    .where((eb) => eb.and({ kind: 'name', word: words[0] ?? '', allWords: ` ${words.join(' ')}` }));
}

export interface Search extends Criterion {
  /** One row for each person found. */
  hits: SelectQueryBuilder<Tables, 'memberWords', object>;
}

/** Finds the people who have, for each word typed, a word that starts with it. With no word typed there is no search. */
export async function searchFor(ctx: Reader, q = ''): Promise<Search | undefined> {
  const typed = prefixesIn(q).map((prefix) => {
    const range = ctx.db
      .selectFrom('memberWords')
      .where('kind', '=', 'name')
      .where('word', '>=', prefix)
      .where('word', '<', afterPrefix(prefix));
    return { prefix, range, candidates: range.select('personId as id'), fewIs: FEW_MATCHES };
  });
  const lead = (typed.length > 1 && (await narrowest(ctx, typed))) || typed[0];
  if (!lead) return undefined;

  // Someone with two words in the range is found under the first.
  let hits = lead.range.where('wordBefore', '<', lead.prefix);
  for (const { prefix } of typed)
    if (prefix !== lead.prefix) hits = hits.where('allWords', 'like', startsAWord(prefix));
  const candidates = hits.select('personId as id');
  const eb = expressionBuilder<Tables, 'memberships'>();
  return {
    hits,
    candidates,
    isExact: true,
    looksUp: true,
    fewIs: FEW_MATCHES,
    condition: eb.exists(candidates.where('personId', '=', eb.ref('memberships.id'))),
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
