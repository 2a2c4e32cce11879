import { chat } from '@rollbook/contract/chat';
import { takesPart } from '#features/members';
import { ownTopic, read, write } from '#platform';
import { acceptRequest, declineRequest } from './commands/answer-request';
import { markRead } from './commands/mark-read';
import { sendMessage } from './commands/send-message';
import { countWaiting, getConversation, listConversations, listMessages } from './queries';

export const routes = [
  read(chat.list, takesPart, listConversations),
  read(chat.waiting, takesPart, countWaiting),
  read(chat.get, takesPart, getConversation),
  read(chat.messages, takesPart, listMessages),
  write(chat.send, takesPart, sendMessage),
  write(chat.markRead, takesPart, markRead),
  write(chat.accept, takesPart, acceptRequest),
  write(chat.decline, takesPart, declineRequest),
];

export const topics = [ownTopic('chat', takesPart)];
