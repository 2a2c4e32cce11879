import type { Reader } from './context';

export const CALENDAR_MIME = 'text/calendar; charset=utf-8';

interface Appointment {
  id: string;
  title: string;
  startsAt: string;
  endsAt: string;
  /** Goes up with each change, so that a calendar replaces the copy it has. */
  sequence?: number;
  description?: string;
  location?: string;
  cancelled?: boolean;
}

/** Times are written in UTC, which every calendar shows in its owner's zone. */
export async function toICalendar({ settings }: Reader, appointments: Appointment[]) {
  const { createEvents } = await import('ics');
  const { error, value } = createEvents(
    appointments.map(({ id, title, startsAt, endsAt, sequence, description, location, cancelled }) => ({
      uid: `${id}@${new URL(settings.PUBLIC_URL).hostname}`,
      title,
      start: Date.parse(startsAt),
      end: Date.parse(endsAt),
      sequence,
      description,
      location,
      status: cancelled ? 'CANCELLED' : 'CONFIRMED',
    })),
    { productId: 'Rollbook' },
  );
  if (!value) throw error ?? new Error('The calendar was not written');
  return value;
}
