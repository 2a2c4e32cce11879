import { books, type BookSettings } from '@rollbook/contract/books';
import { useForm, useWrite } from '@/platform/api';
import {
  Button,
  Card,
  ConfirmButton,
  CopyLink,
  Field,
  Form,
  labelledOptions,
  RadioGroup,
  Row,
  Section,
  SheetButton,
  Text,
} from '@/ui';

const GATEWAYS = {
  stripe: { label: 'Stripe', events: 'checkout.session, refund and charge.dispute' },
  razorpay: { label: 'Razorpay', events: 'payment_link, refund and payment.dispute' },
};

export function Gateway({ settings }: { settings: BookSettings }) {
  const { gateway } = settings;
  const { run: check, ...checking } = useWrite(books.checkGateway, { done: 'The keys work.', refreshes: [] });
  const { run: disconnect, ...disconnecting } = useWrite(books.disconnectGateway);
  return (
    <Section title="Card payments">
      <Card>
        <Text>
          {gateway
            ? `Cards are taken through ${GATEWAYS[gateway.name].label}, with the key that ends in ${gateway.keyEnding}.`
            : 'No gateway is connected, so members see no Pay button. Offline payments work without one.'}
        </Text>
        <Row wrap gap={8}>
          {gateway && <Button label="Check the keys" {...checking} onPress={() => check({})} />}
          <SheetButton label={gateway ? 'Change the keys' : 'Connect a gateway'}>
            {(close) => <KeysForm settings={settings} close={close} />}
          </SheetButton>
          {gateway && (
            <ConfirmButton
              kind="danger"
              label="Stop taking cards"
              question={{
                title: 'Stop taking cards?',
                text: 'The Pay button goes. Earlier payments can still be refunded.',
              }}
              {...disconnecting}
              onPress={() => disconnect({})}
            />
          )}
        </Row>
      </Card>
    </Section>
  );
}

function KeysForm({ settings, close }: { settings: BookSettings; close: () => void }) {
  const form = useForm(books.connectGateway, {
    initial: { name: settings.gateway?.name ?? 'stripe' },
    keepDraft: false,
    done: 'The keys work. Members can pay by card.',
    onDone: close,
  });
  const { name } = form.values;
  const { label, events } = GATEWAYS[name];
  return (
    <Form form={form} submitLabel="Check and save">
      <RadioGroup label="Gateway" hideLabel options={labelledOptions(GATEWAYS)} {...form.field('name')} />
      {name === 'razorpay' && <Field label="Key id" kind="verbatim" {...form.field('keyId')} />}
      <Field label="Secret key" kind="newPassword" autoComplete="off" {...form.field('secretKey')} />
      <Text variant="small">{`In ${label}, add a webhook for all ${events} events, with this address:`}</Text>
      <CopyLink url={settings.webhookUrls[name]} />
      <Field label="Webhook secret" kind="newPassword" autoComplete="off" {...form.field('webhookSecret')} />
    </Form>
  );
}
