import { memberFields } from '../packages/contract/src/member-fields';
import { records } from '../packages/contract/src/records';
import { nameOf } from '../apps/server/dev/names';
import {
  button,
  checkpoint,
  chooseFile,
  dialog,
  drawPdf,
  expect,
  field,
  fill,
  heading,
  link,
  notSee,
  see,
  test,
} from './support';

const choose = (within, label, option) => field(within, label).selectOption({ label: option });
const tick = (within, name) => within.getByRole('checkbox', { name, exact: true }).click();
const isPhone = (page) => page.viewportSize().width < 768;
const closed = (page) => expect(page.getByRole('dialog')).toHaveCount(0);

async function addFields({ owner }) {
  await owner.call(memberFields.create, { scope: 'record', id: 'licence', label: 'Licence', kind: 'text' });
  await owner.call(memberFields.create, {
    scope: 'record',
    id: 'work',
    label: 'Practice',
    kind: 'choices',
    options: ['Land', 'Marine', 'Mining'],
  });
}

test('the office filters, sorts and saves the list, and acts on everyone who matches', async ({
  server,
  guild,
  open,
}) => {
  await addFields(guild);
  await guild.chapter('North');
  for (let index = 0; index < 60; index++)
    await guild.record({ name: nameOf(index), email: `m${index}@example.org`, endsInDays: 5 + index * 5 });
  const page = await open('/c/guild/admin/members', guild.owner);
  await see(page, '61 people');
  await checkpoint(page, 'roll');

  await choose(page, 'Expiry', 'Next 30 days');
  await see(page, '6 people');
  if (isPhone(page)) await choose(page, 'Sort', 'Expires last');
  else for (let press = 0; press < 2; press++) await button(page, 'Expires').click();
  const top = async (index) => (await link(page, nameOf(index)).boundingBox()).y;
  await expect
    .poll(async () => (await top(5)) < (await top(4)) && (await top(4)) < (await top(0)))
    .toBe(true);

  // The second tick comes before the rows have been drawn again.
  await page
    .getByRole('checkbox', { name: new RegExp(`^Select (${nameOf(1)}|${nameOf(2)})$`) })
    .evaluateAll((boxes) => boxes.forEach((box) => box.click()));
  await checkpoint(page, 'roll-selected');
  await button(page, 'Fill a field').click();
  await choose(page, 'Field', 'Practice');
  await tick(page, 'Marine');
  await button(page, 'Fill it for 2 people').click();
  await see(page, 'Done for 2 people');
  await button(page, 'Dismiss').click();

  await button(page, 'More filters').click();
  await choose(page, 'Field', 'Practice');
  await page.getByRole('radio', { name: 'Marine' }).click();
  await checkpoint(page, 'roll-filter');
  await button(page, 'Add filter').click();
  await button(page, 'More filters').click();
  await choose(page, 'Condition', 'is empty');
  await button(page, 'Add filter').click();
  if (!isPhone(page)) {
    await button(page, 'Columns').click();
    await tick(page, 'Practice');
    await tick(page, 'Category');
    await Promise.all([page.waitForResponse(/roll\/columns/), button(page, 'Done').click()]);
  }
  await page.reload();
  await see(page, /^2 people$/);
  await see(page, 'Practice includes Marine');
  await see(page, 'Licence is empty');
  await button(page, 'Lists').click();
  await fill(page, { 'Save this filter as': 'Marine renewals' });
  await button(page, 'Save list').click();
  await expect(heading(page, 'Marine renewals')).toBeVisible();
  await checkpoint(page, 'roll-list');

  await page.goto('/c/guild/admin/members');
  await see(page, '61 people');
  if (!isPhone(page)) await expect(page.getByRole('columnheader', { name: 'Practice' })).toBeVisible();
  await tick(page, 'Select everyone who matches');
  await tick(page, `Select ${nameOf(0)}`);
  await button(page, 'Assign a chapter').click();
  await choose(dialog(page), 'Chapter', 'North');
  await button(page, 'Assign 60 people').click();
  await see(page, 'Assign to North');
  await page.reload();
  await see(page, 'Done for 60 people');
  await page.emulateMedia({ colorScheme: 'dark' });
  await checkpoint(page, 'roll-assigned');
  await choose(page, 'Chapter', 'No chapter');
  await see(page, /^1 person$/);

  await button(page, 'Lists').click();
  await button(page, 'Marine renewals').click();
  await see(page, /^2 people$/);
  await tick(page, 'Select everyone who matches');
  await button(page, 'Invite').click();
  await see(page, 'Invite: 2 people');
  await button(page, 'Send invitations').click();
  await see(page, 'Invite: finished');
  await expect
    .poll(() => server.smtp.received.map(({ to }) => to).sort())
    .toEqual(['m1@example.org', 'm2@example.org']);
});

