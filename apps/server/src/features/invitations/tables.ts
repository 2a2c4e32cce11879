import type { Invitation } from '@rollbook/contract/invitations';
import type { CommunityRow } from '#platform';

declare module '#platform' {
  interface Tables {
    /** At most one for each record. It is deleted when the record is claimed. */
    invitations: CommunityRow & {
      id: string;
      membershipId: string;
      /** Made for a record with a role, so nobody but an owner has seen its link. */
      ownersOnly: boolean;
      mail: Invitation['mail'];
      expiresAt: string;
    };
  }
}
