import { evaluation, SUBMISSIONS_TOPIC, type Attempt, type Submission } from '@rollbook/contract/activities';
import { useLocalSearchParams } from 'expo-router';
import { DocumentViewer } from '@/features/files/document-viewer';
import { useLive, useRead } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import {
  Card,
  dotted,
  formatCount,
  ListRow,
  QueryView,
  RichText,
  RowsCard,
  Screen,
  Section,
  WithAside,
} from '@/ui';
import { AttemptCard } from '../attempt-card';
import { Entries, hoursIn } from '../entries';
import { EntryReview, VerdictForm } from './verdict';

export function SubmissionScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  useLive(SUBMISSIONS_TOPIC, [evaluation.get]);
  return (
    <Screen title="Submission" width="page" back={useCommunity().path('admin', 'evaluation')}>
      <QueryView query={useRead(evaluation.get, { id }, { save: false })}>
        {({ attempts: [attempt, ...attempts], ...rest }) =>
          attempt && <Review key={id} {...{ ...rest, attempt, attempts }} />
        }
      </QueryView>
    </Screen>
  );
}

function Review({ activity, learner, attempt, attempts, entries, can }: Submission & { attempt: Attempt }) {
  const { id, files } = attempt;
  const aside = (
    <>
      {can.evaluate && (
        <Section title="Your decision">
          <Card>
            <VerdictForm id={id} maxScore={activity.maxScore} />
          </Card>
        </Section>
      )}
      {activity.instructions.length > 0 && (
        <Section title="What was asked">
          <RichText value={activity.instructions} />
        </Section>
      )}
      {attempts.length > 0 && (
        <Section title="Earlier attempts">
          {attempts.map((earlier) => (
            <AttemptCard key={earlier.id} attempt={earlier} kind={activity.kind} />
          ))}
        </Section>
      )}
    </>
  );
  return (
    <WithAside aside={aside}>
      <RowsCard>
        <ListRow person={learner} subtitle={dotted(activity.title, activity.course)} />
      </RowsCard>
      <AttemptCard attempt={{ ...attempt, files: [] }} kind={activity.kind} />
      {files.map((file) => (
        <DocumentViewer key={file.id} file={file} />
      ))}
      {entries.length > 0 && (
        <Section
          title={dotted(
            formatCount(entries.length, 'entry', 'entries'),
            formatCount(hoursIn(entries), 'hour'),
          )}
        >
          <Entries
            entries={entries}
            actionsOf={(entry) => can.evaluate && <EntryReview {...{ id, entry }} />}
          />
        </Section>
      )}
    </WithAside>
  );
}
