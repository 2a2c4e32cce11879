import { channels, PROVIDERS, type MessagingAccount } from '@rollbook/contract/channels';
import { useState } from 'react';
import { useForm } from '@/platform/api';
import { Column, CopyButton, CopyLink, Field, Form, labelledOptions, RadioGroup, Row, Text } from '@/ui';

type Provider = keyof typeof PROVIDERS;
type Webhook = Record<'url' | 'verifyToken', string>;

const FIELDS = {
  twilio: [
    { name: 'accountSid', label: 'Account SID', kind: 'verbatim' },
    { name: 'authToken', label: 'Auth token', kind: 'newPassword' },
    {
      name: 'sender',
      label: 'Sender',
      kind: 'verbatim',
      hint: "Your Twilio number, or a messaging service's SID.",
    },
  ],
  whatsapp: [
    { name: 'sender', label: 'Phone number ID', kind: 'integer' },
    {
      name: 'accessToken',
      label: 'Access token',
      kind: 'newPassword',
      hint: "A system user's, which does not expire.",
    },
    { name: 'appSecret', label: 'App secret', kind: 'newPassword' },
    {
      name: 'template',
      label: 'Template',
      kind: 'verbatim',
      hint: 'An approved one whose body takes the subject as {{1}}, the text as {{2}} and a link as {{3}}.',
    },
    { name: 'language', label: "Template's language", kind: 'verbatim', hint: 'Such as en or pt_BR.' },
  ],
} as const;

export function GatewayForm({
  current = 'twilio',
  ...rest
}: {
  current?: Provider;
  webhook: Webhook;
  close: () => void;
}) {
  const [provider, setProvider] = useState(current);
  return (
    <>
      <RadioGroup
        label="Provider"
        options={labelledOptions(PROVIDERS)}
        value={provider}
        onChange={setProvider}
      />
      <AccountForm key={provider} provider={provider} {...rest} />
    </>
  );
}

function AccountForm({
  provider,
  webhook,
  close,
}: {
  provider: Provider;
  webhook: Webhook;
  close: () => void;
}) {
  const blanks = Object.fromEntries(FIELDS[provider].map(({ name }) => [name, '']));
  const form = useForm(channels.connect, {
    initial: { gateway: { ...blanks, provider } as MessagingAccount },
    keepDraft: false,
    done: 'Messaging is connected. Send a test to be sure.',
    onDone: close,
  });
  return (
    <Form form={form} submitLabel="Save">
      {FIELDS[provider].map(({ name, ...field }) => (
        <Field key={name} autoComplete="off" {...field} {...form.field(`gateway.${name}`)} />
      ))}
      <WebhookAdvice provider={provider} {...webhook} />
    </Form>
  );
}

export function WebhookAdvice({ provider, url, verifyToken }: Webhook & { provider: Provider }) {
  return (
    <Column gap={8}>
      <Text variant="small" color="muted">
        {provider === 'twilio'
          ? 'At Twilio, enter this address for incoming messages, so that STOP is obeyed here.'
          : "At Meta, enter this address and verify token as the app's webhook, and subscribe to “messages”. Delivery reports and STOP come that way."}
      </Text>
      <CopyLink url={url} />
      {provider === 'whatsapp' && (
        <Row gap={8}>
          <Text selectable weight="mono" grow>
            {verifyToken}
          </Text>
          <CopyButton what="verify token" text={verifyToken} />
        </Row>
      )}
    </Column>
  );
}
