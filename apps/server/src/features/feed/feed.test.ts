import { categories } from '@rollbook/contract/categories';
import { chapters } from '@rollbook/contract/chapters';
import { comments } from '@rollbook/contract/comments';
import { communities } from '@rollbook/contract/communities';
import { feed, feedTopics } from '@rollbook/contract/feed';
import { home } from '@rollbook/contract/home';
import { members } from '@rollbook/contract/members';
import { mentionOf } from '@rollbook/contract/mentions';
import { notifications } from '@rollbook/contract/notifications';
import { privacy } from '@rollbook/contract/privacy';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';
import { later } from '#platform';
import { drawPortrait, PASSWORD, tablesHolding, testServer, times } from '#test';
import { attach } from '../../../test/learning';
import { fileWords } from './search';

const server = await testServer();
let guild, ada, ben, spaceId;
beforeEach(async () => {
  guild = await server.community();
  [ada, ben] = await Promise.all(['Ada Quill', 'Ben Okri'].map((name) => guild.member({ name })));
  spaceId = await addSpace({ name: 'General' });
});

const addSpace = async (space) => (await guild.owner.call(feed.createSpace, space)).id;
const post = async (author, content) => ({
  kind: 'post',
  ...(await author.call(feed.post, { spaceId, text: 'Hello', ...content })),
});
const textsSeenBy = async (reader, args) =>
  (await reader.call(feed.list, args)).items.map(({ text }) => text);
const newsOf = async (person) => (await person.call(notifications.list)).items.map(({ title }) => title);
const aPoll = (options = ['Tea', 'Coffee']) => ({
  options,
  closesAt: later(guild.context().now, { hours: 1 }),
});
const upload = async (author, bytes) =>
  author.call(feed.uploadImage, { file: { name: 'site.jpg', bytes: bytes ?? (await drawPortrait()) } });

test('readers who are served together each get their own posts, reactions and votes', async () => {
  const other = await server.community();
  const elsewhere = await other.owner.call(feed.createSpace, { name: 'General' });
  await post(other.owner, { spaceId: elsewhere.id, text: 'Elsewhere' });
  const polled = await post(ada, { poll: aPoll() });
  await ada.call(comments.react, { ...polled, reaction: 'love' });
  await ben.call(feed.vote, { ...polled, option: 1 });
  const readAll = () => Promise.all([ada, ben, other.owner].map((reader) => reader.call(feed.list)));
  for (const pages of await times(5, readAll)) {
    expect(pages.map(({ items }) => items)).toMatchObject([
      [{ myReaction: 'love', poll: { myVote: null } }],
      [{ myReaction: null, poll: { myVote: 1 } }],
      [{ text: 'Elsewhere' }],
    ]);
  }
});

describe('spaces', () => {
  test('one for a chapter and a category is read only by those in both, by any way in', async () => {
    const chapterId = await guild.chapter();
    const [inside, student] = [
      await guild.member({ chapterId }),
      await guild.member({ chapterId, categoryId: await guild.category() }),
    ];
    const closed = await addSpace({
      name: 'North',
      audience: { chapterIds: [chapterId], categoryIds: [guild.categoryId] },
    });
    const target = await post(inside, { spaceId: closed, text: 'Ours', poll: aPoll() });
    expect(await textsSeenBy(inside)).toEqual(['Ours']);

    for (const outsider of [ada, student]) {
      expect([await textsSeenBy(outsider, { q: 'ours' }), (await outsider.call(home.get)).posts]).toEqual([
        [],
        [],
      ]);
      const args = { ...target, spaceId: closed, text: 'Hi', reaction: 'like', option: 0 };
      for (const operation of [
        feed.list,
        feed.get,
        feed.post,
        feed.vote,
        comments.list,
        comments.add,
        comments.react,
      ]) {
        expect((await outsider.refusal(operation, args)).status, operation.id).toBe(404);
      }
      expect(
        (await outsider.listen(feedTopics.space(closed), `thread:post/${target.id}`)).frames,
      ).toMatchObject([{ type: 'refused' }, { type: 'refused' }]);
    }
  });

  test('a chapter or a category that one is for cannot be deleted or merged away', async () => {
    const [chapterId, categoryId] = [await guild.chapter('North'), await guild.category('Student')];
    await addSpace({ name: 'Campus', audience: { chapterIds: [chapterId], categoryIds: [categoryId] } });
    for (const [feature, id, intoId] of [
      [chapters, chapterId, await guild.chapter()],
      [categories, categoryId, guild.categoryId],
    ]) {
      for (const operation of [feature.remove, feature.merge])
        await expect(guild.owner.call(operation, { id, intoId })).rejects.toThrow('The space Campus is for');
    }
  });

  test('of several made at once with one name, one is kept', async () => {
    const answers = await times(4, () => guild.owner.send(feed.createSpace, { name: 'Café' }));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400]);
    await expect(addSpace({ name: 'CAFE' })).rejects.toThrow('already a space called Café');
  });

  test('where only staff post, members still comment', async () => {
    const news = await addSpace({ name: 'News', staffPostsOnly: true });
    await expect(post(ada, { spaceId: news })).rejects.toThrow('Only staff post in News.');
    await ada.call(comments.add, { ...(await post(guild.owner, { spaceId: news })), text: 'Thanks' });
    expect(await newsOf(guild.owner)).toEqual(['Ada Quill commented on your post']);
  });

  test('deleting one with posts must be asked for, and then leaves nothing of them', async () => {
    const target = await post(ada, { text: 'Xylophones', images: [await upload(ada)] });
    const comment = await ben.call(comments.add, { ...target, text: 'More xylophones' });
    await ada.call(comments.react, { kind: 'comment', ...comment, reaction: 'like' });
    expect((await guild.owner.refusal(feed.deleteSpace, { id: spaceId })).message).toMatch(/has posts/);

    await guild.owner.call(feed.deleteSpace, { id: spaceId, withPosts: 'true' });
    expect(await textsSeenBy(ada)).toEqual([]);
    await server.runJobs();
    for (const trace of ['xylophones', comment.id, 'site.jpg'])
      expect(await tablesHolding(server, trace)).toEqual([]);
  });

  test('with the section off, neither Home nor comments lead to a post', async () => {
    const target = await post(ada);
    await guild.owner.call(communities.update, { sectionsOff: ['feed'] });
    expect([(await ada.call(home.get)).posts, (await ada.refusal(comments.list, target)).status]).toEqual([
      [],
      404,
    ]);
  });
});

