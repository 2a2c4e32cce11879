import type { Selection } from '@rollbook/contract/members';
import type { Duty } from '@rollbook/contract/roles';
import {
  forbidden,
  hasDuty,
  job,
  newId,
  Refusal,
  rowLimit,
  type Context,
  type Member,
  type Tx,
} from '#platform';
import { countSelected, isSelected } from '../list/selection';
import { loadMember } from '../load-actor';
import type { MembershipRow } from '../tables';
import { selectRunning, updateRunning } from './runs';

/** Small enough that a batch holds the database for a few milliseconds. */
const BATCH = 200;

interface Steps<Params> {
  /** It reaches only the people over whom its starter holds this duty, and stops if they lose it. */
  duty: Duty;
  /** Acts on a batch of locked records, as its starter, and says to how many it applied. A `Refusal` stops the run. */
  apply: (tx: Tx<Member>, people: MembershipRow[], params: Params) => Promise<number>;
  /** After the last batch. */
  finish?: (tx: Tx<Member>, params: Params) => Promise<unknown>;
}

interface Batch<Params> {
  runId: string;
  selection: Selection;
  params: Params;
  afterId: string;
}

/**
 * Work on any number of people. It goes through them in the order of their ids, one short transaction and one job a
 * batch, so it takes turns with everything else and carries on after a restart. List it among the feature's `jobs`.
 */
export function bulkAction<Params extends object>(name: string, { duty, apply, finish }: Steps<Params>) {
  const batches = job(name, {}, async (ctx, batch: Batch<Params>) => {
    try {
      await advance(ctx, batch);
    } catch (error) {
      const isFinal = error instanceof Refusal;
      const outcome = isFinal
        ? ({ state: 'stopped', problem: error.message } as const)
        : { problem: 'The server met a fault. If this does not move on, stop it and start it again.' };
      await ctx.transaction((tx) => updateRunning(tx, batch.runId, outcome));
      if (!isFinal) throw error;
    }
  });

  async function advance(outside: Context, batch: Batch<Params>): Promise<void> {
    const { runId, selection, params, afterId } = batch;
    const run = await selectRunning(outside, runId, afterId).executeTakeFirst();
    if (!run) return;
    const starter = await loadMember(outside, run.membershipId);
    if (!starter || !hasDuty(duty)(starter)) throw forbidden('You no longer hold the duty that this needs.');

    const ctx = outside.as(starter);
    const selected = await isSelected(ctx, selection, duty);
    const next = await ctx.db
      .selectFrom('memberships')
      .select('id')
      .where(selected)
      .where('id', '>', afterId)
      // Ids grow with time, so this leaves out whoever was added after the run began.
      .where('id', '<', runId)
      .orderBy('id')
      .limit(rowLimit(BATCH))
      .execute();
    const ids = next.map(({ id }) => id);
    const reachedId = ids.at(-1);

    await ctx.transaction(async (tx) => {
      // It may have been stopped meanwhile, or this job may be running twice.
      if (!(await selectRunning(tx, runId, afterId).forUpdate().executeTakeFirst())) return;
      if (!reachedId) {
        await finish?.(tx, params);
        await updateRunning(tx, runId, { state: 'finished', problem: null });
        return;
      }
      const people = await tx.db
        .selectFrom('memberships')
        .selectAll()
        .where(await isSelected(tx, { ids }, duty))
        .orderBy('id')
        .forNoKeyUpdate()
        .execute();
      const done = people.length > 0 ? await apply(tx, people, params) : 0;
      await updateRunning(tx, runId, {
        reachedId,
        done: run.done + done,
        skipped: run.skipped + ids.length - done,
        problem: null,
      });
      await batches.enqueue(tx, { ...batch, afterId: reachedId });
    });
  }

  /** `title` heads its progress: "Assign to North". */
  async function start(tx: Tx<Member>, title: string, selection: Selection, params: Params) {
    const id = newId();
    const membershipId = tx.actor.membership.id;
    const total = await countSelected(tx, selection, duty);
    await tx.db
      .deleteFrom('bulkRuns')
      .where('membershipId', '=', membershipId)
      .where('state', '=', 'finished')
      .execute();
    await tx.db
      .insertInto('bulkRuns')
      .values({
        id,
        membershipId,
        title,
        total,
        state: 'running',
        done: 0,
        skipped: 0,
        reachedId: '',
        startedAt: tx.now,
      })
      .execute();
    await batches.enqueue(tx, { runId: id, selection, params, afterId: '' });
    return { id };
  }

  return { name, run: batches.run, start };
}
