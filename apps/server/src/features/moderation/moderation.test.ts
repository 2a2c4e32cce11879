import { chat } from '@rollbook/contract/chat';
import { comments } from '@rollbook/contract/comments';
import { feed } from '@rollbook/contract/feed';
import { members } from '@rollbook/contract/members';
import { mentionOf } from '@rollbook/contract/mentions';
import { moderation } from '@rollbook/contract/moderation';
import { notifications } from '@rollbook/contract/notifications';
import { verification } from '@rollbook/contract/verification';
import { beforeEach, expect, test } from 'vitest';
import { testServer, times } from '#test';

const server = await testServer();
let guild, moderator, ada, ben, troll, spaceId, target;
beforeEach(async () => {
  guild = await server.community();
  moderator = await guild.staff('moderation');
  [ada, ben, troll] = await Promise.all(
    ['Ada Quill', 'Ben Okri', 'Terry Roll'].map((name) => guild.member({ name })),
  );
  spaceId = (await moderator.call(feed.createSpace, { name: 'General' })).id;
  target = { kind: 'post', ...(await troll.call(feed.post, { spaceId, text: 'Rude words' })) };
});

const report = (reporter, { kind, id }) =>
  reporter.call(moderation.report, { kind, targetId: id, reason: 'Abuse' });
const queue = async (reader = moderator) => (await reader.call(moderation.queue)).items;
const decide = async (decision) =>
  moderator.call(moderation.decide, { id: (await queue())[0].id, reason: 'Against the rules', ...decision });
const newsOf = async (person) => (await person.call(notifications.list)).items;

function statuses() {
  const attempts = [
    [feed.post, { spaceId }],
    [feed.edit, target],
    [comments.add, target],
    [chat.send, { id: ben.id }],
  ];
  return Promise.all(
    attempts.map(
      async ([operation, args]) => (await troll.send(operation, { ...args, text: 'More' })).status,
    ),
  );
}

test('a report keeps what was said; one removal closes all reports of it, is logged, and tells the author but not who reported', async () => {
  await Promise.all([report(ada, target), report(ben, target)]);
  await expect(report(ada, target)).rejects.toThrow('already reported');
  await troll.call(feed.edit, { ...target, text: 'Kind words' });
  const open = await queue();
  expect([open.map(({ excerpt }) => excerpt), (await newsOf(moderator)).length]).toEqual([
    ['Rude words', 'Rude words'],
    1,
  ]);

  const answers = await times(2, (n) =>
    moderator.send(moderation.decide, { id: open[n].id, remove: true, reason: 'Against the rules' }),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect([await queue(), (await ada.call(feed.list)).items]).toEqual([[], []]);
  expect(await newsOf(troll)).toMatchObject([
    { title: 'A moderator removed your post', body: 'Against the rules' },
  ]);
  expect((await guild.owner.call(members.activity, { id: troll.id })).items[0]).toMatchObject({
    actor: moderator.name,
    detail: 'Against the rules',
  });
});

test('a dismissal changes nothing and tells nobody, and its reason is kept', async () => {
  await report(ada, target);
  await decide({ reason: 'Fair comment' });
  expect([(await ada.call(feed.list)).items.length, await newsOf(troll)]).toEqual([1, []]);
  expect((await moderator.call(moderation.queue, { status: 'decided' })).items).toMatchObject([
    { decision: { reason: 'Fair comment', by: moderator.name } },
  ]);
});

test.each([
  ['runs out', () => server.clock.advance({ days: 3 })],
  ['is lifted', () => moderator.call(moderation.unmute, { id: troll.id })],
])('a mute stops posting, editing, commenting and chat until it %s', async (_, end) => {
  await report(ada, { kind: 'person', id: troll.id });
  await decide({ muteDays: 3 });
  expect(await statuses()).toEqual([403, 403, 403, 403]);
  await end();
  expect(await statuses()).toEqual([200, 200, 200, 200]);
});

test('staff see a message only when one of the two reports it, and then that one alone', async () => {
  await ada.call(chat.send, { id: troll.id, text: 'In confidence' });
  const message = { kind: 'message', ...(await troll.call(chat.send, { id: ada.id, text: 'A threat' })) };
  for (const stranger of [ben, moderator]) await expect(report(stranger, message)).rejects.toThrow('404');
  await report(ada, message);
  expect(await queue()).toMatchObject([{ excerpt: 'A threat', link: null }]);
  await decide({ remove: true });
  expect((await ada.call(chat.messages, { id: troll.id })).items.map(({ text }) => text)).toEqual([
    null,
    'In confidence',
  ]);
});

test("a moderator never sees a report about themselves, nor a chapter's moderator one from another chapter", async () => {
  await report(ada, { kind: 'person', id: moderator.id });
  const officer = await guild.staff({ duty: 'moderation', chapterId: await guild.chapter() });
  expect(
    (await Promise.all([moderator, officer, guild.owner].map(queue))).map(({ length }) => length),
  ).toEqual([0, 0, 1]);
});

test("a block hides that person's posts, comments, mentions and name from the blocker alone, until it is undone", async () => {
  const own = { kind: 'post', ...(await ada.call(feed.post, { spaceId, text: 'Hello' })) };
  await ada.call(moderation.block, { id: troll.id });
  await troll.call(comments.add, { ...own, text: mentionOf(ada.id) });
  const countsFor = async (reader) =>
    (
      await Promise.all([
        reader.call(feed.list),
        reader.call(comments.list, own),
        reader.call(moderation.people, { q: 'terry' }),
      ])
    ).map(({ items }) => items.length);
  expect([await countsFor(ada), await countsFor(ben), await newsOf(ada)]).toEqual([[1, 0, 0], [2, 1, 1], []]);
  await ada.call(moderation.unblock, { id: troll.id });
  expect(await countsFor(ada)).toEqual([2, 1, 1]);
});

test('a banned word is refused wherever it stands in a post or a comment, but not in chat, until it is taken off', async () => {
  const comment = await troll.call(comments.add, { ...target, text: 'Fine' });
  await moderator.call(moderation.banWords, { words: 'more\nscam*' });
  expect(await statuses()).toEqual([400, 400, 400, 200]);
  const poll = { options: ['Honest', 'Scammer'], closesAt: '2099-01-01T00:00:00.000Z' };
  expect((await troll.refusal(feed.post, { spaceId, text: 'Which?', poll })).fields).toEqual({
    'poll.options': '“scam…” is not allowed here. Put it another way.',
  });
  expect((await troll.refusal(comments.edit, { ...comment, text: 'Scam' })).fields).toHaveProperty('text');
  await moderator.call(moderation.banWords, { words: '' });
  expect((await statuses()).slice(0, 3)).toEqual([200, 200, 200]);
});

test('someone who owes a verification can read, but not post, comment or chat', async () => {
  await guild.owner.call(verification.ask, { id: troll.id });
  expect(await statuses()).toEqual([403, 403, 403, 403]);
  expect((await troll.call(feed.list)).items).toHaveLength(1);
});
