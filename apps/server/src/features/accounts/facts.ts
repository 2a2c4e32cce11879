import { fact } from '#platform';

export const addressProven = fact<{ userId: string; email: string }>('addressProven');
