import type { FieldValue } from '@rollbook/contract/fields';
import type { Visibility } from '@rollbook/contract/profiles';
import type { CommunityRow, Json } from '#platform';

/** Active `members`; the signed-in `public`; and signed-out `visitors`, who get the public fields of those who agree. */
export type Audience = 'members' | 'public' | 'visitors';

declare module '#platform' {
  interface Tables {
    /** Someone who never saved a profile has no row, and is listed. Summaries and words follow from the values. */
    profiles: CommunityRow & {
      membershipId: string;
      listed: boolean;
      onPublicPage: boolean;
      membersSummary: string;
      publicSummary: string;
      membersWords: Json<string[]>;
      publicWords: Json<string[]>;
    };
    profileValues: CommunityRow & {
      membershipId: string;
      fieldId: string;
      visibility: Visibility;
      /** Several choices, or the one value of any other kind. Null where only the toggle was moved. */
      parts: Json<Exclude<FieldValue, string[]>[] | null>;
    };
    directorySettings: CommunityRow & { hasPublicPage: boolean };
  }
}
