import { once } from 'node:events';
import { LIVE_PATH } from '@rollbook/contract/live';
import { toRequest } from '@rollbook/contract/request';
import { WebSocket } from 'ws';

const asTus = ({ offset, bytes }) => ({
  body: bytes,
  headers: {
    'content-type': 'application/offset+octet-stream',
    'tus-resumable': '1.0.0',
    'upload-offset': offset,
  },
});

/**
 * Calls the API over HTTP as one person. For an upload, pass `file: { name, bytes }` among the arguments, and for a piece
 * of a resumable one, `chunk: { offset, bytes }`.
 */
export function clientOf(url, identity = {}) {
  const client = {
    ...identity,

    /** The same person, calling in another community. */
    in: ({ slug }) => clientOf(url, { ...identity, slug }),

    /** The same person, calling another server. */
    on: (server) => clientOf(server.url, identity),

    async send(operation, { file, chunk, ...args } = {}, { headers, idempotencyKey } = {}) {
      const form = file && new FormData();
      form?.append('file', new Blob([file.bytes]), file.name);
      const { path, init } = toRequest(operation, args, {
        slug: identity.slug,
        accessToken: identity.token?.(),
        idempotencyKey,
        form,
      });
      const piece = chunk && asTus(chunk);
      const response = await fetch(url + path, {
        ...init,
        ...piece,
        headers: { ...init.headers, ...piece?.headers, ...headers },
        redirect: 'manual',
      });
      const bytes = Buffer.from(await response.arrayBuffer());
      const isJson = response.headers.get('content-type')?.startsWith('application/json');
      return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(bytes) : bytes };
    },

    /** The answer of a call that must succeed. */
    async call(operation, args, options) {
      const { status, body } = await client.send(operation, args, options);
      if (status >= 400) throw new Error(`${operation.id} answered ${status} ${JSON.stringify(body)}`);
      return body;
    },

    /** The error of a call that must be refused. */
    async refusal(operation, args, options) {
      const { status, body } = await client.send(operation, args, options);
      if (status < 400) throw new Error(`${operation.id} was not refused`);
      return { status, ...body };
    },

    /** Fetches a file by an address that an answer gave. */
    async download(address) {
      const response = await fetch(new URL(address, url));
      return {
        status: response.status,
        headers: response.headers,
        bytes: Buffer.from(await response.arrayBuffer()),
      };
    },

    /** Opens a socket, and resolves once each topic is answered or the socket is closed. */
    async listen(...topics) {
      const socket = new WebSocket(url.replace('http', 'ws') + LIVE_PATH);
      const frames = [];
      const closed = new Promise((resolve) => socket.on('close', resolve));
      const answered = new Promise((resolve) =>
        socket.on('message', (data) => {
          frames.push(JSON.parse(data));
          if (frames.filter(({ type }) => type !== 'hint').length === topics.length) resolve();
        }),
      );
      await once(socket, 'open');
      socket.send(JSON.stringify({ type: 'hello', token: identity.token?.() ?? '', slug: identity.slug }));
      for (const topic of topics) socket.send(JSON.stringify({ type: 'subscribe', topic }));
      await Promise.race([answered, closed]);
      return { socket, frames, closed, hints: () => frames.filter(({ type }) => type === 'hint') };
    },
  };
  return client;
}
