import { chat } from '@rollbook/contract/chat';
import { announce, giveDevice } from '../apps/server/test/reaching';
import {
  button,
  checkpoint,
  chooseFile,
  dialog,
  drawPdf,
  expect,
  field,
  fill,
  heading,
  link,
  see,
  signIn,
  test,
  text,
} from './support';

const tick = (page, name) => page.getByRole('checkbox', { name, exact: true }).click();

async function selectWord(area, word) {
  await area.press('Control+End');
  for (const letter of word) if (letter) await area.press('Shift+ArrowLeft');
}

test('check 10: staff send an announcement by push and e-mail, and find it under both filters with its counts', async ({
  guild,
  server,
  open,
}) => {
  const chapterId = await guild.chapter('North');
  const [ada, bo, cy] = await Promise.all(
    ['Ada Lovelace', 'Bo Nilsson', 'Cy Adeyemi'].map((name) => guild.member({ name, chapterId })),
  );
  const outsider = await guild.member();
  await giveDevice(ada, server.apns);
  await giveDevice(bo, server.fcm);
  await giveDevice(cy, server.webPush);
  await guild.record({ chapterId });
  server.smtp.refusals.set(cy.email, 550);

  const secretary = await guild.person({ name: 'Sam Secretary', duties: ['communications'] });
  const office = await open('/c/guild/admin/communications', secretary);
  await button(office, 'New announcement').click();
  await fill(office, { Subject: 'Annual meeting' });
  await button(office, 'Start writing').click();
  await expect(office.getByRole('dialog')).toHaveCount(0);
  const message = field(office, 'Message');
  await message.pressSequentially('Dear ');
  await button(office, "Member's name").click();
  await office.keyboard.type(',\n\nWe meet at six');
  await selectWord(message, 'six');
  await button(office, 'Bold').click();
  await office.keyboard.type('seven');
  await message.press('Control+End');
  await office.keyboard.type('\nAccounts');
  await button(office, 'List').click();
  await expect(message).toHaveValue('Dear {name},\n\nWe meet at **seven**\n- Accounts');
  await chooseFile(button(office, 'Attach a file'), { name: 'Agenda.pdf', bytes: drawPdf('Agenda') });
  await see(office, 'Agenda.pdf');

  await see(office, '5 people');
  await office.getByRole('button', { name: 'Chapters' }).click();
  await tick(office, 'North');
  await button(office, 'Done').click();
  await see(office, 'Reaches 3 people. No e-mail address: 1.');
  await see(office, 'Messaging is not set up.');
  await expect(office.getByRole('checkbox', { name: 'Messaging' })).toHaveCount(0);
  await checkpoint(office, 'composer');

  const subject = office.getByRole('textbox', { name: 'Subject' });
  const title = await subject.inputValue();
  await subject.fill('News for {first_name}');
  await button(office, 'Preview and send').click();
  await see(office, '{first_name} will go out as it is typed.');
  await button(dialog(office), 'Close').click();
  await subject.fill(title);
  await button(office, 'Preview and send').click();
  await see(dialog(office), 'Dear Sam Secretary,');
  await expect(office.getByText('will go out as it is typed')).toHaveCount(0);
  await button(office, 'Send a test to myself').click();
  await see(office, 'E-mail: The test is on its way.');
  await office.getByRole('switch', { name: 'Send it later' }).click();
  await checkpoint(office, 'preview');
  await button(office, 'Schedule for 4 people').click();
  await button(office, 'Cancel sending').click();
  await button(dialog(office), 'Cancel sending').click();
  await button(office, 'Save draft').click();
  await see(office, 'The draft is saved.');
  await button(office, 'Preview and send').click();
  await button(office, 'Send to 4 people').click();

  await expect(button(office, 'Push: 3 sent')).toBeVisible();
  await expect(button(office, 'E-mail: 2 sent')).toBeVisible();
  expect([server.apns, server.fcm, server.webPush].flatMap(({ received }) => received)).toHaveLength(3);
  const mails = server.smtp.received.filter(({ subject }) => subject === 'Annual meeting');
  expect(mails).toHaveLength(2);
  await checkpoint(office, 'sent');
  await button(office, 'E-mail: 1 failed').click();
  await see(dialog(office), 'Cy Adeyemi');
  await checkpoint(office, 'recipients');

  await office.goto('/c/guild/admin/communications');
  for (const channel of ['Push', 'Messaging', 'E-mail']) {
    await field(office, 'Channel').selectOption({ label: channel });
    if (channel === 'Messaging') await see(office, 'Nothing has been sent');
    else
      await expect(link(office, 'Annual meeting')).toContainText(
        /Push 3 sent, 1 skipped.*E-mail 2 sent, 1 failed, 1 skipped/,
      );
  }
  await checkpoint(office, 'communications');

  const path = /\/c\/guild\/announcements\/\S+/.exec(mails[0].text)[0];
  await see(await open(path, outsider), 'Not available in this community');
  const reader = await open(path);
  await signIn(reader, ada);
  await see(reader, 'Dear Ada Lovelace,');
  await checkpoint(reader, 'announcement');
  await reader.goto('/c/guild/announcements');
  await see(reader, 'Annual meeting');
  await checkpoint(reader, 'announcements');
  await reader.goto(mails.find(({ to }) => to === ada.email).unsubscribeUrl);
  await button(reader, 'Unsubscribe').click();
  await expect(heading(reader, 'You are unsubscribed')).toBeVisible();
  await link(reader, 'All notification settings').click();
  const byMail = reader.getByRole('checkbox', { name: 'Announcements: E-mail' });
  await expect(byMail).not.toBeChecked();
  await byMail.click();
  await expect(byMail).toBeChecked();
});

