import type { Attempt, LogEntry, PlannedActivity } from '@rollbook/contract/activities';
import type { Selectable } from 'kysely';
import type { Attachment } from '#features/files';
import type { CommunityRow, Json, Tables } from '#platform';

export type ActivityRow = Selectable<Tables['activities']>;
export type StoredEntry = Omit<LogEntry, 'hours' | 'files'> & { quarters: number; files: Attachment[] };

/** Names one learner's work on one activity. */
export type WorkKey = Record<'activityId' | 'membershipId', string>;

declare module '#platform' {
  interface Tables {
    activities: CommunityRow & PlannedActivity;
    /** One for each attempt. */
    submissions: CommunityRow &
      WorkKey &
      Omit<Attempt, 'files' | 'evaluator'> & {
        courseId: string;
        evaluatorId: string | null;
        files: Json<Attachment[]>;
        /** The log book as it was handed in and, once evaluated, with what the faculty said of each entry. */
        entries: Json<StoredEntry[]>;
      };
    /** A log book as it stands. The faculty see it only while it is handed in. */
    logEntries: CommunityRow & WorkKey & Omit<StoredEntry, 'files'> & { files: Json<Attachment[]> };
  }
}
