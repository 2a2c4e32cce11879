import type { Compilable, CompiledQuery } from 'kysely';
import type { Reader } from '../context';
import type { Db } from './database';

/**
 * A query that is built once and then only run, for the paths that every request takes: building a query costs more
 * than reading a few rows by index. `build` gets stand-ins for its arguments, so it may pass them to the query but not
 * look at them, and it may use no other value that changes.
 */
export function prepared<Args extends Record<string, string | number | null>, Row>(
  build: (db: Db, args: Args) => Compilable<Row>,
) {
  const standIns = new Proxy({} as Args, { get: (_, name: string) => Symbol(name) });
  const compiled = new WeakMap<Db, CompiledQuery<Row>>();

  return async ({ db }: Pick<Reader, 'db'>, args: Args): Promise<Row[]> => {
    let query = compiled.get(db);
    if (!query) compiled.set(db, (query = build(db, standIns).compile()));
    const parameters = query.parameters.map((value) =>
      typeof value === 'symbol' ? args[value.description ?? ''] : value,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
