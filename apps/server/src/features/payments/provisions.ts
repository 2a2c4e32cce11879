import { currencyChanging } from '#features/communities';
import { filterCriteria, memberMoved, memberRenamed, personalData } from '#features/members';
import { invalid } from '#platform';
import { lockBooks } from './books';
import { debtorCriteria } from './debtors';

export const provisions = [
  filterCriteria.provide(debtorCriteria),

  personalData.provide({
    tables: ['bills', 'entries', 'cardRefunds'],
    async export({ db }, id) {
      const bills = db
        .selectFrom('bills')
        .where('membershipId', '=', id)
        .orderBy('issuedOn')
        .orderBy('number');
      return {
        bills: await bills
          .select(['number', 'issuedOn', 'dueOn', 'lines', 'currency', 'total', 'balance'])
          .execute(),
        payments: await bills
          .innerJoin('entries', 'entries.billId', 'bills.id')
          .select(['number as bill', 'kind', 'on', 'amount', 'method', 'reference'])
          .where('kind', '!=', 'bill')
          .execute(),
      };
    },
    erase: ({ db }, id) =>
      db.updateTable('bills').set({ payerAddress: null }).where('membershipId', '=', id).execute(),
  }),

  // An issued bill keeps its name through any change but the last: the end of the time for which names are kept.
  memberRenamed.handle(async ({ db }, { membershipId }) => {
    const person = db.selectFrom('memberships').select('name').where('id', '=', membershipId);
    const erased = await person.where('erased', '=', true).executeTakeFirst();
    if (erased)
      await db
        .updateTable('bills')
        .set({ payerName: erased.name })
        .where('membershipId', '=', membershipId)
        .execute();
  }),

  memberMoved.handle(async ({ db }, { membershipIds, chapterId }) => {
    await db.updateTable('bills').set({ chapterId }).where('membershipId', 'in', membershipIds).execute();
  }),

  currencyChanging.handle(async (tx) => {
    if ((await lockBooks(tx)).lastBill > 0)
      throw invalid({
        currency: `Bills have been issued in ${tx.community.currency}, so the books stay in it.`,
      });
  }),
];
