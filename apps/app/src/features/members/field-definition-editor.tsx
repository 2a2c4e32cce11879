import { hasOptions, type FieldDefinition, type FieldKind } from '@rollbook/contract/fields';
import { randomId } from '@/platform/random-id';
import { Field, labelledOptions, Select, Switch, type ControlProps } from '@/ui';

export const FIELD_KINDS: Record<FieldKind, { label: string }> = {
  text: { label: 'Text' },
  longText: { label: 'Long text' },
  number: { label: 'Number' },
  date: { label: 'Date' },
  choice: { label: 'One choice' },
  choices: { label: 'Several choices' },
  yesNo: { label: 'Yes or no' },
};

export const newKey = () => `k${randomId().slice(0, 12)}`;

export const newField = (): FieldDefinition => ({
  id: newKey(),
  label: '',
  hint: '',
  kind: 'text',
  required: true,
  options: [],
});

type Binding<Name extends keyof FieldDefinition> = Omit<ControlProps<FieldDefinition[Name]>, 'label'>;

interface EditorProps {
  /** What the field's label is called here, such as "Question". */
  noun: string;
  /** `form.field(…)` for each part of the definition. */
  parts: { [Name in Exclude<keyof FieldDefinition, 'id'>]: Binding<Name> };
}

/** The controls that define a field. They stand inside a `Form`. */
export function FieldDefinitionEditor({
  noun,
  parts: { label, kind, options, hint, required },
}: EditorProps) {
  return (
    <>
      <Field label={noun} autoFocus {...label} />
      <Select label="Kind of answer" options={labelledOptions(FIELD_KINDS)} {...kind} />
      {kind.value && hasOptions(kind.value) && (
        <Field
          label="Options"
          kind="multiline"
          hint="One on each line."
          error={options.error}
          value={options.value?.join('\n')}
          onChange={(lines) => options.onChange(lines.split('\n'))}
        />
      )}
      <Field label="Help text" optional {...hint} />
      <Switch label="Required" {...required} />
    </>
  );
}
