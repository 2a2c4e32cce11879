import { phaseOf, type NextStep } from '@rollbook/contract/next-step';
import { STUCK_AFTER_DAYS } from '@rollbook/contract/teaching';
import { later } from '#platform';
import type { Task } from './coursework';
import type { Outline } from './outline';

/** One learner's way through one course. */
export interface Journey extends Outline {
  id: string;
  title: string;
  tasks: Task[];
  completedLessonIds: string[];
  completedAt: string | null;
}

type Step = Omit<NextStep, 'link'> & { path: string[] };
type Work = Pick<Journey, 'lessons' | 'tasks' | 'completedLessonIds'>;

const DAY_MS = 24 * 3600_000;

export const isLocked = ({ accessibleFrom }: { accessibleFrom: string | null }, now: string) =>
  accessibleFrom !== null && now < accessibleFrom;

function lessonsLeft({ lessons, completedLessonIds }: Work) {
  const done = new Set(completedLessonIds);
  return lessons.filter(({ id }) => !done.has(id));
}

const count = ({ tasks }: Work, wanted: Task['state']) =>
  tasks.filter(({ state }) => state === wanted).length;

export const stepsOf = (work: Work) => ({
  done: work.lessons.length - lessonsLeft(work).length + count(work, 'passed'),
  total: work.lessons.length + work.tasks.length,
});

/** What an enrolment keeps for the overview. Nobody is stuck while they wait for a lesson to open, or for the faculty. */
export function figuresOf(work: Work, lastActiveAt: string) {
  const { done, total } = stepsOf(work);
  const [ableFrom] = [
    ...lessonsLeft(work).map((lesson) =>
      isLocked(lesson, lastActiveAt) ? lesson.accessibleFrom : lastActiveAt,
    ),
    ...(count(work, 'todo') > 0 ? [lastActiveAt] : []),
  ].sort();
  return {
    stepsDone: done,
    stepsTotal: total,
    waiting: count(work, 'waiting'),
    stuckFrom: ableFrom ? later(ableFrom, { days: STUCK_AFTER_DAYS }) : null,
  };
}

/** The last lesson opened, or else the first that is not done, preferring one that is open. */
export function lessonToContinue(work: Work, lastLessonId: string | null, now: string) {
  const left = lessonsLeft(work);
  const last = work.lessons.find(({ id }) => id === lastLessonId);
  return (last ?? left.find((lesson) => !isLocked(lesson, now)) ?? left[0])?.id ?? null;
}

const URGENCY = { now: 0, withinADay: 1, openLesson: 2, dated: 3, undated: 4 };

function stepsAhead(journey: Journey, now: string): (Step & { urgency: number })[] {
  const { id: courseId, title: course, completedAt } = journey;
  const tomorrow = new Date(Date.parse(now) + DAY_MS).toISOString();
  const urgencyAt = (at: string) =>
    at <= now ? URGENCY.now : at <= tomorrow ? URGENCY.withinADay : URGENCY.dated;

  const classes = journey.classes
    .filter((liveClass) => phaseOf(liveClass, now) !== 'ended')
    .map(({ id, title, startsAt: at }) => {
      const path = ['courses', courseId, 'classes', id];
      return { kind: 'class' as const, title, course, at, path, urgency: urgencyAt(at) };
    });
  if (completedAt) return classes;

  const tasks = journey.tasks
    .filter(({ state }) => state === 'todo')
    .map(({ title, dueAt: at, path }) => {
      return {
        kind: 'activity' as const,
        title,
        course,
        at,
        path,
        urgency: at ? urgencyAt(at) : URGENCY.undated,
      };
    });
  const lessons = lessonsLeft(journey).map((lesson) => {
    const at = isLocked(lesson, now) ? lesson.accessibleFrom : null;
    const path = ['courses', courseId, 'lessons', lesson.id];
    const urgency = at ? URGENCY.dated : URGENCY.openLesson;
    return { kind: 'lesson' as const, title: lesson.title, course, at, path, urgency };
  });
  return [...classes, ...tasks, ...lessons];
}

/** The most urgent step and, of those, the nearest in time. Between equals the earlier journey wins. */
export function nextStepOf(journeys: Journey[], now: string): Step | undefined {
  const distance = ({ at }: Step) => (at ? Math.abs(Date.parse(at) - Date.parse(now)) : 0);
  return journeys
    .flatMap((journey) => stepsAhead(journey, now))
    .sort((a, b) => a.urgency - b.urgency || distance(a) - distance(b))[0];
}
