import type { IncomingHttpHeaders } from 'node:http';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import type { Runtime } from '../runtime';
import type { Identify } from './identify';
import { checkStorable } from './input';

export interface PlainRequest {
  params: Record<string, string | undefined>;
  query: URLSearchParams;
  headers: IncomingHttpHeaders;
  /** As it arrived, since signatures cover the very bytes. `new URLSearchParams(String(body))` reads a form. */
  body: Buffer;
}

export type PlainAnswer = { status?: number } & (
  { html: string } | { text: string } | { json: unknown } | { redirect: string }
);

/**
 * An address outside the contract, for callers who are not the app: a webhook, or a link in an e-mail. Nobody is signed
 * in, so the handler checks a signature itself. A `:slug` in the path names its community.
 */
export interface PlainRoute {
  method: 'GET' | 'POST';
  path: string;
  handle(ctx: Context, request: PlainRequest): PlainAnswer | Promise<PlainAnswer>;
}

const HEADERS = {
  'cache-control': 'no-store',
  'x-content-type-options': 'nosniff',
  // The address of such a page is its key.
  'referrer-policy': 'no-referrer',
  'x-robots-tag': 'noindex',
  'content-security-policy':
    "default-src 'none'; style-src 'unsafe-inline'; img-src 'self'; base-uri 'none'; frame-ancestors 'none'",
};

export function servePlainRoutes(server: FastifyInstance, runtime: Runtime, identify: Identify) {
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('*', { parseAs: 'buffer' }, (_, body, done) => done(null, body));

  for (const route of runtime.features.flatMap(({ plainRoutes = [] }) => plainRoutes)) {
    server.route<{ Params: PlainRequest['params']; Querystring: Record<string, string>; Body?: Buffer }>({
      method: route.method,
      url: route.path,
      async handler({ params, query, headers, body }, reply) {
        checkStorable([params, query]);
        const { actor, community } = await identify(undefined, params.slug);
        const answer = await route.handle(runtime.context(actor, community), {
          params,
          headers,
          query: new URLSearchParams(query),
          body: body ?? Buffer.alloc(0),
        });
        reply.headers(HEADERS).status(answer.status ?? 200);
        if ('redirect' in answer) return reply.redirect(answer.redirect, 303);
        if ('html' in answer) return reply.type('text/html; charset=utf-8').send(answer.html);
        return 'text' in answer ? answer.text : answer.json;
      },
    });
  }
}
