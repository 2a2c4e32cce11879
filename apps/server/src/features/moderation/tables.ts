import type { Decision, ReportKind } from '@rollbook/contract/moderation';
import type { CommunityRow, Json } from '#platform';

declare module '#platform' {
  interface Tables {
    blocks: CommunityRow & { blockerId: string; blockedId: string };
    /** As the moderators typed them. */
    bannedWords: CommunityRow & { words: string };
    mutes: CommunityRow & { mutedId: string; mutedUntil: string };
    reports: CommunityRow & {
      id: string;
      kind: ReportKind;
      targetId: string;
      authorId: string;
      reporterId: string;
      reason: string;
      excerpt: string;
      imageIds: Json<string[]>;
      link: string | null;
      at: string;
      open: boolean;
      decision: Json<(Decision & { byId: string; at: string }) | null>;
    };
  }
}
