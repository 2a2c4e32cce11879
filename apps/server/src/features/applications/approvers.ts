import type { ApproverRole } from '@rollbook/contract/applications';
import type { Reader } from '#platform';

/** The ids of those who can sign in and decide a step of this role today, for an applicant of this chapter. */
export async function approversOf(
  { db, today }: Reader,
  role: ApproverRole,
  chapterId: string | null = null,
) {
  const keepersOfTheRoll = db
    .selectFrom('duties')
    .select('membershipId')
    .where('duty', 'in', ['owner', 'membership'])
    .where((eb) => eb('endsOn', 'is', null).or('endsOn', '>=', today))
    .where((eb) => eb('duties.chapterId', 'is', null).or('duties.chapterId', '=', chapterId));
  const approvers = await db
    .selectFrom('memberships')
    .select('id')
    .where('role', '=', role)
    .where('suspended', '=', false)
    .where('userId', 'is not', null)
    .$if(role === 'staff', (staff) => staff.where('id', 'in', keepersOfTheRoll))
    .execute();
  return approvers.map(({ id }) => id);
}
