import type { Audience } from '@rollbook/contract/audience';
import type { CommunityRow, Json } from '#platform';

declare module '#platform' {
  interface Tables {
    videoSpaces: CommunityRow & { id: string; name: string; audience: Json<Audience> };
    videos: CommunityRow & {
      id: string;
      spaceId: string;
      fileId: string;
      authorId: string;
      title: string;
      description: string;
      viewerCount: number;
      publishedAt: string;
    };
    /** One row for each of the community's days on which someone played a video, with the furthest that they got. */
    videoViews: CommunityRow & { videoId: string; membershipId: string; day: string; reachedSec: number };
  }
}
