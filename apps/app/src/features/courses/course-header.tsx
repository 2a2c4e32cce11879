import type { Course } from '@rollbook/contract/courses';
import { spellAwards } from '@rollbook/contract/credits';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useCommunity } from '@/platform/community';
import {
  Button,
  Column,
  dotted,
  formatCount,
  formatDayOf,
  InkCard,
  Row,
  SheetButton,
  StatusPill,
  Text,
  useWidth,
} from '@/ui';
import { EnrolForm } from './enrol-form';
import { RatingsLine, StepsBar } from './parts';
import { STATES } from './words';

export function CourseHeader({ course }: { course: Course }) {
  const { title, summary, lessonCount, price, enrolment } = course;
  const { money } = useCommunity();
  const isNarrow = useWidth() === 'narrow';
  return (
    <InkCard padding={isNarrow ? 16 : 24}>
      <Column gap={8}>
        <Text variant="caption">
          {dotted(
            formatCount(lessonCount, 'lesson'),
            spellAwards(course.credits),
            !enrolment && (price > 0 ? money(price) : 'Free'),
          )}
        </Text>
        <Text variant="title" level={2}>
          {title}
        </Text>
        {summary ? <Text color="muted">{summary}</Text> : null}
        <RatingsLine ratings={course.ratings} />
      </Column>
      {enrolment && <Place {...enrolment} />}
      <MainAction course={course} />
    </InkCard>
  );
}

const NOTES: Record<string, string> = {
  invited: 'You have been given a place.',
  unpaid: 'It opens once your bill is settled.',
};

function Place({ state, progress, completedAt }: NonNullable<Course['enrolment']>) {
  if (state === 'learning') return <StepsBar steps={progress} />;
  return (
    <Row wrap gap={8}>
      <StatusPill {...STATES[state]} />
      <Text variant="small" color="muted">
        {completedAt ? formatDayOf(completedAt) : NOTES[state]}
      </Text>
    </Row>
  );
}

function MainAction({ course }: { course: Course }) {
  const { id, enrolment, continueWith, can } = course;
  const { path } = useCommunity();
  const align = useWidth() === 'narrow' ? 'stretch' : 'flex-start';

  function button() {
    if (enrolment?.state === 'unpaid')
      return <Button kind="primary" label="See the bill" href={path('payments', enrolment.billId ?? '')} />;
    if (can.enrol) {
      return (
        <SheetButton
          kind="primary"
          label={enrolment ? 'Accept the terms' : 'Enrol'}
          title="Terms of the course"
        >
          {(close) => <EnrolForm course={course} close={close} />}
        </SheetButton>
      );
    }
    if (!continueWith) return null;
    return (
      <Button
        kind="primary"
        label="Continue"
        icon={ArrowRight}
        href={path('courses', id, 'lessons', continueWith)}
      />
    );
  }
  const action = button();
  return action && <Column align={align}>{action}</Column>;
}
