const ID_BYTES = 16;
const ID_PARTS = /(.{8})(.{4})(.{4})(.{4})(.{12})/;

/** A number for each row. It takes no room while they are all zero. */
export class Column<Values extends Int32Array | Float64Array> {
  values: Values;

  constructor(private readonly Values: new (length: number) => Values) {
    this.values = new Values(0);
  }

  set(row: number, value: number) {
    if (value === 0) return;
    if (row >= this.values.length) {
      const longer = new this.Values(row * 2 + 1);
      longer.set(this.values);
      this.values = longer;
    }
    this.values[row] = value;
  }

  reorder(order: Int32Array) {
    const before = this.values;
    if (before.length === 0) return;
    this.values = new this.Values(order.length);
    order.forEach((row, at) => (this.values[at] = before[row] ?? 0));
  }
}

/** Happenings of one kind, packed into columns. Once sealed, the rows of any period lie together, the latest first. */
export class Ledger {
  size = 0;
  readonly person = new Column(Int32Array);
  readonly until = new Column(Int32Array);
  readonly group = new Column(Int32Array);
  readonly value = new Column(Float64Array);

  /** Each row's place in `#subjects`, counted from one. */
  readonly #subject = new Column(Int32Array);
  #subjects = Buffer.alloc(0);

  /** Until it is sealed: each day's last row, and for each row the one before it on its day. Both count from one. */
  readonly #lastOn = new Map<string, number>();
  #previous = new Column(Int32Array);

  /** Once it is sealed: each day, the latest first, with its first row. */
  readonly #days: { day: string; start: number }[] = [];

  /** Gives the new row, whose columns the caller fills. */
  addRow(day: string, subjectId?: string) {
    const row = this.size++;
    this.#previous.set(row, this.#lastOn.get(day) ?? 0);
    this.#lastOn.set(day, this.size);
    if (subjectId) {
      if (this.#subjects.length < this.size * ID_BYTES)
        this.#subjects = Buffer.concat([this.#subjects], this.size * ID_BYTES * 2);
      this.#subjects.write(subjectId.replaceAll('-', ''), row * ID_BYTES, ID_BYTES, 'hex');
      this.#subject.set(row, this.size);
    }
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
    for (const column of [this.person, this.until, this.group, this.value, this.#subject])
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

  subjectOf(row: number) {
    const end = (this.#subject.values[row] ?? 0) * ID_BYTES;
    return end
      ? this.#subjects.toString('hex', end - ID_BYTES, end).replace(ID_PARTS, '$1-$2-$3-$4-$5')
      : null;
  }
}
