import { difference, intersection, NONE, union, type Bits } from './bits';
import type { Segment } from './segment';

/** Finds entries of a catalogue. A field with several values matches if any of them does. */
export type Match = (segment: Segment) => Bits;

const LAST_CHARACTER = '\uffff';

/** Both ends are included. */
const between =
  (field: string, from = '', to = LAST_CHARACTER.repeat(2)): Match =>
  (segment) =>
    segment.column(field).between(from, to);

const is = (field: string, value: string) => between(field, value, value);
const startsWith = (field: string, prefix: string) => between(field, prefix, prefix + LAST_CHARACTER);

const all =
  (...matches: (Match | false | undefined)[]): Match =>
  (segment) => {
    let found = segment.live;
    for (const next of matches) {
      const bits = next && found !== NONE ? next(segment) : segment.live;
      if (bits !== segment.live) found = found === segment.live ? bits : intersection(found, bits);
    }
    return found;
  };

export const match = {
  all,
  between,
  is,
  startsWith,
  /** Each of these fields has this value. One that is left undefined asks nothing. */
  each: (values: Record<string, string | number | boolean | undefined>) =>
    all(...Object.entries(values).map(([field, value]) => value !== undefined && is(field, String(value)))),
  /** For each of these, the field has a word that starts with it. */
  words: (field: string, prefixes: string[]) => all(...prefixes.map((prefix) => startsWith(field, prefix))),
  contains:
    (field: string, part: string): Match =>
    (segment) =>
      segment.column(field).containing(part),
  oneOf:
    (field: string, values: string[]): Match =>
    (segment) =>
      segment.column(field).anyOf(values),
  any:
    (...matches: Match[]): Match =>
    (segment) =>
      matches.reduce((found, next) => union(found, next(segment)), NONE),
  not:
    (opposite: Match): Match =>
    (segment) =>
      difference(segment.live, opposite(segment)),
};
