import type { ColumnType } from 'kysely';
import type { Lane } from './jobs/job';

/** The handle fills in and checks `communityId`, so feature code cannot write it. */
export interface CommunityRow {
  communityId: ColumnType<string, never, never>;
}

/** A `json` column. It is written and read as the value itself. */
export type Json<Value extends object | null> = ColumnType<Value, Value, Value>;

export interface PlatformTables {
  migrations: { name: string };
  serverValues: { name: string; value: string };
  idempotencyKeys: {
    userId: string;
    key: string;
    fingerprint: string;
    result: Json<object>;
    keptUntil: string | null;
  };
  /** The latest changes to the tables that catalogues follow. */
  changeLog: CommunityRow & { serial: number; tableName: string; id: string };
  throttles: { key: string; hits: number; endsAt: string };
  jobs: {
    id: string;
    name: string;
    lane: Lane;
    forCommunity: string | null;
    payload: Json<object>;
    /** When it is next due. A claim moves this past the lease; giving up clears it. */
    runAt: string | null;
    attempts: number;
    lastError: string | null;
    /** When it ran out of tries. The next claim clears this. */
    failedAt: string | null;
  };
}
