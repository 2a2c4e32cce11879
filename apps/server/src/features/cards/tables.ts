import type { Scan } from '@rollbook/contract/cards';
import type { CommunityRow } from '#platform';

export type ScanRow = Pick<Scan, 'id' | 'method' | 'finding' | 'at'> & {
  scannerId: string;
  membershipId: string | null;
};

declare module '#platform' {
  interface Tables {
    scans: CommunityRow & ScanRow;
  }
}
