import { checkValues } from '@rollbook/contract/fields';
import {
  FIELD_TESTS,
  readConditions,
  type FieldTest,
  type MemberField,
} from '@rollbook/contract/member-fields';
import { expressionBuilder, sql } from 'kysely';
import { invalid, match, type Reader, type Tables } from '#platform';
import { fieldsOf } from '../fields/definitions';
import { keyOf } from '../fields/keys';
import { recordField } from './catalogue';
import type { FilterCriterion } from './criteria';

const OPERATORS = { is: '=', from: '>=', to: '<=' } as const;

/** A condition that cannot be judged is refused, since leaving it out would select more people than was meant. */
export async function fieldCriteria(ctx: Reader, written: string | string[]): Promise<FilterCriterion[]> {
  const fields = await fieldsOf(ctx, 'record');
  return readConditions(written).map(({ fieldId, test, value }) => {
    const field = fields.find(({ id }) => id === fieldId);
    if (!field || !FIELD_TESTS[field.kind].some((allowed) => allowed === test))
      throw invalid({
        fields: 'This filter asks about a field that was deleted or changed. Remove that part.',
      });

    const eb = expressionBuilder<Tables, 'memberships'>();
    const { keyPasses, matching } = testOf(field, test, value);
    const candidates = ctx.db
      .selectFrom('recordValues')
      .select('membershipId as id')
      .where('field', '=', field.id)
      .where(keyPasses);
    const condition = eb.exists(candidates.where('membershipId', '=', eb.ref('memberships.id')));
    return test === 'filled' && !isYes(value)
      ? { condition: eb.not(condition), matching: match.not(matching) }
      : { condition, matching, candidates, looksUp: true, isExact: test !== 'filled' };
  });
}

function testOf(field: MemberField, test: FieldTest, typed: string) {
  const eb = expressionBuilder<Tables, 'recordValues'>();
  const name = recordField(field.id);
  if (test === 'filled') return { keyPasses: eb.lit(true), matching: match.between(name) };
  const key = keyOf(field.kind, valueTyped(field, typed));
  if (test === 'contains') {
    const pattern = sql<string>`${`%${key.replace(/[!%_]/g, '!$&')}%`} escape '!'`;
    return { keyPasses: eb('key', 'like', pattern), matching: match.contains(name, key) };
  }
  return {
    keyPasses: eb('key', OPERATORS[test], key),
    matching: match.between(name, test === 'to' ? undefined : key, test === 'from' ? undefined : key),
  };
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
