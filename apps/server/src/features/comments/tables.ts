import type { ReactionKind } from '@rollbook/contract/comments';
import type { CommunityRow } from '#platform';

export type Counted = ReactionKind | 'commentCount';

declare module '#platform' {
  interface Tables {
    comments: CommunityRow & {
      id: string;
      targetKind: string;
      targetId: string;
      authorId: string;
      text: string;
      edited: boolean;
      createdAt: string;
    };
    reactions: CommunityRow & {
      targetId: string;
      reactorId: string;
      reaction: ReactionKind;
      givenOn: string;
    };
    /** Kept in step with the two above, so that no page has to count. */
    tallies: CommunityRow & { targetId: string } & Record<Counted, number>;
  }
}
