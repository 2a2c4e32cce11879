import { cards } from '../packages/contract/src/cards';
import { communities } from '../packages/contract/src/communities';
import { drawLogo } from '../apps/server/dev/pictures';
import { HEIC, quartersOf, turnedPhoto, UPRIGHT } from '../apps/server/test/photos';
import {
  button,
  checkpoint,
  chooseFile,
  dialog,
  drawPortrait,
  expect,
  field,
  link,
  notSee,
  see,
} from './support';
import { test } from './support/camera';

const qrCode = (page) => page.getByRole('img', { name: 'QR code of this card' });
const result = (page) => page.getByRole('status', { name: 'Result' });
const loadedPictures = (within) =>
  within.locator('img:visible').evaluateAll((images) =>
    images
      .filter((image) => image.naturalWidth)
      .map(({ src }) => src)
      .join(),
  );

async function seeVerdict(page, light, words) {
  await see(result(page), words);
  await expect(result(page).getByRole('img', { name: light })).toBeInViewport();
}

async function memberWithPhoto(guild, details) {
  const member = await guild.member({ name: 'Zoë Ångström', ...details });
  await guild.owner.call(communities.setLogo, {
    file: { name: 'logo.png', bytes: await drawLogo(guild.brandColor) },
  });
  await member.call(cards.setPhoto, { file: { name: 'me.jpg', bytes: await drawPortrait(1) } });
  return { ...member, card: await member.call(cards.get) };
}

test.describe('with the camera allowed', () => {
  test.use({ permissions: ['camera'] });

  test("check 5: a member's card scans green, and the same scan shows red once they are suspended @two-servers", async ({
    guild,
    open,
    holdUp,
  }) => {
    const member = await memberWithPhoto(guild);
    const phone = await open('/c/guild', member);
    await see(phone, 'Show my card');
    await checkpoint(phone, 'card-home');
    await link(phone, 'Show my card').click();
    await expect(qrCode(phone)).toBeInViewport({ ratio: 1 });
    await checkpoint(phone, 'card');
    await holdUp(await qrCode(phone).screenshot());

    const staff = await guild.person({ name: 'Dora Keane', duties: ['membership'] });
    const door = await open('/c/guild/admin', staff);
    await link(door, 'Scanner').click();
    await seeVerdict(door, 'green', 'Valid member');
    await see(result(door), 'Zoë Ångström');
    await expect.poll(() => loadedPictures(result(door))).toContain(member.card.photo.id);
    await checkpoint(door, 'scan-green');

    const office = await open(`/c/guild/admin/members/${member.id}`, staff);
    await button(office, 'Suspend').click();
    await button(dialog(office), 'Suspend').click();
    await see(phone, 'Suspended');

    await button(door, 'Scan again').click();
    await seeVerdict(door, 'red', 'Membership suspended');
    await checkpoint(door, 'scan-red');
    // The code was in view throughout.
    expect((await staff.call(cards.scans)).items.map((scan) => scan.result)).toEqual(['red', 'green']);

    const loadedDecoder = (page) =>
      page.evaluate(() =>
        performance.getEntriesByType('resource').some(({ name }) => name.endsWith('.wasm')),
      );
    expect([await loadedDecoder(phone), await loadedDecoder(office)]).toEqual([false, false]);
  });

  test('a member chooses a photo, takes another and removes it', async ({ guild, open, holdUp }) => {
    const member = await guild.member({
      name: 'Maria de los Ángeles Fernández-Villaverde y Castellanos Ruiz',
    });
    const photo = async () => (await member.call(cards.get)).photo;
    await holdUp(await drawPortrait(2));
    const page = await open('/c/guild/me', member);
    await page.emulateMedia({ colorScheme: 'dark' });
    await link(page, 'Show my card').click();
    await button(page, 'Add your photo').click();
    const choose = (bytes) =>
      chooseFile(button(page, 'Choose from your photos'), { name: 'me.jpg', mimeType: 'image/jpeg', bytes });
    await choose(HEIC);
    await see(page, 'This device could not open that photo');
    await checkpoint(page, 'photo-choices');

    await choose(await turnedPhoto());
    await button(page, 'Use this photo').click();
    await button(page, 'Change photo').click();
    const chosen = await photo();
    expect(await quartersOf(await (await page.request.get(chosen.url)).body())).toEqual(UPRIGHT);

    await button(page, 'Take a photo').click();
    await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
    await checkpoint(page, 'photo-camera');
    await button(page, 'Take the photo').click();
    await see(page, 'Use this photo');
    await checkpoint(page, 'photo-check');
    await button(page, 'Use this photo').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    expect((await photo()).id).not.toBe(chosen.id);
    await checkpoint(page, 'card-dark');

    await button(page, 'Change photo').click();
    await button(page, 'Remove photo').click();
    await button(page.getByRole('dialog', { name: 'Remove your photo?' }), 'Remove photo').click();
    await see(page, 'Add your photo');
  });
});

