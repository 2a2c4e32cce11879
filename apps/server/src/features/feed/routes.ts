import { feed, feedTopics } from '@rollbook/contract/feed';
import { PICTURES } from '@rollbook/contract/files';
import { receiveFile } from '#features/files';
import { takesPart } from '#features/members';
import { read, topic, write } from '#platform';
import { keepsTheSpaces } from './access';
import { createSpace, deleteSpace, updateSpace } from './commands/save-space';
import { vote } from './commands/vote';
import { editPost, keepImage, pinPost, publishPost, removePost } from './commands/write-post';
import { getPost, listPosts } from './queries';
import { listSpaces, openSpace } from './spaces';

export const routes = [
  read(feed.spaces, takesPart, listSpaces),
  write(feed.createSpace, keepsTheSpaces, createSpace),
  write(feed.updateSpace, keepsTheSpaces, updateSpace),
  write(feed.deleteSpace, keepsTheSpaces, deleteSpace),
  read(feed.list, takesPart, listPosts),
  read(feed.get, takesPart, getPost),
  write(feed.uploadImage, takesPart, {
    prepare: receiveFile({ kinds: PICTURES, shape: 'photo' }),
    run: (tx, _, file) => keepImage(tx, file),
  }),
  write(feed.post, takesPart, publishPost),
  write(feed.edit, takesPart, editPost),
  write(feed.remove, takesPart, removePost),
  write(feed.pin, keepsTheSpaces, pinPost),
  write(feed.vote, takesPart, vote),
];

export const topics = [topic(feedTopics.spaces, takesPart), topic('space', takesPart, openSpace)];
