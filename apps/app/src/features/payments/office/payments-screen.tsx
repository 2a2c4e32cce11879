import { books } from '@rollbook/contract/books';
import { BillFilter, BILLS_TOPIC, payments, type Bill } from '@rollbook/contract/payments';
import Plus from 'lucide-react-native/icons/plus';
import Receipt from 'lucide-react-native/icons/receipt-text';
import { BulkProgress } from '@/features/members/bulk/bulk-progress';
import { useSelection } from '@/features/members/list/use-selection';
import { useList, useLive, useRead } from '@/platform/api';
import { useBackTo, useCommunity } from '@/platform/community';
import { ExportButton } from '@/platform/export-button';
import { useAddressState } from '@/platform/use-address-state';
import {
  Button,
  DataTable,
  EmptyState,
  FilterChip,
  formatDay,
  labelledOptions,
  namedOptions,
  NoAccess,
  PeriodChip,
  Screen,
  SearchField,
  StatusPill,
  Toolbar,
  type TableColumn,
} from '@/ui';
import { BillRow } from '../bill-row';
import { PURPOSES, STATUSES } from '../words';
import { RemindButton } from './remind-button';
import { Strays } from './strays';

const STATUS_FILTERS = { unpaid: { label: 'Unpaid' }, ...STATUSES, to_refund: { label: 'To be refunded' } };

const columnsIn = (money: (amount: number) => string): TableColumn<Bill>[] => [
  { title: 'Payer', width: 160, cell: ({ payer }) => payer.name },
  { title: 'No.', width: 70, yields: 1, cell: ({ number }) => String(number) },
  { title: 'For', width: 210, yields: 3, cell: ({ title }) => title },
  { title: 'Due by', width: 116, yields: 2, cell: ({ dueOn }) => formatDay(dueOn) },
  { title: 'Total', width: 100, isFigure: true, cell: ({ amount }) => money(amount) },
  { title: 'Balance', width: 100, isFigure: true, cell: ({ balance }) => (balance ? money(balance) : '–') },
  { title: 'Status', width: 116, cell: ({ status }) => <StatusPill {...STATUSES[status]} /> },
];

export function PaymentsScreen() {
  return useCommunity().can(payments.record) ? (
    <Bills />
  ) : (
    <Screen title="All payments">
      <NoAccess />
    </Screen>
  );
}

function Bills() {
  const { path, money, can } = useCommunity();
  const [filter, change] = useAddressState(BillFilter);
  const list = useList(payments.list, filter);
  const chapters = useRead(payments.choices, {}).data?.chapters ?? [];
  const ticked = useSelection(filter, Infinity);
  useLive(BILLS_TOPIC, [payments.list, books.strays]);
  const hrefOf = ({ id }: Bill) => path('admin', 'payments', id);

  return (
    <Screen
      title="All payments"
      width="full"
      fill
      back={useBackTo('admin')}
      menu={<ExportButton operation={payments.export} filter={filter} name="Bills" />}
      actions={
        <>
          <RemindButton selection={ticked.count > 0 ? ticked.selection : { filter }} onDone={ticked.clear} />
          <Button kind="primary" icon={Plus} label="Raise a bill" href={path('admin', 'payments', 'new')} />
        </>
      }
    >
      <BulkProgress />
      {can(books.strays) && <Strays />}
      <Toolbar
        search={
          <SearchField label="Search by name or number" value={filter.q} onChange={(q) => change({ q })} />
        }
      >
        <FilterChip
          label="Status"
          options={labelledOptions(STATUS_FILTERS)}
          value={filter.status}
          onChange={(status) => change({ status })}
        />
        <FilterChip
          label="Purpose"
          options={labelledOptions(PURPOSES)}
          value={filter.purpose}
          onChange={(purpose) => change({ purpose })}
        />
        {chapters.length > 0 && (
          <FilterChip
            label="Chapter"
            options={namedOptions(chapters)}
            value={filter.chapterId}
            onChange={(chapterId) => change({ chapterId })}
          />
        )}
        <PeriodChip label="Issued" value={filter} onChange={change} />
      </Toolbar>
      <DataTable
        label="Bills"
        list={list}
        columns={columnsIn(money)}
        hrefOf={hrefOf}
        selecting={{
          all: { ...ticked.all, label: 'Select every bill that matches' },
          one: ({ id, number }) => ticked.one({ id, name: `bill ${number}` }),
        }}
        empty={
          Object.values(filter).some(Boolean) ? (
            <EmptyState icon={Receipt} title="No bill matches" text="Try fewer words, or remove a filter." />
          ) : (
            <EmptyState
              icon={Receipt}
              title="No bills yet"
              text="Give a plan a price under Renewals, or raise a bill yourself."
            />
          )
        }
        renderItem={(bill) => <BillRow bill={bill} title={bill.payer.name} href={hrefOf(bill)} />}
      />
    </Screen>
  );
}
