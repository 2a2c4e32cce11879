import { API_PREFIX, inputTravelsIn, PATH_PARAMETER, type Operation } from './operation';

interface Options {
  slug?: string | undefined;
  accessToken?: string | undefined;
  idempotencyKey?: string | undefined;
  /** For an upload: a form whose one part is named `file`. */
  form?: FormData | undefined;
}

/** Spells a call as HTTP: the path with its query, and what to pass to `fetch`. */
export function toRequest(
  operation: Operation,
  args: object,
  { slug, accessToken, idempotencyKey, form }: Options,
) {
  const values = new Map<string, unknown>(Object.entries(args));
  const path = operation.path.replace(PATH_PARAMETER, (_, name: string) => {
    const value = name === 'slug' ? slug : values.get(name);
    values.delete(name);
    return encodeURIComponent(String(value));
  });

  const inBody = inputTravelsIn(operation) === 'body';
  const pairs = (inBody ? [] : [...values]).flatMap(([name, value]) =>
    [value ?? []].flat().map((one) => `${name}=${encodeURIComponent(one as string | number | boolean)}`),
  );
  return {
    path: API_PREFIX + path + (pairs.length === 0 ? '' : `?${pairs.join('&')}`),
    init: {
      method: operation.method,
      body: inBody ? JSON.stringify(Object.fromEntries(values)) : form,
      headers: {
        ...(inBody && { 'content-type': 'application/json' }),
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(idempotencyKey && { 'idempotency-key': idempotencyKey }),
      },
    },
  };
}
