import type { Awards } from '@rollbook/contract/credits';
import { fact } from '#platform';

type Attendance = Record<'eventId' | 'membershipId', string>;

/** Someone was checked in or, where hours are declared, has declared theirs. */
export const attended = fact<Attendance & { title: string; awards: Awards; on: string; endsAt: string }>(
  'attended',
);
export const attendanceUndone = fact<Attendance>('attendanceUndone');
