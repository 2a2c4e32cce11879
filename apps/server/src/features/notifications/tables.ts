import type { CommunityRow } from '#platform';

declare module '#platform' {
  interface Tables {
    notifications: CommunityRow & {
      id: string;
      membershipId: string;
      aboutId: string | null;
      type: string;
      title: string;
      body: string;
      deepLink: string;
      read: boolean;
      at: string;
    };
  }
}
