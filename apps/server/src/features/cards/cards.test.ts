import { cards } from '@rollbook/contract/cards';
import { communities } from '@rollbook/contract/communities';
import { members } from '@rollbook/contract/members';
import { numbering } from '@rollbook/contract/numbering';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { drawPortrait, testServer } from '#test';
import { issueCode, readCode } from './code';

const server = await testServer({ now: '2027-03-10T09:00:00.000Z' });
const guild = await server.community();
const door = await guild.person({ name: 'Dora Keane', duties: ['door'] });
const photo = { name: 'me.jpg', bytes: await drawPortrait() };

async function answerTo(args, scanner = door) {
  const { result, message } = await scanner.call(cards.scan, args);
  return `${result}: ${message}`;
}

describe('a scan', () => {
  test.each([
    [{}, 'active', 'green: Valid member', 'amber: Old code: check the photo'],
    [{ endsInDays: -1 }, 'expired', 'amber: Membership expired', 'amber: Membership expired'],
    [{ suspended: true }, 'suspended', 'red: Membership suspended', 'red: Membership suspended'],
  ])('of %j agrees with the card and with the number, fresh and old', async (details, status, fresh, old) => {
    const { code, number, ...card } = await (await guild.member(details)).call(cards.get);
    expect(card.status).toBe(status);
    server.clock.advance({ minutes: 5 });
    expect(await answerTo({ code })).toBe(fresh);
    server.clock.advance({ seconds: 1 });
    expect(await answerTo({ code })).toBe(old);
    expect(await answerTo({ number })).toBe(fresh);
  });

  test("is green until the last day ends in the community's time zone", async () => {
    const kiwi = await server.community({ timeZone: 'Pacific/Auckland' });
    const member = await kiwi.member({ endsInDays: 0 });
    server.clock.set('2027-03-10T10:59:59.000Z');
    const { code } = await member.call(cards.get);
    expect(await answerTo({ code }, kiwi.owner)).toBe('green: Valid member');
    server.clock.advance({ seconds: 1 });
    expect(await answerTo({ code }, kiwi.owner)).toBe('amber: Membership expired');
  });

  test('is red for those who are not on the roll', async () => {
    const applicant = await guild.applicant({ number: 'A-1' });
    await guild.person({ number: 'G-1' });
    expect(await answerTo({ code: issueCode(guild.context(), applicant.id) })).toBe('red: Not a member yet');
    expect(await answerTo({ number: 'A-1' })).toBe('red: Not a member yet');
    expect(await answerTo({ number: 'G-1' })).toBe('red: Not a member');
    expect(await answerTo({ number: '99999' })).toBe('red: Unknown number');
  });

  test("is red and names nobody for another community's card, an altered one, or any other QR code", async () => {
    const member = await guild.member();
    const elsewhere = await (await server.community()).member({ account: member });
    const { code } = await member.call(cards.get);
    const foreign = (await elsewhere.call(cards.get)).code;
    for (const wrong of [foreign, code.replace(member.id, door.id), 'Lunch menu', '', '7'.repeat(7089)]) {
      expect(await door.call(cards.scan, { code: wrong })).toMatchObject({
        result: 'red',
        finding: 'unknown_code',
        member: null,
      });
    }
  });

  test('fails a code with any one character changed', () => {
    const ctx = guild.context();
    const code = issueCode(ctx, door.id);
    fc.assert(
      fc.property(fc.nat(code.length - 1), fc.string({ minLength: 1, maxLength: 1 }), (at, character) => {
        const altered = code.slice(0, at) + character + code.slice(at + 1);
        expect(readCode(ctx, altered) !== null).toBe(altered === code);
      }),
    );
  });

  test('takes a number as people type it, and prefers the exact one', async () => {
    const [padded, lettered, bare] = await Promise.all(
      ['00742', 'FL-9', '743', '00743'].map((number) => guild.record({ number })),
    );
    const holders = { 742: padded, ' 00 742 ': padded, '７４２': padded, 'fl-9': lettered, 743: bare };
    for (const [number, id] of Object.entries(holders))
      expect((await door.call(cards.scan, { number })).member?.id, number).toBe(id);
  });

  test('takes a number without the prefix that the roll came with, or that has this year in it', async () => {
    const { owner, record } = await server.community();
    const [imported, , , dated] = await Promise.all(
      ['GS-0071', 'GS-0072', 'GS-0073', '2027/005'].map((number) => record({ number })),
    );
    expect((await owner.call(cards.scan, { number: '71' })).member?.id).toBe(imported);
    await owner.call(numbering.save, { prefix: '{year}/', digits: 3, next: 6 });
    expect((await owner.call(cards.scan, { number: '5' })).member?.id).toBe(dated);
  });

  test('needs a code or a number, and not both', async () => {
    expect((await door.refusal(cards.scan, {})).fields).toEqual({ number: 'Enter a membership number.' });
    expect((await door.refusal(cards.scan, { code: 'a', number: '1' })).message).toMatch('not both');
  });

  test('is logged once, with what was found at the time', async () => {
    const member = await guild.member();
    const { code } = await member.call(cards.get);
    const scan = await door.call(cards.scan, { code }, { idempotencyKey: 'once' });
    expect(await door.call(cards.scan, { code }, { idempotencyKey: 'once' })).toEqual(scan);
    await guild.owner.call(members.suspend, { id: member.id });
    await door.call(cards.scan, { code });
    await door.call(cards.scan, { code: 'Lunch menu' });

    const { items } = await guild.owner.call(cards.scans);
    expect(items[0]).toMatchObject({ result: 'red', member: null, scannedBy: 'Dora Keane' });
    expect(items.filter((one) => one.member?.id === member.id).map(({ result }) => result)).toEqual([
      'red',
      'green',
    ]);
    expect((await guild.owner.call(members.activity, { id: member.id })).items[0]).toMatchObject({
      action: 'Card scanned',
      detail: 'Membership suspended',
      actor: 'Dora Keane',
    });
  });
});

