import type { MemberFilter } from '@rollbook/contract/members';
import { expressionBuilder } from 'kysely';
import { insertAll, match, prepared, slot, unindexed, type Reader, type Tables, type Tx } from '#platform';
import type { FilterCriterion } from './criteria';

// How a feature on a higher floor adds to the member filter: it marks people, and says which marks a filter asks for.

export const filterCriteria =
  slot<(ctx: Reader, filter: MemberFilter) => Promise<FilterCriterion[]>>('filterCriteria');

const eb = expressionBuilder<Tables, 'memberships'>();

const deleteMarks = prepared((db, { ids, mark }: { ids: string[]; mark: string }) =>
  db.deleteFrom('memberMarks').where('membershipId', 'in', ids).where('mark', '=', mark),
);

/** Replaces the values that each of these people has under a mark. */
export async function setMarks({ db }: Tx, mark: string, people: Map<string, string[]>) {
  if (people.size === 0) return;
  await deleteMarks({ db }, { ids: [...people.keys()], mark });
  await insertAll(
    db,
    'memberMarks',
    [...people].flatMap(([membershipId, values]) => values.map((value) => ({ membershipId, mark, value }))),
  );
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
  isAmong: async (candidates: NonNullable<FilterCriterion['candidates']>): Promise<FilterCriterion> => ({
    matching: match.oneOf(
      'id',
      (await candidates.execute()).map(({ id }) => id),
    ),
    condition: eb(unindexed('memberships.id'), 'in', candidates),
    candidates,
    isExact: true,
  }),
  all: (...all: FilterCriterion[]): FilterCriterion => ({
    matching: match.all(...all.map(({ matching }) => matching)),
    condition: eb.and(all.map(({ condition }) => condition)),
  }),
  any: (...any: FilterCriterion[]): FilterCriterion => ({
    matching: match.any(...any.map(({ matching }) => matching)),
    condition: eb.or(any.map(({ condition }) => condition)),
  }),
  not: ({ matching, condition }: FilterCriterion): FilterCriterion => ({
    matching: match.not(matching),
    condition: eb.not(condition),
  }),
};
