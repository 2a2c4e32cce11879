import type { LogEntry } from '@rollbook/contract/activities';
import { useState, type ReactNode } from 'react';
import { Attachments } from '@/features/courses/attachments';
import {
  Banner,
  Button,
  Column,
  dotted,
  formatCount,
  formatDay,
  Row,
  RowsCard,
  StatusPill,
  Text,
  type Status,
} from '@/ui';

const REVIEWS: Record<NonNullable<LogEntry['review']>, Status> = {
  signed: { label: 'Signed off', tone: 'good' },
  queried: { label: 'Queried', tone: 'warn' },
};
const AT_A_TIME = 30;

export const hoursIn = (entries: LogEntry[]) => entries.reduce((sum, { hours }) => sum + hours, 0);

export function Entries({
  entries,
  actionsOf,
}: {
  entries: LogEntry[];
  actionsOf: (entry: LogEntry) => ReactNode;
}) {
  const [shown, setShown] = useState(AT_A_TIME);
  // A queried entry must not hide among the older ones.
  const listed = entries.filter(({ review }, index) => index < shown || review === 'queried');
  return (
    <>
      <RowsCard>
        {listed.map((entry) => (
          <Entry key={entry.id} {...entry} actions={actionsOf(entry)} />
        ))}
      </RowsCard>
      {listed.length < entries.length && (
        <Button kind="quiet" label="Show earlier entries" onPress={() => setShown(shown + AT_A_TIME)} />
      )}
    </>
  );
}

function Entry({ day, hours, text, files, review, note, actions }: LogEntry & { actions: ReactNode }) {
  return (
    <Column role="article" aria-label={formatDay(day)} padding={16} gap={8}>
      <Row gap={8}>
        <Text grow variant="small" weight="semibold">
          {dotted(formatDay(day), formatCount(hours, 'hour'))}
        </Text>
        {review && <StatusPill {...REVIEWS[review]} />}
      </Row>
      <Text selectable>{text}</Text>
      <Attachments files={files} />
      {note ? <Banner tone="warn" text={note} /> : null}
      {actions ? (
        <Row gap={8} wrap>
          {actions}
        </Row>
      ) : null}
    </Column>
  );
}
