import { accounts } from '@rollbook/contract/accounts';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm, useRead } from '@/platform/api';
import { useNextPath, withNext } from '@/platform/session/next-path';
import { Banner, Button, CoverScreen, Field, Form } from '@/ui';
import { NewPasswordField } from './new-password-field';
import { useResend } from './use-resend';

export function ResetScreen() {
  const signIn = withNext('/sign-in', useNextPath());
  const [sentTo, setSentTo] = useState<string>();
  const hasNoMail = useRead(accounts.options, {}).data?.canSendMail === false;
  return (
    <CoverScreen title="Reset your password">
      {hasNoMail && (
        <Banner
          tone="warn"
          title="E-mail is not set up on this server"
          text="No code can be sent. Ask whoever runs the server to reset your password."
        />
      )}
      {!hasNoMail && !sentTo && <AskForCode onSent={setSentTo} />}
      {sentTo ? <ChoosePassword email={sentTo} onDone={() => router.replace(signIn)} /> : null}
      <Button kind="quiet" label="Back to sign-in" href={signIn} navigation="replace" />
    </CoverScreen>
  );
}

function AskForCode({ onSent }: { onSent: (email: string) => void }) {
  const form = useForm(accounts.requestReset, {
    initial: {},
    keepDraft: false,
    onDone: (_, { email }) => onSent(email),
  });
  return (
    <Form form={form} submitLabel="Send me a code" stacked>
      <Field label="E-mail address" kind="email" {...form.field('email')} />
    </Form>
  );
}

function ChoosePassword({ email, onDone }: { email: string; onDone: () => void }) {
  const form = useForm(accounts.reset, {
    initial: { email },
    keepDraft: false,
    done: 'Password changed. Sign in with the new one.',
    onDone,
  });
  return (
    <Form
      form={form}
      submitLabel="Set new password"
      stacked
      secondary={useResend(accounts.requestReset, { email })}
    >
      <Banner text={`If ${email} has an account, a six-digit code is on its way there.`} />
      <Field label="Code" kind="code" autoFocus {...form.field('code')} />
      <NewPasswordField label="New password" {...form.field('password')} />
    </Form>
  );
}
