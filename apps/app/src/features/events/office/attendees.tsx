import { AttendeeFilter, organizing, type Attendee, type ManagedEvent } from '@rollbook/contract/organizing';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { PersonCell } from '@/features/members/person-cell';
import { useList } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { ExportButton } from '@/platform/export-button';
import { useAddressState } from '@/platform/use-address-state';
import {
  DataTable,
  dotted,
  EmptyState,
  FilterChip,
  labelledOptions,
  ListRow,
  Row,
  SearchField,
  SheetButton,
  StatusPill,
  Toolbar,
  type TableColumn,
} from '@/ui';
import { REGISTRATIONS } from '../home-panel';
import { CHECKED_IN, statusOf } from '../words';
import { AddAttendee } from './add-attendee';
import { AttendeeMenu } from './attendee-menu';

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
    { title: 'Answers', width: 160, yields: 1, cell: answersOf },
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
        actions={
          <>
            {' '}
            <ExportButton operation={organizing.exportAttendees} filter={args} name="Attendees" />
            {event.status === 'published' && (
              <SheetButton label="Add someone" icon={UserPlus}>
                {(close) => <AddAttendee {...{ event, close }} />}
              </SheetButton>
            )}
          </>
        }
      >
        <FilterChip
          label="Status"
          options={GROUPS}
          value={filter.only}
          onChange={(only) => setFilter({ only })}
        />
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
            person={attendee.person}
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
