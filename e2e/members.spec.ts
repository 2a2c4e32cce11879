import { nameOf } from '../apps/server/dev/names';
import {
  button,
  checkpoint,
  dialog,
  expect,
  field,
  fill,
  heading,
  link,
  notSee,
  see,
  test,
  text,
} from './support';

test('staff find a member, suspend and reinstate them, and the member hears of it at once', async ({
  guild,
  open,
}) => {
  const member = await guild.member({ name: 'Zoë Ångström' });
  for (let index = 0; index < 20; index++)
    await guild.record({ name: nameOf(index), endsInDays: 100 - index * 7 });
  const home = await open('/c/guild', member);
  await see(home, 'Active');
  await checkpoint(home, 'home');

  const office = await open('/c/guild/admin', await guild.staff('membership'));
  await link(office, 'Members').click();
  await see(office, nameOf(0));
  await checkpoint(office, 'members');
  await office.getByRole('searchbox').fill('angs');
  await notSee(office, nameOf(0));
  await link(office, 'Zoë Ångström').click();

  await button(office, 'Suspend').click();
  await fill(office, { Reason: 'Conduct hearing' });
  await checkpoint(office, 'suspend');
  await button(dialog(office), 'Suspend').click();
  await see(home, 'Suspended');
  await link(home, /Notifications 1/).click();
  await see(home, 'Your membership is suspended');
  await checkpoint(home, 'notifications');
  await link(home, 'Your membership is suspended').click();
  await expect(link(home, /^Notifications$/)).toBeVisible();

  await button(office, 'Reinstate').click();
  await see(home, 'Active');
  await see(office, 'Conduct hearing');
  await checkpoint(office, 'record');
});

test('a note that was typed and not saved is there on coming back', async ({ guild, open }) => {
  const page = await open(`/c/guild/admin/members/${await guild.record()}`, guild.owner);
  await button(page, 'Add a note').click();
  await fill(page, { Note: 'Rang about <b>her</b> card' });
  await page.keyboard.press('Escape');
  await button(page, 'Add a note').click();
  await expect(field(page, 'Note')).toHaveValue('Rang about <b>her</b> card');
  await button(page, 'Save note').dblclick();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(text(page, 'Rang about <b>her</b> card')).toHaveCount(1);
});

test('a long list loads as it scrolls, and keeps its place after Back', async ({ guild, open }) => {
  for (let index = 100; index < 190; index++) await guild.record({ name: `Surveyor ${index}` });
  const page = await open('/c/guild/admin/members', guild.owner);
  await link(page, 'Surveyor 102').hover();
  // The font for a name further down is there before the name is.
  await expect
    .poll(() => page.evaluate(`document.fonts.check('14px "IBM Plex Sans Variable"', 'Ελένη')`))
    .toBe(true);
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(link(page, 'Surveyor 189')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });

  await link(page, 'Surveyor 189').click();
  await expect(heading(page, 'Activity')).toBeVisible();
  await page.goBack();
  await expect(link(page, 'Surveyor 189')).toBeInViewport();
});

test('a member is told that the office screens are not for them', async ({ guild, open }) => {
  const page = await open('/c/guild/admin/members', await guild.member());
  await see(page, 'Not available in this community');
  await notSee(page, 'Admin Hub');
});
