import { accounts } from '@rollbook/contract/accounts';
import type { Args } from '@rollbook/contract/operation';
import { useState } from 'react';
import { useForm } from '@/platform/api';
import { failedWith } from '@/platform/api/http';
import { useNextPath, withNext } from '@/platform/session/next-path';
import { beginSession, TOKEN_DELIVERY } from '@/platform/session/session';
import { Button, CoverScreen, Field, Form, Row } from '@/ui';
import { ChosenServer } from './server/chosen-server';
import { ProviderButtons } from './sso/provider-buttons';
import { TwoStepField } from './two-step/two-step-field';
import { WhileSignedOut } from './while-signed-out';

type Typed = Args<typeof accounts.signIn>;

const SIGNING_IN = { keepDraft: false, onDone: beginSession };

export function SignInScreen() {
  const [firstStep, setFirstStep] = useState<Typed>();
  return (
    <WhileSignedOut>
      {firstStep ? (
        <SecondStep firstStep={firstStep} onBack={() => setFirstStep(undefined)} />
      ) : (
        <FirstStep onNeedsCode={setFirstStep} />
      )}
    </WhileSignedOut>
  );
}

function FirstStep({ onNeedsCode }: { onNeedsCode: (typed: Typed) => void }) {
  const next = useNextPath();
  const form = useForm(accounts.signIn, {
    ...SIGNING_IN,
    initial: TOKEN_DELIVERY,
    onError(error) {
      if (failedWith(error, 'second_step')) onNeedsCode(form.values);
    },
  });
  return (
    <CoverScreen title="Sign in">
      <ChosenServer />
      <Form form={form} submitLabel="Sign in" stacked>
        <Field label="E-mail address" kind="email" {...form.field('email')} />
        <Field label="Password" kind="password" {...form.field('password')} />
      </Form>
      <ProviderButtons next={next} />
      <Row wrap justify="space-between">
        <Button
          kind="quiet"
          label="Create an account"
          href={withNext('/sign-up', next)}
          navigation="replace"
        />
        <Button
          kind="quiet"
          label="Forgot your password?"
          href={withNext('/reset', next)}
          navigation="replace"
        />
      </Row>
    </CoverScreen>
  );
}

function SecondStep({ firstStep, onBack }: { firstStep: Typed; onBack: () => void }) {
  const form = useForm(accounts.signIn, { ...SIGNING_IN, initial: firstStep });
  return (
    <CoverScreen title="One more step" subtitle={`${firstStep.email} has two-step sign-in.`}>
      <Form form={form} submitLabel="Sign in" stacked secondary={{ label: 'Back', onPress: onBack }}>
        <TwoStepField autoFocus {...form.field('twoStepCode')} />
      </Form>
    </CoverScreen>
  );
}
