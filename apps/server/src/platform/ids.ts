import { uuidv7 } from 'uuidv7';

/** Ids sort by the time they were made, so `id` also serves as "newest first". */
export const newId = (): string => uuidv7();
