import type { FieldKind } from '@rollbook/contract/fields';
import { fold } from '#platform';

/** What still fits in an index entry on PostgreSQL. */
const MAX_KEY = 600;

/** A value as text that both engines match and order as a person would. */
export function keyOf(kind: FieldKind, value: string | number | boolean): string {
  if (typeof value === 'number') return numberKey(value);
  if (kind === 'text') return fold(String(value)).slice(0, MAX_KEY).toWellFormed();
  return kind === 'longText' ? '' : String(value);
}

/** A double's bytes sort as the number does, once the sign bit is flipped and, below zero, all the others too. */
function numberKey(number: number) {
  const bytes = Buffer.alloc(8);
  bytes.writeDoubleBE(number === 0 ? 0 : number);
  const flipped = number < 0 ? 2n ** 64n - 1n : 2n ** 63n;
  return (bytes.readBigUInt64BE() ^ flipped).toString(16).padStart(16, '0');
}
