import type { MemberFilter } from '@rollbook/contract/members';
import { expressionBuilder } from 'kysely';
import { match, prepared, slot, unindexed, type Reader, type Tables, type Tx } from '#platform';
import { matchingsOf, type FilterCriterion } from './criteria';

// How a feature on a higher floor adds to the member filter: it marks people, and says which marks a filter asks for.

export const filterCriteria =
  slot<(ctx: Reader, filter: MemberFilter) => FilterCriterion[] | Promise<FilterCriterion[]>>(
    'filterCriteria',
  );

const eb = expressionBuilder<Tables, 'memberships'>();

const deleteMarks = prepared((db, { ids, mark }: { ids: string[]; mark: string }) =>
  db.deleteFrom('memberMarks').where('membershipId', 'in', ids).where('mark', '=', mark),
);
const writeMarks = prepared((db, { ids, mark, values }: { ids: string[]; mark: string; values: string[] }) =>
  db
    .insertInto('memberMarks')
    .values(ids.map((membershipId, at) => ({ membershipId, mark, value: values[at] ?? '' })))
    .onConflict((earlier) =>
      earlier
        .columns(['communityId', 'membershipId', 'mark'])
        .doUpdateSet((marks) => ({ value: marks.ref('excluded.value') }))
        .whereRef('memberMarks.value', '!=', 'excluded.value'),
    ),
);

/** Sets the value that each of these people has under a mark. An empty one takes the mark away. */
export async function setMarks(tx: Tx, mark: string, people: Map<string, string>) {
  const marked = [...people.keys()].filter((id) => people.get(id));
  const unmarked = [...people.keys()].filter((id) => !people.get(id));
  if (unmarked.length > 0) await deleteMarks(tx, { ids: unmarked, mark });
  if (marked.length > 0)
    await writeMarks(tx, { ids: marked, mark, values: [...people.values()].filter(Boolean) });
}

export const criterion = {
  hasMark: (mark: string, from: string, to = from): FilterCriterion => ({
    matching: match.between(mark, from, to),
    condition: eb.exists(
      eb
        .selectFrom('memberMarks')
        .select('mark')
        .whereRef('membershipId', '=', 'memberships.id')
        .where('mark', '=', mark)
        .where((marks) => marks.between('value', from, to)),
    ),
  }),
  /** For a group that one index finds, and that needs no mark. The query gives each person once. */
  isAmong: (candidates: NonNullable<FilterCriterion['candidates']>): FilterCriterion => ({
    matching: {
      async read() {
        const ids = (await candidates.execute()).map(({ id }) => id);
        return match.oneOf('id', ids);
      },
    },
    condition: eb(unindexed('memberships.id'), 'in', candidates),
    candidates,
    isExact: true,
  }),
  all: (...all: FilterCriterion[]): FilterCriterion => ({
    matching: { read: async () => match.all(...(await matchingsOf(all))) },
    condition: eb.and(all.map(({ condition }) => condition)),
  }),
  any: (...any: FilterCriterion[]): FilterCriterion => ({
    matching: { read: async () => match.any(...(await matchingsOf(any))) },
    condition: eb.or(any.map(({ condition }) => condition)),
  }),
  not: (opposite: FilterCriterion): FilterCriterion => ({
    matching: { read: async () => match.not(match.all(...(await matchingsOf([opposite])))) },
    condition: eb.not(opposite.condition),
  }),
};
