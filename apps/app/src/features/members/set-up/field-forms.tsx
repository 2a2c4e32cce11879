import { memberFields, type FieldScope, type MemberField } from '@rollbook/contract/member-fields';
import type { Args } from '@rollbook/contract/operation';
import { useState } from 'react';
import { useForm, useWrite, type ApiForm } from '@/platform/api';
import { failedWith } from '@/platform/api/http';
import { Confirm, Form, toast } from '@/ui';
import { FieldDefinitionEditor, newKey } from '../field-definition-editor';

function Definition({ form }: { form: Pick<ApiForm<Args<typeof memberFields.update>>, 'field'> }) {
  const parts = {
    label: form.field('label'),
    kind: form.field('kind'),
    options: form.field('options'),
    hint: form.field('hint'),
    required: form.field('required'),
  };
  return <FieldDefinitionEditor noun="Name" parts={parts} />;
}

export function NewFieldForm({ scope, close }: { scope: FieldScope; close: () => void }) {
  const form = useForm(memberFields.create, { initial: { scope, kind: 'text' }, onDone: close });
  function submit() {
    // Given late, since a draft is found again by the form's starting values.
    if (!form.values.id) form.field('id').onChange(newKey());
    form.submit();
  }
  return (
    <Form form={{ ...form, submit }} submitLabel="Add field">
      <Definition form={form} />
    </Form>
  );
}

export function EditFieldForm({ field, close }: { field: MemberField; close: () => void }) {
  const form = useForm(memberFields.update, { initial: field, onDone: close });
  const [question, setQuestion] = useState<{ text: string; values?: 'delete' }>();
  const { run: remove, ...removing } = useWrite(memberFields.remove, {
    done: `${field.label} is deleted.`,
    onDone: close,
    onError: (error) =>
      failedWith(error, 'conflict')
        ? setQuestion({
            text: `${error.message} You can keep the field, or delete it with all that it holds. That cannot be undone.`,
            values: 'delete',
          })
        : toast(error.message, 'bad'),
  });
  const ask = () => setQuestion({ text: 'If it is filled in for anyone, you are asked again first.' });
  return (
    <Form
      form={form}
      submitLabel="Save"
      secondary={{ kind: 'danger', label: 'Delete field', ...removing, onPress: ask }}
    >
      <Definition form={form} />
      {question && (
        <Confirm
          dangerous
          title={`Delete ${field.label}?`}
          text={question.text}
          label={question.values ? 'Delete with its values' : 'Delete field'}
          onConfirm={() => remove({ id: field.id, values: question.values })}
          onClose={() => setQuestion(undefined)}
        />
      )}
    </Form>
  );
}
