import { home } from '@rollbook/contract/home';
import { members } from '@rollbook/contract/members';
import { notifications } from '@rollbook/contract/notifications';
import { privacy } from '@rollbook/contract/privacy';
import { records } from '@rollbook/contract/records';
import { roll } from '@rollbook/contract/roll';
import { verification } from '@rollbook/contract/verification';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { testServer, times } from '#test';
import { aProof, awaitingReview, submitProof } from '../../../test/verifying';
import { requireVerified } from './access';
import { startRounds } from './schedule';

const server = await testServer({ now: '2027-03-10T12:00:00Z' });
const { runtime } = server;

const statusOf = async (member) => (await member.call(home.visit)).verification;
const titlesFor = async (person) => (await person.call(notifications.list)).items.map(({ title }) => title);
const queueOf = async (staff, filter) =>
  (await staff.call(verification.list, filter)).items.map(({ id }) => id);

async function mayTakePart({ signInId, slug }) {
  const { actor, community } = await runtime.loadActor(runtime.context(), signInId, slug);
  return requireVerified(runtime.context(actor, community)).then(
    () => true,
    ({ message }) => !message.startsWith('Verify your membership first.'),
  );
}

test('a member fails and then passes, is told each time, and leaves only their last proof behind', async () => {
  const guild = await server.community();
  const { owner } = guild;
  const member = await guild.member();
  const { id } = member;
  await owner.call(verification.ask, { id, note: 'Your licence has run out.' });
  expect((await member.refusal(verification.submit, { confirmed: true })).message).toBe(
    'Upload a proof first.',
  );
  await member.call(verification.attach, aProof('thought better of.pdf'));
  expect((await member.refusal(verification.submit, { confirmed: false })).fields).toHaveProperty(
    'confirmed',
  );
  expect((await owner.call(verification.get, { id })).document).toBeNull();

  const first = await submitProof(member, 'old.pdf');
  const { document } = await owner.call(verification.get, { id });
  expect((await owner.download(document.url)).status).toBe(200);
  expect((await owner.refusal(verification.fail, { ...first, note: ' ' })).fields).toHaveProperty('note');
  await owner.call(verification.fail, { ...first, note: 'This is last year’s.' });
  const second = await submitProof(member, 'new.pdf');
  expect((await owner.refusal(verification.pass, first)).message).toMatch(/another document/);
  await owner.call(verification.pass, second);

  const told = [
    'Your membership is verified',
    'Your verification did not pass',
    'Please verify your membership',
  ];
  expect(await titlesFor(member)).toEqual(told);
  const mail = await server.mailTo(member.email);
  expect(mail.map(({ subject }) => subject).sort()).toEqual(told.toSorted());
  expect(mail.find(({ subject }) => subject === told[1]).text).toContain('This is last year’s.');
  expect((await owner.call(members.activity, { id })).items[0]).toMatchObject({
    action: 'Verified',
    actor: owner.name,
  });
  expect((await owner.call(records.documents, { id })).items).toMatchObject([{ file: { name: 'new.pdf' } }]);
  expect(await guild.context().db.selectFrom('files').select('name').execute()).toEqual([
    { name: 'new.pdf' },
  ]);
});

test('whatever is tried in whatever order, a member is held back exactly while the next move is theirs', async () => {
  const guild = await server.community();
  const closed = { ask: 'pending' };
  const due = { submit: 'submitted', withdraw: 'withdrawn' };
  const next = { null: closed, verified: closed, withdrawn: closed, pending: due, failed: due };
  next.submitted = { pass: 'verified', fail: 'failed' };
  const move = fc.constantFrom('ask', 'submit', 'pass', 'fail', 'withdraw');

  async function follow(moves) {
    const member = await guild.member();
    let status = null;
    let sent = { id: member.id, documentId: 'none' };
    for (const name of moves) {
      const attempt =
        name === 'submit'
          ? submitProof(member).then((submission) => (sent = submission))
          : guild.owner.call(verification[name], { ...sent, note: 'Why' });
      await (next[status][name] ? attempt : expect(attempt).rejects.toThrow('409'));
      status = next[status][name] ?? status;
      expect([await statusOf(member), await mayTakePart(member)]).toEqual([status, next[status] !== due]);
    }
  }
  await fc.assert(fc.asyncProperty(fc.array(move, { minLength: 12, maxLength: 12 }), follow), {
    numRuns: 6,
    examples: [[['ask', 'submit', 'fail', 'submit', 'pass', 'ask', 'withdraw']]],
  });
});

