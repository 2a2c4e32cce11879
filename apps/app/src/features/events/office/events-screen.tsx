import type { OfficeEvent } from '@rollbook/contract/event-summary';
import { OfficeFilter, organizing } from '@rollbook/contract/organizing';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useList } from '@/platform/api';
import { useBackTo, useCommunity } from '@/platform/community';
import { ExportButton } from '@/platform/export-button';
import { useAddressState } from '@/platform/use-address-state';
import {
  Button,
  DataTable,
  dotted,
  EmptyState,
  formatInstant,
  labelledOptions,
  ListRow,
  Row,
  Screen,
  StatusPill,
  Tabs,
  type TableColumn,
} from '@/ui';
import { DateTile, placeOf } from '../home-panel';
import { describeSeats, EVENT_STATUSES } from '../words';

const TABS = {
  upcoming: { label: 'Upcoming', title: 'Nothing is planned yet', text: 'Draft an event, then publish it.' },
  past: { label: 'Past', title: 'No past events', text: 'Events appear here once they are over.' },
};

const COLUMNS: TableColumn<OfficeEvent>[] = [
  { title: 'Event', width: 220, cell: ({ title }) => title },
  { title: 'Starts', width: 170, cell: ({ startsAt }) => formatInstant(startsAt) },
  { title: 'Place', width: 150, yields: 1, cell: placeOf },
  { title: 'Status', width: 124, cell: ({ status }) => <StatusPill {...EVENT_STATUSES[status]} /> },
  { title: 'Seats', width: 100, isFigure: true, cell: describeSeats },
  {
    title: 'Waiting',
    width: 88,
    yields: 3,
    isFigure: true,
    cell: ({ waitingCount }) => String(waitingCount),
  },
  {
    title: 'Checked in',
    width: 104,
    yields: 2,
    isFigure: true,
    cell: ({ checkedInCount }) => String(checkedInCount),
  },
];

export function OfficeEventsScreen() {
  const { path } = useCommunity();
  const [filter, setFilter] = useAddressState(OfficeFilter);
  const hrefOf = ({ id }: OfficeEvent) => path('admin', 'events', id);
  return (
    <Screen
      title="Event planning"
      width="full"
      fill
      back={useBackTo('admin')}
      menu={<ExportButton operation={organizing.export} filter={filter} name="Events" />}
      actions={<Button kind="primary" icon={Plus} label="New event" href={path('admin', 'events', 'new')} />}
    >
      <Tabs tabs={labelledOptions(TABS)} value={filter.when} onChange={(when) => setFilter({ when })} />
      <DataTable
        label="Events"
        list={useList(organizing.list, filter)}
        columns={COLUMNS}
        hrefOf={hrefOf}
        empty={<EmptyState icon={CalendarDays} {...TABS[filter.when]} />}
        renderItem={(event) => (
          <ListRow
            href={hrefOf(event)}
            leading={<DateTile instant={event.startsAt} />}
            title={event.title}
            subtitle={dotted(placeOf(event), `${describeSeats(event)} registered`)}
          >
            {event.status !== 'published' && (
              <Row paddingY={4}>
                <StatusPill {...EVENT_STATUSES[event.status]} />
              </Row>
            )}
          </ListRow>
        )}
      />
    </Screen>
  );
}
