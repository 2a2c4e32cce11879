import type { Reader } from './context';
import type { Db } from './database/database';
import { conflict } from './refusal';
import { readServerValue } from './server-values';

// A restored server has forgotten what it sent and billed after its backup, and the original may still be running. So
// it is on hold until its operator confirms it: no job runs, and whatever would send or bill at once is refused.

export const HOLD = 'restored from';

/** While the server is on hold, the instant of the backup that it was restored from. */
export const restoredFrom = async (ctx: Pick<Reader, 'db'>) => (await readServerValue(ctx, HOLD)) ?? null;

/** `paused` begins the refusal, as in "Payments are". */
export async function refuseOnHold(ctx: Reader, paused: string) {
  if (await restoredFrom(ctx))
    throw conflict(`${paused} paused while this server is checked after a restore. Try again later.`);
}

export async function putOnHold(db: Db, takenAt: string) {
  await db
    .insertInto('serverValues')
    .values({ name: HOLD, value: takenAt })
    .onConflict((stillOnHold) => stillOnHold.doNothing())
    .execute();
}

export async function liftHold(db: Db) {
  await db.deleteFrom('serverValues').where('name', '=', HOLD).execute();
}
