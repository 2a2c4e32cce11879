import {
  anotherServer,
  browseProvider,
  device,
  goTo,
  launch,
  linkProvider,
  notSee,
  pathShown,
  paying,
  press,
  see,
  server,
  signIn,
  systemBack,
} from './support';

const BRAND = {
  name: 'Bridge Engineers',
  about: 'For those who build.',
  scheme: 'bridges',
  community: 'guild',
  privacyPolicy: 'https://example.org/privacy',
};

let own, guild;
beforeAll(async () => {
  own = await anotherServer({ environment: { APP_SCHEME: BRAND.scheme } });
  guild = await own.community({ slug: 'guild', name: 'The Guild' });
});
beforeEach(() => {
  device.brand = { ...BRAND, server: own.url };
});

test("an association's app bears its name and offers its one community", async () => {
  const other = await own.community({ name: 'Another Society' });
  await launch('/');
  await see(BRAND.name);
  await see(BRAND.about);
  await notSee('Rollbook');
  await signIn(await other.member());
  await press('Become a member');
  await see('The Guild');
  await goTo('/account');
  await press('Privacy policy');
  expect(device.requests).toEqual([`open ${BRAND.privacyPolicy}`]);
});

test('single sign-on and the checkout come back by its own scheme', async () => {
  const member = await guild.member();
  await linkProvider(member, 'at.work@example.org');
  await paying.takeCards(own, guild);
  const billId = await paying.billFor(guild, member);

  device.browse = (url) => browseProvider(url, 'at.work@example.org');
  await launch('/c/guild/payments');
  await press('Continue with Northgate University');
  await press(/Annual dinner/);

  device.browse = async (url) => {
    await paying.payByCard(own, member, billId);
    const wayBack = await outside.fetch(url.replace('?', '/back?'), { redirect: 'manual' });
    return wayBack.headers.get('location');
  };
  await press('Pay by card');
  await see('Receipt (PDF)');
  expect(device.requests).toContain(`return bridges://c/guild/payments/${billId}`);
  await systemBack();
  expect(pathShown()).toBe('/c/guild/payments');
});

test('a server that leads back to another app says so before the browser opens', async () => {
  device.brand.server = server.url;
  await launch('/');
  await press('Continue with Northgate University');
  await see('leads back to another app');
});
