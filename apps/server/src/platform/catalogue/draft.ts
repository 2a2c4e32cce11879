import { Column } from './column';

/** A column while its entries are being read. It keeps no object for each value, which would burden the garbage collector. */
export class Draft {
  readonly #codes = new Map<string, number>();
  readonly #sortedRuns: string[] = [];
  readonly #unsorted: string[] = [];
  /** A value's code and then its holder, over and over. */
  #pairs = new Uint32Array(16);
  #length = 0;

  add(value: string, holder: number) {
    let code = this.#codes.get(value);
    if (code === undefined) {
      this.#codes.set(value, (code = this.#codes.size));
      // Sorting them as they come leaves only a merge for the end, when nothing else can run.
      if (this.#unsorted.push(value) === 5000) this.#sortedRuns.push(...this.#unsorted.splice(0).sort());
    }
    if (this.#length === this.#pairs.length) {
      const full = this.#pairs;
      (this.#pairs = new Uint32Array(2 * full.length)).set(full);
    }
    this.#pairs[this.#length++] = code;
    this.#pairs[this.#length++] = holder;
  }

  /** `numbers` gives each holder's number in the segment. */
  finish(numbers: Uint16Array) {
    const values = this.#sortedRuns.concat(this.#unsorted).sort();
    const counts = new Uint32Array(values.length);
    this.#forEach((code) => (counts[code] = (counts[code] ?? 0) + 1));

    const starts = new Uint32Array(values.length + 1);
    const nextPositions = new Uint32Array(values.length);
    let position = 0;
    values.forEach((value, place) => {
      const code = this.#codes.get(value) ?? 0;
      nextPositions[code] = position;
      starts[place + 1] = position += counts[code] ?? 0;
    });

    const holders = new Uint16Array(position);
    this.#forEach((code, holder) => {
      const next = nextPositions[code] ?? 0;
      holders[next] = numbers[holder] ?? 0;
      nextPositions[code] = next + 1;
    });
    return new Column(numbers.length, values, holders, starts);
  }

  #forEach(visit: (code: number, holder: number) => void) {
    for (let at = 0; at < this.#length; at += 2) visit(this.#pairs[at] ?? 0, this.#pairs[at + 1] ?? 0);
  }
}
