import { courses, CourseTab, type CourseSummary } from '@rollbook/contract/courses';
import { teaching } from '@rollbook/contract/teaching';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { z } from 'zod';
import { useList } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { useAddressState } from '@/platform/use-address-state';
import {
  Button,
  Card,
  CardList,
  Column,
  dotted,
  EmptyState,
  formatCount,
  labelledOptions,
  Row,
  Screen,
  StatusPill,
  Tabs,
  Text,
  Touchable,
} from '@/ui';
import { RatingsLine, StepsBar } from './parts';
import { STATES } from './words';

const TABS = {
  enrolled: {
    label: 'Enrolled',
    title: 'You are in no course yet',
    text: 'Those that you join appear here.',
  },
  available: {
    label: 'Available',
    title: 'Nothing new to join',
    text: 'Courses appear here as they are published.',
  },
  archived: {
    label: 'Archived',
    title: 'No archived courses',
    text: 'When a course of yours closes, you can still read it here.',
  },
};
const Address = z.object({ tab: CourseTab.default('enrolled') });

export function CoursesScreen() {
  const { can, path } = useCommunity();
  const [{ tab }, change] = useAddressState(Address);
  return (
    <Screen
      title="Courses"
      fill
      actions={can(teaching.overview) && <Button label="Manage courses" href={path('admin', 'learning')} />}
    >
      <Tabs tabs={labelledOptions(TABS)} value={tab} onChange={(chosen) => change({ tab: chosen })} />
      <CardList
        list={useList(courses.list, { tab })}
        topKey={tab}
        renderItem={(course) => <CourseCard course={course} />}
        empty={
          <EmptyState icon={GraduationCap} {...TABS[tab]}>
            {tab === 'enrolled' && (
              <Button
                kind="primary"
                label="See what is available"
                onPress={() => change({ tab: 'available' })}
              />
            )}
          </EmptyState>
        }
      />
    </Screen>
  );
}

function CourseCard({ course }: { course: CourseSummary }) {
  const { id, title, summary, lessonCount, price, ratings, enrolment } = course;
  const { path, money } = useCommunity();
  return (
    <Touchable solid href={path('courses', id)}>
      <Card gap={12}>
        <Column gap={4}>
          <Text variant="caption">
            {dotted(formatCount(lessonCount, 'lesson'), !enrolment && (price > 0 ? money(price) : 'Free'))}
          </Text>
          <Text variant="heading">{title}</Text>
          {summary ? <Text color="muted">{summary}</Text> : null}
        </Column>
        {!enrolment && <RatingsLine ratings={ratings} />}
        {enrolment && (
          <Row>
            {enrolment.state === 'learning' ? (
              <StepsBar steps={enrolment.progress} />
            ) : (
              <StatusPill {...STATES[enrolment.state]} />
            )}
          </Row>
        )}
      </Card>
    </Touchable>
  );
}
