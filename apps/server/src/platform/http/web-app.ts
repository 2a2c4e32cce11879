import { extname } from 'node:path';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from '../refusal';

const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}\./;

/** Serves the built app. Every address that is not a file or the API is one of its screens. */
export async function serveWebApp(
  server: FastifyInstance,
  { root, https }: { root: string; https: boolean },
) {
  await server.register(helmet, {
    strictTransportSecurity: https && { includeSubDomains: false },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // The scanner's QR decoder is WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // React Native for Web writes its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        mediaSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  await server.register(staticFiles, {
    root,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
  });

  server.addHook('onSend', async (request, reply) => {
    const lasts = reply.statusCode < 400 && NAMED_BY_CONTENT.test(request.url);
    reply.header('cache-control', lasts ? 'public, max-age=31536000, immutable' : 'no-cache');
  });

  server.setNotFoundHandler((request, reply) => {
    const [path = ''] = request.url.split('?');
    const isScreen = ['GET', 'HEAD'].includes(request.method) && !path.startsWith('/api/') && !extname(path);
    if (!isScreen) throw notFound('There is nothing at this address.');
    return reply.sendFile('index.html');
  });
}
