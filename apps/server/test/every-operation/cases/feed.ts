import { comments } from '@rollbook/contract/comments';
import { feed } from '@rollbook/contract/feed';
import { mentionOf } from '@rollbook/contract/mentions';
import { drawPortrait, times } from '#test';
import { TAKING_PART } from '../personas';

const KEEPERS = ['owner', 'communications', 'moderation'];
const file = { name: 'site.jpg', bytes: await drawPortrait() };
const poll = { options: ['Yes', 'No'], closesAt: '2099-01-01T00:00:00Z' };

const newName = () => ({ name: crypto.randomUUID() });
const newSpace = async ({ owner }) => ({ ...(await owner.call(feed.createSpace, newName())), ...newName() });
const newPost = async ({ member, spaceId }) => ({
  ...(await member.call(feed.post, { spaceId, text: 'Hello' })),
  text: 'Hello again',
});
const thePost = ({ postId }) => ({ kind: 'post', id: postId });
const newComment = async (world) => ({
  ...(await world.member.call(comments.add, { ...thePost(world), text: 'Hi' })),
  text: 'Hi again',
});

export const cases = [
  { operation: feed.spaces, allowed: TAKING_PART },
  { operation: feed.createSpace, allowed: KEEPERS, input: newName },
  { operation: feed.updateSpace, allowed: KEEPERS, input: newSpace },
  { operation: feed.deleteSpace, allowed: KEEPERS, input: newSpace },
  { operation: feed.list, allowed: TAKING_PART, input: () => ({ limit: 100 }) },
  { operation: feed.list, allowed: TAKING_PART, input: () => ({ q: 'minutes' }) },
  { operation: feed.get, allowed: KEEPERS, input: ({ closedPostId }) => ({ id: closedPostId }) },
  { operation: feed.uploadImage, allowed: TAKING_PART, input: () => ({ file }) },
  { operation: feed.post, allowed: TAKING_PART, input: ({ spaceId }) => ({ spaceId, text: 'Hello' }) },
  { operation: feed.edit, allowed: ['member'], input: newPost },
  { operation: feed.remove, allowed: ['member'], input: newPost },
  { operation: feed.pin, allowed: KEEPERS, input: ({ postId }) => ({ id: postId, pinned: true }) },
  { operation: feed.vote, allowed: TAKING_PART, input: ({ postId }) => ({ id: postId, option: 1 }) },
  { operation: comments.list, allowed: TAKING_PART, input: thePost },
  {
    operation: comments.list,
    allowed: KEEPERS,
    input: ({ closedPostId }) => ({ kind: 'post', id: closedPostId }),
  },
  { operation: comments.add, allowed: TAKING_PART, input: (world) => ({ ...thePost(world), text: 'Hi' }) },
  { operation: comments.edit, allowed: ['member'], input: newComment },
  { operation: comments.remove, allowed: ['member'], input: newComment },
  {
    operation: comments.react,
    allowed: TAKING_PART,
    input: (world) => ({ ...thePost(world), reaction: 'love' }),
  },
];

export async function seed(world) {
  const { owner, member, guild, secret } = world;
  world.spaceId = (await newSpace(world)).id;
  world.postId = (await member.call(feed.post, { spaceId: world.spaceId, text: 'Shall we?', poll })).id;

  const closed = await owner.call(feed.createSpace, {
    name: secret('space', KEEPERS),
    audience: { chapterIds: [await guild.chapter()], categoryIds: [] },
  });
  const text = `Minutes for ${mentionOf(member.id)}: ${secret('post', KEEPERS)}`;
  world.closedPostId = (await owner.call(feed.post, { spaceId: closed.id, text })).id;
  await owner.call(comments.add, { kind: 'post', id: world.closedPostId, text });
}

export const grow = (world, rows) =>
  times(rows, async () => {
    const text = `Minutes, with thanks to ${mentionOf(await world.guild.record())}`;
    await world.colleague.call(feed.post, { spaceId: world.spaceId, text, poll });
    await world.colleague.call(comments.add, { ...thePost(world), text });
  });
