import { accounts } from '@rollbook/contract/accounts';
import { useForm } from '@/platform/api';
import { useNextPath, withNext } from '@/platform/session/next-path';
import { beginSession, TOKEN_DELIVERY } from '@/platform/session/session';
import { Button, CoverScreen, Field, Form, Row } from '@/ui';
import { WhileSignedOut } from './while-signed-out';

export function SignInScreen() {
  const next = useNextPath();
  const form = useForm(accounts.signIn, { initial: TOKEN_DELIVERY, keepDraft: false, onDone: beginSession });
  return (
    <WhileSignedOut>
      <CoverScreen title="Sign in">
        <Form form={form} submitLabel="Sign in" stacked>
          <Field label="E-mail address" kind="email" {...form.field('email')} />
          <Field label="Password" kind="password" {...form.field('password')} />
        </Form>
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
    </WhileSignedOut>
  );
}
