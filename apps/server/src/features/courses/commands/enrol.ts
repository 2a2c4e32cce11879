import type { courses } from '@rollbook/contract/courses';
import type { Input } from '@rollbook/contract/operation';
import type { teaching } from '@rollbook/contract/teaching';
import { hintAbout, isCurrentOn, logActivities, logActivity, takesPartOn } from '#features/members';
import { notify } from '#features/notifications';
import { requireVerified } from '#features/verification';
import { conflict, forbidden, found, invalid, newId, type Member, type Tx } from '#platform';
import { ENROLLED } from '../access';
import { checkNotArchived, openCourse, openToTeach } from '../open';
import type { CourseRow } from '../tables';
import { lockEnrolment, takeStock, updateEnrolment, type LearnerInCourse } from './check-completion';
import { billToSettle, cancelFeeOwed } from './fees';

/** Someone who was never in the course gets a row like that of one who has left it, so that there is one to lock. */
async function lockPlace(tx: Tx, learner: LearnerInCourse) {
  const noProgress = { completedLessonIds: [], stepsDone: 0, stepsTotal: 0, waiting: 0 };
  await tx.db
    .insertInto('enrolments')
    .values({
      ...learner,
      ...noProgress,
      id: newId(),
      state: 'withdrawn',
      enrolledAt: tx.now,
      lastActiveAt: tx.now,
    })
    .onConflict((existing) => existing.doNothing())
    .execute();
  return found(await lockEnrolment(tx, learner));
}

export async function enrol(tx: Tx<Member>, { id: courseId, termsId }: Input<typeof courses.enrol>) {
  await requireVerified(tx);
  const course = checkNotArchived(await openCourse(tx, courseId));
  const membershipId = tx.actor.membership.id;
  const place = await lockPlace(tx, { courseId, membershipId });
  if (place.state === 'unpaid') return { billId: place.billId };
  if (ENROLLED.includes(place.state)) return { billId: null };
  if (!course.can.enrol) throw forbidden('This course is not open to you.');
  if (termsId && termsId !== course.termsId)
    throw conflict('The terms have changed since you opened them. Read them again.');

  const billId = place.state === 'invited' ? null : await billToSettle(tx, course, place);
  const enrolment = await updateEnrolment(tx, place.id, {
    state: billId ? 'unpaid' : 'learning',
    billId: billId ?? place.billId,
    termsId: course.termsId,
    termsAcceptedAt: tx.now,
    lastActiveAt: tx.now,
  });
  await logActivity(tx, membershipId, 'Enrolled in a course', { detail: course.title });
  await takeStock(tx, enrolment);
  return { billId };
}

export async function enrolByHand(tx: Tx<Member>, { courseId, membershipIds }: Input<typeof teaching.enrol>) {
  const course = checkNotArchived(await openToTeach(tx, courseId));
  if (course.status === 'draft') throw conflict('Publish the course before you enrol anyone.');
  if (course.price > 0 && membershipIds.includes(tx.actor.membership.id))
    throw invalid({ membershipIds: 'Only a colleague can give you a free place.' });
  const people = await tx.db
    .selectFrom('memberships')
    .select('id')
    .where('id', 'in', membershipIds)
    .where((eb) => eb.or([isCurrentOn(tx.today), takesPartOn(tx.today)]))
    .orderBy('id')
    .execute();
  if (people.length < new Set(membershipIds).size)
    throw invalid({ membershipIds: 'Only current members, faculty and staff can be enrolled.' });

  const enrolled: string[] = [];
  for (const { id: membershipId } of people) {
    const place = await lockPlace(tx, { courseId, membershipId });
    if (place.state !== 'withdrawn' && place.state !== 'unpaid') continue;
    await cancelFeeOwed(tx, place, 'Given a free place');
    // Someone who was waiting to pay has accepted the terms already.
    const state = place.state === 'unpaid' ? 'learning' : 'invited';
    await takeStock(tx, await updateEnrolment(tx, place.id, { state, billId: null, lastActiveAt: tx.now }));
    hintAbout(tx, membershipId);
    enrolled.push(membershipId);
  }
  await logActivities(
    tx,
    'Given a place in a course',
    enrolled.map((membershipId) => ({ membershipId, detail: course.title })),
  );
  await notify(tx, enrolled, {
    type: 'course.enrolled',
    title: `You have a place in ${course.title}`,
    body: 'Open the course to begin.',
    path: ['courses', courseId],
    byMail: true,
  });
  return { enrolled: enrolled.length };
}

async function takeOff(tx: Tx, course: CourseRow, membershipId: string) {
  const enrolment = found(await lockEnrolment(tx, { courseId: checkNotArchived(course).id, membershipId }));
  const { id, state } = enrolment;
  if (state === 'completed') throw conflict('A completed course stays on the record.');
  if (state === 'withdrawn') return;
  await cancelFeeOwed(tx, enrolment, 'Left the course');
  await updateEnrolment(tx, id, { state: 'withdrawn' });
  await logActivity(tx, membershipId, 'Left a course', { detail: course.title });
  hintAbout(tx, membershipId);
}

export const leaveCourse = async (tx: Tx<Member>, { id }: { id: string }) =>
  takeOff(tx, await openCourse(tx, id), tx.actor.membership.id);

export const withdrawLearner = async (tx: Tx<Member>, { courseId, membershipId }: LearnerInCourse) =>
  takeOff(tx, await openToTeach(tx, courseId), membershipId);
