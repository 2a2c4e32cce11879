import { dues } from '@rollbook/contract/dues';
import { designsCategories } from '#features/members';
import { getBill, handlesBills, keepsTheBooks } from '#features/payments';
import { either, onRecord, read, wholeList, write } from '#platform';
import { renew } from './commands/renew';
import { plansOf, savePlan } from './plans';
import { quote } from './quote';
import { findPayer, getOwnRenewal, renewalOf } from './renewal';
import { exportRehearsed, listRehearsed, rehearse } from './run/rehearsal';
import { getRun, switchRun } from './run/run';
import { termOf } from './term-dates';

const setsPlans = either(designsCategories, keepsTheBooks);

export const routes = [
  read(dues.plans, setsPlans, async (ctx) => wholeList(await plansOf(ctx))),
  write(dues.savePlan, setsPlans, savePlan),
  read(dues.preview, setsPlans, (_, { period, on, currentEnd }) => termOf(period, on, currentEnd)),
  read(dues.quote, setsPlans, (_, { plan, on }) => quote(plan, 'joining', on)),

  read(dues.renewal, onRecord, getOwnRenewal),
  write(dues.renew, onRecord, {
    run: (tx) => renew(tx, tx.actor.membership.id, 'member'),
    reply: async (ctx, { billId }) => ({
      billId,
      payUrl: billId && (await getBill(ctx, { id: billId })).payUrl,
    }),
  }),
  read(dues.renewalOf, handlesBills, async (ctx, { id }) => ({
    renewal: await renewalOf(ctx, await findPayer(ctx, id), 'office'),
  })),
  write(dues.renewFor, handlesBills, async (tx, { id }) => renew(tx, (await findPayer(tx, id)).id, 'office')),

  read(dues.run, keepsTheBooks, getRun),
  write(dues.switchRun, keepsTheBooks, switchRun),
  read(dues.rehearse, keepsTheBooks, rehearse),
  read(dues.rehearsed, keepsTheBooks, listRehearsed),
  read(dues.exportRehearsed, keepsTheBooks, exportRehearsed),
];
