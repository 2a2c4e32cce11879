import { feed } from '@rollbook/contract/feed';
import { sendApplication } from '../apps/server/test/applying';
import { publishEvent, ticketAt } from '../apps/server/test/attending';
import { billFor } from '../apps/server/test/paying';
import { button, checkpoint, dialog, expect, field, heading, link, PASSWORD, see, test } from './support';

/** Anything further ahead tires whoever has no mouse. */
const MOST_PRESSES = 25;

function keysOf(page) {
  const press = (key) => page.keyboard.press(key);
  async function reach(target, key = 'Tab') {
    await expect(target).toBeVisible();
    const hasFocus = () => target.evaluate((element) => element.matches(':focus'));
    for (let presses = 0; presses < MOST_PRESSES && !(await hasFocus()); presses++) await press(key);
    await expect(target).toBeFocused();
  }
  async function activate(target, key) {
    await reach(target, key);
    await press('Enter');
  }
  return {
    press,
    reach,
    activate,
    async type(label, words) {
      await reach(field(page, label));
      await page.keyboard.type(words);
    },
    async goTo(name, title = name) {
      await activate(link(page.getByRole('navigation'), name), 'Shift+Tab');
      await expect(page.getByRole('heading', { level: 1, name: title })).toBeFocused();
    },
  };
}

test.skip(({ hasTouch }) => hasTouch, 'A phone has no keyboard');

test('a day’s work by keyboard alone', async ({ guild, open }) => {
  const [ada] = await Promise.all(['Ada Quill', 'Ben Quill'].map((name) => guild.member({ name })));
  await billFor(guild, ada, 4500);
  await sendApplication(await guild.applicant({ name: 'Cy King' }), guild.categoryId, {
    answers: { background: 'Ten years of surveying' },
  });
  await guild.owner.call(feed.createSpace, { name: 'General' });
  await publishEvent(guild, { tickets: [ticketAt(0), ticketAt(0, { id: 'gallery', name: 'Gallery' })] });
  const page = await open('/sign-in');
  const main = page.getByRole('main');
  const { press, reach, activate, type, goTo } = keysOf(page);

  await test.step('sign in, after a wrong password', async () => {
    await type('E-mail address', guild.owner.email);
    await type('Password', `${PASSWORD}x\n`);
    await expect(page.getByRole('alert')).toBeVisible();
    await press('Backspace');
    await press('Enter');
    await expect(page.getByRole('navigation')).toBeVisible();
    await expect(page.getByRole('heading', { level: 1 })).toBeFocused();
  });

  await test.step('find, open and edit a member, and come back to their row', async () => {
    await page.goto('/c/guild/admin/members');
    await see(page, 'Ada Quill');
    await press('Tab');
    await expect(button(page, 'Skip to content')).toBeInViewport();
    await checkpoint(page, 'keyboard-skip');
    await press('Enter');
    await expect(heading(page, 'Members')).toBeFocused();
    await type('Search by name, number or e-mail', 'quill');
    await expect(page.getByRole('row')).toHaveCount(3);
    await reach(link(page, 'Ada Quill'));
    await press('ArrowDown');
    await press('Enter');
    await expect(heading(page, 'Member record')).toBeFocused();
    await activate(button(page, 'Edit details'));
    await expect(field(page, 'Full name')).toBeFocused();
    await type('Phone', '020 7946 0000\n');
    await see(main, '020 7946 0000');
    await expect(button(page, 'Edit details')).toBeFocused();
    await activate(button(page, 'Back'), 'Shift+Tab');
    await expect(link(page, 'Ben Quill')).toBeFocused();
    await checkpoint(page, 'keyboard-row');
    await press('Escape');
    await expect(button(page, 'Skip to navigation')).toBeFocused();
    await checkpoint(page, 'keyboard-way-out');
    await press('Enter');
    await expect(link(page.getByRole('navigation'), 'Members')).toBeFocused();
  });

  await test.step('approve an application', async () => {
    await goTo('Applications');
    await activate(link(page, 'Cy King'));
    await activate(button(page, 'Approve'));
    await expect(field(dialog(page), 'Note')).toBeFocused();
    await press('Control+Enter');
    await see(page, 'Your approval is recorded.');
  });

  await test.step('record a payment, in a dialog that keeps the focus and gives it back', async () => {
    await goTo('All payments');
    await activate(link(page.getByRole('row', { name: 'Ada Quill' }), /./));
    await activate(button(page, 'Record a payment'));
    await expect(field(page, 'Amount (USD)')).toBeFocused();
    await reach(button(page, 'Record'));
    await press('Tab');
    await expect(button(dialog(page), 'Close')).toBeFocused();
    await press('Shift+Tab');
    await expect(button(page, 'Record')).toBeFocused();
    await press('Escape');
    await expect(button(page, 'Record a payment')).toBeFocused();
    await press('Space');
    await type('Reference', '000417');
    await reach(field(page, 'Received on'), 'Shift+Tab');
    await press('Shift+Tab');
    await press('Enter');
    await see(page, 'This bill is paid.');
  });

  await test.step('post and comment', async () => {
    await goTo('Home', /./);
    await goTo('Feed');
    await activate(link(main, 'New post'));
    await type('What would you like to say?', 'The pier is sound.');
    await press('Control+Enter');
    await expect(link(main, 'New post')).toBeFocused();
    await activate(link(main, 'Comments'));
    await type('Add a comment', 'And the bridge too.\n');
    await see(page.getByRole('article').last(), 'And the bridge too.');
  });

  await test.step('register for an event', async () => {
    await goTo('Events');
    await activate(link(main, 'Spring lecture'));
    await activate(button(page, 'Register'));
    await expect(page.getByRole('radio', { name: 'Member' })).toBeFocused();
    await press('ArrowDown');
    await press('Tab');
    await press('Enter');
    await see(page, 'Ticket: Gallery');
    await activate(button(page, 'Back'), 'Shift+Tab');
    await reach(page.getByRole('tab', { name: 'Upcoming' }), 'Shift+Tab');
    await press('ArrowRight');
    await press('Enter');
    await expect(page.getByRole('tab', { name: 'Mine', selected: true })).toBeFocused();
  });
});

test('an owner’s sidebar keeps every group of the Admin Hub in view', async ({ guild, open }) => {
  const page = await open('/c/guild/admin/members', guild.owner);
  const bar = page.getByRole('navigation');
  await expect(link(bar, 'Members')).toBeInViewport({ ratio: 1 });
  await expect(button(bar, 'Set-up')).toBeInViewport({ ratio: 1 });
  await keysOf(page).activate(button(bar, 'Set-up'));
  for (const name of ['Home', 'Settings']) await expect(link(bar, name)).toBeInViewport({ ratio: 1 });
  await checkpoint(page, 'sidebar-set-up');
});
