import { NO_ACCESS, type ErrorCode } from '@rollbook/contract/errors';

/** An expected "no", in words for the person who asked. Any other error is a fault of ours. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

/** Takes a message for each wrong field. */
export const invalid = (fields: Record<string, string>) =>
  new Refusal('invalid', [...new Set(Object.values(fields))].join(' '), fields);
export const unauthenticated = (message = 'Sign in to continue.') => new Refusal('unauthenticated', message);
export const forbidden = (message = NO_ACCESS) => new Refusal('forbidden', message);
/** Reads like `forbidden`, so that nobody learns what exists by asking for it. */
export const notFound = (message = NO_ACCESS) => new Refusal('not_found', message);
/** The request is well formed, but the state of things does not allow it. */
export const conflict = (message: string) => new Refusal('conflict', message);

/** For a `catch` that would blame the input: an outage says nothing about it, and is thrown on. */
export function unlessOutage(error: unknown): null {
  if (error instanceof Refusal && error.code === 'unavailable') throw error;
  return null;
}

export function found<Row>(row: Row | null | undefined): Row {
  if (row === undefined || row === null) throw notFound();
  return row;
}
