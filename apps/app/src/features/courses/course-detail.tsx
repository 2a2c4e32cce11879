import { courses, type Course } from '@rollbook/contract/courses';
import { useLocalSearchParams } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import { describePerson } from '@/features/members/words';
import { refresh, useList } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import {
  Banner,
  Button,
  Column,
  ListRow,
  QueryView,
  RowsCard,
  Screen,
  Section,
  Skeleton,
  Tabs,
  Text,
  useWidth,
  WithAside,
  withLinks,
} from '@/ui';
import { ClassGroups } from './classes/class-groups';
import { CourseHeader } from './course-header';
import { CourseMenu } from './course-menu';
import { NextStepPanel } from './home-panels';
import { LessonRows } from './lesson-rows';
import { RatingPrompt, Reviews } from './reviews';
import { useTabs, type Extras } from './tabs';
import { useCourse } from './use-course';

/** `tabs` follow Live Classes, for those who may read the course. `panels` stand between its header and its tabs. */
export function CourseDetail({ tabs = [], panels }: Extras<Course>) {
  const { courseId } = useLocalSearchParams<{ courseId: string }>();
  const { path } = useCommunity();
  const query = useCourse(courseId);
  const reviews = useList(courses.reviews, { courseId, limit: 5 });
  const { current, bar } = useTabs<Course>(
    { value: 'content', label: 'Content', show: (course) => <LessonRows course={course} /> },
    { value: 'classes', label: 'Live Classes', show: () => <ClassGroups courseId={courseId} /> },
    ...tabs,
  );
  const hasAside = useWidth() === 'wide' || current.value === 'content';

  return (
    <Screen
      title="Course"
      width="page"
      back={path('courses')}
      menu={query.data && <CourseMenu course={query.data} />}
      onRefresh={refresh}
    >
      <QueryView query={query} skeleton={<Skeleton blocks={[200, 44, 240]} />}>
        {(course) => (
          <WithAside
            aside={
              hasAside && (
                <>
                  <About course={course} />
                  <Reviews course={course} list={reviews} />
                </>
              )
            }
          >
            <Standing course={course} />
            <CourseHeader course={course} />
            {panels?.(course)}
            <RatingPrompt course={course} />
            {current.value === 'content' && course.nextStep?.kind !== 'lesson' && (
              <NextStepPanel step={course.nextStep} />
            )}
            {course.can.read ? (
              <Column gap={16}>
                <Tabs {...bar} />
                {current.show(course)}
              </Column>
            ) : (
              <Section title="Content">
                <LessonRows course={course} />
              </Section>
            )}
          </WithAside>
        )}
      </QueryView>
    </Screen>
  );
}

function Standing({ course: { id, status, can } }: { course: Course }) {
  const { path } = useCommunity();
  if (status === 'archived')
    return <Banner tone="neutral" text="This course is archived. You can still read it." />;
  if (!can.teach || can.learn) return null;
  return (
    <Banner icon={Eye} text="This is how learners see it. Nothing that you open here counts as progress.">
      <Button kind="quiet" label="Edit the course" navigation="switch" href={path('admin', 'learning', id)} />
    </Banner>
  );
}

function About({ course: { description, faculty } }: { course: Course }) {
  return (
    <>
      {description ? (
        <Section title="About">
          <Text selectable>{withLinks(description)}</Text>
        </Section>
      ) : null}
      {faculty.length > 0 && (
        <Section title="Faculty">
          <RowsCard>
            {faculty.map((person) => (
              <ListRow key={person.id} person={person} subtitle={describePerson(person)} />
            ))}
          </RowsCard>
        </Section>
      )}
    </>
  );
}
