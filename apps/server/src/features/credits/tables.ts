import type { Awards, ClaimStatus, CreditSource } from '@rollbook/contract/credits';
import type { CommunityRow, Json } from '#platform';

declare module '#platform' {
  interface Tables {
    creditKinds: CommunityRow & { id: string; name: string; sortName: string };
    creditRequirements: CommunityRow & {
      categoryId: string;
      years: number;
      startsOn: string;
      needs: Json<Awards>;
    };
    accreditation: CommunityRow & { statement: string };
    /** One for each person, kind and thing that gave it. */
    credits: CommunityRow & {
      membershipId: string;
      sourceId: string;
      kindId: string;
      source: CreditSource;
      title: string;
      quarters: number;
      earnedOn: string;
    };
    creditClaims: CommunityRow & {
      id: string;
      membershipId: string;
      kindId: string;
      title: string;
      provider: string;
      quarters: number;
      earnedOn: string;
      fileId: string;
      status: ClaimStatus;
      reason: string;
    };
  }
}
