import { members, type RollEntry } from '@rollbook/contract/members';
import { useForm, useWrite } from '@/platform/api';
import { Button, Field, Form, SheetButton, Text } from '@/ui';

export function SuspensionButton({ member }: { member: RollEntry }) {
  const { run: reinstate, ...reinstating } = useWrite(members.reinstate, {
    done: `${member.name} is reinstated.`,
  });
  if (member.can.reinstate)
    return <Button label="Reinstate" {...reinstating} onPress={() => reinstate({ id: member.id })} />;
  if (!member.can.suspend) return null;
  return (
    <SheetButton kind="danger" label="Suspend" title={`Suspend ${member.name}?`}>
      {(close) => <SuspendForm member={member} close={close} />}
    </SheetButton>
  );
}

function SuspendForm({ member, close }: { member: RollEntry; close: () => void }) {
  const form = useForm(members.suspend, {
    initial: { id: member.id },
    done: `${member.name} is suspended.`,
    onDone: close,
  });
  return (
    <Form
      form={form}
      submitLabel="Suspend"
      submitKind="solidDanger"
      secondary={{ label: 'Cancel', onPress: close }}
    >
      <Text>
        Their card scans red and they lose access at once. They are told, and you can reinstate them at any
        time.
      </Text>
      <Field
        label="Reason"
        kind="multiline"
        optional
        hint="For the activity log. They do not see it."
        {...form.field('reason')}
      />
    </Form>
  );
}
