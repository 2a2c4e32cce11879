import { codeShown, turnOnTwoStep } from '../apps/server/test/signing-in';
import {
  button,
  checkpoint,
  dialog,
  expect,
  fill,
  heading,
  link,
  notSee,
  PASSWORD,
  see,
  signIn,
  test,
  text,
} from './support';

async function atProvider(page, address) {
  await fill(page, { 'University address': address });
  await button(page, 'Continue').click();
}

test('a member changes their address and password, and ends a sign-in', async ({
  server,
  guild,
  open,
  request,
}) => {
  const member = await guild.member({ name: 'Ada Quill' });
  await request.post(`${server.url}/api/v1/auth/sign-in`, {
    data: { email: member.email, password: PASSWORD },
    headers: { 'user-agent': 'okhttp/4.12.0' },
  });
  const page = await open('/account', member);
  await see(page, 'This device');
  await checkpoint(page, 'security-account');
  await button(page, 'End: The app on Android').click();
  await see(page, 'The app on Android is signed out.');

  const email = 'ada@example.org';
  await button(page, 'Change my address').click();
  await fill(page, { 'New e-mail address': email, 'Current password': PASSWORD });
  await checkpoint(page, 'security-address');
  await button(page, 'Use this address').click();
  await see(page, `Enter the six digits sent to ${email}`);
  await expect.poll(() => server.mailTo(email)).toHaveLength(1);
  await fill(page, { Code: await server.codeSentTo(email) });
  await button(page, 'Confirm').click();
  await see(page, 'Your address is changed.');

  await button(page, 'Change my password').click();
  await fill(page, { 'New password': 'a better password', 'Current password': PASSWORD });
  await button(page, 'Save the password').click();
  await see(page, 'Your password is saved');
  await button(page, 'Sign out').click();
  await signIn(page, { email }, 'a better password');
  await expect(page).toHaveURL('/c/guild');
});

test('an owner requires two-step sign-in, and a clerk is led to set it up', async ({
  server,
  guild,
  open,
}) => {
  const clerk = await guild.person({ name: 'Carl Clerk', duties: ['membership'] });
  const page = await open('/c/guild/admin/members', clerk);
  await see(page, 'Carl Clerk');

  const owner = await turnOnTwoStep(server, guild.owner);
  const office = await open('/c/guild/admin/team');
  await signIn(office, guild.owner);
  await fill(office, { 'Authenticator code': owner.next() });
  await checkpoint(office, 'security-second-step');
  await button(office, 'Sign in').click();
  await button(office, 'Require it').click();
  await see(dialog(office), 'The duties of 1 person');
  await button(dialog(office), 'Require it').click();
  await see(office, 'It is required of staff.');
  await checkpoint(office, 'security-rule');

  await see(page, 'Guild of Surveyors requires two-step sign-in of its staff.');
  await checkpoint(page, 'security-on-hold');
  await link(page, 'Set it up').click();
  await fill(page, { 'Current password': PASSWORD });
  await button(page, 'Continue').click();
  const secret = (await text(page, /^([A-Z2-7]{4} ){7}/).innerText()).replaceAll(' ', '');
  await fill(page, { Code: codeShown(server, secret) });
  await checkpoint(page, 'security-key');
  await button(page, 'Turn on').click();
  const recoveryCode = await text(page, /^([a-f\d]{4}-){3}/)
    .first()
    .innerText();
  await checkpoint(page, 'security-recovery');
  await button(page, 'I have kept them').click();
  await expect(heading(page, 'Members')).toBeVisible();
  await see(page, guild.owner.name);
  await notSee(page, 'Your duties are on hold');

  const newLaptop = await open('/account/two-step');
  await signIn(newLaptop, clerk);
  await button(newLaptop, 'Use a recovery code').click();
  await fill(newLaptop, { 'Recovery code': recoveryCode });
  await button(newLaptop, 'Sign in').click();
  await see(newLaptop, '9 codes left');
  await checkpoint(newLaptop, 'security-two-step');
});

test('single sign-on joins an account by a code, keeps the link that was opened, and is unlinked and linked', async ({
  server,
  guild,
  open,
}) => {
  const member = await guild.member();
  const page = await open('/c/guild/notifications');
  const providerButton = button(page, 'Continue with Northgate University');
  await expect(providerButton).toBeVisible();
  await checkpoint(page, 'security-sign-in');
  await providerButton.click();
  await button(page, 'Cancel').click();
  await see(page, 'Northgate University did not sign you in.');
  await button(page, 'Go back').click();

  await providerButton.click();
  await atProvider(page, member.email);
  await see(page, `${member.email} already has an account.`);
  await expect.poll(() => server.mailTo(member.email)).toHaveLength(1);
  await fill(page, { Code: await server.codeSentTo(member.email) });
  await checkpoint(page, 'security-join');
  await button(page, 'Link and sign in').click();
  await expect(heading(page, 'Notifications')).toBeVisible();

  await page.goto('/account');
  await button(page, 'Unlink Northgate University').click();
  await button(dialog(page), 'Unlink').click();
  await button(page, 'Link Northgate University').click();
  await fill(page, { 'Current password': PASSWORD });
  await button(page, 'Continue to Northgate University').click();
  await atProvider(page, 'at.work@example.org');
  await see(page, 'Linked · at.work@example.org');

  const elsewhere = await open('/c/guild/card');
  await button(elsewhere, 'Continue with Northgate University').click();
  await atProvider(elsewhere, 'at.work@example.org');
  await expect(elsewhere).toHaveURL('/c/guild/card');
  await see(elsewhere, member.name);
});
