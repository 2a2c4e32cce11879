import { PassThrough, Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

export const ZIP_MIME = 'application/zip';

/** Text is compressed. Bytes are uploads, which mostly are already. */
export type ZipEntry = { path: string } & ({ text: string | AsyncIterable<string> } | { bytes: Readable });

/** Asks for each entry only once the one before it is written, and stops when its reader does. */
export function toZip(entries: Iterable<ZipEntry> | AsyncIterable<ZipEntry>) {
  const zip = new ZipFile();
  let source: Readable | undefined;
  const output = zip.outputStream.pipe(new PassThrough()).once('close', () => source?.destroy());

  async function fill() {
    for await (const entry of entries) {
      source = 'text' in entry ? Readable.from(entry.text, { objectMode: false }) : entry.bytes;
      if (output.destroyed) source.destroy();
      zip.addReadStream(source, entry.path, { compressionLevel: 'text' in entry ? 2 : 0 });
      await finished(source);
    }
    zip.end();
  }
  fill().catch((error: unknown) => output.destroy(error as Error));
  return output;
}

/** A name that someone chose, as one part of a path. */
export const toEntryName = (name: string) => name.replace(/[/\\:]/g, '_');
