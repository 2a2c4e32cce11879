import { cards } from '@rollbook/contract/cards';
import {
  device,
  drawPortrait,
  fill,
  holdUpToCamera,
  launch,
  notSee,
  picturesShown,
  press,
  returnToApp,
  saved,
  screen,
  see,
  server,
  setOnline,
} from './support';

let guild;
beforeAll(async () => {
  guild = await server.community({ slug: 'guild' });
});

test('the card opens from Home, and again after a restart with no network', async () => {
  const member = await guild.member({ name: 'Zoë Ångström' });
  await member.call(cards.setPhoto, { file: { name: 'me.jpg', bytes: await drawPortrait() } });
  const { number, photo } = await member.call(cards.get);
  await launch('/', member);
  await press('Show my card');
  await see('Signed');
  await saved(cards.get);

  setOnline(false);
  await launch('/');
  await press('Show my card');
  await see('may be stale');
  await see(number);
  expect(screen.getByRole('img', { name: 'QR code of this card' })).toBeTruthy();
  expect(picturesShown()).toContain(photo.id);

  setOnline(true);
  await notSee('may be stale');
});

test('a member who refused the camera is led to Settings, and can still choose a photo', async () => {
  const member = await guild.member();
  device.allowsCamera = false;
  device.nextFile = { name: 'me.jpg', bytes: await drawPortrait() };
  await launch('/c/guild/card', member);
  await press('Add your photo');
  await press('Take a photo');
  await press('Open Settings');
  expect(device.requests).toEqual(['settings']);

  await press('Choose from your photos');
  await press('Use this photo');
  await see('Change photo');
  expect(picturesShown()).toContain((await member.call(cards.get)).photo.id);
});

test('with the camera refused the door types a number, and scans on coming back from Settings', async () => {
  const door = await guild.staff('door');
  const lapsed = await (await guild.member({ endsInDays: -1 })).call(cards.get);
  const { code } = await (await guild.member()).call(cards.get);
  device.allowsCamera = false;
  await launch('/c/guild/admin/scanner', door);
  await see('No access to your camera');
  await fill({ 'Membership number': lapsed.number });
  await press('Check number');
  await see('Membership expired');

  await press('Open Settings');
  device.allowsCamera = true;
  returnToApp();
  for (let sighting = 0; sighting < 3; sighting++) {
    await holdUpToCamera(code);
    await see('Valid member');
  }
  expect((await door.call(cards.scans)).items).toHaveLength(2);
  expect(device.requests).toEqual(['haptic warning', 'settings', 'haptic success']);

  setOnline(false);
  await see('Scanning needs a connection');
});
