import { DOCUMENTS } from '@rollbook/contract/files';
import { storeFile } from '#features/files';
import { isCurrentOn } from '#features/members';
import { found, later, type Context, type Member } from '#platform';
import { scheduleClass, setRecording } from '../../src/features/courses/builder/save-class';
import { archiveCourse, createCourse, publishCourse } from '../../src/features/courses/builder/save-course';
import { addLesson, attachFile } from '../../src/features/courses/builder/save-lesson';
import { enrol } from '../../src/features/courses/commands/enrol';
import { finishLesson } from '../../src/features/courses/commands/study';
import { rateCourse } from '../../src/features/courses/ratings';
import type { Runtime } from '../../src/platform/runtime';
import { storeClip } from '../clips/store';
import { drawPdf } from '../pictures';
import { CATALOGUE, REVIEWS, type SampleCourse } from './course-catalogue';
import { seedCoursework } from './coursework';
import type { Demo } from './roll';
import { visitsTo } from './visit';

type Built = Awaited<ReturnType<typeof build>>;

async function build(
  teacher: Context<Member>,
  thisHour: string,
  { lessons, classes = [], ...details }: SampleCourse,
) {
  const kind = details.title === CATALOGUE.ethics.title ? 'Ethics' : 'Technical';
  const kinds = await teacher.db.selectFrom('creditKinds').select('id').where('name', '=', kind).execute();
  const credits = kinds.map(({ id }) => ({ kindId: id, hours: lessons.length }));
  const { id: courseId } = await teacher.transaction((tx) => createCourse(tx, details));
  await teacher.transaction(({ db }) =>
    db.updateTable('courses').set({ credits }).where('id', '=', courseId).execute(),
  );
  const lessonIds = [];
  for (const { opensInDays, ...lesson } of lessons) {
    const accessibleFrom = opensInDays ? later(thisHour, { days: opensInDays }) : null;
    const videoId = lesson.type === 'video' ? await storeClip(teacher, {}) : undefined;
    const { id } = await teacher.transaction((tx) =>
      addLesson(tx, { ...lesson, courseId, accessibleFrom, videoId }),
    );
    lessonIds.push(id);
    if (lesson.type !== 'file') continue;
    const file = await storeFile(teacher, `${lesson.title}.pdf`, drawPdf(details.title, lesson.title), {
      kinds: DOCUMENTS,
    });
    await teacher.transaction((tx) => attachFile(tx, { courseId, id }, file));
  }
  for (const { title, startsInHours, hours } of classes) {
    const startsAt = later(thisHour, { hours: startsInHours });
    const meeting = {
      courseId,
      title,
      startsAt,
      endsAt: later(startsAt, { hours }),
      joinUrl: 'https://example.org/meet',
    };
    const { id } = await teacher.transaction((tx) => scheduleClass(tx, meeting));
    const videoId = startsInHours < 0 ? await storeClip(teacher, { mode: 2 }) : null;
    await teacher.transaction((tx) => setRecording(tx, { courseId, id, videoId }));
  }
  await teacher.transaction((tx) => publishCourse(tx, { courseId }));
  return { courseId, lessonIds };
}

const study = (learner: Context<Member>, { courseId, lessonIds }: Built, lessons = lessonIds.length) =>
  learner.transaction(async (tx) => {
    await enrol(tx, { id: courseId, acceptTerms: true });
    for (const id of lessonIds.slice(0, lessons)) await finishLesson(tx, { courseId, id });
  });

export async function seedCourses({ ctx, people, crowd }: Demo, runtime: Runtime) {
  const visit = visitsTo(ctx, runtime);
  const teacher = await visit(people.faculty.userId, 3);
  const thisHour = ctx.now.replace(/:.*/, ':00:00.000Z');
  const offer = (course: SampleCourse) => build(teacher, thisHour, course);

  const old = await offer(CATALOGUE.temporaryWorks);
  await study(await visit(people.member.userId, 300), old);
  await teacher.transaction((tx) => archiveCourse(tx, old));
  await offer(CATALOGUE.mentoring);
  await offer(CATALOGUE.dynamics);
  const [ethics, inspection] = [await offer(CATALOGUE.ethics), await offer(CATALOGUE.inspection)];
  await study(await visit(people.member.userId, 20), ethics);
  await study(await visit(people.member.userId, 2), inspection, 2);
  await teacher.transaction((tx) => createCourse(tx, { title: 'Assessing masonry arches' }));

  const others = await ctx.db
    .selectFrom('memberships')
    .select('id')
    .where('id', 'in', crowd.slice(0, 30))
    .where('id', 'not in', ctx.db.selectFrom('verifications').select('membershipId'))
    .where(isCurrentOn(ctx.today))
    .execute();
  const learners = [];
  for (const [index, { id }] of others.entries()) {
    // They have no accounts, so each borrows a member's visit.
    const borrowed = await visit(people.colleague.userId, (index * 7) % 19);
    const learner = borrowed.as({ ...borrowed.actor, membership: { ...borrowed.actor.membership, id } });
    learners.push(learner);
    await study(learner, inspection, index % 5);
    if (index % 2 === 1) continue;
    await study(learner, ethics);
    if (index / 2 < REVIEWS.length)
      await learner.transaction((tx) =>
        rateCourse(tx, { id: ethics.courseId, ...found(REVIEWS[index / 2]) }),
      );
  }
  await seedCoursework(teacher, inspection.courseId, await visit(people.member.userId, 1), learners.slice(1));
}
