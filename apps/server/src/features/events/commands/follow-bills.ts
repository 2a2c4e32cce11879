import { billCancelled, billSettled, billUnsettled, type BillRow } from '#features/payments';
import type { Tx } from '#platform';
import { lockEventAlone, registrationOf } from '../open';
import { OWING } from '../rules';
import type { EventRow, RegistrationRow } from '../tables';
import { saveRegistration } from './save-registration';
import { confirmSeat, holdFor, OFFER_HOURS, reviewSeats } from './seats';

const forItsRegistration =
  (follow: (tx: Tx, event: EventRow, registration: RegistrationRow) => Promise<void>) =>
  async (tx: Tx, bill: BillRow) => {
    if (bill.purpose !== 'event' || !bill.subjectId) return;
    const event = await lockEventAlone(tx, bill.subjectId);
    const registration = await registrationOf(tx, event, bill.membershipId);
    if (registration?.billId === bill.id) await follow(tx, event, registration);
  };

export const followBills = [
  billSettled.handle(
    forItsRegistration(async (tx, event, registration) => {
      if (!OWING.includes(registration.status) || event.status === 'cancelled') return;
      await saveRegistration(tx, event, registration, { status: 'registered', heldUntil: null });
      if (!registration.checkedInAt) await confirmSeat(tx, event, registration);
    }),
  ),
  billUnsettled.handle(
    forItsRegistration(async (tx, event, registration) => {
      if (registration.status !== 'registered') return;
      const heldUntil = registration.checkedInAt ? null : await holdFor(tx, event, OFFER_HOURS);
      await saveRegistration(tx, event, registration, { status: 'unpaid', heldUntil });
    }),
  ),
  billCancelled.handle(
    forItsRegistration(async (tx, event, registration) => {
      // Someone who came, and has their money back, still came.
      const status = registration.checkedInAt ? 'registered' : 'cancelled';
      await saveRegistration(tx, event, registration, { status, billId: null, heldUntil: null });
      await reviewSeats(tx, event);
    }),
  ),
];
