import { certificates } from '@rollbook/contract/certificates';
import { certificateFor } from '../apps/server/test/earning';
import {
  button,
  checkpoint,
  chooseFile,
  downloaded,
  drawPdf,
  expect,
  fill,
  link,
  see,
  test,
} from './support';

test('a requirement is set, outside learning is claimed and approved, and a certificate is checked and revoked', async ({
  guild,
  open,
}) => {
  const member = await guild.member({ name: 'Ada Quill' });
  const { today } = guild.context();
  const office = await open('/c/guild/admin/credits/requirements', guild.owner);
  await button(office, 'Add a kind').click();
  await fill(office, { Name: 'CPD' });
  await button(office, 'Add').click();
  await button(office, 'Change the requirement of Full Member').click();
  await fill(office, {
    'CPD (hours)': '10',
    'Years in a cycle': '3',
    'A cycle starts on': `${today.slice(0, 4) - 1}-01-01`,
  });
  await checkpoint(office, 'credits-requirement');
  await button(office, 'Save the requirement').click();
  await see(office, '10 hours of CPD, every 3 years');
  await office.goto('/c/guild/admin/credits');
  await link(office, 'Who is short').click();
  await see(office, '1 person');

  const page = await open('/c/guild/credits', member);
  await button(page, 'Claim outside learning').click();
  await fill(page, {
    'What you did': 'Scour day',
    'Who ran it': 'The college',
    Day: today,
    'Length (hours)': '7,5',
  });
  await chooseFile(button(page, 'Choose a file: Proof'), { name: 'proof.pdf', bytes: drawPdf('Attendance') });
  await checkpoint(page, 'credits-claim');
  await button(page, 'Send the claim').click();
  await office.goBack();
  await link(office, 'Ada Quill').click();
  await see(office, 'The college');
  await checkpoint(office, 'credits-review');
  await button(office, 'Approve').click();
  await see(page, '7.5 of 10 hours');
  await see(page, 'On track');
  await checkpoint(page, 'credits-mine');
  expect(await downloaded(page, 'Transcript')).toMatch(/^%PDF/);

  const { code } = await member.call(certificates.get, await certificateFor(guild, member.id));
  await page.goto('/c/guild/me');
  await link(page, 'Beams').click();
  expect(await downloaded(page, 'Download')).toMatch(/^%PDF/);
  await checkpoint(page, 'certificate');
  await page.goto(`/check/guild/${code}`);
  await see(page, 'This certificate is genuine');
  await office.goto('/c/guild/admin/certificates');
  await link(office, 'Ada Quill').click();
  await button(office, 'Revoke').click();
  await fill(office, { Reason: 'Issued by mistake' });
  await button(office, 'Revoke the certificate').click();
  await see(office, 'Revoked on');
  await page.reload();
  await see(page, 'This certificate is revoked');
});