test('nobody decides their own, and two who decide at once make one decision', async () => {
  const guild = await server.community();
  const clerk = await guild.member({ duties: ['membership'] });
  const colleague = await guild.staff('membership');
  await guild.owner.call(verification.ask, clerk);
  expect((await clerk.refusal(verification.withdraw, { id: clerk.id })).status).toBe(403);
  await clerk.call(verification.withdrawMany, { selection: { filter: {} } });
  await server.runJobs();
  const sent = await submitProof(clerk);
  expect((await clerk.refusal(verification.pass, sent)).message).toBe(
    'Nobody decides their own verification.',
  );
  expect([await queueOf(clerk), await queueOf(colleague)]).toEqual([[], [clerk.id]]);

  const answers = await Promise.all([
    colleague.send(verification.pass, sent),
    guild.owner.send(verification.fail, { ...sent, note: 'No' }),
  ]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await titlesFor(clerk)).toHaveLength(2);
});

test("a chapter's officer asks, sees and decides only in that chapter, and is called once for a queue", async () => {
  const guild = await server.community();
  const [north, south] = await times(2, () => guild.chapter());
  const officer = await guild.staff({ duty: 'membership', chapterId: north });
  const zoe = await guild.member({ name: 'Zoë North', chapterId: north });
  const neighbour = await guild.member({ chapterId: north });
  const far = await guild.member({ name: 'Zoe South', chapterId: south });
  await guild.applicant({ chapterId: north });

  expect((await officer.refusal(verification.ask, { id: far.id })).status).toBe(404);
  await officer.call(verification.askMany, { selection: { ids: [far.id, zoe.id] } });
  await server.runJobs();
  await officer.call(verification.askMany, { selection: { filter: {} } });
  await server.runJobs();
  expect((await officer.call(roll.runs)).items).toMatchObject([{ state: 'finished', done: 1, skipped: 2 }]);
  expect(await Promise.all([zoe, neighbour, far].map(statusOf))).toEqual(['pending', 'pending', null]);

  const elsewhere = await awaitingReview(guild, far);
  await submitProof(neighbour);
  server.clock.advance({ minutes: 1 });
  await submitProof(zoe);
  expect(await queueOf(officer)).toEqual([neighbour.id, zoe.id]);
  expect(await queueOf(officer, { q: 'zoe' })).toEqual([zoe.id]);
  expect(await titlesFor(officer)).toEqual(['A verification is waiting']);
  for (const operation of [verification.get, verification.pass])
    expect((await officer.refusal(operation, elsewhere)).status).toBe(404);
});

test('a request holds in one community alone, and ends when its member leaves', async () => {
  const [guild, other] = await times(2, () => server.community());
  const member = await guild.member();
  await guild.owner.call(verification.ask, { id: member.id });
  expect(await mayTakePart(await other.member({ account: member }))).toBe(true);
  await submitProof(member);
  await member.call(privacy.leave);
  expect(await queueOf(guild.owner)).toEqual([]);
  expect((await guild.owner.refusal(verification.ask, { id: member.id })).status).toBe(409);
});

test('everyone who takes part is asked every N months, counted from joining or from their last round', async () => {
  server.clock.set('2027-03-10T12:00:00Z');
  const guild = await server.community();
  const { owner } = guild;
  const since = (joinedOn, more) => guild.member({ joinedOn, endsInDays: 360, ...more });
  await times(200, () => guild.record({ joinedOn: '2020-01-01' }));
  const people = [
    await since('2026-09-10'),
    await since('2026-09-11'),
    await since('2020-01-01', { endsInDays: -100 }),
    await since('2020-01-01', { suspended: true }),
  ];
  async function statusesOn(day) {
    server.clock.set(`${day}T13:00:00Z`);
    await startRounds.run(runtime.context());
    await server.runJobs();
    return Promise.all(people.map(statusOf));
  }

  expect(await owner.call(verification.previewPolicy, { everyMonths: 6 })).toEqual({ count: 1 });
  await owner.call(verification.setPolicy, { everyMonths: 6, instructions: 'Your licence.' });
  expect(await statusesOn('2027-03-10')).toEqual(['pending', null, null, null]);
  expect((await people[0].call(verification.mine)).instructions).toBe('Your licence.');
  expect(await statusesOn('2027-03-11')).toEqual(['pending', 'pending', null, null]);
  await owner.call(verification.pass, await submitProof(people[0]));
  expect(await statusesOn('2027-09-10')).toEqual(['verified', 'pending', null, null]);
  await owner.call(verification.withdrawMany, { selection: { filter: {} } });
  await server.runJobs();
  expect(await statusesOn('2027-09-11')).toEqual(['pending', 'withdrawn', null, null]);
  expect(await titlesFor(people[1])).toEqual([
    'You no longer need to verify',
    'Please verify your membership',
  ]);
});
