import type { ReactNode } from 'react';
import { useBackTo } from '@/platform/community';
import { labelledOptions, Screen, Tabs, Toolbar } from '@/ui';
import { CourseChip } from './course-chip';

interface CourseQueueProps<Status extends string> {
  title: string;
  menu: ReactNode;
  statuses: Record<Status, { label: string }>;
  filter: { status: Status; courseId?: string };
  onChange: (changes: { status?: Status; courseId?: string }) => void;
  /** Its table. */
  children: ReactNode;
}

/** A screen of what learners have sent their teachers, by status and course. */
export function CourseQueue<Status extends string>({
  statuses,
  filter,
  onChange,
  children,
  ...screen
}: CourseQueueProps<Status>) {
  return (
    <Screen {...screen} width="full" fill back={useBackTo('admin')}>
      <Tabs
        tabs={labelledOptions(statuses)}
        value={filter.status}
        onChange={(status) => onChange({ status })}
      />
      <Toolbar>
        <CourseChip value={filter.courseId} onChange={(courseId) => onChange({ courseId })} />
      </Toolbar>
      {children}
    </Screen>
  );
}
