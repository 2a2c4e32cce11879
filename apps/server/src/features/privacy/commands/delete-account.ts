import { addToDay } from '@rollbook/contract/calendar';
import { checkPassword, deleteUser } from '#features/accounts';
import { disownFiles } from '#features/files';
import {
  lockMembership,
  logActivity,
  personalData,
  recordDeparture,
  updateMembership,
} from '#features/members';
import { invalid, job, Refusal, type Context, type SignedIn, type Tx } from '#platform';
import { hasPassword, recordsOf } from '../queries';
import { getRetention } from '../retention';

export async function confirmDeletion(ctx: Context<SignedIn>, typed: { email: string; password: string }) {
  if (typed.email !== ctx.actor.user.email) throw invalid({ email: 'Type the address of this account.' });
  if (!(await hasPassword(ctx))) return;
  await checkPassword(ctx, typed).catch((error: unknown) => {
    throw error instanceof Refusal && error.code === 'unauthenticated'
      ? invalid({ password: 'This is not your password.' })
      : error;
  });
}

export async function deleteAccount(outside: Tx<SignedIn>) {
  const userId = outside.actor.user.id;
  for (const { membershipId, ...community } of await recordsOf(outside, userId)) {
    const tx = outside.within(community);
    const { departure, role } = await lockMembership(tx, membershipId);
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
  await deleteUser(outside, userId);
}

export const erasePersonalData = job(
  'erase personal data',
  {},
  async (ctx, { membershipId }: { membershipId: string }) => {
    // From the top floor down, so that what one feature's erasing logs or notifies is erased in its turn.
    for (const { erase } of ctx.provided(personalData).toReversed()) {
      if (erase) await ctx.transaction((tx) => erase(tx, membershipId));
    }
  },
);
