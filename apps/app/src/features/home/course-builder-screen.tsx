import { ActivityPlanner } from '@/features/activities/faculty/activity-planner';
import { CourseBuilder } from '@/features/courses/builder/course-builder';

/** Where the features above `courses` add their tabs and panels. */
export function CourseBuilderScreen() {
  return (
    <CourseBuilder
      tabs={[{ value: 'activities', label: 'Activities', show: (plan) => <ActivityPlanner plan={plan} /> }]}
    />
  );
}
