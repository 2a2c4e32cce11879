import { getMember } from '#features/members';
import { notFound, type Member, type Reader } from '#platform';
import { mayDecideClaim, mayDetach, obstacleToAccepting } from './access';
import { idIn, linkTo } from './links';

/** An invitation is void once its record gains or loses a role: others may have seen its link, or its reason is gone. */
const selectInvitations = ({ db }: Reader) =>
  db
    .selectFrom('invitations')
    .innerJoin('memberships', 'memberships.id', 'invitations.membershipId')
    .select(['invitations.id', 'membershipId', 'expiresAt', 'mail', 'name', 'email', 'role', 'stage'])
    .where('userId', 'is', null)
    .where((eb) => eb('ownersOnly', '=', eb.parens('role', '!=', 'member').$castTo<boolean>()));

export const findOpenInvitation = (ctx: Reader, id: string) =>
  selectInvitations(ctx).where('invitations.id', '=', id).where('expiresAt', '>', ctx.now).executeTakeFirst();

/** Those of these people to whom a link that still works has been mailed, or is about to be. */
export async function alreadyMailed(ctx: Reader, membershipIds: string[], expiringAfter: string) {
  const open = await selectInvitations(ctx)
    .where('membershipId', 'in', membershipIds)
    .where('expiresAt', '>', expiringAfter)
    .where('mail', 'in', ['queued', 'sent'])
    .execute();
  return new Set(open.map(({ membershipId }) => membershipId));
}

export async function openInvitation(ctx: Reader, { token }: { token: string }) {
  const id = idIn(ctx, token);
  const invitation = id && (await findOpenInvitation(ctx, id));
  if (!invitation)
    throw notFound(
      `It has been used, replaced or withdrawn, or it has expired. Ask ${ctx.community.name} for a new invitation.`,
    );
  return { ...invitation, obstacle: obstacleToAccepting(ctx.actor, invitation) };
}

/** Enough for its owner to know it by, and no use to anyone else. */
const masked = (email: string) => email.replace(/^(.).*@(.).*?(\.[^.]+)?$/u, '$1•••@$2•••$3');

export async function describeInvitation(ctx: Reader, link: { token: string }) {
  const { name, email, role, obstacle } = await openInvitation(ctx, link);
  return { name, maskedEmail: email && masked(email), role, obstacle };
}

export async function getClaim(ctx: Reader<Member>, { id }: { id: string }) {
  const person = await getMember(ctx, { id });
  const account = await ctx.db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['users.name', 'users.email'])
    .where('memberships.id', '=', id)
    .executeTakeFirst();
  if (account)
    return { account, invitation: null, can: { invite: false, detach: mayDetach(ctx.actor, person) } };

  const invite = mayDecideClaim(ctx.actor, person) && person.departure !== 'died';
  const made = invite && (await selectInvitations(ctx).where('membershipId', '=', id).executeTakeFirst());
  return {
    account: null,
    invitation: made ? { ...made, url: made.expiresAt > ctx.now ? linkTo(ctx, made.id) : null } : null,
    can: { invite, detach: false },
  };
}
