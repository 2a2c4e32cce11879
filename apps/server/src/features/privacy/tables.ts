import type { CommunityRow } from '#platform';

declare module '#platform' {
  interface Tables {
    retention: CommunityRow & { years: number };
    /** Records whose account is deleted, until the day on which they lose their name. */
    keptRecords: CommunityRow & { membershipId: string; keptUntil: string };
  }
}
