import { dues } from '@rollbook/contract/dues';
import { designsCategories } from '#features/members';
import { either, hasDutyEverywhere, read, write } from '#platform';
import { listPlans, savePlan } from './plans';
import { termOf } from './term-dates';

const setsPlans = either(designsCategories, hasDutyEverywhere('finance'));

export const routes = [
  read(dues.plans, setsPlans, listPlans),
  write(dues.savePlan, setsPlans, savePlan),
  read(dues.preview, setsPlans, (_, { period, on, currentEnd }) => termOf(period, on, currentEnd)),
];
