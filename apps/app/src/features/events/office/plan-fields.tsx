import { members } from '@rollbook/contract/members';
import { HOURS_GRANTED_AT_THE_DOOR } from '@rollbook/contract/organizing';
import { setup } from '@rollbook/contract/setup';
import { DateTime } from 'luxon';
import { AwardsField } from '@/features/credits/awards-field';
import { useRead } from '@/platform/api';
import { Card, Columns, Field, namedOptions, Section, Select, Switch } from '@/ui';
import { LocalTimeField } from '@/ui/forms/local-time-field';
import { CodeFields, LimitField, QuestionFields, TicketFields, type PlanForm } from './plan-lists';

const USUAL_LENGTH_MS = 2 * 3600_000;
const EVERYONE = { value: 'everyone', label: 'All members' };
const CREDIT_RULES = [
  {
    value: 'by_length',
    label: 'By the event’s length',
    hint: `At check-in, or as declared if over ${HOURS_GRANTED_AT_THE_DOOR} hours`,
  },
  { value: 'at_check_in', label: 'In full at check-in' },
  { value: 'declared', label: 'As each attendee declares' },
] as const;

export function PlanFields({ form }: { form: PlanForm }) {
  const chapters = useRead(members.chapters, {}).data?.items;
  const chapter = form.field('chapterId');
  return (
    <>
      <Card>
        <Field label="Title" {...form.field('title')} />
        <Field label="Description" kind="multiline" optional {...form.field('description')} />
        <AwardsField label="Credits" optional {...form.field('credits')} />
        {form.values.credits?.length ? (
          <Select label="Credits are granted" options={CREDIT_RULES} {...form.field('creditRule')} />
        ) : null}
      </Card>
      <TimeAndPlace form={form} />
      <Section title="Registration">
        <Card>
          <Columns>
            <Select
              label="Who it is for"
              options={[EVERYONE, ...namedOptions(chapters)]}
              error={chapter.error}
              value={chapter.value ?? EVERYONE.value}
              onChange={(id) => chapter.onChange(id === EVERYONE.value ? null : id)}
            />
            <LimitField label="Seats" {...form.field('capacity')} />
          </Columns>
          <Columns>
            <LocalTimeField
              label="Opens"
              optional
              hint="Otherwise when it is published."
              {...form.field('opensAt')}
            />
            <LocalTimeField
              label="Closes"
              optional
              hint="Otherwise at the start."
              {...form.field('closesAt')}
            />
          </Columns>
          <Switch
            label="Public page"
            hint="Anyone with its link can register, with a ticket that is open to guests."
            {...form.field('isPublic')}
          />
        </Card>
      </Section>
      <TicketFields form={form} />
      <CodeFields form={form} />
      <QuestionFields form={form} />
    </>
  );
}

const onAnyClock = (time = '') => DateTime.fromISO(time, { zone: 'utc' });

function TimeAndPlace({ form }: { form: PlanForm }) {
  const known = useRead(setup.choices, {}, { save: false }).data?.timeZones ?? [];
  const zones = [...new Set([...known, form.values.timeZone ?? 'UTC'])].sort();
  const [start, end] = [form.field('startsAt'), form.field('endsAt')];

  /** The end follows the start, as in a calendar. */
  function move(to: string | null) {
    const length = onAnyClock(end.value).toMillis() - onAnyClock(start.value).toMillis();
    start.onChange(to ?? '');
    const following = onAnyClock(to ?? '').plus(length > 0 ? length : USUAL_LENGTH_MS);
    if (following.isValid) end.onChange(following.toISO({ precision: 'minute', includeOffset: false }));
  }

  return (
    <Section title="Time and place">
      <Card>
        <Columns>
          <LocalTimeField label="Starts" {...start} onChange={move} />
          <LocalTimeField label="Ends" {...end} onChange={(to) => end.onChange(to ?? '')} />
        </Columns>
        <Select
          label="Time zone"
          hint="Every time on this page is the venue’s. Members see their own beside it."
          options={zones.map((zone) => ({ value: zone, label: zone.replaceAll('_', ' ') }))}
          {...form.field('timeZone')}
        />
        <Switch label="Online" {...form.field('isOnline')} />
        {form.values.isOnline ? (
          <Field
            key="link"
            label="Join link"
            kind="url"
            hint="Only those registered see it."
            {...form.field('joinUrl')}
          />
        ) : (
          <Field key="venue" label="Venue" {...form.field('location')} />
        )}
      </Card>
    </Section>
  );
}
