import type { Expression, SelectQueryBuilder, SqlBool } from 'kysely';
import { rowLimit, type Match, type Reader, type Tables } from '#platform';

const FEW = 300;

/** One thing that a filter asks of a person. */
export interface Criterion {
  /** Judges a row of `memberships`. It must offer that table's indexes nothing, or the planner may prefer them to the sort's. */
  condition: Expression<SqlBool>;
  /** The ids of all who could match, read from one index. */
  candidates?: SelectQueryBuilder<Tables, never, { id: string }>;
  /** The candidates are the matches, once each. */
  isExact?: boolean;
  /** Its condition reads another table for each person, which is slow when asked of many. */
  looksUp?: boolean;
  /** Below this many candidates, sorting them beats walking the roll in order until a page is full. */
  fewIs?: number;
}

/** Lists are read from the catalogue, which needs the same thing said its way. Whatever acts on people asks the database. */
export interface FilterCriterion extends Criterion {
  /** One that takes a query is read only when a list needs it. */
  matching: Match | { read: () => Promise<Match> };
}

export const matchingsOf = (criteria: FilterCriterion[]) =>
  Promise.all(criteria.map(async ({ matching }) => ('read' in matching ? matching.read() : matching)));

/**
 * The criterion with the fewest candidates, if any has few. No planner can know this, since it depends on the value
 * asked for: one chapter holds a third of the roll and another holds nine people.
 */
export async function narrowest<C extends Omit<Criterion, 'condition'>>(
  { db }: Reader,
  criteria: C[],
): Promise<C | undefined> {
  let best: { criterion: C; count: number } | undefined;
  for (const criterion of criteria) {
    if (!criterion.candidates) continue;
    const limit = Math.min(criterion.fewIs ?? FEW, best?.count ?? Infinity);
    const some = criterion.candidates.limit(rowLimit(criterion.fewIs ?? FEW)).as('some');
    const { count } = await db
      .selectFrom(some)
      .select(db.fn.countAll<number>().as('count'))
      .executeTakeFirstOrThrow();
    if (count < limit) best = { criterion, count };
  }
  return best?.criterion;
}
