import { spellAwards } from '@rollbook/contract/credits';
import type { EventDetail } from '@rollbook/contract/events';
import type { ReactNode } from 'react';
import { useCommunity } from '@/platform/community';
import {
  Banner,
  Card,
  Column,
  Details,
  FigureRow,
  formatCount,
  formatInstant,
  Section,
  Text,
  withLinks,
} from '@/ui';
import { placeOf } from './home-panel';
import { describeHours, describeVenueHours } from './words';

// What a member's page and a guest's page share.

interface Props {
  event: EventDetail;
  children?: ReactNode;
}

export const liveRegistration = ({ registration, status }: EventDetail) =>
  status === 'published' && registration?.status !== 'cancelled' ? registration : null;

export function Particulars({ event }: Props) {
  const credits = spellAwards(event.credits);
  return (
    <Details
      items={[
        { label: 'When', value: describeHours(event), fullWidth: true },
        {
          label: event.isOnline ? 'Host’s time' : 'Venue’s time',
          value: describeVenueHours(event),
          fullWidth: true,
        },
        { label: 'Where', value: placeOf(event) },
        { label: 'Credits', value: credits && (event.declaresHours ? `Up to ${credits}` : credits) },
      ]}
    />
  );
}

export const About = ({ event: { description } }: Props) =>
  description ? (
    <Section title="About">
      <Text selectable>{withLinks(description)}</Text>
    </Section>
  ) : null;

/** The prices and the way to register, for someone who has not. */
export function Offer({ event, children }: Props) {
  const { money } = useCommunity();
  const { tickets, capacity, registeredCount, isFull, earlyUntil, closedBecause } = event;
  if (liveRegistration(event)) return null;
  if (closedBecause)
    return <Banner tone={event.status === 'cancelled' ? 'bad' : 'neutral'} text={closedBecause} />;
  const notes = [
    isFull && 'Every seat is taken. Freed ones go to the waitlist, in order.',
    !isFull &&
      capacity !== null &&
      registeredCount !== null &&
      `${formatCount(capacity - registeredCount, 'seat')} left.`,
    earlyUntil &&
      tickets.some(({ isEarly }) => isEarly) &&
      `The early price ends ${formatInstant(earlyUntil)}.`,
    event.closesAt !== event.startsAt && `Registration closes ${formatInstant(event.closesAt)}.`,
    tickets.some(({ price }) => price > 0) && `Cancel by ${formatInstant(event.refundUntil)} for a refund.`,
  ].filter(Boolean);
  return (
    <Card>
      <Column gap={4}>
        {tickets.map(({ id, name, price, isEarly }) => (
          <FigureRow
            key={id}
            isTotal
            label={isEarly ? `${name}, early price` : name}
            value={price > 0 ? money(price) : 'Free'}
          />
        ))}
      </Column>
      {notes.length > 0 && (
        <Text variant="small" color="muted">
          {notes.join(' ')}
        </Text>
      )}
      {children}
    </Card>
  );
}
