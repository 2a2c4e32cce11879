import { sql, type Kysely } from 'kysely';
import type { Tables } from '#platform';
import { Refusal } from '../refusal';
import type { Engine } from './engine';
import { toCamelCase } from './names';
import { Schema } from './schema';

export interface Migration {
  /** Starts with four digits, which order the migrations of all features. */
  name: string;
  up(schema: Schema): Promise<void>;
}

export const migration = (name: string, up: Migration['up']): Migration => ({ name, up });

/** Applies what is missing, in the caller's transaction. Returns the tables that belong to communities. */
export async function migrate(
  db: Kysely<Tables>,
  engine: Engine,
  migrations: Migration[],
): Promise<Set<string>> {
  await sql.raw(engine.migrationLockSql).execute(db);
  const { rows } = await sql.raw<{ tableName: string; columnName: string }>(engine.columnsSql).execute(db);
  const communityTables = new Set(
    rows.filter((row) => row.columnName === 'community_id').map((row) => toCamelCase(row.tableName)),
  );
  const schema = new Schema(db, engine, communityTables);
  if (!rows.some((row) => row.tableName === 'migrations')) {
    await schema.globalTable('migrations', { name: 'text' }, { key: ['name'] });
  }

  const applied = (await db.selectFrom('migrations').select('name').execute()).map((row) => row.name);
  if (applied.some((name) => !migrations.some((known) => known.name === name))) {
    throw new Refusal(
      'conflict',
      'This data was written by a newer release of Rollbook. Install that release.',
    );
  }
  const pending = migrations.filter(({ name }) => !applied.includes(name));
  for (const next of pending.sort((a, b) => a.name.localeCompare(b.name, 'en'))) {
    await next.up(schema);
    await db.insertInto('migrations').values({ name: next.name }).execute();
  }
  if (pending.length > 0) engine.afterMigrating?.();
  return communityTables;
}
