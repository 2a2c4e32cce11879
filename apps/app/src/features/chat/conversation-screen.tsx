import { chat, chatTopic, type Conversation, type Message } from '@rollbook/contract/chat';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import SquareUser from 'lucide-react-native/icons/square-user';
import { useEffect, useState } from 'react';
import { describePerson } from '@/features/members/words';
import { UnblockButton } from '@/features/moderation/blocked-panel';
import { blockItem, reportItem } from '@/features/moderation/menu-items';
import { useSilence } from '@/features/moderation/use-silence';
import { call, refresh, useDraft, useList, useLive, useRead, useWrite, type LiveList } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { useIsInFront, useIsOnline } from '@/platform/connection';
import { discard, useOutbox } from '@/platform/outbox';
import { Banner, Button, Menu, MenuButton, MessageBar, QueryView, Row, Screen, useWidth } from '@/ui';
import { MessageHistory } from './message-history';
import type { UnsentNote } from './words';

export function ConversationScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { path, membership } = useCommunity();
  const query = useRead(chat.get, { id });
  const messages = useList(chat.messages, { id });
  useLive(membership && chatTopic(membership.id), (ids) => {
    if (ids.length === 0 || ids.includes(id)) void Promise.all([messages.catchUp(), refresh([chat.get])]);
  });
  useReadMark(id, query.data?.unread ? messages.data?.[0]?.position : undefined);

  const { person, blocked, can } = query.data ?? {};
  const whoIsAsking = person && can?.answer ? describePerson(person) : undefined;
  const menu = person && (
    <MenuButton label="Conversation options">
      {(close) => (
        <Menu
          title={person.name}
          onClose={close}
          items={[
            { label: 'View profile', icon: SquareUser, href: path('directory', id) },
            reportItem('person', id),
            !blocked && blockItem(person),
          ]}
        />
      )}
    </MenuButton>
  );
  return (
    <Screen
      title={person?.name ?? 'Chat'}
      subtitle={whoIsAsking}
      fill
      back={path('conversations')}
      menu={menu}
    >
      <QueryView query={query}>
        {(conversation) => <Exchange key={id} conversation={conversation} messages={messages} />}
      </QueryView>
    </Screen>
  );
}

/** Tells the server how far the reader has got, but only while they can really see it. */
function useReadMark(id: string, position: number | undefined) {
  const { slug } = useCommunity().community;
  const isSeen = [useIsFocused(), useIsInFront(), useIsOnline()].every(Boolean);
  useEffect(() => {
    if (position && isSeen) call(chat.markRead, { id, position }, { slug }).catch(() => undefined);
  }, [id, position, isSeen, slug]);
}

function Exchange({ conversation, messages }: { conversation: Conversation; messages: LiveList<Message> }) {
  const { id, person, blocked, can } = conversation;
  const silence = useSilence();
  const cannotWrite = conversation.cannotWrite ?? silence;
  const outbox = useOutbox<UnsentNote>(chat.send, messages);
  const [text, setText] = useDraft(`message to ${id}`, '');
  const [error, setError] = useState<string>();
  // On a smaller screen, focus would raise a keyboard over what there is to read.
  const isDesktop = useWidth() === 'wide';

  function send() {
    const problem = chat.send.input.safeParse({ text }).error?.issues[0]?.message;
    setError(problem);
    if (problem) return;
    setText(undefined);
    outbox.add({ lane: id, args: { id, text }, attachments: [], note: { text, person } }).catch(() => {
      setText(text);
      setError('This device has no room to keep the message.');
    });
  }

  return (
    <>
      <MessageHistory
        conversation={conversation}
        messages={messages}
        unsent={outbox.items.filter(({ lane }) => lane === id)}
        onEdit={(item) => {
          setText([text, item.note.text].filter(Boolean).join('\n'));
          discard(item);
        }}
      />
      {can.answer && <RequestBanner {...conversation} />}
      {cannotWrite ? (
        <Banner tone="neutral" text={cannotWrite}>
          {blocked && <UnblockButton {...person} />}
        </Banner>
      ) : null}
      {!(cannotWrite ?? can.answer) || text ? (
        <MessageBar
          label="Write a message"
          autoFocus={isDesktop}
          value={text}
          error={error}
          onChange={setText}
          onSend={cannotWrite ? undefined : send}
        />
      ) : null}
    </>
  );
}

function RequestBanner({ id, person }: Conversation) {
  const { path } = useCommunity();
  const { run: accept, ...accepting } = useWrite(chat.accept);
  const { run: decline, ...declining } = useWrite(chat.decline, {
    done: 'The request is declined.',
    onDone: () => router.dismissTo(path('conversations')),
  });
  return (
    <Banner title={`${person.name} would like to chat`} text="If you decline, they are not told.">
      <Row gap={8} align="flex-start">
        <Button label="Decline" {...declining} onPress={() => decline({ id })} />
        <Button kind="primary" label="Accept" {...accepting} onPress={() => accept({ id })} />
      </Row>
    </Banner>
  );
}
