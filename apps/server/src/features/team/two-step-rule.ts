import { lockOwnAccount } from '#features/accounts';
import { requireTwoStep } from '#features/communities';
import { logActivity } from '#features/members';
import { conflict, type Member, type Reader, type Tx } from '#platform';

const staffWithoutTwoStep = ({ db }: Reader) =>
  db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['memberships.id', 'memberships.name', 'users.id as userId'])
    .where('role', '=', 'staff')
    .where('authenticatorKey', 'is', null)
    .orderBy('sortName')
    .execute();

export async function getTwoStepRule(ctx: Reader<Member>) {
  const without = await staffWithoutTwoStep(ctx);
  return {
    required: ctx.community.staffNeedTwoStep,
    without,
    can: { require: without.every(({ id }) => id !== ctx.actor.membership.id) },
  };
}

export async function setTwoStepRule(tx: Tx<Member>, { required }: { required: boolean }) {
  if (required && !(await lockOwnAccount(tx)).authenticatorKey)
    throw conflict('Set up two-step sign-in for yourself first.');
  await requireTwoStep(tx, required);
  await logActivity(
    tx,
    tx.actor.membership.id,
    `${required ? 'Required' : 'Stopped requiring'} two-step sign-in of staff`,
  );
  for (const { userId } of await staffWithoutTwoStep(tx)) tx.disconnect(userId);
}

export async function keepTwoStep({ dbAcrossCommunities }: Tx, { userId }: { userId: string }) {
  const insisting = await dbAcrossCommunities
    .selectFrom('memberships')
    .innerJoin('communities', 'communities.id', 'memberships.communityId')
    .select('communities.name')
    .where((eb) => eb.and({ userId, role: 'staff', staffNeedTwoStep: true }))
    .executeTakeFirst();
  if (insisting) throw conflict(`${insisting.name} requires two-step sign-in of its staff, so it stays on.`);
}
