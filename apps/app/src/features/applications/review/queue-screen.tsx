import {
  applications,
  INCOMPLETE_AFTER_DAYS,
  QueueFilter,
  queueTopic,
  type QueueEntry,
} from '@rollbook/contract/applications';
import { members } from '@rollbook/contract/members';
import Inbox from 'lucide-react-native/icons/inbox';
import { PersonCell } from '@/features/members/person-cell';
import { useList, useLive, useRead } from '@/platform/api';
import { useBackTo, useCommunity } from '@/platform/community';
import { ExportButton } from '@/platform/export-button';
import { useAddressState } from '@/platform/use-address-state';
import {
  DataTable,
  dotted,
  EmptyState,
  FilterChip,
  formatWhen,
  labelledOptions,
  ListRow,
  namedOptions,
  Screen,
  SearchField,
  StatusPill,
  Tabs,
  Toolbar,
  type TableColumn,
} from '@/ui';
import { STATUSES, statusInQueue } from '../words';

const VIEWS = {
  all: { label: 'All', title: 'No applications yet', text: 'They will appear here as they arrive.' },
  waiting: {
    label: 'Waiting for me',
    title: 'Nothing is waiting for you',
    text: 'The bell will tell you when it is.',
  },
  incomplete: {
    label: 'Incomplete',
    title: 'No incomplete applications',
    text: `A draft appears here ${INCOMPLETE_AFTER_DAYS} days after it was begun.`,
  },
};
const NO_MATCH = { title: 'No application matches', text: 'Try fewer words, or remove a filter.' };

const dateOf = ({ submittedAt, createdAt }: QueueEntry) => formatWhen(submittedAt ?? createdAt);

const COLUMNS: TableColumn<QueueEntry>[] = [
  { title: 'Applicant', width: 190, cell: ({ applicant }) => <PersonCell person={applicant} /> },
  { title: 'Category', width: 144, yields: 1, cell: ({ category }) => category?.name },
  { title: 'Status', width: 150, cell: (entry) => <StatusPill {...statusInQueue(entry)} /> },
  {
    title: 'Step',
    width: 156,
    cell: ({ steps, currentStep }) => (currentStep ? steps[currentStep - 1]?.name : ''),
  },
  { title: 'Date', width: 110, cell: dateOf },
];

export function QueueScreen() {
  const { path } = useCommunity();
  const [filter, setFilter] = useAddressState(QueueFilter);
  const list = useList(applications.list, filter);
  const categories = useRead(members.categories, {}).data?.items;
  const forms = useRead(applications.forms, {}).data?.items ?? [];
  useLive(queueTopic, [applications.list]);

  const { waiting, incomplete, ...narrowing } = filter;
  const view = waiting === 'true' ? 'waiting' : incomplete === 'true' ? 'incomplete' : 'all';
  const { title, text } = Object.values(narrowing).some(Boolean) ? NO_MATCH : VIEWS[view];
  const mostSteps = Math.max(
    1,
    ...new Set([...forms, ...(list.data ?? [])].map(({ steps }) => steps.length)),
  );
  const hrefOf = ({ id }: QueueEntry) => path('admin', 'applications', id);

  return (
    <Screen
      title="Applications"
      width="full"
      fill
      back={useBackTo('admin')}
      menu={<ExportButton operation={applications.export} filter={filter} name="Applications" />}
    >
      <Tabs
        tabs={labelledOptions(VIEWS)}
        value={view}
        onChange={(chosen) =>
          setFilter({
            waiting: undefined,
            incomplete: undefined,
            ...(chosen !== 'all' && { [chosen]: 'true' }),
          })
        }
      />
      <Toolbar
        search={<SearchField label="Search applicants" value={filter.q} onChange={(q) => setFilter({ q })} />}
      >
        <FilterChip
          label="Status"
          options={labelledOptions(STATUSES)}
          value={filter.status}
          onChange={(status) => setFilter({ status })}
        />
        <FilterChip
          label="Step"
          options={Array.from({ length: mostSteps }, (_, at) => ({ value: `${at + 1}`, label: `${at + 1}` }))}
          value={filter.step?.toString()}
          onChange={(step) => setFilter({ step: step ? Number(step) : undefined })}
        />
        <FilterChip
          label="Category"
          options={namedOptions(categories)}
          value={filter.categoryId}
          onChange={(categoryId) => setFilter({ categoryId })}
        />
      </Toolbar>
      <DataTable
        label="Applications"
        list={list}
        columns={COLUMNS}
        hrefOf={hrefOf}
        empty={<EmptyState icon={Inbox} title={title} text={text} />}
        renderItem={(entry) => (
          <ListRow
            href={hrefOf(entry)}
            person={entry.applicant}
            subtitle={dotted(entry.category?.name, dateOf(entry))}
            trailing={<StatusPill {...statusInQueue(entry)} />}
          />
        )}
      />
    </Screen>
  );
}
