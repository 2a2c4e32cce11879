import { lockBooks } from '#features/payments';
import { found, prepared, type Member, type Reader, type Tx } from '#platform';
import { allowed, mayManage, maySee } from './access';
import { isPriced } from './rules';
import type { EventRow, RegistrationRow } from './tables';

type Key = Record<'id', string>;

const readEvent = prepared((db, { id }: Key) => db.selectFrom('events').selectAll().where('id', '=', id));
const readTickets = prepared((db, { id }: Key) =>
  db.selectFrom('events').select('tickets').where('id', '=', id),
);
const readLocked = prepared((db, { id }: Key) =>
  db.selectFrom('events').selectAll().where('id', '=', id).forNoKeyUpdate(),
);
const readRegistration = prepared(
  (db, { eventId, membershipId }: Record<'eventId' | 'membershipId', string>) =>
    db
      .selectFrom('registrations')
      .selectAll()
      .where('membershipId', '=', membershipId)
      .where('eventId', '=', eventId),
);

export const findEvent = async (ctx: Reader, id: string) => found((await readEvent(ctx, { id }))[0]);

/** For work that touches no bill. */
export const lockEventAlone = async (tx: Tx, id: string) => found((await readLocked(tx, { id }))[0]);

/**
 * Whoever changes an event or its registrations takes this lock first, so seats are given out one at a time. A payment
 * holds the books when it gets here, so everyone takes the two locks in that order.
 */
export async function lockEvent(tx: Tx, id: string) {
  if ((await readTickets(tx, { id })).some(isPriced)) await lockBooks(tx);
  return lockEventAlone(tx, id);
}

export const registrationOf = async (
  ctx: Reader,
  event: EventRow,
  membershipId: string,
): Promise<RegistrationRow | undefined> =>
  (await readRegistration(ctx, { eventId: event.id, membershipId }))[0];

/** The actor's own registration, if the event is theirs to see. Having one is enough. */
export async function ownRegistration(ctx: Reader<Member>, event: EventRow) {
  const registration = await registrationOf(ctx, event, ctx.actor.membership.id);
  if (!registration) allowed(ctx.actor, maySee, event);
  return registration;
}

export const openToManage = async (ctx: Reader, id: string) =>
  allowed(ctx.actor, mayManage, await findEvent(ctx, id));

export const lockToManage = async (tx: Tx, id: string) =>
  allowed(tx.actor, mayManage, await lockEvent(tx, id));
