import { communications } from '@rollbook/contract/announcements';
import { channels, preferences } from '@rollbook/contract/channels';
import { describe, expect, test } from 'vitest';
import { tablesHolding, testServer } from '#test';
import { announce, giveNumber } from '../../../test/reaching';

const server = await testServer();

async function connected(gateway, people) {
  const guild = await server.community({ name: 'The Guild' });
  await guild.owner.call(channels.connect, { gateway: gateway.account });
  const members = [];
  while (members.length < people) {
    const member = await guild.member({ name: 'Ada\n\tLovelace' });
    members.push({ ...member, number: await giveNumber(member) });
  }
  gateway.received.length = 0;
  return { ...guild, members, webhook: (await guild.owner.call(channels.get)).webhook };
}

describe.each([
  { name: 'twilio', secret: 'authToken', codes: { bad: 21211, stopped: 21610, busy: 20500 } },
  { name: 'whatsApp', secret: 'accessToken', codes: { bad: 131026, stopped: 131050, busy: 130429 } },
])('$name', ({ name, secret, codes }) => {
  const gateway = server[name];

  test('only those who opted in get it, a bad number fails alone, and reports correct the counts', async () => {
    const { owner, members, webhook, member } = await connected(gateway, 5);
    await member({ phone: '+447700900999' });
    const [bad, stopped, busy] = members;
    for (const [why, { number }] of Object.entries({ bad, stopped, busy }))
      gateway.refusals.set(number, codes[why]);
    const id = await announce(owner, {
      channels: ['messaging'],
      body: `Dear {name},\n\n${'word '.repeat(999)}`,
    });
    for (let hour = 0; hour < 6; hour++, server.clock.advance({ hours: 1 })) await server.runJobs();

    const counts = async () => (await owner.call(communications.get, { id })).deliveryCounts;
    expect(await counts()).toEqual({ queued: 0, sent: 2, delivered: 0, failed: 3, skipped: 1 });
    expect(members.map(({ number }) => gateway.attempts.filter((to) => to === number).length)).toEqual([
      1, 1, 4, 1, 1,
    ]);
    expect(JSON.stringify(gateway.received[0])).toMatch(
      new RegExp(`Annual meeting.*Dear Ada Lovelace, word.*/announcements/${id}`),
    );
    expect((await stopped.call(preferences.get)).messaging.on).toBe(false);

    const [first, second] = gateway.received;
    for (const [message, arrived] of [
      [first, true],
      [first, true],
      [first, false],
      [second, false],
    ])
      expect((await gateway.report(message, arrived, webhook.url)).status).toBe(200);
    expect(await counts()).toEqual({ queued: 0, sent: 0, delivered: 1, failed: 4, skipped: 1 });
    const failures = await owner.call(communications.deliveries, {
      id,
      channel: 'messaging',
      state: 'failed',
    });
    expect(failures.items.map(({ reason }) => reason)).toEqual(
      Array(4).fill(expect.stringMatching(/^(?!.*7700)./)),
    );
  });

  test('STOP and START are obeyed, but only when the gateway has signed them', async () => {
    const {
      members: [ada],
      webhook,
    } = await connected(gateway, 1);
    async function isOnAfter(text, signedWith) {
      expect((await gateway.reply(webhook.url, ada.number, text, signedWith)).status).toBe(
        signedWith ? 403 : 200,
      );
      return (await ada.call(preferences.get)).messaging.on;
    }
    expect(await isOnAfter('STOP', 'another secret')).toBe(true);
    expect(await isOnAfter('Cancel my ticket, please')).toBe(true);
    expect(await isOnAfter(' Stop! ')).toBe(false);
    expect(await isOnAfter('start')).toBe(true);
  });

  test('the test button shows whether the credentials work, and they are stored sealed', async () => {
    const { owner } = await connected(gateway, 0);
    const trial = { channel: 'messaging', number: '0044 (0)7700 900-998' };
    await owner.call(channels.test, trial);
    expect(gateway.attempts.at(-1)).toBe('+447700900998');
    expect(await tablesHolding(server, gateway.account[secret])).toEqual([]);
    await owner.call(channels.connect, { gateway: { ...gateway.account, [secret]: 'wrong' } });
    expect((await owner.refusal(channels.test, trial)).message).toContain('refused the credentials');
  });
});

test("Meta's check of the webhook is answered, given the token", async () => {
  const { webhook } = await connected(server.whatsApp, 0);
  const check = (token) =>
    fetch(`${webhook.url}?hub.mode=subscribe&hub.challenge=42&hub.verify_token=${token}`);
  expect(await (await check(webhook.verifyToken)).text()).toBe('42');
  expect((await check('guess')).status).toBe(403);
});

test.each(['07700 900123', '+44 77', 'call me'])('%s is not taken as a number', async (number) => {
  const { owner } = await server.community();
  expect((await owner.refusal(preferences.optIn, { number })).fields.number).toContain('country code');
});
