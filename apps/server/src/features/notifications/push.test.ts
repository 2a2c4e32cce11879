import { accounts } from '@rollbook/contract/accounts';
import { channels, preferences } from '@rollbook/contract/channels';
import { chat } from '@rollbook/contract/chat';
import { comments } from '@rollbook/contract/comments';
import { feed } from '@rollbook/contract/feed';
import { notifications } from '@rollbook/contract/notifications';
import { privacy } from '@rollbook/contract/privacy';
import { expect, onTestFinished, test } from 'vitest';
import { isPushAddress } from '#platform';
import { clientOf, onPostgres, PASSWORD, tablesHolding, testServer, times } from '#test';
import { serveJson } from '../../../dev/stand-ins/loopback';
import { giveDevice } from '../../../test/reaching';
import { startServer } from '../../../test/start-server';
import { notify } from './commands/notify';

const server = await testServer();
const { apns, fcm, webPush } = server;
const guild = await server.community();

async function tell({ id }, news = {}) {
  const plain = {
    type: 'membership.reinstated',
    title: 'Welcome back',
    body: 'All is well.',
    path: ['card'],
  };
  await guild.transaction((tx) => notify(tx, id, { ...plain, ...news }));
  await server.runJobs();
}
async function wait(duration) {
  server.clock.advance(duration);
  await server.runJobs();
}
/** The same person, signed in on one more device. */
async function signInAgain({ email }) {
  const { accessToken, refreshToken } = await server.visitor.call(accounts.signIn, {
    email,
    password: PASSWORD,
  });
  return clientOf(server.url, { token: () => accessToken, refreshToken });
}
async function withThreeDevices() {
  const member = await guild.member();
  const devices = [];
  for (const service of [apns, fcm, webPush])
    devices.push(await giveDevice(await signInAgain(member), service));
  return [member, ...devices];
}
const listOf = async (member) => (await member.call(notifications.list)).items;
const alertsOf = (iPhone) => iPhone.pushes().map(({ payload }) => payload.aps.alert);

test('a notification reaches an iPhone, an Android phone and a browser, hours later too', async () => {
  const [member, iPhone, android, browser] = await withThreeDevices();
  await tell(member);
  const data = { type: 'membership.reinstated', deepLink: `/c/${guild.slug}/card`, communityId: guild.id };
  const words = { title: 'Welcome back', body: 'All is well.' };
  expect(iPhone.pushes()).toMatchObject([{ payload: { aps: { alert: words }, body: data } }]);
  expect(android.pushes()).toMatchObject([
    {
      data: { title: words.title, message: words.body, body: JSON.stringify(data) },
      android: { priority: 'high' },
    },
  ]);
  expect(browser.pushes()).toMatchObject([{ push: { ...words, data } }]);

  apns.hangUp();
  await wait({ hours: 2 });
  await tell(member, { title: '🌉'.repeat(2000), body: '語'.repeat(5000) });
  await wait({ minutes: 1 });
  expect([iPhone, android, browser].map(({ pushes }) => pushes().length)).toEqual([2, 2, 2]);
});

test('dead tokens are forgotten, doubtful ones are kept, and the notification exists either way', async () => {
  const [member, iPhone, android, browser] = await withThreeDevices();
  const isKnown = async ({ token }) => (await tablesHolding(server, token.toLowerCase())).length > 0;
  apns.refusals.set(iPhone.token, 400);
  fcm.refusals.set(android.token, 400);
  webPush.refusals.set(browser.token, [400]);
  await tell(member);
  expect(await Promise.all([iPhone, android, browser].map(isKnown))).toEqual([true, true, true]);

  apns.refusals.set(iPhone.token, 410);
  fcm.refusals.set(android.token, 404);
  webPush.refusals.set(browser.token, [410]);
  await tell(member);
  expect(await Promise.all([iPhone, android, browser].map(isKnown))).toEqual([false, false, false]);
  expect(await listOf(member)).toHaveLength(2);
});

test('a push that meets an outage is tried again', async () => {
  const member = await guild.member();
  const android = await giveDevice(member, fcm);
  fcm.refusals.set(android.token, 503);
  await tell(member);
  fcm.refusals.clear();
  await wait({ minutes: 1 });
  expect(android.pushes()).toHaveLength(1);
});

