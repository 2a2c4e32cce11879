import {
  checkValues,
  valueInWords,
  type FieldDefinition,
  type FieldKind,
  type FieldValue,
} from '@rollbook/contract/fields';
import { FIELD_TESTS, type FieldTest, type readConditions } from '@rollbook/contract/member-fields';
import { useState } from 'react';
import { Form, formatDay, Select } from '@/ui';
import { FieldInput } from '../field-input';

/** Asked about like a field, although it is none. No field can have its id. */
const EXPIRY: FieldDefinition = {
  id: '_expiry',
  label: 'Expiry date',
  kind: 'date',
  hint: '',
  required: true,
  options: [],
};

const BLANKNESS = { 'filled:yes': 'is filled in', 'filled:no': 'is empty' };
type Test = Exclude<FieldTest, 'filled'> | keyof typeof BLANKNESS;

function wordsFor(test: Test, kind: FieldKind) {
  return {
    ...BLANKNESS,
    is: kind === 'choices' ? 'includes' : 'is',
    contains: 'contains',
    from: kind === 'date' ? 'is on or after' : 'is at least',
    to: kind === 'date' ? 'is on or before' : 'is at most',
  }[test];
}

const testsOf = (field: FieldDefinition): Test[] =>
  field === EXPIRY
    ? ['from', 'to']
    : FIELD_TESTS[field.kind].flatMap((test) => (test === 'filled' ? ['filled:yes', 'filled:no'] : test));

export function describeCondition(
  { fieldId, test, value }: ReturnType<typeof readConditions>[number],
  fields: FieldDefinition[],
) {
  const field = fields.find(({ id }) => id === fieldId);
  if (!field) return 'A deleted field';
  if (test === 'filled') return `${field.label} ${BLANKNESS[value === 'yes' ? 'filled:yes' : 'filled:no']}`;
  return `${field.label} ${wordsFor(test, field.kind)} ${valueInWords(field, { [fieldId]: value }, formatDay)}`;
}

interface ConditionFormProps {
  fields: FieldDefinition[];
  onAdd: (asked: { condition?: string; expiresFrom?: string; expiresTo?: string }) => void;
}

export function ConditionForm({ fields, onAdd }: ConditionFormProps) {
  const subjects = [...fields, EXPIRY];
  const [draft, setDraft] = useState<{ id?: string; test?: Test; value?: FieldValue; error?: string }>({
    id: subjects[0]?.id,
  });
  const field = subjects.find(({ id }) => id === draft.id) ?? EXPIRY;
  const test = draft.test ?? testsOf(field)[0] ?? 'is';
  const asked = {
    ...field,
    label: 'Value',
    hint: '',
    required: true,
    kind: field.kind === 'choices' ? 'choice' : field.kind,
  } as const;
  const needsValue = !(test in BLANKNESS);

  function submit() {
    if (!needsValue) return onAdd({ condition: `${field.id}:${test}` });
    const [problem] = checkValues([asked], { [field.id]: draft.value }).problems;
    if (problem) return setDraft({ ...draft, error: problem[1] });
    const value =
      typeof draft.value === 'boolean' ? (draft.value ? 'yes' : 'no') : String(draft.value).trim();
    if (field === EXPIRY) onAdd(test === 'from' ? { expiresFrom: value } : { expiresTo: value });
    else onAdd({ condition: `${field.id}:${test}:${value}` });
  }

  return (
    <Form
      form={{ submit, busy: false, error: undefined, disabledBecause: undefined, claimFocus: () => false }}
      submitLabel="Add filter"
    >
      <Select
        label="Field"
        options={subjects.map(({ id, label }) => ({ value: id, label }))}
        value={field.id}
        onChange={(id) => setDraft({ id })}
      />
      <Select
        label="Condition"
        options={testsOf(field).map((value) => ({ value, label: wordsFor(value, field.kind) }))}
        value={test}
        onChange={(next) => setDraft({ ...draft, test: next })}
      />
      {needsValue && (
        <FieldInput
          field={asked}
          value={draft.value}
          error={draft.error}
          onChange={(value) => setDraft({ ...draft, value, error: undefined })}
        />
      )}
    </Form>
  );
}
