import { chat } from '@rollbook/contract/chat';
import { invitations } from '@rollbook/contract/invitations';
import {
  anotherServer,
  device,
  field,
  fill,
  launch,
  notSee,
  openLink,
  press,
  saved,
  see,
  server,
  setOnline,
  signIn,
  waitFor,
} from './support';

let second;
beforeAll(async () => {
  second = await anotherServer();
});

async function enter(address) {
  await fill({ 'Address or link': address });
  await press('Continue');
}
const sentTo = ({ url }) => JSON.stringify(device.traffic.filter((sent) => sent.url.startsWith(`${url}/`)));
const allKept = () => JSON.stringify([...device.storage, ...device.keychain, ...device.files]);

test('a build with no server asks for one, takes none from a link, and remembers the answer', async () => {
  device.brand.server = undefined;
  const guild = await server.community({ name: 'Guild of Surveyors' });
  const id = await guild.record({ name: 'Ada King' });
  await guild.owner.call(invitations.invite, { id });
  const { url } = (await guild.owner.call(invitations.claim, { id })).invitation;

  await launch(url);
  await see('Find your association');
  openLink(`${server.url}/c/${guild.slug}?server=${server.url}`);
  await enter('ada@example.org');
  await see('That is an e-mail address');
  expect(device.traffic).toEqual([]);

  await fill({ 'Address or link': url });
  const release = jest.replaceProperty(globalThis, '__DEV__', false);
  await press('Continue');
  await see('No secure connection');
  release.restore();

  await enter(`Here is your invitation: <${url}>`);
  await see('Ada King');

  await launch('/');
  await see(server.url);
  await press('Change the address');
  await press(`Stay with ${server.url}`);
  await signIn(guild.owner);
  await see('Guild of Surveyors');
});

test("nothing of one server's reaches the next", async () => {
  device.brand.server = undefined;
  Object.assign(device.push, { allowed: true, token: 'first-push-token' });
  const [guild, society] = [await server.community(), await second.community({ name: 'The Society' })];
  const ada = await guild.member({ name: 'Ada King' });
  await launch(`/c/${guild.slug}/conversations/${guild.owner.id}`);
  await enter(server.url);
  await signIn(ada);
  await saved(chat.messages);
  setOnline(false);
  await fill({ 'Write a message': 'For the guild alone' });
  await press('Send');
  await see('pending');
  const [refreshToken] = device.keychain.values();
  const secrets = [refreshToken, ada.userId, guild.owner.id, 'For the guild alone', 'first-push-token'];
  expect(sentTo(server)).toContain('first-push-token');

  // Her sign-in lapses, which keeps both the message and the screen that she was on.
  await guild.transaction((tx) => tx.db.deleteFrom('signIns').where('userId', '=', ada.userId).execute());
  setOnline(true);
  openLink(`rollbook://c/${guild.slug}/directory/${guild.owner.id}`);
  await field('Password');
  let answer;
  device.delay = (url) => url.endsWith('/auth/sign-in') && new Promise((resolve) => (answer = resolve));
  await signIn(ada);
  await waitFor(() => expect(answer).toBeDefined());
  await press('Change the address');
  await see('1 post or message has not been sent');
  await enter(second.url);
  await see(second.url);
  expect((await field('Password')).props.value).toBe('');

  device.delay = () => undefined;
  answer();
  await signIn(society.owner);
  await see('The Society');
  await waitFor(() => expect(sentTo(second)).toContain(device.push.token));
  const bearers = sentTo(server).match(/Bearer [\w.-]+/g);
  for (const secret of [...secrets, ...bearers]) expect(sentTo(second) + allKept()).not.toContain(secret);
  expect(device.traffic.filter(({ url, status }) => url.startsWith(second.url) && status === 401)).toEqual(
    [],
  );
});

test('a build for one server never asks, and an update that names another starts afresh', async () => {
  const guild = await server.community();
  await launch('/');
  await field('Password');
  await notSee(server.url);
  await signIn(guild.owner);
  await see(guild.name);

  device.brand.server = second.url;
  await launch('/');
  await see('Continue with');
  expect(device.keychain.size).toBe(0);
  expect(allKept()).not.toContain(guild.slug);
  expect(sentTo(second)).not.toMatch(/token|bearer/i);
});
