import { v7 } from 'uuid';

/** Ids sort by the time they were made, so `id` also serves as "newest first". */
export const newId = (): string => v7();