/** The browser's own push service is out of reach, so its subscription comes from the stand-in. */
async function subscribeAtStandIn(page, { webPush }) {
  await page.exposeFunction('newDevice', (key) => webPush.newDevice(key));
  await page.addInitScript(() => {
    const { PushManager, newDevice } = globalThis;
    PushManager.prototype.getSubscription = async () => null;
    PushManager.prototype.subscribe = async ({ applicationServerKey }) => {
      const { token, keys } = await newDevice(applicationServerKey);
      return { endpoint: token, toJSON: () => ({ keys }) };
    };
  });
  await page.context().grantPermissions(['notifications']);
}

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('an owner tests each channel, opts in to SMS, and taps a push from another community', async ({
    guild,
    server,
    open,
  }) => {
    const owner = await guild.member({ duties: ['owner'] });
    const page = await open('/healthz', owner);
    await subscribeAtStandIn(page, server);
    await page.goto('/c/guild/admin/settings');
    const channel = (name) => page.getByRole('group', { name, exact: true });
    await see(channel('Messaging'), 'Not set up');
    await button(channel('Messaging'), 'Connect').click();
    const { accountSid, authToken, sender } = server.twilio.account;
    await fill(dialog(page), { 'Account SID': accountSid, 'Auth token': authToken, Sender: sender });
    await checkpoint(page, 'gateway');
    await button(dialog(page), 'Save').click();
    await button(channel('Messaging'), 'Send a test').click();
    await fill(page, { 'Your mobile number': '+44 7700 900123' });
    await button(page, 'Send').click();
    await button(channel('E-mail'), 'Send me a test').click();
    await expect.poll(() => [server.twilio.received.length, server.smtp.received.length]).toEqual([1, 1]);
    await checkpoint(page, 'channels');

    await page.goto('/c/guild/me/notifications');
    await see(page, 'Push is on for this device.');
    await fill(page, { 'Mobile number': '+44 7700 900124' });
    await button(page, 'Send them by SMS').click();
    await see(page, 'They go to +447700900124.');
    await checkpoint(page, 'preferences');
    await announce(owner, { channels: ['messaging'] });
    await expect.poll(() => server.twilio.received.at(-1).To).toBe('+447700900124');

    const writers = await server.community({ slug: 'writers' });
    await writers.owner.call(chat.send, {
      id: (await writers.member({ account: owner })).id,
      text: 'Lunch on Friday?',
    });
    await expect.poll(() => server.webPush.received.length).toBe(1);
    const [worker] = page.context().serviceWorkers();
    const shown = await worker.evaluate(async (data) => {
      const { registration, PushEvent, NotificationEvent } = globalThis;
      const fire = (event) =>
        new Promise((waitUntil) => globalThis.dispatchEvent(Object.assign(event, { waitUntil })));
      await fire(new PushEvent('push', { data }));
      const [notification] = await registration.getNotifications();
      // Only a real tap may bring a tab to the front.
      await fire(new NotificationEvent('notificationclick', { notification })).catch(() => undefined);
      return notification.body;
    }, JSON.stringify(server.webPush.received[0].push));
    expect(shown).toBe('Would like to chat with you');
    await expect(page).toHaveURL(`/c/writers/conversations/${writers.owner.id}`);
    await expect(text(page, 'Lunch on Friday?').last()).toBeVisible();
  });
});
