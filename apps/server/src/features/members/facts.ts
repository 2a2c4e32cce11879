import type { MemberField } from '@rollbook/contract/member-fields';
import { fact } from '#platform';

/** Whoever stores the field's values brings them into line, or refuses. */
export const changingField = fact<{ before: MemberField; after: MemberField }>('changingField');
/** Whoever stores values of the field refuses or, `withValues`, deletes them. */
export const deletingField = fact<{ field: MemberField; withValues: boolean }>('deletingField');

/** Whatever points at the category lets go of it, follows it `intoId`, or refuses. */
export const deletingCategory = fact<{ id: string; name: string; intoId?: string }>('deletingCategory');

export const suspensionChanged = fact<{ membershipId: string; suspended: boolean }>('suspensionChanged');
export const memberRenamed = fact<{ membershipId: string }>('memberRenamed');
export const memberMoved = fact<{ membershipIds: string[]; chapterId: string | null }>('memberMoved');
export const memberDeparted = fact<{ membershipId: string }>('memberDeparted');
/** What was mailed to the old address may have reached the wrong person. */
export const emailReplaced = fact<{ membershipId: string }>('emailReplaced');
