import { drawLogo } from '../apps/server/dev/pictures';
import { installationForCommands } from '../apps/server/test/processes';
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
  PASSWORD,
  see,
  signUp,
  test as base,
  text,
} from './support';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async server({}, provide) {
    const site = await installationForCommands();
    await provide(site);
    await site.close();
  },
});

test('an association goes from the printed link to a green scan, with no mail server', async ({
  server,
  open,
}) => {
  const setupLink = await server.rollbook(['serve']).printed(/http\S+\/setup\S+/);
  const page = await open(setupLink);
  await see(page, 'Links work only on this computer');
  await checkpoint(page, 'setup');
  await button(page, 'Reach it from a phone').click();
  await see(page, 'PUBLIC_URL=https://');
  await checkpoint(page, 'setup-https');
  await button(page, 'Close').click();

  await fill(page, { Name: 'Guild of Surveyors', 'First category of membership': 'Chartered' });
  await expect(field(page, 'Short name')).toHaveValue('guild-of-surveyors');
  await expect(field(page, 'Time zone')).toHaveValue('UTC');
  await field(page, 'Currency').selectOption('GBP');
  await chooseFile(button(page, 'Choose a logo'), { name: 'logo.png', bytes: await drawLogo('#8a2b4a') });
  await page.getByRole('radio', { name: 'Burgundy' }).click();
  await checkpoint(page, 'setup-look');
  await fill(page, {
    'Short name': 'Guild',
    'Full name': 'Asha Rao',
    'E-mail address': 'asha@example.org',
    Password: 'short',
  });
  await button(page, 'Create community').click();
  await see(page, 'Use at least 8 characters.');
  await fill(page, { Password: PASSWORD });
  await button(page, 'Create community').dblclick();

  await see(page, '0 of 9 done');
  await expect(link(page, 'switch community').locator('img')).toBeVisible();
  await checkpoint(page, 'setup-next-steps');
  const applicant = await open(await text(page, `${server.url}/join/guild`).innerText());
  await link(applicant, 'Apply to join').click();
  await signUp(applicant, { name: 'Ada King', email: 'ada@example.org' });
  for (const step of [1, 2, 3]) {
    await see(applicant, `Step ${step} of 4`);
    await button(applicant, 'Continue').click();
  }
  await field(applicant, 'I make this declaration').click();
  await button(applicant, 'Submit application').click();

  await link(page, 'Approve the first application').click();
  await link(page, 'Ada King').click();
  await see(page, 'Chartered');
  await button(page, 'Approve').click();
  await button(dialog(page), 'Approve').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await link(page, 'Home').click();
  await link(page, 'Scan their card').click();
  await fill(page, { 'Membership number': '00001' });
  await button(page, 'Check number').click();
  await see(page, 'Ada King');
  await page.goto('/');
  await see(page, '4 of 9 done');

  await button(page, 'Skip all').click();
  await notSee(page, 'Next steps');
  await see(await open(setupLink), 'This server is already set up');
});
