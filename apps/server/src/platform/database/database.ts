import { DummyDriver, Kysely, type DatabaseConnection, type QueryResult } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Logger } from 'pino';
import type { Tables } from '#platform';
import type { Settings } from '../settings';
import type { Engine, Run } from './engine';
import { migrate, type Migration } from './migrate';
import { keyOfScope, scopedCompiler, type Scope } from './scope';

export type Db = Omit<
  Kysely<Tables>,
  'transaction' | 'startTransaction' | 'schema' | 'introspection' | 'destroy'
> & {
  /** The same for handles that compile a query alike. */
  scopeKey: string;
  /** For statements that this handle has compiled. */
  run: Run;
  keySql: Engine['keySql'];
};

export interface Database {
  engine: Engine;
  /** A query builder that sends its statements to `run`, confined to `scope`. */
  handle(run: Run, scope: Scope): Db;
}

export async function openDatabase(
  { DATABASE_URL, ROLLBOOK_DATA }: Settings,
  migrations: Migration[],
  log: Logger,
): Promise<Database> {
  const engine = DATABASE_URL
    ? await (await import('./postgres')).openPostgres(DATABASE_URL, log)
    : (await import('./sqlite')).openSqlite(ROLLBOOK_DATA, log);
  return databaseOn(engine, migrations, log);
}

export async function databaseOn(engine: Engine, migrations: Migration[], log: Logger): Promise<Database> {
  let communityTables = new Set<string>();
  const Compiler = scopedCompiler(engine.Compiler, (name) => communityTables.has(name));
  const handles = new WeakMap<Run, LRUCache<string, Kysely<Tables> & Db>>();

  function handle(run: Run, scope: Scope) {
    const known = handles.get(run) ?? new LRUCache({ maxSize: 500, sizeCalculation: () => 1 });
    const scopeKey = keyOfScope(scope);
    let db = known.get(scopeKey);
    if (!db) handles.set(run, known.set(scopeKey, (db = newHandle(run, scope))));
    return db;
  }

  function newHandle(runQuietly: Run, scope: Scope) {
    const run: Run = (sql, parameters) => {
      log.trace({ sql }, 'query');
      return runQuietly(sql, parameters);
    };
    const dialect = {
      createAdapter: () => engine.adapter,
      createDriver: () => new RunDriver(run),
      createQueryCompiler: () => new Compiler(scope),
      createIntrospector: unsupported,
    };
    return Object.assign(new Kysely<Tables>({ dialect }), {
      run,
      scopeKey: engine.name + keyOfScope(scope),
      keySql: engine.keySql,
    });
  }

  try {
    communityTables = await engine.transaction((run) =>
      migrate(handle(run, 'all communities'), engine, migrations),
    );
  } catch (error) {
    await engine.close();
    throw error;
  }
  return { engine, handle };
}

function unsupported(): never {
  throw new Error('A handle only runs statements');
}

/** The engine owns connections and transactions, which leaves Kysely's driver one job. */
class RunDriver extends DummyDriver {
  readonly #connection: DatabaseConnection;

  constructor(run: Run) {
    super();
    this.#connection = {
      streamQuery: unsupported,
      executeQuery: ({ sql, parameters }) => run(sql, parameters) as Promise<QueryResult<never>>,
    };
  }

  override acquireConnection() {
    return Promise.resolve(this.#connection);
  }
}

/** Whether a unique key or a foreign key refused a write. */
export function brokeConstraint(error: unknown): boolean {
  const code = error instanceof Error && 'code' in error ? String(error.code) : '';
  return /^(2350[35]|SQLITE_CONSTRAINT_(UNIQUE|PRIMARYKEY|FOREIGNKEY))$/.test(code);
}
