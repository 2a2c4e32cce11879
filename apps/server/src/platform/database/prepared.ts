import type { Compilable, CompiledQuery } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Reader } from '../context';
import type { Db } from './database';

type Value = string | number | boolean | object | null;
type Arguments = Record<string, Value | Value[]>;
type Statement = Pick<CompiledQuery, 'sql' | 'parameters'>;

const MAX_SCOPES = 500;
const MAX_SHAPES = 120;

/** For a list that goes into one JSON column, and is not a list of values. */
export const asJson = <List extends unknown[]>(list: List) => ({ toJSON: () => list }) as unknown as List;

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
  const scopes = new LRUCache<string, Map<string, Statement>>({ max: MAX_SCOPES });

  return async ({ db }: Pick<Reader, 'db'>, args: Args): Promise<Row[]> => {
    let shapes = scopes.get(db.scopeKey);
    if (!shapes || shapes.size > MAX_SHAPES) scopes.set(db.scopeKey, (shapes = new Map<string, Statement>()));
    let shape = typeof args.limit === 'number' ? String(args.limit) : '';
    for (const name in args) if (Array.isArray(args[name])) shape += ` ${args[name].length}`;
    let query = shapes.get(shape);
    if (!query) {
      const standIns = Object.fromEntries(Object.entries(args).map(standInFor)) as Args;
      const { sql, parameters } = build(db, standIns).compile();
      shapes.set(shape, (query = { sql, parameters }));
    }
    const parameters = query.parameters.map((value) => (value instanceof StandIn ? value.pick(args) : value));
    return (await db.run(query.sql, parameters)).rows as Row[];
  };
}
