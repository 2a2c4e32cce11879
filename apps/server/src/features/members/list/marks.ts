import type { MemberFilter } from '@rollbook/contract/members';
import { expressionBuilder } from 'kysely';
import { groupBy, match, prepared, slot, unindexed, type Reader, type Tables, type Tx } from '#platform';
import { matchingsOf, type FilterCriterion } from './criteria';

// How a feature on a higher floor adds to the member filter: it marks people, and says which marks a filter asks for.

export const filterCriteria =
  slot<(ctx: Reader, filter: MemberFilter) => FilterCriterion[] | Promise<FilterCriterion[]>>(
    'filterCriteria',
  );

const MARKS_AT_ONCE = 200;

const eb = expressionBuilder<Tables, 'memberships'>();

const deleteMarks = prepared((db, { ids, mark }: { ids: string[]; mark: string }) =>
  db.deleteFrom('memberMarks').where('membershipId', 'in', ids).where('mark', '=', mark),
);
const writeMarks = prepared((db, { ids, marks, values }: Record<'ids' | 'marks' | 'values', string[]>) =>
  db
    .insertInto('memberMarks')
    .values(ids.map((membershipId, at) => ({ membershipId, mark: marks[at] ?? '', value: values[at] ?? '' })))
    .onConflict((earlier) =>
      earlier
        .columns(['communityId', 'membershipId', 'mark'])
        .doUpdateSet((row) => ({ value: row.ref('excluded.value') }))
        .whereRef('memberMarks.value', '!=', 'excluded.value'),
    ),
);

/** Sets the value that each person has under a mark. An empty one takes the mark away. */
export async function setMarks(tx: Tx, marks: Record<'id' | 'mark' | 'value', string>[]) {
  const [given, taken] = [marks.filter(({ value }) => value), marks.filter(({ value }) => !value)];
  for (const [mark, people] of groupBy(taken, ({ mark }) => mark))
    await deleteMarks(tx, { ids: people.map(({ id }) => id), mark });
  for (let start = 0; start < given.length; start += MARKS_AT_ONCE) {
    const some = given.slice(start, start + MARKS_AT_ONCE);
    await writeMarks(tx, {
      ids: some.map(({ id }) => id),
      marks: some.map(({ mark }) => mark),
      values: some.map(({ value }) => value),
    });
  }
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
