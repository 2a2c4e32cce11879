import type { ImportSettings } from '@rollbook/contract/imports';
import { switchRun } from '#features/dues';
import { deleteFiles } from '#features/files';
import { createField, lockCommunity, logActivity } from '#features/members';
import { conflict, found, newId, type Member, type Tx } from '#platform';
import { carryingOn, droppingRows, forget, rehearsing, UNAPPLIED, UNDER_WAY } from './jobs';
import type { ImportRow } from './tables';

const AFRESH = { state: 'rehearsing', done: 0, total: 0, kept: 0, obstacle: null, summary: null } as const;

export const createImport = (
  { db, actor, now }: Tx<Member>,
  given: Pick<ImportRow, 'fileId' | 'fileName' | 'settings'>,
) =>
  db
    .insertInto('imports')
    .values({
      ...AFRESH,
      ...given,
      id: newId(),
      round: newId(),
      membershipId: actor.membership.id,
      at: now,
      newFields: [],
    })
    .returningAll()
    .executeTakeFirstOrThrow();

async function lockImport(tx: Tx, id: string, states: readonly ImportRow['state'][], otherwise: string) {
  await lockCommunity(tx);
  const row = found(
    await tx.db.selectFrom('imports').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirst(),
  );
  if (!states.includes(row.state)) throw conflict(otherwise);
  return row;
}

const ALREADY_APPLIED = 'This import has already been applied.';

export async function rehearseAgain(tx: Tx<Member>, { id, ...settings }: ImportSettings & { id: string }) {
  const { round, fileId } = await lockImport(tx, id, UNAPPLIED, ALREADY_APPLIED);
  if (!fileId) throw conflict('This import came from the command line. Run the command again.');
  const again = { ...AFRESH, settings, round: newId(), membershipId: tx.actor.membership.id, at: tx.now };
  await tx.db.updateTable('imports').set(again).where('id', '=', id).execute();
  await droppingRows.enqueue(tx, { round });
  await rehearsing.enqueue(tx, { id });
}

export async function discardImport(tx: Tx, { id }: { id: string }) {
  await forget(tx, await lockImport(tx, id, UNAPPLIED, ALREADY_APPLIED));
}

/** One import at a time changes the roll, and whatever was rehearsed before it no longer holds. */
async function begin(
  tx: Tx<Member>,
  { id, fileName }: ImportRow,
  state: (typeof UNDER_WAY)[number],
  runAt?: string,
) {
  const { db } = tx;
  if (await db.selectFrom('imports').select('id').where('state', 'in', UNDER_WAY).executeTakeFirst())
    throw conflict('Another import is being applied or undone. Wait for it to finish.');
  const obstacle = {
    about: 'file',
    message: 'Another import has changed the roll. Rehearse this one again.',
  } as const;
  await db
    .updateTable('imports')
    .set({ state: 'blocked', obstacle, summary: null })
    .where('state', 'in', ['rehearsing', 'ready'])
    .where('id', '!=', id)
    .execute();
  await db
    .updateTable('imports')
    .set({ state, done: 0, fileId: null, membershipId: tx.actor.membership.id })
    .where('id', '=', id)
    .execute();
  await logActivity(
    tx,
    tx.actor.membership.id,
    state === 'applying' ? 'Applied an import' : 'Undid an import',
    { detail: fileName },
  );
  await carryingOn.enqueue(tx, { id }, runAt);
}

export async function applyImport(tx: Tx<Member>, { id }: { id: string }, runAt?: string) {
  const row = await lockImport(tx, id, ['ready'], 'This import is not waiting to be applied.');
  await begin(tx, row, 'applying', runAt);
  for (const field of row.newFields) await createField(tx, field);
  await deleteFiles(tx, [row.fileId]);
  const { created = 0, updated = 0 } = row.summary?.counts ?? {};
  if (created + updated > 0) await switchRun(tx, { isOn: false });
}

export async function undoImport(tx: Tx<Member>, { id }: { id: string }) {
  await begin(
    tx,
    await lockImport(tx, id, ['applied'], 'Only an import that has been applied can be undone.'),
    'undoing',
  );
}
