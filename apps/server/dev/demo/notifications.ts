import { later } from '#platform';
import { seededRandom } from '../large/random';
import type { Demo } from './roll';

/** Notifications are listed by id, and those of the demo's past have only just been given theirs. */
export async function backdateNotifications({ ctx }: Demo) {
  const random = seededRandom(13);
  await ctx.transaction(async ({ db, now }) => {
    const past = db.selectFrom('notifications').select(['membershipId', 'id', 'at']).where('at', '<', now);
    for (const { at, ...key } of await past.execute())
      await db
        .updateTable('notifications')
        .set({ id: random.idAt(at), ...(at < later(now, { days: -7 }) && { read: true }) })
        .where((eb) => eb.and(key))
        .execute();
  });
}
