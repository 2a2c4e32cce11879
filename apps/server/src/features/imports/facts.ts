import { fact } from '#platform';

/** An applied import can no longer be undone, and its own record is gone. */
export const importKept = fact<{ id: string }>('importKept');
