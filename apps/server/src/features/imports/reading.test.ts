import { imports } from '@rollbook/contract/imports';
import { members } from '@rollbook/contract/members';
import { records } from '@rollbook/contract/records';
import { zipSync } from 'fflate';
import { writeXlsx } from 'hucre/xlsx';
import { beforeEach, expect, test } from 'vitest';
import { drawPdf, tablesHolding, testServer } from '#test';
import { bringIn, rehearse, rollOf } from '../../../test/importing';

const server = await testServer({ now: '2027-03-10T12:00:00Z' });
let guild, owner;
beforeEach(async () => ({ owner } = guild = await server.community()));

const pick = (rows, ...headers) => rows.map((row) => headers.map((header) => row[header]).join(' | '));
async function imported(text, settings, ...headers) {
  await bringIn(server, owner, text, settings);
  return pick(await rollOf(guild), ...headers);
}

const CLEAN = 'Number,Name,Email,Joined,Expires\n00042,Šárka Núñez,sarka@example.org,2019-02-03,2027-12-31\n';
const withDates = (joined, expires) => CLEAN.replace('2019-02-03', joined).replace('2027-12-31', expires);
const workbook = (options) =>
  writeXlsx({
    ...options,
    sheets: [
      { name: 'About', rows: [['Kept by the secretary']] },
      {
        name: 'Roll',
        rows: [
          ['Our roll'],
          [],
          [null, ...CLEAN.split('\n')[0].split(',')],
          [
            null,
            42,
            'Šárka Núñez',
            'sarka@example.org',
            new Date('2019-02-03'),
            new Date('2027-12-31'),
            'ring her',
          ],
        ],
        cells: new Map([['3,1', { value: 42, style: { numFmt: '00000' } }]]),
      },
    ],
  });

test.each([
  ['as it is', CLEAN],
  [
    'semicolons, a byte-order mark and CRLF',
    `\ufeffsep=;\n${CLEAN.replaceAll(',', ';')}`.replaceAll('\n', '\r\n'),
  ],
  ['tabs and CR', CLEAN.replaceAll(',', '\t').replaceAll('\n', '\r')],
  [
    'other headers',
    CLEAN.replace(/.*/, ' MEMBER NO. ,Full_Name,e-mail address,Member since (date), "Expiry Date"'),
  ],
  [
    'a title, empty rows and columns',
    `Members, spring 2027\n\n${CLEAN.replace(/^(?=.)/gm, ',').replaceAll('\n', ',\n,,,\n')}`,
  ],
  [
    'decomposed accents and spaces',
    CLEAN.normalize('NFD').replace('sarka@', ' SARKA@').replace(' N', '\u00a0 N'),
  ],
  ['day first', withDates('03/02/2019', '31/12/2027')],
  ['month first', withDates('2/3/19', '12/31/27')],
  ['named months', withDates('"Sunday, February 3rd, 2019"', '31-DEC-27')],
  ['times of day', withDates('2019-02-03T23:30:00-08:00', '31.12.2027 00:00')],
  ['UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le'), { encoding: 'utf-16le' }],
  ['windows-1252', Buffer.from(CLEAN.replace('Š', '\x8a'), 'latin1'), { encoding: 'windows-1252' }],
  ['a workbook with date cells and a padded number', await workbook()],
  ['a workbook that counts from 1904', await workbook({ dateSystem: '1904' })],
])('a list gives the same result with %s', async (_, bytes, settings = undefined) => {
  expect(
    await imported(bytes, settings, 'Number', 'Name', 'E-mail', 'Joined', 'Expires', 'Status', 'Category'),
  ).toEqual(['00042 | Šárka Núñez | sarka@example.org | 2019-02-03 | 2027-12-31 | active | Full Member']);
});

function claimingToUnpackTo(bytes) {
  const zip = Buffer.from(zipSync({ 'xl/workbook.xml': new Uint8Array(100) }));
  zip.writeUInt32LE(bytes, zip.indexOf('PK\x01\x02') + 24);
  return zip;
}

