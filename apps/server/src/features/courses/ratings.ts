import type { courses } from '@rollbook/contract/courses';
import type { Input } from '@rollbook/contract/operation';
import { presentPerson, selectPeople } from '#features/members';
import { checkMaySay } from '#features/moderation';
import {
  forbidden,
  found,
  newId,
  prepared,
  readNewestFirst,
  rowLimit,
  type Member,
  type Reader,
  type Tx,
} from '#platform';
import { lockEnrolment } from './commands/check-completion';
import type { PartOfCourse } from './lessons';
import { openCourse, openToLearn } from './open';

const readRating = prepared((db, key: { courseId: string; membershipId: string }) =>
  db
    .selectFrom('ratings')
    .select(['id', 'stars', 'comment'])
    .where('courseId', '=', key.courseId)
    .where('membershipId', '=', key.membershipId),
);

export const ratingBy = async (ctx: Reader, courseId: string, membershipId: string) =>
  (await readRating(ctx, { courseId, membershipId }))[0];

const readReviews = prepared(
  (db, { courseId, before, limit }: { courseId: string; before: string; limit: number }) =>
    selectPeople(db)
      .innerJoin('ratings', 'ratings.membershipId', 'memberships.id')
      .select(['ratings.id', 'stars', 'comment', 'at'])
      .where('courseId', '=', courseId)
      .where('ratings.id', '<', before)
      .orderBy('ratings.id', 'desc')
      .limit(rowLimit(limit)),
);

export async function listReviews(ctx: Reader<Member>, { courseId, ...page }: Input<typeof courses.reviews>) {
  await openCourse(ctx, courseId);
  const { items, next } = await readNewestFirst(page, 'id', (range) =>
    readReviews(ctx, { ...range, courseId }),
  );
  return { items: items.map((row) => ({ ...row, author: presentPerson(ctx, row) })), next };
}

export async function rateCourse(tx: Tx<Member>, { id: courseId, ...rating }: Input<typeof courses.rate>) {
  if (!(await openToLearn(tx, courseId)).can.rate)
    throw forbidden('You can rate a course once you have completed it.');
  if (rating.comment) await checkMaySay(tx, { comment: rating.comment });
  const membershipId = tx.actor.membership.id;
  await lockEnrolment(tx, { courseId, membershipId });
  const before = await ratingBy(tx, courseId, membershipId);
  await tx.db
    .insertInto('ratings')
    .values({ ...rating, id: newId(), courseId, membershipId, at: tx.now })
    .onConflict((existing) =>
      existing
        .columns(['communityId', 'membershipId', 'courseId'])
        .doUpdateSet({ ...rating, id: newId(), at: tx.now }),
    )
    .execute();
  await tx.db
    .updateTable('courses')
    .set((eb) => ({
      ratingCount: eb('ratingCount', '+', before ? 0 : 1),
      ratingSum: eb('ratingSum', '+', rating.stars - (before?.stars ?? 0)),
    }))
    .where('id', '=', courseId)
    .execute();
}

export async function removeReview({ db }: Tx, { courseId, id }: PartOfCourse) {
  const review = db.updateTable('ratings').where((eb) => eb.and({ courseId, id }));
  found(await review.set({ comment: '' }).returning('id').executeTakeFirst());
}
