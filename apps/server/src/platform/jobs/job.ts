import type { Context, Tx } from '../context';
import { insertAll } from '../database/insert-all';
import { newId } from '../ids';

/** Thrown by a job, or by an adapter it calls, when trying again cannot help. */
export class FinalFailure extends Error {}

const RETRY_AFTER_SECONDS = [15, 120, 900];

/** The seconds to wait after a try has failed, or nothing if it was the last. */
export const retryDelay = (tries: number, error?: unknown) =>
  error instanceof FinalFailure ? undefined : RETRY_AFTER_SECONDS[tries - 1];

const SERVICES = ['mail', 'push', 'gateway', 'storage'] as const;
export const LANES = ['urgent', 'normal', 'bulk', ...SERVICES] as const;
export type Lane = (typeof LANES)[number];

export interface AnyJob {
  name: string;
  everyMinutes?: number;
  insistent?: boolean;
  isHeavy?(ctx: Context, payload: object): Promise<boolean>;
  run(ctx: Context, payload: object): Promise<void>;
}

interface JobOptions<Payload> {
  /** Someone is waiting for it. It has a lane of its own, so no bulk work delays it. */
  urgent?: boolean;
  /** It waits on an outside service for long. It has a lane of its own, so it delays nothing else. */
  bulk?: boolean;
  /** The outside service that it calls. Each has a lane of its own, so one that hangs holds up only its own jobs. */
  needs?: (typeof SERVICES)[number];
  /** It belongs to no community. Otherwise it runs in the one it was enqueued in. */
  global?: boolean;
  /** It keeps a promise, such as an erasure, so once out of tries it is tried daily and never forgotten. */
  insistent?: boolean;
  /** It would keep the server busy for many seconds, so it runs in a process of its own. */
  isHeavy?: (ctx: Context, payload: Payload) => Promise<boolean>;
}

/** Work for after the transaction. It is tried up to four times, and must be safe to run twice. */
export function job<Payload extends object>(
  name: string,
  options: JobOptions<Payload>,
  run: (ctx: Context, payload: Payload) => Promise<void>,
) {
  async function enqueueAll(tx: Tx, payloads: Payload[], runAt = tx.now) {
    if (payloads.length === 0) return;
    const lane = options.urgent ? 'urgent' : options.bulk ? 'bulk' : (options.needs ?? 'normal');
    const forCommunity = options.global ? null : tx.community.id;
    await insertAll(
      tx.db,
      'jobs',
      payloads.map((payload) => ({ id: newId(), name, lane, forCommunity, payload, runAt, attempts: 0 })),
    );
    if (runAt <= tx.now) tx.wakeWorker(lane);
  }
  const enqueue = (tx: Tx, payload: Payload, runAt?: string) => enqueueAll(tx, [payload], runAt);
  return { name, insistent: options.insistent, isHeavy: options.isHeavy, run, enqueue, enqueueAll };
}

/** Runs on one server at a time, outside any community. */
export const recurringJob = (
  name: string,
  { everyMinutes }: { everyMinutes: number },
  run: (ctx: Context) => Promise<void>,
): AnyJob => ({
  name,
  everyMinutes,
  run,
});
