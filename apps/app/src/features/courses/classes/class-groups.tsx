import { courses, type LiveClass } from '@rollbook/contract/courses';
import { phaseOf } from '@rollbook/contract/next-step';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Video from 'lucide-react-native/icons/video';
import { Linking } from 'react-native';
import { useRead } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { useNow } from '@/platform/use-now';
import {
  Button,
  Column,
  dotted,
  EmptyState,
  formatDayOf,
  formatTime,
  ListRow,
  QueryView,
  RowsCard,
  Section,
} from '@/ui';

const GROUPS = { live: 'Live now', upcoming: 'Upcoming', ended: 'Ended' };

export function describeHours({ startsAt, endsAt }: LiveClass) {
  const [firstDay, lastDay] = [formatDayOf(startsAt), formatDayOf(endsAt)];
  return `${firstDay}, ${formatTime(startsAt)} to ${lastDay === firstDay ? '' : `${lastDay}, `}${formatTime(endsAt)}`;
}

export function JoinButton({ liveClass, isLive }: { liveClass: LiveClass; isLive: boolean }) {
  return (
    <Button
      kind={isLive ? 'primary' : 'secondary'}
      label="Join"
      aria-label={`Join ${liveClass.title}`}
      icon={ExternalLink}
      onPress={() => void Linking.openURL(liveClass.joinUrl)}
    />
  );
}

export function ClassGroups({ courseId }: { courseId: string }) {
  const { path } = useCommunity();
  const query = useRead(courses.classes, { courseId });
  const now = useNow();

  function group(classes: LiveClass[], phase: string, title: string) {
    const own = classes.filter((liveClass) => phaseOf(liveClass, now) === phase);
    if (own.length === 0) return null;
    return (
      <Column key={phase} role="group" aria-label={title}>
        <Section title={title}>
          <RowsCard>
            {(phase === 'ended' ? own.reverse() : own).map((liveClass) => (
              <ListRow
                key={liveClass.id}
                icon={liveClass.recording ? CirclePlay : Video}
                title={liveClass.title}
                subtitle={dotted(describeHours(liveClass), liveClass.recording && 'Recorded')}
                href={path('courses', courseId, 'classes', liveClass.id)}
                actions={phase === 'live' && <JoinButton liveClass={liveClass} isLive />}
              />
            ))}
          </RowsCard>
        </Section>
      </Column>
    );
  }

  return (
    <QueryView
      query={query}
      empty={
        <EmptyState icon={Video} title="No live classes" text="They appear here as they are scheduled." />
      }
    >
      {({ items: classes }) => (
        <Column gap={24}>
          {Object.entries(GROUPS).map(([phase, title]) => group(classes, phase, title))}
        </Column>
      )}
    </QueryView>
  );
}
