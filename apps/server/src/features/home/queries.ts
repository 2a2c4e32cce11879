import { applicationNews } from '#features/applications';
import { presentCommunity } from '#features/communities';
import { moneyNews } from '#features/dues';
import { learningNews } from '#features/courses';
import { upcomingEvents } from '#features/events';
import { listPosts } from '#features/feed';
import { ownMemberships, standingOf } from '#features/members';
import { endOfMute } from '#features/moderation';
import { verificationOf } from '#features/verification';
import { restoredFrom, type Context, type Member, type Reader, type SignedIn } from '#platform';

export async function getMe(ctx: Context<SignedIn>) {
  const { user } = ctx.actor;
  const restoreWaits = user.isOperator && (await restoredFrom(ctx)) !== null;
  return { user, memberships: await ownMemberships(ctx), ...(restoreWaits && { restoreWaits }) };
}

export async function visitCommunity(ctx: Reader) {
  const { membership } = ctx.actor;
  return {
    community: presentCommunity(ctx.community),
    membership: membership && (await standingOf(ctx, membership.id)),
    verification: membership && ((await verificationOf(ctx, membership.id))?.status ?? null),
    mutedUntil: membership && (await endOfMute(ctx, membership.id)),
    needsTwoStep: membership?.needsTwoStep ?? false,
    can: ctx.permittedOperations(),
  };
}

export async function getHome(ctx: Reader<Member>) {
  const membership = await standingOf(ctx, ctx.actor.membership.id);
  return {
    membership,
    ...(await moneyNews(ctx, membership)),
    posts: (await listPosts(ctx, { limit: 3 })).items,
    application: await applicationNews(ctx),
    learning: await learningNews(ctx),
    events: await upcomingEvents(ctx),
  };
}