test('no push comes after sign-out, or after another user signs in on that phone', async () => {
  const [ada, bo] = await times(2, () => guild.member());
  const phone = await giveDevice(ada, apns);
  const bosSignIn = await signInAgain(bo);
  await bosSignIn.call(notifications.registerDevice, { device: phone });
  await tell(ada, { title: 'For Ada' });
  await tell(bo, { title: 'For Bo' });
  await bosSignIn.call(accounts.signOut, { refreshToken: bosSignIn.refreshToken });
  await tell(bo, { title: 'Too late' });
  expect(alertsOf(phone)).toMatchObject([{ title: 'For Bo' }]);
});

test('a subscription cannot make the server call an address of its choosing, nor be redirected to one', async () => {
  let calls = 0;
  const bystander = await serveJson(() => [200, { calls: ++calls }]);
  onTestFinished(bystander.close);
  const member = await guild.member();
  const browser = await giveDevice(member, webPush);
  for (const change of [
    { token: `${bystander.url}/hook` },
    { token: `${webPush.url}@${new URL(bystander.url).host}/hook` },
    { keys: { ...browser.keys, p256dh: 'A'.repeat(87) } },
    { service: 'apns', token: '../../1/apps' },
  ])
    expect(
      (await member.refusal(notifications.registerDevice, { device: { ...browser, ...change } })).code,
    ).toBe('invalid');

  webPush.refusals.set(browser.token, [307, {}, { location: bystander.url }]);
  await tell(member);
  expect(calls).toBe(0);
});

// These are only judged as text.
test.each([
  ['https://fcm.googleapis.com/fcm/send/a', true],
  ['https://updates.push.services.mozilla.com/wpush/v2/a', true],
  ['https://wns2-am3p.notify.windows.com/w/?token=a', true],
  ['https://web.push.apple.com/a', true],
  ['http://fcm.googleapis.com/a', false],
  ['https://fcm.googleapis.com.other.example/a', false],
  ['https://fcm.googleapis.com@other.example/a', false],
  ['https://other.example/.push.apple.com', false],
  ['nonsense', false],
])('%s is a push address: %s', (endpoint, verdict) => {
  expect(isPushAddress({ WEB_PUSH_ORIGINS: [] }, endpoint)).toBe(verdict);
});

test.runIf(onPostgres)(
  'several people are always told in one order, so two bursts cannot wait for each other',
  async () => {
    const ids = (await times(3, () => guild.member())).map(({ id }) => id).sort();
    const { db } = guild.context();
    await guild.transaction(async (tx) => {
      // A changed row moves to the end of its table, which shows when the planner reads that whole.
      await tx.db.updateTable('memberships').set({ sortName: 'z' }).where('id', '=', ids[0]).execute();
      for (const scan of ['indexscan', 'bitmapscan']) await tx.db.run(`set local enable_${scan} = off`, []);
      await notify(tx, ids, {
        type: 'question.waiting',
        title: 'Asked',
        body: '',
        path: [],
        burst: 'in order',
      });
    });
    const told = db.selectFrom('notifications').select('membershipId').where('burst', '=', 'in order');
    expect((await told.orderBy('id').execute()).map(({ membershipId }) => membershipId)).toEqual(ids);
  },
);

test('a burst of comments is one notification, and two pushes of which the second replaces the first', async () => {
  const [author, reader] = await times(2, () => guild.member());
  const iPhone = await giveDevice(author, apns);
  const { id: spaceId } = await guild.owner.call(feed.createSpace, { name: 'General' });
  const { id: targetId } = await author.call(feed.post, { spaceId, text: 'A question' });
  const comment = () => reader.call(comments.add, { kind: 'post', id: targetId, text: 'An answer' });
  await comment();
  await server.runJobs();
  await times(4, comment);
  await wait({ minutes: 1 });

  expect(await listOf(author)).toMatchObject([{ title: '5 new comments', read: false }]);
  expect(alertsOf(iPhone)).toMatchObject([
    { title: `${reader.name} commented on your post` },
    { title: '5 new comments' },
  ]);
  expect(iPhone.pushes()[0].collapseKey).toBe(iPhone.pushes()[1].collapseKey);

  await author.call(notifications.markRead, { deepLink: iPhone.pushes()[0].payload.body.deepLink });
  await comment();
  expect(await listOf(author)).toMatchObject([{ read: false }, { title: '5 new comments', read: true }]);
});

