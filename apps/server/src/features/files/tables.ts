import type { CommunityRow } from '#platform';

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
      uploadedAt: string;
    };
  }
}
