import { books } from '@rollbook/contract/books';
import { formatMoney } from '@rollbook/contract/money';
import { useRead, useWrite } from '@/platform/api';
import { Banner, ConfirmButton, formatInstant } from '@/ui';

export function Strays() {
  const { run: dismiss, ...dismissing } = useWrite(books.dismissStray);
  return useRead(books.strays, {}).data?.items.map(({ id, amount, currency, problem, at }) => (
    <Banner
      key={id}
      tone="warn"
      title={`${formatMoney(amount, currency)} arrived by card, and fits no bill`}
      text={`${problem} Look for ${id} (${formatInstant(at)}) at the gateway. Refund it there, or record it against the right bill.`}
    >
      <ConfirmButton
        label="Dealt with"
        question={{
          title: 'Hide this payment?',
          text: 'It is in no figure here unless you have recorded it against a bill.',
        }}
        {...dismissing}
        onPress={() => dismiss({ id })}
      />
    </Banner>
  ));
}
