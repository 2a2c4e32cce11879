import { device, launch, press, see, server, signIn } from './support';

test('a link opened while signed out is kept through sign-in, which lasts until signing out', async () => {
  const guild = await server.community();
  const member = await guild.member({ name: 'Zoë Ångström' });
  await launch(`/c/${guild.slug}/notifications`);
  await signIn(member, 'not my password');
  await see('The e-mail address or the password is wrong.');
  await signIn(member);
  await see('Nothing yet');

  const [refreshToken] = device.keychain.values();
  expect(refreshToken).toBeTruthy();
  expect([...device.storage.values()].join()).not.toContain(refreshToken);

  server.clock.advance({ days: 1 });
  await launch('/account');
  await see(member.email);
  await press('Sign out');
  await see('Forgot your password?');
  expect(device.keychain.size).toBe(0);
});
