import type { PageInput } from '@rollbook/contract/schemas';
import { expressionBuilder, sql, type SelectQueryBuilder } from 'kysely';
import { afterPrefix, prefixesIn, readPage, searchWords, type Reader, type Tables } from '#platform';
import { narrowest, type Criterion } from './criteria';
import type { MembershipRow } from '../tables';

const FEW_MATCHES = 1500;

/** Anyone may find a person by `name`. The office finds them by their `record`: name, number and address. */
type Kind = Tables['memberWords']['kind'];

export function wordRowsOf({
  id,
  name,
  sortName,
  number,
  email,
  erased,
}: Pick<MembershipRow, 'id' | 'name' | 'sortName' | 'number' | 'email' | 'erased'>) {
  const rows = (kind: Kind, text: string) =>
    searchWords(text)
      .sort()
      .map((word, index, words) => ({
        kind,
        word,
        wordBefore: words[index - 1] ?? '',
        allWords: ` ${words.join(' ')}`,
        personName: sortName,
        personId: id,
      }));
  return [...rows('name', erased ? '' : name), ...rows('record', [name, number, email].join(' '))];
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
export async function searchFor(ctx: Reader, kind: Kind, q = ''): Promise<Search | undefined> {
  const typed = prefixesIn(q).map((prefix) => {
    const range = ctx.db
      .selectFrom('memberWords')
      .where('kind', '=', kind)
      .where('word', '>=', prefix)
      .where('word', '<', afterPrefix(prefix));
    return { prefix, range, candidates: range.select('personId as id'), fewIs: FEW_MATCHES };
  });
  const lead = (typed.length > 1 && (await narrowest(ctx, typed))) || typed[0];
  if (!lead) return undefined;

  // Someone with two words in the range is found under the first.
  let hits = lead.range.where('wordBefore', '<', lead.prefix);
  for (const { prefix } of typed)
    if (prefix !== lead.prefix)
      hits = hits.where('allWords', 'like', sql<string>`('% ' || ${prefix} || '%')`);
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
