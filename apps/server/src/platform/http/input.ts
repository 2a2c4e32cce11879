import { LIMITS } from '@rollbook/contract/limits';
import { inputTravelsIn, type Operation } from '@rollbook/contract/operation';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { invalid, Refusal } from '../refusal';

/** The request's checked input, with its path parameters. */
export function readInput(operation: Operation, request: FastifyRequest): object {
  const raw = request[inputTravelsIn(operation)] ?? {};
  checkStorable(raw);
  const { slug: _slug, ...parameters } = request.params as Record<string, string>;
  return { ...(operation.input && parseInput(operation.input, raw)), ...parameters };
}

/** Refuses with a message for each wrong field. */
export function parseInput<Value>(schema: z.ZodType<Value>, raw: unknown): Value {
  const result = schema.safeParse(raw);
  if (result.success) return result.data;
  const fields: Record<string, string> = {};
  for (const { path, message } of result.error.issues.slice(0, 100))
    fields[path.join('.') || 'input'] ??= message;
  const summary = Object.entries(fields).map(([field, message]) => `${field}: ${message}`);
  throw new Refusal('invalid', summary.slice(0, 5).join(' '), fields);
}

/** Refuses what one database or the other would choke on or silently change. */
export function checkStorable(value: unknown, path: string[] = []) {
  if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed())) {
    throw invalid({ [path.join('.') || 'input']: 'This text has a character that cannot be stored.' });
  }
  if (typeof value !== 'object' || value === null) return;
  if (path.length >= LIMITS.jsonDepth)
    throw new Refusal('invalid', `JSON can be at most ${LIMITS.jsonDepth} levels deep.`);
  for (const [key, inner] of Object.entries(value)) {
    checkStorable(key, path);
    path.push(key);
    checkStorable(inner, path);
    path.pop();
  }
}
