import { ENTRY_NAMES } from '@rollbook/contract/payments';
import { logActivity } from '#features/members';
import { found, newId, notFound, refuseOnHold, type Member, type Tx } from '#platform';
import { handles } from '../access';
import { lockBooks } from '../books';
import { billCancelled, billSettled, billUnsettled } from '../facts';
import { isSettled, move, NEVER, type Movement } from '../position';
import { findBill } from '../queries';
import type { BillRow, EntryRow } from '../tables';
import { hintAboutBills, tellOfEntry } from '../tell';
import { spellMoney } from '../words';

export async function lockBill(tx: Tx, id: string) {
  await lockBooks(tx);
  return findBill(tx, id);
}

/** A bill outside the actor's chapters is not there. */
export async function lockHandledBill(tx: Tx<Member>, id: string) {
  const bill = await lockBill(tx, id);
  if (!handles(tx.actor, bill)) throw notFound();
  return bill;
}

export type Particulars = Partial<
  Pick<EntryRow, 'on' | 'method' | 'reference' | 'reason' | 'receiptId' | 'actorId'>
>;

/** The one way in which a locked bill's balance changes. */
export async function post(tx: Tx, before: BillRow, kind: Movement, amount: number, given: Particulars) {
  const moved = move(before, kind, amount);
  const entry = await tx.db
    .insertInto('entries')
    .values({
      id: newId(),
      billId: before.id,
      kind,
      on: tx.today,
      actorId: tx.actor.membership?.id ?? null,
      ...given,
      ...moved.entry,
      ...(kind === 'credit' && { reference: await nextCreditNote(tx) }),
    })
    .returningAll()
    .executeTakeFirstOrThrow();

  const { balance } = moved.position;
  const lastEntryOn = entry.on > before.lastEntryOn ? entry.on : before.lastEntryOn;
  const changes = {
    ...moved.position,
    isOverpaid: balance < 0,
    lastEntryOn,
    clearSince: balance > 0 ? NEVER : lastEntryOn,
  };
  await tx.db.updateTable('bills').set(changes).where('id', '=', before.id).execute();
  const bill = { ...before, ...changes };

  await logActivity(tx, bill.membershipId, ENTRY_NAMES[kind], {
    detail: `Bill ${bill.number}, ${spellMoney(amount, bill)}`,
  });
  hintAboutBills(tx, [bill]);
  await tellOfEntry(tx, bill, entry);
  if (isSettled(bill) !== isSettled(before))
    await (isSettled(bill) ? billSettled : billUnsettled).publish(tx, bill);
  if (bill.state === 'cancelled' && before.state !== 'cancelled') await billCancelled.publish(tx, bill);
  return { bill, entry };
}

async function nextCreditNote(tx: Tx) {
  await refuseOnHold(tx, 'Changes to bills are');
  const row = await tx.db
    .updateTable('books')
    .set((eb) => ({ lastCreditNote: eb('lastCreditNote', '+', 1) }))
    .returning('lastCreditNote')
    .executeTakeFirst();
  return `CN-${found(row).lastCreditNote}`;
}
