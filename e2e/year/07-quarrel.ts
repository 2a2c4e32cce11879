import { button, checkpoint, field, fill, link, notSee, see } from '../support';
import { MEMBER, NEWCOMER, OFFICE } from './cast';
import { chooseFromMenu, confirm, navigate } from './steps';

const INSULT = 'Only a fool would say so.';

export async function moderateAQuarrel(year) {
  await year.turnsTo('2031-07-14');
  const [member, ben] = await Promise.all([MEMBER, NEWCOMER].map(year.opensTheApp));
  await navigate(member, 'Feed');
  await link(member, 'New post').click();
  await fill(member, { 'What would you like to say?': 'Drones will never replace a level.' });
  await button(member, 'Post').click();

  await navigate(ben, 'Feed');
  await link(ben, 'Comments').click();
  await fill(ben, { 'Add a comment': INSULT });
  await button(ben, 'Send').click();

  await link(member, 'Comments 1').click();
  await chooseFromMenu(member, 'Options for the comment', 'Report this comment');
  await fill(member, { 'What is wrong?': 'It is an insult.' });
  await confirm(member, 'Send report');

  const office = await year.opensTheApp(OFFICE);
  await link(office, 'report to look into').click();
  await see(office, INSULT);
  await checkpoint(office, 'year-07-report');
  await button(office, 'Remove').click();
  await fill(office, { Reason: 'Argue the point, not the person.' });
  await field(office, 'Mute as well').selectOption('For 7 days');
  await confirm(office, 'Remove');

  await notSee(member, INSULT);
  await button(ben, 'Back').click();
  await link(ben, /Notifications/).click();
  await see(ben, 'You cannot post, comment or chat until');
}
