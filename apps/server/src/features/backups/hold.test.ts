import { join } from 'node:path';
import { accounts } from '@rollbook/contract/accounts';
import { backups } from '@rollbook/contract/backups';
import { channels } from '@rollbook/contract/channels';
import { events } from '@rollbook/contract/events';
import { home } from '@rollbook/contract/home';
import { payments } from '@rollbook/contract/payments';
import { operator as operating } from '@rollbook/contract/setup';
import { expect, onTestFinished, test } from 'vitest';
import { clientOf, PASSWORD, testServer } from '#test';
import { publishEvent, ticketAt } from '../../../test/attending';
import { emptyPlaces, installationAt, restoreInto } from '../../../test/backing-up';
import { billFor, takeCards } from '../../../test/paying';
import { announce, giveDevice, giveNumber } from '../../../test/reaching';
import { startServer } from '../../../test/start-server';
import { scheduleRecurringJobs } from '../../platform/jobs/queue';
import { backUpToFile } from '.';

const original = await testServer();

test('a restored server signs everyone out, and sends and bills nothing until it is confirmed', async () => {
  const guild = await original.community({ name: 'Guild', slug: 'guild' });
  await original.community({ name: 'Other', slug: 'other' });
  const before = {
    owner: guild.owner,
    member: await guild.member(),
    operator: await original.user({ isOperator: true }),
  };
  const [paid, free] = [await publishEvent(guild, { tickets: [ticketAt(2000)] }), await publishEvent(guild)];
  await takeCards(original, guild);
  const billId = await billFor(guild, before.member);
  const path = join(original.environment.ROLLBOOK_DATA, 'backup');
  await backUpToFile(await installationAt(original.environment), path);

  const server = await startServer({
    environment: await restoreInto(await emptyPlaces(onTestFinished)(), path),
  });
  onTestFinished(() => server.close());
  async function signInAgain(person) {
    expect((await person.on(server).refusal(home.me)).status).toBe(401);
    const { accessToken } = await server.visitor.call(accounts.signIn, {
      email: person.email,
      password: PASSWORD,
    });
    return clientOf(server.url, { slug: 'guild', token: () => accessToken });
  }
  const [owner, member, operator] = await Promise.all(Object.values(before).map(signInAgain));
  expect([(await operator.call(home.me)).restoreWaits, (await owner.call(home.me)).restoreWaits]).toEqual([
    true,
    undefined,
  ]);

  await owner.call(channels.connect, { gateway: server.twilio.account });
  const device = await giveDevice(member, server.webPush);
  await giveNumber(member);
  await announce(owner, { channels: ['push', 'email', 'messaging'] });
  await member.call(events.register, { id: free.id });
  const lines = [{ description: 'Dinner', price: 100 }];
  for (const refusal of [
    member.refusal(events.register, { id: paid.id }),
    owner.refusal(payments.raise, { membershipId: before.member.id, lines, dueOn: guild.context().today }),
    owner.refusal(payments.credit, { id: billId, amount: 100, reason: 'Goodwill' }),
    owner.refusal(channels.test, { channel: 'email' }),
    operator.refusal(operating.testMail, { to: 'someone@example.org' }),
    server.visitor.refusal(accounts.requestReset, { email: before.member.email }),
  ])
    expect(await refusal).toMatchObject({
      status: 409,
      message: expect.stringContaining('paused while this server is checked'),
    });
  const { payUrl } = await member.call(payments.get, { id: billId });
  expect(await (await fetch(payUrl, { method: 'POST', redirect: 'manual' })).text()).toContain(
    'Payments are paused',
  );

  await scheduleRecurringJobs(server.runtime);
  await server.runJobs();
  const sent = () =>
    [server.smtp.received, device.pushes(), server.twilio.received].map(({ length }) => length > 0);
  expect(sent()).toEqual([false, false, false]);
  const renewals = server.runtime
    .context()
    .db.selectFrom('jobs')
    .select('runAt')
    .where('id', '=', 'start renewal runs');
  expect(await renewals.execute()).toEqual([{ runAt: server.runtime.context().now }]);

  const other = { slug: 'other', nextBill: 1 };
  expect((await operator.call(backups.status)).restore.communities).toMatchObject([
    { slug: 'guild', nextBill: 2, nextCreditNote: 1 },
    other,
  ]);
  const objection = async (...communities) =>
    (await operator.refusal(backups.confirmRestore, { communities })).fields;
  expect(await objection(other)).toEqual({ communities: 'Give the next bill number of Guild (guild).' });
  expect(await objection(other, { slug: 'gild', nextBill: 9 })).toEqual({
    communities: 'There is no community called gild.',
  });
  expect(await objection(other, { slug: 'guild', nextBill: 1 })).toEqual({
    'communities.1.nextBill': 'The next bill of Guild is at least 2.',
  });

  await operator.call(backups.confirmRestore, {
    communities: [other, { slug: 'guild', nextBill: 40, nextCreditNote: 7 }],
  });
  await server.runJobs();
  expect(sent()).toEqual([true, true, true]);
  await member.call(events.register, { id: paid.id });
  expect((await member.call(payments.mine)).items.map(({ number }) => number).sort()).toEqual([1, 40]);
  await owner.call(payments.credit, { id: billId, amount: 100, reason: 'Goodwill' });
  expect(JSON.stringify(await owner.call(payments.get, { id: billId }))).toContain('CN-7');
  expect((await operator.call(backups.status)).restore).toBeNull();
});
