import { fact } from '#platform';

export const addressProven = fact<{ userId: string; email: string }>('addressProven');
export const addressChanged = fact<{ userId: string; from: string; to: string }>('addressChanged');
/** Whoever requires it of this user refuses. */
export const turningOffTwoStep = fact<{ userId: string }>('turningOffTwoStep');
