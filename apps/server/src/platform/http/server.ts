import cookie from '@fastify/cookie';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import websocket from '@fastify/websocket';
import { LIMITS } from '@rollbook/contract/limits';
import { LIVE_PATH } from '@rollbook/contract/live';
import Fastify from 'fastify';
import { serveSocket } from '../live/socket';
import { Refusal } from '../refusal';
import type { Runtime } from '../runtime';
import { answerError, answerUnreadable } from './answer-error';
import { serveApi } from './api';
import { identifier } from './identify';
import { servePlainRoutes } from './plain-route';
import { serveWebApp } from './web-app';

/** Long enough for a full-sized upload over a poor connection. */
const REQUEST_TIMEOUT_MS = 10 * 60_000;
/** A download that nobody reads holds a file and its buffers. A paused player asks again for the rest. */
const SILENCE_MS = 90_000;
/** Proxies close a socket that has been quiet for a minute. */
const HEARTBEAT_MS = 45_000;

export async function createHttpServer(runtime: Runtime, webRoot: string) {
  const { settings, log } = runtime;
  const server = Fastify({
    bodyLimit: LIMITS.jsonBytes,
    trustProxy: settings.TRUST_PROXY,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: SILENCE_MS,
    clientErrorHandler: answerUnreadable,
    frameworkErrors: (error, _, reply) => void answerError(error, reply, log),
  });
  server.setErrorHandler((error, _, reply) => answerError(error, reply, log));
  // Another site's form can post plain text here, but not JSON.
  server.removeContentTypeParser('text/plain');
  // A piece of a resumable upload is left unread, for its route to stream.
  server.addContentTypeParser('application/offset+octet-stream', (_request, _body, done) => done(null));

  await server.register(cookie);
  await server.register(multipart);
  await server.register(websocket, { options: { maxPayload: LIMITS.socketFrameBytes } });
  await server.register(rateLimit, {
    global: false,
    errorResponseBuilder: (_, { after }) =>
      new Refusal('throttled', `Too many requests from this network. Try again in ${after}.`),
  });

  const identify = identifier(runtime);
  server.get('/healthz', (_, reply) => reply.header('cache-control', 'no-store').send({ ok: true }));
  server.get(LIVE_PATH, { websocket: true }, (socket) => serveSocket(runtime, identify, socket));
  const heartbeat = setInterval(() => {
    for (const socket of server.websocketServer.clients) socket.ping();
  }, HEARTBEAT_MS).unref();
  server.addHook('onClose', () => clearInterval(heartbeat));
  serveApi(server, runtime, identify);
  await server.register((scope) => servePlainRoutes(scope, runtime, identify));
  await server.register(serveWebApp, { root: webRoot, https: settings.PUBLIC_URL.startsWith('https:') });
  return server;
}
