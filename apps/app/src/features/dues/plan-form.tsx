import { dayIn } from '@rollbook/contract/calendar';
import { dues, Plan, type CategoryPlan } from '@rollbook/contract/dues';
import type { Period } from '@rollbook/contract/period';
import { sumOf } from '@rollbook/contract/money';
import { useState } from 'react';
import { TaxFields } from '@/features/payments/tax-fields';
import { useForm, useRead } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import {
  Card,
  Columns,
  DateField,
  Details,
  Form,
  IntegerField,
  labelledOptions,
  MoneyField,
  RadioGroup,
  Switch,
} from '@/ui';
import { DayOfYearField } from './day-of-year-field';
import { describeTerm } from './words';

const KINDS: Record<Period['kind'], { label: string; hint: string }> = {
  rolling: { label: 'Rolling', hint: 'Each term starts on the day the member joins.' },
  fixed: { label: 'Fixed', hint: 'All terms end on the same day.' },
  life: { label: 'For life', hint: 'The term never ends.' },
};

export function PlanForm({ plan, close }: { plan: CategoryPlan; close: () => void }) {
  const { currency } = useCommunity().community;
  const form = useForm(dues.savePlan, {
    initial: plan,
    done: 'Saved. Terms and bills that exist stay as they are.',
    onDone: close,
  });
  const { period = plan.period } = form.values;
  return (
    <Form form={form} submitLabel="Save">
      <Columns minWidth={190}>
        <MoneyField
          label="Price"
          hint="Empty bills nobody. 0 is free."
          currency={currency}
          {...form.field('price')}
        />
        <MoneyField label="Joining fee" optional currency={currency} {...form.field('joiningFee')} />
      </Columns>
      <TaxFields form={form} />
      <Switch
        label="Payment before activation"
        hint="An approved applicant becomes a member only once they have paid."
        {...form.field('payFirst')}
      />
      <RadioGroup
        label="Period"
        options={labelledOptions(KINDS)}
        value={period.kind}
        onChange={(kind) => form.field('period').onChange({ months: 12, anchor: '01-01', ...period, kind })}
      />
      {period.kind !== 'life' && (
        <Columns minWidth={150}>
          <IntegerField label="Length in months" {...form.field('period.months')} />
          <IntegerField label="Months of grace" {...form.field('graceMonths')} />
        </Columns>
      )}
      {period.kind === 'fixed' && (
        <>
          <DayOfYearField label="Starts on" {...form.field('period.anchor')} />
          <Switch
            label="Prorate"
            hint="Joiners pay for the months that are left."
            {...form.field('prorate')}
          />
          <Switch
            label="Roll late joiners over"
            hint="Whoever joins near the end gets the next term at no charge, up to a year of it."
            value={period.rollover !== undefined}
            onChange={(on) => form.field('period.rollover').onChange(on ? '10-01' : undefined)}
          />
          {period.rollover ? <DayOfYearField label="Late from" {...form.field('period.rollover')} /> : null}
        </>
      )}
      <Preview plan={Plan.safeParse(form.values).data} saved={plan} />
    </Form>
  );
}

/** `plan` is missing while the form holds something that cannot be saved. */
function Preview({ plan, saved }: { plan: Plan | undefined; saved: Plan }) {
  const { community, money } = useCommunity();
  const [on, setOn] = useState(() => dayIn(community.timeZone, new Date().toISOString()));
  const { period } = plan ?? saved;
  const enabled = dues.quote.input.safeParse({ plan, on }).success;
  const quoted = useRead(dues.quote, { plan: plan ?? saved, on }, { enabled, save: false }).data;
  const first = enabled ? quoted : undefined;
  const currentEnd = first?.endsOn;
  const next = useRead(dues.preview, { period, on, currentEnd }, { enabled: !!currentEnd, save: false }).data;
  const [total, tax] = [sumOf(first?.lines ?? [], 'total'), sumOf(first?.lines ?? [], 'tax')];
  const price = total > 0 ? money(total) + (tax > 0 ? `, of which ${money(tax)} is tax` : '') : 'None';
  return (
    <Card background="surface">
      <DateField label="For someone who joins on" value={on} onChange={setOn} />
      <Details
        minWidth={210}
        items={[
          { label: 'First term', value: first ? describeTerm(first) : '…' },
          { label: 'First bill', value: first ? price : '…' },
          {
            label: 'After renewing',
            value: period.kind !== 'life' && (currentEnd && next ? describeTerm(next) : '…'),
          },
        ]}
      />
    </Card>
  );
}
