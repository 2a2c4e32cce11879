import { found, wholeList, type CheckoutReport, type Reader, type Tx } from '#platform';
import { tellFinance } from '../tell';

export async function recordStray(tx: Tx, checkoutRef: string, report: CheckoutReport, problem: string) {
  const { amount, currency } = report;
  const isNew = await tx.db
    .insertInto('strayPayments')
    .values({ id: report.paymentRef ?? checkoutRef, amount, currency, problem, dismissed: false, at: tx.now })
    .onConflict((known) => known.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (isNew) await tellFinance(tx, undefined, { title: 'A card payment fits no bill', body: problem });
}

export const listStrays = async ({ db }: Reader) =>
  wholeList(
    await db.selectFrom('strayPayments').selectAll().where('dismissed', '=', false).orderBy('at').execute(),
  );

export async function dismissStray({ db }: Tx, { id }: { id: string }) {
  const dismissing = db.updateTable('strayPayments').set({ dismissed: true }).where('id', '=', id);
  found(await dismissing.returning('id').executeTakeFirst());
}
