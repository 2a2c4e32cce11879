import { verification, type OwnVerification } from '@rollbook/contract/verification';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { DocumentViewer } from '@/features/files/document-viewer';
import { OwnRecordPanel } from '@/features/members/record/own-record-panel';
import { refresh, useForm, useRead } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import {
  Banner,
  Button,
  Card,
  Checkbox,
  Details,
  EmptyState,
  Form,
  formatInstant,
  FormButtons,
  QueryView,
  Screen,
  Skeleton,
  Stepper,
  Text,
} from '@/ui';
import { ProofStep } from './proof-step';

const STEPS = ['Confirm your details', 'Upload a proof', 'Submit'];

export function VerificationScreen() {
  return (
    <Screen title="Verification" back={useCommunity().path()} onRefresh={refresh}>
      <QueryView query={useRead(verification.mine, {})} skeleton={<Skeleton blocks={[40, 280]} />}>
        {(own) => (own.verifyDue ? <Steps {...own} /> : <Outcome {...own} />)}
      </QueryView>
    </Screen>
  );
}

function Steps(own: OwnVerification) {
  const [step, setStep] = useState(1);
  const { note, status } = own.verification ?? {};
  return (
    <>
      {note ? (
        <Banner
          tone="neutral"
          title={status === 'failed' ? 'Why it did not pass' : 'From the office'}
          text={note}
        />
      ) : null}
      <Stepper steps={STEPS} current={step} />
      <Text variant="heading" level={2}>
        {STEPS[step - 1]}
      </Text>
      {step === 1 && <DetailsStep onNext={() => setStep(2)} />}
      {step === 2 && <ProofStep {...own} onBack={() => setStep(1)} onNext={() => setStep(3)} />}
      {step === 3 && <SubmitStep {...own} onBack={() => setStep(2)} />}
    </>
  );
}

function DetailsStep({ onNext }: { onNext: () => void }) {
  const { name, number, category, chapter } = useCommunity().membership ?? {};
  return (
    <>
      <Card>
        <Details
          items={[
            { label: 'Name', value: name },
            { label: 'Number', value: number, mono: true },
            { label: 'Category', value: category },
            { label: 'Chapter', value: chapter },
          ]}
        />
      </Card>
      <OwnRecordPanel />
      <FormButtons primary={{ label: 'These are right', onPress: onNext }} />
    </>
  );
}

function SubmitStep({ draft, onBack }: OwnVerification & { onBack: () => void }) {
  const form = useForm(verification.submit, { initial: { confirmed: false }, keepDraft: false });
  return (
    <>
      <Form form={form} submitLabel="Submit" secondary={{ label: 'Previous step', onPress: onBack }}>
        <Checkbox label="My details are right, and this proof is mine" {...form.field('confirmed')} />
      </Form>
      {draft && <DocumentViewer file={draft} />}
    </>
  );
}

function Outcome({ verification: last }: OwnVerification) {
  const home = <Button label="Go to Home" href={useCommunity().path()} navigation="replace" />;
  if (last?.status === 'submitted') {
    return (
      <EmptyState
        icon={Clock}
        title="Your proof is with the office"
        text="You can take part as usual meanwhile. You will be told the result."
      >
        {home}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={BadgeCheck}
      title={last?.status === 'verified' ? 'Your membership is verified' : 'Nothing to verify'}
      text={
        last?.verifiedAt
          ? `Last verified ${formatInstant(last.verifiedAt)}.`
          : 'You will be told if the office asks.'
      }
    >
      {home}
    </EmptyState>
  );
}
