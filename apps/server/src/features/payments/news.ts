import { spellDay } from '#features/members';
import type { BillRow, EntryRow } from './tables';
import { spellMoney } from './words';

// What a payer is told. The notification and the mail use the same words.

export type Occasion = 'bill' | 'reminder';

export function newsOfBill(today: string, occasion: Occasion, bill: BillRow) {
  const when = `${bill.dueOn < today ? 'was due on' : 'is due by'} ${spellDay(bill.dueOn)}`;
  return {
    title: `${occasion === 'bill' ? 'Your bill' : 'Reminder'}: ${bill.title}`,
    body: `${spellMoney(bill.balance, bill)} ${when}.`,
  };
}

export function newsOfEntry(bill: BillRow, { kind, amount }: EntryRow) {
  const [sum, name] = [spellMoney(Math.abs(amount), bill), `bill ${bill.number} (${bill.title})`];
  const rest = bill.balance > 0 ? ` ${spellMoney(bill.balance, bill)} is still to pay.` : '';
  switch (kind) {
    case 'receipt':
      return { title: `We have your payment of ${sum}`, body: `Thank you. It went to ${name}.${rest}` };
    case 'reversal':
      return { title: 'A payment was recorded by mistake', body: `We have taken ${sum} off ${name}.${rest}` };
    case 'waiver':
      return { title: 'Your bill is waived', body: `There is nothing more to pay on ${name}.` };
    case 'refund':
      return { title: `${sum} is on its way back to you`, body: `You paid it for ${name}.${rest}` };
    case 'credit':
      return bill.state === 'cancelled'
        ? { title: 'Your bill is cancelled', body: `There is nothing to pay on ${name}.` }
        : { title: `A credit note for ${sum}`, body: `It lowers ${name}.${rest}` };
    default:
      return undefined;
  }
}
