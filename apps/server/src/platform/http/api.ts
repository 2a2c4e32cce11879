import { setImmediate } from 'node:timers/promises';
import { API_PREFIX, type Operation } from '@rollbook/contract/operation';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { forbidden, unauthenticated } from '../refusal';
import type { Runtime } from '../runtime';
import type { Identify } from './identify';
import { checkStorable, readInput } from './input';
import { describeApi } from './openapi';
import { tokenForPass } from './passes';
import { admits, type Route } from './route';

const API_HEADERS = { 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' };
/** For each address. Accounts have tighter limits of their own; this one must fit a full conference hall. */
const ANONYMOUS_WRITES = { max: 3000, timeWindow: '1 minute' };

function refusalFor({ user, membership }: Actor) {
  if (membership?.needsTwoStep)
    return forbidden('Your duties are on hold until you set up two-step sign-in, under Account.');
  return user ? forbidden() : unauthenticated();
}

let turn: Promise<unknown> | undefined;

/**
 * Requests that arrive in one turn of the event loop wait for each other, and then take each step together. The code
 * and the pages that a step needs are then in the processor's cache for all but the first of them.
 */
const restOfTurn = () => (turn ??= setImmediate().then(() => (turn = undefined)));

export function serveApi(server: FastifyInstance, runtime: Runtime, identify: Identify) {
  let document: string | undefined;
  server.get(`${API_PREFIX}/openapi.json`, (_, reply) =>
    reply
      .headers(API_HEADERS)
      .type('application/json')
      .send((document ??= JSON.stringify(describeApi(runtime.routes, runtime.settings.PUBLIC_URL)))),
  );

  async function admit(route: Route, request: FastifyRequest): Promise<Context> {
    checkStorable(request.params);
    const token =
      request.headers.authorization?.match(/^bearer +(.+)/i)?.[1] ??
      (route.operation.takesPass && tokenForPass(runtime.context(), request.url));
    const { actor, community } = await identify(token, (request.params as { slug?: string }).slug);
    if (!admits(route, actor, community)) throw refusalFor(actor);
    return runtime.context({ userAgent: request.headers['user-agent'], ...actor }, community);
  }

  server.decorateRequest('caller');
  for (const route of runtime.routes) {
    const { operation } = route;
    const isAnonymousWrite = operation.method !== 'GET' && route.rule({ user: null, membership: null });
    // Compiled when first needed, which keeps the start quick.
    let output: Operation['output'];
    server.route({
      method: operation.method,
      url: API_PREFIX + operation.path,
      config: { rateLimit: isAnonymousWrite && ANONYMOUS_WRITES },
      // Before the body is read, so that those refused cannot make the server read anything.
      async onRequest(request, reply) {
        reply.headers(API_HEADERS);
        await restOfTurn();
        request.setDecorator('caller', await admit(route, request));
      },
      async handler(request, reply) {
        const ctx = Object.assign(request.getDecorator<Context>('caller'), {
          http: { request, reply, undo: [] },
        });
        const answer = await route.handle(ctx, readInput(operation, request));
        runtime.log.debug({ operation: operation.id }, 'request');
        if (operation.transfer === 'download') return answer;
        output ??= operation.output && z.compile(operation.output);
        // Parsing drops whatever the contract does not name.
        return output?.parse(answer) ?? {};
      },
    });
  }
}
