import { courses } from '@rollbook/contract/courses';
import { notifications } from '@rollbook/contract/notifications';
import { teaching } from '@rollbook/contract/teaching';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { later } from '#platform';
import { drawPdf, testServer, times } from '#test';
import { finishLessons, publishCourse, uploadVideo } from '../../../test/learning';
import { courseCopied } from '.';

const server = await testServer({ now: '2027-03-01T12:00:00Z' });
const guild = await server.community({ timeZone: 'Europe/London' });
const teacher = await guild.faculty();
const inHours = (hours) => later(guild.context().now, { hours });
const classIn = (hours) => ({
  title: 'Workshop',
  startsAt: inHours(hours),
  endsAt: inHours(hours + 1),
  joinUrl: 'https://meet.example.org/room',
});

async function newsOf(learner) {
  await server.runJobs();
  return (await learner.call(notifications.list)).items.map(({ type }) => type).reverse();
}

describe('the builder', () => {
  test('faculty build only the courses that name them', async () => {
    const [colleague, ada] = await Promise.all([guild.faculty(), guild.member()]);
    const course = await publishCourse(teacher, { learners: [ada] });
    const naming = (...people) => ({ ...course, facultyIds: people.map(({ id }) => id) });
    expect((await colleague.refusal(teaching.update, naming(colleague))).status).toBe(404);
    for (const list of [teaching.overview, teaching.learners])
      expect((await colleague.call(list)).items).toEqual([]);
    expect((await teacher.refusal(teaching.update, naming(teacher, ada))).message).toMatch(/Only faculty/);

    await teacher.call(teaching.update, naming(teacher, colleague));
    expect(await newsOf(colleague)).toEqual(['course.teaching']);
    await colleague.call(teaching.update, naming(colleague));
    expect((await teacher.refusal(teaching.get, course)).status).toBe(404);
  });

  test('lessons keep whatever order they are moved into, around a removed one too', async () => {
    const course = await publishCourse(teacher, { lessons: [...'abcde'], learners: [await guild.member()] });
    const order = [...course.lessonIds];
    await teacher.call(teaching.removeLesson, { ...course, id: order.splice(2, 1)[0] });
    await fc.assert(
      fc.asyncProperty(fc.nat(3), fc.nat(5), async (from, position) => {
        await teacher.call(teaching.moveLesson, { ...course, id: order[from], position });
        order.splice(position, 0, ...order.splice(from, 1));
        expect((await teacher.call(courses.get, course)).lessons.map(({ id }) => id)).toEqual(order);
      }),
      { numRuns: 15 },
    );
  });

  test('a copy is a draft whose dates keep their weekday and local time, and which shares its files', async () => {
    const copies = [];
    server.runtime.provisions.push(courseCopied.handle(async (_, copy) => void copies.push(copy)));
    const ada = await guild.member();
    const winter = '2027-03-27T09:00:00.000Z';
    const lessons = [{ title: 'Notes', type: 'file', accessibleFrom: winter }];
    const course = await publishCourse(teacher, { lessons, terms: 'Be on time.', learners: [ada] });
    const original = { ...course, id: course.lessonIds[0] };
    await teacher.call(teaching.attachFile, {
      ...original,
      file: { name: 'a.pdf', bytes: drawPdf('Notes') },
    });
    await teacher.call(teaching.addClass, { ...course, ...classIn(900), startsAt: winter });

    const { id: courseId } = await teacher.call(teaching.copy, {
      ...course,
      title: 'Bridges 2028',
      shiftDays: 371,
    });
    const summer = '2028-04-01T08:00:00.000Z';
    expect(await teacher.call(teaching.get, { courseId })).toMatchObject({
      status: 'draft',
      terms: 'Be on time.',
      facultyIds: [teacher.id],
      lessons: [{ title: 'Notes', accessibleFrom: summer, empty: false }],
    });
    expect((await teacher.call(courses.classes, { courseId })).items).toMatchObject([{ startsAt: summer }]);
    expect((await teacher.call(teaching.learners, { courseId })).items).toEqual([]);
    expect(copies).toMatchObject([{ fromId: course.id, toId: courseId }]);
    expect(copies[0].shift(winter)).toBe(summer);

    expect((await teacher.refusal(teaching.remove, course)).message).toMatch(/Only a draft/);
    await teacher.call(teaching.remove, { courseId });
    await server.runJobs();
    expect((await teacher.download((await teacher.call(teaching.lesson, original)).file.url)).status).toBe(
      200,
    );
  });
});

