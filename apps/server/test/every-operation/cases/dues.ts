import { DEFAULT_PLAN, dues } from '@rollbook/contract/dues';
import { times } from '#test';
import { ON_RECORD } from '../personas';

const OFFICE = ['owner', 'finance'];
const allowed = [...OFFICE, 'membership'];
const period = { kind: 'rolling', months: 12 };
const today = ({ guild }) => ({ on: guild.context().today });

const withPrice = ({ owner, guild }) =>
  owner.call(dues.savePlan, { categoryId: guild.categoryId, price: 12_000 });

export const cases = [
  { operation: dues.plans, allowed },
  { operation: dues.savePlan, allowed, input: ({ guild }) => ({ categoryId: guild.categoryId, period }) },
  { operation: dues.preview, allowed, input: () => ({ period, on: '2027-01-10' }) },
  { operation: dues.quote, allowed, input: () => ({ plan: DEFAULT_PLAN, on: '2027-01-10' }) },

  { operation: dues.renewal, allowed: ON_RECORD },
  {
    operation: dues.renew,
    allowed: ON_RECORD,
    damages: true,
    async input(world) {
      const { categoryId, transaction } = world.guild;
      await withPrice(world);
      await transaction(({ db, today }) =>
        db
          .updateTable('memberships')
          .set({ stage: 'admitted', categoryId, expiresOn: today, graceEndsOn: today })
          .execute(),
      );
    },
  },
  { operation: dues.renewalOf, allowed: OFFICE, input: ({ member }) => ({ id: member.id }) },
  {
    operation: dues.renewFor,
    allowed: OFFICE,
    input: async (world) => ({ ...(await withPrice(world)), id: await world.guild.record() }),
  },

  { operation: dues.run, allowed: OFFICE },
  { operation: dues.switchRun, allowed: OFFICE, input: () => ({ isOn: false }) },
  { operation: dues.rehearse, allowed: OFFICE, input: today },
  { operation: dues.rehearsed, allowed: OFFICE, input: (world) => ({ ...today(world), step: 'billed' }) },
  {
    operation: dues.exportRehearsed,
    allowed: OFFICE,
    input: (world) => ({ ...today(world), step: 'billed' }),
  },
];

export const grow = ({ guild }, rows) => times(rows, () => guild.record({ endsInDays: 10 }));