test('a person is added by hand past two likely mistakes, and their record is kept', async ({
  guild,
  open,
}) => {
  await addFields(guild);
  await guild.category('Fellow');
  await guild.record({ name: 'Zoë Ångström' });
  const page = await open('/c/guild/admin/members', guild.owner);
  await link(page, 'Add a person').click();
  await fill(page, { 'Full name': 'Zoe Angstrom', Number: '00001', Licence: 'L-204' });
  await checkpoint(page, 'add-person');
  await button(page, 'Add member').click();
  await button(dialog(page), 'Close').click();
  // Sending the form again is not a confirmation.
  await page.getByRole('textbox', { name: 'Full name' }).press('Enter');
  await link(dialog(page), 'Zoë Ångström').click();
  await see(page, 'Member record');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.goBack();
  await see(dialog(page), 'Zoë Ångström is already on record');
  await checkpoint(page, 'add-lookalike');
  await button(page, 'This is someone else: add them').click();
  await see(page, 'Zoë Ångström already has this number. The next free one is 00002.');
  await fill(page, { Number: '' });
  await button(page, 'Add member').click();
  await see(page, 'Added by hand');
  await see(page, 'L-204');

  await page.getByRole('button', { name: /^Edit \d/ }).click();
  await tick(page, 'For life');
  await button(page, 'Save').click();
  await see(page, /Last day: .* → for life/);
  await button(page, 'Edit details').click();
  await choose(dialog(page), 'Category', 'Fellow');
  await button(page, 'Save').click();
  await see(page, 'Category: Full Member → Fellow');
  await closed(page);
  await checkpoint(page, 'record-kept');
  await chooseFile(button(page, 'Attach a document'), { name: 'diploma.pdf', bytes: drawPdf('Diploma') });
  await see(page, 'Attached by the office');
  await checkpoint(page, 'record-documents');

  await button(page, 'Record a death').click();
  await button(page, 'Record the death').click();
  await see(page, 'Deceased');
  await button(page, 'Take this back').scrollIntoViewIfNeeded();
  await checkpoint(page, 'record-death');
  await button(page, 'Take this back').click();
  await see(dialog(page), 'Any role or duty has to be given again by an owner.');
  await button(dialog(page), 'Take this back').click();
  await see(page, /^For life, from/);
  await notSee(page, 'Deceased');

  await page.goto(`/c/guild/admin/members/${guild.owner.id}`);
  await button(page, 'Admit as a member').click();
  await button(page, 'Admit').click();
  await see(page, 'Number 00003');
  await page.goto('/c/guild/card');
  await see(page, '00003');
});

test('when the office and the member edit one record, the second is told and loses nothing', async ({
  guild,
  open,
}) => {
  await addFields(guild);
  const member = await guild.member({ name: 'Inês Carvalho', phone: '111' });
  const office = await open(`/c/guild/admin/members/${member.id}`, guild.owner);
  await button(office, 'Edit details').click();
  await fill(office, { Phone: '222', Licence: 'L-9' });

  const own = await open('/c/guild/me', member);
  await button(own, 'Edit contact details').click();
  await fill(dialog(own), { Phone: '333', Address: '1 Quay Street' });
  await button(dialog(own), 'Save').click();
  await closed(own);

  await see(office, 'Someone else changed this record');
  await see(office, 'On the record now: 333');
  await office.keyboard.press('Escape');
  await button(office, 'Edit details').click();
  await expect(field(office, 'Phone')).toHaveValue('222');
  await expect(field(office, 'Address')).toHaveValue('1 Quay Street');
  await checkpoint(office, 'record-overtaken');
  await button(office, 'Save my changes too').click();
  await see(office, 'Phone: 333 → 222');
  await see(own, 'L-9');
  await checkpoint(own, 'own-record');
  expect(await member.call(records.mine)).toMatchObject({ phone: '222', address: '1 Quay Street' });
});

test('chapters, fields and numbers are set up, and what is in use has a way out', async ({ guild, open }) => {
  const id = await guild.record({
    chapterId: await guild.chapter('Old Town'),
    categoryId: await guild.category('Associate'),
  });
  const page = await open('/c/guild/admin', guild.owner);
  await link(page, 'Chapters').click();
  await button(page, 'New chapter').click();
  await fill(page, { Name: 'Harbour' });
  await button(page, 'Add chapter').click();
  await closed(page);
  await checkpoint(page, 'chapters');
  await button(page, 'Delete Old Town').click();
  await see(page, 'Old Town has 1 person in it');
  await choose(page, 'Move them to', 'Harbour');
  await button(page, 'Move them and delete it').click();
  await expect(link(page, /Harbour\s*1 person/)).toBeVisible();
  await expect(button(page, 'Delete Old Town')).toHaveCount(0);

  await page.goto('/c/guild/admin/categories');
  await link(page, 'Associate').click();
  await button(page, 'Delete category').click();
  await button(dialog(page), 'Delete category').click();
  await button(page, 'Merge into another').click();
  await choose(page, 'Move them to', 'Full Member');
  await button(page, 'Merge and delete').click();
  await see(page, 'Empty and delete Associate: finished');
  await expect(page.getByRole('link', { name: 'Associate' })).toHaveCount(0);

  await page.goto('/c/guild/admin/fields');
  await button(page, 'Add a record field').click();
  await choose(page, 'Kind of answer', 'One choice');
  await fill(page, { Name: 'Grade', Options: 'First\nSecond' });
  await button(page, 'Add field').click();
  await button(page, 'Add a profile field').click();
  await fill(page, { Name: 'Favourite instrument' });
  await button(page, 'Add field').click();
  await closed(page);
  await checkpoint(page, 'fields');
  const { version, fields } = await guild.owner.call(records.get, { id });
  await guild.owner.call(records.update, { id, version, values: { [fields[0].id]: 'First' } });
  await page.getByRole('button', { name: /^Grade/ }).click();
  await fill(page, { Options: 'Second\nThird' });
  await button(page, 'Save').click();
  await see(page, '“First” is chosen for 1 person');
  await button(page, 'Delete field').click();
  await button(dialog(page), 'Delete field').click();
  await see(page, 'Grade is filled in for 1 person');
  await button(page, 'Delete with its values').click();
  await see(page, 'Grade is deleted');

  await page.goto('/c/guild/admin/numbers');
  await fill(page, { Prefix: 'GS-{year}-', Digits: '3', 'Count on from': '40' });
  await see(page, /^GS-\d{4}-042$/);
  await checkpoint(page, 'numbers');
  await button(page, 'Save pattern').click();
  await see(page, 'The pattern is saved');
  expect((await guild.owner.call(records.get, { id: await guild.record() })).number).toMatch(
    /^GS-\d{4}-040$/,
  );
});
