import { verification } from '@rollbook/contract/verification';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { BulkButton, type Selected } from '@/features/members/bulk/bulk-button';
import { useForm, useWrite } from '@/platform/api';
import { Field, Form, Text } from '@/ui';
import { NOTE_FIELD, WHAT_ASKING_DOES } from './words';

export function VerificationAction(selected: Selected) {
  return (
    <BulkButton label="Ask to verify" icon={BadgeCheck} count={selected.count}>
      <BulkForm {...selected} />
    </BulkButton>
  );
}

function BulkForm({ selection, clear }: Selected) {
  const form = useForm(verification.askMany, { initial: { selection }, onDone: clear });
  const { run: withdraw, ...withdrawing } = useWrite(verification.withdrawMany, { onDone: clear });
  return (
    <Form
      form={form}
      submitLabel="Send the requests"
      secondary={{
        kind: 'quiet',
        label: 'Withdraw their requests instead',
        ...withdrawing,
        onPress: () => withdraw({ selection }),
      }}
    >
      <Text>{`${WHAT_ASKING_DOES} Anyone already asked, or not on the roll, is left out.`}</Text>
      <Field {...NOTE_FIELD} {...form.field('note')} />
    </Form>
  );
}
