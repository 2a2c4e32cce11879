import { z } from 'zod';
import { Id, Instant } from './schemas';

export const NextStep = z.object({
  kind: z.enum(['lesson', 'activity', 'class']),
  title: z.string(),
  course: z.string(),
  at: Instant.nullable().describe('When it opens, is due or starts.'),
  link: z.string(),
});
export type NextStep = z.infer<typeof NextStep>;

export const UpcomingClass = z.object({
  id: Id,
  title: z.string(),
  course: z.string(),
  startsAt: Instant,
  endsAt: Instant,
  link: z.string(),
});

/** What Home shows of a member's courses. */
export const LearningNews = z.object({ nextStep: NextStep.nullable(), classes: z.array(UpcomingClass) });
export type LearningNews = z.infer<typeof LearningNews>;

export function phaseOf({ startsAt, endsAt }: { startsAt: string; endsAt: string }, now: string) {
  if (now < startsAt) return 'upcoming';
  return now < endsAt ? 'live' : 'ended';
}
