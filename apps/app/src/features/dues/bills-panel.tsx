import { dues } from '@rollbook/contract/dues';
import { BILLS_TOPIC, payments } from '@rollbook/contract/payments';
import type { Named } from '@rollbook/contract/schemas';
import { BillRow } from '@/features/payments/bill-row';
import { BillOneForm } from '@/features/payments/office/bill-form';
import { useList, useLive, useRead, useWrite } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { ConfirmButton, QueryView, Row, RowsCard, Section, SheetButton, ShowMore } from '@/ui';
import { describeTerm } from './words';

/** On a member's record, for those whose finance duty covers them. */
export function BillsPanel({ person: { id, name } }: { person: Named }) {
  const { path, can, money } = useCommunity();
  const enabled = can(dues.renewalOf);
  const list = useList(payments.list, { membershipId: id, limit: 5 }, { enabled });
  const next = useRead(dues.renewalOf, { id }, { enabled }).data;
  const { run: renew, ...renewing } = useWrite(dues.renewFor);
  useLive(enabled ? BILLS_TOPIC : null, [payments.list, dues.renewalOf]);
  if (!next) return null;

  const { renewal } = next;
  return (
    <Section title="Payments">
      {list.data?.length ? (
        <RowsCard>
          {list.data.map((bill) => (
            <BillRow key={bill.id} bill={bill} href={path('admin', 'payments', bill.id)} />
          ))}
        </RowsCard>
      ) : null}
      <ShowMore list={list} />
      <Row wrap gap={8}>
        {renewal && !renewal.billId && (
          <ConfirmButton
            label={renewal.amount > 0 ? 'Bill the next term' : 'Renew for free'}
            question={{
              title: `Renew ${name}?`,
              text: `${describeTerm(renewal)}, for ${money(renewal.amount)}.`,
            }}
            {...renewing}
            onPress={() => renew({ id })}
          />
        )}
        <SheetButton label="Raise a bill">{(close) => <NewBill id={id} close={close} />}</SheetButton>
      </Row>
    </Section>
  );
}

function NewBill({ id, close }: { id: string; close: () => void }) {
  return (
    <QueryView query={useRead(payments.choices, {})}>
      {(choices) => <BillOneForm membershipId={id} choices={choices} onDone={close} />}
    </QueryView>
  );
}
