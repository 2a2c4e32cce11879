import { numbering, NumberPattern, YEAR_MARK } from '@rollbook/contract/numbering';
import { useForm, useRead } from '@/platform/api';
import { useBackTo } from '@/platform/community';
import {
  Card,
  Columns,
  Details,
  Field,
  Form,
  InkCard,
  IntegerField,
  QueryView,
  Screen,
  Skeleton,
} from '@/ui';

const PREVIEWED = ['Next member', 'The one after', 'And then'];

export function NumbersScreen() {
  return (
    <Screen
      title="Membership numbers"
      subtitle="Each new member gets the next free number. Numbers already given stay as they are."
      back={useBackTo('admin')}
    >
      <QueryView query={useRead(numbering.get, {})} skeleton={<Skeleton blocks={[80, 200]} />}>
        {(pattern) => <PatternForm pattern={pattern} />}
      </QueryView>
    </Screen>
  );
}

function PatternForm({ pattern }: { pattern: NumberPattern }) {
  const form = useForm(numbering.save, { initial: pattern, done: 'The pattern is saved.' });
  const enabled = NumberPattern.safeParse(form.values).success;
  const numbers = useRead(numbering.preview, form.values, { enabled, save: false }).data?.numbers;
  return (
    <Form form={form} submitLabel="Save pattern">
      <InkCard>
        <Details
          minWidth={160}
          items={PREVIEWED.map((label, at) => ({ label, value: numbers?.[at] ?? '…', mono: true }))}
        />
      </InkCard>
      <Card>
        <Field
          label="Prefix"
          kind="verbatim"
          optional
          hint={`Write ${YEAR_MARK} for the year in which the number is given.`}
          {...form.field('prefix')}
        />
        <Columns minWidth={120}>
          <IntegerField label="Digits" hint="Filled up with zeros." {...form.field('digits')} />
          <IntegerField label="Count on from" {...form.field('next')} />
        </Columns>
      </Card>
    </Form>
  );
}
