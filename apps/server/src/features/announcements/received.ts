import type { PageInput } from '@rollbook/contract/schemas';
import { presentDocument } from '#features/files';
import { found, prepared, readNewestFirst, type Db, type Member, type Reader } from '#platform';
import { mergeName } from './merge';
import { attachmentsOf } from './queries';

// Someone's notification of an announcement is also the record that it was sent to them.
const selectReceived = (db: Db, membershipId: string) =>
  db
    .selectFrom('notifications')
    .innerJoin('announcements', 'announcements.noticeId', 'notifications.id')
    .select(['announcements.id', 'notifications.title', 'notifications.at as sentAt', 'read'])
    .where('notifications.membershipId', '=', membershipId);

const readList = prepared((db, args: { membershipId: string; before: string; limit: number }) =>
  selectReceived(db, args.membershipId)
    .select(['notifications.body as excerpt', 'noticeId'])
    .where('notifications.id', '<', args.before)
    .orderBy('notifications.id', 'desc')
    .limit((eb) => eb.lit(args.limit)),
);

export const listReceived = (ctx: Reader<Member>, input: PageInput) =>
  readNewestFirst(input, 'noticeId', (range) =>
    readList(ctx, { ...range, membershipId: ctx.actor.membership.id }),
  );

const readOne = prepared((db, { membershipId, id }: { membershipId: string; id: string }) =>
  selectReceived(db, membershipId)
    .innerJoin('memberships', 'memberships.id', 'notifications.membershipId')
    .select(['content', 'memberships.name'])
    .where('announcements.id', '=', id),
);

export async function getReceived(ctx: Reader<Member>, { id }: { id: string }) {
  const row = found((await readOne(ctx, { id, membershipId: ctx.actor.membership.id }))[0]);
  return {
    ...row,
    content: mergeName(row, row.name).content,
    attachments: (await attachmentsOf(ctx, { id })).map((file) => presentDocument(ctx, file)),
  };
}
