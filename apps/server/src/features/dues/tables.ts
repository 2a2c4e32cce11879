import type { Plan } from '@rollbook/contract/dues';
import type { Period } from '@rollbook/contract/period';
import type { Selectable } from 'kysely';
import type { CommunityRow, Json, Tables } from '#platform';

export type BilledTerm = Selectable<Tables['billedTerms']>;

declare module '#platform' {
  interface Tables {
    plans: CommunityRow & {
      categoryId: string;
      period: Json<Period>;
      pricing: Json<Omit<Plan, 'period'> | null>;
    };
    /** A term that waits for its bill. Once that is settled, the term exists under the same id as the bill. */
    billedTerms: CommunityRow & {
      billId: string;
      membershipId: string;
      startsOn: string;
      endsOn: string | null;
      /** The member's last day when it was billed. */
      follows: string;
      activates: boolean;
      /** Both are null unless the bill is open. */
      remindOn: string | null;
      cancelOn: string | null;
    };
    renewalRun: CommunityRow & { isOn: boolean; finishedAt: string | null };
  }
}
