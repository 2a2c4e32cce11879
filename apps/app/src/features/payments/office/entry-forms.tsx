import { METHOD_NAMES, OfflineMethod, payments, type BillDetail } from '@rollbook/contract/payments';
import { useForm } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { Banner, Columns, DateField, Field, Form, formatDay, MoneyField, Select, Text } from '@/ui';
import type { Entry } from '../bill-parts';

interface Props {
  bill: BillDetail;
  close: () => void;
}

const METHODS = OfflineMethod.options.map((value) => ({ value, label: METHOD_NAMES[value] }));
const REASON = { label: 'Reason', hint: 'Only the office sees it.' };

export function PaymentForm({
  bill: { id, balance, currency, issuedOn },
  today,
  close,
}: Props & { today: string }) {
  const { money } = useCommunity();
  const form = useForm(payments.record, {
    initial: { id, amount: balance > 0 ? balance : undefined, method: 'transfer', on: today },
    done: 'The payment is recorded.',
    onDone: close,
  });
  const left = balance - form.values.amount;
  return (
    <Form form={form} submitLabel="Record">
      <MoneyField label="Amount" currency={currency} {...form.field('amount')} />
      <Columns minWidth={150}>
        <Select label="Paid by" options={METHODS} {...form.field('method')} />
        <DateField label="Received on" {...form.field('on')} />
      </Columns>
      <Field label="Reference" hint="Such as the cheque’s number." {...form.field('reference')} />
      {(form.values.on || today) < issuedOn && (
        <Banner tone="warn" text={`That day is before the bill was issued, on ${formatDay(issuedOn)}.`} />
      )}
      {form.values.amount > 0 && left > 0 && (
        <Banner tone="neutral" text={`This leaves ${money(left)} to pay.`} />
      )}
      {form.values.amount > 0 && left < 0 && (
        <Banner tone="warn" text={`This is more than is owed. ${money(-left)} will be shown for refund.`} />
      )}
    </Form>
  );
}

export function WaiveForm({ bill: { id, balance, payer }, close }: Props) {
  const { money } = useCommunity();
  const form = useForm(payments.waive, { initial: { id }, done: 'The bill is waived.', onDone: close });
  return (
    <Form form={form} submitLabel={`Waive ${money(balance)}`}>
      <Text>{`${payer.name} gets what the bill is for, and pays no more. This cannot be undone.`}</Text>
      <Field {...REASON} {...form.field('reason')} />
    </Form>
  );
}

export function CreditForm({ bill: { id, currency }, creditable, close }: Props & { creditable: number }) {
  const form = useForm(payments.credit, {
    initial: { id, amount: creditable },
    done: 'The credit note is issued.',
    onDone: close,
  });
  return (
    <Form form={form} submitLabel={form.values.amount === creditable ? 'Cancel the bill' : 'Issue'}>
      <Text>
        A credit note lowers the bill, and cannot be undone. One for the whole amount cancels it, and takes
        back what it bought. Anything overpaid is then shown for refund.
      </Text>
      <MoneyField label="Amount" currency={currency} {...form.field('amount')} />
      <Field {...REASON} {...form.field('reason')} />
    </Form>
  );
}

function effectOfRefund({ balance, office }: BillDetail, amount: number) {
  if (balance > 0) return 'It is then owed again.';
  if (amount <= -balance) return 'The bill stays as it is.';
  return amount + balance >= (office?.creditable ?? 0)
    ? 'The bill is cancelled, and what it bought is taken back.'
    : 'The bill stays paid, with a credit note for the difference.';
}

export function RefundForm({ bill, entry, close }: Props & { entry: Entry }) {
  const isCard = entry.method === 'card';
  const amount = bill.balance < 0 ? Math.min(-bill.balance, entry.refundable) : entry.refundable;
  const paidBack = !isCard && { method: OfflineMethod.safeParse(entry.method).data, on: bill.office?.today };
  const form = useForm(payments.refund, {
    initial: { id: bill.id, entryId: entry.id, amount, ...paidBack },
    done: isCard ? 'The refund is sent to the gateway.' : 'The refund is recorded.',
    onDone: close,
  });
  const how = isCard ? 'The money goes back to the card.' : 'Pay the money back yourself; this records it.';
  return (
    <Form form={form} submitLabel={isCard ? 'Refund to the card' : 'Record the refund'}>
      <MoneyField label="Amount" currency={bill.currency} {...form.field('amount')} />
      {!isCard && (
        <Columns minWidth={150}>
          <Select label="Paid back by" options={METHODS} {...form.field('method')} />
          <DateField label="Paid back on" {...form.field('on')} />
        </Columns>
      )}
      <Field {...REASON} {...form.field('reason')} />
      {!isCard && <Field label="Reference" optional {...form.field('reference')} />}
      <Banner tone="neutral" text={`${how} ${effectOfRefund(bill, form.values.amount)}`} />
    </Form>
  );
}

export function ReverseForm({ bill: { id }, entry, close }: Props & { entry: Entry }) {
  const form = useForm(payments.reverse, {
    initial: { id, entryId: entry.id },
    done: 'The payment is reversed.',
    onDone: close,
  });
  return (
    <Form form={form} submitLabel="Reverse the payment" submitKind="solidDanger">
      <Text>
        For a payment that was recorded by mistake, or a cheque that bounced. The amount is owed again.
      </Text>
      <Field {...REASON} {...form.field('reason')} />
    </Form>
  );
}
