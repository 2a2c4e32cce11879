import { fold } from '#platform';

/** Short enough for a cursor. */
const KEY_LENGTH = 300;

/** Numbers sort by value, so that "Part 2" comes before "Part 10". */
export const sortKey = (text: string) =>
  fold(text)
    .replace(/\d+/g, (digits) => digits.padStart(8, '0'))
    .slice(0, KEY_LENGTH)
    .toWellFormed();
