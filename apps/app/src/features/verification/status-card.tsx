import { verification, type VerificationReview } from '@rollbook/contract/verification';
import type { ReactNode } from 'react';
import { useForm, useWrite } from '@/platform/api';
import { Button, Card, Details, Field, Form, formatInstant, Row, SheetButton, StatusPill, Text } from '@/ui';
import { NOTE_FIELD, STATUSES, WHAT_ASKING_DOES } from './words';

/** Where a member's verification stands, and what the office can do about it. `children` are more buttons. */
export function StatusCard({
  id,
  verification: last,
  can,
  children,
}: VerificationReview & { id: string; children: ReactNode }) {
  const { run: withdraw, ...withdrawing } = useWrite(verification.withdraw, {
    done: 'The request is withdrawn.',
  });
  return (
    <Card>
      {last ? (
        <Details
          items={[
            { label: 'Status', value: <StatusPill {...STATUSES[last.status]} /> },
            { label: 'Since', value: formatInstant(last.at) },
            {
              label: 'Last verified',
              value: last.status !== 'verified' && last.verifiedAt && formatInstant(last.verifiedAt),
            },
            { label: 'They were told', value: last.note, fullWidth: true },
          ]}
        />
      ) : (
        <Text color="muted">Never asked to verify.</Text>
      )}
      {(can.ask || can.withdraw || children) && (
        <Row wrap gap={8}>
          {children}
          {can.ask && <SheetButton label="Ask to verify">{() => <RequestForm id={id} />}</SheetButton>}
          {can.withdraw && (
            <Button label="Withdraw the request" {...withdrawing} onPress={() => withdraw({ id })} />
          )}
        </Row>
      )}
    </Card>
  );
}

function RequestForm({ id }: { id: string }) {
  const form = useForm(verification.ask, { initial: { id }, done: 'The request is sent.' });
  return (
    <Form form={form} submitLabel="Send the request">
      <Text>{WHAT_ASKING_DOES}</Text>
      <Field {...NOTE_FIELD} {...form.field('note')} />
    </Form>
  );
}
