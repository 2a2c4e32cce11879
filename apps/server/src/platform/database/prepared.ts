import type { Compilable, CompiledQuery } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Reader } from '../context';
import type { Db } from './database';

type Value = string | number | boolean | null;
type Arguments = Record<string, Value | Value[]>;

const MAX_SHAPES = 500;

/** Stands where a value will go. */
class StandIn {
  constructor(readonly pick: (args: Arguments) => unknown) {}
}

function standInFor([name, value]: [string, Value | Value[]]) {
  if (name === 'limit') return [name, value];
  if (Array.isArray(value))
    return [name, value.map((_, index) => new StandIn((args) => (args[name] as Value[])[index]))];
  return [name, new StandIn((args) => args[name])];
}

/**
 * A query that is built once and then only run, for the paths that every request takes: building a query costs more
 * than reading a few rows by index. `build` gets stand-ins for its arguments, so it may pass them to the query but not
 * look at them, and it may use no other value that changes. Only `limit` and the length of a list are real: the query
 * is built once for each.
 */
export function prepared<Args extends Arguments, Row>(build: (db: Db, args: Args) => Compilable<Row>) {
  const compiled = new LRUCache<string, CompiledQuery<Row>>({ max: MAX_SHAPES });

  return async ({ db }: Pick<Reader, 'db'>, args: Args): Promise<Row[]> => {
    let shape = `${db.scopeKey} ${String(args.limit)}`;
    for (const value of Object.values(args)) if (Array.isArray(value)) shape += ` ${value.length}`;
    let query = compiled.get(shape);
    if (!query)
      compiled.set(
        shape,
        (query = build(db, Object.fromEntries(Object.entries(args).map(standInFor)) as Args).compile()),
      );
    const parameters = query.parameters.map((value) => (value instanceof StandIn ? value.pick(args) : value));
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
