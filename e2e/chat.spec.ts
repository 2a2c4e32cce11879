import { chat } from '@rollbook/contract/chat';
import {
  button,
  checkpoint,
  dialog,
  expect,
  field,
  fill,
  link,
  notSee,
  see,
  signIn,
  test,
  text,
} from './support';

async function say(page, words) {
  await fill(page, { 'Write a message': words });
  await field(page, 'Write a message').press('Enter');
}

test('check 8: a second message is blocked until the request is accepted, and then both chat freely @two-servers', async ({
  guild,
  open,
}) => {
  const [a, b] = await Promise.all(['Ada Quill', 'Ben Ökri'].map((name) => guild.member({ name })));
  const [ada, ben] = [await open('/c/guild/conversations', a), await open('/c/guild/conversations', b)];
  await button(ada, 'New message').click();
  await ada.getByRole('searchbox').fill('okri');
  await text(ada, 'Ben Ökri').click();
  await say(ada, 'May I ask about the pier?');
  await see(ada, 'You can write again once they accept your request.');
  await expect(field(ada, 'Write a message')).toHaveCount(0);
  expect((await a.refusal(chat.send, { id: b.id, text: 'Are you there?' })).status).toBe(409);
  await checkpoint(ada, 'chat-waiting');

  await ben.getByRole('tab', { name: 'Requests 1' }).click();
  await expect(link(ben, 'May I ask about the pier?')).toBeVisible();
  await checkpoint(ben, 'chat-requests');
  await link(ben, /Notifications 1/).click();
  await link(ben, 'Would like to chat with you').click();
  await see(ben, 'Full Member');
  await button(ben, 'Accept').click();
  if (ben.viewportSize().width >= 1200) await expect(field(ben, 'Write a message')).toBeFocused();
  if (ben.viewportSize().width >= 1200)
    await expect(ben.getByRole('tab', { name: 'Messages', selected: true })).toBeVisible();
  await say(ben, 'Of course');
  for (const words of ['Is it <b>sound</b>?', 'Or not?']) await say(ada, words);
  await see(ada, 'Of course');
  await see(ben, 'Is it <b>sound</b>?');
  await see(ben, 'Or not?');
  await expect(text(ada, /· Read$/)).toHaveCount(3);
  await checkpoint(ada, 'chat');

  await fill(ben, { 'Write a message': 'Half a thought' });
  await button(ben, 'Conversation options').click();
  await text(dialog(ben), 'Block Ada Quill').click();
  await button(ben, 'Block').click();
  await see(ben, 'You have blocked this person.');
  await expect(field(ben, 'Write a message')).toHaveValue('Half a thought');
  await expect(button(ben, 'Send')).toBeDisabled();
  await say(ada, 'Hello?');
  await see(ada, 'Not sent. This person cannot be reached');
  await button(ben, 'Unblock').click();
  const toast = await ben.getByRole('status').filter({ hasText: 'no longer blocked' }).boundingBox();
  expect(toast.y + toast.height).toBeLessThan((await field(ben, 'Write a message').boundingBox()).y);
  await button(ada, 'Retry').click();
  await see(ben, 'Hello?');
});

test('a long history pages upward, and what both wrote while the line was down arrives once, in order', async ({
  guild,
  open,
}) => {
  const [ada, ben] = [await guild.member(), await guild.member()];
  await ada.call(chat.send, { id: ben.id, text: 'The very first' });
  for (let n = 1; n <= 60; n++) await ben.call(chat.send, { id: ada.id, text: `Line ${n}` });
  const page = await open(`/c/guild/directory/${ben.id}`, ada);
  await link(page, 'Message').click();
  await see(page, 'Line 59');

  await page.context().setOffline(true);
  for (const words of ['Gap one', 'Gap two']) await ben.call(chat.send, { id: ada.id, text: words });
  for (const words of ['Gap three', 'Gap four']) await say(page, words);
  await see(page, 'pending');
  await page.context().setOffline(false);
  await notSee(page, 'pending');
  await expect(text(page, /^Gap/)).toHaveText(['Gap four', 'Gap three', 'Gap two', 'Gap one']);

  await text(page, 'Gap one').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(text(page, 'The very first')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 30_000 });
});

test('a forced sign-out keeps the queue for its writer, and never sends it as anyone else', async ({
  server,
  guild,
  open,
}) => {
  const [ada, ben] = [await guild.faculty(), await guild.faculty()];
  const path = `/c/guild/conversations/${guild.owner.id}`;
  const page = await open(path, ada);
  await see(page, 'Say hello');
  await page.context().setOffline(true);
  await say(page, 'From Ada');
  await see(page, 'pending');
  await server.runtime
    .context()
    .transaction(({ db }) => db.deleteFrom('signIns').where('userId', '=', ada.userId).execute());
  await page.context().setOffline(false);

  await signIn(page, ben);
  await see(page, 'Say hello');
  await page.goto('/account');
  await button(page, 'Sign out').click();
  expect((await guild.owner.call(chat.waiting)).requests).toBe(0);

  await signIn(page, ada);
  await expect
    .poll(async () => (await guild.owner.call(chat.list, { box: 'requests' })).items)
    .toMatchObject([{ id: ada.id, last: { text: 'From Ada' } }]);
});
