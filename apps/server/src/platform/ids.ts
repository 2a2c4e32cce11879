import { randomBytes } from 'node:crypto';
import { uuidv7 } from 'uuidv7';

/** Ids sort by the time they were made, so `id` also serves as "newest first". */
export const newId = (): string => uuidv7();

let lastFounded = 0;

/** It sorts by time too, but is short, since it begins every row and index entry. A UUID would be a fifth of the database. */
export function newCommunityId() {
  lastFounded = Math.max(Date.now(), lastFounded + 1);
  return lastFounded.toString(36).padStart(9, '0') + randomBytes(1).toString('hex');
}
