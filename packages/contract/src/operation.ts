import type { z } from 'zod';

export const API_PREFIX = '/api/v1';

interface Declaration {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below `API_PREFIX`. A path that starts with `/c/:slug` belongs to that community. */
  path: string;
  summary: string;
  input?: z.ZodType<object>;
  /** Left out, the answer is `{}`. */
  output?: z.ZodType<object>;
  /** `upload`: the body is one multipart part named `file`. `download`: the answer is bytes. */
  transfer?: 'upload' | 'download';
  /** The app's outbox may send it again at any later time, so its idempotency keys are kept for ever. */
  queued?: true;
  /** For a player or a link, which can send no header: a `pass` in its address stands in for the access token. */
  takesPass?: 'lasting' | 'brief';
}

export interface Operation extends Declaration {
  id: string;
}

/** Declares a feature's operations. Validation, the OpenAPI document and the app's client come from them. */
export function operations<const T extends Record<string, Declaration>>(feature: string, declarations: T) {
  const named = Object.entries(declarations).map(([name, rest]) => [
    name,
    { id: `${feature}.${name}`, ...rest },
  ]);
  return Object.fromEntries(named) as { [Name in keyof T]: T[Name] & { id: string } };
}

export const PATH_PARAMETER = /:(\w+)/g;

export function inputTravelsIn({ method, transfer }: Operation): 'query' | 'body' {
  return method === 'GET' || method === 'DELETE' || transfer === 'upload' ? 'query' : 'body';
}

type ParameterNames<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParameterNames<Tail>
    : Rest
  : never;

/** The slug is left out: both sides know which community they are in. */
type PathInput<Op extends Operation> = Record<Exclude<ParameterNames<Op['path']>, 'slug'>, string>;

/** What a caller passes: path parameters and input fields in one object. */
export type Args<Op extends Operation> = PathInput<Op> &
  (Op extends { input: infer S } ? z.input<S> : unknown);

/** The same, as the server has it after validation. */
export type Input<Op extends Operation> = PathInput<Op> &
  (Op extends { input: infer S } ? z.output<S> : unknown);

export type Output<Op extends Operation> = Op extends { output: infer S }
  ? z.output<S>
  : Record<string, never>;
