import { POST_LIMITS } from '@rollbook/contract/feed';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { DateTime } from 'luxon';
import { Banner, Button, Card, Column, DateField, Field, IconButton, Row, Section, Text } from '@/ui';
import type { PostDraft } from './draft';

type PollDraft = NonNullable<PostDraft['poll']>;

const endOf = (day: DateTime) => day.endOf('day').toUTC().toISO() ?? '';

export const newPoll = (): PollDraft => ({
  options: ['', ''],
  closesAt: endOf(DateTime.now().plus({ weeks: 1 })),
});

interface PollEditorProps {
  poll: PollDraft;
  isFrozen?: boolean;
  problems: Record<string, string>;
  onChange: (poll: PollDraft | null) => void;
}

export function PollEditor({ poll, isFrozen, problems, onChange }: PollEditorProps) {
  const { options } = poll;
  const setOptions = (next: string[]) => onChange({ ...poll, options: next });
  return (
    <Card>
      <Section
        title="Poll"
        action={!isFrozen && <Button kind="quiet" label="Remove the poll" onPress={() => onChange(null)} />}
      >
        {isFrozen && (
          <Text color="muted">{`People have voted, so the options stay as they are: ${options.join(', ')}.`}</Text>
        )}
        {!isFrozen &&
          options.map((option, index) => (
            <Row key={index} align="flex-start">
              <Column grow>
                <Field
                  label={`Option ${index + 1}`}
                  placeholder={`Option ${index + 1}`}
                  hideLabel
                  value={option}
                  error={problems[`poll.options.${index}`]}
                  onChange={(text) => setOptions(options.map((other, at) => (at === index ? text : other)))}
                />
              </Column>
              {options.length > POST_LIMITS.fewestOptions && (
                <IconButton
                  label={`Remove option ${index + 1}`}
                  icon={X}
                  onPress={() => setOptions(options.filter((_, at) => at !== index))}
                />
              )}
            </Row>
          ))}
        {problems['poll.options'] && !options.includes('') ? (
          <Banner tone="bad" text={problems['poll.options']} />
        ) : null}
        {!isFrozen && options.length < POST_LIMITS.mostOptions && (
          <Row>
            <Button
              kind="quiet"
              label="Add an option"
              icon={Plus}
              onPress={() => setOptions([...options, ''])}
            />
          </Row>
        )}
        <DateField
          label="Last day to vote"
          value={DateTime.fromISO(poll.closesAt).toISODate()}
          error={problems['poll.closesAt']}
          onChange={(day) => onChange({ ...poll, closesAt: endOf(DateTime.fromISO(day)) })}
        />
      </Section>
    </Card>
  );
}
