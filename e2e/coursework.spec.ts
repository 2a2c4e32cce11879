import { readFile } from 'node:fs/promises';
import { activities } from '@rollbook/contract/activities';
import { courses } from '@rollbook/contract/courses';
import { questions } from '@rollbook/contract/questions';
import { textOfPdf } from '../apps/server/test/pdf-text';
import { finishLessons, publishCourse } from '../apps/server/test/learning';
import {
  button,
  checkpoint,
  chooseFile,
  dialog,
  drawPdf,
  expect,
  fill,
  link,
  notSee,
  see,
  test,
  text,
} from './support';

const tab = (page, name) => page.getByRole('tab', { name }).click();
const confirm = (page, label) => button(dialog(page), label).click();
const article = (page, name) => page.getByRole('article', { name });
async function attach(within, name) {
  await chooseFile(button(within, 'Attach a file'), { name, bytes: drawPdf(name) });
  await expect(button(within, `Remove ${name}`)).toBeVisible();
}
async function pdfFrom(page, control) {
  const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return textOfPdf(await readFile(await download.path()));
}

test('check 7: an assignment made offline and a log book that is first sent back earn a certificate', async ({
  guild,
  open,
}) => {
  const [faculty, member] = [
    await guild.faculty({ name: 'Leila Farrokh' }),
    await guild.member({ name: 'Ada Quick' }),
  ];
  const course = await publishCourse(faculty, { learners: [member] });
  const leila = await open(`/c/guild/admin/learning/${course.id}?tab=activities`, faculty);
  await button(leila, 'Add an activity').click();
  await fill(leila, {
    Title: 'Inspection report',
    Instructions: 'Describe **one** defect.',
    'Highest score': '20',
  });
  await checkpoint(leila, 'activity-form');
  await confirm(leila, 'Add');
  await button(leila, 'Add an activity').click();
  await leila.getByRole('radio', { name: 'Log book' }).click();
  await fill(leila, { Title: 'Site log', Due: '2026-01-01T09:00', 'Hours needed': '5' });
  await confirm(leila, 'Add');
  await see(leila, 'Log book · 5 hours · Due 1 Jan 2026');
  await finishLessons(member, course);

  const ada = await open(`/c/guild/courses/${course.id}?tab=activities`, member);
  await expect(link(ada, 'Site log')).toContainText('Overdue');
  await link(ada, 'Inspection report').click();
  await button(ada, 'Submit').click();
  await see(ada, 'Add a file or write your answer.');
  await ada.context().setOffline(true);
  await fill(ada, { 'Your answer': 'The north bearing has seized.' });
  await attach(ada, 'Report.pdf');
  await checkpoint(ada, 'assignment');
  await button(ada, 'Submit').click();
  await see(ada, 'pending');
  expect((await member.call(activities.list, course)).items.map(({ status }) => status)).toEqual([
    null,
    null,
  ]);
  await ada.context().setOffline(false);
  await see(article(ada, 'Attempt 1'), 'Report.pdf');

  await button(ada, 'Back').click();
  await link(ada, 'Site log').click();
  for (const [Day, did] of [
    ['2025-11-03', 'Measured the bearings'],
    ['2025-12-08', 'Looked around'],
  ]) {
    await button(ada, 'Add an entry').click();
    await fill(ada, { Day, 'Time (hours)': Day.startsWith('2025-11') ? '2,5' : '2:30', 'What you did': did });
    await attach(dialog(ada), `${Day}.pdf`);
    await confirm(ada, 'Save');
    await expect(dialog(ada)).toBeHidden();
  }
  await see(ada, '5 of 5 hours');
  await button(ada, 'Submit').click();
  await confirm(ada, 'Submit');
  await see(article(ada, 'Attempt 1'), 'Late');

  async function evaluate(result, details) {
    await fill(leila, details);
    await leila.getByRole('radio', { name: result }).click();
    await button(leila, 'Save and go to the next').click();
  }
  await link(leila, 'Work handed in').click();
  await see(leila, 'Site log');
  await checkpoint(leila, 'evaluation-queue');
  await link(leila, 'Ada Quick').click();
  await leila.getByLabel('Score out of 20').pressSequentially('1.5');
  await evaluate('Pass', {});
  await see(leila, 'Enter a whole number.');
  await evaluate('Pass', { 'Score out of 20': '21', Feedback: 'Well observed.' });
  await see(leila, 'Enter a score from 0 to 20.');
  await checkpoint(leila, 'evaluation');
  await evaluate('Pass', { 'Score out of 20': '18' });
  await button(article(leila, '3 Nov 2025'), 'Sign off').click();
  await button(article(leila, '8 Dec 2025'), 'Query').click();
  await fill(leila, { 'What is unclear?': 'Which span?' });
  await confirm(leila, 'Query');
  await see(article(leila, '8 Dec 2025'), 'Queried');
  await checkpoint(leila, 'evaluation-log-book');
  await evaluate('Send back', { Feedback: 'One entry needs detail.' });
  await see(leila, 'Nothing to evaluate');

  await see(article(ada, '8 Dec 2025'), 'Which span?');
  await expect(button(article(ada, '3 Nov 2025'), 'Edit')).toBeHidden();
  await checkpoint(ada, 'log-book');
  await button(ada, 'Edit').click();
  await fill(ada, { 'What you did': 'Sounded the north span' });
  await confirm(ada, 'Save');
  await button(ada, 'Submit').click();
  await confirm(ada, 'Submit');
  await link(leila, 'Ada Quick').click();
  expect((await member.call(courses.get, course)).enrolment.completedAt).toBeNull();
  await evaluate('Pass', { 'Score out of 100': '90' });
  await see(article(ada, 'Attempt 2'), '90 of 100');
  await see(article(ada, 'Attempt 1'), 'One entry needs detail.');
  expect(await pdfFrom(ada, button(ada, 'Download PDF'))).toContain('Passed by Leila Farrokh');

  await button(ada, 'Back').click();
  await see(ada, 'How was this course?');
  await checkpoint(ada, 'course-certificate');
  await link(ada, 'Your certificate').click();
  expect(await pdfFrom(ada, button(ada, /^Download/))).toContain('Ada Quick');
});

