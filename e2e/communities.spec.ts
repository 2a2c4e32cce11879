import { dues } from '@rollbook/contract/dues';
import { designCategory } from '../apps/server/test/applying';
import { drawLogo } from '../apps/server/dev/pictures';
import { startSmtp } from '../apps/server/dev/stand-ins/smtp';
import {
  button,
  checkpoint,
  chooseFile,
  dialog,
  expect,
  field,
  fill,
  link,
  notSee,
  see,
  signUp,
  test,
} from './support';

test('a member picks a community, switches to another, and finds a third to join', async ({
  server,
  guild,
  open,
}) => {
  const writers = await server.community({ name: 'Society of Writers', brandColor: '#8a2b4a' });
  await server.community({
    name: 'College of Actuaries',
    about: 'For those who price risk.',
    brandColor: '#2f6b35',
  });
  await server.community({ name: 'College of Spies', listed: false });
  const member = await guild.member();
  await writers.faculty({ account: member });

  const page = await open('/', member);
  await expect(link(page, 'Society of Writers')).toContainText('Faculty');
  await checkpoint(page, 'picker');
  await link(page, 'Guild of Surveyors').click();
  await link(page, 'Guild of Surveyors: switch community').click();
  await link(page, 'Society of Writers').click();
  await link(page, 'Society of Writers: switch community').click();

  await page.getByRole('searchbox').fill('spies');
  await see(page, 'No other community has that name');
  await page.getByRole('searchbox').fill('coll');
  await link(page, 'College of Actuaries').click();
  await expect(link(page, 'Apply to join')).toHaveAttribute('href', /\/application$/);
});

test('the join page leads a visitor through sign-up to the application', async ({
  guild,
  open,
  hasTouch,
}) => {
  await designCategory(guild, { open: false }, 'Honorary');
  await guild.owner.call(dues.savePlan, {
    categoryId: guild.categoryId,
    price: 10_000,
    joiningFee: 2500,
    tax: { percent: 20, included: false },
  });
  const page = await open(`/join/${guild.slug}`);
  await see(page, 'Full Member');
  await expect(page.getByText(/120\.00 · 1 year from the day of joining · .*30\.00 to join/)).toBeVisible();
  await notSee(page, 'Honorary');
  await checkpoint(page, 'join');
  await expect(page.getByRole('link')).toHaveText(['Apply to join', 'Already a member?']);
  await link(page, 'Apply to join').click();
  await signUp(page, { name: 'Nora Brandt', email: 'nora@example.org' });
  await expect(page).toHaveURL('/c/guild/application');
  await see(page, 'Step 1 of 4');
  // Home would be her only tab.
  await expect(page.getByRole('navigation')).toHaveCount(hasTouch ? 0 : 1);
});

test("an owner's settings reach a member's open screen and the join page", async ({ guild, open }) => {
  const home = await open('/c/guild', await guild.member());
  await see(home, 'Guild of Surveyors');
  const page = await open('/c/guild/admin', guild.owner);
  await link(page, 'Settings').click();
  await fill(page, { Name: 'Royal Guild', About: 'Measuring the land since 1911.' });
  await checkpoint(page, 'settings');
  await chooseFile(button(page, 'Choose a logo'), { name: 'logo.png', bytes: await drawLogo('#0f6e6e') });
  await expect(link(home, 'switch community').locator('img')).toBeVisible();
  await field(page, 'Time zone').selectOption('America/New_York');
  await page.getByRole('radio', { name: 'Teal' }).click();
  await page.getByRole('switch', { name: 'Applications' }).click();
  await button(page, 'Save settings').click();
  await see(home, 'Royal Guild');
  await checkpoint(page, 'settings-saved');

  const join = await open('/join/guild');
  await see(join, 'Measuring the land since 1911.');
  await see(join, 'Applications are closed');
  await notSee(join, 'Apply to join');
});

test.describe('with no mail server', () => {
  test.use({ serverOptions: { mail: false } });

  test('the operator connects and tests one, and adds a community', async ({ guild, open }) => {
    const smtp = await startSmtp({ password: 'letterbox' });
    const page = await open(
      '/c/guild/admin/settings',
      await guild.person({ duties: ['owner'], isOperator: true }),
    );
    await see(page, 'Not set up');
    await page.goto('/account');
    await link(page, 'Server').click();
    await see(page, 'Links work only on this computer');
    await checkpoint(page, 'server');

    async function saveAndTest(values) {
      await fill(dialog(page), values);
      await checkpoint(page, 'server-mail');
      await button(page, 'Save').click();
      await button(page, 'Send a test').click();
      await button(page, 'Send').click();
    }
    await button(page, 'Connect a mail server').click();
    await saveAndTest({
      Host: '127.0.0.1',
      Port: String(smtp.port),
      User: 'office',
      Password: 'wrong',
      Sender: 'office@example.org',
    });
    await see(page, 'The mail server refused the user or the password.');
    await button(page, 'Close').click();
    await button(page, 'Change').click();
    await expect(field(page, 'Password')).toHaveValue('');
    await saveAndTest({ Password: 'letterbox' });
    await see(page, 'The mail server took the message.');
    expect(smtp.received).toHaveLength(1);
    await smtp.close();

    await button(page, 'Add a community').click();
    await fill(page, { Name: 'Society of Writers' });
    await button(page, 'Create community').click();
    await expect(page).toHaveURL('/c/society-of-writers');
    await see(page, '1 of 9 done');
  });
});
