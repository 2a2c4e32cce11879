import { checkValues } from '@rollbook/contract/fields';
import {
  FIELD_TESTS,
  readConditions,
  type FieldTest,
  type MemberField,
} from '@rollbook/contract/member-fields';
import { expressionBuilder, sql } from 'kysely';
import { invalid, type Reader, type Tables } from '#platform';
import { fieldsOf } from '../fields/definitions';
import { keyOf } from '../fields/keys';
import type { Criterion } from './criteria';

const OPERATORS = { is: '=', from: '>=', to: '<=' } as const;

/** A condition that cannot be judged is refused, since leaving it out would select more people than was meant. */
export async function fieldCriteria(ctx: Reader, conditions: string | string[]): Promise<Criterion[]> {
  const fields = await fieldsOf(ctx, 'record');
  const eb = expressionBuilder<Tables, 'memberships'>();

  return readConditions(conditions).map(({ fieldId, test, value }) => {
    const field = fields.find(({ id }) => id === fieldId);
    if (!field || !FIELD_TESTS[field.kind].some((allowed) => allowed === test))
      throw invalid({
        fields: 'This filter asks about a field that was deleted or changed. Remove that part.',
      });

    let candidates = ctx.db
      .selectFrom('recordValues')
      .select('membershipId as id')
      .where('fieldId', '=', fieldId);
    if (test !== 'filled') candidates = candidates.where(keyPasses(field, test, value));
    const condition = eb.exists(candidates.where('membershipId', '=', eb.ref('memberships.id')));
    return test === 'filled' && !isYes(value)
      ? { condition: eb.not(condition) }
      : { condition, candidates, isExact: test !== 'filled' || field.kind !== 'choices' };
  });
}

function keyPasses(field: MemberField, test: Exclude<FieldTest, 'filled'>, typed: string) {
  const eb = expressionBuilder<Tables, 'recordValues'>();
  const key = keyOf(field.kind, valueTyped(field, typed));
  return test === 'contains'
    ? eb('key', 'like', sql<string>`${`%${key.replace(/[!%_]/g, '!$&')}%`} escape '!'`)
    : eb('key', OPERATORS[test], key);
}

function valueTyped(field: MemberField, typed: string) {
  if (field.kind === 'yesNo') return isYes(typed);
  if (field.kind !== 'number' && field.kind !== 'date') return typed;
  const { values, problems } = checkValues([{ ...field, required: true }], { [field.id]: typed });
  if (problems[0]) throw invalid({ fields: `${field.label}: ${problems[0][1]}` });
  return values[field.id] as string | number;
}

function isYes(typed: string) {
  if (typed !== 'yes' && typed !== 'no') throw invalid({ fields: 'Give yes or no.' });
  return typed === 'yes';
}
