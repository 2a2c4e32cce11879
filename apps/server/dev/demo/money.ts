import { addToDay } from '@rollbook/contract/calendar';
import { savePlan } from '#features/dues';
import { raiseBill } from '#features/payments';
import { found } from '#platform';
import { billRenewals } from '../../src/features/dues/commands/renew';
import { planIn, plansOf } from '../../src/features/dues/plans';
import { spellTerm } from '../../src/features/dues/quote';
import { saveSettings } from '../../src/features/payments/books';
import { connectGateway } from '../../src/features/payments/cards/gateway';
import { post } from '../../src/features/payments/commands/post';
import type { Runtime } from '../../src/platform/runtime';
import { keysFor } from '../stand-ins/gateways/till';
import type { Demo } from './roll';
import { visitsTo } from './visit';

const METHODS = ['transfer', 'transfer', 'cheque', 'transfer', 'cash'] as const;

export async function seedMoney({ ctx, categories, people, crowd }: Demo, runtime: Runtime) {
  const office = (daysAgo: number) => visitsTo(ctx, runtime)(people.staff.userId, daysAgo);
  await (
    await office(500)
  ).transaction(async (tx) => {
    await saveSettings(tx, {
      address: '14 Viaduct Row\nLondon SE1 9ZZ',
      taxName: 'VAT',
      taxNumber: 'GB 000 0000 00',
      tax: { percent: 20, included: true },
      howToPay: 'By bank transfer to sort code 00-00-00, account 12345678.',
    });
    await savePlan(tx, { categoryId: categories.chartered, price: 18_000, joiningFee: 4000 });
    await savePlan(tx, { categoryId: categories.fellow, price: 26_000 });
    await savePlan(tx, { categoryId: categories.student, price: 2500 });
    await connectGateway(tx, { name: 'stripe', ...keysFor('demo') });
  });

  const plans = await plansOf(ctx);
  const terms = await ctx.db
    .selectFrom('terms')
    .selectAll()
    .where('endsOn', '<', '3000')
    .orderBy('startsOn')
    .execute();
  for (const [index, term] of terms.entries()) {
    const { category, price, tax } = planIn(plans, term.categoryId);
    if (!price) continue;
    const daysAgo = (Date.parse(ctx.today) - Date.parse(term.startsOn)) / 86_400_000;
    await (
      await office(daysAgo)
    ).transaction(async (tx) => {
      const lines = [{ description: `${category} dues, ${spellTerm(term)}`, price }];
      const bill = await raiseBill(tx, {
        membershipId: term.membershipId,
        purpose: 'dues',
        lines,
        tax,
        covers: term,
      });
      const fate = crowd.includes(term.membershipId) ? index % 23 : 0;
      const paid = { 5: 0, 9: price / 2, 14: 0 }[fate] ?? price;
      const method = found(METHODS[index % METHODS.length]);
      if (paid > 0) await post(tx, bill, 'receipt', paid, { method, reference: `IBE ${4100 + index}` });
      if (fate === 14) await post(tx, bill, 'waiver', price, { reason: 'Hardship, agreed by the council' });
    });
  }

  await (
    await office(0)
  ).transaction(async (tx) => {
    // All that is history, and was mailed long ago.
    await tx.db.deleteFrom('jobs').where('name', 'in', ['mail a bill', 'mail a receipt']).execute();
    const ending = tx.db
      .selectFrom('memberships')
      .selectAll()
      .where('id', 'in', crowd)
      .where('departure', 'is', null);
    const soon = addToDay(tx.today, { days: 10 });
    await billRenewals(
      tx,
      await ending.where('graceEndsOn', '>=', tx.today).where('expiresOn', '<', soon).execute(),
    );
    const lines = [
      { description: 'Annual dinner, two places', price: 13_000 },
      { description: 'Wine for the table', price: 3600 },
    ];
    await raiseBill(tx, { membershipId: people.colleague.id, purpose: 'other', lines });
  });
}
