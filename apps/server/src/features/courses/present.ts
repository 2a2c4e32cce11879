import type { CourseSummary, EnrolmentState, Steps } from '@rollbook/contract/courses';
import { communityPath } from '@rollbook/contract/links';
import type { Reader } from '#platform';
import { nextStepOf, type Journey } from './progress';
import type { CourseRow } from './tables';

export const SUMMARY = [
  'courses.id',
  'title',
  'summary',
  'status',
  'price',
  'lessonCount',
  'ratingCount',
  'ratingSum',
] as const;

type SummaryRow = Pick<CourseRow, 'id' | Exclude<(typeof SUMMARY)[number], 'courses.id'>> & {
  state: EnrolmentState | null;
  completedAt: string | null;
  billId: string | null;
};

export const presentRatings = ({ ratingCount, ratingSum }: Pick<CourseRow, 'ratingCount' | 'ratingSum'>) => ({
  count: ratingCount,
  average: ratingCount > 0 ? Math.round((ratingSum / ratingCount) * 10) / 10 : null,
});

export function presentSummary(row: SummaryRow, progress: Steps): CourseSummary {
  const { id, title, summary, status, price, lessonCount, state, completedAt, billId } = row;
  const enrolment = state && state !== 'withdrawn' ? { state, progress, completedAt, billId } : null;
  return { id, title, summary, status, price, lessonCount, enrolment, ratings: presentRatings(row) };
}

export function presentNextStep({ community, now }: Reader, journeys: Journey[]) {
  const step = nextStepOf(journeys, now);
  return step ? { ...step, link: communityPath(community.slug, ...step.path) } : null;
}
