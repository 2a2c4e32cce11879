import type { AnnouncementAudience, DeliveryCounts, DeliveryState } from '@rollbook/contract/announcements';
import type { Channel } from '@rollbook/contract/channels';
import type { Selection } from '@rollbook/contract/members';
import type { RichText } from '@rollbook/contract/rich-text';
import type { Duty } from '@rollbook/contract/roles';
import type { Selectable } from 'kysely';
import type { CommunityRow, Json, Tables } from '#platform';

export type AnnouncementRow = Selectable<Tables['announcements']>;

/** An audience in the terms of the member filter: those within the sender's duty who are in a selection of each group. */
export interface Target {
  name: string;
  duty: Duty;
  /** They are the sender's to write to in whatever chapter they are, as an event's attendees are its organizer's. */
  inAnyChapter?: boolean;
  groups: Selection[][];
}

declare module '#platform' {
  interface Tables {
    announcements: CommunityRow & {
      id: string;
      /** Whoever began it, and then whoever sent it. */
      authorId: string;
      box: 'draft' | 'scheduled' | 'sent';
      /** Made anew at each change of box, so it orders them. Once sent, it is the id of every recipient's notification. */
      noticeId: string;
      title: string;
      body: string;
      content: Json<RichText>;
      audience: Json<AnnouncementAudience>;
      target: Json<Target | null>;
      sendAt: string | null;
      sentAt: string | null;
      /** While it is being queued, the last recipient so far. */
      reachedId: string | null;
      recipients: number;
      cancelled: boolean;
      problem: string | null;
    };
    announcementFiles: CommunityRow & { announcementId: string; fileId: string };
    /** Only the job that was given the current `turn` sends, so a job that runs twice does not start a second stream. */
    announcementChannels: CommunityRow &
      DeliveryCounts & { announcementId: string; channel: Channel; turn: number };
    deliveries: CommunityRow & {
      announcementId: string;
      channel: Channel;
      membershipId: string;
      state: DeliveryState;
      reason: string | null;
      tries: number;
    };
  }
}
