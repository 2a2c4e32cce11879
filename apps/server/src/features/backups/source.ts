import { NAMED_FILES } from '#features/files';
import {
  conflict,
  existingSecret,
  openDiskSet,
  textsIn,
  withSnapshot,
  type DiskSet,
  type Snapshot,
} from '#platform';
import { FORMAT, type Header, type Part } from './format/archive';
import { migrationsIn, originIn, type Installation, type Origin, type Settings } from './installation';

/** A restore applies the migrations itself. The log only tells running servers what to read again. */
const LEFT_OUT = ['migrations', 'change_log'];
/** Compressed and without their indexes, rows take less than this share of the database. */
const SHARE_OF_ROWS = 0.3;

/** What goes into a backup, as it was at one instant. */
export interface Source {
  origin: Origin;
  header: Omit<Header, 'holdsFiles'>;
  /** Reading these to their end lets go of the database, so that it is not held while the files are copied. */
  parts: AsyncIterable<Part>;
  files: DiskSet;
  /** About how much room the backup needs, less the files that are stored already. */
  neededBytes: (stored?: DiskSet) => Promise<number>;
}

export const nothingToBackUp = ({ DATABASE_URL, ROLLBOOK_DATA }: Settings) =>
  conflict(`There is no community to back up in ${DATABASE_URL ? 'DATABASE_URL' : ROLLBOOK_DATA}.`);

/** A backup with another secret would restore to a server that cannot start. */
export const secretOf = async (settings: Settings, snapshot: Snapshot) =>
  existingSecret(settings, await textsIn(snapshot, 'server_values', ['name', 'value']));

/** The caller holds the backup lock, which keeps the files of deleted rows in the store. */
export async function withSource<T>(
  { settings, adapters, now }: Installation,
  work: (source: Source) => Promise<T>,
) {
  const files = await openDiskSet();
  return withSnapshot(settings, async (snapshot) => {
    const origin = await originIn(snapshot);
    if (!origin) throw nothingToBackUp(settings);
    const header = {
      format: FORMAT,
      takenAt: now,
      secret: await secretOf(settings, snapshot),
      migrations: await migrationsIn(snapshot),
      tables: snapshot.tables.filter(({ name }) => !LEFT_OUT.includes(name)),
      databaseBytes: await snapshot.sizeBytes(),
    } as const;

    for await (const part of snapshot.read(NAMED_FILES, ['key']))
      for (const [key] of JSON.parse(part) as [string][]) files.add(key);

    async function neededBytes(stored?: DiskSet) {
      let bytes = header.databaseBytes * SHARE_OF_ROWS;
      for await (const { key, sizeBytes } of adapters.fileStore.list())
        if (files.has(key) && !stored?.has(key)) bytes += sizeBytes;
      return bytes;
    }

    async function* parts() {
      for await (const rows of snapshot.read(NAMED_FILES, ['key'])) yield { rows };
      for (const table of header.tables)
        for await (const rows of snapshot.read(table.name, table.columns)) yield { table, rows };
      await snapshot.close();
    }
    const reading = parts();
    return work({ origin, header, parts: reading, files, neededBytes }).finally(() => reading.return());
  }).finally(files.close);
}
