import type { EventSummary, RegistrationStatus } from '@rollbook/contract/event-summary';
import type { EventStatus } from '@rollbook/contract/events';
import { DateTime } from 'luxon';
import type { Status } from '@/ui';
import { REGISTRATIONS } from './home-panel';

type Timed = Pick<EventSummary, 'startsAt' | 'endsAt' | 'timeZone'>;

export const EVENT_STATUSES: Record<EventStatus, Status> = {
  draft: { label: 'Draft', tone: 'neutral' },
  published: { label: 'Published', tone: 'good' },
  cancelled: { label: 'Cancelled', tone: 'bad' },
};

export const CHECKED_IN: Status = { label: 'Checked in', tone: 'good' };
const IN_BUT_UNPAID: Status = { label: 'In, unpaid', tone: 'warn' };

export const statusOf = ({
  status,
  checkedInAt,
}: {
  status: RegistrationStatus;
  checkedInAt: string | null;
}) => (!checkedInAt ? REGISTRATIONS[status] : status === 'unpaid' ? IN_BUT_UNPAID : CHECKED_IN);

export function describeHours({ startsAt, endsAt }: Timed, zone?: string) {
  const [start, end] = [DateTime.fromISO(startsAt, { zone }), DateTime.fromISO(endsAt, { zone })];
  const inFull = DateTime.DATETIME_MED_WITH_WEEKDAY;
  return `${start.toLocaleString(inFull)} to ${end.toLocaleString(start.hasSame(end, 'day') ? DateTime.TIME_SIMPLE : inFull)}`;
}

/** Null where the venue's clocks agree with the device's. */
export function describeVenueHours(event: Timed) {
  const { startsAt, timeZone: zone } = event;
  if (DateTime.fromISO(startsAt, { zone }).offset === DateTime.fromISO(startsAt).offset) return null;
  return `${describeHours(event, zone)} (${zone.replaceAll('_', ' ')})`;
}

export const describeSeats = ({
  registeredCount,
  capacity,
}: Pick<EventSummary, 'registeredCount' | 'capacity'>) =>
  capacity === null ? String(registeredCount) : `${registeredCount} of ${capacity}`;
