import {
  button,
  checkpoint,
  expect,
  field,
  fill,
  heading,
  link,
  notSee,
  PASSWORD,
  see,
  signIn,
  test,
} from './support';

test('check 1: a new user is asked to apply to a community', async ({ server, open }) => {
  const page = await open('/');
  await see(page, 'Forgot your password?');
  await checkpoint(page, 'sign-in');
  await signIn(page, await server.user());
  await see(page, 'Apply to a community to begin.');
  await checkpoint(page, 'start');
});

test('signing up, with slips along the way, and proving the address', async ({ server, open }) => {
  const page = await open('/sign-in');
  await link(page, 'Create an account').click();
  await fill(page, {
    'Full name': 'Nora Brandt',
    'E-mail address': 'nora at example.org',
    Password: 'short',
  });
  await button(page, 'Create account').click();
  await see(page, 'Enter an e-mail address such as');
  await see(page, 'Use at least 8 characters.');
  await expect(field(page, 'E-mail address')).toBeFocused();
  await checkpoint(page, 'sign-up-errors');

  await fill(page, { 'E-mail address': ' Nora@Example.org', Password: PASSWORD });
  await button(page, 'Create account').dblclick();
  await button(page, 'Enter the code').click();
  const code = await server.codeSentTo('nora@example.org');
  await fill(page, { Code: code === '000000' ? '111111' : '000000' });
  await button(page, 'Confirm').click();
  await see(page, 'This code is wrong or has expired.');
  await checkpoint(page, 'prove');
  await fill(page, { Code: code });
  await button(page, 'Confirm').click();
  await see(page, 'Your address is confirmed.');
  await notSee(page, 'Confirm your e-mail address');
});

test('a link opened while signed out is kept through a password reset and sign-in @two-servers', async ({
  server,
  guild,
  open,
}) => {
  const page = await open('/c/guild/admin/members?status=active');
  await signIn(page, guild.owner, 'not my password');
  await see(page, 'The e-mail address or the password is wrong.');
  await link(page, 'Forgot your password?').click();
  await expect(heading(page, 'Reset your password')).toBeVisible();
  await fill(page, { 'E-mail address': guild.owner.email });
  await button(page, 'Send me a code').click();
  await see(page, 'code is on its way');
  await fill(page, { Code: await server.codeSentTo(guild.owner.email), 'New password': 'a new password' });
  await button(page, 'Set new password').click();
  await signIn(page, guild.owner, 'a new password');
  await expect(heading(page, 'Members')).toBeVisible();
  await expect(page).toHaveURL('/c/guild/admin/members?status=active');
});

test('the session renews silently, and a refused renewal leads to sign-in and back', async ({
  server,
  guild,
  open,
}) => {
  const member = await guild.member({ endsInDays: 360 });
  const page = await open('/c/guild', member);
  await see(page, member.name);

  server.clock.advance({ minutes: 16 });
  await link(page, 'Notifications').click();
  await see(page, 'Nothing yet');

  server.clock.advance({ days: 181 });
  await page.reload();
  await signIn(page, member);
  await expect(heading(page, 'Notifications')).toBeVisible();
});

test('signing out leaves nothing of the user in the browser', async ({ guild, open, hasTouch }) => {
  const member = await guild.member({ name: 'Ada Quill' });
  const page = await open('/c/guild/me', member);
  const stored = async () => JSON.stringify(await page.context().storageState());
  await expect.poll(stored).toContain('Ada Quill');

  await link(page, 'Account').click();
  await see(page, 'Download my data');
  if (hasTouch) await expect(page.getByRole('button').last()).toHaveText('Sign out');
  await button(page, 'Sign out').click();
  await expect(page).toHaveURL('/sign-in');
  await expect.poll(stored).not.toMatch(/Ada Quill|rollbook_refresh/);
});

test.describe('with no mail server', () => {
  test.use({ serverOptions: { mail: false } });

  test('nothing pretends to send a code', async ({ open }) => {
    const page = await open('/reset');
    await see(page, 'E-mail is not set up on this server');
    await expect(button(page, 'Send me a code')).toHaveCount(0);
  });
});
