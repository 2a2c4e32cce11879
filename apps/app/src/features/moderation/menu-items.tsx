import { moderation, type ReportKind } from '@rollbook/contract/moderation';
import type { Named } from '@rollbook/contract/schemas';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { useForm } from '@/platform/api';
import { ConfirmWrite } from '@/platform/confirm-write';
import { Field, Form, Text, type MenuItem } from '@/ui';

export const reportItem = (kind: ReportKind, targetId: string): MenuItem => ({
  label: `Report this ${kind}`,
  icon: Flag,
  opens: (close) => <ReportForm kind={kind} targetId={targetId} close={close} />,
});

export const blockItem = ({ id, name }: Named): MenuItem => ({
  label: `Block ${name}`,
  icon: Ban,
  opens: (close) => (
    <ConfirmWrite
      operation={moderation.block}
      args={{ id }}
      text="Neither of you can write to the other, and you no longer see their posts or comments. They are not told. You can undo it on My Page."
      label="Block"
      done={`${name} is blocked.`}
      close={close}
    />
  ),
});

function ReportForm({ close, ...initial }: { kind: ReportKind; targetId: string; close: () => void }) {
  const form = useForm(moderation.report, {
    initial,
    refreshes: [],
    done: 'Thank you. A moderator will look at it.',
    onDone: close,
  });
  return (
    <Form form={form} submitLabel="Send report">
      <Text>{`Moderators see ${initial.kind === 'message' ? 'this one message' : 'what you report'}, your name and your reason. The person does not learn who reported them.`}</Text>
      <Field label="What is wrong?" kind="multiline" autoFocus {...form.field('reason')} />
    </Form>
  );
}
