import type { Course } from '@rollbook/contract/courses';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import { useCommunity } from '@/platform/community';
import { dotted, EmptyState, Icon, ListRow, RowsCard } from '@/ui';
import { availableFrom, LESSON_TYPES } from './words';

export function LessonRows({ course, currentId }: { course: Course; currentId?: string }) {
  const { path } = useCommunity();
  if (course.lessons.length === 0)
    return (
      <EmptyState icon={BookOpen} title="No lessons yet" text="They appear here as the faculty add them." />
    );
  return (
    <RowsCard>
      {course.lessons.map(({ id, title, type, done, locked, accessibleFrom }, index) => (
        <ListRow
          key={id}
          leading={
            <Icon
              icon={locked ? Lock : done ? CircleCheck : LESSON_TYPES[type].icon}
              color={locked ? 'muted' : done ? 'good' : 'accent'}
            />
          }
          title={`${index + 1}. ${title}`}
          subtitle={dotted(LESSON_TYPES[type].label, done && 'Done', locked && availableFrom(accessibleFrom))}
          selected={id === currentId}
          navigation={currentId ? 'replace' : 'push'}
          href={course.can.read ? path('courses', course.id, 'lessons', id) : undefined}
        />
      ))}
    </RowsCard>
  );
}
