import { fact } from '#platform';

export const suspensionChanged = fact<{ membershipId: string; suspended: boolean }>('suspensionChanged');
