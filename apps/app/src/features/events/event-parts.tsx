import { spellAwards } from '@rollbook/contract/credits';
import type { EventDetail } from '@rollbook/contract/events';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { download } from '@/features/files/document-actions';
import { useCommunity } from '@/platform/community';
import { useNow } from '@/platform/use-now';
import {
  Banner,
  Button,
  Card,
  Column,
  ConfirmButton,
  Details,
  FigureRow,
  formatCount,
  formatInstant,
  Row,
  Section,
  StatusPill,
  Text,
  withLinks,
} from '@/ui';
import { QrCode } from '@/ui/display/qr-code';
import { placeOf } from './home-panel';
import { describeHours, describeVenueHours, statusOf } from './words';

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
    !isFull && capacity !== null && `${formatCount(capacity - registeredCount, 'seat')} left.`,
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

function adviceFor({ status, place, heldUntil, checkedInAt }: NonNullable<EventDetail['registration']>) {
  if (place) return `You are number ${place} on the waitlist. We will tell you if a seat becomes free.`;
  if (heldUntil && status === 'offered') return `A seat is yours if you pay by ${formatInstant(heldUntil)}.`;
  if (heldUntil)
    return `Your seat is held until ${formatInstant(heldUntil)}. After that it can go to someone else.`;
  return checkedInAt && `You were checked in ${formatInstant(checkedInAt)}.`;
}

/** Its children are the ways to pay and to declare hours. */
export function Ticket({
  event,
  holder,
  cancel,
  children,
}: Props & { holder: string | undefined; cancel: { onPress: () => void; busy: boolean } }) {
  const now = useNow();
  const registration = liveRegistration(event);
  if (!registration) return null;
  const { status, ticket, code, answers, billId, checkedInAt } = registration;
  const { title, joinUrl, calendarUrl } = event;
  const [advice, isOver] = [adviceFor(registration), now >= event.endsAt];
  const refund =
    now <= event.refundUntil ? 'The office will refund what you paid.' : 'It is too late for a refund.';
  const aboutMoney = !billId ? '' : status === 'registered' ? refund : 'Your bill is cancelled.';
  return (
    <Card>
      <Row wrap gap={8}>
        <Column grow gap={4}>
          <Text variant="caption">{`Ticket: ${ticket}`}</Text>
          <Text variant="heading">{holder}</Text>
        </Column>
        <StatusPill {...statusOf(registration)} />
      </Row>
      {advice ? <Text>{advice}</Text> : null}
      {children}
      {joinUrl && !isOver ? (
        <Button
          kind="primary"
          label="Join online"
          icon={ExternalLink}
          onPress={() => void Linking.openURL(joinUrl)}
        />
      ) : null}
      {code && status === 'registered' && !event.isOnline && !checkedInAt && !isOver ? (
        <Column align="center" gap={4}>
          <QrCode value={code} label="QR code of this ticket" size={200} />
          <Text variant="small" color="muted">
            Show this at the door.
          </Text>
        </Column>
      ) : null}
      {answers.length > 0 && (
        <Details items={answers.map(({ question, answer }) => ({ label: question, value: answer }))} />
      )}
      {!isOver && !checkedInAt && (
        <Row wrap gap={8}>
          {calendarUrl && code ? (
            <Button
              label="Add to calendar"
              icon={CalendarPlus}
              onPress={() => download({ url: calendarUrl, name: `${title}.ics`, mime: 'text/calendar' })}
            />
          ) : null}
          {event.can.cancel && (
            <ConfirmButton
              kind="danger"
              label={code ? 'Give up my seat' : 'Leave the waitlist'}
              question={
                code
                  ? { title: 'Give up your seat?', text: `It goes to whoever is next. ${aboutMoney}` }
                  : { title: 'Leave the waitlist?', text: 'If you join again, you go to its end.' }
              }
              {...cancel}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
