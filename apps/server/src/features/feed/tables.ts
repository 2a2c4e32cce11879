import type { Audience } from '@rollbook/contract/audience';
import type { Selectable } from 'kysely';
import type { CommunityRow, Json, Tables } from '#platform';

export type SpaceRow = Selectable<Tables['spaces']>;
export type PostRow = Selectable<Tables['posts']>;

declare module '#platform' {
  interface Tables {
    spaces: CommunityRow & {
      id: string;
      name: string;
      description: string;
      audience: Json<Audience>;
      staffPostsOnly: boolean;
      /** Hidden from everyone while a job deletes its posts. */
      deleted: boolean;
    };
    posts: CommunityRow & {
      id: string;
      spaceId: string;
      authorId: string;
      text: string;
      images: Json<{ id: string; alt: string }[]>;
      poll: Json<{ options: { text: string; votes: number }[]; closesAt: string } | null>;
      pinned: boolean;
      edited: boolean;
      createdAt: string;
    };
    postWords: CommunityRow & { word: string; postId: string };
    /** Each word has a space on both sides. */
    unfiledWords: CommunityRow & { postId: string; words: string };
    pollVotes: CommunityRow & { postId: string; voterId: string; option: number };
  }
}
