import { PATH_PARAMETER, type Operation } from '@rollbook/contract/operation';
import { z } from 'zod';
import type { Values } from './stage';
import { asSchema, type Generator, type Schema } from './values';

/** These say where the server connects to, and must go on naming the stand-in. */
const NEVER_CHANGED = ['host', 'port'];
const AN_ID = /^[\da-f]{8}-[\da-f]{4}-7/;

/** The schema of an operation's input, with its path parameters. */
export function schemaOf({ input, path }: Operation): Schema {
  const schema = z.toJSONSchema(input ?? z.object({}), { io: 'input', unrepresentable: 'any' }) as Schema;
  const inPath = [...path.matchAll(PATH_PARAMETER)].flatMap(([, name = '']) =>
    name === 'slug' ? [] : [[name, { type: 'string' }] as const],
  );
  const withPath = (one: Schema) => ({
    ...one,
    properties: { ...one.properties, ...Object.fromEntries(inPath) },
  });
  return { anyOf: (schema.anyOf ?? schema.oneOf ?? [schema]).map((one) => withPath(asSchema(one))) };
}

/** Valid arguments with a few things changed, so that most of them still pass. */
export function changeArguments(generator: Generator, schema: Schema, valid: Values): Values {
  let changed = valid;
  for (let left = generator.random.pick([1, 1, 1, 2, 3]); left > 0; left--)
    changed = changeInside(generator, schema, changed);
  const kept = Object.entries(valid).filter(([name]) => NEVER_CHANGED.includes(name));
  return { ...changed, ...Object.fromEntries(kept) };
}

function changeInside(generator: Generator, schema: Schema, value: Values): Values {
  const { pick, chance } = generator.random;
  const { properties = {}, additionalProperties } = generator.narrow(schema);
  const declared = Object.keys(properties);
  const names = declared.length > 0 ? declared : Object.keys(value);
  const name = names.length === 0 || chance(0.04) ? generator.text(64) : pick(names);
  const own = (from: object): unknown => (Object.hasOwn(from, name) ? Reflect.get(from, name) : undefined);
  const inner = asSchema(own(properties) ?? additionalProperties);
  return { ...value, [name]: change(generator, inner, own(value), name) };
}

function change(generator: Generator, schema: Schema, value: unknown, name: string): unknown {
  const { chance, below, pick } = generator.random;
  if (Array.isArray(value) && value.length > 0 && chance(0.7)) {
    const [items, at] = [value as unknown[], below(value.length)];
    if (chance(0.2)) return [...items, ...Array<unknown>(pick([1, 1, 20, 1000])).fill(items[at])];
    return items.with(at, change(generator, asSchema(generator.narrow(schema).items), items[at], name));
  }
  if (typeof value === 'object' && value && !Array.isArray(value) && chance(0.75))
    return changeInside(generator, schema, value as Values);
  if (typeof value === 'string' && AN_ID.test(value) && chance(0.6)) return generator.anId(value);
  if (typeof value === 'string' && chance(0.2)) {
    const at = below(value.length + 1);
    return value.slice(0, at) + generator.text(20) + pick(['', value.slice(at)]);
  }
  return chance(0.7) ? generator.fitting(schema, name) : generator.anything();
}
