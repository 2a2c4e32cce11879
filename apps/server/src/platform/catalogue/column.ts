import { LRUCache } from 'lru-cache';
import { bitsOf, NONE, type Bits } from './bits';

/** No stored text has this character, so nothing is found across two values. */
const SEPARATOR = '\0';
/** A range with more holders than this is kept as bits once it has been asked for. */
const BROAD = 200;
const NO_PLACE = 0xffff;

/** The first of `count` places that is not `isBefore` what is sought. */
export function bisect(count: number, isBefore: (place: number) => boolean) {
  let [low, high] = [0, count];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isBefore(middle)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** One field of a segment: its distinct values in order, and the entries that hold each. A few flat arrays hold it all. */
export class Column {
  readonly #text: string;
  readonly #textStarts: Uint32Array;
  readonly #count: number;
  #places: Uint16Array | undefined;
  #broad: LRUCache<number, Bits> | undefined;

  constructor(
    private readonly entries: number,
    values: string[],
    /** Entries by their value, and within a value by id. */
    readonly holders: Uint16Array,
    /** Where each value's holders begin. */
    private readonly starts: Uint32Array,
  ) {
    this.#count = values.length;
    this.#text = values.join(SEPARATOR);
    this.#textStarts = new Uint32Array(values.length + 1);
    let characters = 0;
    values.forEach((value, place) => (this.#textStarts[place + 1] = characters += value.length + 1));
  }

  /** Both ends are included. */
  between(from: string, to: string): Bits {
    const first = bisect(this.#count, (place) => this.#value(place) < from);
    if (first === this.#count || this.#value(first) > to) return NONE;
    const end =
      from === to ? first + 1 : bisect(this.#count, (place) => place < first || this.#value(place) <= to);
    const holders = this.#holdersOf(first, end);
    if (holders.length < BROAD) return bitsOf(this.entries, holders);

    this.#broad ??= new LRUCache({ max: 100 });
    const key = first * (this.#count + 1) + end;
    let bits = this.#broad.get(key);
    if (!bits) this.#broad.set(key, (bits = bitsOf(this.entries, holders)));
    return bits;
  }

  reaches(from: string, to: string) {
    return this.#value(0) <= to && this.#value(this.#count - 1) >= from;
  }

  anyOf(values: Iterable<string>): Bits {
    const holders = [];
    const [lowest, highest] = [this.#value(0), this.#value(this.#count - 1)];
    for (const value of values) {
      if (value < lowest || value > highest) continue;
      const place = bisect(this.#count, (at) => this.#value(at) < value);
      if (this.#value(place) === value)
        for (const holder of this.#holdersOf(place, place + 1)) holders.push(holder);
    }
    return bitsOf(this.entries, holders);
  }

  containing(part: string): Bits {
    const holders = [];
    for (let place = 0; place < this.#count; place++) {
      const at = this.#text.indexOf(part, this.#textStarts[place]);
      if (at < 0) break;
      place = bisect(this.#count, (next) => (this.#textStarts[next] ?? 0) <= at) - 1;
      for (const holder of this.#holdersOf(place, place + 1)) holders.push(holder);
    }
    return bitsOf(this.entries, holders);
  }

  /** For a field of which an entry has at most one value. */
  valueOf(entry: number) {
    const place = (this.#places ??= this.#placesOfEntries())[entry] ?? NO_PLACE;
    return place === NO_PLACE ? null : this.#value(place);
  }

  #placesOfEntries() {
    const places = new Uint16Array(this.entries).fill(NO_PLACE);
    let place = 0;
    this.holders.forEach((holder, position) => {
      if (position === this.starts[place + 1]) place++;
      places[holder] = place;
    });
    return places;
  }

  #value(place: number) {
    return this.#text.slice(this.#textStarts[place], (this.#textStarts[place + 1] ?? 0) - 1);
  }

  #holdersOf(first: number, end: number) {
    return this.holders.subarray(this.starts[first], this.starts[end]);
  }
}
