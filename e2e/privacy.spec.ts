import { readFile } from 'node:fs/promises';
import { strFromU8, unzipSync } from 'fflate';
import { button, checkpoint, dialog, expect, fill, link, PASSWORD, see, signIn, test, text } from './support';

test('a member downloads their data and leaves the community', async ({ guild, open }) => {
  const page = await open('/c/guild/me', await guild.member({ name: 'Ada Quill' }));
  await link(page, 'Account').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    text(page, 'Download my data').click(),
  ]);
  expect(strFromU8(unzipSync(await readFile(await download.path()))['data.json'])).toContain('Ada Quill');

  await page.goBack();
  await button(page, 'Leave this community').click();
  await button(dialog(page), 'Leave this community').click();
  await see(page, 'Apply to a community to begin.');
});

test('an account is deleted from its web page, after its holder is told what stays', async ({
  guild,
  open,
}) => {
  const office = await open('/c/guild/admin/settings', guild.owner);
  await fill(office, { 'Years to keep a name': '3' });
  await button(office, 'Save the period').click();
  await see(office, 'The period is saved.');
  await office.goto('/account/delete');
  await see(office, 'You are the only lasting owner of Guild of Surveyors');

  const member = await guild.member();
  const page = await open('/account/delete');
  await signIn(page, member);
  await see(page, 'sees your name on them for 3 years');
  await fill(page, { 'E-mail address': member.email, 'Current password': 'not it' });
  await button(page, 'Delete my account for good').click();
  await see(page, 'This is not your password.');
  await checkpoint(page, 'delete-account');
  await fill(page, { 'Current password': PASSWORD });
  await button(page, 'Delete my account for good').click();
  await see(page, 'Your account is deleted.');
  await signIn(page, member);
  await see(page, 'The e-mail address or the password is wrong.');
});