test('with the camera refused, the door is told how to allow it and types numbers, but not offline', async ({
  guild,
  open,
}) => {
  const { card } = await memberWithPhoto(guild, { endsInDays: -40 });
  const page = await open('/c/guild/admin/scanner', await guild.staff('door'));
  await see(page, "Press the icon beside this page's address and allow the camera.");
  await button(page, 'Check number').click();
  await see(page, 'This is required.');
  await checkpoint(page, 'scan-refused');

  const number = field(page, 'Membership number');
  await number.fill(card.number);
  await number.press('Enter');
  await seeVerdict(page, 'amber', 'Membership expired');
  await expect(number).toHaveValue('');
  await checkpoint(page, 'scan-amber');
  await number.fill('4040');
  await number.press('Enter');
  await seeVerdict(page, 'red', 'Unknown number');
  await see(page, 'Not recognised');

  await page.context().setOffline(true);
  await see(page, 'Scanning needs a connection');
  await expect(button(page, 'Check number')).toBeDisabled();
  await checkpoint(page, 'scan-offline');
  await page.context().setOffline(false);
  await expect(button(page, 'Check number')).toBeEnabled();
  await expect(number).toHaveValue('4040');
});

test('an open card gets a new code each minute', async ({ server, guild, open }) => {
  const page = await open('/c/guild', await guild.member());
  const underWay = new Set();
  page.on('request', (request) => underWay.add(request));
  for (const end of ['requestfinished', 'requestfailed']) page.on(end, (request) => underWay.delete(request));
  await page.clock.install();
  await link(page, 'Show my card').click();
  const drawing = () => qrCode(page).locator('path').getAttribute('d');
  for (let minute = 0; minute < 3; minute++) {
    const before = await drawing();
    // A jump of the clock would time out any request that is under way.
    await expect.poll(() => underWay.size).toBe(0);
    server.clock.advance({ minutes: 1 });
    await page.clock.fastForward('01:00');
    await expect.poll(drawing).not.toBe(before);
  }
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('after one visit to Home, the card opens with no network, photo included', async ({ guild, open }) => {
    const member = await memberWithPhoto(guild);
    const first = await open('/c/guild', member);
    await first.waitForFunction(() => localStorage['rollbook.cache']?.includes('"queryKey":["cards.get"'));
    await expect
      .poll(() => first.evaluate(async (url) => Boolean(await caches.match(url)), member.card.photo.url))
      .toBe(true);
    const context = first.context();
    await (await context.newCDPSession(first)).send('Network.clearBrowserCache');
    await first.close();

    await context.setOffline(true);
    const page = await context.newPage();
    await page.goto('/c/guild/card');
    await see(page, 'may be stale');
    await expect(qrCode(page)).toBeVisible();
    await expect.poll(() => loadedPictures(page)).toContain(member.card.photo.id);
    await checkpoint(page, 'card-offline');

    await context.setOffline(false);
    await notSee(page, 'may be stale');
  });
});
