import { courses } from '@rollbook/contract/courses';
import { home } from '@rollbook/contract/home';
import { notifications } from '@rollbook/contract/notifications';
import { privacy } from '@rollbook/contract/privacy';
import { teaching } from '@rollbook/contract/teaching';
import { verification } from '@rollbook/contract/verification';
import { videoFiles } from '@rollbook/contract/video-files';
import { describe, expect, test } from 'vitest';
import { later, readServerValue, writeServerValue } from '#platform';
import { drawPdf, PASSWORD, testServer, times } from '#test';
import { finishLessons, publishCourse, uploadVideo } from '../../../test/learning';
import { checkCompletion, courseCompleted, coursework } from '.';

const server = await testServer();
const guild = await server.community();
const teacher = await guild.faculty();
const inHours = (hours) => later(guild.context().now, { hours });

// Stands in for a feature above: one essay in each of these courses, whose state is kept in the database.
const withEssay = new Set();
const completions = [];
server.runtime.provisions.push(
  coursework.provide((ctx, courseIds, membershipId) =>
    Promise.all(
      courseIds
        .filter((id) => withEssay.has(id))
        .map(async (courseId) => ({
          courseId,
          title: 'Essay',
          dueAt: null,
          path: ['essay'],
          state: (await readServerValue(ctx, courseId + membershipId)) ?? 'todo',
        })),
    ),
  ),
  courseCompleted.handle(async (_, completion) => void completions.push(completion)),
);
const setEssay = ({ courseId }, { id: membershipId }, state) =>
  guild.transaction(async (tx) => {
    await writeServerValue(tx, courseId + membershipId, state);
    return checkCompletion(tx, { courseId, membershipId });
  });
const completionsOf = ({ courseId }) => completions.filter((completion) => completion.courseId === courseId);
const enrolmentOf = async (learner, course) => (await learner.call(courses.get, course)).enrolment;

describe('enrolment', () => {
  test('a course moves from Available to Enrolled to Archived, where it is read-only', async () => {
    const school = await server.community();
    const [ada, ben] = await times(2, () => school.member());
    const tabs = (person) =>
      times(3, async (index) => {
        const { items } = await person.call(courses.list, {
          tab: ['available', 'enrolled', 'archived'][index],
        });
        return items.map(({ title }) => title).join();
      });
    await school.owner.call(teaching.create, { title: 'Draft' });
    const course = await publishCourse(school.owner, { lessons: ['One', 'Two'] });
    await publishCourse(school.owner, { title: 'Ébauches', categoryIds: [school.categoryId] });
    const closed = await publishCourse(school.owner, {
      title: 'Fellows',
      categoryIds: [await school.category()],
    });
    expect(await tabs(ada)).toEqual(['Bridges,Ébauches', '', '']);
    expect((await ada.refusal(courses.enrol, { ...closed, acceptTerms: true })).status).toBe(404);

    await ada.call(courses.enrol, { ...course, acceptTerms: true });
    expect(await tabs(ada)).toEqual(['Ébauches', 'Bridges', '']);
    const first = await ada.call(courses.list, { limit: 1 });
    expect(await ada.call(courses.list, { after: first.next })).toMatchObject({
      items: [{ title: 'Ébauches' }],
    });

    await school.owner.call(teaching.archive, course);
    expect([await tabs(ada), await tabs(ben)]).toEqual([
      ['Ébauches', '', 'Bridges'],
      ['Ébauches', '', ''],
    ]);
    const lesson = { ...course, id: course.lessonIds[0] };
    expect((await ada.call(courses.lesson, lesson)).content).not.toBeNull();
    expect((await ada.refusal(courses.finishLesson, lesson)).message).toMatch(/archived/);
    expect((await school.owner.refusal(teaching.updateLesson, lesson)).message).toMatch(/archived/);
    expect((await ben.refusal(courses.get, course)).status).toBe(404);
  });

  test('it needs the terms ticked, and keeps the wording that was accepted', async () => {
    const [ada, ben] = await times(2, () => guild.member());
    const course = await publishCourse(teacher, { terms: 'Be on time.' });
    const read = await ada.call(courses.terms, course);
    expect((await ada.refusal(courses.enrol, { ...course, acceptTerms: false })).fields).toEqual({
      acceptTerms: 'Tick the box to accept the terms.',
    });
    const accepting = { ...course, acceptTerms: true, termsId: read.id };
    await times(3, () => ada.call(courses.enrol, accepting));
    await teacher.call(teaching.update, { ...course, terms: 'Be early.' });
    expect(await ada.call(courses.terms, course)).toMatchObject({
      text: 'Be on time.',
      acceptedAt: inHours(0),
    });
    expect((await ben.refusal(courses.enrol, accepting)).message).toMatch(/terms have changed/);
    expect((await teacher.call(teaching.learners, course)).items).toHaveLength(1);
  });

  test('someone who must verify cannot enrol', async () => {
    const ada = await guild.member();
    await guild.owner.call(verification.ask, { id: ada.id });
    const { message } = await ada.refusal(courses.enrol, {
      ...(await publishCourse(teacher)),
      acceptTerms: true,
    });
    expect(message).toMatch(/Verify your membership first/);
  });

  test('staff enrol anyone by hand, who then accepts the terms; leaving keeps their progress', async () => {
    const [ada, applicant] = await Promise.all([guild.member(), guild.applicant()]);
    const course = await publishCourse(teacher, {
      lessons: ['One', 'Two'],
      categoryIds: [await guild.category()],
    });
    const lesson = { ...course, id: course.lessonIds[0] };
    const byHand = { ...course, membershipIds: [ada.id] };
    expect((await teacher.refusal(teaching.enrol, { ...course, membershipIds: [applicant.id] })).status).toBe(
      400,
    );
    expect(await teacher.call(teaching.enrol, byHand)).toEqual({ enrolled: 1 });
    expect(await teacher.call(teaching.enrol, byHand)).toEqual({ enrolled: 0 });
    expect((await ada.call(notifications.list)).items).toMatchObject([
      { title: 'You have a place in Bridges' },
    ]);
    expect((await ada.refusal(courses.lesson, lesson)).status).toBe(403);

    await ada.call(courses.enrol, { ...course, acceptTerms: true });
    await ada.call(courses.finishLesson, lesson);
    await teacher.call(teaching.withdraw, { ...course, membershipId: ada.id });
    expect((await ada.refusal(courses.lesson, lesson)).status).toBe(404);
    await teacher.call(teaching.enrol, byHand);
    expect(await enrolmentOf(ada, course)).toMatchObject({
      state: 'invited',
      progress: { done: 1, total: 2 },
    });
  });
});

