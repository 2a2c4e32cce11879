import type { CategoryPlan, dues } from '@rollbook/contract/dues';
import { sumOf, toDecimal } from '@rollbook/contract/money';
import type { Input } from '@rollbook/contract/operation';
import { exportTable } from '#features/members';
import { readPage, type Reader } from '#platform';
import { planIn, plansOf } from '../plans';
import { priceOfRenewal } from '../quote';
import type { Renewer } from '../renewal';
import { selectLapsing, selectUnbilled, selectUnreminded } from './due';

const PRICED_BY = ['categoryId', 'expiresOn', 'graceEndsOn'] as const;
const SHOWN = ['memberships.id', 'name', 'memberships.number', ...PRICED_BY] as const;

/** What renewing in time costs someone, which is also what their lapsing loses. */
const priceFor = (plans: CategoryPlan[], person: Omit<Renewer, 'id' | 'graceEndsOn'>) =>
  priceOfRenewal(planIn(plans, person.categoryId), person.expiresOn);

const unremindedBills = (ctx: Reader, on: string) =>
  selectUnreminded(ctx, on).innerJoin('bills', 'bills.id', 'billedTerms.billId');

export async function rehearse(ctx: Reader, { on }: { on: string }) {
  const { fn } = ctx.db;
  const plans = await plansOf(ctx);
  async function totalOf(people: ReturnType<typeof selectLapsing>) {
    const alike = await people
      .select(['expiresOn', 'categoryId', fn.countAll<number>().as('people')])
      .groupBy(['expiresOn', 'categoryId'])
      .execute();
    const amounts = alike.map((group) => ({ amount: group.people * priceFor(plans, group) }));
    return { people: sumOf(alike, 'people'), amount: sumOf(amounts, 'amount') };
  }
  const reminded = await unremindedBills(ctx, on)
    .select([fn.countAll<number>().as('people'), fn.sum<number | null>('bills.balance').as('amount')])
    .executeTakeFirstOrThrow();
  return {
    billed: await totalOf(selectUnbilled(ctx, plans, on)),
    reminded: { ...reminded, amount: reminded.amount ?? 0 },
    lapsed: await totalOf(selectLapsing(ctx, on)),
  };
}

export async function listRehearsed(ctx: Reader, { on, step, ...page }: Input<typeof dues.rehearsed>) {
  const plans = await plansOf(ctx);
  const withCategory = <Row extends Renewer>(row: Row) => ({
    ...row,
    category: planIn(plans, row.categoryId).category,
  });
  if (step === 'reminded') {
    const people = unremindedBills(ctx, on)
      .innerJoin('memberships', 'memberships.id', 'billedTerms.membershipId')
      .select([...SHOWN, 'balance as amount']);
    return readPage(people, page, { order: ['remindOn', 'billId'], present: withCategory });
  }
  const people = step === 'billed' ? selectUnbilled(ctx, plans, on) : selectLapsing(ctx, on);
  return readPage(people.select(SHOWN), page, {
    order: ['expiresOn', 'memberships.id'],
    present: (row) => ({ ...withCategory(row), amount: priceFor(plans, row) }),
  });
}

export const exportRehearsed = exportTable('Renewals', listRehearsed, ({ community: { currency } }) => ({
  Number: ({ number }) => number,
  Name: ({ name }) => name,
  Category: ({ category }) => category,
  'Last day': ({ expiresOn }) => ({ day: expiresOn }),
  Currency: () => currency,
  Amount: ({ amount }) => ({ decimal: toDecimal(amount, currency) }),
}));
