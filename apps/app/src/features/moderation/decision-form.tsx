import { moderation, type Report } from '@rollbook/contract/moderation';
import { useForm } from '@/platform/api';
import { Field, Form, formatCount, Select } from '@/ui';

const MUTE_DAYS = [1, 3, 7, 30, 90, 365].map((days) => ({
  value: String(days),
  label: `For ${formatCount(days, 'day')}`,
}));
const NO_MUTE = { value: '0', label: 'No' };

export function DecisionForm({
  report,
  action,
  close,
}: {
  report: Report;
  action: 'Dismiss' | 'Remove' | 'Mute';
  close: () => void;
}) {
  const form = useForm(moderation.decide, {
    initial: { id: report.id, remove: action === 'Remove', muteDays: action === 'Mute' ? 7 : 0 },
    done: 'The report is decided.',
    onDone: close,
  });
  const days = form.field('muteDays');
  const isTold = action !== 'Dismiss';
  return (
    <Form
      form={form}
      submitLabel={action}
      submitKind={isTold ? 'solidDanger' : 'primary'}
      secondary={{ label: 'Cancel', onPress: close }}
    >
      <Field
        label="Reason"
        kind="multiline"
        autoFocus
        hint={
          isTold ? `It is logged, and ${report.author.name} is told it.` : 'It is logged. Nobody is told.'
        }
        {...form.field('reason')}
      />
      {isTold && (
        <Select
          label={action === 'Mute' ? 'Mute' : 'Mute as well'}
          hint="Someone who is muted can read, but cannot post, comment or chat."
          options={action === 'Mute' ? MUTE_DAYS : [NO_MUTE, ...MUTE_DAYS]}
          value={String(days.value)}
          onChange={(chosen) => days.onChange(Number(chosen))}
        />
      )}
    </Form>
  );
}
