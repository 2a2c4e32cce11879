import { activities, type OwnWork } from '@rollbook/contract/activities';
import { useLocalSearchParams } from 'expo-router';
import { refresh, useRead } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { Column, QueryView, RichText, Screen, Section, Skeleton, Text } from '@/ui';
import { AttemptCard } from './attempt-card';
import { HandIn } from './hand-in';
import { LogBook } from './log-book';
import { useLiveWork } from './use-live-work';
import { describeActivity, KINDS } from './words';

export function ActivityScreen() {
  const { courseId, id } = useLocalSearchParams<{ courseId: string; id: string }>();
  const query = useRead(activities.get, { activityId: id });
  useLiveWork(courseId);
  return (
    <Screen
      title={query.data ? KINDS[query.data.activity.kind].label : 'Activity'}
      back={`${useCommunity().path('courses', courseId)}?tab=activities`}
      onRefresh={refresh}
    >
      <QueryView query={query} skeleton={<Skeleton blocks={[56, 120, 160]} />}>
        {(work) => <Work key={id} work={work} />}
      </QueryView>
    </Screen>
  );
}

function Work({ work }: { work: OwnWork }) {
  const { activity } = work;
  const [latest, ...earlier] = work.attempts;
  return (
    <>
      <Column gap={8}>
        <Text variant="caption">{activity.course}</Text>
        <Text variant="title" level={2}>
          {activity.title}
        </Text>
        <Text variant="small" color="muted">
          {describeActivity(activity)}
        </Text>
      </Column>
      {activity.instructions.length > 0 && <RichText value={activity.instructions} />}
      {latest && <AttemptCard attempt={latest} kind={activity.kind} />}
      {activity.kind === 'logbook' && <LogBook work={work} />}
      <HandIn work={work} />
      {earlier.length > 0 && (
        <Section title="Earlier attempts">
          {earlier.map((attempt) => (
            <AttemptCard key={attempt.id} attempt={attempt} kind={activity.kind} />
          ))}
        </Section>
      )}
    </>
  );
}
