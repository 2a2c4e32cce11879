import type { EventDetail } from '@rollbook/contract/events';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { download } from '@/features/files/document-actions';
import { useNow } from '@/platform/use-now';
import { Button, Card, Column, ConfirmButton, Details, formatInstant, Row, StatusPill, Text } from '@/ui';
import { QrCode } from '@/ui/display/qr-code';
import { statusOf } from './words';
import { liveRegistration } from './event-parts';

function adviceFor({ status, place, heldUntil, checkedInAt }: NonNullable<EventDetail['registration']>) {
  if (status === 'waitlisted')
    return `You are ${place ? `number ${place} ` : ''}on the waitlist. We will tell you if a seat becomes free.`;
  if (heldUntil && status === 'offered') return `A seat is yours if you pay by ${formatInstant(heldUntil)}.`;
  if (heldUntil)
    return `Your seat is held until ${formatInstant(heldUntil)}. After that it can go to someone else.`;
  return checkedInAt && `You were checked in ${formatInstant(checkedInAt)}.`;
}

interface TicketProps {
  event: EventDetail;
  holder: string | undefined;
  cancel: { onPress: () => void; busy: boolean };
  /** The ways to pay and to declare hours. */
  children: ReactNode;
}

export function Ticket({ event, holder, cancel, children }: TicketProps) {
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
