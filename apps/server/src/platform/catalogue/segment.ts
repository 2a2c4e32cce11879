import { setImmediate } from 'node:timers/promises';
import { bitsOf, difference, has, NONE, type Bits } from './bits';
import { bisect, type Column } from './column';
import { Draft } from './draft';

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

const NO_VALUES = new Draft().finish(new Uint16Array());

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
    const drafts = new Map<string, Draft>();
    let size = 0;
    for await (const entries of batches) for (const entry of entries) addTo(drafts, entry, size++);

    const numbers = new Uint16Array(size).map((_, asRead) => asRead);
    drafts
      .get(usualOrder)
      ?.finish(numbers)
      .holders.forEach((asRead, number) => (numbers[asRead] = number));
    const columns = new Map<string, Column>();
    for (const [field, draft] of drafts) {
      if (size > 1000) await setImmediate();
      columns.set(field, draft.finish(numbers));
    }
    return new Segment(columns, usualOrder, size, bitsOf(size, numbers));
  }

  column(field: string) {
    return this.columns.get(field) ?? NO_VALUES;
  }

  /** `ids` are sorted, so that the many segments which hold none of them are passed over at once. */
  without(ids: string[]) {
    if (!this.column('id').reaches(ids[0] ?? '', ids.at(-1) ?? '')) return this;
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

function addTo(drafts: Map<string, Draft>, entry: Entry, holder: number) {
  for (const field in entry) {
    const held = entry[field] ?? null;
    let draft = drafts.get(field);
    if (!draft) drafts.set(field, (draft = new Draft()));
    if (Array.isArray(held)) for (const value of held) draft.add(value, holder);
    else if (held !== null) draft.add(String(held), holder);
  }
}
