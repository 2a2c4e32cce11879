import type { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import { z } from 'zod';
import { conflict, type Table } from '#platform';
import type { Bytes, Cipher } from './cipher';
import { Damaged } from './damaged';
import { seal, unseal } from './envelope';
import { gather, pack, unpack, type Entry } from './tar';

// docs/backups.md describes this format. Every later release must read it.

export const FORMAT = 1;

const Header = z.object({
  format: z.literal(FORMAT),
  takenAt: z.iso.datetime(),
  secret: z.string(),
  migrations: z.array(z.string()),
  tables: z.array(z.object({ name: z.string(), columns: z.array(z.string()) })),
  databaseBytes: z.number(),
  holdsFiles: z.boolean(),
});
export type Header = z.infer<typeof Header>;

/** Rows of a table or, without one, of the list of files. */
export interface Part {
  table?: Table;
  rows: string;
}

/** In the order in which an archive has them. Each can be read until the next is asked for. */
export type Piece =
  | { kind: 'header'; header: Header }
  | { kind: 'list'; keys: () => Promise<string[]> }
  | { kind: 'rows'; table: Table; rows: () => Promise<string> }
  | { kind: 'file'; key: string; bytes: Bytes };

export const newerRelease = () =>
  conflict('This backup was made by a newer release of Rollbook. Install that release.');

/** Room for a whole part, so that zlib's thread need not wait for the event loop on the way. */
const PACKING = { level: 1, chunkSize: 400_000 };
const UNPACKING = { chunkSize: 1_200_000, maxOutputLength: 500_000_000 };
const PARTS_AT_ONCE = 3;
const FILE_KEY = /^[\w-]+([/.][\w-]+)*$/;

export function writeArchive(
  {
    header,
    parts,
    files = [],
  }: { header: Header; parts: AsyncIterable<Part>; files?: AsyncIterable<Entry> | [] },
  cipher: Cipher | undefined,
) {
  async function* entries() {
    yield toEntry('backup.json', Buffer.from(JSON.stringify(header)));
    // The next parts are read while other threads compress these.
    const compressing: Promise<Entry>[] = [];
    let serial = 0;
    for await (const { table, rows } of parts) {
      const path = `${table ? `rows/${table.name}` : 'list'}/${String(++serial).padStart(6, '0')}.json.gz`;
      compressing.push(promisify(gzip)(rows, PACKING).then((bytes) => toEntry(path, bytes)));
      if (compressing.length > PARTS_AT_ONCE) yield* await Promise.all(compressing.splice(0, 1));
    }
    yield* await Promise.all(compressing);
    for await (const file of files) yield { ...file, path: `files/${file.path}` };
  }
  return seal(pack(entries(), new Date(header.takenAt)), cipher);
}

const toEntry = (path: string, bytes: Buffer): Entry => ({ path, size: bytes.length, bytes: [bytes] });

/** The checksum is last, so only a reader who gets to the end knows that the archive is whole. */
export async function* readArchive(stored: Readable, cipher: Cipher | undefined): AsyncGenerator<Piece> {
  let header: Header | undefined;
  for await (const { path, bytes } of unpack(unseal(stored, cipher))) {
    const [folder, ...rest] = path.split('/');
    const table = header?.tables.find(({ name }) => name === rest[0]);
    if (!header) {
      if (path !== 'backup.json') throw new Damaged('This is not a Rollbook backup.');
      yield { kind: 'header', header: (header = parseHeader(await gather(bytes))) };
    } else if (folder === 'list') {
      const keys = async () => (JSON.parse(await inflate(bytes)) as string[][]).flat().map(checkedKey);
      yield { kind: 'list', keys };
    } else if (folder === 'rows' && table) yield { kind: 'rows', table, rows: () => inflate(bytes) };
    else if (folder === 'files') yield { kind: 'file', key: checkedKey(rest.join('/')), bytes };
    else throw new Damaged();
  }
}

function parseHeader(json: Buffer) {
  let given: { format?: number } | undefined;
  try {
    return Header.parse((given = JSON.parse(json.toString()) as typeof given));
  } catch {
    throw (given?.format ?? 0) > FORMAT ? newerRelease() : new Damaged();
  }
}

function checkedKey(key: string) {
  if (!FILE_KEY.test(key)) throw new Damaged();
  return key;
}

async function inflate(bytes: Bytes) {
  const text = await promisify(gunzip)(await gather(bytes), UNPACKING).catch(() => undefined);
  if (!text) throw new Damaged();
  return text.toString();
}
