import { accounts } from '@rollbook/contract/accounts';
import { home } from '@rollbook/contract/home';
import Mail from 'lucide-react-native/icons/mail';
import { useForm, useRead } from '@/platform/api';
import { Banner, Field, Form, SheetButton, Text } from '@/ui';
import { useResend } from './use-resend';

/** Shows while the address is unproven, and only on a server that can send the code. */
export function ProveAddressBanner() {
  const user = useRead(home.me, {}).data?.user;
  const canSendMail = useRead(accounts.options, {}).data?.canSendMail;
  if (!user || user.emailProven || !canSendMail) return null;
  return (
    <Banner icon={Mail} title="Confirm your e-mail address" text={user.email}>
      <SheetButton label="Enter the code" title="Confirm your address">
        {() => <ProofForm email={user.email} />}
      </SheetButton>
    </Banner>
  );
}

function ProofForm({ email }: { email: string }) {
  const form = useForm(accounts.prove, { initial: {}, keepDraft: false, done: 'Your address is confirmed.' });
  return (
    <Form form={form} submitLabel="Confirm" secondary={useResend(accounts.requestProof, {})}>
      <Text>{`Enter the six digits sent to ${email}. A code lasts ten minutes.`}</Text>
      <Field label="Code" kind="code" autoFocus {...form.field('code')} />
    </Form>
  );
}
