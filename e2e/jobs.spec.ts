import { notify } from '../apps/server/src/features/notifications';
import { button, checkpoint, expect, link, notSee, see, test } from './support';

test('the operator sees why mail failed, and retries it @two-servers', async ({ server, guild, open }) => {
  const member = await guild.member();
  server.smtp.refusals.set(member.email, 550);
  for (const title of ['Your dues are late', 'Your card is ready'])
    await guild.transaction((tx) =>
      notify(tx, member.id, { type: 'news', title, body: '', path: [], byMail: true }),
    );
  expect(await server.mailTo(member.email)).toEqual([]);

  const page = await open('/account', await guild.person({ duties: ['owner'], isOperator: true }));
  await link(page, 'Server').click();
  await see(page, 'Mail notification');
  await see(page, '2 failed');
  await see(page, /550/);
  await notSee(page, member.email);
  await button(page, 'Retry: mail notification').scrollIntoViewIfNeeded();
  await checkpoint(page, 'failed-jobs');

  server.smtp.refusals.clear();
  await button(page, 'Retry: mail notification').click();
  await see(page, 'None failed');
  expect(await server.mailTo(member.email)).toHaveLength(2);
  await checkpoint(page, 'no-failed-jobs');
});
