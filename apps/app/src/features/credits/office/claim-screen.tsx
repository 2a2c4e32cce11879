import { CLAIMS_TOPIC, credits, type Claim } from '@rollbook/contract/credits';
import { useLocalSearchParams } from 'expo-router';
import { DocumentViewer } from '@/features/files/document-viewer';
import { useForm, useLive, useRead } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import {
  Card,
  DecimalField,
  Details,
  Field,
  Form,
  formatCount,
  formatDay,
  goBack,
  QueryView,
  Row,
  Screen,
  Section,
  SheetButton,
  StatusPill,
  Text,
  WithAside,
} from '@/ui';
import { ProgressCard } from '../credit-parts';
import { CLAIM_STATUSES } from '../words';

export function ClaimScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const back = useCommunity().path('admin', 'credits');
  useLive(CLAIMS_TOPIC, [credits.getClaim]);
  return (
    <Screen title="Claim" width="page" back={back}>
      <QueryView query={useRead(credits.getClaim, { id })}>
        {(claim) => (
          <WithAside
            head={<Particulars {...claim} />}
            aside={<ProgressCard membershipId={claim.member.id} />}
            action={
              <Section title="Your decision">
                <Card gap={8}>
                  {claim.status !== 'approved' && <ApprovalForm {...claim} onDone={() => goBack(back)} />}
                  {claim.status !== 'rejected' && (
                    <SheetButton kind="danger" label="Reject">
                      {(close) => <RejectionForm id={id} onDone={close} />}
                    </SheetButton>
                  )}
                </Card>
              </Section>
            }
          >
            <DocumentViewer file={claim.proof} title="Proof" />
          </WithAside>
        )}
      </QueryView>
    </Screen>
  );
}

function Particulars({ title, status, member, provider, earnedOn, hours, kind, reason }: Claim) {
  return (
    <Card>
      <Row gap={12} align="flex-start">
        <Text grow variant="heading">
          {title}
        </Text>
        <StatusPill {...CLAIM_STATUSES[status]} />
      </Row>
      <Details
        items={[
          { label: 'Member', value: member.name },
          { label: 'Run by', value: provider },
          { label: 'Day', value: formatDay(earnedOn) },
          { label: 'Claimed', value: `${formatCount(hours, 'hour')} of ${kind}` },
          { label: 'Decision', value: reason, fullWidth: true },
        ]}
      />
    </Card>
  );
}

function ApprovalForm({ id, hours, onDone }: Claim & { onDone: () => void }) {
  const form = useForm(credits.approveClaim, {
    initial: { id, hours },
    done: 'The claim is approved.',
    onDone,
  });
  return (
    <Form form={form} submitLabel="Approve" stacked>
      <DecimalField label="Credit" unit="hours" {...form.field('hours')} />
    </Form>
  );
}

function RejectionForm({ id, onDone }: { id: string; onDone: () => void }) {
  const form = useForm(credits.rejectClaim, { initial: { id }, done: 'The claim is rejected.', onDone });
  return (
    <Form form={form} submitLabel="Reject the claim" submitKind="solidDanger">
      <Field label="Reason" hint="The member is told this." {...form.field('reason')} />
    </Form>
  );
}
