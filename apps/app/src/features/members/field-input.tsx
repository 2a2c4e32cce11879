import type { FieldValue, FormattedField } from '@rollbook/contract/fields';
import { CalendarDate } from '@rollbook/contract/schemas';
import { CheckboxGroup, DateField, Field, RadioGroup, Select, type ControlProps } from '@/ui';

const MAX_OPTIONS_IN_VIEW = 5;
const NO_ANSWER = { label: 'No answer', value: '' };

const toOptions = (labels: string[]) => labels.map((label) => ({ label, value: label }));

type FieldInputProps = Omit<ControlProps<FieldValue>, 'label'> & { field: FormattedField };

/** The control for a field that a community defined. */
export function FieldInput({ field, value, ...control }: FieldInputProps) {
  const props = { label: field.label, hint: field.hint, optional: !field.required, ...control };
  const text = String(value ?? '');
  // A radio button cannot be unticked, so an optional field needs an option for that.
  const oneOf = (labels: string[]) => [...toOptions(labels), ...(field.required ? [] : [NO_ANSWER])];
  switch (field.kind) {
    case 'text':
      return <Field {...props} kind={field.format} value={text} />;
    case 'longText':
      return <Field {...props} kind="multiline" value={text} />;
    case 'number':
      return <Field {...props} kind="decimal" value={text} />;
    case 'date':
      return <DateField {...props} value={CalendarDate.safeParse(value).data} />;
    case 'choice': {
      const Choice = field.options.length > MAX_OPTIONS_IN_VIEW ? Select : RadioGroup;
      return <Choice {...props} options={oneOf(field.options)} value={text} />;
    }
    case 'choices':
      return (
        <CheckboxGroup
          {...props}
          options={toOptions(field.options)}
          value={field.options.filter((option) => Array.isArray(value) && value.includes(option))}
        />
      );
    case 'yesNo':
      return (
        <RadioGroup
          {...props}
          options={oneOf(['Yes', 'No'])}
          value={typeof value === 'boolean' ? (value ? 'Yes' : 'No') : ''}
          onChange={(answer) => props.onChange(answer && answer === 'Yes')}
        />
      );
  }
}
