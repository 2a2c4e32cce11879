import { checkValues } from '@rollbook/contract/fields';
import {
  FIELD_TESTS,
  readConditions,
  type FieldTest,
  type MemberField,
} from '@rollbook/contract/member-fields';
import { expressionBuilder, sql } from 'kysely';
import { invalid, rowLimit, type Reader, type Tables } from '#platform';
import { fieldsOf } from '../fields/definitions';
import { keyOf } from '../fields/keys';
import { settledIfFew, type Criterion, type WithCandidates } from './criteria';

const FEW_AMONG_SEVERAL = 5000;
const OPERATORS = { is: '=', from: '>=', to: '<=' } as const;

type Condition = ReturnType<typeof readConditions>[number];

/** A condition that cannot be judged is refused, since leaving it out would select more people than was meant. */
export async function fieldCriteria(ctx: Reader, written: string | string[]): Promise<Criterion[]> {
  const fields = await fieldsOf(ctx, 'record');
  const conditions = readConditions(written);
  const criteria = [];
  for (const condition of conditions) {
    const { fieldId, test, value } = condition;
    const field = fields.find(({ id }) => id === fieldId);
    if (!field || !FIELD_TESTS[field.kind].some((allowed) => allowed === test))
      throw invalid({
        fields: 'This filter asks about a field that was deleted or changed. Remove that part.',
      });

    // The bounds on one field make one range of the index.
    const together = isBound(condition)
      ? conditions.filter((other) => other.fieldId === fieldId && isBound(other))
      : [condition];
    if (together[0] !== condition) continue;
    const holds = holdsValue(ctx, field, together);
    if (test === 'filled' && !isYes(value)) criteria.push(await settledIfFew(ctx, opposite(ctx, holds)));
    else criteria.push(test === 'contains' ? await settledIfFew(ctx, holds) : holds);
  }
  // Several conditions may leave so few that a walk would cover the whole roll before a page is full.
  return criteria.length > 1
    ? criteria.map((criterion) => ({ ...criterion, fewIs: FEW_AMONG_SEVERAL }))
    : criteria;
}

const isBound = ({ test }: Condition) => test === 'from' || test === 'to';

function holdsValue({ db }: Reader, field: MemberField, conditions: Condition[]): WithCandidates {
  const eb = expressionBuilder<Tables, 'memberships'>();
  const tests = conditions.flatMap(({ test, value }) =>
    test === 'filled' ? [] : keyPasses(field, test, value),
  );
  const candidates = db
    .selectFrom('recordValues')
    .select('membershipId as id')
    .where('field', '=', field.id)
    .where(eb.and(tests));
  return {
    candidates,
    condition: eb.exists(candidates.where('membershipId', '=', eb.ref('memberships.id'))),
    looksUp: true,
    isExact: tests.length > 0 || field.kind !== 'choices',
  };
}

/** The order, which the limit keeps in force, lets the planner merge two indexes instead of looking everyone up. */
function opposite({ db }: Reader, { condition, candidates }: WithCandidates): WithCandidates {
  const others = db
    .selectFrom('memberships')
    .select('id')
    .except(candidates)
    .orderBy('id')
    .limit(rowLimit(2 ** 31));
  return {
    candidates: db.selectFrom(others.as('others')).select('id'),
    condition: expressionBuilder<Tables>().not(condition),
    looksUp: true,
    isExact: true,
  };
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