describe('lessons', () => {
  test("a locked lesson's text, file and video are not served, until it opens by itself", async () => {
    const ada = await guild.member();
    const accessibleFrom = inHours(24);
    const videoId = await uploadVideo(teacher);
    const lessons = [{ type: 'text' }, { type: 'file' }, { type: 'video', videoId }];
    const { courseId, lessonIds } = await publishCourse(teacher, {
      learners: [ada],
      lessons: lessons.map((lesson) => ({ ...lesson, title: lesson.type, accessibleFrom })),
    });
    const pdf = drawPdf('Notes');
    await teacher.call(teaching.attachFile, {
      courseId,
      id: lessonIds[1],
      file: { name: 'a.pdf', bytes: pdf },
    });
    const readAll = () => Promise.all(lessonIds.map((id) => ada.call(courses.lesson, { courseId, id })));

    server.clock.advance({ hours: 24, milliseconds: -1 });
    expect(await readAll()).toMatchObject(
      lessons.map(() => ({ locked: true, accessibleFrom, content: null })),
    );
    for (const operation of [videoFiles.stream, videoFiles.playback])
      expect((await ada.refusal(operation, { id: videoId })).status).toBe(404);
    const another = await publishCourse(teacher, { learners: [ada] });
    expect((await ada.refusal(courses.lesson, { ...another, id: lessonIds[0] })).status).toBe(404);

    server.clock.advance({ milliseconds: 1 });
    const [text, file, video] = (await readAll()).map(({ content }) => content);
    expect(text.text).toEqual([{ kind: 'paragraph', spans: [{ text: 'Read this.' }] }]);
    expect((await ada.download(file.file.url)).bytes).toEqual(pdf);
    expect((await ada.download(video.video.streamUrl)).status).toBe(200);

    await teacher.call(teaching.updateLesson, { courseId, id: lessonIds[2], accessibleFrom: inHours(1) });
    expect((await ada.download(video.video.streamUrl)).status).toBe(404);
  });

  test('markup and script addresses stay text', async () => {
    const text = '<script>alert(1)</script>\n\n[here](javascript:alert(1))';
    const course = await publishCourse(teacher, { lessons: [{ title: 'Tricks', text }] });
    const { content } = await teacher.call(courses.lesson, { ...course, id: course.lessonIds[0] });
    expect(content.text.flatMap(({ spans }) => spans)).toEqual(text.split('\n\n').map((text) => ({ text })));
  });

  test('Continue and Home follow the learner', async () => {
    const ada = await guild.member();
    const course = await publishCourse(teacher, { lessons: ['One', 'Two', 'Three'], learners: [ada] });
    const [one, two, three] = course.lessonIds;
    const continueWith = async () => (await ada.call(courses.get, course)).continueWith;
    expect(await continueWith()).toBe(one);
    await ada.call(courses.openLesson, { ...course, id: three });
    expect(await continueWith()).toBe(three);
    await finishLessons(ada, { ...course, lessonIds: [one, three] });
    expect(await continueWith()).toBe(two);

    const meeting = { title: 'Workshop', startsAt: inHours(30), endsAt: inHours(31) };
    await teacher.call(teaching.addClass, { ...course, ...meeting, joinUrl: 'https://meet.example.org' });
    expect((await ada.call(home.get)).learning).toMatchObject({
      nextStep: {
        title: 'Two',
        course: 'Bridges',
        link: `/c/${guild.slug}/courses/${course.id}/lessons/${two}`,
      },
      classes: [meeting],
    });
    server.clock.advance({ hours: 7 });
    expect((await ada.call(home.get)).learning.nextStep.title).toBe('Workshop');
    server.clock.advance({ hours: 24 });
    expect((await ada.call(home.get)).learning).toMatchObject({ nextStep: { title: 'Two' }, classes: [] });
  });
});

