import { doorTopic } from '@rollbook/contract/door';
import { eventTopic } from '@rollbook/contract/events';
import type { Input } from '@rollbook/contract/operation';
import { EventPlan, type organizing } from '@rollbook/contract/organizing';
import { checkAwards } from '#features/credits';
import { logActivity } from '#features/members';
import { conflict, invalid, newId, type Member, type Reader, type Tx } from '#platform';
import { mayManage } from '../access';
import { reviewBy, reviewSeats } from '../commands/seats';
import { lockToManage, openToManage } from '../open';
import { callingOff, setTimers, tellingOfMove } from '../rounds';
import { IS_CANCELLED } from '../rules';
import type { EventRow } from '../tables';
import { toInstants } from '../times';

type Key = Record<'id', string>;

const NEW_DRAFT = {
  status: 'draft',
  sequence: 0,
  lastPosition: 0,
  registeredCount: 0,
  waitingCount: 0,
  speakerCount: 0,
  checkedInCount: 0,
} as const;
const TIME_AND_PLACE = ['startsAt', 'endsAt', 'isOnline', 'location', 'joinUrl'] as const;

async function allExist({ db }: Reader, table: 'chapters' | 'categories', ids: string[]) {
  const rows = ids.length > 0 ? await db.selectFrom(table).select('id').where('id', 'in', ids).execute() : [];
  return rows.length === new Set(ids).size;
}

async function checkTickets(ctx: Reader, { tickets, isPublic, earlyUntil }: EventPlan) {
  if (isPublic && !tickets.some(({ forGuests }) => forGuests))
    throw invalid({ tickets: 'A public page needs a ticket that is open to guests.' });
  if (!earlyUntil && tickets.some(({ earlyPrice }) => earlyPrice !== null))
    throw invalid({ earlyUntil: 'Say when the early price ends.' });
  const dearer = tickets.findIndex(({ price, earlyPrice }) => (earlyPrice ?? 0) > price);
  if (dearer >= 0) throw invalid({ [`tickets.${dearer}.earlyPrice`]: 'This is above the usual price.' });
  const categoryIds = tickets.flatMap((kind) => kind.categoryIds);
  if (!(await allExist(ctx, 'categories', categoryIds)))
    throw invalid({ tickets: 'A ticket is for a category that no longer exists.' });
}

async function checkPlan(ctx: Reader, plan: EventPlan) {
  const { timeZone = ctx.community.timeZone, isOnline, chapterId } = plan;
  const times = toInstants(plan, timeZone);
  if (!mayManage(ctx.actor, plan) || !(await allExist(ctx, 'chapters', chapterId ? [chapterId] : [])))
    throw invalid({ chapterId: 'Choose a chapter whose events you run.' });
  if (isOnline && !plan.joinUrl) throw invalid({ joinUrl: 'Enter the link that people join by.' });
  if (!isOnline && !plan.location) throw invalid({ location: 'Say where it takes place.' });
  await checkTickets(ctx, plan);
  await checkAwards(ctx, plan.credits);
  return { ...plan, ...times, ...(isOnline ? { location: '' } : { joinUrl: '' }), timeZone };
}

async function change(tx: Tx, event: EventRow, changes: Partial<Omit<EventRow, 'communityId'>>) {
  await tx.db.updateTable('events').set(changes).where('id', '=', event.id).execute();
  tx.hint(eventTopic(event.id));
  tx.hint(doorTopic(event.id));
  return { ...event, ...changes };
}

const log = (tx: Tx<Member>, action: string, { title }: EventRow) =>
  logActivity(tx, tx.actor.membership.id, action, { detail: title });

async function addDraft({ db }: Tx, plan: EventPlan & { timeZone: string }) {
  const id = newId();
  await db
    .insertInto('events')
    .values({ ...plan, ...NEW_DRAFT, id })
    .execute();
  return { id };
}

export const createEvent = async (tx: Tx<Member>, plan: EventPlan) => addDraft(tx, await checkPlan(tx, plan));

export async function copyEvent(tx: Tx<Member>, { id }: Key) {
  const original = await openToManage(tx, id);
  const title = `Copy of ${original.title}`.slice(0, 150).toWellFormed();
  return addDraft(tx, { ...EventPlan.parse(original), timeZone: original.timeZone, title });
}

export async function updateEvent(tx: Tx<Member>, { id, ...plan }: Input<typeof organizing.update>) {
  const before = await lockToManage(tx, id);
  if (before.status === 'cancelled') throw conflict(IS_CANCELLED);
  const details = await checkPlan(tx, plan);
  const hasMoved =
    before.status === 'published' && TIME_AND_PLACE.some((key) => details[key] !== before[key]);
  const event = await change(tx, before, { ...details, sequence: before.sequence + Number(hasMoved) });
  // Correcting the record of an event that is over is no news.
  if (hasMoved && (tx.now < before.endsAt || tx.now < event.endsAt)) {
    await tellingOfMove.start(tx, event);
    await setTimers(tx, event);
    await log(tx, 'Moved an event', event);
  }
  if (hasMoved && event.startsAt < before.startsAt) await endHoldsByStart(tx, event);
  await reviewSeats(tx, event);
}

async function endHoldsByStart(tx: Tx, event: EventRow) {
  const { id, startsAt } = event;
  await tx.db
    .updateTable('registrations')
    .set({ heldUntil: startsAt })
    .where('eventId', '=', id)
    .where('heldUntil', '>', startsAt)
    .execute();
  await reviewBy(tx, event, startsAt);
}

export async function publishEvent(tx: Tx<Member>, { id }: Key) {
  const draft = await lockToManage(tx, id);
  if (draft.status !== 'draft') throw conflict('Only a draft can be published.');
  if (draft.endsAt <= tx.now) throw conflict('This event is in the past. Change its dates first.');
  await setTimers(tx, await change(tx, draft, { status: 'published' }));
  await log(tx, 'Published an event', draft);
}

export async function deleteDraft(tx: Tx<Member>, { id }: Key) {
  if ((await lockToManage(tx, id)).status !== 'draft') throw conflict('Only a draft can be deleted.');
  await tx.db.deleteFrom('events').where('id', '=', id).execute();
}

export function whyNotCallOff({ status, checkedInCount }: EventRow) {
  if (status !== 'published') return 'Only a published event can be cancelled.';
  return checkedInCount > 0 ? 'People have been checked in. Undo their check-ins first.' : null;
}

export async function cancelEvent(tx: Tx<Member>, { id, reason }: Input<typeof organizing.cancel>) {
  const before = await lockToManage(tx, id);
  const obstacle = whyNotCallOff(before);
  if (obstacle) throw conflict(obstacle);
  const event = await change(tx, before, { status: 'cancelled', sequence: before.sequence + 1 });
  await callingOff.start(tx, event, { note: reason });
  await log(tx, 'Cancelled an event', event);
}
