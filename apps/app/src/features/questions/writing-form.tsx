import type { Args } from '@rollbook/contract/operation';
import type { questions } from '@rollbook/contract/questions';
import { FilesField, useUploads } from '@/features/courses/attachments';
import { useSilence } from '@/features/moderation/use-silence';
import { useForm } from '@/platform/api';
import { Banner, Field, Form } from '@/ui';

type Writes = (typeof questions)['ask' | 'edit' | 'answer' | 'editAnswer'];

interface WritingFormProps {
  operation: Writes;
  initial: Partial<Args<Writes>>;
  label: string;
  hint?: string;
  submitLabel?: string;
  onDone: () => void;
}

export function WritingForm({
  operation,
  initial,
  submitLabel = 'Save',
  onDone,
  ...labelling
}: WritingFormProps) {
  const form = useForm(operation, { initial, onDone });
  const uploads = useUploads(form.field('files'));
  const silence = useSilence();
  if (silence) return <Banner tone="neutral" text={silence} />;
  return (
    <Form form={{ ...form, busy: form.busy || uploads.busy }} submitLabel={submitLabel}>
      <Field {...labelling} kind="multiline" {...form.field('text')} />
      <FilesField {...uploads} />
    </Form>
  );
}
