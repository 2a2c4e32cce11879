import type { BillSelection } from '@rollbook/contract/payments';
import { getsMessages, loadMember, logActivities } from '#features/members';
import { conflict, job, rowLimit, type Db, type Member, type Reader, type Tx } from '#platform';
import { handlesBills, lastReminderAllowed, whyNot } from '../access';
import { lockBooks } from '../books';
import { selectBills } from '../list';
import { hintAboutBills, tellPayers } from '../tell';
import { lockHandledBill } from './post';

const BATCH = 200;

const everyBill = (db: Db) => db.selectFrom('bills');

const remindable = (bills: ReturnType<typeof everyBill>, now: string) =>
  bills
    .where('bills.state', '=', 'open')
    .where((eb) => eb('remindedAt', 'is', null).or('remindedAt', '<=', lastReminderAllowed(now)))
    .where((eb) =>
      eb.exists(
        eb
          .selectFrom('memberships')
          .select('memberships.id')
          .whereRef('memberships.id', '=', 'bills.membershipId')
          .where(getsMessages),
      ),
    );

/** The one way to send reminders, by hand or not. It passes over bills that can have none now, and counts the rest. */
export async function sendReminders(tx: Tx, ids: string[], mailAt = tx.now) {
  if (ids.length === 0) return 0;
  await lockBooks(tx);
  const bills = await remindable(everyBill(tx.db).where('id', 'in', ids), tx.now)
    .selectAll()
    .execute();
  if (bills.length === 0) return 0;
  await tx.db
    .updateTable('bills')
    .set({ remindedAt: tx.now })
    .where(
      'id',
      'in',
      bills.map(({ id }) => id),
    )
    .execute();
  await logActivities(
    tx,
    'Reminded',
    bills.map(({ membershipId, number }) => ({ membershipId, detail: `Bill ${number}` })),
  );
  hintAboutBills(tx, bills);
  await tellPayers(tx, 'reminder', bills, mailAt);
  return bills.length;
}

export async function remindOne(tx: Tx<Member>, { id }: { id: string }) {
  const obstacle = whyNot(tx.actor, await lockHandledBill(tx, id), tx.now).remind;
  if (obstacle) throw conflict(obstacle);
  if ((await sendReminders(tx, [id])) === 0)
    throw conflict('This person has left the roll, and gets no more messages.');
}

async function selectRemindable(ctx: Reader<Member>, selection: BillSelection) {
  let { bills } = await selectBills(ctx, 'filter' in selection ? selection.filter : {});
  if ('ids' in selection) bills = bills.where('bills.id', 'in', selection.ids);
  else if (selection.except?.length) bills = bills.where('bills.id', 'not in', selection.except);
  return { bills: remindable(bills, ctx.now) };
}

export async function countReminders(ctx: Reader<Member>, { selection }: { selection: BillSelection }) {
  const { bills } = await selectRemindable(ctx, selection);
  return bills.select(ctx.db.fn.countAll<number>().as('count')).executeTakeFirstOrThrow();
}

interface Round {
  selection: BillSelection;
  starterId: string;
  /** It goes from the newest bill down, and has dealt with all from this number up. */
  below: number;
}

export async function remindMany(tx: Tx<Member>, { selection }: { selection: BillSelection }) {
  const below = (await lockBooks(tx)).lastBill + 1;
  await remindingMany.enqueue(tx, { selection, starterId: tx.actor.membership.id, below });
}

export const remindingMany = job('remind many', {}, async (ctx, round: Round): Promise<void> => {
  const starter = await loadMember(ctx, round.starterId);
  if (!starter || !handlesBills(starter)) return;
  const { bills } = await selectRemindable(ctx.as(starter), round.selection);
  const batch = await bills
    .select(['id', 'number'])
    .where('number', '<', round.below)
    .orderBy('number', 'desc')
    .limit(rowLimit(BATCH))
    .execute();
  const last = batch.at(-1);
  if (!last) return;
  await ctx.as(starter).transaction(async (tx) => {
    await sendReminders(
      tx,
      batch.map(({ id }) => id),
    );
    await remindingMany.enqueue(tx, { ...round, below: last.number });
  });
});
