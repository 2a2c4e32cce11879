import { certificates } from '@rollbook/contract/certificates';
import { credits } from '@rollbook/contract/credits';
import { expect, test } from 'vitest';
import { updateMembership } from '#features/members';
import { testServer, times } from '#test';
import { certificateFor, creditKind } from '../../../test/earning';
import { piecesOfPdf, textOfPdf } from '../../../test/pdf-text';
import { runsOf } from '../../platform/pdf/runs';

const server = await testServer({ now: '2027-03-10T12:00:00Z' });
const guild = await server.community();
const { owner } = guild;
const pdfOf = async (id) =>
  (await owner.download((await owner.call(certificates.get, { id })).file.url)).bytes;

test('a certificate is issued once, keeps the words of its day, can be checked by anyone, and can be revoked', async () => {
  const [member, kindId] = [await guild.member({ name: '<b>Ada</b>' }), await creditKind(guild)];
  await owner.call(credits.setStatement, { statement: 'Accredited by the Board.' });
  const issued = await times(4, () =>
    certificateFor(guild, member.id, { sourceId: 'beams', awards: [{ kindId, hours: 1.5 }] }),
  );
  const [{ id }, ...others] = issued.filter(Boolean);
  const { code } = await owner.call(certificates.get, { id });
  expect([others, (await member.call(credits.list)).items.length]).toEqual([[], 1]);

  await guild.transaction((tx) => updateMembership(tx, member.id, { name: 'Renamed' }));
  await owner.call(credits.renameKind, { id: kindId, name: 'Points' });
  expect(await textOfPdf(await pdfOf(id))).toMatch(
    /<b>Ada<\/b>.*Beams.*10 March 2027, earning 1.5 hours of CPD.*Accredited by the Board/,
  );
  for (const q of ['ADA', code.toLowerCase()])
    expect((await owner.call(certificates.list, { q })).items).toMatchObject([{ id }]);

  const { checkUrl, file } = await member.call(certificates.get, { id });
  const check = async (url) => (await fetch(url)).text();
  expect(await check(checkUrl)).toMatch(/is genuine[^]*&lt;b&gt;Ada/);
  expect(await check(`${checkUrl}2`)).toContain('No certificate has this code');
  expect((await member.download(file.url.replace('2027', '2028'))).status).toBe(403);

  await owner.call(certificates.revoke, { id, reason: 'Copied work' });
  const page = await check(checkUrl);
  expect([page.includes('is revoked'), page.includes('Copied')]).toEqual([true, false]);
  expect([(await member.download(file.url)).status, (await member.call(credits.list)).items]).toEqual([
    404,
    [],
  ]);
});

test.each([
  'Żaneta Łęcka',
  'Ελένη Παπαδοπούλου',
  'محمد عبد الرحمن',
  'प्रिया द्विवेदी',
  '王秀英',
  'Gala 🎉 ❤️ 👩🏽‍💻 🇮🇳 1️⃣ ©',
  'W'.repeat(80),
  'Wolfeschlegel '.repeat(14).trim(),
])('%s has all its glyphs, and stays inside the frame', async (name) => {
  const glyphs = runsOf(name, 'bold', 'ltr').flatMap(({ font, text }) => font.layout(text).glyphs);
  expect(glyphs.filter(({ id }) => id === 0)).toEqual([]);
  const { id } = await certificateFor(guild, await guild.record({ name }), { title: name });
  const outside = ({ transform: [, , , , x, y], width }) => x < 42 || x + width > 800 || y < 42 || y > 553;
  expect((await piecesOfPdf(await pdfOf(id))).filter(outside)).toEqual([]);
});

test('Arabic is joined, and its words run from right to left around Latin ones and digits', () => {
  const runs = runsOf('محمد (Abu) عبد 12', 'regular', 'rtl');
  expect(runs.map(({ text }) => text).join('')).toBe('12 عبد (Abu) محمد');
  const { font, text } = runs.at(-1);
  const shapes = (letters) => font.layout(letters).glyphs.map(({ id }) => id);
  expect(shapes(text).filter((id) => [...text].flatMap(shapes).includes(id))).toEqual([]);
});
