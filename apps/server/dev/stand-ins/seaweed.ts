import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { S3 } from '@aws-sdk/client-s3';
import { clientConfig } from '../../src/adapters/s3-client';
import type { Bucket } from '../../src/platform/storage-settings';
import { freePort } from '../free-port';

const START_MS = 90_000;

/** A real S3 server on loopback, with one empty bucket. `program` is SeaweedFS's `weed`. */
export async function startSeaweed(program: string) {
  const folder = await mkdtemp(join(tmpdir(), 'seaweed-'));
  const port = await freePort();
  const bucket = {
    endpoint: `http://127.0.0.1:${port}`,
    region: 'us-east-1',
    name: 'rollbook',
    prefix: '',
    accessKeyId: 'rollbook',
    secretAccessKey: randomBytes(16).toString('hex'),
  } satisfies Bucket;
  const credentials = [{ accessKey: bucket.accessKeyId, secretKey: bucket.secretAccessKey }];
  await writeFile(
    join(folder, 's3.json'),
    JSON.stringify({ identities: [{ name: 'rollbook', credentials, actions: ['Admin'] }] }),
  );

  const options = [
    '-ip=127.0.0.1 -ip.bind=127.0.0.1 -dir=. -master.telemetry=false -master.peers=none',
    '-master.volumeSizeLimitMB=1024 -volume.max=100 -volume.minFreeSpace=0 -filer.localSocket=filer.sock',
    `-s3 -s3.config=s3.json -s3.port=${port} -s3.port.iceberg=0 -s3.localSocket=s3.sock`,
  ].flatMap((line) => line.split(' '));
  for (const part of ['master', 'volume', 'filer'])
    options.push(`-${part}.port=${await freePort()}`, `-${part}.port.grpc=${await freePort()}`);
  options.push(`-s3.port.grpc=${await freePort()}`);

  const weed = spawn(program, ['server', ...options], { cwd: folder, stdio: 'ignore' });
  await once(weed, 'spawn');
  const ended = once(weed, 'exit');
  const kill = () => weed.kill('SIGKILL');
  process.once('exit', kill);
  async function close() {
    process.off('exit', kill);
    kill();
    await ended;
    await rm(folder, { recursive: true, force: true });
  }

  const client = new S3(clientConfig(bucket, 5000));
  const deadline = Date.now() + START_MS;
  async function insist(attempt: () => Promise<unknown>) {
    for (;;) {
      try {
        return await attempt();
      } catch (cause) {
        if (weed.exitCode === null && Date.now() < deadline) await pause(100);
        else throw await close().then(() => new Error('SeaweedFS did not start', { cause }));
      }
    }
  }
  const first = { Bucket: bucket.name, Key: 'first' };
  await insist(() => client.createBucket({ Bucket: bucket.name }));
  // A new SeaweedFS holds up its second write until it is 15 seconds old.
  for (const Body of ['one', 'two']) await insist(() => client.putObject({ ...first, Body }));
  await client.deleteObject(first);
  return { bucket, close };
}

/** The settings of a server that keeps its uploads there. */
export const settingsFor = (bucket: Bucket & { endpoint: string }) => ({
  S3_ENDPOINT: bucket.endpoint,
  S3_REGION: bucket.region,
  S3_BUCKET: bucket.name,
  S3_PREFIX: bucket.prefix,
  S3_ACCESS_KEY_ID: bucket.accessKeyId,
  S3_SECRET_ACCESS_KEY: bucket.secretAccessKey,
});