test.each([
  ['file', /This is a PDF/, drawPdf('Roll')],
  ['file', /old \.xls/, Buffer.from(`d0cf11e0a1b11ae1${'00'.repeat(600)}`, 'hex')],
  ['file', /empty/, ''],
  ['file', /no rows/, 'Name,Email\n'],
  ['file', /no header row/, 'Ada,ada@example.org\n'],
  ['file', /Row 3 opens a quotation mark/, 'Name,Email\nAda,\n"Bo,bo@example.org\nCy,'],
  ['file', /damaged/, (await workbook()).slice(0, 900)],
  ['file', /max 500\)/, `Name${',a'.repeat(500)}\nAda`],
  ['file', /max 1 GB unpacked/, claimingToUnpackTo(2 ** 30 + 1)],
  ['encoding', /not UTF-8/, Buffer.from('Name\nGärber', 'latin1')],
  ['dates', /"03\/02\/2019" under Joined \(row 2\)/, withDates('03/02/2019', '01/12/2027')],
  ['targets', /The headers are: Navn, Sted/, 'Navn;Sted\nÅse;Oslo'],
])('what stands in the way is named: %s, %s', async (about, message, bytes) => {
  const { id, obstacle } = await rehearse(server, owner, bytes);
  expect(obstacle).toEqual({ about, message: expect.stringMatching(message) });
  expect((await owner.refusal(imports.apply, { id })).status).toBe(409);
});

test('every match can be changed, into a new field, category or chapter too', async () => {
  const settings = {
    dates: 'mdy',
    targets: ['name', 'new:date', 'category', 'chapter', 'status'],
    statuses: [{ word: 'ute', meaning: 'suspended' }],
    categories: [{ word: 'A', name: 'FULL member' }],
    expires: '2027-12-31',
  };
  const list = 'Navn;Født;Slag;Sted;Stand\nÅse;01/02/1990;A;Oslo;\nBo;;B;OSLO;ute';
  expect(
    await imported(list, settings, 'Name', 'Født (date field)', 'Category', 'Chapter', 'Status'),
  ).toEqual(['Åse | 1990-01-02 | Full Member | Oslo | active', 'Bo |  | B | Oslo | suspended']);
});

test('each bad row is refused with its line and cause, and can be downloaded, mended and imported', async () => {
  await guild.record({ name: 'Old Hand', number: '7' });
  const list = [
    'Number,Name,Email,Status,Joined,Expires',
    '1,"Ada\nQuill",ada@example.org,,,2028-01-01',
    '1,Someone Else,else@example.org',
    '7,Not Them,not@example.org',
    '',
    '2,,,active',
    '3,Bo,bo at example.org',
    '4,Cy,,,,2027-02-30',
    '5,Di,,,2026-01-01,2025-01-01',
    '6,Ed,,emeritus',
    '8,Fay,Jr.,,,,2028-01-01',
  ];
  const run = await bringIn(server, owner, list.join('\n'));
  expect((await run.rows('refused')).map(({ row, notes }) => `${row} ${notes}`)).toEqual(
    [
      /^3 Row 2 has the same number/,
      /^4 Number 7 belongs to Old Hand/,
      /^6 .*neither a name/,
      /^7 .*not an e-mail/,
      /^8 Expires: "2027-02-30" is not a date/,
      /^9 .*expires before/,
      /^10 .*"emeritus" is not known/,
      /^11 .*more cells/,
    ].map((words) => expect.stringMatching(words)),
  );
  const mended = String(await owner.call(imports.refused, { id: run.id })).replaceAll('bo at ', 'bo@');
  expect(await imported(mended, undefined, 'Name')).toEqual(['Ada Quill', 'Bo', 'Old Hand']);
});

const STANDING = ['Name', 'Number', 'Category', 'Status', 'Expires', 'Opted out'];

test('Wild Apricot’s words', async () => {
  const list = `User ID,First name,Last name,Organization,Email,Membership level,Membership status,Member since,Renewal due
0101,Ana,Reis,Reis & Filha,home@example.org,Senior,Pending - Renewal,02 Apr 2012,02 Apr 2027
0102,Rui,Reis,,home@example.org,Honorary,Active,09 Nov 1990,Never
0103,Tom,Vane,,tom@example.org,Senior,Pending - New,,`;
  expect(await imported(list, undefined, ...STANDING, 'Organization (text field)')).toEqual([
    'Ana Reis | 0101 | Senior | active | 2027-04-02 | No | Reis & Filha',
    'Rui Reis | 0102 | Honorary | active | Never | No | ',
    'Tom Vane | 0103 | Senior | applicant |  | No | ',
  ]);
});

