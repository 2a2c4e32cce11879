import type { CommunityRow } from '#platform';
import type { Request } from './requests';

declare module '#platform' {
  interface Tables {
    /** `pair` is the two membership ids in order. `length` counts the messages. */
    conversations: CommunityRow & Request & { id: string; pair: string; length: number };
    /** What one of the two sees of a conversation. */
    conversationSides: CommunityRow & {
      ownerId: string;
      otherId: string;
      conversationId: string;
      box: 'messages' | 'requests' | 'declined';
      lastMessageId: string;
      lastPosition: number;
      unread: number;
      readUpTo: number;
    };
    messages: CommunityRow & {
      id: string;
      conversationId: string;
      position: number;
      senderId: string;
      text: string | null;
      /** Only its sender sees it. */
      withheld: boolean;
      createdAt: string;
    };
  }
}
