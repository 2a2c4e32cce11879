import { addToDay } from '@rollbook/contract/calendar';
import { savePlan } from '#features/dues';
import { raiseBill } from '#features/payments';
import { billRenewals } from '../../src/features/dues/commands/renew';
import { saveSettings } from '../../src/features/payments/books';
import { connectGateway } from '../../src/features/payments/cards/gateway';
import type { Runtime } from '../../src/platform/runtime';
import { keysFor } from '../stand-ins/gateways/till';
import { billThePast } from './past-money';
import type { Demo } from './roll';
import { visitsTo } from './visit';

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

  await (
    await office(0)
  ).transaction(async (tx) => {
    await billThePast(tx, crowd);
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
