import { LRUCache } from 'lru-cache';
import type { Context } from '#platform';
import { readApplications } from './applications';
import { readEngagement } from './engagement';
import { History } from './history';
import { readLearning } from './learning';
import { readMoney } from './money';
import { readRoll } from './roll';

/** A history up to this size is read afresh for each request. */
const FEW_ROWS = 30_000;
/** A larger one serves for a time in proportion to its size, so reading takes a small share of the server at any size. */
const ROWS_A_SECOND_KEPT = 5000;

const kept = new LRUCache<string, History>({ maxSize: 20_000_000, sizeCalculation: ({ size }) => size });
const readings = new Map<string, Promise<History>>();

async function readHistory(ctx: Context) {
  const history = new History(ctx.now, ctx.today);
  for (const read of [readRoll, readApplications, readEngagement, readMoney, readLearning]) {
    ctx.stopping.throwIfAborted();
    await read(ctx, history);
  }
  await history.seal();
  if (history.size > FEW_ROWS) kept.set(ctx.community.id, history);
  else kept.delete(ctx.community.id);
  return history;
}

/** Requests that come while a history is being read share it. */
function readOnce(ctx: Context) {
  const { id } = ctx.community;
  const reading = readings.get(id) ?? readHistory(ctx).finally(() => readings.delete(id));
  readings.set(id, reading);
  return reading;
}

export const isStale = ({ now, today }: Context, history: History) =>
  history.today !== today ||
  (Date.parse(now) - Date.parse(history.asOf)) / 1000 > history.size / ROWS_A_SECOND_KEPT;

/** What is at hand. If that is stale, a newer one is read for those who ask later. */
export async function historyAtHand(ctx: Context) {
  const history = kept.get(ctx.community.id);
  if (history && isStale(ctx, history))
    readOnce(ctx).catch((error: unknown) => ctx.log.error({ err: error }, 'could not update the figures'));
  return history ?? readOnce(ctx);
}

/** For what leaves as a file, which is worth a wait. */
export async function freshHistory(ctx: Context) {
  const history = kept.get(ctx.community.id);
  return history && !isStale(ctx, history) ? history : readOnce(ctx);
}
