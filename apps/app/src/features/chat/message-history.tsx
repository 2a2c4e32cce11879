import type { Conversation, Message } from '@rollbook/contract/chat';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { reportItem } from '@/features/moderation/menu-items';
import type { OutboxItem } from '@/platform/outbox';
import { UnsentStatus } from '@/platform/outbox/unsent-status';
import {
  Bubble,
  Column,
  dotted,
  EmptyState,
  formatDayOf,
  formatTime,
  History,
  OptionsMenu,
  QueryView,
  Text,
  withLinks,
  type LoadedList,
} from '@/ui';
import { REMOVED, type UnsentNote } from './words';

type Unsent = OutboxItem<UnsentNote>;

interface MessageHistoryProps {
  conversation: Conversation;
  messages: LoadedList<Message>;
  unsent: Unsent[];
  onEdit: (item: Unsent) => void;
}

export function MessageHistory({ conversation, messages, unsent, onEdit }: MessageHistoryProps) {
  const items: (Message | Unsent)[] = [...[...unsent].reverse(), ...(messages.data ?? [])];
  if (items.length === 0) {
    return (
      <Column grow justify="center">
        <QueryView query={messages}>
          {() => (
            <EmptyState
              icon={MessageCircle}
              title="Say hello"
              text={`Your first message reaches ${conversation.person.name} as a request. You can write more once they accept.`}
            />
          )}
        </QueryView>
      </Column>
    );
  }

  const draw = (item: Message | Unsent, earlier: Message | Unsent | undefined) =>
    'note' in item ? (
      <Bubble mine>
        <Text align="auto">{item.note.text}</Text>
        <UnsentStatus item={item} onEdit={() => onEdit(item)} />
      </Bubble>
    ) : (
      <SentMessage
        message={item}
        earlier={earlier as Message | undefined}
        isRead={item.position <= conversation.readUpTo}
      />
    );
  return <History items={items} renderItem={draw} onReachOldest={messages.loadMore} />;
}

function SentMessage({
  message: { id, mine, text, createdAt },
  earlier,
  isRead,
}: {
  message: Message;
  earlier?: Message;
  isRead: boolean;
}) {
  const day = formatDayOf(createdAt);
  const menu = <OptionsMenu label="Message options" title="Message" items={[reportItem('message', id)]} />;
  return (
    <Column>
      {day !== (earlier && formatDayOf(earlier.createdAt)) && (
        <Column padding={12}>
          <Text variant="caption" align="center">
            {day}
          </Text>
        </Column>
      )}
      <Bubble mine={mine} beside={!mine && text !== null && menu}>
        <Text selectable align="auto" color={text ? 'text' : 'muted'}>
          {text ? withLinks(text) : REMOVED}
        </Text>
        <Text variant="tiny" color="muted" align="right">
          {dotted(formatTime(createdAt), mine && (isRead ? 'Read' : 'Sent'))}
        </Text>
      </Bubble>
    </Column>
  );
}
