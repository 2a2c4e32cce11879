import type { Channel } from '@rollbook/contract/channels';
import { EVERY_INBOX } from '@rollbook/contract/notifications';
import { sql, type Expression, type SqlBool } from 'kysely';
import { loadMember } from '#features/members';
import { listForEach, obstacleTo } from '#features/notifications';
import { forbidden, giveWay, hasDuty, job, Refusal, rowLimit, type Reader, type Tx } from '#platform';
import { isTargeted, stretchAfter } from '../audience';
import { updateAnnouncement } from '../commands/update-announcement';
import { mergeEachName } from '../merge';
import { channelsOf } from '../queries';
import type { Target } from '../tables';
import { asParcel, NOTICE_TYPE } from './couriers';
import { deliverBatch } from './deliver';
import { addToCounts, skipTheRest } from './results';

/** Few enough that a step holds the database for some tens of milliseconds. */
const QUEUED_AT_ONCE = 1000;

/** An announcement reaches only those whom its sender could write to at the moment that it goes. */
export async function senderOf(ctx: Reader, authorId: string, { duty }: Target) {
  const sender = await loadMember(ctx, authorId);
  if (!sender || !hasDuty(duty)(sender))
    throw forbidden('Its sender no longer holds the duty that it needs.');
  return sender;
}

const selectAnnouncement = ({ db }: Reader, id: string) =>
  db.selectFrom('announcements').selectAll().where('id', '=', id);

async function addDeliveries(tx: Tx, announcementId: string, channel: Channel, who: Expression<SqlBool>) {
  const judged = tx.db
    .selectFrom('memberships')
    .select(['id', obstacleTo(tx, channel, 'announcements').as('reason')])
    .where(who)
    // A limit keeps the planner from working out the reason twice.
    .limit(rowLimit(QUEUED_AT_ONCE * 2))
    .offset(rowLimit(0));
  const added = await tx.db
    .insertInto('deliveries')
    .columns(['announcementId', 'channel', 'membershipId', 'reason', 'state', 'tries'])
    .expression((eb) =>
      eb
        .selectFrom(judged.as('judged'))
        .select([
          eb.val(announcementId).as('announcementId'),
          eb.val(channel).as('channel'),
          'judged.id',
          'judged.reason',
          sql`case when judged.reason is null then 'queued' else 'skipped' end`.as('state'),
          eb.lit(0).as('tries'),
        ]),
    )
    .returning('state')
    .execute();
  const queued = added.filter(({ state }) => state === 'queued').length;
  await addToCounts(tx, { announcementId, channel }, { queued, skipped: added.length - queued });
}

/** Says where the next stretch begins, if there is one. */
async function queueStretch(tx: Tx, id: string, afterId: string, targeted: Expression<SqlBool>) {
  // It may have been cancelled meanwhile, or its job may be running twice.
  const row = await selectAnnouncement(tx, id)
    .where('reachedId', '=', afterId)
    .forUpdate()
    .executeTakeFirst();
  if (!row) return null;
  const { lastId, isWithin } = await stretchAfter(tx, afterId, QUEUED_AT_ONCE);
  const who = isWithin.and(targeted);
  const added = await listForEach(tx, who, {
    ...asParcel(row),
    ...mergeEachName(row),
    id: row.noticeId,
    type: NOTICE_TYPE,
  });
  const channels = await channelsOf(tx, id);
  if (added > 0) for (const { channel } of channels) await addDeliveries(tx, id, channel, who);
  await updateAnnouncement(tx, id, { reachedId: lastId, recipients: row.recipients + added });
  if (lastId) return lastId;

  tx.hint(EVERY_INBOX);
  await deliverBatch.enqueueAll(
    tx,
    channels.map(({ channel, turn }) => ({ announcementId: id, channel, turn, round: 0 })),
  );
  return null;
}

/** Gives each recipient their notification and their delivery rows, a stretch of the roll at a time. Then sending starts. */
export const queueRecipients = job('queue announcement', {}, async (ctx, { id }: { id: string }) => {
  const { authorId, target, reachedId } = await selectAnnouncement(ctx, id).executeTakeFirstOrThrow();
  if (!target || reachedId === null) return;
  try {
    const targeted = await isTargeted(ctx.as(await senderOf(ctx, authorId, target)), target);
    for (let next: string | null = reachedId; next !== null; await giveWay(ctx)) {
      const afterId: string = next;
      next = await ctx.transaction((tx) => queueStretch(tx, id, afterId, targeted));
    }
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    await ctx.transaction((tx) => stopSending(tx, id, error.message));
  }
});

export async function stopSending(tx: Tx, id: string, problem: string | null) {
  await updateAnnouncement(tx, id, { cancelled: true, reachedId: null, problem });
  await skipTheRest.enqueue(tx, { id });
}
