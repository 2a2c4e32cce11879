/** The rows from `first` up to but not including `end`. */
export interface Stretch {
  first: number;
  end: number;
}

/** Where a list's rows lie. Only those below a change are added up again, so a long list costs no more than a short one. */
export class Ruler {
  readonly #measured = new Map<number, number>();
  /** The top of each row, as far as that is known. */
  readonly #tops = [0];
  #count = 0;
  #guess = 0;

  measure(row: number, height: number) {
    if (this.#measured.get(row) === height) return;
    this.#measured.set(row, height);
    this.#tops.splice(row + 1);
  }

  /** Call after measuring. A row that was never measured counts as `guess`. */
  layOut(count: number, guess: number) {
    if (guess !== this.#guess) this.#tops.splice(1);
    [this.#count, this.#guess] = [count, guess];
    for (let row = this.#tops.length - 1; row < count; row++)
      this.#tops.push(this.topOf(row) + (this.#measured.get(row) ?? guess));
  }

  topOf(row: number) {
    return this.#tops[row] ?? 0;
  }

  between(top: number, bottom: number): Stretch {
    return { first: this.#rowAt(top), end: Math.min(this.#count, this.#rowAt(bottom) + 1) };
  }

  /** The row that lies at this height, or else the nearest. */
  #rowAt(height: number) {
    let [low, high] = [0, this.#count - 1];
    while (low < high) {
      const middle = Math.ceil((low + high) / 2);
      if (this.topOf(middle) <= height) low = middle;
      else high = middle - 1;
    }
    return low;
  }
}

/** One step from what is drawn to what is wanted, with at most one new row. Those in view come first. */
export function stepTowards(drawn: Stretch, wanted: Stretch, inView: Stretch): Stretch {
  if (drawn.end <= wanted.first || drawn.first >= wanted.end)
    return { first: inView.first, end: Math.min(wanted.end, inView.first + 1) };
  const [first, end] = [Math.max(drawn.first, wanted.first), Math.min(drawn.end, wanted.end)];
  return first > inView.first || end === wanted.end
    ? { first: Math.max(wanted.first, first - 1), end }
    : { first, end: Math.min(wanted.end, end + 1) };
}
