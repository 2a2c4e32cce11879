import type { ApproverRole } from '@rollbook/contract/applications';
import { holdersOf } from '#features/members';
import type { Reader } from '#platform';

/** The ids of those who can sign in and decide a step of this role today, for an applicant of this chapter. */
export async function approversOf(ctx: Reader, role: ApproverRole, chapterId: string | null = null) {
  if (role === 'staff') return holdersOf(ctx, 'membership', chapterId);
  const faculty = await ctx.db
    .selectFrom('memberships')
    .select('id')
    .where('role', '=', role)
    .where('suspended', '=', false)
    .where('userId', 'is not', null)
    .execute();
  return faculty.map(({ id }) => id);
}
