import type { Cue, VideoFile } from '@rollbook/contract/video-files';
import type { Generated } from 'kysely';
import type { CommunityRow, Json } from '#platform';

declare module '#platform' {
  interface Tables {
    files: CommunityRow & {
      id: string;
      /** The user whose quota it counts against. */
      ownerId: string | null;
      byStranger: boolean;
      name: string;
      mime: string;
      sizeBytes: number;
      storagePath: string;
      isPublic: boolean;
      /** Uploaded, and not yet attached to anything. */
      isLoose: Generated<boolean>;
      uploadedAt: string;
    };
    /** Places in the store that bytes are on their way to, and that no row of `files` names yet. */
    arrivingFiles: { storagePath: string; begunAt: string };
    /** What a file that is a video has besides. It shares the file's id. */
    videoFiles: CommunityRow & {
      id: string;
      state: VideoFile['state'];
      /** A kind of `videoUses`. Until it has one, it is its uploader's alone. */
      usedAs: string | null;
      durationSec: number;
      hasPoster: boolean;
      hasCaptions: boolean;
    };
    uploadLocks: CommunityRow & { id: string; holder: string; beats: number; isWanted: boolean };
    videoCaptions: CommunityRow & { id: string; cues: Json<Cue[]> };
    videoPositions: CommunityRow & { fileId: string; userId: string; seconds: number };
  }
}
