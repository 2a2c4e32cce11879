import { CHANNELS, channels, PROVIDERS, type Channel } from '@rollbook/contract/channels';
import type { Output } from '@rollbook/contract/operation';
import type { ReactNode } from 'react';
import { useForm, useRead, useWrite } from '@/platform/api';
import { usePushState } from '@/platform/push';
import {
  Button,
  Column,
  ConfirmButton,
  Field,
  Form,
  QueryView,
  Row,
  RowsCard,
  Section,
  SheetButton,
  Skeleton,
  StatusPill,
  Text,
} from '@/ui';
import { GatewayForm, WebhookAdvice } from './gateway-form';
import { TurnOnPushButton } from './push-invitation';

type SetUp = Output<typeof channels.get>;

const TEST_SENT = { refreshes: [], done: 'The test is on its way. Check that it arrives.' };

export function ChannelsPanel() {
  return (
    <Section title="Channels">
      <QueryView query={useRead(channels.get, {}, { save: false })} skeleton={<Skeleton blocks={[320]} />}>
        {(setUp) => (
          <RowsCard>
            <Push {...setUp} />
            <Email {...setUp} />
            <Messaging {...setUp} />
          </RowsCard>
        )}
      </QueryView>
    </Section>
  );
}

function ChannelRow({
  channel,
  on,
  text,
  children,
}: {
  channel: Channel;
  on: boolean;
  text: string;
  children: ReactNode;
}) {
  const { label } = CHANNELS[channel];
  return (
    <Column role="group" aria-label={label} padding={16} gap={8}>
      <Row gap={8}>
        <Text weight="semibold" grow>
          {label}
        </Text>
        {on ? <StatusPill label="On" tone="good" /> : <StatusPill label="Not set up" tone="warn" />}
      </Row>
      <Text variant="small" color="muted">
        {text}
      </Text>
      <Row wrap gap={8}>
        {children}
      </Row>
    </Column>
  );
}

function TestButton({ channel }: { channel: Channel }) {
  const { run, ...state } = useWrite(channels.test, TEST_SENT);
  return <Button label="Send me a test" {...state} onPress={() => run({ channel })} />;
}

function Push({ phones }: SetUp) {
  const lacking = [!phones.ios && 'iPhone', !phones.android && 'Android'].filter(Boolean).join(' and ');
  const text = lacking
    ? `Browsers get pushes. The app on ${lacking} does once whoever runs this server adds its keys.`
    : 'Browsers, iPhones and Android phones get pushes.';
  return (
    <ChannelRow channel="push" on text={text}>
      <TestButton channel="push" />
      {usePushState() === 'undecided' && <TurnOnPushButton />}
    </ChannelRow>
  );
}

function Email({ setUp, mailPerMinute, can }: SetUp) {
  const pace = mailPerMinute ? ` Announcements go out at up to ${mailPerMinute} a minute.` : '';
  const text = setUp.email
    ? `Codes, invitations and news are e-mailed.${pace}`
    : 'Nothing is e-mailed until whoever runs this server connects a mail server.';
  return (
    <ChannelRow channel="email" on={setUp.email} text={text}>
      {setUp.email && <TestButton channel="email" />}
      {can.runServer && <Button label={setUp.email ? 'Mail server' : 'Set up e-mail'} href="/server" />}
    </ChannelRow>
  );
}

function Messaging({ gateway, webhook }: SetUp) {
  const { run: disconnect, ...disconnecting } = useWrite(channels.disconnect);
  const text = gateway
    ? `Members who opt in get announcements through ${PROVIDERS[gateway.provider].label}, from ${gateway.sender}.`
    : 'Connect Twilio or WhatsApp Cloud to send announcements to members who opt in.';
  const question = {
    title: 'Disconnect messaging?',
    text: "Nothing goes by SMS or WhatsApp until you connect again. Members' opt-ins are kept.",
  };
  return (
    <ChannelRow channel="messaging" on={gateway !== null} text={text}>
      {gateway && <SheetButton label="Send a test">{(close) => <TestForm close={close} />}</SheetButton>}
      <SheetButton label={gateway ? 'Change' : 'Connect'} title="Connect messaging">
        {(close) => <GatewayForm current={gateway?.provider} webhook={webhook} close={close} />}
      </SheetButton>
      {gateway && (
        <>
          <SheetButton label="Webhook">
            {() => <WebhookAdvice provider={gateway.provider} {...webhook} />}
          </SheetButton>
          <ConfirmButton
            kind="danger"
            label="Disconnect"
            question={question}
            {...disconnecting}
            onPress={() => disconnect({})}
          />
        </>
      )}
    </ChannelRow>
  );
}

function TestForm({ close }: { close: () => void }) {
  const form = useForm(channels.test, {
    ...TEST_SENT,
    initial: { channel: 'messaging' },
    keepDraft: false,
    onDone: close,
  });
  return (
    <Form form={form} submitLabel="Send">
      <Field
        label="Your mobile number"
        kind="phone"
        hint="With its country code."
        {...form.field('number')}
      />
    </Form>
  );
}
