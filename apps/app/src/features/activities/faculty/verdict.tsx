import { evaluation, type LogEntry } from '@rollbook/contract/activities';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { useForm, useWrite } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { Button, Field, Form, goBack, IntegerField, RadioGroup, SheetButton } from '@/ui';

const VERDICTS = [
  { value: 'passed', label: 'Pass' },
  { value: 'revise', label: 'Send back to revise' },
] as const;

export function VerdictForm({ id, maxScore }: { id: string; maxScore: number }) {
  const queue = useCommunity().path('admin', 'evaluation');
  const form = useForm(evaluation.evaluate, {
    initial: { id },
    done: 'The learner has been told.',
    onDone: ({ nextId }) => (nextId ? router.replace(`${queue}/${nextId}`) : goBack(queue)),
  });
  const score = form.field('score');
  return (
    <Form form={form} submitLabel="Save and go to the next" stacked>
      <IntegerField
        label={`Score out of ${maxScore}`}
        optional
        {...score}
        onChange={(value) => score.onChange(Number.isNaN(value) ? null : value)}
      />
      <Field label="Feedback" kind="multiline" {...form.field('feedback')} />
      <RadioGroup label="Result" options={VERDICTS} {...form.field('status')} />
    </Form>
  );
}

export function EntryReview({ id, entry: { id: entryId, review } }: { id: string; entry: LogEntry }) {
  const { run, ...state } = useWrite(evaluation.reviewEntry, { refreshes: [evaluation.get] });
  if (review === 'signed')
    return <Button kind="quiet" label="Undo" {...state} onPress={() => run({ id, entryId, review: null })} />;
  return (
    <>
      <Button
        label="Sign off"
        icon={Check}
        {...state}
        onPress={() => run({ id, entryId, review: 'signed' })}
      />
      <SheetButton kind="quiet" label="Query" title="Query this entry">
        {(close) => <QueryForm {...{ id, entryId, close }} />}
      </SheetButton>
    </>
  );
}

function QueryForm({ close, ...which }: { id: string; entryId: string; close: () => void }) {
  const form = useForm(evaluation.reviewEntry, {
    initial: { ...which, review: 'queried' },
    refreshes: [evaluation.get],
    onDone: close,
  });
  return (
    <Form form={form} submitLabel="Query">
      <Field
        label="What is unclear?"
        kind="multiline"
        autoFocus
        hint="The learner sees this beside the entry."
        {...form.field('note')}
      />
    </Form>
  );
}
