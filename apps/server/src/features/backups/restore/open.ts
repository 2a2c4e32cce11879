import { createReadStream } from 'node:fs';
import { text } from 'node:stream/consumers';
import { conflict, notFound, openDiskSet, type FileStore } from '#platform';
import { unlessMissing } from '../disk';
import { readArchive, type Piece } from '../format/archive';
import { AGE_MARK, passphraseCipher } from '../format/cipher';
import { Damaged } from '../format/damaged';
import { unseal } from '../format/envelope';
import { archiveKey, listCopies, poolOf } from '../shelf/copies';
import { cipherOfSeries, UNENCRYPTED } from '../shelf/series';
import { readInLargeChunks } from '../to-file';

/** Reads a backup from its start, files and all, as often as it is called. */
export type Backup = () => AsyncGenerator<Piece>;

/** Only called for a backup that is encrypted. */
type AskPassphrase = () => Promise<string>;

export async function openBackupFile(path: string, askPassphrase: AskPassphrase): Promise<Backup> {
  const isEncrypted = (await text(createReadStream(path, { end: AGE_MARK.length - 1 }))) === AGE_MARK;
  const cipher = isEncrypted ? await passphraseCipher(await askPassphrase()) : undefined;
  return async function* () {
    for await (const piece of readArchive(readInLargeChunks(path), cipher)) {
      if (piece.kind === 'header' && !piece.header.holdsFiles)
        throw conflict(
          'This copy shares its files with others. Name the folder that holds "copies" and "pool".',
        );
      yield piece;
    }
  };
}

/** Without a name, the newest. */
export async function openCopy(
  store: FileStore,
  name: string | undefined,
  askPassphrase: AskPassphrase,
): Promise<Backup> {
  const copies = (await listCopies(store)).filter((copy) => !name || copy.name === name);
  const [copy] = copies;
  if (!copy)
    throw notFound(name ? `There is no copy ${name}. See them with --list.` : 'No backup is kept there.');
  if (copies.some(({ owner }) => owner !== copy.owner))
    throw conflict(
      'More than one server keeps its backups there. See them with --list, and choose with --copy.',
    );

  const cipher =
    copy.series === UNENCRYPTED
      ? undefined
      : await cipherOfSeries(store, copy, await askPassphrase()).catch(asDamage);
  async function* pooled(key: string) {
    yield* unseal(await store.read(key).catch(asDamage), cipher);
  }

  return async function* () {
    const [files, missing] = [await openDiskSet(), new Set(copy.missing)];
    try {
      for await (const piece of readArchive(await store.read(archiveKey(copy)).catch(asDamage), cipher)) {
        if (piece.kind === 'list') for (const key of await piece.keys()) files.add(key);
        else yield piece;
      }
      for (const key of files)
        if (!missing.has(key)) yield { kind: 'file', key, bytes: pooled(poolOf(copy) + key) };
    } finally {
      files.close();
    }
  };
}

function asDamage(error: unknown): never {
  unlessMissing(error);
  throw new Damaged();
}

export async function headerOf(backup: Backup) {
  for await (const piece of backup()) if (piece.kind === 'header') return piece.header;
  throw new Damaged();
}
