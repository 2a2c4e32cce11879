import { comments } from '@rollbook/contract/comments';
import { takesPart } from '#features/members';
import { read, topic, write } from '#platform';
import { react } from './commands/react';
import { addComment, editComment, removeComment } from './commands/write-comment';
import { listComments } from './queries';
import { openThread } from './threads';

export const routes = [
  read(comments.list, takesPart, listComments),
  write(comments.add, takesPart, addComment),
  write(comments.edit, takesPart, editComment),
  write(comments.remove, takesPart, removeComment),
  write(comments.react, takesPart, react),
];

export const topics = [
  topic('thread', takesPart, (ctx, key) => {
    const [kind = '', id = ''] = key.split('/');
    return openThread(ctx, { kind, id });
  }),
];