test('chat text stays off the lock screen until its reader asks for it, and is never copied', async () => {
  const [ada, bo] = await times(2, () => guild.member());
  const iPhone = await giveDevice(bo, apns);
  async function say(text) {
    await ada.call(chat.send, { id: bo.id, text });
    await wait({ minutes: 1 });
  }
  await say('first words');
  await bo.call(chat.accept, { id: ada.id });
  await say('second words');
  await say('third words');
  await bo.call(preferences.showChatText, { on: true });
  await say('fourth words');
  expect(alertsOf(iPhone)).toEqual(
    ['Would like to chat with you', 'Sent you a message', '2 new messages', 'fourth words'].map((body) => ({
      title: ada.name,
      body,
    })),
  );
  expect(await tablesHolding(server, 'fourth words')).toEqual(['messages']);
});

test('members opt out by kind and channel, but not from the mail of bills', async () => {
  const member = await guild.member();
  const iPhone = await giveDevice(member, apns);
  await member.call(preferences.choose, { kind: 'events', channel: 'push', on: false });
  await member.call(preferences.choose, { kind: 'learning', channel: 'email', on: false });
  await member.refusal(preferences.choose, { kind: 'payments', channel: 'email', on: false });
  for (const type of ['event.moved', 'certificate.issued', 'dues.billed'])
    await tell(member, { type, title: type, byMail: true });

  expect(alertsOf(iPhone).map(({ title }) => title)).toEqual(['certificate.issued', 'dues.billed']);
  expect(await server.mailTo(member.email)).toMatchObject([
    { subject: 'event.moved', unsubscribeUrl: expect.stringContaining('/events/') },
    { subject: 'dues.billed', unsubscribeUrl: undefined },
  ]);
  expect(await listOf(member)).toHaveLength(3);
  expect((await member.call(preferences.get)).kinds).toEqual(
    expect.arrayContaining([
      { kind: 'events', push: false, email: true },
      { kind: 'payments', push: true, email: null },
    ]),
  );
});

test("the test button gives the provider's reason, and a channel that is not set up says so", async () => {
  const broken = await startServer({ mail: false, environment: { APNS_KEY_ID: 'ANOTHERKEY' } });
  onTestFinished(() => broken.close());
  const { owner } = await broken.community();
  const problemOf = async (channel) => (await owner.refusal(channels.test, { channel })).message;
  expect(await problemOf('push')).toBe('No device has push turned on.');
  await giveDevice(owner, broken.apns);
  expect(await problemOf('push')).toBe(
    "Apple's push service refused the credentials. (InvalidProviderToken)",
  );
  expect(await problemOf('email')).toBe('E-mail is not set up.');
  expect(await problemOf('messaging')).toBe('Messaging is not set up.');

  const browser = await giveDevice(owner, broken.webPush);
  await owner.call(channels.test, { channel: 'push' });
  expect(browser.pushes()).toMatchObject([{ push: { title: 'Push works' } }]);
});

test('mail that failed for good keeps no address of a deleted account', async () => {
  const [leaver, stayer] = await times(2, (index) =>
    guild.member({ email: `${'x'.repeat(index)}gone@example.org` }),
  );
  for (const { email } of [leaver, stayer]) {
    server.smtp.refusals.set(email, 550);
    await server.visitor.call(accounts.requestReset, { email });
  }
  await server.runJobs();
  const failedJobs = () =>
    guild.context().db.selectFrom('jobs').select('payload').where('lane', '=', 'urgent').execute();
  expect(await failedJobs()).toHaveLength(2);

  await leaver.call(privacy.deleteAccount, { email: leaver.email, password: PASSWORD });
  expect(await failedJobs()).toMatchObject([{ payload: { email: stayer.email } }]);
  expect(server.logs.join()).not.toContain('gone@');
});
