// The loops that run over millions of rows. Each is small and does one thing, which lets V8 compile it tightly.

/** Shared, since a buffer for each point of each chart would keep the garbage collector busy. */
let scratch = new Int32Array(0);

/** The rows of a range that last beyond `day`, or with 0 all of them. The next call overwrites them. */
export function rowsHolding(start: number, end: number, untils: Int32Array, day: number): Int32Array {
  if (scratch.length < end - start) scratch = new Int32Array(end - start);
  const rows = scratch;
  let count = 0;
  if (day === 0) for (let row = start; row < end; row++) rows[count++] = row;
  else for (let row = start; row < end; row++) if ((untils[row] ?? 0) > day) rows[count++] = row;
  return rows.subarray(0, count);
}

/** `keys` is by row or, where `people` is given, by the row's person. */
const keyOf = (row: number, keys: Int32Array, people?: Int32Array) =>
  keys[people ? (people[row] ?? 0) : row] ?? 0;

/** Narrows the rows, in place, to those with a wanted key. */
export function rowsWithin(rows: Int32Array, wanted: boolean[], keys: Int32Array, people?: Int32Array) {
  let count = 0;
  for (let at = 0, end = rows.length; at < end; at++) {
    const row = rows[at] ?? 0;
    if (wanted[keyOf(row, keys, people)]) rows[count++] = row;
  }
  return rows.subarray(0, count);
}

/** Narrows the rows, in place, to one for each person. */
export function firstOfEach(rows: Int32Array, people: Int32Array, peopleInAll: number) {
  const seen = new Uint8Array(peopleInAll);
  let count = 0;
  for (let at = 0, end = rows.length; at < end; at++) {
    const row = rows[at] ?? 0;
    const person = people[row] ?? 0;
    if (seen[person] === 0) rows[count++] = row;
    seen[person] = 1;
  }
  return rows.subarray(0, count);
}

export function sumOver(rows: Int32Array, values: Float64Array) {
  let sum = 0;
  for (let at = 0, end = rows.length; at < end; at++) sum += values[rows[at] ?? 0] ?? 0;
  return sum;
}

export function tally(
  rows: Int32Array,
  values: Float64Array,
  keysInAll: number,
  keys: Int32Array,
  people?: Int32Array,
) {
  const counts = new Int32Array(keysInAll);
  const sums = new Float64Array(keysInAll);
  const hasValues = values.length > 0;
  for (let at = 0, end = rows.length; at < end; at++) {
    const row = rows[at] ?? 0;
    const key = keyOf(row, keys, people);
    counts[key] = (counts[key] ?? 0) + 1;
    if (hasValues) sums[key] = (sums[key] ?? 0) + (values[row] ?? 0);
  }
  return { counts, sums };
}
