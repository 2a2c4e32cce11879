import type { Renewal } from '@rollbook/contract/dues';
import type { Standing } from '@rollbook/contract/members';
import { FOR_LIFE, termsOf, type MembershipRow } from '#features/members';
import { handles, openBillsOf, summarizeDebt } from '#features/payments';
import { found, notFound, prepared, unindexed, type Member, type Reader } from '#platform';
import { BILLED_DAYS_AHEAD } from './calendar';
import { planOf } from './plans';
import { quote } from './quote';

export const RENEWER = ['id', 'categoryId', 'expiresOn', 'graceEndsOn'] as const;
export type Renewer = Pick<MembershipRow, (typeof RENEWER)[number]>;

const MEMBERS_RENEW_DAYS_AHEAD = 90;

export const daysUntil = ({ today }: { today: string }, day: string) =>
  (Date.parse(day) - Date.parse(today)) / 86_400_000;

const readOpenTerms = prepared((db, { membershipId }: { membershipId: string }) =>
  db
    .selectFrom('billedTerms')
    .innerJoin('bills', 'bills.id', 'billedTerms.billId')
    .select(['billId', 'startsOn', 'endsOn', 'activates', 'balance as amount'])
    .where('billedTerms.membershipId', '=', membershipId)
    .where(unindexed('cancelOn'), 'is not', null),
);

export const openTermsOf = (ctx: Reader, membershipId: string) => readOpenTerms(ctx, { membershipId });

export const awaitsPayment = async (ctx: Reader, membershipId: string) =>
  (await openTermsOf(ctx, membershipId)).some(({ activates }) => activates);

/** A short term ends soon even when it has just been paid for, so one that has not begun is not renewed. */
const isTooEarly = async (ctx: Reader, { id, expiresOn }: Renewer) =>
  daysUntil(ctx, expiresOn) > MEMBERS_RENEW_DAYS_AHEAD ||
  (await termsOf(ctx, id)).some(({ startsOn }) => startsOn > ctx.today);

/** Someone's next term: the one they are billed for, or else the one they would get by renewing today. */
export async function renewalOf(
  ctx: Reader,
  person: MembershipRow,
  by: 'member' | 'office',
): Promise<Renewal | null> {
  const [billed] = await openTermsOf(ctx, person.id);
  if (billed) return billed;
  const { stage, departure, expiresOn, categoryId } = person;
  if (stage !== 'admitted' || departure || expiresOn === FOR_LIFE) return null;
  if (by === 'member' && (await isTooEarly(ctx, person))) return null;
  const plan = await planOf(ctx, categoryId);
  return plan.price === null
    ? null
    : { ...quote(plan, 'renewal', ctx.today, person), billId: null, activates: false };
}

const readPerson = prepared((db, { id }: { id: string }) =>
  db.selectFrom('memberships').selectAll().where('id', '=', id),
);

export async function getOwnRenewal(ctx: Reader<Member>) {
  const [person] = await readPerson(ctx, { id: ctx.actor.membership.id });
  return { renewal: await renewalOf(ctx, found(person), 'member') };
}

/** Someone outside the chapters of the actor's finance duty is not there. */
export async function findPayer(ctx: Reader<Member>, id: string) {
  const [person] = await readPerson(ctx, { id });
  if (!person || !handles(ctx.actor, person)) throw notFound();
  return person;
}

/** What Home says about money. For most people that is nothing, and costs one read. */
export async function moneyNews(ctx: Reader<Member>, { id, status, expiresAt }: Standing) {
  const bills = await openBillsOf(ctx, id);
  const isNear = expiresAt ? daysUntil(ctx, expiresAt) <= BILLED_DAYS_AHEAD : status === 'expired';
  const isBilled = bills.some(({ purpose }) => purpose === 'dues');
  const renewal = isNear || isBilled ? (await getOwnRenewal(ctx)).renewal : null;
  return {
    renewal,
    debt: summarizeDebt(
      ctx,
      bills.filter((bill) => bill.id !== renewal?.billId),
    ),
  };
}
