import { loadMember } from '#features/members';
import { brokeConstraint, found, giveWay, type Context, type Member, type Reader } from '#platform';
import { applyRows, STEP } from './apply';
import { keep, KEPT, undoRows } from './undo';

/** A batch is sized to take about this long before its commit. In the server, reads wait for it too. */
const BATCH_MS = { inServer: 70, apart: 800 };
const BATCH_ROWS = { least: 100, most: 5000 };

/** Whoever started an import, as if they still could: once begun, it finishes even if they lose their duty. */
export async function importerOf(ctx: Reader, id: string): Promise<Member> {
  const { user, membership } = (await loadMember(ctx, id)) ?? {};
  return { user, membership: { ...membership, id, duties: membership?.duties ?? [] } } as Member;
}

const selectImport = ({ db }: Reader, id: string) =>
  db.selectFrom('imports').selectAll().where('id', '=', id);

/** One batch of applying or undoing, which moves the import's mark in the same transaction. Gives the size for the next, or 0. */
async function advance(ctx: Context<Member>, id: string, size: number, { skip = false } = {}) {
  const row = await selectImport(ctx, id).executeTakeFirst();
  if (row?.state !== 'applying' && row?.state !== 'undoing') return 0;
  const { state, total } = row;
  const done = Math.min(total, row.done + size);
  // An undo goes backward, so that the bills it removes are always the newest.
  const [from, to] = state === 'applying' ? [row.done, done] : [total - done, total - row.done];
  // Read before the transaction, so that others can write meanwhile.
  const rows = await ctx.db
    .selectFrom('importRows')
    .select(STEP)
    .where('round', '=', row.round)
    .where('position', '>=', from)
    .where('position', '<', to)
    .orderBy('position')
    .execute();

  return ctx.transaction(async (tx) => {
    const startedAt = performance.now();
    const locked = await selectImport(tx, id).forNoKeyUpdate().executeTakeFirst();
    if (locked?.state !== state || locked.done !== row.done) return size;

    let { kept } = row;
    if (state === 'applying') await applyRows(tx, row, rows);
    else if (skip) kept += (await keep(tx, found(rows[0]), KEPT.inUse)).length;
    else kept += await undoRows(tx, rows);
    const ended = state === 'applying' ? 'applied' : 'undone';
    await tx.db
      .updateTable('imports')
      .set({ done, kept, state: done < total ? state : ended })
      .where('id', '=', id)
      .execute();
    const allowedMs = ctx.isServing ? BATCH_MS.inServer : BATCH_MS.apart;
    const fitting = Math.ceil((size * allowedMs) / (performance.now() - startedAt) / 50) * 50;
    return done < total ? Math.min(BATCH_ROWS.most, size * 2, Math.max(BATCH_ROWS.least, fitting)) : 0;
  });
}

/** Carries an import that is being applied or undone to its end. Any number of processes may do this at once. */
export async function carryOn(outside: Context, id: string) {
  const row = await selectImport(outside, id).executeTakeFirst();
  if (!row) return;
  const ctx = outside.as(await importerOf(outside, row.membershipId));
  for (let size = BATCH_ROWS.least; size > 0; await giveWay(ctx)) {
    try {
      size = await advance(ctx, id, size);
    } catch (error) {
      // Any feature may have come to refer to one of these people. Halving finds which.
      if (row.state !== 'undoing' || !brokeConstraint(error)) throw error;
      size = size === 1 ? await advance(ctx, id, 1, { skip: true }) : Math.ceil(size / 2);
    }
  }
}
