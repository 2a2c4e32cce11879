import { spellHours } from '@rollbook/contract/credits';
import { valueInWords } from '@rollbook/contract/fields';
import type { Change } from '@rollbook/contract/members';
import { changeOf, FOR_LIFE, spellDay, statusOn } from '#features/members';
import { spellMoney } from '#features/payments';
import type { Known } from '../records';
import type { Surroundings } from '../surroundings';
import { NOBODY, type Plan } from './plan';

const TEXTS = {
  name: 'Name',
  email: 'E-mail',
  phone: 'Phone',
  address: 'Address',
  number: 'Number',
  category: 'Category',
  chapter: 'Chapter',
};

const spell = (day: string) => (day === FOR_LIFE ? 'Never' : day && spellDay(day));

/** The word for someone's standing that an export writes, and that an import reads back. */
export function statusWordOf(today: string, person: Parameters<typeof statusOn>[1]) {
  if (person.departure === 'died') return 'deceased';
  return person.departure && !person.suspended && person.stage !== 'applicant'
    ? 'resigned'
    : statusOn(today, person);
}

/** What a plan changes from what, in words. */
export function changesOf(
  plan: Plan,
  known: Known,
  around: Pick<Surroundings, 'today' | 'fields' | 'currency' | 'creditKinds'>,
): Change[] {
  const after = { ...known, ...plan.details, expiresOn: plan.expiresOn };
  const earlier = plan.terms.filter(({ endsOn }) => endsOn !== plan.expiresOn);
  return [
    ...(Object.keys(TEXTS) as (keyof typeof TEXTS)[]).flatMap((key) =>
      changeOf(TEXTS[key], known[key], after[key]),
    ),
    ...changeOf(
      'Status',
      known === NOBODY ? null : statusWordOf(around.today, known),
      statusWordOf(around.today, after),
    ),
    ...(plan.details.joinedOn ? changeOf('Joined', spell(known.joinedOn), spell(after.joinedOn)) : []),
    ...(plan.terms.length > 0 ? changeOf('Expires', spell(known.expiresOn), spell(after.expiresOn)) : []),
    ...earlier.flatMap(({ startsOn, endsOn }) =>
      changeOf('Past term', null, `${spell(startsOn)} to ${spell(endsOn)}`),
    ),
    ...around.fields
      .filter(({ id }) => Object.hasOwn(plan.values, id))
      .flatMap((field) =>
        changeOf(
          field.label,
          valueInWords(field, known.values, spellDay),
          valueInWords(field, plan.values, spellDay),
        ),
      ),
    ...changeOf('Opted out', null, plan.optsOut ? 'Yes' : null),
    ...changeOf('Notes', null, plan.notes.length > 0 ? `${plan.notes.length} added` : null),
    ...plan.credits.flatMap(({ kindId, hours }) =>
      changeOf(
        around.creditKinds.find(({ id }) => id === kindId)?.name ?? 'Credits',
        null,
        spellHours(hours),
      ),
    ),
    ...changeOf('Owes', null, plan.balance > 0 ? spellMoney(plan.balance, around) : null),
  ];
}
