import { applications, type OwnApplication } from '@rollbook/contract/applications';
import type { FieldDefinition } from '@rollbook/contract/fields';
import type { Args } from '@rollbook/contract/operation';
import { FieldInput } from '@/features/members/field-input';
import { useForm, type ApiForm } from '@/platform/api';
import { Field, Form } from '@/ui';

interface DetailsFormProps {
  details: OwnApplication['details'];
  submitLabel: string;
  onDone?: () => void;
}

export function DetailsForm({ details, submitLabel, onDone }: DetailsFormProps) {
  const form = useForm(applications.saveDetails, { initial: details, onDone });
  return (
    <Form form={form} submitLabel={submitLabel}>
      <Field label="Full name" kind="name" hint="As it should stand on your card." {...form.field('name')} />
      <Field label="Phone" kind="phone" optional {...form.field('phone')} />
      <Field
        label="Postal address"
        kind="multiline"
        autoComplete="street-address"
        optional
        hint="Only the office sees your phone number and address."
        {...form.field('address')}
      />
    </Form>
  );
}

interface QuestionsProps {
  questions: FieldDefinition[];
  form: ApiForm<Args<typeof applications.saveAnswers>>;
}

export function Questions({ questions, form }: QuestionsProps) {
  return questions.map((question) => (
    <FieldInput key={question.id} field={question} {...form.field(`answers.${question.id}`)} />
  ));
}
