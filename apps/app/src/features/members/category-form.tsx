import { categories } from '@rollbook/contract/categories';
import type { Args } from '@rollbook/contract/operation';
import { router } from 'expo-router';
import { useForm } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { Field, Form, Switch, type ControlProps, type FormState } from '@/ui';

export function NewCategoryForm({ close }: { close: () => void }) {
  const { path } = useCommunity();
  const form = useForm(categories.create, {
    initial: {},
    onDone({ id }) {
      close();
      router.push(path('admin', 'categories', id));
    },
  });
  return <CategoryForm form={form} submitLabel="Add category" />;
}

export function EditCategoryForm({
  category,
  close,
}: {
  category: Args<typeof categories.update>;
  close: () => void;
}) {
  const form = useForm(categories.update, { initial: category, onDone: close });
  return <CategoryForm form={form} submitLabel="Save" />;
}

interface CategoryFormProps {
  form: FormState & { field: (name: 'name' | 'description') => Omit<ControlProps<string>, 'label'> } & {
    field: (name: 'forOrganizations') => Omit<ControlProps<boolean>, 'label'>;
  };
  submitLabel: string;
}

function CategoryForm({ form, submitLabel }: CategoryFormProps) {
  return (
    <Form form={form} submitLabel={submitLabel}>
      <Field label="Name" autoFocus {...form.field('name')} />
      <Field
        label="Description"
        kind="multiline"
        optional
        hint="Who it is for. Applicants read this when they choose."
        {...form.field('description')}
      />
      <Switch
        label="For organizations"
        hint="Its members have a logo, a website and a contact person, and go by the organization's name."
        {...form.field('forOrganizations')}
      />
    </Form>
  );
}
