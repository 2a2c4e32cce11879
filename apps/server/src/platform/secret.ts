import type { Context, Tx } from './context';
import type { Database } from './database/database';
import { Keys } from './keys';
import { conflict } from './refusal';
import { candidatesIn, makeNextSecret, settleOn } from './secret-file';
import { claimServerValue, readServerValue, writeServerValue } from './server-values';
import type { Settings } from './settings';

/** The server values by which a database knows its secret, and the keys that earlier secrets have left to it. */
const [CHECK, BEQUEST] = ['secret check', 'inherited keys'];

export const keysFrom = (settings: Settings, secret: string) =>
  new Keys({ ...settings, ROLLBOOK_SECRET: secret });

const markOf = (keys: Keys) => keys.sign(CHECK, '');

function secretWith(mark: string | undefined, settings: Settings) {
  const { ROLLBOOK_SECRET, ROLLBOOK_DATA } = settings;
  const candidates = ROLLBOOK_SECRET ? [ROLLBOOK_SECRET] : candidatesIn(ROLLBOOK_DATA);
  const secret = candidates.find((candidate) => markOf(keysFrom(settings, candidate)) === mark);
  if (secret) return secret;
  throw conflict(
    'ROLLBOOK_SECRET (or the file "secret" in the data folder) is not the one this database was made with, or was last given by "rotate-secret".',
  );
}

/** The secret, which must fit a database with these server values. It never makes one. */
export const existingSecret = (settings: Settings, serverValues: string[][]) =>
  secretWith(serverValues.find(([name]) => name === CHECK)?.[1], settings);

/** A new database takes the secret that it is first opened with. */
export async function openKeys(settings: Settings, database: Database) {
  const markIfNew = markOf(new Keys(settings));
  const [mark, bequest] = await database.engine.transaction(async (run) => {
    const tx = { db: database.handle(run, 'no community') };
    await claimServerValue(tx, CHECK, markIfNew);
    return [await readServerValue(tx, CHECK), await readServerValue(tx, BEQUEST)];
  });
  const secret = secretWith(mark, settings);
  if (!settings.ROLLBOOK_SECRET) settleOn(settings.ROLLBOOK_DATA, secret);
  const keys = keysFrom(settings, secret);
  if (bequest) keys.inherit(bequest);
  return keys;
}

interface Replacement {
  /** Left out, one is made in the data folder. */
  secret: string | undefined;
  /** The purposes whose keys stay as they are. */
  keeps: string[];
  /** Runs in the transaction that changes the secret. */
  carryOver: (tx: Tx, next: Keys) => Promise<void>;
}

/** All or nothing. Afterwards the keys of `ctx` are out of date, so close its runtime. */
export async function replaceSecret(ctx: Context, { secret: given, keeps, carryOver }: Replacement) {
  const folder = ctx.settings.ROLLBOOK_DATA;
  const secret = given ?? (await makeNextSecret(folder));
  const next = keysFrom(ctx.settings, secret);
  await ctx.transaction(async (tx) => {
    await carryOver(tx, next);
    await writeServerValue(tx, BEQUEST, tx.keys.bequeath(keeps, next));
    await writeServerValue(tx, CHECK, markOf(next));
  });
  if (!given) settleOn(folder, secret);
}
