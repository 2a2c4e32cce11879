import { Account, books, type BookSettings } from '@rollbook/contract/books';
import { addToDay } from '@rollbook/contract/calendar';
import Download from 'lucide-react-native/icons/download';
import ListTree from 'lucide-react-native/icons/list-tree';
import Lock from 'lucide-react-native/icons/lock';
import { useDownload, useForm } from '@/platform/api';
import {
  Button,
  Card,
  Columns,
  DateField,
  Field,
  Form,
  formatDay,
  labelledOptions,
  ListRow,
  PeriodChip,
  RadioGroup,
  Row,
  RowsCard,
  SheetButton,
  Text,
} from '@/ui';
import type { PeriodProps } from './takings';

const BASES = {
  cash: { label: 'Cash basis', hint: 'Income counts on the day the money arrives.' },
  accrual: { label: 'Accrual basis', hint: 'Income counts on the day it is billed.' },
};

const ACCOUNTS: Record<Account, string> = {
  dues: 'Dues',
  course: 'Courses',
  event: 'Events',
  other: 'Other income',
  card: 'Cards',
  bank: 'Bank and cheques',
  cash: 'Cash',
  tax: 'Tax',
  receivable: 'Owed to you',
};

export function Journal({ settings, period, onChange }: PeriodProps & { settings: BookSettings }) {
  const name = `Journal ${period.from} to ${period.to}.csv`;
  const { closedThrough, basis } = settings;
  return (
    <>
      <Card>
        <Text>Every entry of a period in double entry, with the dates that each line pays for.</Text>
        <Row wrap gap={8}>
          <PeriodChip label="Period" value={period} onChange={onChange} />
          <Button
            icon={Download}
            label="CSV for QuickBooks"
            {...useDownload(books.journal, { ...period, format: 'quickbooks' }, name)}
          />
          <Button
            icon={Download}
            label="CSV for Xero"
            {...useDownload(books.journal, { ...period, format: 'xero' }, name)}
          />
        </Row>
      </Card>
      <RowsCard>
        <ListRow
          icon={Lock}
          title={closedThrough ? `Closed through ${formatDay(closedThrough)}` : 'No period is closed'}
          subtitle="Close a period once it is exported, and its figures never change."
          actions={
            <SheetButton kind="quiet" label="Close" aria-label="Close a period" title="Close a period">
              {(close) => <ClosingForm today={settings.today} close={close} />}
            </SheetButton>
          }
        />
        <ListRow
          icon={ListTree}
          title="Accounts"
          subtitle={`${BASES[basis].label}. ${BASES[basis].hint}`}
          actions={
            <SheetButton kind="quiet" label="Edit" aria-label="Edit the accounts" title="Accounts">
              {(close) => <AccountsForm settings={settings} close={close} />}
            </SheetButton>
          }
        />
      </RowsCard>
    </>
  );
}

function ClosingForm({ today, close }: { today: string; close: () => void }) {
  const through = addToDay(`${today.slice(0, 7)}-01`, { days: -1 });
  const form = useForm(books.close, { initial: { through }, done: 'The period is closed.', onDone: close });
  return (
    <Form form={form} submitLabel="Close the books">
      <DateField
        label="Through"
        hint="Later corrections are dated after this day. Only an owner can move it back."
        {...form.field('through')}
      />
    </Form>
  );
}

function AccountsForm({
  settings: { basis, accounts, xeroTaxRate },
  close,
}: {
  settings: BookSettings;
  close: () => void;
}) {
  const form = useForm(books.saveSettings, {
    initial: { basis, accounts, xeroTaxRate },
    done: 'Saved.',
    onDone: close,
  });
  return (
    <Form form={form} submitLabel="Save">
      <RadioGroup label="Basis" hideLabel options={labelledOptions(BASES)} {...form.field('basis')} />
      <Text variant="small" color="muted">
        Xero goes by an account’s code, and QuickBooks by its name.
      </Text>
      {Account.options.map((account) => (
        <Columns key={account} minWidth={140}>
          <Field
            label={`${ACCOUNTS[account]}: code`}
            kind="verbatim"
            {...form.field(`accounts.${account}.code`)}
          />
          <Field label={`${ACCOUNTS[account]}: name`} {...form.field(`accounts.${account}.name`)} />
        </Columns>
      ))}
      <Field
        label="Xero’s name for no tax"
        hint="Tax has a line of its own, so Xero must add none."
        {...form.field('xeroTaxRate')}
      />
    </Form>
  );
}
