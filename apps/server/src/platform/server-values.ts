import type { Reader, Tx } from './context';
import { prepared } from './database/prepared';

// Single facts about the installation, such as its mail server.

const readValue = prepared((db, { name }: { name: string }) =>
  db.selectFrom('serverValues').select('value').where('name', '=', name),
);

export const readServerValue = async (ctx: Pick<Reader, 'db'>, name: string) =>
  (await readValue(ctx, { name }))[0]?.value;

export async function writeServerValue({ db }: Tx, name: string, value: string) {
  await db
    .insertInto('serverValues')
    .values({ name, value })
    .onConflict((existing) => existing.column('name').doUpdateSet({ value }))
    .execute();
}

/** Sets a value that has never been set. Of two callers at once, one gets `true`. */
export async function claimServerValue(
  { db }: Pick<Tx, 'db'>,
  name: string,
  value: string,
): Promise<boolean> {
  const inserted = await db
    .insertInto('serverValues')
    .values({ name, value })
    .onConflict((existing) => existing.doNothing())
    .returning('name')
    .execute();
  return inserted.length > 0;
}
