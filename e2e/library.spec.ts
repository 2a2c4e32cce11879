import { readFile } from 'node:fs/promises';
import { library } from '@rollbook/contract/library';
import { wordDocument } from '../apps/server/test/office-documents';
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
  notSee,
  see,
  test,
  text,
} from './support';

const pdf = drawPdf('Bylaws of the Guild');
const large = { name: 'Règlement.pdf', bytes: Buffer.concat([pdf], 11 * 1024 * 1024) };

async function choose(page, subject, item) {
  await button(page, `Options for ${subject}`).click();
  await text(dialog(page), item).click();
}
const send = (page, file) => chooseFile(button(page, 'Choose a file: File'), file);
async function downloadBy(opener) {
  const [download] = await Promise.all([opener.page().waitForEvent('download'), opener.click()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

test('staff publish, replace, move and remove documents while a member finds, reads and downloads them', async ({
  guild,
  server,
  open,
}) => {
  const audience = { chapterIds: [await guild.chapter()], categoryIds: [] };
  await guild.owner.call(library.createFolder, { name: 'Committee', audience });
  const ada = await open('/c/guild', await guild.member());
  await link(ada, 'Library').click();
  await see(ada, 'No folders yet');

  const office = await open('/c/guild/library', guild.owner);
  await button(office, 'New folder').click();
  await fill(office, { Name: 'Governance' });
  await button(office, 'Create folder').click();
  await link(ada, 'Governance').click();
  await expect(office.getByRole('dialog')).toHaveCount(0);
  await checkpoint(office, 'library');
  await link(office, 'Governance').click();
  await button(office, 'Add a document').click();
  await send(office, large);
  await see(office, 'File too large (max 10 MB)');
  await checkpoint(office, 'library-upload');

  const folderUrl = office.url();
  await office.goto('/c/guild/admin/settings');
  await fill(office, { 'Largest library or course file, in MB': '20' });
  await button(office, 'Save settings').click();
  await see(office, 'The settings are saved.');
  await office.goto(folderUrl);
  const word = { name: 'תקנון.docx', bytes: await wordDocument() };
  for (const file of [large, word]) {
    await button(office, 'Add a document').click();
    await see(office, 'up to 20 MB');
    await send(office, file);
    await expect(office.getByRole('dialog')).toHaveCount(0);
  }
  await checkpoint(office, 'library-folder');

  await link(ada, 'תקנון').click();
  expect(await downloadBy(button(ada, `Download ${word.name}`))).toEqual(word);
  await ada.goto('/c/guild/library');
  await field(ada, 'Search the library').fill('REGLE');
  await link(ada, 'Règlement').click();

  const bylaws = { name: 'bylaws.pdf', bytes: pdf };
  await choose(office, 'Règlement', 'Replace the file');
  await send(office, bylaws);
  const firstPage = ada.getByRole('img', { name: 'Page 1 of bylaws.pdf' });
  await expect(firstPage).toBeVisible();
  await choose(office, 'Règlement', 'Edit or move');
  await fill(office, { Title: 'Bylaws', Description: 'As <b>amended</b> in May.' });
  await checkpoint(office, 'library-edit');
  await button(office, 'Save').click();
  await see(ada, 'As <b>amended</b> in May.');
  await ada.emulateMedia({ colorScheme: 'dark' });
  await checkpoint(ada, 'library-document');

  await ada.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await choose(ada, 'Bylaws', 'Share a link');
  await expect.poll(() => ada.evaluate(() => navigator.clipboard.readText())).toBe(ada.url());

  // The address on the open screen, and in the saved copy of it, has now expired.
  server.clock.advance({ minutes: 45 });
  expect(await downloadBy(button(ada, 'Download bylaws.pdf'))).toEqual(bylaws);
  await (await ada.context().newCDPSession(ada)).send('Network.clearBrowserCache');
  await ada.reload();
  await expect(firstPage).toBeVisible();

  await choose(office, 'Bylaws', 'Edit or move');
  await field(office, 'Folder').selectOption({ label: 'Committee' });
  await button(office, 'Save').click();
  await see(ada, 'It may have been removed, or it may be for other people.');

  await link(office, 'תקנון').click();
  await expect(heading(office, 'תקנון')).toBeVisible();
  await choose(office, 'תקנון', 'Remove document');
  await button(office, 'Remove').click();
  await see(office, 'No documents yet');
  await choose(office, 'Governance', 'Edit folder');
  await fill(office, { Name: 'Old papers' });
  await button(office, 'Save').click();
  await choose(office, 'Old papers', 'Delete folder');
  await button(office, 'Delete').click();
  await expect(link(office, 'Committee 1 document')).toBeVisible();
  await notSee(office, '0 documents');
});