test("a chapter's door scans any card, finds only its own members by number, and reads only its own log", async () => {
  const chapterId = await guild.chapter();
  const local = await guild.staff({ duty: 'door', chapterId });
  const own = await (await guild.member({ chapterId })).call(cards.get);
  const visiting = await (await guild.member({ chapterId: await guild.chapter() })).call(cards.get);
  expect(await answerTo({ code: visiting.code }, local)).toBe('green: Valid member');
  expect(await answerTo({ number: own.number }, local)).toBe('green: Valid member');
  for (const number of [visiting.number, '99999'])
    expect(await local.call(cards.scan, { number })).toMatchObject({
      finding: 'unknown_in_chapter',
      member: null,
    });
  await door.call(cards.scan, { code: own.code });
  expect((await local.call(cards.scans)).items).toHaveLength(4);
});

test('a photo shows on the card and at the door, and one that is replaced or removed is gone', async () => {
  const member = await guild.member();
  const statusOf = async ({ url }) => (await member.download(url)).status;
  await member.call(cards.setPhoto, { file: photo });
  const first = await member.call(cards.get);
  await member.call(cards.setPhoto, { file: photo });
  const second = (await door.call(cards.scan, { code: first.code })).member;
  expect([await statusOf(first.photo), await statusOf(second.photo)]).toEqual([404, 200]);

  await member.call(cards.removePhoto);
  expect((await member.call(cards.get)).photo).toBeNull();
  expect(await statusOf(second.photo)).toBe(404);
});

test('with the section off there is no card and no scanner, but a photo can still be set', async () => {
  const plain = await server.community();
  await plain.owner.call(communities.update, { sectionsOff: ['cards'] });
  const member = await plain.member();
  await member.call(cards.setPhoto, { file: photo });
  expect((await plain.owner.call(members.get, { id: member.id })).photo).toHaveProperty('url');
  expect((await member.refusal(cards.get)).status).toBe(403);
  expect((await plain.owner.refusal(cards.scan, { number: '1' })).status).toBe(403);
});
