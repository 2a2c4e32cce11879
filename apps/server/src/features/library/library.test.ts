import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { EVERYONE } from '@rollbook/contract/audience';
import { cards } from '@rollbook/contract/cards';
import { communities } from '@rollbook/contract/communities';
import { library, libraryTopics } from '@rollbook/contract/library';
import { toRequest } from '@rollbook/contract/request';
import contentDisposition from 'content-disposition';
import { glob } from 'tinyglobby';
import { describe, expect, test, vi } from 'vitest';
import { drawPdf, drawPortrait, testServer } from '#test';
import { wordDocument } from '../../../test/office-documents';

const MB = 1024 * 1024;
const server = await testServer();
const pdf = drawPdf('Bylaws');
const pdfOf = (size) => Buffer.concat([pdf], size);

async function openLibrary() {
  const guild = await server.community();
  const [office, ada] = await Promise.all([guild.staff('communications'), guild.member()]);
  const folder = async (name, audience) => (await office.call(library.createFolder, { name, audience })).id;
  const folderId = await folder('Governance');
  const publish = async (name, bytes = pdf, into = folderId) =>
    (await office.call(library.publish, { folderId: into, file: { name, bytes } })).id;
  async function onDisk() {
    await server.runJobs();
    const cwd = join(server.environment.ROLLBOOK_DATA, 'files', guild.context().community.id);
    return glob('**', { cwd, absolute: true });
  }
  return { guild, office, ada, folder, folderId, publish, onDisk };
}
const titles = async (reader, filter) =>
  (await reader.call(library.list, filter)).items.map(({ title }) => title);
const counts = async (reader) =>
  (await reader.call(library.folders)).items.map(({ name, documentCount }) => `${name} ${documentCount}`);

test('a document is published, retitled, moved, replaced and removed', async () => {
  const { office, ada, folder, publish, onDisk } = await openLibrary();
  const id = await publish('Draft_rules.PDF');
  const first = await ada.call(library.get, { id });
  expect(first).toMatchObject({ title: 'Draft rules', folder: { name: 'Governance' } });
  expect((await ada.download(first.file.url)).bytes).toEqual(pdf);

  await office.call(library.edit, { id, title: 'Bylaws', description: 'As adopted' });
  await office.call(library.edit, { id, folderId: await folder('Archive') });
  expect(await counts(ada)).toEqual(['Archive 1', 'Governance 0']);
  expect((await office.refusal(library.edit, { id, folderId: 'none' })).status).toBe(404);

  await office.call(library.replaceFile, { id, file: { name: 'final.pdf', bytes: drawPdf('Final') } });
  const second = await ada.call(library.get, { id });
  expect(second).toMatchObject({ title: 'Bylaws', description: 'As adopted', file: { name: 'final.pdf' } });
  expect((await ada.download(first.file.url)).status).toBe(404);
  expect([await titles(ada, { q: 'draft' }), await titles(ada, { q: 'final adop' })]).toEqual([
    [],
    ['Bylaws'],
  ]);

  await office.call(library.remove, { id });
  expect([await titles(ada), await onDisk()]).toEqual([[], []]);
});

test('folders have names of their own, and lose no document unasked', async () => {
  const { office, ada, folderId: id, publish, onDisk } = await openLibrary();
  await publish('Bylaws.pdf');
  expect((await office.refusal(library.createFolder, { name: 'góvernance' })).fields.name).toMatch('already');
  await office.call(library.updateFolder, { id, name: 'Rules', audience: EVERYONE });
  expect((await office.refusal(library.deleteFolder, { id })).code).toBe('conflict');
  expect([await counts(ada), await titles(ada, { q: 'by' })]).toEqual([['Rules 1'], ['Bylaws']]);

  await office.call(library.deleteFolder, { id, withDocuments: 'true' });
  await expect(publish('Late.pdf')).rejects.toThrow('404');
  expect([await counts(ada), await onDisk()]).toEqual([[], []]);
});

test('titles sort by their numbers, and are found whatever the case or accents', async () => {
  const { ada, folderId, publish } = await openLibrary();
  for (const title of ['Part 10', 'Règlement intérieur', 'part 2']) await publish(`${title}.pdf`);
  const { items, next } = await ada.call(library.list, { folderId, limit: 2 });
  expect(items.map(({ title }) => title)).toEqual(['part 2', 'Part 10']);
  expect(await titles(ada, { folderId, after: next })).toEqual(['Règlement intérieur']);
  expect(await titles(ada, { q: 'INTERIEUR regl' })).toEqual(['Règlement intérieur']);
  expect(await titles(ada, { q: 'párt' })).toEqual(['part 2', 'Part 10']);
});

