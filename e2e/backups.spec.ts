import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { backUpToFile } from '../apps/server/src/features/backups';
import { publishEvent, ticketAt } from '../apps/server/test/attending';
import { emptyPlaces, installationAt, restoreInto } from '../apps/server/test/backing-up';
import { billFor } from '../apps/server/test/paying';
import { startServer } from '../apps/server/test/start-server';
import { button, checkpoint, dialog, expect, field, fill, link, notSee, see, test } from './support';

test('the operator is warned about a single disk, and takes a backup', async ({ server, guild, open }) => {
  const page = await open('/server', await guild.member({ isOperator: true }));
  await see(page, 'None yet');
  await see(page, 'Every backup is on the same disk as the data');

  await button(page, 'Back up now').click();
  await see(page, '1 on the server');
  await checkpoint(page, 'backups-panel');
  await button(page, 'See the copies').click();
  await see(dialog(page), 'On request, on the server');
  await checkpoint(page, 'backups-copies');
  await page.keyboard.press('Escape');

  await writeFile(join(server.environment.ROLLBOOK_DATA, 'backups/pool'), 'in the way of a folder');
  await button(page, 'Back up now').click();
  await see(page, 'The last try failed');
  await checkpoint(page, 'backups-failed');
});

const afterARestore = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async restored({}, provide) {
    const original = await startServer();
    const guild = await original.community({ name: 'Guild of Surveyors', slug: 'guild' });
    const [member, operator] = [await guild.member(), await guild.member({ isOperator: true })];
    const event = await publishEvent(guild, { tickets: [ticketAt(2000)] });
    await billFor(guild, guild.owner);
    const path = join(original.environment.ROLLBOOK_DATA, 'backup');
    await backUpToFile(await installationAt(original.environment), path);
    let remove;
    const environment = await restoreInto(await emptyPlaces((removal) => (remove = removal))(), path);
    await original.close();
    await provide({ environment, member, operator, event });
    await remove();
  },
  serverOptions: ({ restored: { environment } }, provide) => provide({ environment }),
});

afterARestore('nobody is billed until the operator confirms a restore', async ({ restored, open }) => {
  const member = await open(`/c/guild/events/${restored.event.id}`, restored.member);
  const register = () => button(dialog(member), 'Register').click();
  await button(member, 'Register').click();
  await register();
  await see(member, 'Payments are paused while this server is checked after a restore.');
  await checkpoint(member, 'backups-member');

  const page = await open('/c/guild', restored.operator);
  await see(page, 'This restored server sends and bills nothing');
  await checkpoint(page, 'backups-home');
  await link(page, 'Review').click();
  await see(page, 'Nothing is sent or billed');
  await checkpoint(page, 'backups-restored');

  await button(page, 'Confirm the restore').click();
  await expect(field(page, 'Next bill number')).toHaveValue('2');
  await fill(page, { 'Next bill number': '1' });
  await button(page, 'Start sending and billing').click();
  await see(page, 'The next bill of Guild of Surveyors is at least 2.');
  await checkpoint(page, 'backups-confirm');
  await fill(page, { 'Next bill number': '40' });
  await button(page, 'Start sending and billing').click();
  await see(page, 'The server sends and bills again.');
  await notSee(page, 'Nothing is sent or billed');

  await register();
  await expect(button(member, 'Register')).toHaveCount(0);
  await member.goto('/c/guild/payments');
  await link(member, 'Spring lecture').click();
  await see(member, 'Bill 40');
});
