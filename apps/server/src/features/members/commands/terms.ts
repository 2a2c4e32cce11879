import type { Reader, Tx } from '#platform';
import { lastDayOfGrace } from '../grace';
import { FOR_LIFE, NO_DAY } from '../status';
import { updateMembership } from './save-membership';

/** The earliest first. */
export const termsOf = ({ db }: Reader, membershipId: string) =>
  db
    .selectFrom('terms')
    .select(['id', 'categoryId', 'startsOn', 'endsOn', 'graceEndsOn'])
    .where('membershipId', '=', membershipId)
    .orderBy('startsOn')
    .execute();

/** The columns of a term that ends on a day or, with none, lasts for life. */
export const endingOn = (day: string | null, graceMonths?: number) => ({
  endsOn: day ?? FOR_LIFE,
  graceEndsOn: day ? lastDayOfGrace(day, graceMonths) : FOR_LIFE,
});

/** Call after any change to someone's terms: their record carries the end of the last one. */
export async function followTerms(tx: Tx, membershipId: string) {
  const { endsOn = NO_DAY, graceEndsOn = NO_DAY } = (await termsOf(tx, membershipId)).at(-1) ?? {};
  await updateMembership(tx, membershipId, { expiresOn: endsOn, graceEndsOn });
}
