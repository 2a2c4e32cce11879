import { books } from '@rollbook/contract/books';
import { payments } from '@rollbook/contract/payments';
import { raiseBills } from '#features/payments';
import { newId } from '#platform';
import { recordStray } from '../../../src/features/payments/cards/strays';
import { post } from '../../../src/features/payments/commands/post';
import { billFor, payOffline } from '../../paying';
import { ON_RECORD } from '../personas';

const OFFICE = ['owner', 'finance'];
const HANDLERS = [...OFFICE, 'officer'];

const oneOff = { lines: [{ description: 'Dinner', price: 2500 }], dueOn: '2999-01-01' };
const period = () => ({ from: '2020-01-01', to: '2999-01-01' });
const today = ({ guild }) => ({ on: guild.context().today });
const selection = ({ colleague }) => ({ selection: { ids: [colleague.id] } });
const ownBill = ({ billId }) => ({ id: billId });

/** Only those who will succeed use a bill up. */
const isOffice = (world, caller) => OFFICE.some((persona) => world[persona] === caller);
const aBill = async (world, caller) => ({
  id: isOffice(world, caller) ? await billFor(world.guild, await world.guild.record()) : world.billId,
  amount: 100,
  reason: 'Why',
  reference: '000123',
});

async function aReceipt(world, caller) {
  const bill = await aBill(world, caller);
  return {
    ...bill,
    entryId: isOffice(world, caller) ? await payOffline(world.guild, bill.id) : world.receiptId,
  };
}

const keys = ({ server }) => server.gateways.openAccount('razorpay', 'cases', []);

export const cases = [
  { operation: payments.list, allowed: ['owner', ...ON_RECORD] },
  { operation: payments.mine, allowed: ON_RECORD },
  { operation: payments.get, allowed: ['member', ...OFFICE], input: ownBill },
  { operation: payments.pdf, allowed: ['member', ...OFFICE], input: ownBill },

  { operation: payments.export, allowed: HANDLERS },
  { operation: payments.choices, allowed: HANDLERS },
  { operation: payments.payers, allowed: HANDLERS, input: () => ({ q: 'person' }) },
  { operation: payments.countPayers, allowed: HANDLERS, input: selection },
  {
    operation: payments.raise,
    allowed: OFFICE,
    input: ({ colleague }) => ({ ...oneOff, membershipId: colleague.id }),
  },
  {
    operation: payments.raiseMany,
    allowed: HANDLERS,
    input: (world) => ({ ...oneOff, ...selection(world) }),
  },
  { operation: payments.countReminders, allowed: HANDLERS, input: () => ({ selection: { filter: {} } }) },
  {
    operation: payments.remindMany,
    allowed: HANDLERS,
    input: ({ billId }) => ({ selection: { ids: [billId] } }),
  },
  ...[payments.record, payments.remind, payments.waive, payments.credit].map((operation) => ({
    operation,
    allowed: OFFICE,
    input: aBill,
  })),
  { operation: payments.refund, allowed: OFFICE, input: aReceipt },
  { operation: payments.reverse, allowed: OFFICE, input: aReceipt },

  ...[
    { operation: books.settings },
    { operation: books.saveSettings, input: () => ({ taxName: 'VAT' }) },
    { operation: books.connectGateway, input: keys },
    { operation: books.checkGateway, input: (world) => world.owner.call(books.connectGateway, keys(world)) },
    { operation: books.disconnectGateway },
    { operation: books.close, input: () => ({ through: '2020-01-01' }) },
    { operation: books.ageing, input: today },
    { operation: books.debts, input: today },
    { operation: books.takings, input: period },
    { operation: books.movements, input: period },
    { operation: books.journal, input: () => ({ ...period(), format: 'xero' }) },
    { operation: books.exportDebts, input: today },
    { operation: books.exportMovements, input: period },
    { operation: books.strays },
    {
      operation: books.dismissStray,
      async input({ guild }) {
        const id = newId();
        await guild.transaction((tx) => recordStray(tx, id, { amount: 100, currency: 'USD' }, 'Unknown'));
        return { id };
      },
    },
  ].map((entry) => ({ ...entry, allowed: OFFICE })),
];

async function addPartPaidBills({ guild, member }, count, description, reason) {
  const draft = { membershipId: member.id, purpose: 'other', lines: [{ description, price: 5000 }] };
  return guild.transaction(async (tx) => {
    let last;
    for (const bill of await raiseBills(tx, Array(count).fill(draft)))
      last = await post(tx, bill, 'receipt', 1000, { method: 'cash', reference: 'Till', reason });
    return { billId: last.bill.id, receiptId: last.entry.id };
  });
}

export async function seed(world) {
  const [description, reason] = [world.secret('bill', ['member', ...OFFICE]), world.secret('reason', OFFICE)];
  Object.assign(world, await addPartPaidBills(world, 1, description, reason));
}

export const grow = (world, rows) => addPartPaidBills(world, rows, 'Dinner');
