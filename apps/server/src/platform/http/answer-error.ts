import { STATUS_OF_ERROR, type ErrorBody } from '@rollbook/contract/errors';
import type { FastifyReply } from 'fastify';
import type { Logger } from 'pino';
import { brokeConstraint } from '../database/database';
import { Refusal } from '../refusal';

export function answerError(error: unknown, reply: FastifyReply, log: Logger) {
  const body = describe(error);
  // The route's pattern, not its address: an address can hold a signature or a search for a person.
  if (body.code === 'internal')
    log.error({ err: error, route: reply.request.routeOptions.url }, 'A request failed');
  return reply
    .status(STATUS_OF_ERROR[body.code])
    .header('cache-control', 'no-store')
    .type('application/json')
    .send(body);
}

function describe(error: unknown): ErrorBody {
  if (error instanceof Refusal) return { code: error.code, message: error.message, fields: error.fields };
  if (brokeConstraint(error))
    return { code: 'conflict', message: 'This changed while you were working on it. Reload and try again.' };

  const { code, statusCode = 500, message } = error as Error & { code?: string; statusCode?: number };
  if (code === 'ENOSPC' || code === 'SQLITE_FULL')
    return { code: 'storage_full', message: "The server's disk is full. Nothing was saved." };
  if (statusCode === 413) return { code: 'too_large', message: 'Request too large (max 1 MB)' };
  if (statusCode === 415) return { code: 'unsupported_type', message: 'Send the body as application/json.' };
  if (statusCode < 500) return { code: 'invalid', message };
  return { code: 'internal', message: 'Something went wrong on our side. Try again.' };
}
