import { setImmediate } from 'node:timers/promises';
import { bitsOf, difference, has, NONE, type Bits } from './bits';
import { bisect, Column } from './column';

/** Every field can be searched. Lists can be sorted by a field of which each entry has exactly one value. */
export interface Entry {
  id: string;
  [field: string]: string[] | string | number | boolean | null;
}

/** A place in a sorted list. */
export interface Place {
  key: string;
  id: string;
}

/** An entry that was found. */
export class Hit implements Place {
  readonly key: string;
  readonly id: string;

  constructor(
    private readonly segment: Segment,
    private readonly entry: number,
    sortedBy: string,
  ) {
    this.key = this.value(sortedBy) ?? '';
    this.id = this.value('id') ?? '';
  }

  value(field: string) {
    return this.segment.column(field).valueOf(this.entry);
  }
}

export interface Order {
  by: string;
  descending?: boolean;
}

export const isBefore = (one: Place, other: Place) =>
  one.key === other.key ? one.id < other.id : one.key < other.key;

const NO_VALUES = new Column(new Map(), new Uint16Array());

/** Some thousands of entries, indexed by every field. An entry that changes is struck out here, and joins a newer segment. */
export class Segment {
  private constructor(
    private readonly columns: Map<string, Column>,
    /** Entries are numbered in the order of this field, so a list sorted by it skips 32 misses at a time. */
    private readonly usualOrder: string,
    readonly size: number,
    readonly live: Bits,
  ) {}

  /** `batches` come in the order of their ids. Other requests get a turn between the steps. */
  static async of(batches: AsyncIterable<Entry[]>, usualOrder: string) {
    const fields = new Map<string, Map<string, number[]>>();
    let size = 0;
    for await (const entries of batches) {
      for (const entry of entries) addTo(fields, entry, size++);
      await setImmediate();
    }

    const asRead = Uint16Array.from({ length: size }, (_, position) => position);
    const { holders: inOrder } = new Column(fields.get(usualOrder) ?? new Map<never, never>(), asRead);
    const numbers = new Uint16Array(size);
    inOrder.forEach((position, number) => (numbers[position] = number));
    const columns = new Map<string, Column>();
    for (const [field, holdersByValue] of fields) {
      columns.set(field, new Column(holdersByValue, numbers));
      if (holdersByValue.size > 1000) await setImmediate();
    }
    return new Segment(columns, usualOrder, size, bitsOf(size, numbers));
  }

  column(field: string) {
    return this.columns.get(field) ?? NO_VALUES;
  }

  without(ids: Iterable<string>) {
    const live = difference(this.live, this.column('id').anyOf(ids));
    return new Segment(this.columns, this.usualOrder, this.size, live);
  }

  /** Those of `found` that come after a place. */
  *inOrder(found: Bits, { by, descending }: Order, after?: Place): Generator<Hit, undefined> {
    if (found === NONE) return;
    const { holders } = this.column(by);
    const hitAt = (position: number) => new Hit(this, holders[position] ?? 0, by);
    const step = descending ? -1 : 1;
    let position = descending ? holders.length - 1 : 0;
    if (after && descending) position = bisect(holders.length, (at) => isBefore(hitAt(at), after)) - 1;
    else if (after) position = bisect(holders.length, (at) => !isBefore(after, hitAt(at)));
    const maySkip = by === this.usualOrder && !descending;
    for (; (position = seek(found, holders, position, step, maySkip)) >= 0; position += step)
      if (has(this.live, holders[position] ?? 0)) yield hitAt(position);
  }
}

function seek(found: Bits, holders: Uint16Array, from: number, step: number, maySkip: boolean) {
  for (let position = from, { length } = holders; position >= 0 && position < length; position += step) {
    if (maySkip && found[position >>> 5] === 0) position |= 31;
    else if (has(found, holders[position] ?? 0)) return position;
  }
  return -1;
}

function addTo(fields: Map<string, Map<string, number[]>>, entry: Entry, holder: number) {
  for (const field in entry) {
    let holdersByValue = fields.get(field);
    if (!holdersByValue) fields.set(field, (holdersByValue = new Map<string, number[]>()));
    const held = entry[field] ?? [];
    for (const value of Array.isArray(held) ? held : [String(held)])
      if (!holdersByValue.get(value)?.push(holder)) holdersByValue.set(value, [holder]);
  }
}
