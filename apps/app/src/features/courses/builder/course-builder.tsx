import { courses, courseTopic } from '@rollbook/contract/courses';
import { teaching, type CoursePlan } from '@rollbook/contract/teaching';
import { useLocalSearchParams } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import Plus from 'lucide-react-native/icons/plus';
import { useLive, useRead, useWrite } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import {
  Button,
  Column,
  ConfirmButton,
  formatCount,
  QueryView,
  Row,
  Screen,
  SheetButton,
  StatusPill,
  Tabs,
} from '@/ui';
import { ClassForm } from '../classes/class-form';
import { ClassGroups } from '../classes/class-groups';
import { Learners } from '../overview/learners';
import { useTabs, type Extras } from '../tabs';
import { STATUSES } from '../words';
import { BuilderMenu } from './builder-menu';
import { DetailsForm } from './details-form';
import { EnrolByHand } from './enrol-by-hand';
import { LessonPlanner } from './lesson-planner';

/** `tabs` follow Live Classes. `panels` follow the form in Details. */
export function CourseBuilder({ tabs = [], panels }: Extras<CoursePlan>) {
  const { courseId } = useLocalSearchParams<{ courseId: string }>();
  const { path } = useCommunity();
  const query = useRead(teaching.get, { courseId });
  useLive(query.data && courseTopic(courseId), [teaching.get, courses.classes]);

  const learners = (plan: CoursePlan) => (
    <Learners courseId={courseId}>
      {plan.status === 'published' && <EnrolByHand courseId={courseId} />}
    </Learners>
  );
  const details = (plan: CoursePlan) => (
    <>
      <DetailsForm plan={plan} />
      {panels?.(plan)}
    </>
  );
  const { current, bar } = useTabs<CoursePlan>(
    { value: 'lessons', label: 'Lessons', show: (plan) => <LessonPlanner plan={plan} /> },
    { value: 'classes', label: 'Live Classes', show: (plan) => <ClassPlanner plan={plan} /> },
    ...tabs,
    { value: 'learners', label: 'Learners', show: learners, fill: true },
    { value: 'details', label: 'Details', show: details },
  );

  return (
    <Screen
      title={query.data?.title ?? 'Course'}
      width="page"
      fill={current.fill}
      back={path('admin', 'learning')}
      menu={query.data && <BuilderMenu plan={query.data} />}
    >
      <QueryView query={query}>
        {(plan) => (
          <Column gap={16} grow={current.fill}>
            <Row wrap gap={8}>
              <StatusPill {...STATUSES[plan.status]} />
              <Column grow />
              <Button
                label="Preview"
                aria-label="Preview as a learner"
                icon={Eye}
                href={path('courses', courseId)}
              />
              {plan.can.publish && <PublishButton plan={plan} />}
            </Row>
            <Tabs {...bar} />
            {current.show(plan)}
          </Column>
        )}
      </QueryView>
    </Screen>
  );
}

function PublishButton({ plan: { id, status, lessons, price, categoryIds } }: { plan: CoursePlan }) {
  const { money } = useCommunity();
  const { run, ...state } = useWrite(teaching.publish, { done: 'The course is open.' });
  const who =
    categoryIds.length > 0
      ? `Members of ${formatCount(categoryIds.length, 'category', 'categories')}`
      : 'Every member';
  const ready = formatCount(lessons.filter(({ empty, removed }) => !empty && !removed).length, 'lesson');
  const label = status === 'draft' ? 'Publish' : 'Reopen';
  return (
    <ConfirmButton
      kind="primary"
      label={label}
      question={{
        title: `${label} this course?`,
        text: `${who} can then enrol, ${price > 0 ? `for ${money(price)}` : 'free of charge'}. It has ${ready} so far, and whoever finishes all that it holds has completed it for good.`,
      }}
      {...state}
      onPress={() => run({ courseId: id })}
    />
  );
}

function ClassPlanner({ plan: { id, can } }: { plan: CoursePlan }) {
  return (
    <>
      {can.edit && (
        <Row>
          <SheetButton label="Schedule a class" icon={Plus}>
            {(close) => <ClassForm courseId={id} close={close} />}
          </SheetButton>
        </Row>
      )}
      <ClassGroups courseId={id} />
    </>
  );
}
