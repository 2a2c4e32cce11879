import type { EventSummary, RegistrationStatus } from '@rollbook/contract/event-summary';
import { DateTime } from 'luxon';
import { useCommunity } from '@/platform/community';
import {
  Button,
  Column,
  dotted,
  formatInstant,
  ListRow,
  RADIUS,
  Row,
  RowsCard,
  Section,
  StatusPill,
  Text,
  type Status,
} from '@/ui';

export const REGISTRATIONS: Record<RegistrationStatus, Status> = {
  registered: { label: 'Registered', tone: 'good' },
  unpaid: { label: 'Unpaid', tone: 'warn' },
  offered: { label: 'Seat offered', tone: 'warn' },
  waitlisted: { label: 'Waiting', tone: 'accent' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

export const placeOf = ({ isOnline, location }: Pick<EventSummary, 'isOnline' | 'location'>) =>
  isOnline ? 'Online' : location;

export function DateTile({ instant }: { instant: string }) {
  const day = DateTime.fromISO(instant);
  return (
    <Column
      align="center"
      paddingY={4}
      background="sunken"
      style={{ minWidth: 48, borderRadius: RADIUS.small }}
    >
      <Text variant="caption">{day.toLocaleString({ month: 'short' })}</Text>
      <Text variant="heading">{day.day}</Text>
    </Column>
  );
}

export function EventRow({ event, isPast }: { event: EventSummary; isPast?: boolean }) {
  const { id, title, startsAt, myStatus } = event;
  const when = isPast
    ? formatInstant(startsAt)
    : DateTime.fromISO(startsAt).toLocaleString({ weekday: 'short', ...DateTime.TIME_SIMPLE });
  const isFull = !isPast && event.isFull;
  return (
    <ListRow
      leading={<DateTile instant={startsAt} />}
      title={title}
      subtitle={dotted(when, placeOf(event), isFull && 'Full')}
      href={useCommunity().path('events', id)}
    >
      {myStatus && myStatus !== 'cancelled' && (
        <Row paddingY={4}>
          <StatusPill {...REGISTRATIONS[myStatus]} />
        </Row>
      )}
    </ListRow>
  );
}

export function EventsPanel({ events }: { events: EventSummary[] }) {
  const { path } = useCommunity();
  if (events.length === 0) return null;
  return (
    <Section
      title="Upcoming events"
      action={<Button kind="quiet" label="All events" href={path('events')} />}
    >
      <RowsCard>
        {events.map((event) => (
          <EventRow key={event.id} event={event} />
        ))}
      </RowsCard>
    </Section>
  );
}