describe('posts', () => {
  test('one feed runs over all my spaces, newest first, in pages', async () => {
    const spaces = [spaceId, await addSpace({ name: 'Jobs' })];
    for (const n of [1, 2, 3, 4, 5]) await post(ada, { spaceId: spaces[n % 2], text: `Post ${n}` });
    const { next } = await ben.call(feed.list, { limit: 2 });
    expect(await textsSeenBy(ben, { limit: 2, after: next })).toEqual(['Post 3', 'Post 2']);
    expect(await textsSeenBy(ben, { spaceId })).toEqual(['Post 4', 'Post 2']);
  });

  test.each(['filed', 'unfiled'])(
    'search needs every word, in any case, and follows an edit: %s',
    async (words) => {
      const { id } = await post(ada, { text: 'The Crêpe stall by the bridge' });
      await post(ben, { text: 'A bridge too far' });
      if (words === 'filed') await fileWords.run(server.runtime.context());
      expect(await textsSeenBy(ben, { q: 'br' })).toEqual([]);
      expect(await textsSeenBy(ben, { q: 'the BRID crepe' })).toEqual(['The Crêpe stall by the bridge']);
      await ada.call(feed.edit, { id, text: 'The waffle stall' });
      expect([await textsSeenBy(ben, { q: 'crepe' }), await textsSeenBy(ben, { q: 'waffle' })]).toEqual([
        [],
        ['The waffle stall'],
      ]);
    },
  );

  test.each([
    ['no text', { text: ' ' }, 'text'],
    ['too much text', { text: 'x'.repeat(10_001) }, 'text'],
    ['too many mentions', { text: mentionOf(crypto.randomUUID()).repeat(51) }, 'text'],
    ['one option', { poll: { options: ['Tea'], closesAt: '2099-01-01T00:00:00Z' } }, 'poll.options'],
    [
      'seven options',
      { poll: { options: [...'abcdefg'], closesAt: '2099-01-01T00:00:00Z' } },
      'poll.options',
    ],
    [
      'a poll that has closed',
      { poll: { options: ['a', 'b'], closesAt: '2001-01-01T00:00:00+01:00' } },
      'poll.closesAt',
    ],
  ])('one with %s is refused', async (_, content, field) => {
    expect(
      Object.keys((await ada.refusal(feed.post, { spaceId, text: 'Hello', ...content })).fields),
    ).toEqual([field]);
  });

  test('a phone photo arrives upright with no location, and only its uploader can post it, once', async () => {
    const turned = sharp(await drawPortrait())
      .resize(400, 200)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N' } });
    const image = { ...(await upload(ada, await turned.toBuffer())), alt: 'The site' };
    await expect(post(ben, { images: [image] })).rejects.toThrow('no longer on the server');
    const [{ thumbUrl, alt }] = (await ben.call(feed.get, await post(ada, { images: [image] }))).images;
    const { width, height, exif } = await sharp(
      await (await fetch(server.url + thumbUrl)).arrayBuffer(),
    ).metadata();
    expect([width, height, exif, alt]).toEqual([200, 400, undefined, 'The site']);
    await expect(post(ada, { images: [image] })).rejects.toThrow('no longer on the server');
  });

  test('a document uploaded for a course is no image', async () => {
    await expect(post(ada, { images: [await attach(ada)] })).rejects.toThrow('only images');
  });

  test('a queued post is never published twice, however late it is sent again', async () => {
    const send = () => ada.call(feed.post, { spaceId, text: 'Once' }, { idempotencyKey: 'queued' });
    await ada.call(feed.remove, await send());
    server.clock.advance({ days: 100 });
    await server.runtime.jobs.find(({ name }) => name.includes('idempotency')).run(server.runtime.context());
    await send();
    expect(await textsSeenBy(ben)).toEqual([]);
  });

  test('those of a deleted account read "Former member", as do mentions of it', async () => {
    await post(ada, { images: [await upload(ada)] });
    await post(ben, { text: mentionOf(ada.id) });
    await ada.call(privacy.deleteAccount, { email: ada.email, password: PASSWORD });
    await server.runJobs();
    expect((await ben.call(feed.list)).items).toMatchObject([
      { mentions: [{ name: 'Former member' }] },
      { author: { name: 'Former member' }, images: [] },
    ]);
  });
});

