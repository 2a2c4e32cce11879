import { browseProvider, device, launch, linkProvider, press, see, server, waitFor } from './support';

const LOGIN = 'at.work@example.org';

test('single sign-on goes through the system browser and on to the link that was opened, even if the app was closed', async () => {
  const guild = await server.community();
  await linkProvider(await guild.member(), LOGIN);
  const opened = `/c/${guild.slug}/notifications`;

  device.browse = (url) => browseProvider(url, LOGIN);
  await launch(opened);
  await press('Continue with Northgate University');
  await see('Nothing yet');
  expect([...device.keychain.keys()]).toEqual(['rollbook.refresh-token']);

  await launch('/account');
  await press('Sign out');
  await see('Forgot your password?');

  let linkBack;
  device.browse = async (url) => void (linkBack = await browseProvider(url, LOGIN));
  await launch(opened);
  await press('Continue with Northgate University');
  await waitFor(() => expect(linkBack).toMatch(/^rollbook:\/\/sso\?state=[^&]+&code=[^&]+&iss=[^&]+$/));
  await launch(linkBack.replace('rollbook:/', ''));
  await see('Nothing yet');
});
