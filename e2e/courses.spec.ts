import { readFile } from 'node:fs/promises';
import { courses } from '@rollbook/contract/courses';
import { payments } from '@rollbook/contract/payments';
import { teaching } from '@rollbook/contract/teaching';
import { readClip } from '../apps/server/dev/clips';
import { publishCourse } from '../apps/server/test/learning';
import {
  button,
  checkpoint,
  chooseFile,
  dialog,
  drawPdf,
  expect,
  fill,
  heading,
  link,
  notSee,
  see,
  test,
  text,
} from './support';

const NOW = '2031-03-10T08:00:00Z';
test.use({ serverOptions: { now: NOW } });

const tab = (page, name) => page.getByRole('tab', { name }).click();
const tick = (page, name) => page.getByRole('checkbox', { name }).click();
const confirm = (page, label) => button(dialog(page), label).click();
async function choose(page, subject, item) {
  await button(page, `Options for ${subject}`).click();
  await text(dialog(page), item).click();
}
async function openAt(open, path, person) {
  const page = await open('/healthz', person);
  await page.clock.install({ time: NOW });
  await page.goto(path);
  return page;
}
async function travel(server, pages, instant) {
  server.clock.set(instant);
  for (const page of pages)
    await page.clock.fastForward(Date.parse(instant) - (await page.evaluate(() => Date.now())));
}

test('check 6: faculty build a course, and a member enrols, waits for a locked lesson, completes it and rates it', async ({
  guild,
  server,
  open,
}) => {
  const title = 'Inspecting bridges 2031';
  const leila = await openAt(open, '/c/guild/admin/learning', await guild.faculty({ name: 'Leila Farrokh' }));
  await button(leila, 'New course').click();
  await fill(leila, { Title: title, Summary: 'What to look for, and how to record it.' });
  await button(leila, 'Create draft').click();
  await tab(leila, 'Details');
  await fill(leila, {
    Terms: 'I will wear a harness.',
    Description: 'For engineers who are new to site work.',
  });
  await tick(leila, 'Full Member');
  await checkpoint(leila, 'course-details');
  await button(leila, 'Save').click();
  await see(leila, 'The details are saved.');
  await tab(leila, 'Lessons');

  async function addLesson(kind, details, write) {
    await button(leila, 'Add a lesson').click();
    await fill(leila, details);
    await leila.getByRole('radio', { name: kind }).click();
    await confirm(leila, 'Add');
    await write();
    await button(leila, 'Back').click();
  }
  await addLesson('File', { Title: 'The checklist', 'Available from': '2031-03-11T09:00' }, async () => {
    await chooseFile(button(leila, 'Choose a file: File'), {
      name: 'Checklist.pdf',
      bytes: drawPdf('Bearings'),
    });
    await see(leila, 'The file is in the lesson.');
  });
  await addLesson('Reading', { Title: 'Why bridges fail' }, async () => {
    await fill(leila, {
      Text: '## Three causes\n\nMost failures begin with **water**.\n\n- Scour\n- Rust\n\n<script>alert(1)</script>',
    });
    await button(leila, 'Save').click();
    await see(leila, 'The lesson is saved.');
  });
  await addLesson('Video', { Title: 'How a beam sways' }, async () => {
    await chooseFile(button(leila, 'Choose a file: Video'), { name: 'Beam.mp4', bytes: readClip() });
    await expect(button(leila, 'Play')).toBeVisible();
    await checkpoint(leila, 'lesson-editor');
  });
  for (const place of [1, 2]) {
    await button(leila, 'Move down: The checklist').click();
    await expect(leila.locator('a[href*="/lessons/"]').nth(place)).toContainText('The checklist');
  }
  await checkpoint(leila, 'course-builder');
  await link(leila, 'Preview as a learner').click();
  await see(leila, 'This is how learners see it.');
  await see(leila, '3. The checklist');
  await button(leila, 'Back').click();
  await button(leila, 'Publish').click();
  await confirm(leila, 'Publish');
  await see(leila, /^Published$/);

  const ada = await openAt(open, '/c/guild', await guild.member({ name: 'Ada Quick' }));
  await link(ada.getByRole('navigation'), /^(Learn|Courses)$/).click();
  await button(ada, 'See what is available').click();
  await see(ada, '3 lessons · Free');
  await checkpoint(ada, 'courses');
  await link(ada, title).click();
  await button(ada, 'Enrol').click();
  await see(ada, 'I will wear a harness.');
  await confirm(ada, 'Enrol');
  await see(ada, 'Tick the box to accept the terms.');
  await tick(ada, 'I accept these terms');
  await confirm(ada, 'Enrol');

  await link(ada, 'Continue').click();
  await expect(heading(ada, 'Three causes')).toBeVisible();
  await see(ada, '<script>alert(1)</script>');
  await checkpoint(ada, 'lesson-text');
  await button(ada, 'Mark as done').click();
  await button(ada, 'Play').click();
  await ada.locator('video').evaluate((video) => (video.currentTime = 19.5));
  await see(ada, /^Done$/);
  await button(ada, 'Back').click();
  await see(ada, '2 of 3');
  await checkpoint(ada, 'course');

  await link(ada, 'The checklist').click();
  await expect(heading(ada, 'Lesson 3 of 3')).toBeVisible();
  await see(ada, /^Available from 11 Mar 2031, 0?9:00$/);
  await notSee(ada, /Checklist\.pdf|Mark as done/);
  await checkpoint(ada, 'lesson-locked');
  await travel(server, [ada, leila], '2031-03-11T09:00:00Z');
  await expect(button(ada, 'Download Checklist.pdf')).toBeVisible();
  await button(ada, 'Mark as done').click();

  await ada.getByRole('radio', { name: '4 stars' }).click();
  await fill(ada, { Comment: 'Short and practical.' });
  await checkpoint(ada, 'course-completed');
  await button(ada, 'Send rating').click();
  await see(ada, '4.0 (1)');
  await expect(button(ada, 'Change my rating')).toBeVisible();
  await see(ada, 'Short and practical.');

  await choose(leila, title, 'Archive the course');
  await confirm(leila, 'Archive');
  await see(ada, 'This course is archived.');
  await button(ada, 'Back').click();
  await tab(ada, 'Archived');
  await expect(link(ada, title)).toContainText('Completed');

  await choose(leila, title, 'Copy for next year');
  await confirm(leila, 'Make the copy');
  await expect(heading(leila, 'Inspecting bridges 2032')).toBeVisible();
  await see(leila, 'Available from 9 Mar 2032');
});

