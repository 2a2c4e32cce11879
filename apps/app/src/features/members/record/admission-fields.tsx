import type { Admission } from '@rollbook/contract/records';
import type { RollChoices } from '@rollbook/contract/roll';
import { Checkbox, Columns, DateField, Field, namedOptions, Select } from '@/ui';
import type { Binding } from './record-edit';

/** What an admission starts from: the first category, with its usual term. */
export const usualAdmission = ({ today, categories: [first] }: RollChoices): Admission => ({
  categoryId: first?.id ?? '',
  joinedOn: today,
  ...(first?.term ?? { startsOn: today, endsOn: '' }),
});

export function TermFields({
  startsOn,
  endsOn,
}: {
  startsOn: Binding<string>;
  endsOn: Binding<string | null>;
}) {
  const isForLife = endsOn.value === null;
  return (
    <>
      <Columns minWidth={150}>
        <DateField label="First day of the term" {...startsOn} />
        {!isForLife && <DateField label="Last day" {...endsOn} />}
      </Columns>
      <Checkbox
        label="For life"
        error={isForLife ? endsOn.error : undefined}
        value={isForLife}
        onChange={(forLife) => endsOn.onChange(forLife ? null : '')}
      />
    </>
  );
}

interface AdmissionFieldsProps {
  form: {
    field(name: `admission.${Exclude<keyof Admission, 'endsOn'>}`): Binding<string>;
    field(name: 'admission.endsOn'): Binding<string | null>;
  };
  choices: RollChoices;
  /** They keep their number and the day they first joined. */
  isReturning?: boolean;
}

export function AdmissionFields({ form, choices: { categories }, isReturning }: AdmissionFieldsProps) {
  const category = form.field('admission.categoryId');
  const term = { startsOn: form.field('admission.startsOn'), endsOn: form.field('admission.endsOn') };
  function choose(categoryId: string) {
    const usual = categories.find(({ id }) => id === categoryId)?.term;
    if (!usual) return;
    category.onChange(categoryId);
    term.startsOn.onChange(usual.startsOn);
    term.endsOn.onChange(usual.endsOn);
  }
  return (
    <>
      <Select label="Category" options={namedOptions(categories)} {...category} onChange={choose} />
      <TermFields {...term} />
      {!isReturning && (
        <Columns minWidth={150}>
          <DateField label="Member since" {...form.field('admission.joinedOn')} />
          <Field
            label="Number"
            kind="verbatim"
            optional
            placeholder="The next free one"
            {...form.field('admission.number')}
          />
        </Columns>
      )}
    </>
  );
}
