/** A set of small numbers, one bit each. It is never changed once made, and the empty set may have no words at all. */
export type Bits = Int32Array;

export const NONE: Bits = new Int32Array();

export const has = (bits: Bits, number: number) => (((bits[number >>> 5] ?? 0) >>> number) & 1) === 1;

export function bitsOf(size: number, numbers: ArrayLike<number>): Bits {
  if (numbers.length === 0) return NONE;
  const bits = new Int32Array(Math.ceil(size / 32));
  for (let at = 0, { length } = numbers; at < length; at++) {
    const number = numbers[at] ?? 0;
    bits[number >>> 5] = (bits[number >>> 5] ?? 0) | (1 << number);
  }
  return bits;
}

// Written out three times, since a loop that calls a function for each word is several times slower.

export function intersection(one: Bits, other: Bits): Bits {
  const bits = new Int32Array(Math.min(one.length, other.length));
  let any = 0;
  for (let at = 0; at < bits.length; at++) any |= bits[at] = (one[at] ?? 0) & (other[at] ?? 0);
  return any ? bits : NONE;
}

export function union(one: Bits, other: Bits): Bits {
  if (one === NONE || other === NONE) return one === NONE ? other : one;
  const bits = new Int32Array(one.length);
  for (let at = 0; at < bits.length; at++) bits[at] = (one[at] ?? 0) | (other[at] ?? 0);
  return bits;
}

export function difference(one: Bits, other: Bits): Bits {
  if (one === NONE || other === NONE) return one;
  const bits = new Int32Array(one.length);
  for (let at = 0; at < bits.length; at++) bits[at] = (one[at] ?? 0) & ~(other[at] ?? 0);
  return bits;
}

export function sizeOf(bits: Bits) {
  let size = 0;
  for (let word of bits) for (; word !== 0; word &= word - 1) size++;
  return size;
}
