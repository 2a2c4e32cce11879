import { AGE_BANDS, books } from '@rollbook/contract/books';
import { sumOf } from '@rollbook/contract/money';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useList, useRead } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { ExportButton } from '@/platform/export-button';
import {
  Card,
  Columns,
  DataTable,
  DayChip,
  dotted,
  EmptyState,
  Figure,
  FigureRow,
  formatCount,
  formatDay,
  ListRow,
  Row,
  useWidth,
} from '@/ui';

const BANDS = [
  'Not yet due',
  ...AGE_BANDS.map((first, index) => {
    const next = AGE_BANDS[index + 1];
    return next ? `${first}–${next - 1} days` : `Over ${first - 1} days`;
  }),
];

const describeAge = (days: number, ending = '') =>
  days > 0 ? formatCount(days, 'day') + ending : 'Not yet due';

export function Debts({ on, onChange }: { on: string; onChange: (day: string) => void }) {
  const { path, money } = useCommunity();
  const bands = useRead(books.ageing, { on }).data?.bands ?? [];
  const figures = [
    { label: 'All owed', owed: sumOf(bands, 'owed'), bills: sumOf(bands, 'bills') },
    ...BANDS.map((label, index) => ({ label, owed: 0, bills: 0, ...bands[index] })),
  ].map(({ label, owed, bills }) => ({
    label,
    value: bands.length > 0 ? money(owed) : '…',
    note: formatCount(bills, 'bill'),
  }));
  const hrefOf = ({ id }: { id: string }) => path('admin', 'payments', id);
  return (
    <>
      <Row justify="space-between">
        <DayChip label="As of" value={on} onChange={onChange} />
        <ExportButton operation={books.exportDebts} filter={{ on }} name={`Debts ${on}`} />
      </Row>
      <Card gap={4}>
        {useWidth() === 'narrow' ? (
          figures.map((figure, index) => <FigureRow key={index} {...figure} isTotal={index === 0} />)
        ) : (
          <Columns minWidth={100}>
            {figures.map((figure, index) => (
              <Figure key={index} {...figure} />
            ))}
          </Columns>
        )}
      </Card>
      <DataTable
        label="Debts"
        list={useList(books.debts, { on })}
        hrefOf={hrefOf}
        columns={[
          { title: 'Payer', width: 160, cell: ({ payer }) => payer.name },
          { title: 'No.', width: 70, yields: 1, cell: ({ number }) => String(number) },
          { title: 'For', width: 200, cell: ({ title }) => title },
          { title: 'Due by', width: 116, yields: 2, cell: ({ dueOn }) => formatDay(dueOn) },
          {
            title: 'Overdue',
            width: 110,
            isFigure: true,
            cell: ({ daysOverdue }) => describeAge(daysOverdue),
          },
          { title: 'Owed', width: 100, isFigure: true, cell: ({ owed }) => money(owed) },
        ]}
        empty={<EmptyState icon={CircleCheck} title="Nothing was owed on this day" />}
        renderItem={(debt) => (
          <ListRow
            href={hrefOf(debt)}
            title={debt.payer.name}
            subtitle={dotted(money(debt.owed), describeAge(debt.daysOverdue, ' overdue'))}
          />
        )}
      />
    </>
  );
}
