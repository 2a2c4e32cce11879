import { button, checkpoint, downloaded, expect, fill, link, see } from '../support';
import { MEMBER, TEACHER } from './cast';
import { checkOut, confirm, navigate, tab, tick, weakenSignal } from './steps';

const TITLE = 'Inspecting bridges';

async function build(teacher) {
  await link(teacher, 'Admin Hub').click();
  await link(teacher, 'Learning').click();
  await button(teacher, 'New course').click();
  await fill(teacher, { Title: TITLE });
  await confirm(teacher, 'Create draft');
  await button(teacher, 'Add a lesson').click();
  await fill(teacher, { Title: 'Why bridges fail' });
  await confirm(teacher, 'Add');
  await fill(teacher, { Text: 'Most failures begin with water.' });
  await button(teacher, 'Save').click();
  await see(teacher, 'The lesson is saved.');
  await button(teacher, 'Back').click();
  await tab(teacher, 'Activities');
  await button(teacher, 'Add an activity').click();
  await fill(teacher, { Title: 'Inspection report', Instructions: 'Describe one defect.' });
  await confirm(teacher, 'Add');
  await tab(teacher, 'Details');
  await fill(teacher, { 'Price (GBP)': '80' });
  await button(teacher, 'Save').click();
  await see(teacher, 'The details are saved.');
  await button(teacher, 'Publish').click();
  await confirm(teacher, 'Publish');
}

async function study(member) {
  await navigate(member, 'Learn');
  await button(member, 'See what is available').click();
  await link(member, TITLE).click();
  await button(member, 'Enrol').click();
  await tick(member, 'I accept these terms');
  await confirm(member, 'Enrol and see the bill');
  await button(member, 'Pay by card').click();
  await checkOut(member, '£80.00');
  await link(member, 'Open the course').click();
  await link(member, 'Continue').click();
  await button(member, 'Mark as done').click();
  await link(member, 'Inspection report').click();
  await fill(member, { 'Your answer': 'The north bearing has seized.' });
  await member.context().setOffline(true);
  await button(member, 'Submit').click();
  await see(member, 'pending');
  await member.context().setOffline(false);
  await see(member, 'Attempt 1');
}

export async function runACourse(year) {
  await year.turnsTo('2031-05-05');
  await build(await year.opensTheApp(TEACHER));
  const member = await year.opensTheApp(MEMBER);
  const regainSignal = await weakenSignal(member);
  await study(member);
  await regainSignal();

  const teacher = await year.opensTheApp(TEACHER);
  await see(teacher, 'Today’s work');
  await checkpoint(teacher, 'year-05-teacher-home');
  await link(teacher, 'submission to mark').click();
  await link(teacher, MEMBER.name).click();
  await fill(teacher, { 'Score out of 100': '90', Feedback: 'Well observed.' });
  await teacher.getByRole('radio', { name: 'Pass' }).click();
  await button(teacher, 'Save and go to the next').click();
  await see(teacher, 'Nothing to evaluate');

  await see(member, 'Well observed.');
  await button(member, 'Back').click();
  await member.getByRole('radio', { name: '4 stars' }).click();
  await button(member, 'Send rating').click();
  await see(member, '4.0 (1)');
  await link(member, 'Your certificate').click();
  expect(await downloaded(member, /^Download/)).toMatch(/^%PDF/);
}
