import { NOT_COMPLETED, payments, type BillDetail } from '@rollbook/contract/payments';
import { useLocalSearchParams } from 'expo-router';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useEffect } from 'react';
import { forgetOutdated, refresh, useRead } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { useIsOnline } from '@/platform/connection';
import { isFromAppStore, leaveToPay } from '@/platform/device/checkout';
import { Banner, Button, Card, QueryView, Screen, Section, Skeleton, Text } from '@/ui';
import { BillFace, History } from './bill-parts';

export function BillScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { path } = useCommunity();
  // Someone back from the checkout must not see the bill as it was before they paid.
  const query = useRead(payments.get, { id }, { waitForNews: true });
  return (
    <Screen title={`Bill ${query.data?.number ?? ''}`} back={path('payments')} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<Skeleton blocks={[220, 120]} />}>
        {(bill) => (
          <>
            {bill.checkout === 'not_completed' && (
              <Banner tone="warn" title={NOT_COMPLETED} text="The bill is still due. You can try again." />
            )}
            {bill.checkout === 'processing' && (
              <Banner
                title="Your payment is on its way"
                text="You will get a receipt once your bank confirms it."
              />
            )}
            {(bill.status === 'paid' || bill.status === 'waived') && <Settled bill={bill} />}
            <BillFace bill={bill} />
            {bill.balance > 0 && <WaysToPay bill={bill} />}
            <History bill={bill} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

/** The checkout returns here, so this leads on to what was bought. */
function Settled({ bill: { status, purpose, subjectId } }: { bill: BillDetail }) {
  const { path } = useCommunity();
  const isOnline = useIsOnline();
  // What was saved before the payment would ask for it again, for as long as a poor connection takes to answer.
  useEffect(() => {
    const bought = { id: subjectId };
    if (isOnline)
      forgetOutdated({
        'home.get': {},
        'dues.renewal': {},
        'payments.mine': {},
        'courses.get': bought,
        'events.get': bought,
      });
  }, [isOnline, subjectId]);

  const onward = {
    dues: { label: 'Go to Home', href: path() },
    course: subjectId && { label: 'Open the course', href: path('courses', subjectId) },
    event: subjectId && { label: 'Open the event', href: path('events', subjectId) },
    other: null,
  }[purpose];
  return (
    <Banner tone="good" title={status === 'paid' ? 'Paid. Thank you.' : 'There is nothing more to pay.'}>
      {onward ? <Button {...onward} /> : null}
    </Banner>
  );
}

function WaysToPay({ bill: { payUrl, howToPay, isDigital, number, checkout } }: { bill: BillDetail }) {
  const { community } = useCommunity();
  const isOnline = useIsOnline();
  if (isDigital && isFromAppStore && !community.sellsDigitalInApps)
    return <Banner tone="neutral" text="This bill cannot be paid in the app." />;
  const otherWays = howToPay || (!payUrl && !checkout && `Ask the office of ${community.name} how to pay.`);
  return (
    <>
      {payUrl ? (
        <Button
          kind="primary"
          icon={CreditCard}
          label="Pay by card"
          disabledBecause={!isOnline && 'Paying needs a connection.'}
          onPress={() => void leaveToPay(payUrl).then(() => refresh())}
        />
      ) : null}
      {otherWays ? (
        <Section title={payUrl ? 'Other ways to pay' : 'How to pay'}>
          <Card>
            <Text selectable>{`${otherWays}\nPlease quote bill ${number}.`}</Text>
          </Card>
        </Section>
      ) : null}
    </>
  );
}
