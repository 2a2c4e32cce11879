import { newId, slot, type Reader, type Tx } from '#platform';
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

export interface Term {
  id?: string;
  categoryId: string;
  startsOn: string;
  /** Null for life. */
  endsOn: string | null;
}

export const monthsOfGrace = slot<(ctx: Reader, categoryId: string) => Promise<number>>('monthsOfGrace');

/** The columns of a term that ends on a day or, with none, lasts for life. */
export const endingOn = async (ctx: Reader, categoryId: string, day: string | null) => ({
  endsOn: day ?? FOR_LIFE,
  graceEndsOn: day ? lastDayOfGrace(day, await ctx.provided(monthsOfGrace)[0]?.(ctx, categoryId)) : FOR_LIFE,
});

export async function addTerm(
  tx: Tx,
  membershipId: string,
  { id = newId(), categoryId, startsOn, endsOn }: Term,
) {
  await tx.db
    .insertInto('terms')
    .values({ id, membershipId, categoryId, startsOn, ...(await endingOn(tx, categoryId, endsOn)) })
    .execute();
  await followTerms(tx, membershipId);
}

export async function removeTerm(tx: Tx, membershipId: string, id: string) {
  await tx.db.deleteFrom('terms').where('id', '=', id).execute();
  await followTerms(tx, membershipId);
}

/** Call after any change to someone's terms: their record carries the end of the last one. */
export async function followTerms(tx: Tx, membershipId: string) {
  const { endsOn = NO_DAY, graceEndsOn = NO_DAY } = (await termsOf(tx, membershipId)).at(-1) ?? {};
  await updateMembership(tx, membershipId, { expiresOn: endsOn, graceEndsOn });
}
