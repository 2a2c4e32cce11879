import type { Input, Output } from '@rollbook/contract/operation';
import type { NewCommunity, setup } from '@rollbook/contract/setup';
import { findUserByEmail, startSignIn } from '#features/accounts';
import { forbidden, invalid, type Context, type Reader, type Tx } from '#platform';
import { checkOwner, foundWithOwner, type CheckedOwner } from './found-community';
import { hasOwner, reachOfLinks } from './queries';

const PURPOSE = 'set-up link';
const alreadySetUp = () => forbidden('This server is already set up. Sign in instead.');

/** Null once an owner exists, which is also when the link stops working. */
export async function setupLink(ctx: Reader) {
  return (await hasOwner(ctx))
    ? null
    : `${ctx.settings.PUBLIC_URL}/setup?token=${ctx.keys.sign(PURPOSE, '')}`;
}

export async function firstRunStatus(
  ctx: Reader,
  { token }: { token: string },
): Promise<Output<typeof setup.status>> {
  const reach = reachOfLinks(ctx);
  if (await hasOwner(ctx)) return { state: 'done', reach };
  return { state: ctx.keys.verify(PURPOSE, '', token) ? 'ready' : 'needs link', reach };
}

export async function checkFirstRun(ctx: Context, input: Input<typeof setup.complete>) {
  const { state } = await firstRunStatus(ctx, input);
  if (state === 'done') throw alreadySetUp();
  if (state === 'needs link')
    throw forbidden('Open the set-up link that the server printed when it started.');
  // This page ends in a sign-in, and has no second step.
  if ((await findUserByEmail(ctx, input.owner.email))?.authenticatorKey)
    throw invalid({
      'owner.email': 'This account has two-step sign-in. Run "rollbook setup" for it instead.',
    });
  return checkOwner(ctx, input.owner);
}

export async function completeFirstRun(tx: Tx, community: NewCommunity, owner: CheckedOwner) {
  const { userId, isFirst } = await foundWithOwner(tx, community, owner);
  if (!isFirst) throw alreadySetUp();
  return startSignIn(tx, userId);
}
