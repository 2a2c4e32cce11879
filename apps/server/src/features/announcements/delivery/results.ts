import {
  COMMUNICATIONS_TOPIC,
  type DeliveryCounts,
  type DeliveryState,
} from '@rollbook/contract/announcements';
import { sql } from 'kysely';
import { deliveryReported } from '#features/notifications';
import { job, prepared, rowLimit, unindexed, type Db, type Tables, type Tx } from '#platform';
import { channelsOf } from '../queries';

const SKIPPED_AT_ONCE = 2000;
const NO_CHANGE = { queued: 0, sent: 0, delivered: 0, failed: 0, skipped: 0 };

/** One announcement's way out through one channel. */
export type Stream = Pick<Tables['deliveries'], 'announcementId' | 'channel'>;
type Key = Stream & { membershipId: string };

export interface Result {
  state: DeliveryState;
  reason?: string | null;
}

export const selectQueued = (db: Db, { announcementId, channel }: Stream) =>
  db
    .selectFrom('deliveries')
    .where((eb) => eb.and({ announcementId, channel, state: 'queued' }))
    .orderBy('tries')
    .orderBy('membershipId');

const addCounts = prepared((db, { announcementId, channel, ...changes }: Stream & DeliveryCounts) =>
  db
    .updateTable('announcementChannels')
    .set(
      Object.fromEntries(
        Object.entries(changes).map(([state, change]) => [state, sql`${sql.ref(state)} + ${change}`]),
      ),
    )
    .where('announcementId', '=', announcementId)
    .where('channel', '=', channel),
);

export async function addToCounts(
  tx: Tx,
  { announcementId, channel }: Stream,
  changes: Partial<DeliveryCounts>,
) {
  await addCounts(tx, { announcementId, channel, ...NO_CHANGE, ...changes });
  tx.hint(COMMUNICATIONS_TOPIC);
}

const lockDelivery = prepared((db, { announcementId, channel, membershipId }: Key) =>
  db
    .selectFrom('deliveries')
    .select(['state', 'tries'])
    .where('announcementId', '=', announcementId)
    .where('channel', '=', channel)
    .where('membershipId', '=', membershipId)
    .forUpdate(),
);

const updateDelivery = prepared(
  (
    db,
    {
      announcementId,
      channel,
      membershipId,
      ...result
    }: Key & Pick<Tables['deliveries'], 'state' | 'reason' | 'tries'>,
  ) =>
    db
      .updateTable('deliveries')
      .set(result)
      .where('announcementId', '=', announcementId)
      .where('channel', '=', channel)
      .where('membershipId', '=', membershipId),
);

/** Records a result if the delivery is in one of the states `from`, and says which it was in. */
export async function settle(
  tx: Tx,
  key: Key,
  from: readonly DeliveryState[],
  { state, reason = null }: Result,
) {
  const [before] = await lockDelivery(tx, key);
  if (!before || !from.includes(before.state)) return before?.state;
  const wasTried = before.state !== 'sent' && state !== 'skipped';
  await updateDelivery(tx, { ...key, state, reason, tries: before.tries + Number(wasTried) });
  if (state !== before.state) await addToCounts(tx, key, { [before.state]: -1, [state]: 1 });
  return before.state;
}

export const referenceOf = (announcementId: string, membershipId: string) =>
  `${announcementId}.${membershipId}`;

export const followReports = deliveryReported.handle(async (tx, { reference, ...result }) => {
  const [announcementId = '', membershipId = ''] = reference.split('.');
  // A report can overtake the record of the sending itself.
  await settle(tx, { announcementId, channel: 'messaging', membershipId }, ['queued', 'sent'], result);
});

export const skipTheRest = job('skip cancelled deliveries', {}, async (ctx, { id }: { id: string }) => {
  for (const stream of await channelsOf(ctx, id)) {
    for (let skipped = Infinity; skipped > 0;) {
      skipped = await ctx.transaction(async (tx) => {
        const { length } = await tx.db
          .updateTable('deliveries')
          .set({ state: 'skipped', reason: 'Cancelled' })
          .where((eb) => eb.and({ announcementId: id, channel: stream.channel }))
          .where(unindexed('state'), '=', 'queued')
          .where(
            'membershipId',
            'in',
            selectQueued(tx.db, stream).select('membershipId').limit(rowLimit(SKIPPED_AT_ONCE)),
          )
          .returning('state')
          .execute();
        await addToCounts(tx, stream, { queued: -length, skipped: length });
        return length;
      });
    }
  }
});
