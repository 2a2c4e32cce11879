import { courses, type Course, type Lesson } from '@rollbook/contract/courses';
import { router, useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useEffectEvent } from 'react';
import { DocumentViewer } from '@/features/files/document-viewer';
import { Player } from '@/features/files/video/player';
import { call, useRead, useWrite } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import {
  Button,
  Column,
  Divider,
  EmptyState,
  IconButton,
  QueryView,
  RichText,
  Row,
  Screen,
  Skeleton,
  StatusPill,
  Text,
  useWidth,
  WithAside,
} from '@/ui';
import { LessonRows } from './lesson-rows';
import { useCourse } from './use-course';
import { availableFrom } from './words';

export function LessonScreen() {
  const { courseId, id } = useLocalSearchParams<{ courseId: string; id: string }>();
  const { path } = useCommunity();
  const query = useRead(courses.lesson, { courseId, id });
  const course = useCourse(courseId).data;
  const isWide = useWidth() === 'wide';
  const place = course?.lessons.findIndex((lesson) => lesson.id === id) ?? -1;
  return (
    <Screen
      title={course && place >= 0 ? `Lesson ${place + 1} of ${course.lessons.length}` : 'Lesson'}
      back={path('courses', courseId)}
      width={isWide ? 'page' : 'reading'}
      onRefresh={query.refetch}
    >
      <WithAside aside={isWide && course && <LessonRows course={course} currentId={id} />}>
        <QueryView query={query} skeleton={<Skeleton blocks={[56, 280]} />}>
          {(lesson) => <Study key={id} {...{ lesson, courseId, course, place }} />}
        </QueryView>
      </WithAside>
    </Screen>
  );
}

interface StudyProps {
  lesson: Lesson;
  courseId: string;
  course: Course | undefined;
  place: number;
}

function Study({ lesson, courseId, course, place }: StudyProps) {
  const { id, title, content, done, locked } = lesson;
  const { path, community } = useCommunity();
  const [previous, next] = [place - 1, place + 1].map((at) => {
    const neighbour = course?.lessons[at];
    return neighbour && path('courses', courseId, 'lessons', neighbour.id);
  });
  const counts = (course?.can.learn ?? false) && !locked;

  const opening = useWrite(courses.openLesson, { refreshes: [courses.get], onError: () => undefined });
  const noteOpened = useEffectEvent(() => opening.run({ courseId, id }));
  useEffect(() => {
    if (counts) noteOpened();
  }, [counts]);

  const toCourse = () => router.dismissTo(path('courses', courseId));
  const { run: finish, ...finishing } = useWrite(courses.finishLesson, {
    onDone: ({ completed }) => (next && !completed ? router.replace(next) : toCourse()),
  });
  const finishInPlace = useWrite(courses.finishLesson, {
    onDone: ({ completed }) => completed && toCourse(),
  });

  const file = content?.file && {
    ...content.file,
    renew: async () => (await call(courses.lesson, { courseId, id }, community)).content?.file,
  };
  return (
    <>
      <Column gap={8}>
        <Text variant="caption">{course?.title ?? ' '}</Text>
        <Text variant="title" level={2}>
          {title}
        </Text>
      </Column>
      {locked && (
        <EmptyState
          icon={Lock}
          title={availableFrom(lesson.accessibleFrom) ?? ''}
          text="It opens by itself at that time."
        />
      )}
      {content?.video && (
        <Player
          video={content.video}
          onEnded={() => counts && !done && finishInPlace.run({ courseId, id })}
        />
      )}
      {content && content.text.length > 0 && <RichText value={content.text} />}
      {file && <DocumentViewer file={file} />}
      <Divider />
      <Row gap={8} justify="space-between">
        <IconButton
          label="Previous lesson"
          icon={ChevronLeft}
          navigation="replace"
          href={previous}
          disabled={!previous}
        />
        {done && <StatusPill label="Done" tone="good" />}
        {counts && !done && (
          <Button
            kind="primary"
            label="Mark as done"
            icon={Check}
            {...finishing}
            onPress={() => finish({ courseId, id })}
          />
        )}
        <IconButton
          label="Next lesson"
          icon={ChevronRight}
          navigation="replace"
          href={next}
          disabled={!next}
        />
      </Row>
    </>
  );
}
