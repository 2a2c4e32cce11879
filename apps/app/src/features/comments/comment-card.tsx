import { CommentInput, comments, type Comment } from '@rollbook/contract/comments';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { blockItem, reportItem } from '@/features/moderation/menu-items';
import { patchCached, useDraft, useWrite } from '@/platform/api';
import { ConfirmWrite } from '@/platform/confirm-write';
import { Card, Field, Form, Menu, MenuButton } from '@/ui';
import { Reactions } from './reactions';
import { asStored, asTyped } from './typing';
import { useMentions } from './use-mentions';
import { AuthorLine, WrittenText } from './writing';

export function CommentCard({ comment }: { comment: Comment }) {
  const menu = (
    <MenuButton key={comment.id} label={`Options for the comment by ${comment.author.name}`}>
      {(close) => <CommentMenu comment={comment} close={close} />}
    </MenuButton>
  );
  return (
    <Card role="article" gap={4} paddingY={12}>
      <AuthorLine {...comment} menu={menu} />
      <WrittenText {...comment} />
      <Reactions kind="comment" writing={comment} />
    </Card>
  );
}

function CommentMenu({ comment, close }: { comment: Comment; close: () => void }) {
  const { id, author, can } = comment;
  const own = [
    { label: 'Edit comment', icon: Pencil, opens: () => <CommentEditor comment={comment} close={close} /> },
    {
      label: 'Delete comment',
      icon: Trash,
      opens: () => (
        <ConfirmWrite
          operation={comments.remove}
          args={{ id }}
          refreshes={[]}
          text="This cannot be undone."
          label="Delete"
          close={close}
          onDone={() => patchCached(id, () => null)}
        />
      ),
    },
  ];
  return (
    <Menu
      title="Comment"
      items={can.change ? own : [reportItem('comment', id), blockItem(author)]}
      onClose={close}
    />
  );
}

export const problemWith = (text: string) => CommentInput.safeParse({ text }).error?.issues[0]?.message;

function CommentEditor({ comment, close }: { comment: Comment; close: () => void }) {
  const [typed, setTyped] = useDraft(`edit ${comment.id}`, asTyped(comment));
  const [error, setError] = useState<string>();
  const { control, suggestions } = useMentions(typed, setTyped);
  const text = asStored(typed);
  const { run, ...state } = useWrite(comments.edit, {
    refreshes: [],
    onError: ({ message }) => setError(problemWith(text) ?? message),
    onDone() {
      patchCached<Comment>(comment.id, (cached) => ({ ...cached, ...typed, text, edited: true }));
      setTyped(undefined);
      close();
    },
  });
  const submit = () => run({ id: comment.id, text });
  return (
    <Form form={{ ...state, submit, error: undefined, claimFocus: () => false }} submitLabel="Save">
      <Field label="Comment" kind="multiline" autoFocus error={error} {...control} />
      {suggestions}
    </Form>
  );
}
