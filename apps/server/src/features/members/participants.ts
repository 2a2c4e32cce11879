import { expressionBuilder } from 'kysely';
import { prepared, unindexed, type Reader, type Tables } from '#platform';
import { FORMER_MEMBER } from './present';

/** A condition on `memberships`: active or in grace. */
export function isCurrentOn(today: string) {
  const eb = expressionBuilder<Tables, 'memberships'>();
  return eb.and([
    eb('memberships.suspended', '!=', true),
    eb('memberships.departure', 'is', null),
    eb(unindexed('memberships.stage'), '=', 'admitted'),
    eb(unindexed('memberships.graceEndsOn'), '>=', today),
  ]);
}

/** `takesPart` as a condition on `memberships`, for those who have an account. */
export function takesPartOn(today: string) {
  const eb = expressionBuilder<Tables, 'memberships'>();
  const dutiesInForce = eb
    .selectFrom('duties')
    .select('duties.id')
    .whereRef('duties.membershipId', '=', 'memberships.id')
    .where((duty) => duty('duties.endsOn', 'is', null).or('duties.endsOn', '>=', today));
  return eb.and([
    eb('memberships.suspended', '!=', true),
    eb('memberships.userId', 'is not', null),
    eb.or([isCurrentOn(today), eb(unindexed('memberships.role'), '=', 'faculty'), eb.exists(dutiesInForce)]),
  ]);
}

const readNames = prepared((db, { ids }: { ids: string[] }) =>
  db.selectFrom('memberships').select(['id', 'name', 'erased']).where('id', 'in', ids),
);

/** The names that other members see. */
export async function namesOf(ctx: Reader, ids: string[]) {
  const rows = ids.length > 0 ? await readNames(ctx, { ids: [...new Set(ids)] }) : [];
  return new Map(rows.map(({ id, name, erased }) => [id, erased ? FORMER_MEMBER : name]));
}

export const nameOf = async (ctx: Reader, id: string) => (await namesOf(ctx, [id])).get(id) ?? FORMER_MEMBER;
