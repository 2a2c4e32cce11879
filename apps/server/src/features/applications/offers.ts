import { withTax } from '@rollbook/contract/money';
import { planIn, plansOf } from '#features/dues';
import { wholeList, type Reader } from '#platform';
import { categoriesWithForms } from './forms';

export async function listOffers(ctx: Reader) {
  const plans = await plansOf(ctx);
  const categories = (await categoriesWithForms(ctx)).filter(({ open }) => open);
  return wholeList(
    categories.map(({ id, name, description }) => {
      const { price, joiningFee, period, tax } = planIn(plans, id);
      const billed = (amount: number) => withTax(amount, tax).total;
      return {
        id,
        name,
        description,
        period,
        price: price && billed(price),
        joiningFee: billed(joiningFee ?? 0),
      };
    }),
  );
}
