import pg from 'pg';
import { Refusal } from '../../refusal';
import { NOTICE_DEAD_SERVERS } from '../postgres';
import { SERVING_LOCK } from '../postgres-channel';
import type { Snapshot, WholeDatabase } from '.';
import { asSource, PART_BYTES, quoted, toPart } from './parts';
import { OUR_TABLES, replacePostgres, typesOfColumns } from './postgres-replace';

const BACKUP_LOCK = `hashtext('rollbook backup'), hashtext(current_schema())`;
const AS_STORED: Record<string, string> = { boolean: '::int', jsonb: '::text' };

export function wholePostgres(url: string): WholeDatabase {
  async function tryLock(lock: string) {
    const client = await connect(url);
    const { rows } = await client.query<{ taken: boolean }>(`select pg_try_advisory_lock(${lock}) as taken`);
    if (rows[0]?.taken) return { release: () => client.end() };
    await client.end();
    return undefined;
  }

  return {
    openSnapshot: async () => openSnapshot(await connect(url)),
    tryBackupLock: () => tryLock(BACKUP_LOCK),
    tryClaim: () => tryLock(SERVING_LOCK),
    async isBeingBackedUp(db) {
      const { rows } = await db.run(`select 1 where pg_try_advisory_xact_lock_shared(${BACKUP_LOCK})`, []);
      return rows.length === 0;
    },
    async replace(replacement, log) {
      const client = await connect(url);
      await replacePostgres(client, url, replacement, log).finally(() => client.end());
    },
  };
}

async function connect(connectionString: string) {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000, keepAlive: true });
  // The next query fails with it. Unheard, it would end the process.
  client.on('error', () => undefined);
  await client.connect().catch((error: unknown) => {
    throw new Refusal('unavailable', `The database in DATABASE_URL cannot be reached: ${String(error)}`);
  });
  await client.query(
    `${NOTICE_DEAD_SERVERS}; set statement_timeout = 0; set idle_in_transaction_session_timeout = 0`,
  );
  return client;
}

async function openSnapshot(client: pg.Client): Promise<Snapshot> {
  await client.query('begin isolation level repeatable read read only');
  const types = await typesOfColumns(client);
  return {
    tables: [...types].map(([name, columns]) => ({ name, columns: Object.keys(columns) })),
    async sizeBytes() {
      const { rows } = await client.query<{ sum: string }>(
        `select sum(pg_total_relation_size(oid)) from pg_class where oid in (${OUR_TABLES})`,
      );
      return Number(rows[0]?.sum);
    },
    async *read(from, columns) {
      const values = columns.map((name) => quoted(name) + (AS_STORED[types.get(from)?.[name] ?? ''] ?? ''));
      await client.query(`close all; declare parts no scroll cursor for
        select json_build_array(${values.join()})::text as json from ${asSource(from)}`);
      for (let wanted = 50, isMore = true; isMore;) {
        const { rows } = await client.query<{ json: string }>(`fetch ${wanted} from parts`);
        const part = toPart(rows.map(({ json }) => json));
        if (rows.length > 0) yield part;
        isMore = rows.length === wanted;
        wanted = Math.ceil(wanted * Math.min(10, PART_BYTES / part.length));
      }
    },
    findDamage: () => Promise.resolve(undefined),
    close: () => client.end(),
  };
}
