import type { Finding, Scan } from '@rollbook/contract/cards';
import type { Standing } from '@rollbook/contract/members';
import type { ScanRow } from './tables';

export const VERDICTS: Record<Finding, Pick<Scan, 'result' | 'message'>> = {
  active: { result: 'green', message: 'Valid member' },
  old_code: { result: 'amber', message: 'Old code: check the photo' },
  expired: { result: 'amber', message: 'Membership expired' },
  suspended: { result: 'red', message: 'Membership suspended' },
  applicant: { result: 'red', message: 'Not a member yet' },
  guest: { result: 'red', message: 'Not a member' },
  unknown_code: { result: 'red', message: 'Not one of our cards' },
  unknown_number: { result: 'red', message: 'Unknown number' },
  unknown_in_chapter: { result: 'red', message: 'Unknown number in your chapter' },
};

export const presentScan = (row: ScanRow, people: Standing[]): Scan => ({
  id: row.id,
  finding: row.finding,
  method: row.method,
  at: row.at,
  member: people.find(({ id }) => id === row.membershipId) ?? null,
  scannedBy: people.find(({ id }) => id === row.scannerId)?.name ?? '',
  ...VERDICTS[row.finding],
});
