import { home } from '@rollbook/contract/home';
import type { Output } from '@rollbook/contract/operation';
import { operator } from '@rollbook/contract/setup';
import { useForm, useRead, useWrite } from '@/platform/api';
import {
  Banner,
  Card,
  Columns,
  ConfirmButton,
  Details,
  Field,
  Form,
  IntegerField,
  Row,
  Section,
  SheetButton,
  StatusPill,
  Text,
} from '@/ui';

type Server = Output<typeof operator.server>;

export function MailPanel({ mail, can }: Server) {
  const ownAddress = useRead(home.me, {}).data?.user.email;
  return (
    <Section title="Mail server">
      <Card>
        {mail ? (
          <Details
            items={[
              { label: 'Host', value: `${mail.host}:${mail.port}` },
              { label: 'User', value: mail.user },
              { label: 'Sender', value: mail.sender },
            ]}
          />
        ) : (
          <>
            <StatusPill label="Not set up" tone="warn" />
            <Text color="muted">
              Rollbook works without one, but e-mails nothing: staff copy invitation links, and you reset
              forgotten passwords on the command line.
            </Text>
          </>
        )}
        {!can.changeMail && (
          <Banner
            tone="neutral"
            text="The setting SMTP_URL names this mail server. Change it there, and restart."
          />
        )}
        <Row wrap gap={8}>
          {mail && (
            <SheetButton kind="primary" label="Send a test">
              {(close) => <TestForm to={ownAddress} close={close} />}
            </SheetButton>
          )}
          {can.changeMail && (
            <SheetButton
              kind={mail ? 'secondary' : 'primary'}
              label={mail ? 'Change' : 'Connect a mail server'}
              title="Mail server"
            >
              {(close) => <MailForm mail={mail} close={close} />}
            </SheetButton>
          )}
          {mail && can.changeMail && <DisconnectButton />}
        </Row>
      </Card>
    </Section>
  );
}

function MailForm({ mail, close }: Pick<Server, 'mail'> & { close: () => void }) {
  const form = useForm(operator.setMail, {
    initial: mail ?? { port: 587 },
    keepDraft: false,
    done: 'The mail server is saved. Send a test to be sure.',
    onDone: close,
  });
  return (
    <Form form={form} submitLabel="Save">
      <Text color="muted">Your mail provider lists these as its SMTP settings.</Text>
      <Columns>
        <Field label="Host" kind="url" placeholder="smtp.example.org" {...form.field('host')} />
        <IntegerField label="Port" hint="Usually 587 or 465." {...form.field('port')} />
      </Columns>
      <Field label="User" kind="verbatim" optional autoComplete="off" {...form.field('user')} />
      <Field
        label="Password"
        kind="newPassword"
        optional
        hint={
          mail?.user
            ? 'Leave it empty to keep the saved one.'
            : 'It is stored encrypted, and never shown again.'
        }
        {...form.field('password')}
      />
      <Field
        label="Sender"
        kind="email"
        hint="The address that e-mail comes from."
        {...form.field('sender')}
      />
    </Form>
  );
}

function TestForm({ to, close }: { to: string | undefined; close: () => void }) {
  const form = useForm(operator.testMail, {
    initial: { to },
    keepDraft: false,
    refreshes: [],
    done: 'The mail server took the message. Check that it arrives.',
    onDone: close,
  });
  return (
    <Form form={form} submitLabel="Send">
      <Field label="Send it to" kind="email" {...form.field('to')} />
    </Form>
  );
}

function DisconnectButton() {
  const { run, ...state } = useWrite(operator.removeMail);
  const question = {
    title: 'Disconnect the mail server?',
    text: 'No community on this server can send codes, invitations or news by e-mail until you connect another.',
  };
  return (
    <ConfirmButton kind="danger" label="Disconnect" question={question} {...state} onPress={() => run({})} />
  );
}
