import { dues, RunStep } from '@rollbook/contract/dues';
import type { Output } from '@rollbook/contract/operation';
import { BILLS_TOPIC } from '@rollbook/contract/payments';
import { CalendarDate } from '@rollbook/contract/schemas';
import { z } from 'zod';
import { formatPeople } from '@/features/members/words';
import { refresh, useList, useLive, useRead, useWrite } from '@/platform/api';
import { useBackTo, useCommunity } from '@/platform/community';
import { ExportButton } from '@/platform/export-button';
import { useAddressState } from '@/platform/use-address-state';
import { useToday } from '@/platform/use-today';
import {
  Banner,
  Button,
  Card,
  Columns,
  ConfirmButton,
  DayChip,
  dotted,
  Figure,
  formatDay,
  formatInstant,
  labelledOptions,
  ListRow,
  QueryView,
  RowsCard,
  Screen,
  Section,
  ShowMore,
  Tabs,
  Text,
  type LoadedList,
} from '@/ui';
import { PlanRow } from './plan-panel';

const STEPS: Record<RunStep, { label: string; nobody: string }> = {
  billed: { label: 'Billed', nobody: 'Nobody would be billed. Only plans with a price are billed.' },
  reminded: { label: 'Reminded', nobody: 'Nobody would be reminded.' },
  lapsed: { label: 'Lapsed', nobody: 'Nobody’s grace would have run out by then.' },
};

const View = z.object({ on: CalendarDate.optional(), step: RunStep.default('billed') });

const WHAT_IT_DOES =
  'It bills 30 days before a term ends, and reminds 7 days before, on the day and 14 days after.';

export function RenewalsScreen() {
  const [{ step, ...view }, change] = useAddressState(View);
  const query = useRead(dues.run, {});
  const today = useToday(query.data);
  const on = view.on ?? today;
  const totals = useRead(dues.rehearse, { on }, { save: false }).data;
  const people = useList(dues.rehearsed, { on, step }, { save: false });
  const plans = useRead(dues.plans, {}).data?.items ?? [];
  useLive(BILLS_TOPIC, [dues.run, dues.rehearse, dues.rehearsed]);
  return (
    <Screen title="Renewals" width="page" back={useBackTo('admin')} onRefresh={refresh}>
      <QueryView query={query}>
        {(run) => (
          <>
            <RunSwitch {...run} />
            {plans.length > 0 && (
              <Section title="Plans">
                <RowsCard>
                  {plans.map((plan) => (
                    <PlanRow key={plan.categoryId} plan={plan} isNamed />
                  ))}
                </RowsCard>
              </Section>
            )}
            <Section
              title="Rehearsal"
              action={
                <ExportButton
                  kind="quiet"
                  operation={dues.exportRehearsed}
                  filter={{ on, step }}
                  name={`${STEPS[step].label} ${on}`}
                />
              }
            >
              <Card>
                <DayChip label="If it next ran on" value={on} onChange={(day) => change({ on: day })} />
                <Totals totals={totals} />
              </Card>
              <Tabs tabs={labelledOptions(STEPS)} value={step} onChange={(next) => change({ step: next })} />
              <People list={people} step={step} />
            </Section>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function RunSwitch({ isOn, finishedAt, today }: { isOn: boolean; finishedAt: string | null; today: string }) {
  const { money } = useCommunity();
  const billed = useRead(dues.rehearse, { on: today }, { save: false }).data?.billed;
  const { run, ...state } = useWrite(dues.switchRun);
  return isOn ? (
    <Banner
      tone="good"
      title="The renewal run is on"
      text={`${WHAT_IT_DOES}${finishedAt ? ` It last ran ${formatInstant(finishedAt)}.` : ''}`}
    >
      <Button label="Switch off" {...state} onPress={() => run({ isOn: false })} />
    </Banner>
  ) : (
    <Banner
      tone="warn"
      title="The renewal run is off"
      text={`${WHAT_IT_DOES} Look at the rehearsal below first.`}
    >
      {billed && (
        <ConfirmButton
          kind="primary"
          label="Switch on"
          question={{
            title: 'Switch on the renewal run?',
            text: `It bills ${formatPeople(billed.people)} now, for ${money(billed.amount)} in all, and others as their time comes.`,
          }}
          {...state}
          onPress={() => run({ isOn: true })}
        />
      )}
    </Banner>
  );
}

function Totals({ totals }: { totals: Output<typeof dues.rehearse> | undefined }) {
  const { money } = useCommunity();
  return (
    <Columns minWidth={90}>
      {RunStep.options.map((step) => (
        <Figure
          key={step}
          label={STEPS[step].label}
          value={totals ? formatPeople(totals[step].people) : '…'}
          note={totals ? money(totals[step].amount) : '…'}
        />
      ))}
    </Columns>
  );
}

type Rehearsed = Output<typeof dues.rehearsed>['items'][number];

function People({ list, step }: { list: LoadedList<Rehearsed>; step: RunStep }) {
  const { money, path, can } = useCommunity();
  return (
    <>
      <QueryView
        query={list}
        empty={
          <Card>
            <Text color="muted">{STEPS[step].nobody}</Text>
          </Card>
        }
      >
        {(people) => (
          <RowsCard>
            {people.map(({ id, name, number, category, expiresOn, amount }) => (
              <ListRow
                key={id}
                href={can({ id: 'records.get' }) ? path('admin', 'members', id) : undefined}
                title={name}
                subtitle={dotted(number, category, `last day ${formatDay(expiresOn)}`)}
                trailing={<Text variant="small">{amount > 0 ? money(amount) : ''}</Text>}
              />
            ))}
          </RowsCard>
        )}
      </QueryView>
      <ShowMore list={list} />
    </>
  );
}
