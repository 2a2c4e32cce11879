import { PostgresAdapter, PostgresQueryCompiler } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { Refusal } from '../refusal';
import { remembered } from '../remembered';
import { postgresTriggers } from './change-log';
import { DatabaseOutage, encodeJson, UnknownOutcome, type Engine, type Run } from './engine';
import { PostgresChannel } from './postgres-channel';
import { rowMaker } from './rows';

const DEADLOCK = '40P01';
const DEADLOCK_TRIES = 3;
const MAX_PREPARED = 1000;
/** A broken connection, too many of them, or a server that is stopping or starting. */
const AWAY = /^(08|53300|57P)/;
/** A machine that dies closes nothing. Left to its defaults, PostgreSQL would keep that one's locks for two hours. */
export const NOTICE_DEAD_SERVERS =
  'set tcp_keepalives_idle = 15; set tcp_keepalives_interval = 5; set tcp_keepalives_count = 3';

export async function openPostgres(connectionString: string, log: Logger): Promise<Engine> {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 15_000,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- the pool waits for it, though its types do not say so
    onConnect: (client) => client.query(NOTICE_DEAD_SERVERS),
  });
  // Unheard, either event would end the process.
  const onLost = (error: Error) => log.warn({ reason: error.message }, 'A database connection was lost');
  pool.on('error', onLost).on('connect', (client) => client.on('error', onLost));

  await pool.query('select 1').catch(async (error: unknown) => {
    await pool.end();
    throw new Refusal('unavailable', `The database in DATABASE_URL cannot be reached: ${String(error)}`);
  });
  const channel = new PostgresChannel(pool, log);

  async function transaction<T>(work: (run: Run) => Promise<T>, triesLeft = DEADLOCK_TRIES): Promise<T> {
    const client = await pool.connect().catch(explain);
    let broken = false;
    try {
      await client.query('begin').catch(explain);
      const result = await work(runnerFor(client));
      const { command } = await client
        .query('commit')
        .catch((error: unknown) => explain(error, UnknownOutcome));
      if (command !== 'COMMIT') throw new Error('A statement had failed, so nothing was committed');
      return result;
    } catch (error) {
      await client.query('rollback').catch(() => (broken = true));
      if (!(error instanceof pg.DatabaseError && error.code === DEADLOCK && triesLeft > 1)) throw error;
    } finally {
      client.release(broken);
    }
    return transaction(work, triesLeft - 1);
  }

  return {
    name: 'postgres',
    Compiler: PostgresQueryCompiler,
    adapter: new PostgresAdapter(),
    columnTypes: { text: 'text collate "C"', integer: 'bigint', boolean: 'boolean', json: 'jsonb' },
    tableOptions: { usual: '', mostlyKey: '' },
    columnsSql: `select table_name, column_name, data_type as type
      from information_schema.columns where table_schema = current_schema()`,
    keySql: `select attname::text as name from pg_index
      join pg_attribute on attrelid = indrelid and attnum = any(indkey)
      where indrelid = to_regclass($1) and indisprimary order by array_position(indkey, attnum)`,
    logChangesSql: postgresTriggers,
    migrationLockSql: `select pg_advisory_xact_lock(hashtext('rollbook migrations'))`,
    read: runnerFor(pool),
    readAside: runnerFor(pool),
    transaction,
    channel: {
      broadcast: (messages) => channel.broadcast(messages),
      listen: (onMessages, onGap) => channel.listen(onMessages, onGap),
    },
    async close() {
      await channel.close();
      await pool.end();
    },
  };
}

/** What the driver says of its connection is a plain or a system error. */
function explain(error: unknown, Outage = DatabaseOutage): never {
  const isAway =
    error instanceof pg.DatabaseError ? AWAY.test(error.code ?? '') : !(error instanceof TypeError);
  throw isAway ? new Outage('The database cannot be reached', { cause: error }) : error;
}

const statementNames = new Map<string, string>();
const makerFor = remembered((columns: string) => rowMaker(columns.split('\0').map((name) => ({ name }))));

export function runnerFor(client: pg.Pool | pg.ClientBase): Run {
  return async (text, parameters) => {
    if (statementNames.size < MAX_PREPARED && !statementNames.has(text))
      statementNames.set(text, `s${statementNames.size}`);
    const { fields, rows, rowCount } = await client
      .query<unknown[]>({
        name: statementNames.get(text),
        text,
        values: parameters.map(encodeJson),
        rowMode: 'array',
      })
      .catch(explain);
    return {
      rows: rows.length > 0 ? rows.map(makerFor(fields.map(({ name }) => name).join('\0'))) : [],
      numAffectedRows: BigInt(rowCount ?? 0),
    };
  };
}
