import { addressIn, testMessages } from '#features/notifications';
import type { Context, Member } from '#platform';
import { openCourier } from '../delivery/couriers';
import { channelsOf, findManaged } from '../queries';

const NO_ADDRESS = {
  push: 'No device has push turned on.',
  email: 'Your record has no e-mail address.',
  messaging: 'Add your number in your notification settings first.',
};

export async function sendTest(ctx: Context<Member>, { id }: { id: string }) {
  const row = await findManaged(ctx, id);
  await testMessages.spend(ctx, ctx.actor.user.id);
  const test = { ...row, title: `Test: ${row.title}`, path: ['admin', 'communications', id] };
  const results = (await channelsOf(ctx, id)).map(async ({ channel }) => {
    const { to, ...me } = await ctx.db
      .selectFrom('memberships')
      .select(['id as membershipId', 'name', 'userId', addressIn(channel).as('to')])
      .where('id', '=', ctx.actor.membership.id)
      .executeTakeFirstOrThrow();
    if (!to) return { channel, problem: NO_ADDRESS[channel] };
    try {
      const deliver = await openCourier(ctx, channel, test);
      await deliver({ ...me, to });
      return { channel, problem: null };
    } catch (error) {
      return { channel, problem: (error as Error).message };
    }
  });
  return { results: await Promise.all(results) };
}
