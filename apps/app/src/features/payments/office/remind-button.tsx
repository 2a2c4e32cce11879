import { payments, type BillSelection } from '@rollbook/contract/payments';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useForm, useRead } from '@/platform/api';
import { Form, formatCount, QueryView, SheetButton, Skeleton, Text } from '@/ui';

interface Props {
  selection: BillSelection;
  onDone: () => void;
}

export function RemindButton({ selection, onDone }: Props) {
  const label = 'ids' in selection ? `Remind ${selection.ids.length.toLocaleString()}` : 'Remind';
  return (
    <SheetButton icon={BellRing} label={label} title="Send reminders">
      {(close) => (
        <RemindForm
          selection={selection}
          onDone={() => {
            close();
            onDone();
          }}
        />
      )}
    </SheetButton>
  );
}

function RemindForm({ selection, onDone }: Props) {
  const form = useForm(payments.remindMany, {
    initial: { selection },
    done: 'The reminders are going out.',
    onDone,
  });
  return (
    <QueryView
      query={useRead(payments.countReminders, { selection }, { save: false })}
      skeleton={<Skeleton blocks={[96]} />}
    >
      {({ count }) => (
        <Form
          form={
            count > 0 ? form : { ...form, disabledBecause: 'None of these bills can have a reminder now.' }
          }
          submitLabel={`Send ${formatCount(count, 'reminder')}`}
        >
          <Text>
            {`One goes out for each unpaid bill ${'ids' in selection ? 'that you ticked' : 'in this list'}, unless it had one in the last 24 hours.`}
          </Text>
        </Form>
      )}
    </QueryView>
  );
}
