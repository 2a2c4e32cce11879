import { activities, type ListedActivity } from '@rollbook/contract/activities';
import { useRead } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { useNow } from '@/platform/use-now';
import { EmptyState, ListRow, QueryView, RowsCard, StatusPill } from '@/ui';
import { useLiveWork } from './use-live-work';
import { describeActivity, KINDS, RESULTS } from './words';

export function ActivityRows({ courseId }: { courseId: string }) {
  const { path } = useCommunity();
  const query = useRead(activities.list, { courseId });
  const now = useNow();
  useLiveWork(courseId);

  function pillOf({ status, dueAt, removed }: ListedActivity) {
    if (status) return <StatusPill {...RESULTS[status]} />;
    return !removed && dueAt !== null && dueAt < now && <StatusPill label="Overdue" tone="bad" />;
  }
  return (
    <QueryView
      query={query}
      empty={
        <EmptyState
          icon={KINDS.assignment.icon}
          title="No activities"
          text="This course has nothing to hand in."
        />
      }
    >
      {({ items }) => (
        <RowsCard>
          {items.map((activity) => (
            <ListRow
              key={activity.id}
              icon={KINDS[activity.kind].icon}
              title={activity.title}
              subtitle={describeActivity(activity)}
              href={path('courses', courseId, 'activities', activity.id)}
              trailing={pillOf(activity)}
            />
          ))}
        </RowsCard>
      )}
    </QueryView>
  );
}
