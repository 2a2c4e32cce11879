import { security } from '@rollbook/contract/security';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useForm, useRead } from '@/platform/api';
import { Field, Form, ListRow, QueryView, RowsCard, Section, SheetButton, Skeleton, Text, toast } from '@/ui';
import { ConfirmedForm } from './confirmed-form';
import { NewPasswordField } from './new-password-field';

const opens = (label: string, title: string) =>
  ({ kind: 'quiet', label, title, 'aria-label': title }) as const;

export function CredentialsPanel() {
  return (
    <Section title="Signing in">
      <QueryView query={useRead(security.get, {})} skeleton={<Skeleton rows={3} />}>
        {({ hasPassword, twoStep }) => (
          <RowsCard>
            <ListRow
              icon={Mail}
              title="E-mail address"
              actions={
                <SheetButton {...opens('Change', 'Change my address')}>
                  {(close) => <ChangeAddress close={close} />}
                </SheetButton>
              }
            />
            <ListRow
              icon={KeyRound}
              title="Password"
              subtitle={hasPassword ? null : 'None yet'}
              actions={
                <SheetButton
                  {...(hasPassword ? opens('Change', 'Change my password') : opens('Set', 'Set a password'))}
                >
                  {(close) => <PasswordForm close={close} />}
                </SheetButton>
              }
            />
            <ListRow
              icon={ShieldCheck}
              title="Two-step sign-in"
              subtitle={twoStep ? 'On' : 'Off'}
              href="/account/two-step"
            />
          </RowsCard>
        )}
      </QueryView>
    </Section>
  );
}

function PasswordForm({ close }: { close: () => void }) {
  const form = useForm(security.changePassword, {
    initial: {},
    keepDraft: false,
    done: 'Your password is saved, and your other devices are signed out.',
    onDone: close,
  });
  return (
    <ConfirmedForm form={form} submitLabel="Save the password">
      <NewPasswordField label="New password" {...form.field('newPassword')} />
    </ConfirmedForm>
  );
}

function ChangeAddress({ close }: { close: () => void }) {
  const [sentTo, setSentTo] = useState<string>();
  function finish() {
    toast('Your address is changed.');
    close();
  }
  const form = useForm(security.changeAddress, {
    initial: {},
    keepDraft: false,
    onDone: ({ needsCode }, { email }) => (needsCode ? setSentTo(email) : finish()),
  });
  if (sentTo) return <NewAddressProof email={sentTo} onDone={finish} onBack={() => setSentTo(undefined)} />;
  return (
    <ConfirmedForm form={form} submitLabel="Use this address">
      <Field
        label="New e-mail address"
        kind="email"
        hint="You will sign in with it, and offices that wrote to the old one will write here."
        {...form.field('email')}
      />
    </ConfirmedForm>
  );
}

function NewAddressProof({
  email,
  onDone,
  onBack,
}: {
  email: string;
  onDone: () => void;
  onBack: () => void;
}) {
  const form = useForm(security.proveNewAddress, { initial: { email }, keepDraft: false, onDone });
  return (
    <Form form={form} submitLabel="Confirm" secondary={{ label: 'Back', onPress: onBack }}>
      <Text>{`Enter the six digits sent to ${email}. Until then, your address stays as it is.`}</Text>
      <Field label="Code" kind="code" autoFocus {...form.field('code')} />
    </Form>
  );
}
