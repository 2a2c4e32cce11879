import type { Readable } from 'node:stream';
import type { S3ClientConfig } from '@aws-sdk/client-s3';
import { S3Store } from '@tus/s3-store';
import { Upload } from '@tus/server';
import type { Bucket } from '../platform/storage-settings';
import { explain, unlessMissing } from './s3-client';

const nothing = () => Promise.resolve(undefined);
/** Another server may finish or remove an upload, so none is remembered here. */
const NO_CACHE = { get: nothing, set: nothing, delete: nothing };

/** Resumable uploads, each a multipart upload whose state is in the bucket alone. Ids are keys without the prefix. */
export class S3Uploads extends S3Store {
  readonly #prefix: string;

  constructor({ name, prefix }: Bucket, config: S3ClientConfig) {
    super({ s3ClientConfig: { ...config, bucket: name }, cache: NO_CACHE });
    this.#prefix = prefix;
  }

  async begin(key: string, size: number) {
    await this.create(new Upload({ id: this.#prefix + key, size, offset: 0 })).catch(explain);
  }

  override write(bytes: Readable, key: string, offset: number) {
    return super.write(bytes, this.#prefix + key, offset).catch(explain);
  }

  override async getUpload(key: string) {
    const id = this.#prefix + key;
    // By itself, tus takes an outage for "not found", and a finished upload in SeaweedFS for an empty one.
    const whole = await this.client.headObject({ Bucket: this.bucket, Key: id }).catch(unlessMissing);
    if (whole) return new Upload({ id: key, size: whole.ContentLength, offset: whole.ContentLength ?? 0 });

    const { size, offset } = await super.getUpload(id).catch(explain);
    // A server died between storing the last part and joining them.
    if (offset === size) await this.#joinParts(id).catch(unlessMissing);
    return new Upload({ id: key, size, offset });
  }

  async #joinParts(id: string) {
    await this.finishMultipartUpload(await this.getMetadata(id), await this.retrieveParts(id));
  }

  /** Drops the parts of an unfinished upload, and what tus keeps beside it. A finished file stays. */
  async forget(key: string) {
    const Key = this.#prefix + key;
    const { client, bucket: Bucket } = this;
    const metadata = await this.getMetadata(Key).catch(unlessMissing);
    if (!metadata) return;
    await client.abortMultipartUpload({ Bucket, Key, UploadId: metadata['upload-id'] }).catch(unlessMissing);
    await client.deleteObject({ Bucket, Key: this.partKey(Key, true) }).catch(unlessMissing);
    await client.deleteObject({ Bucket, Key: this.infoKey(Key) }).catch(unlessMissing);
  }
}
