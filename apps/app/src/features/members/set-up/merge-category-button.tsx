import { categories } from '@rollbook/contract/categories';
import { members } from '@rollbook/contract/members';
import type { Named } from '@rollbook/contract/schemas';
import { useForm, useRead } from '@/platform/api';
import { Form, namedOptions, Select, SheetButton, Text } from '@/ui';

interface MergeProps {
  category: Named;
  onStarted: () => unknown;
}

/** The way to be rid of a category that is in use. */
export function MergeCategoryButton({ category, onStarted }: MergeProps) {
  const others = useRead(members.categories, {}).data?.items.filter(({ id }) => id !== category.id);
  if (!others?.length) return null;
  return (
    <SheetButton label="Merge into another" title={`Merge ${category.name} into another category`}>
      {(close) => (
        <MergeForm
          category={category}
          others={others}
          onStarted={() => {
            close();
            return onStarted();
          }}
        />
      )}
    </SheetButton>
  );
}

function MergeForm({ category: { id, name }, others, onStarted }: MergeProps & { others: Named[] }) {
  const form = useForm(categories.merge, {
    initial: { id },
    keepDraft: false,
    refreshes: [],
    onDone: onStarted,
  });
  return (
    <Form form={form} submitLabel="Merge and delete" submitKind="solidDanger">
      <Text>{`Its members, their past and present terms, and its applications all move. Terms keep their dates. ${name} is then deleted, which cannot be undone.`}</Text>
      <Select label="Move them to" options={namedOptions(others)} {...form.field('intoId')} />
    </Form>
  );
}
