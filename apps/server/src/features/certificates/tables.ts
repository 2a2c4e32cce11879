import type { Certificate } from '@rollbook/contract/certificates';
import type { Selectable } from 'kysely';
import type { CommunityRow, Json, Tables } from '#platform';

export type CertificateRow = Selectable<Tables['certificates']>;

declare module '#platform' {
  interface Tables {
    /** All that it prints is kept as it was on the day of issue. */
    certificates: CommunityRow &
      Omit<Certificate, 'credits'> & {
        membershipId: string;
        sourceId: string;
        issuer: string;
        credits: Json<Certificate['credits']>;
        statement: string;
        reason: string;
      };
  }
}
