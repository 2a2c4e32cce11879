import { readdir } from 'node:fs/promises';
import { accounts } from '@rollbook/contract/accounts';
import { applications } from '@rollbook/contract/applications';
import { cards } from '@rollbook/contract/cards';
import { home } from '@rollbook/contract/home';
import { members } from '@rollbook/contract/members';
import { privacy } from '@rollbook/contract/privacy';
import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { drawPdf, drawPortrait, PASSWORD, tablesHolding, testServer } from '#test';

const server = await testServer();
const deleteAccount = (person) =>
  person.call(privacy.deleteAccount, { email: person.email, password: PASSWORD });
const slugsOf = async (person) =>
  (await person.call(home.me)).memberships.map(({ community }) => community.slug);

async function apply(person, { categoryId }) {
  await person.call(applications.saveDetails, {
    name: person.name,
    phone: '+44 20 7946 0123',
    address: 'Quarry Lane',
  });
  await person.call(applications.saveAnswers, { categoryId, answers: { background: 'Tunnels since 1999' } });
  await person.call(applications.attach, {
    slotId: 'supporting',
    file: { name: '../my cv.pdf', bytes: drawPdf('CV') },
  });
  const { id, declaration } = (await person.call(applications.mine)).application;
  await person.call(applications.submit, { declaration, agreed: true });
  return id;
}

test('my data is an archive of what each community holds, with my files', async () => {
  const [guild, other] = [await server.community(), await server.community()];
  const ada = await guild.applicant({ name: 'Ada Quill' });
  await other.member({ account: ada });
  await apply(ada, guild);

  const { url } = await ada.call(privacy.prepareArchive);
  const archive = unzipSync(new Uint8Array(await (await fetch(server.url + url)).arrayBuffer()));
  expect(Object.keys(archive)).toEqual(['data.json', `${guild.slug}/1 my cv.pdf`]);
  expect(Buffer.from(Object.values(archive)[1])).toEqual(drawPdf('CV'));
  expect(JSON.parse(strFromU8(archive['data.json']))).toMatchObject({
    account: { email: ada.email },
    communities: [
      {
        contact: { address: 'Quarry Lane' },
        applications: [{ answers: [{ answer: 'Tunnels since 1999' }] }],
      },
      { record: { number: '00001' } },
    ],
  });

  expect((await fetch(`${server.url + url}x`)).status).toBe(403);
  server.clock.advance({ minutes: 2 });
  expect((await fetch(server.url + url)).status).toBe(403);
});

describe('leaving a community', () => {
  test('ends the term and the duties that day, and leaves other communities alone', async () => {
    const [guild, other] = [await server.community(), await server.community()];
    const clerk = await guild.member({ duties: ['membership'] });
    await other.member({ account: clerk });
    await clerk.call(privacy.leave);
    expect(await slugsOf(clerk)).toEqual([other.slug]);
    expect((await clerk.refusal(members.list)).status).toBe(403);
    expect(await guild.owner.call(members.get, { id: clerk.id })).toMatchObject({
      status: 'expired',
      role: 'member',
      expiresAt: guild.context().today,
    });
  });

  test('can be followed by a new application, which keeps the number and overlaps no term', async () => {
    const guild = await server.community();
    const ada = await guild.member();
    const { number, joinedOn } = (await ada.call(home.get)).membership;
    await ada.call(privacy.leave);
    await guild.owner.call(applications.approve, { id: await apply(ada, guild), step: 1 });
    expect((await ada.call(home.get)).membership).toMatchObject({ status: 'active', number, joinedOn });
    const [old, fresh] = await guild
      .context()
      .db.selectFrom('terms')
      .selectAll()
      .orderBy('startsOn')
      .execute();
    expect(fresh.startsOn > old.endsOn).toBe(true);
  });

  test('withdraws an application', async () => {
    const guild = await server.community();
    const ada = await guild.applicant();
    await apply(ada, guild);
    await ada.call(privacy.leave);
    expect((await guild.owner.call(applications.list)).items).toEqual([]);
  });
});

describe('deleting an account', () => {
  test('needs its address and its password', async () => {
    const { email, refusal } = await server.user();
    expect((await refusal(privacy.deleteAccount, { email, password: 'wrong' })).fields).toHaveProperty(
      'password',
    );
    expect(
      (await refusal(privacy.deleteAccount, { email: (await server.user()).email, password: PASSWORD }))
        .fields,
    ).toHaveProperty('email');
  });

  test('is refused whole to the last owner, as is leaving', async () => {
    const [guild, owned] = [await server.community(), await server.community()];
    await guild.member({ account: owned.owner });
    expect((await owned.owner.call(privacy.deletionPreview)).communities).toMatchObject([
      { isLastOwner: false },
      { isLastOwner: true },
    ]);
    await expect(deleteAccount(owned.owner)).rejects.toThrow('must keep one owner');
    await expect(owned.owner.call(privacy.leave)).rejects.toThrow('must keep one owner');
    expect(await slugsOf(owned.owner)).toHaveLength(2);
  });

  test("erases all but the office's bare record, which loses its name after the community's period", async () => {
    const guild = await server.community();
    await guild.owner.call(privacy.setRetention, { years: 2 });
    const ada = await guild.applicant({ name: 'Ottoline Vex', email: 'hushhush@example.org' });
    await guild.owner.call(applications.approve, { id: await apply(ada, guild), step: 1 });
    await ada.call(cards.setPhoto, { file: { name: 'me.jpg', bytes: await drawPortrait() } });
    await guild.owner.call(members.addNote, { id: ada.id, text: 'Has a peanut allergy' });
    await guild.owner.call(members.suspend, { id: ada.id });
    expect(await tablesHolding(server, 'ottoline')).toContain('notifications');

    await deleteAccount(ada);
    expect((await ada.refusal(home.me)).status).toBe(401);
    await server.runJobs();
    for (const trace of ['hushhush', 'peanut', ada.userId])
      expect(await tablesHolding(server, trace), trace).toEqual([]);
    const stored = await readdir(`${server.environment.ROLLBOOK_DATA}/files/${guild.id}`, {
      recursive: true,
      withFileTypes: true,
    });
    expect(stored.filter((entry) => entry.isFile())).toEqual([]);
    expect(await tablesHolding(server, 'ottoline')).toEqual(['memberships']);
    expect((await guild.owner.call(members.list, { q: 'vex' })).items).toMatchObject([
      { name: 'Ottoline Vex', number: '00001', status: 'suspended' },
    ]);
    await server.visitor.call(accounts.signUp, { name: 'Someone', email: ada.email, password: PASSWORD });

    await server.worker.start();
    server.clock.advance({ days: 729 });
    await server.runJobs();
    expect(await tablesHolding(server, 'ottoline')).not.toEqual([]);
    server.clock.advance({ days: 3 });
    await server.runJobs();
    await expect.poll(() => tablesHolding(server, 'ottoline')).toEqual([]);
  });
});
