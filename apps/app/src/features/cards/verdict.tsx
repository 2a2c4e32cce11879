import type { Scan } from '@rollbook/contract/cards';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { describePerson } from '@/features/members/words';
import { Avatar, Banner, Button, Card, Column, formatDay, formatWhen, Icon, Row, Signal, Text } from '@/ui';
import type { Scanner } from './use-scanner';
import { FINDINGS } from './words';

export function Verdict({ scanner: { outcome, busy, scanAgain } }: { scanner: Scanner }) {
  if (!outcome) {
    return (
      <Card align="center" gap={8} padding={24}>
        <Icon icon={ScanLine} color="accent" size={32} />
        <Text variant="heading">{busy ? 'Checking…' : 'Ready'}</Text>
        <Text color="muted" align="center">
          Hold a card up to the camera, or type its number.
        </Text>
      </Card>
    );
  }
  const again = <Button kind="quiet" label="Scan again" onPress={scanAgain} />;
  if (outcome instanceof Error) {
    return (
      <Banner tone="bad" title="Not checked" text={outcome.message}>
        {again}
      </Banner>
    );
  }
  const { advice } = FINDINGS[outcome.finding];
  return (
    <Card padding={0} gap={0}>
      <Signal light={outcome.result} text={outcome.message} />
      <Column gap={12} paddingX={16} paddingY={12}>
        {outcome.member && <Holder member={outcome.member} />}
        <Row gap={8}>
          <Text variant="small" color={advice ? 'text' : 'muted'} grow>
            {advice ?? `Checked at ${formatWhen(outcome.at)}`}
          </Text>
          {again}
        </Row>
      </Column>
    </Card>
  );
}

function Holder({ member }: { member: NonNullable<Scan['member']> }) {
  return (
    <Row gap={16}>
      <Avatar name={member.name} picture={member.photo} size={120} />
      <Column grow gap={4}>
        <Text variant="heading">{member.name}</Text>
        <Text weight="mono">{member.number}</Text>
        <Text variant="small" color="muted">
          {describePerson(member)}
        </Text>
        {member.expiresAt ? (
          <Text variant="small" color="muted">{`Term to ${formatDay(member.expiresAt)}`}</Text>
        ) : null}
        {!member.photo && (
          <Text variant="small" weight="semibold">
            No photo: ask for other ID.
          </Text>
        )}
      </Column>
    </Row>
  );
}
