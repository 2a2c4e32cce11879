import type { Output } from '@rollbook/contract/operation';
import { security } from '@rollbook/contract/security';
import { useForm } from '@/platform/api';
import { Banner, Button, Card, Column, Columns, CopyButton, Field, Form, Row, Text } from '@/ui';
import { QrCode } from '@/ui/display/qr-code';

export type Enrolment = Output<typeof security.beginTwoStep>;

export function ScanKey({
  ticket,
  uri,
  secret,
  onDone,
  onCancel,
}: Enrolment & { onDone: (recovery: { codes: string[] }) => void; onCancel: () => void }) {
  const form = useForm(security.turnOnTwoStep, { initial: { ticket }, keepDraft: false, onDone });
  return (
    <Card>
      <Text>Scan this with an authenticator app. If the app is on this device, give it the key instead.</Text>
      <Column gap={12} align="center">
        <QrCode value={uri} label="The key, as a QR code" size={220} />
        <Text selectable weight="mono" variant="small" align="center">
          {secret.replace(/.{4}\B/g, '$& ')}
        </Text>
        <CopyButton what="key" text={secret} />
      </Column>
      <Form form={form} submitLabel="Turn on" secondary={{ label: 'Cancel', onPress: onCancel }}>
        <Field
          label="Code"
          kind="code"
          hint="The six digits that the app now shows."
          {...form.field('code')}
        />
      </Form>
    </Card>
  );
}

export function RecoveryCodes({ codes, onKept }: { codes: string[]; onKept: () => void }) {
  return (
    <Card>
      <Banner
        tone="warn"
        title="Keep these away from your phone"
        text="If you lose the app, each recovery code signs you in once. They are not shown again."
      />
      <Column background="sunken" padding={16}>
        <Columns minWidth={220} gap={8}>
          {codes.map((code) => (
            <Text key={code} selectable weight="mono" align="center">
              {code}
            </Text>
          ))}
        </Columns>
      </Column>
      <Row wrap gap={8} justify="flex-end">
        <CopyButton what="list" text={codes.join('\n')} />
        <Button kind="primary" label="I have kept them" onPress={onKept} />
      </Row>
    </Card>
  );
}
