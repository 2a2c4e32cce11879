import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

async function runOn(postgresUrl: string, statement: string) {
  const { default: pg } = await import('pg');
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The settings of a new, empty installation: on SQLite, or in a schema of its own on the PostgreSQL server given. */
export async function temporaryInstallation(postgresUrl: string | undefined) {
  const folder = await mkdtemp(join(tmpdir(), 'rollbook-'));
  const schema = `temporary_${randomBytes(8).toString('hex')}`;
  const environment: Record<string, string> = { ROLLBOOK_DATA: folder };
  if (postgresUrl) {
    await runOn(postgresUrl, `create schema ${schema}`);
    const url = new URL(postgresUrl);
    url.searchParams.set('options', `-c search_path=${schema}`);
    Object.assign(environment, { DATABASE_URL: url.href, ROLLBOOK_SECRET: randomBytes(32).toString('hex') });
  }
  return {
    folder,
    environment,
    remove: async () => {
      if (postgresUrl) await runOn(postgresUrl, `drop schema ${schema} cascade`);
      await rm(folder, { recursive: true, force: true });
    },
  };
}
