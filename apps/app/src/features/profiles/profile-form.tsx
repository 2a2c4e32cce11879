import { profiles, type OwnProfile } from '@rollbook/contract/profiles';
import { FieldInput } from '@/features/members/field-input';
import { useForm } from '@/platform/api';
import { Column, Form, RowsCard } from '@/ui';
import { VisibilityKey, VisibilityToggle } from './visibility-toggle';

export function ProfileForm({
  profile: { fields, values, visibility },
  onDone,
}: {
  profile: OwnProfile;
  onDone: () => void;
}) {
  const blanks = Object.fromEntries(fields.map(({ id }) => [id, '']));
  const form = useForm(profiles.update, {
    initial: { values: { ...blanks, ...values }, visibility },
    done: 'Your profile is saved.',
    onDone,
  });
  return (
    <Form form={form} submitLabel="Save profile">
      <VisibilityKey />
      <RowsCard>
        {fields.map((field) => (
          <Column key={field.id} gap={8} padding={16}>
            <FieldInput field={field} {...form.field(`values.${field.id}`)} />
            <VisibilityToggle label={field.label} {...form.field(`visibility.${field.id}`)} />
          </Column>
        ))}
      </RowsCard>
    </Form>
  );
}
