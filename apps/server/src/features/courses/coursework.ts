import { slot, type Reader } from '#platform';

/** Something besides its lessons that a course asks for, as it stands for one learner. */
export interface Task {
  courseId: string;
  title: string;
  dueAt: string | null;
  /** `todo`: not handed in, or sent back. `waiting`: with the faculty. */
  state: 'todo' | 'waiting' | 'passed';
  /** The screen it opens, below the community's path. */
  path: string[];
}

/**
 * Gives every task of these courses, in a fixed number of queries. Tasks count toward completion, progress, the next
 * step and the overview. Whoever provides them calls `checkCompletion` when one learner's state changes, and
 * `recheckCourse` when a task is added or removed.
 */
export const coursework =
  slot<(ctx: Reader, courseIds: string[], membershipId: string) => Promise<Task[]>>('coursework');

export async function tasksOf(ctx: Reader, courseIds: string[], membershipId: string) {
  const tasks: Task[] = [];
  for (const list of ctx.provided(coursework)) tasks.push(...(await list(ctx, courseIds, membershipId)));
  return tasks;
}
