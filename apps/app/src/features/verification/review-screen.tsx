import { records } from '@rollbook/contract/records';
import { verification, VERIFICATIONS_TOPIC } from '@rollbook/contract/verification';
import { useLocalSearchParams } from 'expo-router';
import { DocumentViewer } from '@/features/files/document-viewer';
import { RecordDetails } from '@/features/members/record/contact';
import { refresh, useForm, useLive, useRead, useWrite } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import {
  Avatar,
  Button,
  Column,
  dotted,
  Field,
  Form,
  goBack,
  ListRow,
  QueryView,
  RowsCard,
  Screen,
  Section,
  SheetButton,
  Skeleton,
  WithAside,
} from '@/ui';
import { StatusCard } from './status-card';

export function ReviewScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const queue = useCommunity().path('admin', 'verifications');
  useLive(VERIFICATIONS_TOPIC, [verification.get]);
  return (
    <Screen title="Verification" width="page" back={queue} onRefresh={refresh}>
      <QueryView query={useRead(verification.get, { id })} skeleton={<Skeleton blocks={[160, 280]} />}>
        {(review) => (
          <WithAside
            head={<Member id={id} />}
            action={
              <Section title={review.can.decide ? 'Your decision' : 'Where it stands'}>
                <StatusCard id={id} {...review}>
                  {review.can.decide && review.document && (
                    <Decision id={id} documentId={review.document.id} onDone={() => goBack(queue)} />
                  )}
                </StatusCard>
              </Section>
            }
          >
            {review.document && (
              <Section title={review.verification?.status === 'submitted' ? 'Proof' : 'The last proof sent'}>
                <DocumentViewer file={review.document} />
              </Section>
            )}
          </WithAside>
        )}
      </QueryView>
    </Screen>
  );
}

function Member({ id }: { id: string }) {
  const { path } = useCommunity();
  return (
    <QueryView query={useRead(records.get, { id })} skeleton={<Skeleton blocks={[160]} />}>
      {(record) => (
        <RowsCard>
          <ListRow
            href={path('admin', 'members', id)}
            leading={<Avatar name={record.name} picture={record.photo} size={64} />}
            title={record.name}
            subtitle={dotted(record.number, record.category, record.chapter)}
          />
          <Column padding={16}>
            <RecordDetails record={record} />
          </Column>
        </RowsCard>
      )}
    </QueryView>
  );
}

interface Submission {
  id: string;
  documentId: string;
  onDone: () => void;
}

function Decision({ onDone, ...submission }: Submission) {
  const { run: pass, ...passing } = useWrite(verification.pass, { done: 'Marked as verified.', onDone });
  return (
    <Column gap={8} style={{ width: '100%' }}>
      <Button kind="primary" label="Verified" {...passing} onPress={() => pass(submission)} />
      <SheetButton kind="danger" label="Failed" title="Why did it fail?">
        {() => <FailureForm {...submission} onDone={onDone} />}
      </SheetButton>
    </Column>
  );
}

function FailureForm({ onDone, ...initial }: Submission) {
  const form = useForm(verification.fail, { initial, done: 'Marked as failed.', onDone });
  return (
    <Form form={form} submitLabel="Mark as failed" submitKind="solidDanger">
      <Field
        label="Reason"
        kind="multiline"
        autoFocus
        hint="The member is sent this, and cannot take part until they submit again."
        {...form.field('note')}
      />
    </Form>
  );
}
