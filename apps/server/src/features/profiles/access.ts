import type { Visibility } from '@rollbook/contract/profiles';
import { expressionBuilder } from 'kysely';
import { unindexed, type Actor, type Tables } from '#platform';
import type { Audience } from './tables';

/** No role or duty counts here, and neither does grace. */
export const audienceOf = ({ membership }: Actor): Audience =>
  membership?.status === 'active' ? 'members' : 'public';

export const maySee = (audience: Audience, visibility: Visibility) =>
  visibility === 'public' || (visibility === 'members' && audience === 'members');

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
