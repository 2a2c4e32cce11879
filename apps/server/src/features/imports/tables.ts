import type { Import, ImportSettings, Obstacle, Outcome, Summary, Survey } from '@rollbook/contract/imports';
import type { MemberField } from '@rollbook/contract/member-fields';
import type { Change } from '@rollbook/contract/members';
import type { Selectable } from 'kysely';
import type { CommunityRow, Json, Tables } from '#platform';
import type { Before } from './apply/write-people';
import type { Person } from './read/person';

export type ImportRow = Selectable<Tables['imports']>;
export type StagedRow = Selectable<Tables['importRows']>;

declare module '#platform' {
  interface Tables {
    imports: CommunityRow &
      Pick<Import, 'id' | 'fileName' | 'state' | 'at' | 'done' | 'total' | 'kept'> & {
        /** Whoever last rehearsed, applied or undid it. */
        membershipId: string;
        /** Gone once it is applied, since it also holds the columns that were left out. */
        fileId: string | null;
        /** Names the latest rehearsal and its rows. An earlier one stops when it sees that this has changed. */
        round: string;
        settings: Json<ImportSettings>;
        survey: Json<Survey | null>;
        newFields: Json<MemberField[]>;
        obstacle: Json<Obstacle | null>;
        summary: Json<Summary | null>;
      };
    /** One for each person in a file, and for each refused row. */
    importRows: CommunityRow & {
      round: string;
      position: number;
      line: number;
      outcome: Outcome;
      /** The record that it matched, or the id that a new one gets. */
      membershipId: string | null;
      name: string;
      /** Why it is refused, or deserves a look. */
      notes: Json<string[]>;
      isRemarked: boolean;
      person: Json<Person | null>;
      /** Only where a record changes: all of a new one is in `person`. */
      changes: Json<Change[] | null>;
      cells: Json<string[] | null>;
      before: Json<Before | null>;
      keptBecause: string | null;
    };
  }
}
