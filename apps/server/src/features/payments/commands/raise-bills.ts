import { hash } from 'node:crypto';
import { addToDay } from '@rollbook/contract/calendar';
import { sumOf, withTax, type Tax } from '@rollbook/contract/money';
import type { Purpose } from '@rollbook/contract/payments';
import { logActivities } from '#features/members';
import { found, insertAll, newId, prepared, refuseOnHold, type Tx } from '#platform';
import { lockBooks } from '../books';
import { NEVER, openingPosition } from '../position';
import type { BillRow, Letterhead } from '../tables';
import { hintAboutBills, tellPayers } from '../tell';
import { spellMoney } from '../words';

const DAYS_TO_PAY = 14;

export interface BillDraft {
  membershipId: string;
  purpose: Purpose;
  subjectId?: string;
  /** A course or an online event, which the phone apps may not be allowed to sell. */
  isDigital?: boolean;
  /** Together above zero. The first names the bill. */
  lines: { description: string; price: number }[];
  /** Left out, the community's usual tax. */
  tax?: Tax;
  dueOn?: string;
  /** The days that it pays for. */
  covers?: { startsOn: string; endsOn: string | null };
}

/** Nobody raises the bill for what members order for themselves. */
const raiserOf = ({ actor: { membership } }: Tx, { membershipId }: Pick<BillRow, 'membershipId'>) =>
  !membership || (membership.id === membershipId && membership.role === 'member') ? null : membership.id;

export const raiseBill = async (tx: Tx, draft: BillDraft) => found((await raiseBills(tx, [draft]))[0]);

/** Numbers, stores and sends up to a few hundred bills, and gives them in the order of their drafts. */
export async function raiseBills(tx: Tx, drafts: BillDraft[], mailAt = tx.now) {
  const bills = await storeBills(tx, drafts);
  await logActivities(
    tx,
    'Billed',
    bills.map((bill) => ({
      membershipId: bill.membershipId,
      actorId: raiserOf(tx, bill),
      detail: `Bill ${bill.number}, ${spellMoney(bill.total, bill)}`,
    })),
  );
  if (bills.length > 0) await tellPayers(tx, 'bill', bills, mailAt);
  return bills;
}

const readPayers = prepared((db, { ids }: { ids: string[] }) =>
  db.selectFrom('memberships').select(['id', 'name', 'address', 'chapterId']).where('id', 'in', ids),
);
const setLastBill = prepared((db, counter: { lastBill: number }) => db.updateTable('books').set(counter));

export async function storeBills(tx: Tx, drafts: BillDraft[]): Promise<BillRow[]> {
  if (drafts.length === 0) return [];
  const { db, today, community } = tx;
  await refuseOnHold(tx, 'Payments are');
  const books = await lockBooks(tx);
  const letterheadId = await keepLetterhead(tx, books);
  const people = await readPayers(tx, { ids: drafts.map(({ membershipId }) => membershipId) });
  const payers = new Map(people.map((person) => [person.id, person]));
  let usuallyDueOn: string | undefined;

  const bills = drafts.map(({ tax = books.tax, covers, ...draft }, index) => {
    const payer = found(payers.get(draft.membershipId));
    const lines = draft.lines.map(({ description, price }) => ({
      description,
      taxPercent: tax.percent,
      ...withTax(price, tax),
    }));
    return {
      id: newId(),
      number: books.lastBill + index + 1,
      membershipId: payer.id,
      payerName: payer.name,
      payerAddress: payer.address,
      chapterId: payer.chapterId,
      letterheadId,
      purpose: draft.purpose,
      subjectId: draft.subjectId ?? null,
      isDigital: draft.isDigital ?? false,
      title: found(lines[0]).description + (lines.length > 1 ? ` and ${lines.length - 1} more` : ''),
      lines,
      currency: community.currency,
      coversFrom: covers?.startsOn ?? null,
      coversTo: covers?.endsOn ?? null,
      issuedOn: today,
      dueOn: draft.dueOn ?? (usuallyDueOn ??= addToDay(today, { days: DAYS_TO_PAY })),
      ...openingPosition(sumOf(lines, 'total'), sumOf(lines, 'tax')),
      isOverpaid: false,
      lastEntryOn: today,
      clearSince: NEVER,
      remindedAt: null,
    };
  });

  await setLastBill(tx, { lastBill: books.lastBill + bills.length });
  await insertAll(db, 'bills', bills);
  await insertAll(
    db,
    'entries',
    bills.map((bill) => ({
      id: bill.id,
      billId: bill.id,
      kind: 'bill' as const,
      amount: bill.total,
      tax: bill.tax,
      on: today,
      actorId: raiserOf(tx, bill),
    })),
  );
  const rows = bills.map((bill) => Object.assign(bill, { communityId: community.id }));
  hintAboutBills(tx, rows);
  return rows;
}

const addLetterhead = prepared((db, row: { id: string; details: Letterhead }) =>
  db
    .insertInto('letterheads')
    .values(row)
    .onConflict((same) => same.doNothing()),
);

async function keepLetterhead(tx: Tx, { address, taxName, taxNumber }: Omit<Letterhead, 'name'>) {
  const details = { name: tx.community.name, address, taxName, taxNumber };
  const id = hash('sha256', JSON.stringify(details), 'base64url').slice(0, 22);
  await addLetterhead(tx, { id, details });
  return id;
}
