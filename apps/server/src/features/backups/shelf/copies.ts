import { json } from 'node:stream/consumers';
import { BackupReason } from '@rollbook/contract/backups';
import { z } from 'zod';
import type { FileStore } from '#platform';
import { unlessMissing } from '../disk';
import { readArchive } from '../format/archive';
import type { Cipher } from '../format/cipher';
import type { Origin } from '../installation';

// A shelf is the folder or the bucket that holds the copies. Each installation keeps to its own part of it, so that a
// new, empty server cannot push out the copies that it was meant to be restored from.

/** Written last, and never encrypted. Without its label, an archive is not a copy. */
const Label = z.object({
  takenAt: z.iso.datetime(),
  reason: BackupReason,
  series: z.string().regex(/^\w+$/),
  sizeBytes: z.number(),
  /** Files that rows name, and that were already lost when the copy was taken. */
  missing: z.array(z.string()),
});

export type Copy = z.infer<typeof Label> & { owner: string; name: string };

export const ownerOf = ({ id }: Origin) => id.slice(-12);

type Named = Pick<Copy, 'owner' | 'name'>;
export const labelKey = ({ owner, name }: Named) => `copies/${owner}/${name}.json`;
export const archiveKey = ({ owner, name }: Named) => `copies/${owner}/${name}.rollbook`;
export const poolOf = ({ owner, series }: Pick<Copy, 'owner' | 'series'>) => `pool/${owner}/${series}/`;

export const writeLabel = (store: FileStore, copy: Copy) =>
  store.put(labelKey(copy), Buffer.from(JSON.stringify(Label.parse(copy))));

/** The newest first. Without an origin, those of every installation. */
export async function listCopies(store: FileStore, origin?: Origin) {
  const labels = [];
  for await (const { key } of store.list(`copies/${origin ? ownerOf(origin) : ''}`)) {
    const [, owner, name] = /^copies\/(\w+)\/([\w-]+)\.json$/.exec(key) ?? [];
    if (owner && name) labels.push({ owner, name });
  }
  const copies = await Promise.all(labels.map((named) => readLabel(store, named)));
  return copies.flat().sort((a, b) => b.takenAt.localeCompare(a.takenAt));
}

async function readLabel(store: FileStore, named: Named): Promise<Copy[]> {
  const written = await store
    .read(labelKey(named))
    .then(json)
    .catch((error: unknown) => error instanceof SyntaxError || unlessMissing(error));
  const { data } = Label.safeParse(written);
  return data ? [{ ...data, ...named }] : [];
}

/** They come before the rows, so this reads little of the archive. */
export async function* filesNamedBy(store: FileStore, copy: Copy, cipher: Cipher | undefined) {
  for await (const piece of readArchive(await store.read(archiveKey(copy)), cipher)) {
    if (piece.kind === 'rows') return;
    if (piece.kind === 'list') yield* await piece.keys();
  }
}
