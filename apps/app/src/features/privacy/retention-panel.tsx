import { privacy } from '@rollbook/contract/privacy';
import { useForm, useRead } from '@/platform/api';
import { Card, Form, IntegerField, QueryView, Section, Skeleton } from '@/ui';

export function RetentionPanel() {
  return (
    <Section title="Deleted accounts">
      <Card>
        <QueryView query={useRead(privacy.retention, {})} skeleton={<Skeleton blocks={[88]} />}>
          {(retention) => <RetentionForm {...retention} />}
        </QueryView>
      </Card>
    </Section>
  );
}

function RetentionForm(initial: { years: number }) {
  const form = useForm(privacy.setRetention, { initial, done: 'The period is saved.' });
  return (
    <Form form={form} submitLabel="Save the period" submitKind="secondary">
      <IntegerField
        label="Years to keep a name"
        hint="When someone deletes their account, their number and terms stay on the roll. Their name is taken off after this long."
        {...form.field('years')}
      />
    </Form>
  );
}
