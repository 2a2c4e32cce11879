import type { MembershipRow } from '#features/members';
import { isOwner, type Actor, type Member } from '#platform';

/** Whoever decides which account holds a record could take its duties for themselves. */
export const mayDecideClaim = (actor: Member, { role }: Pick<MembershipRow, 'role'>) =>
  role === 'member' || isOwner(actor);

export const mayDetach = (actor: Member, person: Pick<MembershipRow, 'id' | 'role'>) =>
  mayDecideClaim(actor, person) && person.id !== actor.membership.id;

/** An account has one record in a community. It can still take over a role, from a record that holds nothing else. */
export function obstacleToAccepting({ membership }: Actor, invited: Pick<MembershipRow, 'role' | 'stage'>) {
  if (!membership) return null;
  if (invited.role === 'member' || invited.stage !== 'guest')
    return 'Your account already has a record here. If this one is yours too, ask the office to detach your account from the other, then open this link again.';
  return membership.role === 'member'
    ? null
    : 'You are already on the team. If this invitation is for you, ask an owner to change your role instead.';
}