test('a paid course opens with its bill, its class regroups as time passes, and the office sees who is stuck', async ({
  guild,
  server,
  open,
}) => {
  const course = await publishCourse(guild.owner, { lessons: ['Loads', 'Spans'], price: 12_000 });
  const member = await guild.member({ name: 'Ada Quick' });
  const ada = await openAt(open, `/c/guild/courses/${course.id}`, member);
  await button(ada, 'Enrol').click();
  await tick(ada, 'I accept these terms');
  await checkpoint(ada, 'course-terms');
  await confirm(ada, 'Enrol and see the bill');
  await expect(ada).toHaveURL(/\/payments\//);
  await ada.goBack();
  await see(ada, 'It opens once your bill is settled.');
  const { billId } = (await member.call(courses.get, course)).enrolment;
  await guild.owner.call(payments.record, {
    id: billId,
    amount: 12_000,
    method: 'cash',
    reference: 'Desk',
    on: '2031-03-10',
  });
  await expect(link(ada, 'Continue')).toBeVisible();
  await ada.goto(`/c/guild/payments/${billId}`);
  await link(ada, 'Open the course').click();
  await expect(link(ada, 'Continue')).toBeVisible();

  const office = await openAt(open, `/c/guild/admin/learning/${course.id}?tab=classes`, guild.owner);
  await button(office, 'Schedule a class').click();
  await fill(office, {
    Title: 'Site clinic',
    Starts: '2031-03-12T10:00',
    Ends: '2031-03-12T09:00',
    'Join link': 'ftp://x',
  });
  await confirm(office, 'Schedule');
  await see(office, 'Enter a link that starts with https:// or http://.');
  await see(office, 'A class must end after it starts.');
  await fill(office, { Ends: '2031-03-12T11:00', 'Join link': `${server.url}/healthz` });
  await checkpoint(office, 'class-form');
  await confirm(office, 'Schedule');
  await link(office, 'Site clinic').click();

  await ada.goto('/c/guild');
  await expect(heading(ada, 'Your next step')).toBeVisible();
  await expect(link(ada, 'Loads')).toBeVisible();
  await expect(link(ada, 'Site clinic')).toBeVisible();
  await checkpoint(ada, 'home-learning');
  await link(ada, 'Site clinic').click();
  const [calendar] = await Promise.all([
    ada.waitForEvent('download'),
    button(ada, 'Add to calendar').click(),
  ]);
  expect(await readFile(await calendar.path(), 'utf8')).toContain('DTSTART:20310312T100000Z');

  await ada.goto(`/c/guild/courses/${course.id}?tab=classes`);
  const group = (name) => ada.getByRole('group', { name });
  await see(group('Upcoming'), 'Site clinic');
  await travel(server, [ada, office], '2031-03-12T10:00:00Z');
  await see(group('Live now'), 'Site clinic');
  await checkpoint(ada, 'classes');
  const [room] = await Promise.all([
    ada.context().waitForEvent('page'),
    button(ada, 'Join Site clinic').click(),
  ]);
  await expect(room).toHaveURL(`${server.url}/healthz`);
  await room.close();
  await travel(server, [ada, office], '2031-03-12T11:00:00Z');
  await link(group('Ended'), 'Site clinic').click();
  await chooseFile(button(office, 'Choose a file: Recording'), {
    name: 'Clinic.mp4',
    bytes: readClip('beam-2.mp4'),
  });
  await expect(button(ada, 'Play')).toBeVisible();
  await checkpoint(office, 'class');

  await travel(server, [office], '2031-03-25T08:00:00Z');
  await guild.member({ name: 'Ben Idle' });
  await guild.owner.call(teaching.create, { title: 'Temporary works' });
  await office.goto(`/c/guild/admin/learning/${course.id}?tab=learners`);
  await button(office, 'Enrol members').click();
  await fill(office, { 'Find a member': 'ben' });
  await tick(office, 'Ben Idle');
  await checkpoint(office, 'enrol-by-hand');
  await confirm(office, 'Enrol');
  await see(office, '1 member enrolled.');
  await button(office, 'Back').click();
  await expect(link(office, /1 stuck/)).toBeVisible();
  await checkpoint(office, 'learning-overview');
  if (test.info().project.name === 'desktop') {
    await link(office, '1 stuck in Bridges').click();
    await see(office, 'Ada Quick');
    await notSee(office, 'Ben Idle');
    await button(office, 'Back').click();
  }
  await tab(office, 'By learner');
  await see(office, 'Ben Idle');
  await checkpoint(office, 'learning-learners');
  await office.getByRole('combobox', { name: 'Status' }).selectOption({ label: 'Stuck' });
  await notSee(office, 'Ben Idle');
  await choose(office, 'Ada Quick', 'Withdraw from the course');
  await confirm(office, 'Withdraw');
  await see(office, 'Nobody matches');
});
