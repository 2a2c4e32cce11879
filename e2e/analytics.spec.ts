import { analytics } from '@rollbook/contract/analytics';
import { billFor, payOffline } from '../apps/server/test/paying';
import { button, checkpoint, downloaded, expect, heading, link, notSee, see, test } from './support';

const tile = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}`) });

test('a director goes from today’s work to the figures, their records, the report and who may leave', async ({
  server,
  guild,
  open,
}) => {
  const page = await open('/c/guild/admin', guild.owner);
  await see(page, 'Nothing is waiting for you');
  await see(page, 'Import your member list');
  await link(page, 'Analytics').click();
  await tile(page, 'Retention').click();
  await see(page, 'Nothing to show yet');
  await notSee(page, /NaN/);
  await checkpoint(page, 'analytics-empty');

  const chapterId = await guild.chapter('North');
  const ada = await guild.member({ name: 'Ada King', endsInDays: 20, chapterId });
  const bo = await guild.member({ name: 'Bo Chen' });
  await payOffline(guild, await billFor(guild, ada, 12_000));
  await payOffline(guild, await billFor(guild, bo, 3000));
  const { period } = await guild.owner.call(analytics.get);
  await billFor(guild, ada, 500, { dueOn: period.to });
  server.clock.advance({ days: 1 });

  await page.goto('/c/guild/admin');
  await see(page, 'overdue bill to chase');
  await checkpoint(page, 'analytics-work');
  await link(page, 'overdue bill to chase').click();
  await see(page, 'Ada King');
  await notSee(page, 'Bo Chen');

  await page.goto('/c/guild/admin/analytics');
  await page.getByRole('tab', { name: 'Revenue' }).click();
  await expect(tile(page, 'Revenue')).toContainText('150.00');
  await tile(page, 'Revenue').click();
  await see(page, 'Receipts less refunds, net of tax');
  await expect(page.getByRole('img', { name: 'Chart of Revenue' })).toBeVisible();
  await checkpoint(page, 'analytics-revenue');
  await button(page, 'As a table').click();
  await expect(page.getByRole('table')).toContainText('150.00');
  await checkpoint(page, 'analytics-table');
  expect(await downloaded(page, 'Board report')).toMatch(/^%PDF/);
  await link(page, 'North').click();
  await expect(heading(page, /^Revenue: .*120\.00/)).toBeVisible();
  await see(page, 'Ada King');
  await notSee(page, 'Bo Chen');
  await checkpoint(page, 'analytics-records');

  await page.goto('/c/guild/admin/analytics?from=1990-01-01');
  await see(page, 'A period can be at most 20 years long.');

  await page.goto('/c/guild/admin/analytics/may-leave');
  await see(page, 'Has an overdue bill');
  await notSee(page, 'Bo Chen');
  await checkpoint(page, 'analytics-may-leave');
  await button(page, 'Write to them').click();
  await expect(page).toHaveURL(/admin\/communications\/.+/);
  await see(page, /\b1 (person|recipient)/);
});
