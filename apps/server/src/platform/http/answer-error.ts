import { maxHeaderSize, STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { STATUS_OF_ERROR, type ErrorBody } from '@rollbook/contract/errors';
import type { FastifyReply } from 'fastify';
import type { Logger } from 'pino';
import { brokeConstraint } from '../database/database';
import { DatabaseOutage } from '../database/engine';
import { invalid, Refusal } from '../refusal';

const NOT_A_POSITION = 'This is not a position in this list.';

/** The system's two, SQLite's two, and PostgreSQL's. */
const NO_ROOM = ['ENOSPC', 'EDQUOT', 'SQLITE_FULL', 'SQLITE_IOERR_SHMSIZE', '53100'];

export function answerError(error: unknown, reply: FastifyReply, log: Logger) {
  const body = describe(hasForgedCursor(error, reply) ? invalid({ after: NOT_A_POSITION }) : error);
  // The route's pattern, not its address: an address can hold a signature or a search for a person.
  if (body.code === 'internal')
    log.error({ err: error, route: reply.request.routeOptions.url }, 'A request failed');
  return reply
    .status(STATUS_OF_ERROR[body.code])
    .header('cache-control', 'no-store')
    .type('application/json')
    .send(body);
}

/** A cursor is the one input whose types no schema checks. PostgreSQL does, and calls a wrong one a data exception. */
const hasForgedCursor = (error: unknown, { request }: FastifyReply) =>
  /^22\w{3}$/.test((error as { code?: string }).code ?? '') && 'after' in (request.query as object);

/** For a request that the HTTP parser gave up on, and which so has no reply. */
export function answerUnreadable({ code = '' }: { code?: string }, socket: Socket) {
  const error: ErrorBody =
    code === 'HPE_HEADER_OVERFLOW'
      ? { code: 'too_large', message: `Address and headers too large (max ${maxHeaderSize / 1024} kB)` }
      : { code: 'invalid', message: 'This request could not be read.' };
  const [status, body] = [STATUS_OF_ERROR[error.code], JSON.stringify(error)];
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status] ?? ''}`,
    'connection: close',
    'content-type: application/json',
    `content-length: ${body.length}`,
  ];
  // One that merely took too long gets no refusal, so that its sender tries again.
  if (socket.writable && code.startsWith('HPE_')) socket.write([...head, '', body].join('\r\n'));
  socket.destroy();
}

function describe(error: unknown): ErrorBody {
  if (error instanceof Refusal) return { code: error.code, message: error.message, fields: error.fields };
  if (brokeConstraint(error))
    return { code: 'conflict', message: 'This changed while you were working on it. Reload and try again.' };

  const { code = '', statusCode = 500, message } = error as Error & { code?: string; statusCode?: number };
  if (error instanceof DatabaseOutage || code === 'SQLITE_BUSY')
    return {
      code: 'unavailable',
      message: "The server's database cannot be reached. Try again in a moment.",
    };
  if (NO_ROOM.includes(code))
    return { code: 'storage_full', message: "The server's disk is full. Nothing was saved." };
  if (statusCode === 413) return { code: 'too_large', message: 'Request too large (max 1 MB)' };
  if (statusCode === 415) return { code: 'unsupported_type', message: 'Send the body as application/json.' };
  if (statusCode < 500) return { code: 'invalid', message };
  return { code: 'internal', message: 'Something went wrong on our side. Try again.' };
}
