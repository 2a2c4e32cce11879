import type { VerificationPolicy, VerificationStatus } from '@rollbook/contract/verification';
import type { CommunityRow } from '#platform';

declare module '#platform' {
  interface Tables {
    verifications: CommunityRow & {
      membershipId: string;
      status: VerificationStatus;
      at: string;
      note: string;
      verifiedAt: string | null;
      /** The member's alone, until submitting makes it the document. */
      draftId: string | null;
      documentId: string | null;
    };
    verificationPolicy: CommunityRow & VerificationPolicy;
  }
}
