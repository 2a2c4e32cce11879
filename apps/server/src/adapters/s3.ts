import type { IncomingMessage } from 'node:http';
import { Readable } from 'node:stream';
import { GetObjectCommand, paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import { getSignedUrl } from '@aws-sdk/s3-request-presigner';
import type { FileStore } from '#platform';
import type { Bucket } from '../platform/storage-settings';
import { RemoteBlob } from './remote-blob';
import { clientConfig, explain, outage, unlessMissing } from './s3-client';
import { S3Uploads } from './s3-uploads';

/** How long the storage may be silent. A request is tried twice. */
const PATIENCE_MS = 10_000;
const PART_BYTES = 8 * 1024 * 1024;
const ADDRESS_SECONDS = 600;

export function s3FileStore(bucket: Bucket, patienceMs = PATIENCE_MS): FileStore {
  const config = clientConfig(bucket, patienceMs);
  const client = new S3(config);
  const uploads = new S3Uploads(bucket, config);
  const at = (key: string) => ({ Bucket: bucket.name, Key: bucket.prefix + key });

  const read: FileStore['read'] = async (key, range) => {
    const Range = range && `bytes=${range.start}-${range.end}`;
    const body = (await client.getObject({ ...at(key), Range }).catch(explain)).Body as IncomingMessage;
    // From here on, silence may only mean a slow reader.
    body.setTimeout(0);
    return Readable.from(unlessStalled(body, patienceMs), { objectMode: false }).once('close', () =>
      body.destroy(),
    );
  };

  return {
    read,
    uploads: () => Promise.resolve(uploads),
    beginUpload: (key, sizeBytes) => uploads.begin(key, sizeBytes),
    sealUpload: (key) => uploads.forget(key),
    locate: (key) => getSignedUrl(client, new GetObjectCommand(at(key)), { expiresIn: ADDRESS_SECONDS }),

    async put(key, Body) {
      try {
        await new Upload({ client, params: { ...at(key), Body }, partSize: PART_BYTES, queueSize: 2 }).done();
      } catch (error) {
        if (Body instanceof Readable) Body.destroy();
        explain(error);
      }
    },

    async openAsBlob(key) {
      const { ContentLength = 0 } = await client.headObject(at(key)).catch(explain);
      return new RemoteBlob((range) => read(key, range), ContentLength);
    },

    async remove(key) {
      await Promise.all([uploads.forget(key), client.deleteObject(at(key)).catch(unlessMissing)]);
    },

    async *list(folder = '') {
      const Prefix = bucket.prefix + folder.replace(/[^/]$/, '$&/');
      try {
        for await (const page of paginateListObjectsV2({ client }, { Bucket: bucket.name, Prefix })) {
          for (const { Key = '', Size = 0, LastModified = new Date() } of page.Contents ?? []) {
            // Some providers list a folder as an object.
            if (Key.endsWith('/')) continue;
            const key = Key.slice(bucket.prefix.length);
            yield { key, sizeBytes: Size, modifiedAt: LastModified.toISOString() };
          }
        }
      } catch (error) {
        explain(error);
      }
    },
  };
}

/** Only the time spent waiting for the storage counts. */
async function* unlessStalled(body: Readable, patienceMs: number) {
  const wait = () => setTimeout(() => body.destroy(), patienceMs);
  let stall = wait();
  try {
    for await (const chunk of body) {
      clearTimeout(stall);
      yield chunk as Buffer;
      stall = wait();
    }
  } catch {
    throw outage('cut off');
  } finally {
    clearTimeout(stall);
  }
}
