import { courses, type LiveClass } from '@rollbook/contract/courses';
import { phaseOf } from '@rollbook/contract/next-step';
import { teaching } from '@rollbook/contract/teaching';
import { useLocalSearchParams } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { download } from '@/features/files/document-actions';
import { CaptionsPicker } from '@/features/files/video/captions-picker';
import { Player } from '@/features/files/video/player';
import { VideoPicker } from '@/features/files/video/video-picker';
import { useRead, useWrite } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { useNow } from '@/platform/use-now';
import {
  Button,
  Column,
  ConfirmButton,
  goBack,
  NoAccess,
  QueryView,
  Row,
  Screen,
  Section,
  SheetButton,
  StatusPill,
  Text,
} from '@/ui';
import { LIVE } from '../home-panels';
import { useCourse } from '../use-course';
import { ClassForm } from './class-form';
import { describeHours, JoinButton } from './class-groups';

const PHASES = {
  live: LIVE,
  upcoming: { label: 'Upcoming', tone: 'accent' },
  ended: { label: 'Ended', tone: 'neutral' },
} as const;

export function ClassScreen() {
  const { courseId, id } = useLocalSearchParams<{ courseId: string; id: string }>();
  const back = `${useCommunity().path('courses', courseId)}?tab=classes`;
  const query = useRead(courses.classes, { courseId });
  const course = useCourse(courseId).data;
  const liveClass = query.data?.items.find((one) => one.id === id);
  return (
    <Screen title="Live class" back={back} onRefresh={query.refetch}>
      <QueryView query={query}>
        {() =>
          liveClass ? (
            <>
              <Summary liveClass={liveClass} course={course?.title} />
              {liveClass.recording && <Player video={liveClass.recording} />}
              {course?.can.build && <Management {...{ courseId, liveClass, back }} />}
            </>
          ) : (
            <NoAccess text="This class has been cancelled." />
          )
        }
      </QueryView>
    </Screen>
  );
}

function Summary({ liveClass, course = ' ' }: { liveClass: LiveClass; course?: string }) {
  const { title, calendarUrl, recording } = liveClass;
  const phase = phaseOf(liveClass, useNow());
  return (
    <Column gap={16}>
      <Column gap={8}>
        <Text variant="caption">{course}</Text>
        <Text variant="title" level={2}>
          {title}
        </Text>
        <Row wrap gap={8}>
          <StatusPill {...PHASES[phase]} />
          <Text color="muted">{describeHours(liveClass)}</Text>
        </Row>
      </Column>
      {phase !== 'ended' && (
        <Row wrap gap={8}>
          <JoinButton liveClass={liveClass} isLive={phase === 'live'} />
          <Button
            label="Add to calendar"
            icon={CalendarPlus}
            onPress={() => download({ url: calendarUrl, name: `${title}.ics`, mime: 'text/calendar' })}
          />
        </Row>
      )}
      {phase !== 'live' && !recording && (
        <Text variant="small" color="muted">
          {phase === 'ended'
            ? 'Learners are told if a recording is added.'
            : 'Learners are reminded an hour before.'}
        </Text>
      )}
    </Column>
  );
}

function Management({ courseId, liveClass, back }: { courseId: string; liveClass: LiveClass; back: string }) {
  const { id, recording } = liveClass;
  const { run: setRecording } = useWrite(teaching.setRecording);
  const { run: remove, ...removing } = useWrite(teaching.removeClass, { onDone: () => goBack(back) });
  return (
    <Section title="For the faculty">
      {recording ? (
        <CaptionsPicker video={recording} />
      ) : (
        <VideoPicker
          label="Recording"
          onUploaded={(video) => setRecording({ courseId, id, videoId: video.id })}
        />
      )}
      <Row wrap gap={8}>
        <SheetButton label="Edit the class">
          {(close) => <ClassForm {...{ courseId, liveClass, close }} />}
        </SheetButton>
        {recording && (
          <ConfirmButton
            kind="danger"
            label="Delete the recording"
            question={{ title: 'Delete the recording?', text: 'It is deleted for good. The class stays.' }}
            onPress={() => setRecording({ courseId, id, videoId: null })}
          />
        )}
        <ConfirmButton
          kind="danger"
          label="Delete the class"
          question={{
            title: 'Delete this class?',
            text: 'It goes for good, with any recording. If it has not ended, every learner is told that it is cancelled.',
          }}
          {...removing}
          onPress={() => remove({ courseId, id })}
        />
      </Row>
    </Section>
  );
}
