import { parseDay } from '@rollbook/contract/calendar';
import type { Change } from '@rollbook/contract/members';
import { remembered } from '#platform';

export const spellDay = remembered((day: string) => parseDay(day).toFormat('d MMMM y', { locale: 'en' }));

export const spellPeople = (count: number) =>
  `${count.toLocaleString('en')} ${count === 1 ? 'person' : 'people'}`;

/** For the activity log: one change, or none where both read the same. */
export const changeOf = (
  field: string,
  from: string | null | undefined,
  to: string | null | undefined,
): Change[] => ((from || null) === (to || null) ? [] : [{ field, from: from || null, to: to || null }]);
