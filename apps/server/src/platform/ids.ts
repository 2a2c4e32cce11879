import { randomBytes } from 'node:crypto';
import { uuidv7 } from 'uuidv7';

/** Ids sort by the time they were made, so `id` also serves as "newest first". */
export const newId = (): string => uuidv7();

/** Short, since it begins every row and every index entry. A UUID would be a quarter of the database. */
export const newCommunityId = () => randomBytes(5).toString('hex');
