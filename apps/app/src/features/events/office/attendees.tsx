import { door } from '@rollbook/contract/door';
import { AttendeeFilter, organizing, type Attendee, type ManagedEvent } from '@rollbook/contract/organizing';
import Check from 'lucide-react-native/icons/check';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Undo from 'lucide-react-native/icons/undo-2';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { PersonCell } from '@/features/members/person-cell';
import { useList, useWrite } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { ConfirmWrite } from '@/platform/confirm-write';
import { ExportButton } from '@/platform/export-button';
import { useAddressState } from '@/platform/use-address-state';
import {
  Avatar,
  DataTable,
  Details,
  dotted,
  EmptyState,
  FilterChip,
  formatInstant,
  labelledOptions,
  ListRow,
  Menu,
  MenuButton,
  Row,
  SearchField,
  SheetButton,
  StatusPill,
  Toolbar,
  type MenuItem,
  type TableColumn,
} from '@/ui';
import { REGISTRATIONS } from '../home-panel';
import { CHECKED_IN, statusOf } from '../words';
import { AddAttendee } from './add-attendee';

const GROUPS = labelledOptions({ checked_in: CHECKED_IN, ...REGISTRATIONS });

const answersOf = ({ answers }: Attendee) => dotted(...answers.map(({ answer }) => answer));

export function Attendees({ event }: { event: ManagedEvent }) {
  const { can, path } = useCommunity();
  const [filter, setFilter] = useAddressState(AttendeeFilter);
  const args = { ...filter, id: event.id };
  const isNarrowed = Boolean(filter.q ?? filter.only);
  const hrefOf = ({ person }: Attendee) =>
    can({ id: 'members.list' })
      ? path('admin', 'members', person.id)
      : `${path('admin', 'events', event.id)}?q=${encodeURIComponent(person.name)}`;
  const columns: TableColumn<Attendee>[] = [
    { title: 'Name', width: 220, cell: ({ person }) => <PersonCell person={person} /> },
    { title: 'Status', width: 150, cell: (attendee) => <StatusPill {...statusOf(attendee)} /> },
    { title: 'Ticket', width: 150, cell: ({ ticket, discountCode }) => dotted(ticket, discountCode) },
    { title: 'Answers', width: 240, cell: answersOf },
    {
      title: 'More',
      width: 68,
      cell: (attendee) => (
        <Row style={{ marginVertical: -6 }}>
          <AttendeeMenu {...{ event, attendee }} />
        </Row>
      ),
    },
  ];
  return (
    <>
      <Toolbar
        search={<SearchField label="Search attendees" value={filter.q} onChange={(q) => setFilter({ q })} />}
      >
        <FilterChip
          label="Status"
          options={GROUPS}
          value={filter.only}
          onChange={(only) => setFilter({ only })}
        />
        {event.status === 'published' && (
          <SheetButton label="Add someone" icon={UserPlus}>
            {(close) => <AddAttendee {...{ event, close }} />}
          </SheetButton>
        )}
        <ExportButton operation={organizing.exportAttendees} filter={args} name="Attendees" />
      </Toolbar>
      <DataTable
        label="Attendees"
        list={useList(organizing.attendees, args)}
        columns={columns}
        hrefOf={hrefOf}
        empty={
          <EmptyState
            icon={Users}
            title={isNarrowed ? 'Nobody matches' : 'Nobody is registered'}
            text={
              isNarrowed
                ? 'Try another name or status.'
                : 'People appear here in the order in which they ask.'
            }
          />
        }
        renderItem={(attendee) => (
          <ListRow
            leading={<Avatar name={attendee.person.name} picture={attendee.person.photo} />}
            title={attendee.person.name}
            subtitle={dotted(attendee.ticket, answersOf(attendee))}
            actions={<AttendeeMenu key={attendee.id} {...{ event, attendee }} />}
          >
            <Row paddingY={4}>
              <StatusPill {...statusOf(attendee)} />
            </Row>
          </ListRow>
        )}
      />
    </>
  );
}

function AttendeeMenu({ event, attendee }: { event: ManagedEvent; attendee: Attendee }) {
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
  return (
    <MenuButton label={`Options for ${person.name}`}>
      {(close) => <Menu title={person.name} items={items} onClose={close} />}
    </MenuButton>
  );
}
