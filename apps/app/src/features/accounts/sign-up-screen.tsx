import { accounts } from '@rollbook/contract/accounts';
import { useLocalSearchParams } from 'expo-router';
import { useForm } from '@/platform/api';
import { useNextPath, withNext } from '@/platform/session/next-path';
import { beginSession, TOKEN_DELIVERY } from '@/platform/session/session';
import { Button, CoverScreen, Field, Form } from '@/ui';
import { NewPasswordField } from './new-password-field';
import { ProviderButtons } from './sso/provider-buttons';
import { WhileSignedOut } from './while-signed-out';

export function SignUpScreen() {
  const next = useNextPath();
  const { name } = useLocalSearchParams<{ name?: string }>();
  const form = useForm(accounts.signUp, {
    initial: { ...TOKEN_DELIVERY, name },
    keepDraft: false,
    onDone: beginSession,
  });
  return (
    <WhileSignedOut>
      <CoverScreen title="Create an account" subtitle="One account serves every community you belong to.">
        <Form form={form} submitLabel="Create account" stacked>
          <Field label="Full name" kind="name" {...form.field('name')} />
          <Field label="E-mail address" kind="email" {...form.field('email')} />
          <NewPasswordField label="Password" {...form.field('password')} />
        </Form>
        <ProviderButtons next={next} />
        <Button
          kind="quiet"
          label="I already have an account"
          href={withNext('/sign-in', next)}
          navigation="replace"
        />
      </CoverScreen>
    </WhileSignedOut>
  );
}
