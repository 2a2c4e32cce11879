import { activities, type ActivityKind, type Attempt } from '@rollbook/contract/activities';
import Download from 'lucide-react-native/icons/download';
import { Attachments } from '@/features/courses/attachments';
import { useDownload } from '@/platform/api';
import {
  Button,
  Card,
  Column,
  dotted,
  formatDayOf,
  formatInstant,
  RADIUS,
  Row,
  StatusPill,
  Text,
  withLinks,
} from '@/ui';
import { describeScore, LATE, RESULTS } from './words';

export function AttemptCard({ attempt, kind }: { attempt: Attempt; kind: ActivityKind }) {
  const { id, status, late, text, files, feedback, evaluator, evaluatedAt } = attempt;
  const [name, score] = [`Attempt ${attempt.attempt}`, describeScore(attempt)];
  const downloading = useDownload(activities.attemptPdf, { id }, 'Log book.pdf');
  return (
    <Card role="article" aria-label={name} gap={12}>
      <Row gap={8} align="flex-start">
        <Column grow>
          <Text weight="semibold">{name}</Text>
          <Text variant="small" color="muted">
            {formatInstant(attempt.submittedAt)}
          </Text>
        </Column>
        {late && <StatusPill {...LATE} />}
        <StatusPill {...RESULTS[status]} />
      </Row>
      {text ? <Text selectable>{withLinks(text)}</Text> : null}
      <Attachments files={files} />
      {evaluatedAt ? (
        <Column background="sunken" padding={12} gap={4} style={{ borderRadius: RADIUS.small }}>
          {score ? <Text variant="heading">{score}</Text> : null}
          {feedback ? <Text selectable>{withLinks(feedback)}</Text> : null}
          <Text variant="small" color="muted">
            {dotted(evaluator, formatDayOf(evaluatedAt))}
          </Text>
        </Column>
      ) : null}
      {kind === 'logbook' && (
        <Row>
          <Button kind="quiet" icon={Download} label="This attempt as PDF" {...downloading} />
        </Row>
      )}
    </Card>
  );
}
