import { applications, type Review } from '@rollbook/contract/applications';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, useWrite } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { Button, Card, Field, Form, Section, Sheet, Text } from '@/ui';
import { VacancyWarning } from '../vacancy-warning';
import { describeStep } from '../words';

const DECISIONS = [
  {
    operation: applications.approve,
    needs: 'decide',
    label: 'Approve',
    kind: 'primary',
    note: { label: 'Note', optional: true, hint: 'For the approval log. The applicant does not see it.' },
    done: 'Your approval is recorded.',
  },
  {
    operation: applications.requestInfo,
    needs: 'decide',
    label: 'Request information',
    kind: 'secondary',
    note: {
      label: 'What do you need?',
      hint: 'The applicant is sent this. Their reply comes back to this step.',
    },
    done: 'Your request is sent.',
  },
  {
    operation: applications.reject,
    needs: 'reject',
    label: 'Reject',
    kind: 'danger',
    note: { label: 'Reason', hint: 'The applicant is sent this, and may apply again.' },
    done: 'The application is rejected.',
  },
] as const;

type Choice = (typeof DECISIONS)[number];

export function Decision({ application }: { application: Review }) {
  // The sheet outlives the buttons, so that whoever was overtaken by another approver is told so.
  const [choice, setChoice] = useState<Choice>();
  const { steps, currentStep, can } = application;
  const options = DECISIONS.filter(({ needs }) => can[needs]);
  useStartReview(application);
  return (
    <>
      {options.length > 0 ? (
        <Section title="Your decision">
          <Card gap={8}>
            <Text weight="medium">{describeStep(application)}</Text>
            {application.status === 'info_requested' && (
              <Text color="muted">Waiting for the applicant. If no reply comes, reject it to close it.</Text>
            )}
            {options.map((option) => (
              <Button
                key={option.label}
                kind={option.kind}
                label={option.label}
                onPress={() => setChoice(option)}
              />
            ))}
          </Card>
        </Section>
      ) : (
        <VacancyWarning steps={currentStep ? steps.slice(currentStep - 1) : []} />
      )}
      {choice && (
        <DecisionSheet application={application} choice={choice} close={() => setChoice(undefined)} />
      )}
    </>
  );
}

/** A submitted application is in review from when someone who can decide it opens it. */
function useStartReview({ id, status, can }: Review) {
  const { run } = useWrite(applications.startReview, {
    refreshes: [applications.get],
    onError: () => undefined,
  });
  const start = useEffectEvent(run);
  const isNew = status === 'submitted' && can.decide;
  useEffect(() => {
    if (isNew) start({ id });
  }, [id, isNew]);
}

function describeAdmission(bill: Review['firstBill'], money: (amount: number) => string) {
  if (bill?.payFirst) return `They are billed ${money(bill.amount)}, and become a member once it is paid.`;
  const billed = bill ? `, and are billed ${money(bill.amount)}` : '';
  return `They become a member today, with a number and their first term${billed}.`;
}

function DecisionSheet({
  application,
  choice,
  close,
}: {
  application: Review;
  choice: Choice;
  close: () => void;
}) {
  const { id, applicant, steps, currentStep, firstBill } = application;
  const { money } = useCommunity();
  const form = useForm(choice.operation, {
    initial: { id, step: currentStep ?? undefined },
    done: choice.done,
    onDone: close,
  });
  const nextStep = steps[form.values.step];
  return (
    <Sheet title={`${choice.label}: ${applicant.name}`} onClose={close}>
      <Form
        form={form}
        submitLabel={choice.label}
        submitKind={choice.kind === 'danger' ? 'solidDanger' : 'primary'}
        secondary={{ label: 'Cancel', onPress: close }}
      >
        {choice.operation === applications.approve && (
          <Text>
            {nextStep
              ? `It goes on to the next step: ${nextStep.name}.`
              : `This is the last step. ${describeAdmission(firstBill, money)}`}
          </Text>
        )}
        <Field kind="multiline" {...choice.note} {...form.field('note')} />
      </Form>
    </Sheet>
  );
}
