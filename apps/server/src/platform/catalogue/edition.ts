import { setImmediate } from 'node:timers/promises';
import type { Tables } from '#platform';
import type { Db } from '../database/database';
import { rowLimit } from '../database/paging';
import { prepared } from '../database/prepared';
import { Segment, type Entry } from './segment';

const SEGMENT_ENTRIES = 25_000;
const READ_AT_ONCE = 500;
const CHANGES_AT_ONCE = 5000;
/** A newest segment with fewer entries is read again with the next change, and not followed by another. */
const SMALL = 100;

export interface Source {
  /** It has a row for each entry, with the same `id`. */
  table: keyof Tables;
  /** The tables that entries are made from, each with the field that holds the id under which it logs its changes. */
  follows: Partial<Record<keyof Tables, string>>;
  usualOrder: string;
  /** Those of these rows that belong in the catalogue. */
  read: (db: Db, ids: string[]) => Promise<Entry[]>;
}

/** A community's catalogue, with every change up to `serial` and perhaps some later ones. */
export interface Edition {
  serial: number;
  segments: Segment[];
  /** How many of them changes have added. */
  added: number;
}

const readLatest = prepared((db) =>
  db.selectFrom('changeLog').select('serial').orderBy('serial', 'desc').limit(rowLimit(1)),
);
export const latestSerial = async (db: Db) => (await readLatest({ db }, {}))[0]?.serial ?? 0;

export async function readEdition(db: Db, source: Source): Promise<Edition> {
  const serial = await latestSerial(db);
  let lastId: string | undefined = '';
  async function* nextBatches() {
    for (let read = 0; read < SEGMENT_ENTRIES && lastId !== undefined; read += READ_AT_ONCE) {
      const ids: string[] = await idsAfter(db, source, lastId);
      lastId = ids[READ_AT_ONCE - 1];
      if (ids.length > 0) yield ids;
    }
  }
  const segments = [];
  do segments.push(await readSegment(db, source, nextBatches()));
  while (lastId);
  return { serial, segments, added: 0 };
}

/** Reads again the entries that have changed since. */
export async function catchUp(db: Db, source: Source, edition: Edition): Promise<Edition> {
  const changes = await db
    .selectFrom('changeLog')
    .select(['serial', 'tableName', 'id'])
    .where('serial', '>', edition.serial)
    .orderBy('serial')
    .limit(rowLimit(CHANGES_AT_ONCE))
    .execute();
  const serial = changes.at(-1)?.serial ?? edition.serial;
  // The log keeps only its latest rows.
  if (serial !== edition.serial + changes.length) return readEdition(db, source);

  const changed = new Set<string>();
  const include = (segment: Segment, found = segment.live) => {
    for (const { id } of segment.inOrder(found, { by: source.usualOrder })) changed.add(id);
  };
  for (const [table, field] of Object.entries(source.follows)) {
    const ids = changes.filter(({ tableName }) => tableName === table).map(({ id }) => id);
    if (ids.length === 0) continue;
    if (field === 'id') for (const id of ids) changed.add(id);
    else for (const segment of edition.segments) include(segment, segment.column(field).anyOf(ids));
  }
  if (changed.size === 0) return { ...edition, serial };

  const struckOut = [...changed].sort();
  const segments = edition.segments.map((segment) => segment.without(struckOut));
  if ((segments.at(-1)?.size ?? SMALL) < SMALL) include(segments.pop() as Segment);
  const ids = [...changed].sort();
  while (ids.length > 0) {
    const some = ids.splice(0, SEGMENT_ENTRIES);
    const batches = Array.from({ length: Math.ceil(some.length / READ_AT_ONCE) }, () =>
      some.splice(0, READ_AT_ONCE),
    );
    segments.push(await readSegment(db, source, batches));
  }
  return { serial, segments, added: edition.added + segments.length - edition.segments.length };
}

async function idsAfter(db: Db, { table }: Source, id: string) {
  const rows = await db
    .selectFrom(table as 'jobs')
    .select('id')
    .where('id', '>', id)
    .orderBy('id')
    .limit(rowLimit(READ_AT_ONCE))
    .execute();
  return rows.map((row) => row.id);
}

function readSegment(db: Db, { read, usualOrder }: Source, batches: AsyncIterable<string[]> | string[][]) {
  async function* entries() {
    for await (const ids of batches) {
      yield (await read(db, ids)).sort((a, b) => (a.id < b.id ? -1 : 1));
      // SQLite's queries block, so other requests get their turn here.
      if (ids.length === READ_AT_ONCE) await setImmediate();
    }
  }
  return Segment.of(entries(), usualOrder);
}
