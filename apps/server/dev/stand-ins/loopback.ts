import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo, Server, Socket } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { createVerifier, type VerifierOptions } from 'fast-jwt';

export interface Call {
  path: string;
  headers: IncomingHttpHeaders;
  body: Buffer;
}
export type Reply = [status: number, json?: object, headers?: Record<string, string>];

export async function listenOnLoopback(server: Server) {
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => sockets.add(socket.on('close', () => sockets.delete(socket))));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const hangUp = () => sockets.forEach((socket) => socket.destroy());
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    hangUp,
    close() {
      server.close();
      hangUp();
    },
  };
}

export const serveJson = (answer: (call: Call) => Reply) =>
  listenOnLoopback(
    createServer((request, response) => {
      buffer(request)
        .then((body) => {
          const [status, json, headers] = answer({ path: request.url ?? '', headers: request.headers, body });
          response
            .writeHead(status, { 'content-type': 'application/json', ...headers })
            .end(JSON.stringify(json));
        })
        .catch(() => response.writeHead(400).end());
    }),
  );

/** The claims of a token that passes these checks. */
export function claimsOf(
  token: string | null | undefined,
  checks: Partial<VerifierOptions> & { key: string },
) {
  try {
    return createVerifier(checks)(token ?? '') as Record<string, unknown>;
  } catch {
    return undefined;
  }
}
