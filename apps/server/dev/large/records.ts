import type { FieldValues } from '@rollbook/contract/fields';
import { MemberField } from '@rollbook/contract/member-fields';
import { createField, valueRowsOf } from '#features/members';
import type { Context } from '#platform';
import { insertRows } from './insert-rows';
import type { Random } from './random';

const DISCIPLINES = ['Design', 'Construction', 'Inspection', 'Research', 'Heritage'];
const PAYERS = [
  'Northspan Consulting',
  'County Highways',
  'Keystone & Pier',
  'Río Puentes',
  'Harbour Authority',
];

const FIELDS = [
  { id: 'licence', label: 'Licence number', kind: 'text' },
  { id: 'payer', label: 'Dues paid by', kind: 'text' },
  { id: 'qualified', label: 'Qualified on', kind: 'date' },
  { id: 'registered', label: 'Registered for', kind: 'choices', options: DISCIPLINES },
  { id: 'insured', label: 'Indemnity insurance', kind: 'yesNo' },
].map((field) => MemberField.parse({ ...field, scope: 'record' }));

/** Five record fields, filled in for most people. */
export async function generateRecordValues({
  ctx,
  random,
  people,
}: {
  ctx: Context;
  random: Random;
  people: { id: string }[];
}) {
  for (const field of FIELDS) await ctx.transaction((tx) => createField(tx, field));
  const rows = people.flatMap(({ id }, index) => {
    const values: FieldValues = {
      licence: random.chance(0.95) ? `CE-${104_000 + index * 7}` : undefined,
      payer: random.chance(0.4) ? random.popular(PAYERS) : undefined,
      qualified: `${1980 + random.below(35)}-0${1 + random.below(9)}-${10 + random.below(19)}`,
      registered: [...new Set([random.popular(DISCIPLINES), random.popular(DISCIPLINES)])],
      insured: random.chance(0.9),
    };
    return FIELDS.flatMap((field) => valueRowsOf(id, field, values[field.id]));
  });
  await insertRows(ctx, 'recordValues', rows);
}
