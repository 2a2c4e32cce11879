import { EVERYONE } from '@rollbook/contract/audience';
import { readersAmong } from '#features/courses';
import type { Reader } from '#platform';

/** Where in a course's Q&A something was said, so that only the course's own people are told of it. */
export const settingIn = (
  ctx: Reader,
  course: { id: string; title: string },
  what: string,
  { path }: { path: string[] },
) => ({
  description: `${what} in ${course.title}`,
  path,
  audience: EVERYONE,
  narrow: (ids: string[]) => readersAmong(ctx, course.id, ids),
});
