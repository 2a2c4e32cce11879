import type { S3ClientConfig } from '@aws-sdk/client-s3';
import { Refusal } from '#platform';
import type { Bucket } from '../platform/storage-settings';

// The warning is about later releases than the one we pin.
process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true';

export function clientConfig(bucket: Bucket, patienceMs: number): S3ClientConfig {
  const { endpoint, region, accessKeyId, secretAccessKey } = bucket;
  // A paused video holds its connection, so with the usual 50 a lecture would stop every other file.
  const agent = { keepAlive: true, maxSockets: Infinity };
  return {
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    forcePathStyle: Boolean(endpoint),
    defaultsMode: 'standard',
    maxAttempts: 2,
    // Many providers lack Amazon's newer checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: patienceMs,
      socketTimeout: patienceMs,
      httpAgent: agent,
      httpsAgent: agent,
    },
  };
}

const isMissing = (error: unknown) =>
  error instanceof Error && ['NoSuchKey', 'NoSuchUpload', 'NotFound'].includes(error.name);

export const outage = (cause: string) =>
  new Refusal('unavailable', `The file storage is not available (${cause}). Try again in a few minutes.`);

/** Throws the SDK's errors as a file store's. Those of the stream being stored pass as they are. */
export function explain(error: unknown): never {
  if (!(error instanceof Error && '$metadata' in error)) throw error;
  if (isMissing(error)) throw Object.assign(new Error('No such file in the bucket'), { code: 'ENOENT' });
  const { code, name } = error as NodeJS.ErrnoException;
  throw outage(code ?? (name === 'TimeoutError' ? 'no answer' : name));
}

export function unlessMissing(error: unknown) {
  if (!isMissing(error)) explain(error);
}