test('a mention tells only those who may read it, and tells them once', async () => {
  const chapterId = await guild.chapter();
  const [writer, reader] = await times(2, () => guild.member({ chapterId }));
  const lapsed = await guild.member({ chapterId, endsInDays: -100 });
  const closed = await addSpace({ name: 'North', audience: { chapterIds: [chapterId], categoryIds: [] } });
  const text = [reader, ada, lapsed, writer].map(({ id }) => mentionOf(id)).join(' ');
  await writer.call(feed.edit, { ...(await post(writer, { spaceId: closed, text })), text: `${text}!` });
  expect(await Promise.all([reader, ada, lapsed, writer].map(newsOf))).toEqual([
    [`${writer.name} mentioned you`],
    [],
    [],
    [],
  ]);
});

describe('polls', () => {
  test('a changed vote counts once, also when many vote at once', async () => {
    const { id } = await post(ada, { poll: aPoll() });
    const voters = await times(5, () => guild.member());
    await Promise.all(
      voters.flatMap((voter) => [0, 0].map((option) => voter.call(feed.vote, { id, option }))),
    );
    await voters[0].call(feed.vote, { id, option: 1 });
    expect((await voters[0].call(feed.get, { id })).poll).toMatchObject({
      options: [{ votes: 4 }, { votes: 1 }],
      myVote: 1,
    });
    expect(JSON.stringify(await guild.owner.call(feed.get, { id }))).not.toContain(voters[0].id);
  });

  test('options freeze at the first vote, and a vote at the closing time is too late', async () => {
    const { id } = await post(ada, { poll: aPoll() });
    const edit = { id, text: 'Which?', poll: aPoll(['Tea', 'Cocoa']) };
    await ada.call(feed.edit, edit);
    await ben.call(feed.vote, { id, option: 1 });
    for (const poll of [aPoll(), null])
      await expect(ada.call(feed.edit, { ...edit, poll })).rejects.toThrow('cannot change');
    await ada.call(feed.edit, edit);

    server.clock.set(edit.poll.closesAt);
    expect((await ada.refusal(feed.vote, { id, option: 0 })).message).toBe('This poll has closed.');
    expect((await ada.call(feed.get, { id })).poll).toMatchObject({
      closed: true,
      options: [{ votes: 0 }, { votes: 1 }],
    });
  });
});

test('each person has one reaction, and the counts agree with what was said and taken back', async () => {
  const target = await post(ada);
  await Promise.all(
    ['like', 'love', 'like', 'support'].map((reaction) => ben.call(comments.react, { ...target, reaction })),
  );
  await ben.call(comments.react, { ...target, reaction: 'insight' });
  for (const reaction of ['celebrate', null]) await ada.call(comments.react, { ...target, reaction });
  const [first] = await times(3, (n) => ben.call(comments.add, { ...target, text: `Comment ${n}` }));
  await times(2, () => ben.send(comments.remove, first));
  expect(await ben.call(feed.get, target)).toMatchObject({
    commentCount: 2,
    myReaction: 'insight',
    reactionCounts: { like: 0, love: 0, insight: 1, celebrate: 0, support: 0 },
  });
});

test('a member who is suspended with the socket open hears nothing more', async () => {
  const [suspended, other] = await Promise.all(
    [ada, ben].map((reader) => reader.listen(feedTopics.space(spaceId))),
  );
  await guild.owner.call(members.suspend, { id: ada.id });
  const { id } = await post(ben);
  await expect.poll(other.hints).toMatchObject([{ ids: [id] }]);
  await suspended.closed;
  expect(suspended.hints()).toEqual([]);
  expect((await ada.listen(feedTopics.space(spaceId))).frames).toMatchObject([{ type: 'refused' }]);
});
