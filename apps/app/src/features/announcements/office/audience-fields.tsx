import type { AnnouncementAudience, Reach } from '@rollbook/contract/announcements';
import { Channel, CHANNELS } from '@rollbook/contract/channels';
import type { Named } from '@rollbook/contract/schemas';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { formatPeople, STATUSES } from '@/features/members/words';
import {
  Banner,
  Button,
  CheckboxGroup,
  Column,
  Icon,
  labelledOptions,
  ListRow,
  namedOptions,
  RadioGroup,
  Row,
  RowsCard,
  Sheet,
  Text,
  type ControlProps,
  type Loaded,
} from '@/ui';

const NO_LIST = { value: '', label: 'None' };

interface AudienceFieldsProps extends Record<'chapters' | 'categories' | 'lists', Named[]> {
  value: AnnouncementAudience;
  onChange: (audience: AnnouncementAudience) => void;
  reach: Loaded<Reach>;
}

export function AudienceFields({ chapters, categories, lists, value, onChange, reach }: AudienceFieldsProps) {
  const parts = [
    { key: 'statuses', label: 'Statuses', options: labelledOptions(STATUSES) },
    { key: 'chapterIds', label: 'Chapters', options: namedOptions(chapters) },
    { key: 'categoryIds', label: 'Categories', options: namedOptions(categories) },
  ] as const;
  const count = reach.data ? formatPeople(reach.data.people) : 'Counting…';
  return (
    <Column gap={4}>
      <Row justify="space-between">
        <Text variant="small" weight="medium">
          Audience
        </Text>
        <Text
          role="status"
          variant="small"
          weight="semibold"
          color={reach.data?.people === 0 ? 'bad' : 'text'}
        >
          {reach.problem ? '' : count}
        </Text>
      </Row>
      <RowsCard>
        {parts.map(({ key, label, options }) => {
          const chosen = options.filter((option) => (value[key] as string[]).includes(option.value));
          const summary =
            chosen.map((option) => option.label).join(', ') ||
            (value[key].length > 0 ? 'Choose again' : 'Any');
          return (
            options.length + value[key].length > 0 && (
              <PartRow key={key} label={label} summary={summary}>
                <CheckboxGroup<string>
                  label={label}
                  hideLabel
                  options={options}
                  value={chosen.map((option) => option.value)}
                  onChange={(ids) => onChange({ ...value, [key]: ids })}
                />
                <Button kind="quiet" label="Any of them" onPress={() => onChange({ ...value, [key]: [] })} />
              </PartRow>
            )
          );
        })}
        {(lists.length > 0 || value.listId !== null) && (
          <PartRow
            label="Saved list"
            summary={
              lists.find(({ id }) => id === value.listId)?.name ??
              (value.listId ? 'Choose again' : NO_LIST.label)
            }
          >
            <RadioGroup
              label="Saved list"
              hideLabel
              options={[NO_LIST, ...namedOptions(lists)]}
              value={value.listId ?? NO_LIST.value}
              // A list says for itself who is in it, so the other parts start afresh.
              onChange={(listId) =>
                onChange({
                  statuses: listId ? [] : ['active'],
                  chapterIds: [],
                  categoryIds: [],
                  listId: listId || null,
                })
              }
            />
          </PartRow>
        )}
      </RowsCard>
      {reach.problem?.kind === 'failed' && <Banner tone="bad" text={reach.problem.message} />}
    </Column>
  );
}

function PartRow({ label, summary, children }: { label: string; summary: string; children: ReactNode }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow
        title={label}
        subtitle={summary}
        trailing={<Icon icon={ChevronDown} color="muted" size={16} />}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          {children}
          <Button kind="primary" label="Done" onPress={() => setOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

export function describeReach(reach: Reach | undefined, channel: Channel) {
  const own = reach?.channels.find((one) => one.channel === channel);
  if (!own) return 'Counting…';
  const missed = own.missed.map(({ reason, count }) => `${reason}: ${count.toLocaleString()}.`);
  return [`Reaches ${formatPeople(own.reached)}.`, ...missed].join(' ');
}

interface ChannelsFieldProps extends Omit<ControlProps<Channel[]>, 'label'> {
  setUp: Record<Channel, boolean>;
  reach: Reach | undefined;
}

export function ChannelsField({ setUp, reach, ...control }: ChannelsFieldProps) {
  // One that was disconnected after it was chosen stays, to be unticked.
  const offered = Channel.options.filter((channel) => setUp[channel] || control.value?.includes(channel));
  const lacking = Channel.options.filter((channel) => !offered.includes(channel));
  const notes = lacking.map((channel) => `${CHANNELS[channel].label} is not set up.`);
  return (
    <CheckboxGroup
      label="Channels"
      hint={['It always appears in the app.', ...notes].join(' ')}
      options={offered.map((channel) => ({
        value: channel,
        label: CHANNELS[channel].label,
        hint: setUp[channel] ? describeReach(reach, channel) : 'Not set up.',
      }))}
      {...control}
    />
  );
}
