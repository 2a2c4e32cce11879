import { BILLS_TOPIC, payments, type BillDetail } from '@rollbook/contract/payments';
import { useLocalSearchParams } from 'expo-router';
import { useLive, useRead, useWrite } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import {
  Banner,
  Button,
  Card,
  copyText,
  formatInstant,
  ListRow,
  QueryView,
  RowsCard,
  Screen,
  SheetButton,
  Skeleton,
  Text,
  WithAside,
} from '@/ui';
import { BillFace, History } from '../bill-parts';
import { CreditForm, PaymentForm, RefundForm, ReverseForm, WaiveForm } from './entry-forms';

export function OfficeBillScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { path, money } = useCommunity();
  const query = useRead(payments.get, { id });
  useLive(BILLS_TOPIC, [payments.get]);
  return (
    <Screen
      title={`Bill ${query.data?.number ?? ''}`}
      width="page"
      back={path('admin', 'payments')}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<Skeleton blocks={[220, 120]} />}>
        {(bill) => (
          <WithAside
            head={<BillFace bill={bill} />}
            action={bill.office && <Actions bill={bill} office={bill.office} />}
            aside={bill.office && <Links bill={bill} />}
          >
            {bill.refundsUnderWay > 0 && (
              <Banner
                text={`A refund of ${money(bill.refundsUnderWay)} is with the gateway. It shows here once it is made.`}
              />
            )}
            <History
              bill={bill}
              actionsFor={(entry) => (
                <>
                  {entry.refundable > 0 && (
                    <SheetButton label="Refund">
                      {(close) => <RefundForm {...{ bill, entry, close }} />}
                    </SheetButton>
                  )}
                  {entry.canReverse && (
                    <SheetButton label="Reverse" title="Reverse this payment">
                      {(close) => <ReverseForm {...{ bill, entry, close }} />}
                    </SheetButton>
                  )}
                </>
              )}
            />
          </WithAside>
        )}
      </QueryView>
    </Screen>
  );
}

function Actions({ bill, office }: { bill: BillDetail; office: NonNullable<BillDetail['office']> }) {
  const { run: remind, ...reminding } = useWrite(payments.remind, { done: 'The reminder is sent.' });
  const { whyNot, today, creditable } = office;
  return (
    <Card gap={8}>
      <SheetButton kind={bill.balance > 0 ? 'primary' : 'secondary'} label="Record a payment">
        {(close) => <PaymentForm {...{ bill, today, close }} />}
      </SheetButton>
      <Button
        label="Send a reminder"
        {...reminding}
        disabledBecause={whyNot.remind ?? reminding.disabledBecause}
        onPress={() => remind({ id: bill.id })}
      />
      {bill.balance > 0 && (
        <SheetButton label="Waive" title="Waive this bill" disabledBecause={whyNot.waive}>
          {(close) => <WaiveForm {...{ bill, close }} />}
        </SheetButton>
      )}
      {creditable > 0 && (
        <SheetButton label="Credit or cancel" title="Issue a credit note" disabledBecause={whyNot.credit}>
          {(close) => <CreditForm {...{ bill, creditable, close }} />}
        </SheetButton>
      )}
      {bill.remindedAt && bill.balance > 0 ? (
        <Text variant="small" color="muted">{`Last reminded ${formatInstant(bill.remindedAt)}`}</Text>
      ) : null}
    </Card>
  );
}

function Links({ bill: { payer, payUrl } }: { bill: BillDetail }) {
  const { path, can } = useCommunity();
  return (
    <RowsCard>
      <ListRow
        title="Their other bills"
        href={`${path('admin', 'payments')}?q=${encodeURIComponent(payer.name)}`}
      />
      {can({ id: 'records.get' }) && (
        <ListRow title="Their record" href={path('admin', 'members', payer.id)} />
      )}
      {payUrl ? (
        <ListRow
          title="Copy the link to pay"
          subtitle="It needs no sign-in."
          onPress={() => void copyText('link', payUrl)}
        />
      ) : null}
    </RowsCard>
  );
}
