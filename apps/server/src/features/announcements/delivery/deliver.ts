import type { Channel } from '@rollbook/contract/channels';
import { getsMessages } from '#features/members';
import { addressIn, obstacleTo } from '#features/notifications';
import {
  job,
  later,
  retryDelay,
  rowLimit,
  sideBySide,
  takeMailTurn,
  withoutAddresses,
  type Context,
  type Tx,
} from '#platform';
import type { AnnouncementRow } from '../tables';
import { asParcel, openCourier } from './couriers';
import { selectQueued, settle, type Result, type Stream } from './results';

/** Each result is on disk before its hand sends again, so this is also the most that a crash can repeat. */
export const IN_FLIGHT: Record<Channel, number> = { push: 20, email: 5, messaging: 10 };
const BATCH = 200;
/** After this long a batch gives way, so that a slow provider holds up neither other announcements nor a shutdown. */
const BATCH_MS = 5000;

/** Everyone gets a first try, and then, after a wait, those who need it get a second. `round` counts from 0. */
type Turn = Stream & { turn: number; round: number };

/** Addresses and choices are read now, since someone may have unsubscribed or left while they waited in the queue. */
const readDue = (ctx: Context, stream: Stream, round: number, most: number) =>
  selectQueued(ctx.db, stream)
    .leftJoin('memberships', (join) =>
      join.onRef('memberships.id', '=', 'deliveries.membershipId').on(getsMessages()),
    )
    .select(['membershipId', 'name', 'userId', addressIn(stream.channel).as('to')])
    .select(obstacleTo(ctx, stream.channel, 'announcements').as('obstacle'))
    .where('tries', '=', round)
    .limit(rowLimit(most))
    .execute();

async function sendDue(ctx: Context, row: AnnouncementRow, stream: Stream, round: number, most: number) {
  const waiting = await readDue(ctx, stream, round, most);
  const deadline = performance.now() + BATCH_MS;
  let courier: ReturnType<typeof openCourier> | undefined;

  async function attempt({ name, to, obstacle, ...person }: (typeof waiting)[number]): Promise<Result> {
    if (name === null) return { state: 'skipped', reason: 'Has left' };
    if (obstacle !== null || to === null) return { state: 'skipped', reason: obstacle };
    try {
      const deliver = await (courier ??= openCourier(ctx, stream.channel, asParcel(row)));
      await deliver({ ...person, name, to });
      return { state: 'sent' };
    } catch (error) {
      const reason = withoutAddresses((error as Error).message);
      return { state: retryDelay(round + 1, error) ? 'queued' : 'failed', reason };
    }
  }

  async function lendAHand() {
    for (let next; performance.now() < deadline && (next = waiting.shift());) {
      const [key, result] = [{ ...stream, membershipId: next.membershipId }, await attempt(next)];
      // One that was cancelled while in flight has gone out all the same, and is counted so.
      const from = result.state === 'sent' ? (['queued', 'skipped'] as const) : (['queued'] as const);
      if ((await ctx.transaction((tx) => settle(tx, key, from, result))) === 'skipped') waiting.length = 0;
    }
  }
  await sideBySide(IN_FLIGHT[stream.channel], lendAHand);
}

async function passTurn(tx: Tx, { turn, round, ...stream }: Turn, notBefore: string) {
  const passed = await tx.db
    .updateTable('announcementChannels')
    .set({ turn: turn + 1 })
    .where((eb) => eb.and({ ...stream, turn }))
    .returning('turn')
    .executeTakeFirst();
  const next = await selectQueued(tx.db, stream).select('tries').limit(rowLimit(1)).executeTakeFirst();
  if (!passed || !next) return;
  const runAt = next.tries > round ? later(tx.now, { seconds: retryDelay(next.tries) }) : notBefore;
  await deliverBatch.enqueue(tx, { ...stream, ...passed, round: next.tries }, runAt);
}

export const deliverBatch = job(
  'deliver announcement',
  { bulk: true },
  async (ctx, given: Turn): Promise<void> => {
    const { turn, round, ...stream } = given;
    const row = await ctx.db
      .selectFrom('announcements')
      .innerJoin('announcementChannels', 'announcementId', 'announcements.id')
      .selectAll('announcements')
      .where((eb) => eb.and({ ...stream, turn, cancelled: false }))
      .executeTakeFirst();
    if (!row) return;

    const perMinute = stream.channel === 'email' && ctx.settings.MAIL_PER_MINUTE;
    const { allowed, nextAt } = perMinute
      ? await ctx.transaction((tx) => takeMailTurn(tx, perMinute, BATCH))
      : { allowed: BATCH, nextAt: ctx.now };
    await sendDue(ctx, row, stream, round, allowed);
    await ctx.transaction((tx) => passTurn(tx, given, nextAt));
  },
);
