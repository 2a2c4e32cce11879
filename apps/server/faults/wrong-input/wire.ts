import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { API_PREFIX, inputTravelsIn, PATH_PARAMETER, type Operation } from '@rollbook/contract/operation';
import type { Values } from './stage';

// The app's client and `fetch` refuse to send much of what is wanted here.

const PATIENCE_MS = 60_000;
export const BOUNDARY = 'boundary-of-the-form';

export interface Wire {
  method: string;
  path: string;
  headers: Record<string, string>;
  body: Buffer;
}

/** What a case gives besides its arguments. */
export interface Payload {
  file?: { name: string; bytes: Buffer | string };
  chunk?: { offset: number; bytes: Buffer };
}

const asText = (value: unknown) => (typeof value === 'string' ? value : JSON.stringify(value ?? null));

/** Half a surrogate pair becomes the three bytes that UTF-8 forbids. */
export const escape = (value: unknown) =>
  encodeURIComponent(asText(value).toWellFormed()).replaceAll('%EF%BF%BD', '%ED%A0%80');

export const formPart = (disposition: string, bytes: Buffer | string) =>
  Buffer.concat([
    Buffer.from(`--${BOUNDARY}\r\ncontent-disposition: form-data; ${disposition}\r\n\r\n`),
    Buffer.from(bytes),
    Buffer.from('\r\n'),
  ]);
export const form = (...parts: Buffer[]) => Buffer.concat([...parts, Buffer.from(`--${BOUNDARY}--\r\n`)]);

export function toWire(
  operation: Operation,
  args: Values,
  { file, chunk, slug, token }: Payload & { slug: string; token: string | undefined },
): Wire {
  const values = new Map(Object.entries(args));
  let path = operation.path.replace(PATH_PARAMETER, (_, name: string) => {
    if (name === 'slug') return escape(slug);
    const value = values.get(name);
    values.delete(name);
    return escape(value);
  });
  const headers: Wire['headers'] = token ? { authorization: `Bearer ${token}` } : {};
  let body: Buffer = Buffer.alloc(0);

  if (inputTravelsIn(operation) === 'query') {
    const pairs = [...values].flatMap(([name, value]) =>
      [value ?? []].flat().map((one) => `${escape(name)}=${escape(one)}`),
    );
    if (pairs.length > 0) path += `?${pairs.join('&')}`;
  } else {
    headers['content-type'] = 'application/json';
    body = Buffer.from(JSON.stringify(Object.fromEntries(values)));
  }
  if (file) {
    headers['content-type'] = `multipart/form-data; boundary=${BOUNDARY}`;
    body = form(formPart(`name="file"; filename="${file.name}"`, file.bytes));
  }
  if (chunk) {
    headers['content-type'] = 'application/offset+octet-stream';
    Object.assign(headers, { 'tus-resumable': '1.0.0', 'upload-offset': String(chunk.offset) });
    body = chunk.bytes;
  }
  return { method: operation.method, path: API_PREFIX + path, headers, body };
}

/** Status 0 stands for no answer. */
export async function exchange(url: string, { body, headers, ...target }: Wire) {
  try {
    const sending = request(url, {
      ...target,
      headers: { ...headers, 'content-length': body.length },
      signal: AbortSignal.timeout(PATIENCE_MS),
    });
    sending.on('error', () => undefined).end(body);
    const [response] = (await once(sending, 'response')) as [IncomingMessage];
    const text = String(await buffer(response));
    return { status: response.statusCode ?? 0, text, headers: response.rawHeaders.join('\n') };
  } catch (error) {
    return { status: 0, text: String(error), headers: '' };
  }
}
