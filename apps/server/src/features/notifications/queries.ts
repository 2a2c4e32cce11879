import { MAX_UNREAD } from '@rollbook/contract/notifications';
import type { PageInput } from '@rollbook/contract/schemas';
import { sql } from 'kysely';
import { prepared, readPage, rowLimit, type Member, type Reader } from '#platform';
import { presentNotification } from './present';

export function listNotifications({ db, actor }: Reader<Member>, input: PageInput) {
  const own = db.selectFrom('notifications').selectAll().where('membershipId', '=', actor.membership.id);
  return readPage(own, input, { order: ['id'], descending: true, present: presentNotification });
}

const readUnread = prepared((db, { membershipId }: { membershipId: string }) =>
  db
    .selectFrom('notifications')
    .select('read')
    .where('membershipId', '=', membershipId)
    .where('read', '=', sql.lit(false))
    .limit(rowLimit(MAX_UNREAD)),
);

export async function countUnread(ctx: Reader<Member>) {
  return { count: (await readUnread(ctx, { membershipId: ctx.actor.membership.id })).length };
}
