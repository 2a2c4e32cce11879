import type { Tokens } from '@rollbook/contract/accounts';
import { sso, type Hurdle } from '@rollbook/contract/sso';
import { useState } from 'react';
import { useForm } from '@/platform/api';
import { failedWith } from '@/platform/api/http';
import { TOKEN_DELIVERY } from '@/platform/session/session';
import { Field, Form, Text } from '@/ui';
import { NewPasswordField } from '../new-password-field';
import { TwoStepField } from '../two-step/two-step-field';
import { useResend } from '../use-resend';

export function HurdleForm({
  ticket,
  email,
  needs,
  onDone,
}: Hurdle & { onDone: (tokens: Tokens) => unknown }) {
  const joins = needs !== 'second step';
  const [needsSecondStep, setNeedsSecondStep] = useState(!joins);
  const form = useForm(sso.clearHurdle, {
    initial: { ...TOKEN_DELIVERY, ticket, ...(joins && { code: '' }) },
    keepDraft: false,
    onDone,
    onError: (error) => failedWith(error, 'second_step') && setNeedsSecondStep(true),
  });
  const secondStep = form.field('twoStepCode');
  const resend = useResend(sso.resendCode, { ticket });
  return (
    <Form
      form={form}
      submitLabel={joins ? 'Link and sign in' : 'Sign in'}
      stacked
      secondary={joins ? resend : undefined}
    >
      {joins && (
        <>
          <Text>{`${email} already has an account. To show that it is yours, enter the six digits just sent there.`}</Text>
          <Field label="Code" kind="code" autoFocus {...form.field('code')} />
        </>
      )}
      {needs === 'code and password' && (
        <>
          <Text>
            This address was never confirmed, so its earlier password and devices will stop working.
          </Text>
          <NewPasswordField label="New password" {...form.field('newPassword')} />
        </>
      )}
      {needsSecondStep && <TwoStepField autoFocus {...secondStep} />}
    </Form>
  );
}
