import { EVERYONE } from '@rollbook/contract/audience';
import type { NewCommunity, NewOwner } from '@rollbook/contract/setup';
import { confirmPassword, createUser, findUserByEmail, hashPassword, makeOperator } from '#features/accounts';
import { createCommunity } from '#features/communities';
import { createSpace } from '#features/feed';
import { createCategory, createMembership, grantDuty, logActivity } from '#features/members';
import { claimServerValue, type Context, type Tx } from '#platform';
import { hasOwner } from './queries';

export async function foundCommunity(
  outside: Tx,
  { name, slug, brandColor, timeZone, currency, category }: NewCommunity,
  owner: { id: string; name: string; email: string },
) {
  const tx = outside.within(await createCommunity(outside, { name, slug, brandColor, timeZone, currency }));
  await createCategory(tx, { name: category });
  await createSpace(tx, { name: 'General', description: '', audience: EVERYONE, staffPostsOnly: false });
  const id = await createMembership(tx, { userId: owner.id, name: owner.name, email: owner.email });
  await grantDuty(tx, id, { duty: 'owner' });
  await logActivity(tx, id, 'Set up the community');
  return { slug };
}

export type CheckedOwner = { name: string; email: string; passwordHash: string | null; id?: string };

/** An account that exists must show its password: anyone could have signed up with that address. */
export async function checkOwner(ctx: Context, { password, ...owner }: NewOwner): Promise<CheckedOwner> {
  if (!(await findUserByEmail(ctx, owner.email)))
    return { ...owner, passwordHash: await hashPassword(password) };
  const advice = `${owner.email} already has an account with another password. Give that one, or run "rollbook reset-password" first.`;
  return confirmPassword(ctx, { email: owner.email, password }, { 'owner.password': advice });
}

/** The server's first owner is also its operator. */
export async function foundWithOwner(tx: Tx, community: NewCommunity, owner: CheckedOwner) {
  const isFirst = (await claimServerValue(tx, 'set up', tx.now)) && !(await hasOwner(tx));
  const userId = owner.id ?? (await createUser(tx, owner));
  if (isFirst) await makeOperator(tx, userId);
  await foundCommunity(tx, community, { ...owner, id: userId });
  return { userId, isFirst };
}
