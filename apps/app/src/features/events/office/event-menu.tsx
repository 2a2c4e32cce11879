import { CHANNELS } from '@rollbook/contract/channels';
import { EVENT_LIMITS, organizing, type ManagedEvent } from '@rollbook/contract/organizing';
import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import Globe from 'lucide-react-native/icons/globe';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useDownload, useForm, useWrite } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { ConfirmWrite } from '@/platform/confirm-write';
import {
  Button,
  CheckboxGroup,
  CopyLink,
  Field,
  Form,
  goBack,
  OptionsMenu,
  RichTextField,
  Text,
  type MenuItem,
} from '@/ui';

interface Props {
  event: ManagedEvent;
  close: () => void;
}

export function EventMenu({ event }: Pick<Props, 'event'>) {
  const { path, can } = useCommunity();
  const { id, status, publicUrl } = event;
  const people = event.registeredCount + event.speakerCount;
  const { run: copy } = useWrite(organizing.copy, {
    onDone: (draft) => router.push(path('admin', 'events', draft.id)),
  });
  const items: (MenuItem | false)[] = [
    status !== 'cancelled' && {
      label: 'Edit or move',
      icon: Pencil,
      href: path('admin', 'events', id, 'edit'),
    },
    { label: 'See its page', icon: Eye, href: path('events', id) },
    publicUrl !== null && {
      label: 'Link for guests',
      icon: Globe,
      opens: () => <CopyLink url={publicUrl} />,
    },
    people > 0 && {
      label: 'Write to attendees',
      icon: Send,
      opens: (close) => <MessageForm {...{ event, close }} />,
    },
    people > 0 && { label: 'Print badges', icon: Printer, opens: () => <Badges id={id} people={people} /> },
    people > 0 &&
      can({ id: 'members.list' }) && {
        label: 'Show in the member list',
        icon: Users,
        href: `${path('admin', 'members')}?eventId=${id}`,
      },
    { label: 'Make a copy', icon: Copy, onPress: () => copy({ id }) },
    event.can.cancel && {
      label: 'Cancel the event',
      icon: CalendarX,
      opens: (close) => <CancelForm {...{ event, close }} />,
    },
    status === 'draft' && {
      label: 'Delete the draft',
      icon: Trash,
      opens: (close) => (
        <ConfirmWrite
          operation={organizing.remove}
          args={{ id }}
          text="It is deleted for good."
          label="Delete"
          refreshes={[organizing.list]}
          close={close}
          onDone={() => goBack(path('admin', 'events'))}
        />
      ),
    },
  ];
  return <OptionsMenu label="Options for this event" title={event.title} items={items} />;
}

function MessageForm({ event: { id, channels }, close }: Props) {
  const form = useForm(organizing.write, {
    initial: { id, channels: channels.filter((channel) => channel !== 'messaging') },
    done: 'Your message is on its way.',
    onDone: close,
  });
  return (
    <Form form={form} submitLabel="Send">
      <Field label="Subject" {...form.field('title')} />
      <RichTextField label="Message" {...form.field('body')} />
      <CheckboxGroup
        label="Channels"
        hint="It always appears in the app. Guests get it by e-mail alone."
        options={channels.map((value) => ({ value, label: CHANNELS[value].label }))}
        {...form.field('channels')}
      />
    </Form>
  );
}

function CancelForm({ event: { id }, close }: Props) {
  const form = useForm(organizing.cancel, {
    initial: { id },
    done: 'The event is cancelled.',
    onDone: close,
  });
  return (
    <Form form={form} submitLabel="Cancel the event" submitKind="solidDanger">
      <Text>This is final. Every bill is cancelled, and what was paid is listed for refund.</Text>
      <Field label="Reason" hint="Sent to everyone who is registered or waiting." {...form.field('reason')} />
    </Form>
  );
}

function Badges({ id, people }: { id: string; people: number }) {
  const parts = Math.ceil(people / EVENT_LIMITS.badgesInAFile);
  return (
    <>
      <Text>Eight to an A4 sheet, 90 by 60 mm, in order of name. Each scans at the door.</Text>
      {Array.from({ length: parts }, (_, index) => (
        <BadgesButton
          key={index}
          id={id}
          part={index + 1}
          name={parts > 1 ? `Badges, part ${index + 1}` : 'Badges'}
        />
      ))}
    </>
  );
}

function BadgesButton({ name, ...args }: { id: string; part: number; name: string }) {
  return (
    <Button icon={Printer} label={`${name} (PDF)`} {...useDownload(organizing.badges, args, `${name}.pdf`)} />
  );
}
