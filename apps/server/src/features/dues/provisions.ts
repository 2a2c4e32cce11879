import { currencyChanging } from '#features/communities';
import { firstTerms, memberDeparted, monthsOfGrace, personalData } from '#features/members';
import { billCancelled, billSettled, billUnsettled } from '#features/payments';
import { invalid } from '#platform';
import { cancelBilledTerms, forgetTerm, grantTerm, withdrawTerm } from './commands/settle';
import { everyFirstTerm, planOf, plansOf } from './plans';

export const provisions = [
  firstTerms.provide(everyFirstTerm),
  monthsOfGrace.provide(async (ctx, categoryId) => (await planOf(ctx, categoryId)).graceMonths),
  personalData.provide({ tables: ['billedTerms'] }),

  billSettled.handle(grantTerm),
  billUnsettled.handle(withdrawTerm),
  billCancelled.handle(forgetTerm),
  memberDeparted.handle((tx, { membershipId }) =>
    cancelBilledTerms(tx, membershipId, 'No longer on the roll'),
  ),

  currencyChanging.handle(async (tx) => {
    if ((await plansOf(tx)).some(({ price, joiningFee }) => price || joiningFee))
      throw invalid({ currency: `Your plans have prices in ${tx.community.currency}. Empty those first.` });
  }),
];
