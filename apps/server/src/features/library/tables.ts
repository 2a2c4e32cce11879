import type { Audience } from '@rollbook/contract/audience';
import type { CommunityRow, Json } from '#platform';

declare module '#platform' {
  interface Tables {
    libraryFolders: CommunityRow & { id: string; name: string; sortName: string; audience: Json<Audience> };
    libraryDocuments: CommunityRow & {
      id: string;
      folderId: string;
      fileId: string;
      title: string;
      description: string;
    };
  }
}
