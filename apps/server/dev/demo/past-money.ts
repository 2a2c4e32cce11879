import { addToDay } from '@rollbook/contract/calendar';
import type { BillDraft } from '#features/payments';
import { found, type Tx } from '#platform';
import { planIn, plansOf } from '../../src/features/dues/plans';
import { spellTerm } from '../../src/features/dues/quote';
import { post } from '../../src/features/payments/commands/post';
import { postRefund } from '../../src/features/payments/commands/post-refund';
import { raiseBill } from '../../src/features/payments/commands/raise-bills';
import { seededRandom } from '../large/random';
import { PAST_DAYS } from './past-roll';
import { backOn } from './visit';

const METHODS = ['transfer', 'transfer', 'cheque', 'transfer', 'cash'] as const;

/** What is sold each year, over the `days` that lead up to `daysAgo`. */
const SALES = [
  { purpose: 'event', description: 'Bridges conference', price: 24_000, daysAgo: 230, days: 70, buyers: 22 },
  { purpose: 'event', description: 'Annual dinner', price: 6500, daysAgo: 50, days: 30, buyers: 12 },
  { purpose: 'course', description: 'Inspectors’ school', price: 18_000, daysAgo: 5, days: 350, buyers: 16 },
  { purpose: 'other', description: 'Notice in the journal', price: 30_000, daysAgo: 5, days: 350, buyers: 7 },
] as const;

/** A bill for every term, and three years of other sales, with what became of each. */
export async function billThePast(tx: Tx, crowd: string[]) {
  const random = seededRandom(11);
  const plans = await plansOf(tx);
  const drafts: (BillDraft & { day: string })[] = [];
  for (const term of await tx.db.selectFrom('terms').selectAll().where('endsOn', '<', '3000').execute()) {
    const { category, price, tax } = planIn(plans, term.categoryId);
    if (!price) continue;
    const lines = [{ description: `${category} dues, ${spellTerm(term)}`, price }];
    drafts.push({
      day: term.startsOn,
      membershipId: term.membershipId,
      purpose: 'dues',
      lines,
      tax,
      covers: term,
    });
  }
  for (const { purpose, description, price, daysAgo, days, buyers } of SALES)
    for (let years = 0; years * 365 < PAST_DAYS; years++)
      for (let sold = years * 2; sold < buyers; sold++) {
        const day = addToDay(tx.today, { years: -years, days: -daysAgo - random.below(days) });
        drafts.push({ day, membershipId: random.pick(crowd), purpose, lines: [{ description, price }] });
      }

  const aYearAgo = addToDay(tx.today, { years: -1 });
  for (const [index, { day, ...draft }] of drafts.sort((a, b) => a.day.localeCompare(b.day)).entries()) {
    const bill = await raiseBill(backOn(tx, day), draft);
    const isCrowd = crowd.includes(bill.membershipId);
    const paidOn = addToDay(day, { days: random.popular([0, 3, 9, 14, 25, 40]) });
    const then = backOn(tx, isCrowd && paidOn <= tx.today ? paidOn : day);
    const fate = isCrowd && bill.purpose === 'dues' && day > aYearAgo ? index % 23 : 0;
    const paid = { 5: 0, 9: bill.total / 2, 14: 0 }[fate] ?? bill.total;
    const payment = { method: found(METHODS[index % METHODS.length]), reference: `IBE ${4100 + index}` };
    if (fate === 14)
      await post(then, bill, 'waiver', bill.total, { reason: 'Hardship, agreed by the council' });
    if (paid === 0) continue;
    const receipt = await post(then, bill, 'receipt', paid, payment);
    if (bill.purpose === 'event' && random.chance(0.12))
      await postRefund(then, receipt.bill, paid, {
        ...payment,
        receiptId: receipt.entry.id,
        reason: 'Could not come',
      });
  }
}
