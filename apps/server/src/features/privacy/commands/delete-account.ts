import type { Confirmation } from '@rollbook/contract/accounts';
import { addToDay } from '@rollbook/contract/calendar';
import { confirmHolder, deleteUser } from '#features/accounts';
import { disownFiles } from '#features/files';
import {
  lockMembership,
  logActivity,
  personalData,
  recordDeparture,
  updateMembership,
} from '#features/members';
import { forgetJobsHolding, invalid, job, type Context, type SignedIn, type Tx } from '#platform';
import { recordsOf } from '../queries';
import { getRetention } from '../retention';

export async function confirmDeletion(ctx: Context<SignedIn>, typed: Confirmation & { email: string }) {
  if (typed.email !== ctx.actor.user.email) throw invalid({ email: 'Type the address of this account.' });
  await confirmHolder(ctx, typed);
}

export async function deleteAccount(outside: Tx<SignedIn>) {
  const userId = outside.actor.user.id;
  const addresses: (string | null)[] = [outside.actor.user.email];
  for (const { membershipId, ...community } of await recordsOf(outside, userId)) {
    const tx = outside.within(community);
    const { departure, role, email } = await lockMembership(tx, membershipId);
    addresses.push(email);
    if (!departure || role !== 'member') await recordDeparture(tx, membershipId, 'left');
    await updateMembership(tx, membershipId, { userId: null, email: null, erased: true });
    await logActivity(tx, membershipId, 'Account deleted');
    await tx.db
      .insertInto('keptRecords')
      .values({ membershipId, keptUntil: addToDay(tx.today, await getRetention(tx)) })
      .execute();
    await disownFiles(tx, userId);
    await erasePersonalData.enqueue(tx, { membershipId });
  }
  await forgetJobsHolding(outside, [userId, ...addresses]);
  await deleteUser(outside, userId);
}

export const erasePersonalData = job(
  'erase personal data',
  { insistent: true },
  async (ctx, { membershipId }: { membershipId: string }) => {
    // From the top floor down, so that what one feature's erasing logs or notifies is erased in its turn.
    for (const { erase } of ctx.provided(personalData).toReversed()) {
      if (erase) await ctx.transaction((tx) => erase(tx, membershipId));
    }
  },
);
