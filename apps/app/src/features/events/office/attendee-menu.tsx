import { door } from '@rollbook/contract/door';
import { organizing, type Attendee, type ManagedEvent } from '@rollbook/contract/organizing';
import Award from 'lucide-react-native/icons/award';
import Check from 'lucide-react-native/icons/check';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Undo from 'lucide-react-native/icons/undo-2';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useForm, useWrite } from '@/platform/api';
import { ConfirmWrite } from '@/platform/confirm-write';
import { Details, Form, formatInstant, OptionsMenu, type MenuItem } from '@/ui';
import { HoursField } from '../fields';

interface Props {
  event: ManagedEvent;
  attendee: Attendee;
}

export function AttendeeMenu({ event, attendee }: Props) {
  const { person, status, checkedInAt, answers } = attendee;
  const args = { id: event.id, membershipId: person.id };
  const { run: admit } = useWrite(door.admit, { done: `${person.name} is checked in.` });
  const isExpected = status !== 'cancelled' && !checkedInAt;
  const details = [
    { label: 'Asked', value: formatInstant(attendee.registeredAt) },
    { label: 'Checked in', value: checkedInAt && formatInstant(checkedInAt) },
    { label: 'E-mail address', value: attendee.email, fullWidth: true },
    ...answers.map(({ question, answer }) => ({ label: question, value: answer, fullWidth: true })),
  ];
  const items: (MenuItem | false)[] = [
    { label: 'Details and answers', icon: MessageSquare, opens: () => <Details items={details} /> },
    isExpected && event.can.checkIn && { label: 'Check in', icon: Check, onPress: () => admit(args) },
    attendee.can.declare && {
      label: 'Declare their hours',
      icon: Award,
      opens: (close) => <DeclareForm {...{ event, attendee, close }} />,
    },
    checkedInAt !== null && {
      label: 'Undo the check-in',
      icon: Undo,
      opens: (close) => (
        <ConfirmWrite
          operation={door.undo}
          text="The credits and the certificate for this event are taken back. A walk-in who has not paid also loses the seat and its bill."
          label="Undo"
          {...{ args, close }}
        />
      ),
    },
    isExpected && {
      label: 'Take off the list',
      icon: UserMinus,
      opens: (close) => (
        <ConfirmWrite
          operation={organizing.withdraw}
          text={`${person.name} is told. Any bill is cancelled, and what was paid is listed for refund.`}
          label="Take off"
          {...{ args, close }}
        />
      ),
    },
  ];
  return <OptionsMenu title={person.name} items={items} />;
}

function DeclareForm({ event, attendee: { person }, close }: Props & { close: () => void }) {
  const form = useForm(organizing.declare, {
    initial: { id: event.id, membershipId: person.id, credits: event.credits },
    done: 'The hours are on record.',
    onDone: close,
  });
  return (
    <Form form={form} submitLabel="Declare">
      <HoursField
        event={event}
        label={`Hours that ${person.name} attended`}
        hint="In quarter hours. They get their credits and certificate, and cannot declare again."
        {...form.field('credits')}
      />
    </Form>
  );
}
