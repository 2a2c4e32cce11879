import {
  communications,
  NAME_MARK,
  type CommunicationDetails,
  type Reach,
} from '@rollbook/contract/announcements';
import { CHANNELS } from '@rollbook/contract/channels';
import type { Output } from '@rollbook/contract/operation';
import { DateTime } from 'luxon';
import { useState } from 'react';
import { formatPeople } from '@/features/members/words';
import { useForm, useWrite } from '@/platform/api';
import { Banner, Button, Card, Columns, DateField, Details, Form, Select, Switch, Text } from '@/ui';
import { Contents } from '../contents';
import { describeReach } from './audience-fields';

const QUARTER_HOURS = Array.from({ length: 96 }, (_, quarter) => {
  const time = DateTime.utc(2000).plus({ minutes: quarter * 15 });
  return { value: String(quarter * 15), label: time.toLocaleString(DateTime.TIME_SIMPLE) };
});

/** Merge fields as people guess them, or paste them from Mailchimp. */
const FOREIGN_MARK = /\{\{?[\w. ]{1,40}\}\}?|\*?\|[A-Z:_]{2,40}\|\*?/;

function foreignMarkIn({ title, content }: CommunicationDetails['preview']) {
  const spans = content.flatMap((block) =>
    block.kind === 'list' ? block.items.flatMap((item) => item.spans) : block.spans,
  );
  return FOREIGN_MARK.exec([title, ...spans.map(({ text }) => text)].join('\n'))?.[0];
}

const instantOf = (time: DateTime) => time.toJSDate().toISOString();
const tomorrowMorning = () => instantOf(DateTime.now().plus({ days: 1 }).startOf('day').set({ hour: 9 }));

export function Preview({ draft, reach }: { draft: CommunicationDetails; reach: Reach | undefined }) {
  const { id, preview, channels, attachments } = draft;
  const form = useForm(communications.send, { initial: { id }, keepDraft: false });
  const { value: sendAt, onChange: setSendAt, error } = form.field('sendAt');
  const whom = reach ? formatPeople(reach.people) : 'the audience';
  const foreignMark = foreignMarkIn(preview);
  return (
    <Form form={form} submitLabel={sendAt ? `Schedule for ${whom}` : `Send to ${whom}`}>
      {foreignMark ? (
        <Banner
          tone="warn"
          text={`${foreignMark} will go out as it is typed. Only ${NAME_MARK} is filled in.`}
        />
      ) : null}
      <Contents heading={preview.title} content={preview.content} attachments={attachments} />
      {channels.some((channel) => channel !== 'email') && (
        <Card background="sunken" gap={4}>
          <Text variant="caption">On a lock screen</Text>
          <Text variant="small" weight="semibold">
            {preview.title}
          </Text>
          <Text variant="small">{preview.excerpt}</Text>
        </Card>
      )}
      <Details
        items={channels.map((channel) => ({
          ...CHANNELS[channel],
          value: describeReach(reach, channel),
          fullWidth: true,
        }))}
      />
      <Test id={id} />
      <Switch
        label="Send it later"
        value={Boolean(sendAt)}
        onChange={(on) => setSendAt(on ? tomorrowMorning() : undefined)}
      />
      {sendAt ? <When value={sendAt} onChange={setSendAt} error={error} /> : null}
    </Form>
  );
}

function Test({ id }: { id: string }) {
  const [outcome, setOutcome] = useState<Output<typeof communications.test>>();
  const { run, ...state } = useWrite(communications.test, { refreshes: [], onDone: setOutcome });
  return (
    <>
      <Button label="Send a test to myself" {...state} onPress={() => run({ id })} />
      {outcome?.results.map(({ channel, problem }) => (
        <Banner
          key={channel}
          tone={problem ? 'warn' : 'good'}
          text={`${CHANNELS[channel].label}: ${problem ?? 'The test is on its way.'}`}
        />
      ))}
    </>
  );
}

function When({
  value,
  onChange,
  error,
}: {
  value: string;
  onChange: (instant: string) => void;
  error?: string;
}) {
  const time = DateTime.fromISO(value);
  // Held apart from the instant, since a date is not valid while it is being typed.
  const [day, setDay] = useState(time.toISODate() ?? '');
  function change(newDay: string, minutes: number) {
    setDay(newDay);
    const chosen = DateTime.fromISO(newDay).set({ hour: Math.floor(minutes / 60), minute: minutes % 60 });
    onChange(instantOf(chosen.isValid ? chosen : time.set({ year: 2000 })));
  }
  const minutes = time.hour * 60 + time.minute;
  return (
    <Columns minWidth={140}>
      <DateField label="Day" value={day} onChange={(typed) => change(typed, minutes)} error={error} />
      <Select
        label="Time"
        hint={time.offsetNameLong ?? undefined}
        options={QUARTER_HOURS}
        value={String(minutes)}
        onChange={(chosen) => change(day, Number(chosen))}
      />
    </Columns>
  );
}
