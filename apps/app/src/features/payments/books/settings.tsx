import { books, type BookSettings } from '@rollbook/contract/books';
import { communities } from '@rollbook/contract/communities';
import { useForm, useWrite } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { Card, Columns, Field, Form, Section, Switch } from '@/ui';
import { TaxFields } from '../tax-fields';

export function BillSettings({
  settings: { address, howToPay, taxName, taxNumber, tax },
}: {
  settings: BookSettings;
}) {
  const { can, community } = useCommunity();
  const { run: update } = useWrite(communities.update, { done: 'Saved.' });
  const form = useForm(books.saveSettings, {
    initial: { address, howToPay, taxName, taxNumber, tax },
    done: 'Saved. Bills that exist stay as they were issued.',
  });
  return (
    <>
      <Section title="On bills">
        <Card>
          <Form form={form} submitLabel="Save">
            <Columns minWidth={260}>
              <Field label="Your address" kind="multiline" optional {...form.field('address')} />
              <Field
                label="How to pay without a card"
                hint="Such as your bank details."
                kind="multiline"
                optional
                {...form.field('howToPay')}
              />
            </Columns>
            <Columns minWidth={260}>
              <Field label="What your tax is called" hint="Such as VAT or GST." {...form.field('taxName')} />
              <Field label="Your tax number" kind="verbatim" optional {...form.field('taxNumber')} />
            </Columns>
            <TaxFields form={form} hint="On courses, tickets and one-off bills. Each plan has its own." />
          </Form>
        </Card>
      </Section>
      {can(communities.update) && (
        <Section title="In the phone apps">
          <Card>
            <Switch
              label="Sell courses and online events"
              hint="Apple and Google want their own billing for these. Turn this on only where their rules allow it. The web app always sells them."
              value={community.sellsDigitalInApps}
              onChange={(sellsDigitalInApps) => update({ sellsDigitalInApps })}
            />
          </Card>
        </Section>
      )}
    </>
  );
}
