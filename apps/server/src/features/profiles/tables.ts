import type { FieldValue } from '@rollbook/contract/fields';
import type { Visibility } from '@rollbook/contract/profiles';
import type { CommunityRow, Json } from '#platform';

/** Active `members`; the signed-in `public`; and signed-out `visitors`, who get the public fields of those who agree. */
export type Audience = 'members' | 'public' | 'visitors';

declare module '#platform' {
  interface Tables {
    /** Someone who never saved a profile has no row, and is listed. The summaries follow from the values. */
    profiles: CommunityRow & {
      membershipId: string;
      listed: boolean;
      onPublicPage: boolean;
      membersSummary: string;
      publicSummary: string;
    };
    profileValues: CommunityRow & {
      membershipId: string;
      fieldId: string;
      visibility: Visibility;
      /** Several choices, or the one value of any other kind. Null where only the toggle was moved. */
      parts: Json<Exclude<FieldValue, string[]>[] | null>;
    };
    /** Like `memberWords`, with a set of words for each audience, made only from what that audience may see. */
    profileWords: CommunityRow & {
      kind: Audience;
      word: string;
      personName: string;
      personId: string;
      wordBefore: string;
      /** Those of the name. */
      allWords: string;
    };
    directorySettings: CommunityRow & { hasPublicPage: boolean };
  }
}
