import type { MemberFilter } from '@rollbook/contract/members';
import { expressionBuilder } from 'kysely';
import { criterion } from '#features/members';
import { unindexed, type Reader } from '#platform';

/** Who owes money is read from the bills when it is asked, so raising or paying one does no work for it. */
export function debtorCriteria({ db, today }: Reader, { owes }: MemberFilter) {
  if (!owes) return [];
  const payers = db
    .selectFrom('bills')
    .select('bills.membershipId as id')
    .$if(owes === 'overdue', (bills) => bills.where('dueOn', '<', today));
  const ownBills = payers
    .whereRef('bills.membershipId', '=', db.dynamic.ref('memberships.id'))
    .where(unindexed('bills.state'), '=', 'open');
  return [
    {
      ...criterion.isAmong(payers.where('bills.state', '=', 'open').distinct()),
      condition: expressionBuilder().exists(ownBills),
      looksUp: true,
    },
  ];
}
