import { randomUUID } from 'node:crypto';
import { connect, createServer } from 'node:net';
import { listenOnLoopback } from '../dev/stand-ins/loopback';

/** Set either to run the S3 tests: the path of SeaweedFS's `weed`, or `http://key:secret@host:port/bucket`. */
const { TEST_WEED, TEST_S3_URL } = process.env;

export const hasS3 = Boolean(TEST_WEED || TEST_S3_URL);

function alreadyRunning({ origin, pathname, username, password }) {
  const keys = { accessKeyId: decodeURIComponent(username), secretAccessKey: decodeURIComponent(password) };
  return { bucket: { endpoint: origin, region: 'us-east-1', name: pathname.slice(1), ...keys }, close() {} };
}

export async function startS3() {
  const { settingsFor, startSeaweed } = await import('../dev/stand-ins/seaweed');
  const { bucket, close } = TEST_S3_URL
    ? alreadyRunning(new URL(TEST_S3_URL))
    : await startSeaweed(TEST_WEED);
  return {
    close,
    endpoint: bucket.endpoint,
    /** An empty folder of the bucket, and the settings that lead a server to it. */
    emptyPlace(endpoint = bucket.endpoint) {
      const place = { ...bucket, endpoint, prefix: `${randomUUID()}/` };
      return { bucket: place, environment: settingsFor(place) };
    },
  };
}

/** A way to the storage on which its answers can be held up: all of them, or those past so many bytes. */
export async function unreliableWayTo(endpoint) {
  const { hostname, port } = new URL(endpoint);
  let bytesLeft = Infinity;
  const way = await listenOnLoopback(
    createServer((near) => {
      const far = connect(port, hostname);
      near.pipe(far);
      far.on('data', (chunk) => (bytesLeft -= chunk.length) >= 0 && near.write(chunk));
      near.on('error', () => {}).on('close', () => far.destroy());
      far.on('error', () => {}).on('close', () => near.end());
    }),
  );
  return {
    ...way,
    hang: (afterBytes = 0) => (bytesLeft = afterBytes),
    recover: () => (bytesLeft = Infinity),
  };
}
