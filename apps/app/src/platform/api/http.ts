import type { ErrorBody, ErrorCode } from '@rollbook/contract/errors';
import type { Args, Operation, Output } from '@rollbook/contract/operation';
import { toRequest } from '@rollbook/contract/request';
import { reportUnreachable } from '../connection';
import { serverUrl } from '../server-url';

const TIMEOUT_MS = { usual: 20_000, transfer: 600_000 };

export class ApiError extends Error {
  constructor(
    /** `offline`: the request may or may not have arrived. */
    readonly code: ErrorCode | 'offline',
    message: string,
    readonly fields: Record<string, string> = {},
  ) {
    super(message);
  }
}

export const failedWith = (error: unknown, ...codes: ApiError['code'][]) =>
  error instanceof ApiError && codes.includes(error.code);

/** One request and its answer. It knows nothing of sessions. */
export async function send<Op extends Operation>(
  operation: Op,
  args: Args<Op>,
  options: Parameters<typeof toRequest>[2] = {},
): Promise<Output<Op>> {
  const { path, init } = toRequest(operation, args, options);
  const url = serverUrl(path);
  const patience = new AbortController();
  const timer = setTimeout(
    () => patience.abort(),
    operation.transfer ? TIMEOUT_MS.transfer : TIMEOUT_MS.usual,
  );

  let answer: { ok: boolean; body: unknown };
  try {
    const response = await fetch(url, { ...init, signal: patience.signal });
    // Whatever is not JSON came from a proxy or a hotel's sign-in page, and not from our server.
    answer = {
      ok: response.ok,
      body: await (response.ok && operation.transfer === 'download'
        ? response.arrayBuffer()
        : response.json()),
    };
  } catch {
    reportUnreachable();
    throw new ApiError('offline', 'The server cannot be reached. Check your connection and try again.');
  } finally {
    clearTimeout(timer);
  }

  // A phone may have changed its server meanwhile, and must not take the last one's tokens to the next.
  if (url !== serverUrl(path)) throw new ApiError('offline', 'The address has changed. Try again.');
  if (answer.ok) return answer.body as Output<Op>;
  const { code, message, fields } = answer.body as ErrorBody;
  throw new ApiError(code, message, fields);
}
