import { chat, chatTopic, type ConversationRow } from '@rollbook/contract/chat';
import { router, useGlobalSearchParams } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState } from 'react';
import { PeopleFound } from '@/features/moderation/people-search';
import { PushInvitation } from '@/features/notifications/push-invitation';
import { useList, useLive, useRead } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { useIsOnline } from '@/platform/connection';
import { useOutbox } from '@/platform/outbox';
import {
  Badge,
  EmptyState,
  ListRow,
  PagedList,
  Screen,
  SearchField,
  SheetButton,
  SplitIndex,
  StatusPill,
  Tabs,
  Text,
} from '@/ui';
import { REMOVED, type UnsentNote } from './words';

const EMPTY = {
  messages: (
    <EmptyState
      icon={MessageCircle}
      title="No conversations yet"
      text="Write to a colleague. Your first message reaches them as a request."
    />
  ),
  requests: (
    <EmptyState
      icon={Inbox}
      title="No requests"
      text="When someone new writes to you, you decide here whether to chat."
    />
  ),
};

export const ChatIndex = () => (
  <SplitIndex title="Chat" list={<ChatScreen />}>
    <EmptyState
      icon={MessageCircle}
      title="Choose a conversation"
      text="Staff cannot read your chats. They see a message only if one of you reports it."
    />
  </SplitIndex>
);

export default function ChatScreen() {
  const { path, membership } = useCommunity();
  const { id: openId } = useGlobalSearchParams<{ id?: string }>();
  const [box, setBox] = useState<keyof typeof EMPTY>('messages');
  // Beside an open request, the list follows it into Messages once it is accepted.
  const isRequest = useRead(chat.get, { id: openId ?? '' }, { enabled: false }).data?.can.answer;
  const [requestId, setRequestId] = useState<string>();
  if (isRequest && requestId !== openId) setRequestId(openId);
  if (isRequest === false && requestId === openId) {
    setRequestId(undefined);
    setBox('messages');
  }
  const list = useList(chat.list, { box });
  const waiting = useRead(chat.waiting, {}).data;
  const isOnline = useIsOnline();
  useLive(membership && chatTopic(membership.id), [chat.list]);

  // A conversation with something unsent comes first, even one that the server has not heard of yet.
  const unsent = new Map(useOutbox<UnsentNote>(chat.send).items.map((item) => [item.lane, item]));
  const unsentRows = [...unsent.values()].map(({ lane, note, waitingSince }) => ({
    id: lane,
    person: note.person,
    unread: 0,
    last: { mine: true, text: note.text, createdAt: new Date(waitingSince).toISOString() },
  }));
  const data =
    box === 'messages' && unsent.size > 0
      ? [...unsentRows, ...(list.data ?? []).filter(({ id }) => !unsent.has(id))]
      : list.data;

  const row = ({ id, person, last, unread }: ConversationRow) => {
    const state = unsent.get(id)?.state;
    return (
      <ListRow
        href={path('conversations', id)}
        selected={id === openId}
        person={person}
        at={last.createdAt}
        trailing={
          state ? (
            <StatusPill
              {...(state === 'pending'
                ? { label: state, tone: 'neutral' }
                : { label: 'Not sent', tone: 'bad' })}
            />
          ) : (
            <Badge count={unread} />
          )
        }
      >
        <Text
          variant="small"
          color={unread > 0 ? 'text' : 'muted'}
          numberOfLines={1}
        >{`${last.mine ? 'You: ' : ''}${last.text ?? REMOVED}`}</Text>
      </ListRow>
    );
  };

  return (
    <Screen
      title="Chat"
      fill
      actions={
        <SheetButton
          kind="primary"
          label="New message"
          icon={SquarePen}
          disabledBecause={!isOnline && 'Finding people needs a connection.'}
        >
          {(close) => <NewMessage close={close} />}
        </SheetButton>
      }
    >
      {Boolean(data?.length) && <PushInvitation text="Know when someone writes back." />}
      <Tabs
        tabs={[
          { value: 'messages', label: 'Messages', count: waiting?.messages },
          { value: 'requests', label: 'Requests', count: waiting?.requests },
        ]}
        value={box}
        onChange={setBox}
      />
      <PagedList list={{ ...list, data }} renderItem={row} empty={EMPTY[box]} />
    </Screen>
  );
}

function NewMessage({ close }: { close: () => void }) {
  const { path } = useCommunity();
  const [q, setQ] = useState('');

  function open({ id }: { id: string }) {
    close();
    router.navigate(path('conversations', id));
  }
  return (
    <>
      <SearchField label="Search by name" autoFocus value={q} onChange={setQ} />
      {q ? (
        <PeopleFound
          q={q}
          onChoose={open}
          nobody={<Text color="muted">Nobody by that name can be written to.</Text>}
        />
      ) : null}
    </>
  );
}
