import { Column, IdColumn } from './columns';

/** Happenings of one kind, packed into columns. Once sealed, the rows of any period lie together, the latest first. */
export class Ledger {
  size = 0;
  readonly person = new Column(Int32Array);
  readonly until = new Column(Int32Array);
  readonly group = new Column(Int32Array);
  readonly value = new Column(Float64Array);

  readonly subject = new IdColumn();

  /** Until it is sealed: each day's last row, and for each row the one before it on its day. Both count from one. */
  readonly #lastOn = new Map<string, number>();
  #previous = new Column(Int32Array);

  /** Once it is sealed: each day, the latest first, with its first row. */
  readonly #days: { day: string; start: number }[] = [];

  /** Gives the new row, whose columns the caller fills. */
  addRow(day: string) {
    const row = this.size++;
    this.#previous.set(row, this.#lastOn.get(day) ?? 0);
    this.#lastOn.set(day, this.size);
    return row;
  }

  seal() {
    const order = new Int32Array(this.size);
    const previous = this.#previous.values;
    let start = 0;
    for (const day of [...this.#lastOn.keys()].sort().reverse()) {
      this.#days.push({ day, start });
      for (let row = this.#lastOn.get(day); row; row = previous[row - 1]) order[start++] = row - 1;
    }
    for (const column of [this.person, this.until, this.group, this.value, this.subject])
      column.reorder(order);
    this.#previous = new Column(Int32Array);
  }

  /** The first row of a period, and the one after its last. */
  rangeOf(from: string, to: string) {
    const start = this.#firstRowWhere((day) => day <= to);
    return { start, end: this.#firstRowWhere((day) => day <= to && day < from) };
  }

  /** A binary search, for a test that holds for some day and all before it. */
  #firstRowWhere(test: (day: string) => boolean) {
    let [low, high] = [0, this.#days.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (test(this.#days[middle]?.day ?? '')) high = middle;
      else low = middle + 1;
    }
    return this.#days[low]?.start ?? this.size;
  }

  dayOf(row: number) {
    return this.#days.findLast(({ start }) => start <= row)?.day ?? '';
  }
}
