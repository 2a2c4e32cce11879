import { fact } from '#platform';

/** Whatever points at the category lets go of it, or refuses. */
export const deletingCategory = fact<{ id: string; name: string }>('deletingCategory');

export const suspensionChanged = fact<{ membershipId: string; suspended: boolean }>('suspensionChanged');
export const memberDeparted = fact<{ membershipId: string }>('memberDeparted');
