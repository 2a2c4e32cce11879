import { comments, threadTopic, type Comment, type Target } from '@rollbook/contract/comments';
import { useState, type ReactElement } from 'react';
import { useSilence } from '@/features/moderation/use-silence';
import { patchCached, useDraft, useInstantWrite, useList, useLive } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { useIsOnline } from '@/platform/connection';
import { randomId } from '@/platform/random-id';
import { Banner, CardList, MessageBar, Text } from '@/ui';
import { CommentCard, problemWith } from './comment-card';
import { asStored, NOTHING_TYPED } from './typing';
import { useMentions } from './use-mentions';

const UNTOUCHED = {
  edited: false,
  myReaction: null,
  reactionCounts: { like: 0, love: 0, insight: 0, celebrate: 0, support: 0 },
  can: { change: true },
};

/** The thing that is commented on, and its comments beneath it. It fills a `Screen` that has `fill`. */
export function Thread({ target, children }: { target: Target; children: ReactElement }) {
  const list = useList(comments.list, target);
  const silence = useSilence();
  useLive(threadTopic(target), () => void list.catchUp());
  return (
    <CardList
      list={list}
      header={
        <>
          {children}
          {silence ? (
            <Banner tone="neutral" text={silence} />
          ) : (
            <CommentBox target={target} onWritten={list.prepend} onSaved={list.catchUp} />
          )}
        </>
      }
      renderItem={(comment) => <CommentCard comment={comment} />}
      empty={
        <Text color="muted" align="center">
          No comments yet.
        </Text>
      }
    />
  );
}

function CommentBox({
  target,
  onWritten,
  onSaved,
}: {
  target: Target;
  onWritten: (comment: Comment) => void;
  onSaved: () => unknown;
}) {
  const author = useCommunity().membership;
  const [typed, setTyped] = useDraft(`comment on ${target.id}`, NOTHING_TYPED);
  const [hasTried, setTried] = useState(false);
  const { control, suggestions } = useMentions(typed, setTyped);
  const write = useInstantWrite(comments.add);
  const text = asStored(typed);
  const problem = text ? problemWith(text) : undefined;

  function send() {
    setTried(true);
    if (problem || !author) return;
    const id = randomId();
    write(
      { ...target, text },
      {
        show() {
          onWritten({ ...UNTOUCHED, ...typed, id, text, author, createdAt: new Date().toISOString() });
          setTyped(undefined);
        },
        takeBack() {
          patchCached(id, () => null);
          setTyped(typed);
        },
        onDone: onSaved,
      },
    );
  }

  return (
    <>
      <MessageBar
        label="Add a comment"
        hint={useIsOnline() ? undefined : 'Commenting needs a connection.'}
        error={hasTried ? problem : undefined}
        onSend={send}
        {...control}
      />
      {suggestions}
    </>
  );
}
