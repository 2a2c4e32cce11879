import {
  button,
  checkpoint,
  chooseFile,
  drawPdf,
  expect,
  fill,
  heading,
  link,
  notSee,
  see,
  test,
} from './support';

async function sendProof(page, name) {
  await button(page, 'These are right').click();
  await button(page, 'Continue').click();
  await see(page, 'Upload a proof first.');
  await checkpoint(page, 'verification-proof');
  await chooseFile(button(page, 'Choose a file: Proof'), {
    name,
    bytes: drawPdf('Practising licence', name),
  });
  await see(page, name);
  await notSee(page, 'Upload a proof first.');
  await button(page, 'Continue').click();
  await page.getByRole('checkbox', { name: 'My details are right' }).click();
  await checkpoint(page, 'verification-submit');
  await button(page, 'Submit').click();
  await see(page, 'The office is reviewing your verification.');
}

test('a verification fails and then passes', async ({ guild, open }) => {
  const member = await guild.member({ name: 'Ada Quill' });
  const page = await open('/c/guild/me', member);
  const office = await open(`/c/guild/admin/members/${member.id}`, guild.owner);
  await button(office, 'Ask to verify').click();
  await fill(office, { Message: 'Your licence was due for renewal.' });
  await button(office, 'Send the request').click();
  await expect(button(office, 'Withdraw the request')).toBeVisible();
  await checkpoint(office, 'verification-record');

  await see(page, 'Verify your membership to keep');
  await checkpoint(page, 'verification-banner');
  await link(page, 'Verify now').click();
  await see(page, 'Your licence was due for renewal.');
  await button(page, 'Edit contact details').click();
  await fill(page, { Phone: '020 7946 0123' });
  await button(page, 'Save').click();
  await see(page, 'Your details are saved.');
  await checkpoint(page, 'verification-details');
  await sendProof(page, 'licence-2019.pdf');

  await office.goto('/c/guild/admin/verifications');
  await see(office, 'Ada Quill');
  await checkpoint(office, 'verification-queue');
  await link(office, 'Ada Quill').click();
  await see(office, '020 7946 0123');
  await expect(office.locator('canvas')).toBeVisible();
  await checkpoint(office, 'verification-review');
  await button(office, 'Failed').click();
  await fill(office, { Reason: 'This licence ran out years ago.' });
  await button(office, 'Mark as failed').click();
  await see(office, 'Nothing to review');

  await see(page, 'Your verification did not pass.');
  await see(page, 'This licence ran out years ago.');
  await sendProof(page, 'licence-now.pdf');
  await link(office, 'Ada Quill').click();
  await see(office, 'licence-now.pdf');
  await button(office, 'Verified').click();
  await see(page, 'Your membership is verified');
  await notSee(page, 'The office is reviewing');
});

test('the office asks a selection, and then everyone every year', async ({ guild, open }) => {
  for (const name of ['Ada Quill', 'Ben Rule', 'Cy Plumb'])
    await guild.member({ name, joinedOn: '2015-01-01' });
  const office = await open('/c/guild/admin/members', guild.owner);
  for (const name of ['Ada Quill', 'Ben Rule']) await office.getByRole('checkbox', { name }).click();
  await button(office, 'Ask to verify').click();
  await expect(heading(office, 'Ask to verify: 2 people')).toBeVisible();
  await checkpoint(office, 'verification-bulk');
  await button(office, 'Send the requests').click();
  await see(office, 'Done for 2 people');

  await office.goto('/c/guild/admin/verifications?status=pending');
  await see(office, 'Ben Rule');
  await notSee(office, 'Cy Plumb');
  await button(office, 'Proof and schedule').click();
  await office.getByRole('switch', { name: 'Ask everyone regularly' }).click();
  await see(office, 'Saving asks 1 member at once.');
  await checkpoint(office, 'verification-policy');
  await button(office, 'Save').click();
  await see(office, 'Cy Plumb');
});
