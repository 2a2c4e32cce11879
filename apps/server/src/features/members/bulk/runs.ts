import { runsTopic } from '@rollbook/contract/roll';
import type { Updateable } from 'kysely';
import { conflict, found, later, wholeList, type Member, type Reader, type Tables, type Tx } from '#platform';

export const selectRunning = ({ db }: Reader, id: string, reachedId: string) =>
  db
    .selectFrom('bulkRuns')
    .selectAll()
    .where((eb) => eb.and({ id, reachedId, state: 'running' }));

export async function updateRunning(tx: Tx, id: string, changes: Updateable<Tables['bulkRuns']>) {
  const run = await tx.db
    .updateTable('bulkRuns')
    .set(changes)
    .where((eb) => eb.and({ id, state: 'running' }))
    .returning('membershipId')
    .executeTakeFirst();
  if (run) tx.hint(runsTopic(run.membershipId));
}

const selectOwn = ({ db, actor }: Reader<Member>) =>
  db.selectFrom('bulkRuns').selectAll().where('membershipId', '=', actor.membership.id);

const findOwn = async (ctx: Reader<Member>, id: string) =>
  found(await selectOwn(ctx).where('id', '=', id).executeTakeFirst());

/** One that has finished is news for a day. Any other shows until it is dismissed. */
export async function listRuns(ctx: Reader<Member>) {
  const yesterday = later(ctx.now, { days: -1 });
  const shown = selectOwn(ctx).where((eb) => eb('state', '!=', 'finished').or('startedAt', '>', yesterday));
  return wholeList(await shown.orderBy('id').execute());
}

export async function stopRun(tx: Tx<Member>, { id }: { id: string }) {
  await findOwn(tx, id);
  await updateRunning(tx, id, { state: 'stopped', problem: null });
}

export async function dismissRun(tx: Tx<Member>, { id }: { id: string }) {
  if ((await findOwn(tx, id)).state === 'running') throw conflict('This is still running. Stop it first.');
  await tx.db.deleteFrom('bulkRuns').where('id', '=', id).execute();
}
