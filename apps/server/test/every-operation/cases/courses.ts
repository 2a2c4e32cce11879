import { courses } from '@rollbook/contract/courses';
import { teaching } from '@rollbook/contract/teaching';
import { videoFiles } from '@rollbook/contract/video-files';
import { later } from '#platform';
import { drawPdf, times } from '#test';
import { finishLessons, publishCourse, uploadVideo } from '../../learning';
import { TAKING_PART } from '../personas';

const RUNNING = ['owner', 'learning'];
const TEACHERS = ['faculty', ...RUNNING];
const READERS = ['member', ...TEACHERS];

/** Most worlds never come to these cases, so each course is made when it is first needed. */
const lazily = (name, make) => (world) => (world[name] ??= make(world));

const classOn = ({ guild }) => ({
  title: 'Workshop',
  startsAt: later(guild.context().now, { days: 3 }),
  endsAt: later(guild.context().now, { days: 4 }),
  joinUrl: 'https://meet.example.org/room',
});

/** `faculty` teaches it, and `member` learns in it. */
const running = lazily('runningCourse', async (world) => {
  const { faculty, member, secret } = world;
  const accessibleFrom = classOn(world).startsAt;
  const videoId = await uploadVideo(faculty);
  const course = await publishCourse(faculty, {
    learners: [member],
    lessons: [
      { title: 'Open', text: secret('lesson', READERS) },
      { title: 'Locked', type: 'video', videoId, accessibleFrom, text: secret('locked', TEACHERS) },
    ],
  });
  const joinUrl = `https://meet.example.org/${secret('room', READERS)}`;
  const liveClass = await faculty.call(teaching.addClass, { ...course, ...classOn(world), joinUrl });
  return { ...course, lockedVideoId: videoId, classId: liveClass.id };
});

const completed = lazily('completedCourse', async ({ faculty, member, secret }) => {
  const course = await publishCourse(faculty, { learners: [member] });
  await finishLessons(member, course);
  await member.call(courses.rate, { ...course, stars: 4, comment: secret('review', TAKING_PART) });
  return course;
});

const spare = lazily('spareCourse', ({ faculty }) =>
  publishCourse(faculty, { lessons: [{ title: 'Notes', type: 'file' }] }),
);
const draft = async ({ faculty, secret }) => {
  const { id } = await faculty.call(teaching.create, { title: secret('draft', TEACHERS) });
  return { id, courseId: id };
};

const plus = (make, more) => async (world) => {
  const course = await make(world);
  return { ...course, ...(await more(course, world)) };
};
const lessonOf = (make, index, more) => plus(make, ({ lessonIds }) => ({ id: lessonIds[index], ...more }));
const newClass = plus(spare, async (course, world) => ({
  ...classOn(world),
  ...(await world.faculty.call(teaching.addClass, { ...course, ...classOn(world) })),
}));
const joined = plus(spare, ({ id }, { member }) => member.call(courses.enrol, { id, acceptTerms: true }));
const file = { name: 'Notes.pdf', bytes: drawPdf('Notes') };

const byTeachers = [
  [teaching.learners, running],
  [teaching.get, running],
  [teaching.lesson, lessonOf(running, 1)],
  [videoFiles.stream, plus(running, ({ lockedVideoId }) => ({ id: lockedVideoId }))],
  [courses.get, draft],
  [teaching.update, spare],
  [teaching.remove, draft],
  [teaching.publish, spare],
  [teaching.archive, lazily('oldCourse', ({ faculty }) => publishCourse(faculty))],
  [teaching.copy, plus(completed, () => ({ title: 'Next year' }))],
  [teaching.addLesson, plus(spare, () => ({ title: 'More', type: 'text' }))],
  [teaching.updateLesson, lessonOf(spare, 0, { title: 'Slides' })],
  [teaching.attachFile, lessonOf(spare, 0, { file })],
  [teaching.moveLesson, lessonOf(spare, 0, { position: 1 })],
  [teaching.withdraw, plus(joined, (_, { member }) => ({ membershipId: member.id }))],
  [teaching.removeLesson, lessonOf(joined, 0)],
  [teaching.restoreLesson, lessonOf(spare, 0)],
  [teaching.addClass, plus(spare, (_, world) => classOn(world))],
  [teaching.updateClass, newClass],
  [teaching.removeClass, newClass],
  [teaching.setRecording, plus(running, ({ classId }) => ({ id: classId, videoId: null }))],
  [teaching.enrol, plus(spare, (_, { colleague }) => ({ membershipIds: [colleague.id] }))],
];

export const cases = [
  { operation: courses.list, allowed: TAKING_PART },
  { operation: courses.get, allowed: TAKING_PART, input: running },
  { operation: courses.terms, allowed: TAKING_PART, input: running },
  { operation: courses.reviews, allowed: TAKING_PART, input: completed },
  { operation: courses.lesson, allowed: READERS, input: lessonOf(running, 0) },
  { operation: courses.lesson, allowed: READERS, input: lessonOf(running, 1) },
  { operation: courses.classes, allowed: READERS, input: running },
  { operation: courses.calendar, allowed: READERS, input: plus(running, ({ classId }) => ({ id: classId })) },
  { operation: courses.openLesson, allowed: ['member'], input: lessonOf(running, 0) },
  { operation: courses.finishLesson, allowed: ['member'], input: lessonOf(running, 0) },
  { operation: courses.finishLesson, allowed: [], input: lessonOf(running, 1) },
  { operation: courses.rate, allowed: ['member'], input: plus(completed, () => ({ stars: 5 })) },
  { operation: courses.leave, allowed: ['member'], input: joined },
  ...byTeachers.map(([operation, input]) => ({ operation, allowed: TEACHERS, input })),
  { operation: courses.enrol, allowed: TAKING_PART, input: plus(spare, () => ({ acceptTerms: true })) },
  ...[
    teaching.overview,
    teaching.exportOverview,
    teaching.learners,
    teaching.exportLearners,
    teaching.teachers,
    teaching.candidates,
    teaching.create,
  ].map((operation) => ({
    operation,
    allowed: [...TEACHERS, 'officer'],
    input: () => ({ title: 'New', q: 'p' }),
  })),
  {
    operation: teaching.removeReview,
    allowed: RUNNING,
    input: plus(completed, async (course, { owner }) => ({
      id: (await owner.call(courses.reviews, course)).items[0].id,
    })),
  },
];

export async function grow(world, rows) {
  const { faculty, guild, member } = world;
  const [course, rated] = await Promise.all([running(world), completed(world)]);
  await times(rows, async () => {
    await publishCourse(faculty, { lessons: [], learners: [member] });
    await faculty.call(teaching.addLesson, { ...course, title: 'More', type: 'text', text: 'Read on.' });
    await faculty.call(teaching.addClass, { ...course, ...classOn(world) });
    const learner = await guild.member();
    await learner.call(courses.enrol, { ...rated, acceptTerms: true });
    await finishLessons(learner, rated);
    await learner.call(courses.rate, { ...rated, stars: 3 });
  });
}
