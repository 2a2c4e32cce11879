import type { MoneySettings } from '@rollbook/contract/books';
import { NO_TAX } from '@rollbook/contract/money';
import { logActivity, spellDay } from '#features/members';
import { invalid, isOwner, prepared, type Member, type Reader, type Tx } from '#platform';

const DEFAULTS: MoneySettings = {
  address: '',
  taxName: 'Tax',
  taxNumber: '',
  tax: NO_TAX,
  howToPay: '',
  basis: 'cash',
  xeroTaxRate: 'Tax Exempt',
  accounts: {
    dues: { code: '4000', name: 'Membership dues' },
    course: { code: '4100', name: 'Course income' },
    event: { code: '4200', name: 'Event income' },
    other: { code: '4900', name: 'Other income' },
    card: { code: '1210', name: 'Card clearing' },
    bank: { code: '1220', name: 'Bank clearing' },
    cash: { code: '1230', name: 'Cash in hand' },
    receivable: { code: '1100', name: 'Owed by members' },
    tax: { code: '2200', name: 'Tax collected' },
  },
};
const UNOPENED = { settings: {}, lastBill: 0, lastCreditNote: 0, closedThrough: null, gateway: null };

const readBooks = prepared((db) => db.selectFrom('books').selectAll());
const readLocked = prepared((db) => db.selectFrom('books').selectAll().forNoKeyUpdate());

const withSettings = <Row extends { settings: Partial<MoneySettings> }>(row: Row) =>
  Object.assign({}, DEFAULTS, row.settings, row);

export async function getBooks(ctx: Reader) {
  const [row = UNOPENED] = await readBooks(ctx, {});
  return withSettings(row);
}

/**
 * Whoever writes anything about money takes this lock before reading it. So a community's bills and entries are made
 * one at a time: numbers have no gaps, and nothing slips into a period that is being closed.
 */
export async function lockBooks(tx: Tx): ReturnType<typeof getBooks> {
  const [row] = await readLocked(tx, {});
  if (row) return withSettings(row);
  await tx.db
    .insertInto('books')
    .values(UNOPENED)
    .onConflict((opened) => opened.doNothing())
    .execute();
  return lockBooks(tx);
}

/** After a restore, skips the numbers that were used since the backup. */
export async function continueNumbersFrom(tx: Tx, next: { nextBill: number; nextCreditNote: number }) {
  const books = await lockBooks(tx);
  const lastBill = Math.max(books.lastBill, next.nextBill - 1);
  const lastCreditNote = Math.max(books.lastCreditNote, next.nextCreditNote - 1);
  await tx.db.updateTable('books').set({ lastBill, lastCreditNote }).execute();
}

export async function checkDayIsOpen(tx: Tx, on: string) {
  const { closedThrough } = await lockBooks(tx);
  if (on > tx.today) throw invalid({ on: 'Choose today or an earlier day.' });
  if (closedThrough && on <= closedThrough)
    throw invalid({ on: `The books are closed through ${spellDay(closedThrough)}. Choose a later day.` });
}

export async function saveSettings(tx: Tx, changes: Partial<MoneySettings>) {
  const { settings } = await lockBooks(tx);
  await tx.db
    .updateTable('books')
    .set({ settings: { ...settings, ...changes } })
    .execute();
}

export async function closeBooks(tx: Tx<Member>, { through }: { through: string }) {
  const { closedThrough } = await lockBooks(tx);
  if (through >= tx.today) throw invalid({ through: 'Choose a day that has ended.' });
  const isReopening = closedThrough !== null && through < closedThrough;
  if (isReopening && !isOwner(tx.actor))
    throw invalid({
      through: `The books are closed through ${spellDay(closedThrough)}. Only an owner can open them again.`,
    });
  await tx.db.updateTable('books').set({ closedThrough: through }).execute();
  await logActivity(tx, tx.actor.membership.id, isReopening ? 'Reopened the books' : 'Closed the books', {
    detail: `Closed through ${spellDay(through)}`,
  });
}
