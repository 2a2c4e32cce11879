import { credits, SOURCE_NAMES } from '@rollbook/contract/credits';
import Download from 'lucide-react-native/icons/download';
import { CREDIT_STANDINGS } from '@/features/members/words';
import { useDownload, useList, useRead } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import {
  Button,
  Card,
  Column,
  dotted,
  FigureRow,
  formatCount,
  formatDay,
  ListRow,
  Progress,
  QueryView,
  Row,
  RowsCard,
  Section,
  ShowMore,
  StatusPill,
  Text,
} from '@/ui';

/** Left out, the user's own. */
interface Whose {
  membershipId?: string;
}

export function ProgressCard(whose: Whose) {
  const progress = useRead(credits.progress, whose).data?.progress;
  return (
    progress && (
      <Card>
        <Row gap={12} align="flex-start">
          <Text
            grow
            weight="semibold"
          >{`${formatDay(progress.startsOn)} to ${formatDay(progress.endsOn)}`}</Text>
          <StatusPill {...CREDIT_STANDINGS[progress.standing]} />
        </Row>
        {progress.needs.map(({ kind, earned, hours }) => (
          <Column key={kind} gap={4}>
            <FigureRow label={kind} value={`${earned.toLocaleString()} of ${formatCount(hours, 'hour')}`} />
            <Progress label={kind} share={Math.min(1, earned / hours)} />
          </Column>
        ))}
      </Card>
    )
  );
}

export function Transcript({ title = 'Earned', limit, ...whose }: Whose & { title?: string; limit: number }) {
  const list = useList(credits.list, { ...whose, limit });
  const download = useDownload(credits.transcript, whose, 'Transcript.pdf');
  return (
    <Section title={title} action={<Button kind="quiet" icon={Download} label="Transcript" {...download} />}>
      <QueryView
        query={list}
        empty={
          <Card>
            <Text color="muted">No credits yet. Courses, events and approved claims give them.</Text>
          </Card>
        }
      >
        {(earned) => (
          <RowsCard>
            {earned.map((credit) => (
              <ListRow
                key={credit.id}
                title={credit.title}
                subtitle={dotted(credit.kind, SOURCE_NAMES[credit.source], formatDay(credit.earnedOn))}
                trailing={<Text weight="semibold">{`${credit.hours.toLocaleString()}\u00a0h`}</Text>}
              />
            ))}
          </RowsCard>
        )}
      </QueryView>
      <ShowMore list={list} />
    </Section>
  );
}

/** On a member's record. */
export function CreditsPanel({ id }: { id: string }) {
  const kinds =
    useRead(credits.scheme, {}, { enabled: useCommunity().can(credits.scheme) }).data?.kinds ?? [];
  return (
    kinds.length > 0 && (
      <Column gap={8}>
        <Transcript title="Credits" membershipId={id} limit={5} />
        <ProgressCard membershipId={id} />
      </Column>
    )
  );
}
