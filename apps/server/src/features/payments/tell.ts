import { memberTopics } from '@rollbook/contract/members';
import { BILLS_TOPIC } from '@rollbook/contract/payments';
import { holdersOf } from '#features/members';
import { notify } from '#features/notifications';
import { groupBy, type Tx } from '#platform';
import { mailBill, mailEntry } from './mail';
import { newsOfBill, newsOfEntry, type Occasion } from './news';
import type { BillRow, EntryRow } from './tables';

export function hintAboutBills(tx: Tx, bills: BillRow[]) {
  tx.hint(BILLS_TOPIC);
  for (const { membershipId } of bills) tx.hint(memberTopics.member(membershipId));
}

export async function tellPayers(tx: Tx, occasion: Occasion, bills: BillRow[], mailAt: string) {
  // Those whose bills read alike are told together, and land on their list of bills.
  const alike = groupBy(bills, ({ title, balance, dueOn }) => [title, balance, dueOn].join());
  for (const group of alike.values())
    await notify(
      tx,
      group.map(({ membershipId }) => membershipId),
      {
        type: `payment.${occasion}`,
        ...newsOfBill(tx.today, occasion, group[0]),
        path: group.length > 1 ? ['payments'] : ['payments', group[0].id],
      },
    );
  if (await tx.mail.isSetUp(tx))
    await mailBill.enqueueAll(
      tx,
      bills.map(({ id }) => ({ id, occasion })),
      mailAt,
    );
}

export async function tellOfEntry(tx: Tx, bill: BillRow, entry: EntryRow) {
  const news = newsOfEntry(bill, entry);
  if (!news) return;
  await notify(tx, bill.membershipId, {
    type: `payment.${entry.kind}`,
    ...news,
    path: ['payments', bill.id],
  });
  if (await tx.mail.isSetUp(tx)) await mailEntry.enqueue(tx, { id: bill.id, entryId: entry.id });
}

/** For money that needs a person's attention. */
export async function tellFinance(tx: Tx, bill: BillRow | undefined, news: { title: string; body: string }) {
  await notify(tx, await holdersOf(tx, 'finance', bill?.chapterId ?? null), {
    type: 'payment.problem',
    ...news,
    path: bill ? ['admin', 'payments', bill.id] : ['admin', 'payments'],
    byMail: true,
  });
  tx.hint(BILLS_TOPIC);
}
