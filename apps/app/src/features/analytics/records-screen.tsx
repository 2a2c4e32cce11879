import { analytics, RecordFilter, type FigureRecord, type Period } from '@rollbook/contract/analytics';
import { addToDay } from '@rollbook/contract/calendar';
import { FigureId, spellValue, type Meaning } from '@rollbook/contract/figures';
import List from 'lucide-react-native/icons/list';
import { useList, useRead } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { ExportButton } from '@/platform/export-button';
import { useAddressState } from '@/platform/use-address-state';
import {
  DataTable,
  dotted,
  EmptyState,
  formatCount,
  formatDay,
  ListRow,
  Screen,
  type TableColumn,
} from '@/ui';
import { formatPeriod, useWording } from './words';

const View = RecordFilter.extend({ figure: FigureId.default('roll') });

const SCREEN_OF = { bill: ['admin', 'payments'], application: ['admin', 'applications'], post: ['feed'] };
const OUTCOMES: Partial<Record<FigureId, string>> = { retention: 'Renewed', completion: 'Completed' };

function describeWhen({ takenOn }: Meaning, period: Period) {
  if (!takenOn) return formatPeriod(period);
  if (takenOn === 'today') return 'Today';
  return `On ${formatDay(takenOn === 'eve' ? addToDay(period.from, { days: -1 }) : period.to)}`;
}

export function RecordsScreen() {
  const { path, can } = useCommunity();
  const [filter] = useAddressState(View);
  const wording = useWording(filter.figure);
  const { name, by, unit, subject, takenOn } = wording;
  const total = useRead(analytics.total, filter, { save: false }).data;
  const isCounted = unit === 'count' || unit === 'people';

  const valueOf = ({ value }: FigureRecord) =>
    unit === 'share' ? (value ? 'Yes' : 'No') : spellValue(value, wording);
  const valueTitle = OUTCOMES[filter.figure] ?? (unit === 'money' ? 'Amount' : name);
  const personScreen = can({ id: 'members.list' }) ? ['admin', 'members'] : ['directory'];
  const hrefOf = ({ subjectId, person }: FigureRecord) =>
    subject && subjectId ? path(...SCREEN_OF[subject], subjectId) : path(...personScreen, person.id);
  const dayTitle = filter.figure === 'renewalsDue' ? 'Term ends' : takenOn ? 'Since' : 'Day';
  const columns: TableColumn<FigureRecord>[] = [
    { title: 'Name', width: 200, cell: ({ person }) => person.name },
    { title: 'Number', width: 90, yields: 1, isCode: true, cell: ({ person }) => person.number },
    { title: dayTitle, width: 116, cell: ({ day }) => formatDay(day) },
  ];
  if (by) columns.push({ title: by, width: 170, cell: ({ group }) => group });
  if (!isCounted) columns.push({ title: valueTitle, width: 130, isFigure: true, cell: valueOf });

  return (
    <Screen
      title={total ? `${name}: ${spellValue(total.value, wording)}` : name}
      subtitle={
        total &&
        dotted(
          describeWhen(wording, total.period),
          ...total.within,
          filter.group,
          formatCount(total.count, 'record'),
        )
      }
      width="page"
      fill
      back={path('admin', 'analytics')}
      menu={<ExportButton operation={analytics.exportRecords} filter={filter} name={name} />}
    >
      <DataTable
        label={name}
        list={useList(analytics.records, filter, { save: false })}
        hrefOf={hrefOf}
        columns={columns}
        empty={<EmptyState icon={List} title="No records" text={wording.definition} />}
        renderItem={(record) => (
          <ListRow
            href={hrefOf(record)}
            title={record.person.name}
            subtitle={dotted(
              formatDay(record.day),
              record.group,
              !isCounted && `${valueTitle}: ${valueOf(record)}`,
            )}
          />
        )}
      />
    </Screen>
  );
}
