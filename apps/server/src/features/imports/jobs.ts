import { DAYS_TO_UNDO } from '@rollbook/contract/imports';
import { deleteFiles } from '#features/files';
import { job, later, newId, recurringJob, rowLimit, type Reader, type Tx } from '#platform';
import { carryOn, importerOf } from './apply/advance';
import { importKept } from './facts';
import { rehearse } from './plan/rehearse';
import type { ImportRow } from './tables';

const ROWS_DROPPED_AT_ONCE = 2000;
/** Below this, starting a process takes longer than the work. */
const HEAVY = { people: 5000, bytes: 500_000 };

export const UNDER_WAY = ['applying', 'undoing'] as const;
export const UNAPPLIED = ['rehearsing', 'blocked', 'ready'] as const;

async function isHeavy({ db }: Reader, { id }: { id: string }) {
  const row = await db
    .selectFrom('imports')
    .leftJoin('files', 'files.id', 'fileId')
    .select(['total', 'sizeBytes'])
    .where('imports.id', '=', id)
    .executeTakeFirst();
  return row !== undefined && (row.total > HEAVY.people || (row.sizeBytes ?? 0) > HEAVY.bytes);
}

export const rehearsing = job('rehearse an import', { isHeavy }, async (ctx, { id }: { id: string }) => {
  // Each try is a round of its own, so one that follows a crash starts clean.
  const row = await ctx.transaction(async (tx) => {
    const waiting = tx.db
      .selectFrom('imports')
      .selectAll()
      .where((eb) => eb.and({ id, state: 'rehearsing' }));
    const earlier = await waiting.forNoKeyUpdate().executeTakeFirst();
    if (!earlier) return undefined;
    await droppingRows.enqueue(tx, { round: earlier.round });
    return tx.db
      .updateTable('imports')
      .set({ round: newId() })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirst();
  });
  const file =
    row && (await ctx.db.selectFrom('files').selectAll().where('id', '=', row.fileId).executeTakeFirst());
  if (!row || !file) return;
  // Gathering the pieces and then joining them would hold the file three times over.
  const bytes = Buffer.alloc(file.sizeBytes);
  let filled = 0;
  for await (const piece of await ctx.adapters.fileStore.read(file.storagePath))
    filled += (piece as Buffer).copy(bytes, filled);
  await rehearse(ctx.as(await importerOf(ctx, row.membershipId)), row, bytes);
});

export const carryingOn = job('apply or undo an import', { isHeavy }, (ctx, { id }: { id: string }) =>
  carryOn(ctx, id),
);

export const droppingRows = job(
  'drop the rows of an import',
  {},
  (ctx, { round }: { round: string }): Promise<void> =>
    ctx.transaction(async (tx) => {
      const some = tx.db
        .selectFrom('importRows')
        .select('position')
        .where('round', '=', round)
        .limit(rowLimit(ROWS_DROPPED_AT_ONCE));
      const dropped = await tx.db
        .deleteFrom('importRows')
        .where('round', '=', round)
        .where('position', 'in', some)
        .returning('position')
        .execute();
      if (dropped.length === ROWS_DROPPED_AT_ONCE) await droppingRows.enqueue(tx, { round });
    }),
);

export async function forget(tx: Tx, { id, round, fileId }: Pick<ImportRow, 'id' | 'round' | 'fileId'>) {
  await tx.db.deleteFrom('imports').where('id', '=', id).execute();
  await deleteFiles(tx, [fileId]);
  await droppingRows.enqueue(tx, { round });
}

export const tidyImports = recurringJob('tidy imports', { everyMinutes: 60 }, (ctx) =>
  ctx.transaction(async (outside) => {
    const rows = await outside.dbAcrossCommunities
      .selectFrom('imports')
      .innerJoin('communities', 'communities.id', 'imports.communityId')
      .selectAll('communities')
      .select(['imports.id as importId', 'round', 'fileId', 'state', 'at'])
      .execute();
    for (const { importId: id, round, fileId, state, at, ...community } of rows) {
      const tx = outside.within(community);
      const days = UNAPPLIED.some((each) => each === state) ? 1 : DAYS_TO_UNDO;
      // Its job may have run out of tries, and half an import must not stay.
      if (UNDER_WAY.some((each) => each === state)) await carryingOn.enqueue(tx, { id });
      else if (later(at, { days }) < tx.now) {
        await forget(tx, { id, round, fileId });
        if (state === 'applied') await importKept.publish(tx, { id });
      }
    }
  }),
);
