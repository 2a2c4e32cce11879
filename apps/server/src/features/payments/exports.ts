import { toDecimal } from '@rollbook/contract/money';
import { METHOD_NAMES, type Bill } from '@rollbook/contract/payments';
import { exportTable, type Columns } from '#features/members';
import { listBills } from './list';
import { listDebts } from './reports/ageing';
import { listMovements } from './reports/takings';

const money = (amount: number, { currency }: Bill) => ({ decimal: toDecimal(amount, currency) });

const BILL: Columns<Bill> = {
  Bill: ({ number }) => ({ decimal: String(number) }),
  Payer: ({ payer }) => payer.name,
  For: ({ title }) => title,
  Purpose: ({ purpose }) => purpose,
  Issued: ({ issuedOn }) => ({ day: issuedOn }),
  'Due by': ({ dueOn }) => ({ day: dueOn }),
  Currency: ({ currency }) => currency,
  Total: (bill) => money(bill.amount, bill),
};

export const exportBills = exportTable('Bills', listBills, () => ({
  ...BILL,
  Balance: (bill) => money(bill.balance, bill),
  Status: ({ status }) => status,
}));

export const exportDebts = exportTable('Debts', listDebts, () => ({
  ...BILL,
  Owed: (debt) => money(debt.owed, debt),
  'Days overdue': ({ daysOverdue }) => ({ decimal: String(daysOverdue) }),
}));

export const exportMovements = exportTable('Receipts', listMovements, () => ({
  Day: ({ on }) => ({ day: on }),
  Method: ({ method }) => METHOD_NAMES[method],
  Reference: ({ reference }) => reference,
  Bill: ({ bill }) => ({ decimal: String(bill.number) }),
  Payer: ({ bill }) => bill.payer.name,
  Currency: ({ bill }) => bill.currency,
  Received: ({ received, bill }) => money(received, bill),
}));
