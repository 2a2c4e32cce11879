import type { door, DoorFinding } from '@rollbook/contract/door';
import type { Input } from '@rollbook/contract/operation';
import { readCode } from '#features/cards';
import { isCurrentOn, logActivity, takesPartOn } from '#features/members';
import { conflict, found, prepared, type Member, type Reader, type Tx } from '#platform';
import { allowed, mayKeepDoor, mayManage } from '../access';
import { checkIn } from '../commands/attendance';
import { enter } from '../commands/register';
import { saveRegistration } from '../commands/save-registration';
import { release, reviewSeats, termsOfSeat } from '../commands/seats';
import { attendanceUndone } from '../facts';
import { recordFor } from '../office/by-hand';
import { lockEvent, lockEventAlone, registrationOf } from '../open';
import { hasDoorClosed, hasDoorOpened, hasSeat, IS_CANCELLED, SEATED, ticketAtDoor } from '../rules';
import type { EventRow, RegistrationRow } from '../tables';
import { findByCode } from '../tickets';

export type Outcome = Record<'finding', DoorFinding> & Record<'membershipId', string | null>;

const FINDINGS = {
  registered: 'checked_in',
  unpaid: 'unpaid',
  offered: 'unpaid',
  waitlisted: 'waitlisted',
  cancelled: 'not_registered',
} as const;

const readSuspension = prepared((db, { id }: { id: string }) =>
  db.selectFrom('memberships').select('suspended').where('id', '=', id),
);

/** Those who run an event can put its attendance right at any later time. */
function atTheDoor({ actor, now }: Reader, locked: EventRow) {
  const event = allowed(actor, mayKeepDoor, locked);
  if (event.status === 'cancelled') throw conflict(IS_CANCELLED);
  if (!hasDoorOpened(event, now)) throw conflict('The door opens a day before a published event.');
  if (hasDoorClosed(event, now) && !mayManage(actor, event)) throw conflict('This door has closed.');
  return event;
}

async function identify(ctx: Reader, { code = '', membershipId }: Input<typeof door.check>) {
  const shown: { membershipId: string; eventId?: string; isFresh?: boolean } | null = membershipId
    ? { membershipId }
    : ((await findByCode(ctx, code)) ?? readCode(ctx, code));
  const [record] = shown ? await readSuspension(ctx, { id: shown.membershipId }) : [];
  return shown && record && { ...shown, ...record };
}

export async function checkAtDoor(tx: Tx<Member>, input: Input<typeof door.check>): Promise<Outcome> {
  const event = atTheDoor(tx, await lockEventAlone(tx, input.id));
  const holder = await identify(tx, input);
  if (!holder) return { finding: 'unknown_code', membershipId: null };
  const { membershipId, suspended, eventId = event.id, isFresh = true } = holder;
  if (eventId !== event.id) return { finding: 'other_event', membershipId: null };

  const registration = await registrationOf(tx, event, membershipId);
  if (registration?.checkedInAt) return { finding: 'already_in', membershipId };
  if (suspended) return { finding: 'suspended', membershipId };
  if (registration?.status === 'registered') {
    if (!isFresh) return { finding: 'old_code', membershipId };
    await checkIn(tx, event, registration);
  }
  return { finding: FINDINGS[registration?.status ?? 'cancelled'], membershipId };
}

export async function ticketForWalkIn({ db, today, now }: Reader, event: EventRow, id: string) {
  const member = await db
    .selectFrom('memberships')
    .select(['categoryId', 'chapterId'])
    .where('id', '=', id)
    .where((eb) => eb.or([isCurrentOn(today), takesPartOn(today)]))
    .executeTakeFirst();
  const buyer = member && (event.chapterId === null || event.chapterId === member.chapterId) ? member : null;
  return ticketAtDoor(event, buyer, now);
}

async function seatWalkIn(tx: Tx, event: EventRow, membershipId: string, earlier?: RegistrationRow) {
  if (earlier && SEATED.includes(earlier.status)) return earlier;
  if (!hasSeat(event)) throw conflict('Every seat is taken. The organizer can add seats, or free one.');
  if (earlier?.status === 'waitlisted')
    return saveRegistration(tx, event, earlier, await termsOfSeat(tx, event, earlier, 'unpaid'));
  const { name: ticket, price } = await ticketForWalkIn(tx, event, membershipId);
  return enter(tx, event, earlier, { membershipId, ticket, price, isWalkIn: true }, { waits: false });
}

export async function admit(tx: Tx<Member>, { id, ...newcomer }: Input<typeof door.admit>): Promise<Outcome> {
  const event = atTheDoor(tx, await lockEvent(tx, id));
  const membershipId = await recordFor(tx, newcomer);
  const earlier = await registrationOf(tx, event, membershipId);
  if (earlier?.checkedInAt) return { finding: 'already_in', membershipId };
  await checkIn(tx, event, await seatWalkIn(tx, event, membershipId, earlier));
  await logActivity(tx, membershipId, 'Let in at the door', { detail: event.title });
  return { finding: 'checked_in', membershipId };
}

/** Had they not come, they would have neither a seat nor a bill by now. A seat that is paid for stays. */
const restsOnCheckIn = ({ endsAt }: EventRow, { status, isWalkIn, billId }: RegistrationRow, now: string) =>
  status === 'unpaid' ? isWalkIn || now >= endsAt : isWalkIn && !billId;

export async function undoCheckIn(tx: Tx<Member>, { id, membershipId }: Input<typeof door.undo>) {
  const event = atTheDoor(tx, await lockEvent(tx, id));
  const registration = found(await registrationOf(tx, event, membershipId));
  if (!registration.checkedInAt) return;
  const absent = await saveRegistration(tx, event, registration, { checkedInAt: null, isCredited: false });
  if (restsOnCheckIn(event, absent, tx.now)) {
    await release(tx, event, absent, 'Check-in undone');
    await reviewSeats(tx, event);
  }
  await attendanceUndone.publish(tx, { eventId: id, membershipId });
  await logActivity(tx, membershipId, 'Check-in undone', { detail: event.title });
}