test('a learner asks, another follows, and the faculty answer, pin and close', async ({ guild, open }) => {
  const faculty = await guild.faculty({ name: 'Leila Farrokh' });
  const [member, ben] = [
    await guild.member({ name: 'Ada Quick' }),
    await guild.member({ name: 'Ben Okoro' }),
  ];
  const course = await publishCourse(faculty, { learners: [member, ben] });
  await ben.call(questions.ask, { ...course, text: 'How deep does scour go?' });

  const ada = await open(`/c/guild/courses/${course.id}`, member);
  await tab(ada, 'Q&A');
  await button(ada, 'Ask a question').click();
  await fill(ada, { 'Your question': 'Is this crack structural?' });
  await attach(dialog(ada), 'Crack.pdf');
  await confirm(ada, 'Ask');
  await expect(link(ada, 'Is this crack structural?')).toBeVisible();
  await checkpoint(ada, 'questions');
  await link(ada, 'How deep does scour go?').click();
  await button(ada, 'Follow').click();
  await expect(button(ada, 'Unfollow')).toBeVisible();

  const leila = await open('/c/guild/admin/questions', faculty);
  await expect(link(leila, /\?/)).toContainText('How deep does scour go?');
  await checkpoint(leila, 'question-manager');
  await link(leila, 'How deep does scour go?').click();
  await fill(leila, { 'Your answer': 'Up to twice the width of the pier.' });
  await attach(leila, 'Scour chart.pdf');
  await button(leila, 'Answer').click();
  await see(ada.getByRole('article'), 'Faculty answer');
  await see(ada, 'Scour chart.pdf');
  await expect(leila.getByLabel('Your answer')).toHaveValue('');
  await checkpoint(ada, 'question');
  await link(ada, 'Comments').click();
  await fill(ada, { 'Add a comment': 'Even in clay?' });
  await button(ada, 'Send').click();
  await expect(link(leila, 'Comments 1')).toBeVisible();

  for (const [item, shown] of [
    ['Pin to the top', 'Pinned'],
    ['Close the question', 'Closed'],
  ]) {
    await button(leila, 'Options for the question').click();
    await text(dialog(leila), item).click();
    await see(leila, new RegExp(`^${shown}$`));
  }
  await button(leila, 'Back').click();
  await see(leila, 'Is this crack structural?');
  await notSee(leila, 'How deep does scour go?');

  await ada.goto('/c/guild/notifications');
  await text(ada, 'Leila Farrokh answered a question that you follow').click();
  await see(ada, /^Closed$/);
  await notSee(ada, 'Your answer');
});
