import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Set this to run the tests on PostgreSQL. Each server gets a schema of its own there. */
const { TEST_DATABASE_URL } = process.env;
export const onPostgres = Boolean(TEST_DATABASE_URL);

async function runOnPostgres(statement) {
  const { default: pg } = await import('pg');
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The settings of a new, empty installation. */
export async function emptyInstallation() {
  const folder = await mkdtemp(join(tmpdir(), 'rollbook-'));
  const schema = `test_${randomBytes(8).toString('hex')}`;
  const environment = { ROLLBOOK_DATA: folder };
  if (onPostgres) {
    await runOnPostgres(`create schema ${schema}`);
    const url = new URL(TEST_DATABASE_URL);
    url.searchParams.set('options', `-c search_path=${schema}`);
    Object.assign(environment, { DATABASE_URL: url.href, ROLLBOOK_SECRET: randomBytes(32).toString('hex') });
  }
  return {
    environment,
    async remove() {
      if (onPostgres) await runOnPostgres(`drop schema ${schema} cascade`);
      await rm(folder, { recursive: true, force: true });
    },
  };
}
