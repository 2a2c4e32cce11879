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

/** The same for an id, in a third of the room that its text would take. Every row has one, or none has. */
export class IdColumn {
  #bytes = Buffer.alloc(0);

  set(row: number, id: string) {
    const end = (row + 1) * ID_BYTES;
    if (this.#bytes.length < end) this.#bytes = Buffer.concat([this.#bytes], end * 2);
    this.#bytes.write(id.replaceAll('-', ''), row * ID_BYTES, ID_BYTES, 'hex');
  }

  get(row: number) {
    const digits = this.#bytes.toString('hex', row * ID_BYTES, (row + 1) * ID_BYTES);
    return digits ? digits.replace(ID_PARTS, '$1-$2-$3-$4-$5') : null;
  }

  reorder(order: Int32Array) {
    const before = this.#bytes;
    if (before.length === 0) return;
    this.#bytes = Buffer.alloc(order.length * ID_BYTES);
    const [from, to] = [before, this.#bytes].map(({ buffer }) => new Uint32Array(buffer)) as [
      Uint32Array,
      Uint32Array,
    ];
    for (let word = 0; word < to.length; word++)
      to[word] = from[(order[word >> 2] ?? 0) * 4 + (word & 3)] ?? 0;
  }
}
