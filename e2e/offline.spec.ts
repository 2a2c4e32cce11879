import sharp from 'sharp';
import { button, checkpoint, expect, link, notSee, see, test } from './support';

const BANNER = "You're offline — showing saved content";

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the app reloads with no network, shows what was saved, and recovers by itself', async ({
    guild,
    open,
  }) => {
    const page = await open('/c/guild', await guild.member({ name: 'Ada Quill' }));
    await page.waitForFunction(
      () =>
        navigator.serviceWorker.controller &&
        localStorage['rollbook.cache']?.includes('"queryKey":["home.get"'),
    );

    await page.context().setOffline(true);
    await page.reload();
    await see(page, 'Ada Quill');
    await see(page, BANNER);
    await checkpoint(page, 'offline');
    await link(page, 'Notifications').click();
    await see(page, 'Not saved on this device');

    await page.context().setOffline(false);
    await see(page, 'Nothing yet');
    await notSee(page, BANNER);
  });

  test('the app can be installed', async ({ guild, open }) => {
    const page = await open('/c/guild', await guild.member());
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    const devTools = await page.context().newCDPSession(page);
    const { data, errors } = await devTools.send('Page.getAppManifest');
    const manifest = JSON.parse(data);
    expect(errors).toEqual([]);
    expect(manifest).toMatchObject({ name: 'Rollbook', start_url: '/', display: 'standalone' });
    expect(manifest.icons.map(({ sizes }) => sizes)).toEqual(['192x192', '512x512']);
    for (const { src, sizes } of manifest.icons) {
      const { width, height } = await sharp(await (await page.request.get(src)).body()).metadata();
      expect(`${width}x${height}`).toBe(sizes);
    }
  });

  test('after an update with no network the card is still there, unless its shape has changed', async ({
    guild,
    open,
  }) => {
    const page = await open('/c/guild', await guild.member());
    await page.waitForFunction(
      () => navigator.serviceWorker.controller && localStorage['rollbook.cache']?.includes('"issuedAt"'),
    );
    await page.context().setOffline(true);
    async function openCardSavedWith(before, after) {
      await page.addInitScript(
        (change) => (localStorage['rollbook.cache'] = localStorage['rollbook.cache'].replace(...change)),
        [before, after],
      );
      await page.goto('/c/guild/card');
    }

    await openCardSavedWith('"buster":"', '"buster":"older');
    await see(page, 'may be stale');
    await openCardSavedWith('"issuedAt"', '"signedAt"');
    await see(page, 'Not saved on this device');
  });
});

test('a server that is down counts as offline: nobody is signed out, and writes say why they wait', async ({
  guild,
  open,
}) => {
  const page = await open('/account', await guild.member({ name: 'Ada Quill' }));
  await page.waitForFunction(() => localStorage['rollbook.cache']?.includes('Ada Quill'));

  await page.route(/\/(api|healthz)/, (route) =>
    route.fulfill({ status: 502, body: '<h1>Bad gateway</h1>' }),
  );
  await page.reload();
  await see(page, BANNER);
  await see(page, 'Ada Quill');
  await expect(button(page, 'Sign out')).toBeDisabled();
  await see(page, 'This needs a connection.');

  await page.unrouteAll();
  await expect(button(page, 'Sign out')).toBeEnabled();
});
