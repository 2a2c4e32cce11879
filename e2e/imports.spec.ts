import {
  button,
  checkpoint,
  chooseFile,
  dialog,
  downloaded,
  expect,
  field,
  fill,
  link,
  notSee,
  see,
  test,
} from './support';

const LIST = `Our roll, spring
Member no;Name;E-mail;Level;Status;Joined;Paid until;Licence;Shoe size
0041;Ésaïe Gärber;esaie@example.org;Fellow;Current;01/02/2015;01/02/2099;L-1;43
0042;Bo Lind;bo@example.org;Fellow;Current;03/04/2016;05/06/2099;L-2;39
0043;Cy Moss;cy at example.org;Fellow;Current;;;;
;Ada Quill;ada@example.org;;;;07/08/2099;L-4;`;

test('a list is read, rehearsed, applied, exported and undone, and a member claims her record', async ({
  server,
  guild,
  open,
}) => {
  await guild.member({ name: 'Ada Quill', email: 'ada@example.org' });
  const page = await open('/c/guild/admin/imports', guild.owner);
  await see(page, 'Bring in your member list');
  await checkpoint(page, 'imports-start');
  await chooseFile(button(page, 'Choose a file'), { name: 'roll.csv', bytes: Buffer.from(LIST, 'latin1') });
  await see(page, 'This file is not UTF-8 text.');
  await field(page, 'Text encoding').selectOption('Western European (windows-1252)');
  await button(page, 'Rehearse again').click();
  await see(page, 'could be day-first or month-first');
  await see(page, 'Ésaïe Gärber');
  await page.getByRole('radio', { name: 'Day first' }).click();
  await checkpoint(page, 'imports-matches');
  await field(page, 'Column Licence').selectOption('Leave out');
  await button(page, 'Rehearse again').click();
  await see(page, 'Licence, Shoe size');
  await page.getByRole('tab', { name: 'How the file is read' }).click();
  await expect(button(page, 'Rehearse again')).toBeVisible();
  await expect(button(page, 'Apply')).toBeVisible();
  await field(page, 'Column Licence').selectOption('A new text field');
  await expect(button(page, 'Apply')).toHaveCount(0);
  await checkpoint(page, 'imports-changed');
  await page.getByRole('tab', { name: 'What would happen' }).click();
  await see(page, 'New fields');

  await see(page, 'It adds 2 people and changes 1.');
  await see(page, 'Shoe size');
  await see(page, '"cy at example.org" is not an e-mail address.');
  expect(await downloaded(page, 'Download them to mend')).toContain('0043,Cy Moss');
  await page.getByRole('tab', { name: 'Changed (1)' }).click();
  await see(page, '→ 7 August 2099');
  await checkpoint(page, 'imports-rehearsal');
  await button(page, 'Apply').click();
  await button(dialog(page), 'Apply').click();
  await see(page, 'The import is applied');
  await checkpoint(page, 'imports-applied');
  await button(page, 'Invite 2 active members').click();
  expect(await downloaded(page, 'CSV')).toMatch(/Bo Lind.*\/invitation\/guild\//);

  const member = await open('/join/guild', await server.user());
  await link(member, 'Already a member?').click();
  await fill(member, { 'E-mail address': 'esaie@example.org' });
  await button(member, 'Find my record').click();
  await see(member, 'Look in your inbox');
  await checkpoint(member, 'imports-already-a-member');
  await member.goto(/http\S+/.exec((await server.mailTo('esaie@example.org'))[0].text)[0]);
  await member.getByRole('button', { name: 'Accept' }).click();
  await see(member, '1 Feb 2099');

  const address = page.url();
  await page.goto('/c/guild/admin/members');
  await field(page, 'Account').selectOption('Invited');
  await see(page, '1 person');
  await notSee(page, 'Gärber');
  await checkpoint(page, 'imports-members');
  await button(page, 'Export').click();
  expect((await downloaded(page, 'CSV')).trim().split('\r\n').slice(1)).toEqual([
    '0042,Bo Lind,bo@example.org,,,Fellow,,active,2016-04-03,2099-06-05,No,,L-2',
  ]);
  await page.goto(address);
  await button(page, 'Undo').click();
  await button(dialog(page), 'Undo').click();
  await see(page, 'Kept, since they have signed in.');
});

test('those with no address are not counted among those to invite, and can be listed', async ({
  guild,
  open,
}) => {
  const page = await open('/c/guild/admin/imports', guild.owner);
  const bytes = Buffer.from('Name,Email,Expires\nBo Lind,bo@example.org,2099-01-01\nCy Moss,,2099-01-01');
  await chooseFile(button(page, 'Choose a file'), { name: 'roll.csv', bytes });
  await button(page, 'Apply').click();
  await button(dialog(page), 'Apply').click();
  await button(page, 'Invite 1 active member').click();
  await button(page, 'Send invitations').click();
  await see(page, 'Invite: finished');
  await notSee(page, 'Invite 1 active member');
  await see(page, '1 active member has no e-mail address');
  await checkpoint(page, 'imports-no-address');
  await link(page, 'See who').click();
  await see(page, 'Cy Moss');
  await notSee(page, 'Bo Lind');
});
