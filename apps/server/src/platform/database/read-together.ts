import type { Reader } from '../context';
import type { Db } from './database';

/** Lists are padded to a multiple of this, so that few statements are prepared. */
const STEP = 8;
const MOST_AT_ONCE = 400;

/**
 * For rows that many people ask for at the same moment, such as the newest posts. Requests that are served together have
 * theirs read by one query, which starts after each of them has asked. Nothing is kept. They share the rows, and so must
 * not change them.
 */
export function readTogether<Row extends { id: string }>(
  read: (ctx: Pick<Reader, 'db'>, args: { ids: string[] }) => Promise<Row[]>,
  idOf = (row: Row) => row.id,
) {
  // A transaction has a handle of its own, and so has each community.
  const gathering = new WeakMap<Db, { ids: Set<string>; rows: Promise<Map<string, Row>> }>();

  async function readSoon(db: Db, wanted: Set<string>) {
    await new Promise((resolve) => process.nextTick(resolve));
    gathering.delete(db);
    const ids = [...wanted];
    while (ids.length % STEP > 0) ids.push('');
    return new Map((await read({ db }, { ids })).map((row) => [idOf(row), row]));
  }

  return ({ db }: Pick<Reader, 'db'>, ids: string[]) => {
    if (ids.length === 0) return Promise.resolve(new Map<string, Row>());
    let batch = gathering.get(db);
    if (!batch || batch.ids.size > MOST_AT_ONCE) {
      const wanted = new Set<string>();
      gathering.set(db, (batch = { ids: wanted, rows: readSoon(db, wanted) }));
    }
    for (const id of ids) batch.ids.add(id);
    return batch.rows;
  };
}
