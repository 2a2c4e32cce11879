import { toDecimal } from '@rollbook/contract/money';
import { METHOD_NAMES, type Bill } from '@rollbook/contract/payments';
import type { Page } from '@rollbook/contract/schemas';
import { exportTable, numberCell, type Columns } from '#features/members';
import type { Member, Reader } from '#platform';
import { listBills } from './list';
import { listDebts } from './reports/ageing';
import { listMovements } from './reports/takings';

const money = (amount: number, { currency }: Bill) => ({ decimal: toDecimal(amount, currency) });

const payerOf = (row: Bill | { bill: Bill }) => ('bill' in row ? row.bill : row).payer.id;

/** A spreadsheet has no link to the record, and names repeat. */
const withMemberNumbers =
  <Filter, Row extends Bill | { bill: Bill }>(
    list: (ctx: Reader<Member>, filter: Filter) => Promise<Page<Row>>,
  ) =>
  async (ctx: Reader<Member>, filter: Filter) => {
    const { items, next } = await list(ctx, filter);
    const payers = ctx.db
      .selectFrom('memberships')
      .select(['id', 'number'])
      .where('id', 'in', items.map(payerOf));
    const numbers = new Map(
      (items.length > 0 ? await payers.execute() : []).map(({ id, number }) => [id, number]),
    );
    const numbered = items.map((row) =>
      Object.assign(row, { memberNumber: numbers.get(payerOf(row)) ?? null }),
    );
    return { next, items: numbered };
  };

const BILL: Columns<Bill & { memberNumber: string | null }> = {
  Bill: ({ number }) => numberCell(number),
  Payer: ({ payer }) => payer.name,
  'Member number': ({ memberNumber }) => memberNumber,
  For: ({ title }) => title,
  Purpose: ({ purpose }) => purpose,
  Issued: ({ issuedOn }) => ({ day: issuedOn }),
  'Due by': ({ dueOn }) => ({ day: dueOn }),
  Currency: ({ currency }) => currency,
  Total: (bill) => money(bill.amount, bill),
};

export const exportBills = exportTable('Bills', withMemberNumbers(listBills), () => ({
  ...BILL,
  Balance: (bill) => money(bill.balance, bill),
  Status: ({ status }) => status,
}));

/** Each page sorts every debt, so an export takes long ones. */
const listManyDebts: typeof listDebts = (ctx, page) => listDebts(ctx, { ...page, limit: page.limit * 12 });

export const exportDebts = exportTable('Debts', withMemberNumbers(listManyDebts), () => ({
  ...BILL,
  Owed: (debt) => money(debt.owed, debt),
  'Days overdue': ({ daysOverdue }) => numberCell(daysOverdue),
}));

export const exportMovements = exportTable('Receipts', withMemberNumbers(listMovements), () => ({
  Day: ({ on }) => ({ day: on }),
  Method: ({ method }) => METHOD_NAMES[method],
  Reference: ({ reference }) => reference,
  Bill: ({ bill }) => numberCell(bill.number),
  Payer: ({ bill }) => bill.payer.name,
  'Member number': ({ memberNumber }) => memberNumber,
  Currency: ({ bill }) => bill.currency,
  Received: ({ received, bill }) => money(received, bill),
}));
