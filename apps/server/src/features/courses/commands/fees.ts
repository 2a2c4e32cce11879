import { notify } from '#features/notifications';
import {
  billCancelled,
  billSettled,
  billUnsettled,
  cancelBill,
  findBill,
  raiseBill,
  type BillRow,
} from '#features/payments';
import { job, type Tx } from '#platform';
import type { CourseRow, EnrolmentRow } from '../tables';
import { lockEnrolment, takeStock, updateEnrolment } from './check-completion';

/** The bill that someone must settle before they may learn. Whoever paid, left and came back does not pay again. */
export async function billToSettle(tx: Tx, course: CourseRow, { billId, membershipId }: EnrolmentRow) {
  if (billId) return (await findBill(tx, billId)).state === 'open' ? billId : null;
  if (course.price === 0) return null;
  const lines = [{ description: course.title, price: course.price }];
  return (
    await raiseBill(tx, { membershipId, purpose: 'course', subjectId: course.id, isDigital: true, lines })
  ).id;
}

const forItsEnrolment =
  (follow: (tx: Tx, enrolment: EnrolmentRow, bill: BillRow) => Promise<unknown>) =>
  async (tx: Tx, bill: BillRow) => {
    if (bill.purpose !== 'course' || !bill.subjectId) return;
    const enrolment = await lockEnrolment(tx, { courseId: bill.subjectId, membershipId: bill.membershipId });
    if (enrolment?.billId === bill.id && enrolment.state !== 'completed') await follow(tx, enrolment, bill);
  };

export const followBills = [
  billSettled.handle(
    forItsEnrolment(async (tx, { id, state, courseId, membershipId }, { title }) => {
      if (state !== 'unpaid') return;
      const news = {
        type: 'course.opened',
        title: `${title} is open to you`,
        body: 'You can begin at once.',
      };
      await notify(tx, membershipId, { ...news, path: ['courses', courseId] });
      await takeStock(tx, await updateEnrolment(tx, id, { state: 'learning', lastActiveAt: tx.now }));
    }),
  ),
  billUnsettled.handle(
    forItsEnrolment(
      async (tx, { id, state }) => state === 'learning' && updateEnrolment(tx, id, { state: 'unpaid' }),
    ),
  ),
  billCancelled.handle(
    forItsEnrolment((tx, { id }) => updateEnrolment(tx, id, { state: 'withdrawn', billId: null })),
  ),
];

/** Nobody is left owing for a course that has closed. */
export const cancelUnpaidFees = job(
  'cancel the open bills of an archived course',
  {},
  async (ctx, { courseId }: { courseId: string }) => {
    const unpaid = await ctx.db
      .selectFrom('enrolments')
      .innerJoin('courses', 'courses.id', 'courseId')
      .select('membershipId')
      .where((eb) => eb.and({ courseId, state: 'unpaid', status: 'archived' }))
      .execute();
    for (const { membershipId } of unpaid) {
      await ctx.transaction(async (tx) => {
        const enrolment = await lockEnrolment(tx, { courseId, membershipId });
        if (enrolment) await cancelFeeOwed(tx, enrolment, 'The course has closed');
      });
    }
  },
);

/** Cancelling its bill withdraws the enrolment. */
export async function cancelFeeOwed(tx: Tx, { state, billId }: EnrolmentRow, reason: string) {
  if (state === 'unpaid' && billId) await cancelBill(tx, billId, reason);
}
