import type { ImportSettings } from '@rollbook/contract/imports';
import { lastingOwners } from '#features/members';
import { found, invalid, later, type Context } from '#platform';
import { carryOn, importerOf } from './apply/advance';
import { applyImport, createImport } from './commands';
import { forget, UNDER_WAY } from './jobs';
import { rehearse } from './plan/rehearse';
import { everyRefusedRow, findImport } from './queries';

/** The operator acts in the name of an owner. An import that was cut off is finished first. */
export async function asOperator(outside: Context) {
  for (const { id } of await outside.db
    .selectFrom('imports')
    .select('id')
    .where('state', 'in', UNDER_WAY)
    .execute())
    await carryOn(outside, id);
  const owner = await importerOf(outside, found((await lastingOwners(outside))[0]));
  return outside.as({
    ...owner,
    membership: { ...owner.membership, duties: [{ duty: 'owner' as const, chapterId: null }] },
  });
}

/** The steps that the Admin Hub takes one by one, all at once. The file itself is never stored. */
export async function importFile(
  outside: Context,
  file: { name: string; bytes: Buffer },
  settings: ImportSettings,
  { dryRun = false },
) {
  const ctx = await asOperator(outside);
  const draft = await ctx.transaction((tx) =>
    createImport(tx, { fileId: null, fileName: file.name, settings }),
  );
  await rehearse(ctx, draft, file.bytes);
  const row = await findImport(ctx, draft.id);
  const refused = [];
  for await (const rows of everyRefusedRow(ctx, row))
    refused.push(...rows.map(({ line, notes }) => ({ row: line, message: notes.join(' ') })));

  const { created = 0, updated = 0 } = row.summary?.counts ?? {};
  if (dryRun || created + updated === 0) await ctx.transaction((tx) => forget(tx, row));
  else {
    // The job is for the server to finish it, should this process die.
    await ctx.transaction((tx) => applyImport(tx, row, later(tx.now, { minutes: 1 })));
    await carryOn(ctx, row.id);
  }
  if (row.obstacle) throw invalid({ [row.obstacle.about]: row.obstacle.message });
  return { summary: found(row.summary), survey: found(row.survey), refused };
}