describe('completion', () => {
  test('it waits for every activity, and is then permanent', async () => {
    const ada = await guild.member();
    const course = await publishCourse(teacher, { learners: [ada] });
    withEssay.add(course.id);
    await finishLessons(ada, course);
    expect((await ada.call(home.get)).learning.nextStep).toMatchObject({ kind: 'activity', title: 'Essay' });
    await setEssay(course, ada, 'waiting');
    expect(await enrolmentOf(ada, course)).toMatchObject({
      completedAt: null,
      progress: { done: 1, total: 2 },
    });
    expect((await teacher.call(teaching.overview)).items[0]).toMatchObject({ waiting: 1, progress: 0.5 });
    expect((await ada.refusal(courses.rate, { ...course, stars: 5 })).message).toMatch(
      /once you have completed/,
    );

    expect(await setEssay(course, ada, 'passed')).toBe(true);
    await teacher.call(teaching.addLesson, { ...course, title: 'Later', type: 'text', text: 'More' });
    await server.runJobs();
    expect(await enrolmentOf(ada, course)).toMatchObject({ state: 'completed', completedAt: inHours(0) });
    expect(completionsOf(course)).toMatchObject([{ membershipId: ada.id, title: 'Bridges' }]);
  });

  test('the last lesson and the last pass, together and twice, complete it once', async () => {
    const learners = await times(12, () => guild.member());
    const course = await publishCourse(teacher, { learners });
    withEssay.add(course.id);
    await Promise.all(
      learners.map((learner, index) =>
        times(1 + (index % 2), () =>
          Promise.all([finishLessons(learner, course), setEssay(course, learner, 'passed')]),
        ),
      ),
    );
    const idsOf = (list, key) => list.map((item) => item[key]).sort();
    expect(idsOf(completionsOf(course), 'membershipId')).toEqual(idsOf(learners, 'id'));
  });

  test('a course with nothing in it cannot be completed', async () => {
    const ada = await guild.member();
    const course = await publishCourse(teacher, {
      lessons: [{ title: 'No video yet', type: 'video' }],
      learners: [ada],
    });
    await server.runJobs();
    expect(await ada.call(courses.get, course)).toMatchObject({
      lessons: [],
      enrolment: { state: 'learning' },
    });
  });

  test('removing a lesson loses no work, and completes those for whom it was the last', async () => {
    const [ada, ben] = await times(2, () => guild.member());
    const course = await publishCourse(teacher, { lessons: ['One', 'Two'], learners: [ada, ben] });
    const [one, two] = course.lessonIds.map((id) => ({ ...course, id }));
    await Promise.all([ada.call(courses.finishLesson, one), ben.call(courses.finishLesson, two)]);
    await teacher.call(teaching.removeLesson, two);
    await server.runJobs();
    expect(completionsOf(course)).toMatchObject([{ membershipId: ada.id }]);
    expect((await ben.refusal(courses.lesson, two)).status).toBe(404);
    expect((await enrolmentOf(ben, course)).progress).toEqual({ done: 0, total: 1 });
    await teacher.call(teaching.restoreLesson, two);
    expect((await enrolmentOf(ben, course)).progress).toEqual({ done: 1, total: 2 });
  });

  test('each learner has one rating, which they can change, and its words go with their account', async () => {
    const [ada, ben] = await times(2, () => guild.member());
    const course = await publishCourse(teacher, { learners: [ada, ben] });
    await Promise.all([finishLessons(ada, course), finishLessons(ben, course)]);
    for (const stars of [0, 6, 2.5])
      expect((await ada.refusal(courses.rate, { ...course, stars })).fields.stars).toBe(
        'Choose from 1 to 5 stars.',
      );
    await times(3, (index) => ada.call(courses.rate, { ...course, stars: index + 1 }));
    await ben.call(courses.rate, { ...course, stars: 4, comment: 'Rude words' });
    await ada.call(courses.rate, { ...course, stars: 5, comment: 'Clear' });
    expect(await ada.call(courses.get, course)).toMatchObject({
      ratings: { count: 2, average: 4.5 },
      myRating: { stars: 5, comment: 'Clear' },
    });

    const { items } = await teacher.call(courses.reviews, course);
    await guild.owner.call(teaching.removeReview, { ...course, id: items[1].id });
    await ada.call(privacy.deleteAccount, { email: ada.email, password: PASSWORD });
    await server.runJobs();
    expect((await teacher.call(courses.reviews, course)).items).toMatchObject([
      { author: { name: 'Former member' }, stars: 5, comment: '' },
      { author: { name: ben.name }, stars: 4, comment: '' },
    ]);
  });
});
