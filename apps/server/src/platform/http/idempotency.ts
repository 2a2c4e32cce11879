import type { Operation } from '@rollbook/contract/operation';
import { later } from '../clock';
import type { Reader, Tx } from '../context';
import { prepared } from '../database/prepared';
import { recurringJob } from '../jobs/job';
import { Refusal } from '../refusal';
import type { RequestContext } from './route';

const MAX_KEY_LENGTH = 200;
const KEPT_DAYS = 7;

type Identity = Record<'userId' | 'key', string>;

const readKey = prepared((db, identity: Identity) =>
  db
    .selectFrom('idempotencyKeys')
    .select(['fingerprint', 'result'])
    .where((eb) => eb.and(identity)),
);
const claimKey = prepared((db, row: Identity & { fingerprint: string; keptUntil: string | null }) =>
  db
    .insertInto('idempotencyKeys')
    .values({ ...row, result: {} })
    .onConflict((existing) => existing.doNothing())
    .returning('key'),
);
const keepResult = prepared((db, { result, ...identity }: Identity & { result: object }) =>
  db
    .updateTable('idempotencyKeys')
    .set({ result })
    .where((eb) => eb.and(identity)),
);

/** The request's `Idempotency-Key`, bound to its user, operation and input. */
export function idempotencyOf<Result>(
  { http, actor, keys }: RequestContext,
  operation: Operation,
  input: object,
) {
  const key = http.request.headers['idempotency-key'];
  if (typeof key !== 'string' || !actor.user) return undefined;
  if (key.length > MAX_KEY_LENGTH)
    throw new Refusal('invalid', `An Idempotency-Key has at most ${MAX_KEY_LENGTH} characters.`);
  const identity = { userId: actor.user.id, key };
  const fingerprint = keys.sign('idempotency', JSON.stringify([operation.id, http.request.params, input]));

  async function earlierResult(ctx: Reader): Promise<Result | undefined> {
    const [earlier] = await readKey(ctx, identity);
    if (earlier && earlier.fingerprint !== fingerprint) {
      throw new Refusal('key_reused', 'This Idempotency-Key was already used for a different request.');
    }
    return earlier?.result as Result | undefined;
  }

  return {
    earlierResult,

    /** Takes the key, or waits for the request that holds it and gives that one's result. */
    async claim(tx: Tx) {
      const keptUntil = operation.queued ? null : later(tx.now, { days: KEPT_DAYS });
      const [claimed] = await claimKey(tx, { fingerprint, keptUntil, ...identity });
      return claimed ? undefined : earlierResult(tx);
    },

    remember: (tx: Tx, result: object) => keepResult(tx, { result, ...identity }),
  };
}

export const forgetOldKeys = recurringJob(
  'forget old idempotency keys',
  { everyMinutes: 10 },
  async (ctx) => {
    await ctx.transaction(({ db, now }) =>
      db.deleteFrom('idempotencyKeys').where('keptUntil', '<', now).execute(),
    );
  },
);
