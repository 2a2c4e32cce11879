import type { MemberField } from '@rollbook/contract/member-fields';
import type { Change } from '@rollbook/contract/members';
import type { Duty, Role } from '@rollbook/contract/roles';
import type { BulkRun, RollView } from '@rollbook/contract/roll';
import type { Generated, Selectable } from 'kysely';
import type { CommunityRow, Json, Tables } from '#platform';

export type MembershipRow = Selectable<Tables['memberships']>;

declare module '#platform' {
  interface Tables {
    categories: CommunityRow & {
      id: string;
      name: string;
      sortName: string;
      description: string;
      forOrganizations: boolean;
    };
    chapters: CommunityRow & { id: string; name: string; sortName: string };
    memberships: CommunityRow & {
      id: string;
      userId: string | null;
      role: Role;
      stage: 'guest' | 'applicant' | 'admitted';
      suspended: boolean;
      departure: 'resigned' | 'left' | 'died' | null;
      /** Their account is deleted. Only the office still sees their name. */
      erased: boolean;
      /** They have been sent an invitation, and have not used it. */
      invited: Generated<boolean>;
      number: string | null;
      name: string;
      sortName: string;
      /** What a search finds them by, as `list/words.ts` spells it. */
      words: string;
      /** Where the office writes to. It need not be the account's address, nor unique. */
      email: string | null;
      phone: string | null;
      address: string | null;
      photoId: string | null;
      categoryId: string | null;
      chapterId: string | null;
      /** These three follow from the terms, and are kept here to sort and filter by. See `NO_DAY` and `FOR_LIFE`. */
      joinedOn: string;
      expiresOn: string;
      graceEndsOn: string;
      createdAt: string;
    };
    terms: CommunityRow & {
      id: string;
      membershipId: string;
      categoryId: string;
      startsOn: string;
      endsOn: string;
      graceEndsOn: string;
    };
    duties: CommunityRow & {
      id: string;
      membershipId: string;
      duty: Duty;
      chapterId: string | null;
      endsOn: string | null;
    };
    /** The words of people's names. `wordBefore` is the one of their words that sorts just before this one. */
    memberWords: CommunityRow & {
      word: string;
      personName: string;
      personId: string;
      wordBefore: string;
      allWords: string;
    };
    fields: CommunityRow & Omit<MemberField, 'options'> & { options: Json<string[]>; position: number };
    /**
     * Filters compare the `key`. Several choices have a row each. `field` is an id, but a column named as one is
     * taken by SQLite's fixed statistics to match few rows.
     */
    recordValues: CommunityRow & { membershipId: string; field: string; key: string; value: string };
    memberMarks: CommunityRow & { membershipId: string; mark: string; value: string };
    recordDocuments: CommunityRow & { membershipId: string; fileId: string };
    /** What taking back a resignation or a death restores. */
    departures: CommunityRow & {
      membershipId: string;
      kind: MembershipRow['departure'];
      departureBefore: MembershipRow['departure'];
      termsBefore: Json<Omit<Tables['terms'], 'communityId' | 'membershipId'>[]>;
    };
    savedLists: CommunityRow & {
      id: string;
      membershipId: string;
      name: string;
      sortName: string;
      view: Json<RollView>;
    };
    rollColumns: CommunityRow & { membershipId: string; columns: string };
    /** `membershipId` started it, and it has dealt with everyone up to `reachedId`. */
    bulkRuns: CommunityRow & BulkRun & { membershipId: string; reachedId: string; startedAt: string | null };
    numbering: CommunityRow & { prefix: string; digits: number; last: number };
    notes: CommunityRow & { id: string; membershipId: string; authorId: string; text: string; at: string };
    activityLog: CommunityRow & {
      id: string;
      membershipId: string;
      actorId: string | null;
      action: string;
      detail: string | null;
      changes: Json<Change[]>;
      at: string;
    };
  }
}
