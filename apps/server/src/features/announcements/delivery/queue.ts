import type { Channel } from '@rollbook/contract/channels';
import { EVERY_INBOX } from '@rollbook/contract/notifications';
import { sql, type Expression, type SqlBool } from 'kysely';
import { loadMember } from '#features/members';
import { listForEach, obstacleTo } from '#features/notifications';
import { forbidden, hasDuty, job, Refusal, rowLimit, type Reader, type Tx } from '#platform';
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
    .columns(['announcementId', 'channel', 'membershipId', 'reason', 'state', 'tries', 'retryAt'])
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
          sql.lit('').as('retryAt'),
        ]),
    )
    .returning('state')
    .execute();
  const queued = added.filter(({ state }) => state === 'queued').length;
  await addToCounts(tx, { announcementId, channel }, { queued, skipped: added.length - queued });
}

/** Gives each recipient their notification and their delivery rows, a stretch of the roll at a time. Then sending starts. */
export const queueRecipients = job(
  'queue announcement',
  {},
  async (ctx, { id, afterId }: { id: string; afterId: string }): Promise<void> => {
    // It may have been cancelled meanwhile, or this job may be running twice.
    const selectWaiting = ({ db }: Reader) =>
      db.selectFrom('announcements').selectAll().where('id', '=', id).where('reachedId', '=', afterId);
    const row = await selectWaiting(ctx).executeTakeFirst();
    if (!row?.target) return;
    const { target } = row;
    const targeted = await senderOf(ctx, row.authorId, target)
      .then((sender) => isTargeted(ctx.as(sender), target))
      .catch((error: unknown) => {
        if (error instanceof Refusal) return error;
        throw error;
      });

    await ctx.transaction(async (tx) => {
      if (!(await selectWaiting(tx).forUpdate().executeTakeFirst())) return;
      if (targeted instanceof Refusal) {
        await updateAnnouncement(tx, id, { cancelled: true, reachedId: null, problem: targeted.message });
        return skipTheRest.enqueue(tx, { id });
      }
      const { lastId, isWithin } = await stretchAfter(tx, afterId, QUEUED_AT_ONCE);
      const who = isWithin.and(targeted);
      const notice = { ...asParcel(row), ...mergeEachName(row), id: row.noticeId, type: NOTICE_TYPE };
      const added = await listForEach(tx, who, notice);
      const channels = await channelsOf(tx, id);
      if (added > 0) for (const { channel } of channels) await addDeliveries(tx, id, channel, who);
      await updateAnnouncement(tx, id, { reachedId: lastId, recipients: row.recipients + added });
      if (lastId) return queueRecipients.enqueue(tx, { id, afterId: lastId });

      tx.hint(EVERY_INBOX);
      for (const { channel, turn } of channels)
        await deliverBatch.enqueue(tx, { announcementId: id, channel, turn });
    });
  },
);
