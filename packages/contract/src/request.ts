import { API_PREFIX, inputTravelsIn, PATH_PARAMETER, type Operation } from './operation';

interface Options {
  slug?: string | undefined;
  accessToken?: string | undefined;
  idempotencyKey?: string | undefined;
  /** For an upload: a form whose one part is named `file`. */
  form?: FormData | undefined;
}

/** The end of an address, with its `?`. A list repeats its name, and what is undefined is left out. */
export function queryOf(values: [name: string, value: unknown][]) {
  const pairs = values.flatMap(([name, value]) =>
    [value ?? []].flat().map((one) => `${name}=${encodeURIComponent(one as string | number | boolean)}`),
  );
  return pairs.length === 0 ? '' : `?${pairs.join('&')}`;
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
  return {
    path: API_PREFIX + path + (inBody ? '' : queryOf([...values])),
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