test('nothing of a folder reaches someone outside its audience', async () => {
  const { guild, office, ada, folder, folderId, publish } = await openLibrary();
  const chapterId = await guild.chapter();
  const northerner = await guild.member({ chapterId });
  const north = await folder('North', { chapterIds: [chapterId], categoryIds: [] });
  const topics = [libraryTopics.folders, libraryTopics.folder(north), libraryTopics.folder(folderId)];
  const [outside, inside] = await Promise.all([ada.listen(...topics), northerner.listen(...topics)]);
  const id = await publish('Northern minutes.pdf', pdf, north);
  await publish('Open minutes.pdf');

  const heard = (listener) =>
    listener
      .hints()
      .map(({ topic }) => topic)
      .filter((topic) => topic !== topics[0]);
  await vi.waitFor(() => expect([heard(inside), heard(outside)]).toEqual([topics.slice(1), topics.slice(2)]));
  expect(outside.hints().flatMap(({ ids }) => ids)).toEqual([]);
  expect(await titles(northerner, { q: 'minutes' })).toEqual(['Northern minutes', 'Open minutes']);

  async function expectShutOut(reader) {
    expect(await counts(reader)).toEqual(['Governance 1']);
    for (const filter of [{}, { q: 'minutes' }])
      expect(await titles(reader, filter)).toEqual(['Open minutes']);
    const unknown = await reader.refusal(library.get, { id: 'none' });
    expect(await reader.refusal(library.get, { id })).toEqual(unknown);
    expect(await reader.refusal(library.folder, { id: north })).toEqual(unknown);
    expect(await reader.refusal(library.list, { folderId: north })).toEqual(unknown);
  }
  await expectShutOut(ada);
  const audience = { chapterIds: [chapterId], categoryIds: ['another'] };
  await office.call(library.updateFolder, { id: north, name: 'North', audience });
  await expectShutOut(northerner);
});

test('an office document is judged by its content, and downloads under its own name', async () => {
  const { ada, publish } = await openLibrary();
  for (const name of ['תקנון האגודה.docx', 'The "new" rules; members\' copy.docx', 'misnamed.pdf']) {
    const { file } = await ada.call(library.get, { id: await publish(name, await wordDocument()) });
    const { headers } = await ada.download(file.url);
    expect(headers.get('content-type')).toMatch('wordprocessingml');
    expect(contentDisposition.parse(headers.get('content-disposition'))).toMatchObject({
      type: 'attachment',
      parameters: { filename: name },
    });
  }
  await expect(publish('page.docx', Buffer.from('<script>alert(1)</script>'))).rejects.toThrow('415');
});

describe('a limit that an owner has raised', () => {
  async function raised() {
    const opened = await openLibrary();
    await opened.guild.owner.call(communities.update, { staffFileMegabytes: 20 });
    return opened;
  }

  test('admits large library files, and no others', async () => {
    await expect((await openLibrary()).publish('a.pdf', pdfOf(10 * MB + 1))).rejects.toThrow('max 10 MB');
    const { ada, publish } = await raised();
    for (const bytes of [pdfOf(20 * MB), await wordDocument(19 * MB)]) {
      const { file } = await ada.call(library.get, { id: await publish('Large', bytes) });
      expect(file.sizeBytes).toBe(bytes.length);
      expect((await ada.download(file.url)).bytes.equals(bytes)).toBe(true);
    }
    const file = { name: 'me.jpg', bytes: pdfOf(11 * MB) };
    expect((await ada.refusal(cards.setPhoto, { file })).message).toBe('File too large (max 10 MB)');
  });

  test('leaves nothing of a large file that is refused', async () => {
    const { publish, onDisk } = await raised();
    for (const [bytes, message] of [
      [pdfOf(20 * MB + 1), 'File too large (max 20 MB)'],
      [Buffer.concat([pdf.subarray(0, 100)], 11 * MB), 'damaged or incomplete'],
      [Buffer.alloc(11 * MB, 'text'), 'Choose a PDF'],
      [Buffer.concat([await drawPortrait()], 11 * MB), '(max 10 MB) for an image'],
    ])
      await expect(publish('a.pdf', bytes)).rejects.toThrow(message);
    expect(await onDisk()).toEqual([]);
  });

  test('a large file reaches the disk while it is still arriving, and goes if it is cut off', async () => {
    const { guild, office, folderId, onDisk } = await raised();
    const { path, init } = toRequest(
      library.publish,
      { folderId },
      { slug: guild.slug, accessToken: office.token() },
    );
    async function* body() {
      yield Buffer.from('--edge\r\ncontent-disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n');
      yield pdfOf(15 * MB);
      await vi.waitFor(
        async () => expect((await stat((await onDisk())[0])).size).toBeGreaterThan(14 * MB),
        10_000,
      );
    }
    const headers = { ...init.headers, 'content-type': 'multipart/form-data; boundary=edge' };
    const response = await fetch(server.url + path, { ...init, headers, body: body(), duplex: 'half' });
    expect((await response.json()).message).toBe('The upload was cut off. Try again.');
    expect(await onDisk()).toEqual([]);
  });
});