test('CiviCRM’s words, with a row for each term', async () => {
  const list = `Contact ID,Membership ID,First Name,Last Name,Email,Do Not Email,Membership Type,Member Since,Membership Start Date,Membership Expiration Date,Membership Status
31,2,Ida,Moss,ida@example.org,1,Regular,2011-06-01,2026-06-01,2027-05-31,Current
31,1,Ida,Moss,ida@example.org,,Junior,2011-06-01,2011-06-01,2013-05-31,Expired
32,3,Lev,Roth,lev@example.org,,Regular,2001-01-01,2001-01-01,2030-12-31,Deceased`;
  expect(await imported(list, undefined, ...STANDING)).toEqual([
    'Ida Moss | 00001 | Regular | active | 2027-05-31 | Yes',
    'Lev Roth | 00002 | Regular | deceased | 2027-03-10 | No',
  ]);
  const [{ id }] = (await owner.call(members.list, { q: 'ida' })).items;
  expect(await owner.call(records.get, { id })).toMatchObject({
    joinedOn: '2011-06-01',
    terms: [{ startsOn: '2026-06-01' }, { category: 'Junior', startsOn: '2011-06-01', endsOn: '2013-05-31' }],
  });
});

test('Paid Memberships Pro’s words: dates win, no password is kept, and a role gives no rights', async () => {
  const list = `user_login,user_email,user_pass,first_name,last_name,display_name,role,membership_id,membership_status,membership_startdate,membership_enddate
kim,kim@example.org,hunter2zq,Kim,Ash,kimmy,administrator,4,active,2021-05-05,2024-05-05
lou,lou@example.org,,Lou,Ash,lou,administrator,4,active,2021-05-05,
max,not an address,hunter2zq,Max,Ash,max,subscriber,4,active,2021-05-05,`;
  const { summary } = await bringIn(server, owner, list);
  expect(summary.remarks).toEqual([
    { remark: 'datesWin', people: 1 },
    { remark: 'openTerm', people: 1 },
  ]);
  expect((await owner.call(members.list, { q: 'ash' })).items).toMatchObject([
    { name: 'Kim Ash', category: '4', status: 'expired', role: 'member' },
    { name: 'Lou Ash', status: 'active', expiresAt: null, role: 'member' },
  ]);
  expect(await tablesHolding(server, 'hunter2zq')).toEqual([]);
  expect(await guild.context().db.selectFrom('files').select('id').execute()).toEqual([]);
});

test('Mailchimp’s and Ghost’s words: guests, with their opt-outs and notes', async () => {
  await bringIn(
    server,
    owner,
    'Email Address,First Name,MEMBER_RATING,REGION,UNSUB_TIME\nnn@example.org,,2,ca,2022-01-01 10:00:00',
  );
  const ghost = `id,email,name,note,subscribed_to_emails,complimentary_plan,created_at\nab12,o@example.org,Oz,"@first\nsecond",false,,2022-01-01T10:00:00.000Z`;
  expect(await imported(ghost, undefined, ...STANDING, 'Chapter', 'Notes')).toEqual([
    'nn@example.org |  |  | guest |  | Yes |  | ',
    "Oz |  |  | guest |  | Yes |  | '@first\nsecond",
  ]);
});

test('a year of joining and a month of expiry are enough, but a year of expiry is not', async () => {
  const list = `Name,Member since,Paid until
Ada,2018,Dec 2027
Bo,"March, 2019",2/2028
Cy,2020-07,2027-06
Di,2018,2027
Ed,2018,Dec-27
Flo,2018/19,2027-12-31`;
  expect(await imported(list, {}, 'Name', 'Joined', 'Expires')).toEqual([
    'Ada | 2018-01-01 | 2027-12-31',
    'Bo | 2019-03-01 | 2028-02-29',
    'Cy | 2020-07-01 | 2027-06-30',
  ]);
});

test('a word for "no address" is an empty cell, and a mistyped address refuses its row', async () => {
  const cells = ['N/A', 'none', '-', '(no e-mail)', 'e@example.org;', 'f at example.org'];
  const list = ['Name,Email', ...cells.map((cell, at) => `Person ${at},${cell}`)].join('\n');
  const run = await bringIn(server, owner, list);
  expect(pick(await rollOf(guild), 'E-mail')).toEqual(['', '', '', '', 'e@example.org']);
  expect(await run.rows('refused')).toMatchObject([
    { row: 7, notes: ['"f at example.org" is not an e-mail address. Mend it, or empty the cell.'] },
  ]);
});
