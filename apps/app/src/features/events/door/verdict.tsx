import type { WalkInTicket } from '@rollbook/contract/event-summary';
import { describePerson } from '@/features/members/words';
import { useCommunity } from '@/platform/community';
import { Avatar, Banner, Button, Card, Column, dotted, formatWhen, Row, Signal, Text } from '@/ui';
import { FINDINGS } from './findings';
import type { Door } from './use-door';

export function WalkInPrice({ name, price }: WalkInTicket) {
  const { money } = useCommunity();
  return (
    <Text weight="semibold">
      {price > 0 ? `They will be billed ${money(price)} (${name}).` : 'They have nothing to pay.'}
    </Text>
  );
}

export function Verdict({ keeper: { outcome, busy, admit, undo } }: { keeper: Door }) {
  if (outcome instanceof Error) return <Banner tone="bad" title="Not checked in" text={outcome.message} />;
  if (!outcome) {
    return (
      <Card align="center" gap={4}>
        <Text variant="heading">{busy ? 'Checking…' : 'Ready'}</Text>
        <Text color="muted" align="center">
          Hold up a card or a ticket, or search by name.
        </Text>
      </Card>
    );
  }
  const { finding, person, walkInTicket } = outcome;
  const { light, text, advice, admit: admitLabel } = FINDINGS[finding];
  return (
    <Card padding={0} gap={0}>
      <Signal light={light} text={text} />
      <Column gap={12} paddingX={16} paddingY={12}>
        {person && (
          <Row gap={16}>
            <Avatar name={person.name} picture={person.photo} size={64} />
            <Column grow gap={4}>
              <Text variant="heading">{person.name}</Text>
              <Text variant="small" color="muted">
                {dotted(person.ticket && `Ticket: ${person.ticket}`, describePerson(person))}
              </Text>
              {person.checkedInAt ? (
                <Text variant="small" weight="semibold">
                  {dotted(
                    `In since ${formatWhen(person.checkedInAt)}`,
                    person.status === 'unpaid' && 'Bill due',
                  )}
                </Text>
              ) : null}
            </Column>
            {person.checkedInAt ? <Button kind="quiet" label="Undo" onPress={() => undo(person.id)} /> : null}
          </Row>
        )}
        {advice ? <Text variant="small">{advice}</Text> : null}
        {walkInTicket && <WalkInPrice {...walkInTicket} />}
        {person && admitLabel ? (
          <Button kind="primary" label={admitLabel} onPress={() => admit(person.id)} />
        ) : null}
      </Column>
    </Card>
  );
}
