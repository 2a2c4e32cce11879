import { feed } from '@rollbook/contract/feed';
import { moderation } from '@rollbook/contract/moderation';
import { questions } from '@rollbook/contract/questions';
import { publishEvent } from '../apps/server/test/attending';
import { publishCourse } from '../apps/server/test/learning';
import { billFor } from '../apps/server/test/paying';
import { button, checkpoint, expect, field, heading, link, see, test } from './support';

const SHARED_SCRIPT = '**/__common-*.js';

/** Leaves these requests unanswered until the function that it gives is called. */
async function hold(page, pattern) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(pattern, (route) => released.then(() => route.continue()));
  return release;
}

test('no screen is blank while its script is on the way', async ({ guild, open }) => {
  const page = await open('about:blank', await guild.member());
  const [releaseFirst, releaseShared] = [await hold(page, '**/index-*.js'), await hold(page, SHARED_SCRIPT)];
  const loading = page.getByRole('progressbar', { name: 'Loading' });
  await page.goto('/c/guild/events', { waitUntil: 'commit' });
  await expect(loading).toBeVisible();
  releaseFirst();
  await expect(page.getByRole('navigation')).toBeVisible();
  await expect(loading).toBeVisible();
  releaseShared();
  await expect(heading(page, 'Events')).toBeVisible();
  await expect(loading).toHaveCount(0);
});

test('an owner’s Home needs only the first script', async ({ guild, open }) => {
  const [ada, ben] = [await guild.member(), await guild.member()];
  await ada.call(moderation.report, { kind: 'person', targetId: ben.id, reason: 'Spam' });
  const page = await open('about:blank', guild.owner);
  await hold(page, SHARED_SCRIPT);
  await page.goto('/c/guild', { waitUntil: 'commit' });
  await see(page, 'report to look into');
  await see(page, 'Import your member list');
});

test('a phone’s tabs are drawn before they are tapped', async ({ guild, open, hasTouch }) => {
  test.skip(!hasTouch);
  const { id: spaceId } = await guild.owner.call(feed.createSpace, { name: 'General' });
  const page = await open('/c/guild', await guild.member());
  const title = (name) => page.locator('h1', { hasText: name });
  for (const name of ['Feed', 'Chat', 'Courses', 'My Page']) await expect(title(name)).toBeAttached();
  await expect(page).toHaveURL('/c/guild');
  await expect(page).toHaveTitle(/^Home/);

  await guild.owner.call(feed.post, { spaceId, text: 'Written meanwhile' });
  const drawn = await title('Feed').elementHandle();
  await link(page.getByRole('navigation'), 'Feed').tap();
  await see(page.getByRole('article'), 'Written meanwhile');
  expect(await drawn.isVisible()).toBe(true);
  await page.goBack();
  await expect(heading(page, 'Home')).toBeVisible();
});

test.describe('at a desk', () => {
  test.skip(({ hasTouch }) => hasTouch);

  test('Books, Renewals and Settings ask for all that they show at once', async ({ guild, open }) => {
    const page = await open('about:blank', guild.owner);
    for (const [screen, held, asked] of [
      ['books', 'books', 'books/debts?*'],
      ['renewals', 'renewal-run', 'renewal-run/rehearsal/people?*'],
      ['settings', 'setup', 'retention'],
    ]) {
      await hold(page, `**/api/v1/c/guild/${held}`);
      await Promise.all([
        ...[held, asked].map((path) => page.waitForRequest(`**/api/v1/c/guild/${path}`)),
        page.goto(`/c/guild/admin/${screen}`),
      ]);
    }
  });

  test('the widest tables fit a tablet', async ({ guild, open }) => {
    const ada = await guild.member({ endsInDays: 20 });
    await Promise.all([billFor(guild, ada, 4500), publishEvent(guild)]);
    const { courseId } = await publishCourse(guild.owner, { learners: [await guild.member()] });
    await guild.owner.call(questions.ask, { courseId, text: 'Why?' });
    const page = await open('about:blank', guild.owner);
    const hiddenWidth = () =>
      page
        .getByRole('table')
        .evaluate((table) => table.offsetWidth - table.parentElement.parentElement.clientWidth);
    for (const screen of [
      'members',
      'payments',
      'events',
      'learning',
      'learning?tab=learners',
      'questions',
      'analytics/may-leave',
    ]) {
      await page.goto(`/c/guild/admin/${screen}`);
      for (const width of [1280, 900, 768]) {
        await page.setViewportSize({ width, height: 800 });
        await expect.poll(hiddenWidth, `${screen} at ${width}`).toBe(0);
        const cells = page.getByRole('row').last().getByRole('cell');
        await expect(cells).toHaveCount(await page.getByRole('columnheader').count());
      }
    }
  });

  test('the roll’s filters share a line, and a tablet’s rail has room for all', async ({ guild, open }) => {
    await guild.chapter();
    const page = await open('/c/guild/admin/members', guild.owner);
    await expect(field(page, 'Chapter')).toBeAttached();
    const middleOf = (control) => control.boundingBox().then(({ y, height }) => y + height / 2);
    for (const width of [1280, 900]) {
      await page.setViewportSize({ width, height: 800 });
      await checkpoint(page, `roll-at-${width}`);
      expect(await middleOf(button(page, 'More filters'))).toBe(await middleOf(field(page, 'Status')));
    }
    for (const place of await page.getByRole('navigation').getByRole('link').all())
      await expect(place).toBeInViewport({ ratio: 1 });
  });
});