describe('live classes', () => {
  test.each([
    [{ joinUrl: 'javascript:alert(1)' }, { joinUrl: 'Enter a link that starts with https:// or http://.' }],
    [{ joinUrl: 'meet.example.org' }, { joinUrl: 'Enter a link that starts with https:// or http://.' }],
    [{ endsAt: '2020-01-01T09:00:00Z' }, { endsAt: 'A class must end after it starts.' }],
    [{ startsAt: 'tomorrow' }, { startsAt: 'Enter a date and time.' }],
  ])('%o is refused', async (wrong, fields) => {
    const refusal = await teacher.refusal(teaching.addClass, { courseId: 'any', ...classIn(5), ...wrong });
    expect(refusal.fields).toEqual(fields);
  });

  test('learners hear of a class, its move, its start and its recording, once each', async () => {
    const [ada, leaver] = await times(2, () => guild.member());
    const course = await publishCourse(teacher, { learners: [ada, leaver] });
    await leaver.call(courses.leave, course);
    const workshop = { ...course, ...(await teacher.call(teaching.addClass, { ...course, ...classIn(5) })) };
    await server.runJobs();
    const moved = { ...workshop, ...classIn(10) };
    await teacher.call(teaching.updateClass, moved);
    server.clock.advance({ hours: 8 });
    expect(await newsOf(ada)).toEqual(['class.scheduled', 'class.moved']);

    server.clock.advance({ hours: 1 });
    await server.runJobs();
    await teacher.call(teaching.updateClass, { ...moved, title: 'Clinic' });
    await teacher.call(teaching.setRecording, { ...workshop, videoId: await uploadVideo(teacher) });
    expect(await newsOf(ada)).toEqual(['class.scheduled', 'class.moved', 'class.reminder', 'class.recorded']);
    expect(await newsOf(leaver)).toEqual([]);
    const [{ recording }] = (await ada.call(courses.classes, course)).items;
    expect((await ada.download(recording.streamUrl)).status).toBe(200);
    await ada.call(courses.leave, course);
    expect((await ada.download(recording.streamUrl)).status).toBe(403);
  });

  test('a cancelled class sends no reminder', async () => {
    const ada = await guild.member();
    const course = await publishCourse(teacher, { learners: [ada] });
    const { id } = await teacher.call(teaching.addClass, { ...course, ...classIn(2) });
    await server.runJobs();
    await teacher.call(teaching.removeClass, { ...course, id });
    server.clock.advance({ minutes: 90 });
    expect(await newsOf(ada)).toEqual(['class.scheduled', 'class.cancelled']);
  });

  test('the calendar file holds the real hour and the link, and a title stays text', async () => {
    const course = await publishCourse(teacher);
    await teacher.call(teaching.addClass, {
      ...course,
      ...classIn(1),
      title: 'Cracks; and, שלום',
      startsAt: '2027-06-01T09:00:00+05:30',
      endsAt: '2027-06-01T10:00:00+05:30',
    });
    const { headers, bytes } = await teacher.download(
      (await teacher.call(courses.classes, course)).items[0].calendarUrl,
    );
    expect(headers.get('content-type')).toBe('text/calendar; charset=utf-8');
    expect(String(bytes).split('\r\n')).toEqual(
      expect.arrayContaining([
        'SUMMARY:Cracks\\; and\\, שלום',
        'DTSTART:20270601T033000Z',
        'DTEND:20270601T043000Z',
        'LOCATION:https://meet.example.org/room',
      ]),
    );
  });
});

test("the overview's figures agree with the lists behind them", async () => {
  const learners = await times(4, (index) =>
    guild.member({ name: ['Ada Quick', 'Ben Idle', 'Cy Busy', 'Di Gone'][index] }),
  );
  const [ada, , cy, di] = learners;
  const course = await publishCourse(teacher, { lessons: ['One', 'Two'], learners });
  await finishLessons(ada, course);
  await ada.call(courses.rate, { ...course, stars: 4 });
  await di.call(courses.leave, course);
  server.clock.advance({ days: 14 });
  await cy.call(courses.finishLesson, { ...course, id: course.lessonIds[0] });

  const [figures] = (await teacher.call(teaching.overview)).items;
  expect(figures).toMatchObject({
    enrolled: 3,
    completed: 1,
    stuck: 1,
    progress: 0.5,
    ratings: { average: 4 },
  });
  const list = async (filter) => (await teacher.call(teaching.learners, filter)).items;
  for (const only of ['enrolled', 'completed', 'stuck', 'waiting'])
    expect(await list({ ...course, only })).toHaveLength(figures[only]);
  expect(await list({ ...course, only: 'stuck' })).toMatchObject([
    { person: { name: 'Ben Idle' }, stuck: true },
  ]);
  expect(await list({ q: 'quick' })).toMatchObject([
    { state: 'completed', stars: 4, course: { title: 'Bridges' } },
  ]);
});
