import { dayIn } from '@rollbook/contract/calendar';
import { dues, type Period, type TermDates } from '@rollbook/contract/dues';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useState } from 'react';
import { useForm, useRead } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import {
  Card,
  DateField,
  Details,
  Form,
  formatDay,
  IntegerField,
  labelledOptions,
  ListRow,
  QueryView,
  RadioGroup,
  RowsCard,
  Section,
  SheetButton,
  Skeleton,
  Switch,
} from '@/ui';
import { DayOfYearField } from './day-of-year-field';
import { describePeriod, describeRollover } from './words';

const KINDS: Record<Period['kind'], { label: string; hint: string }> = {
  rolling: { label: 'Rolling', hint: 'Each term starts on the day the member joins.' },
  fixed: { label: 'Fixed', hint: 'All terms end on the same day.' },
  life: { label: 'For life', hint: 'The term never ends.' },
};

export function PlanPanel({ categoryId }: { categoryId: string }) {
  const plans = useRead(dues.plans, {});
  const plan = plans.data?.items.find((item) => item.categoryId === categoryId);
  return (
    <Section title="Term">
      <RowsCard>
        <QueryView query={{ ...plans, data: plan }} skeleton={<Skeleton blocks={[52]} />}>
          {({ period }) => (
            <ListRow
              icon={CalendarRange}
              title={describePeriod(period)}
              subtitle={describeRollover(period)}
              actions={
                <SheetButton kind="quiet" label="Change" aria-label="Change the term" title="Term">
                  {(close) => <PeriodForm categoryId={categoryId} saved={period} close={close} />}
                </SheetButton>
              }
            />
          )}
        </QueryView>
      </RowsCard>
    </Section>
  );
}

function PeriodForm({ categoryId, saved, close }: { categoryId: string; saved: Period; close: () => void }) {
  const form = useForm(dues.savePlan, {
    initial: { categoryId, period: saved },
    done: 'Saved. Terms that exist keep their dates.',
    onDone: close,
  });
  const { period } = form.values;
  const setPeriod = form.field('period').onChange;
  return (
    <Form form={form} submitLabel="Save">
      <RadioGroup
        label="Period"
        hideLabel
        options={labelledOptions(KINDS)}
        value={period.kind}
        onChange={(kind) => setPeriod({ months: 12, anchor: '01-01', ...period, kind })}
      />
      {period.kind !== 'life' && <IntegerField label="Length in months" {...form.field('period.months')} />}
      {period.kind === 'fixed' && (
        <>
          <DayOfYearField label="Starts on" {...form.field('period.anchor')} />
          <Switch
            label="Roll late joiners over"
            hint="Whoever joins near the end gets the next term too, up to a year of it."
            value={period.rollover !== undefined}
            onChange={(on) => form.field('period.rollover').onChange(on ? '10-01' : undefined)}
          />
          {period.rollover ? <DayOfYearField label="Late from" {...form.field('period.rollover')} /> : null}
        </>
      )}
      <Preview period={period} />
    </Form>
  );
}

const describeTerm = ({ startsOn, endsOn }: TermDates) =>
  endsOn ? `${formatDay(startsOn)} to ${formatDay(endsOn)}` : `From ${formatDay(startsOn)}, for life`;

function Preview({ period }: { period: Period }) {
  const { timeZone } = useCommunity().community;
  const [on, setOn] = useState(() => dayIn(timeZone, new Date().toISOString()));
  const isValid = dues.preview.input.safeParse({ period, on }).success;
  const first = useRead(dues.preview, { period, on }, { enabled: isValid, save: false }).data;
  const currentEnd = first?.endsOn;
  const next = useRead(dues.preview, { period, on, currentEnd }, { enabled: !!currentEnd, save: false }).data;
  return (
    <Card background="surface">
      <DateField label="For someone who joins on" value={on} onChange={setOn} />
      <Details
        minWidth={210}
        items={[
          { label: 'First term', value: first ? describeTerm(first) : '…' },
          {
            label: 'After renewing',
            value: period.kind !== 'life' && (currentEnd && next ? describeTerm(next) : '…'),
          },
        ]}
      />
    </Card>
  );
}
