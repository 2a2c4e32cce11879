import { z } from 'zod';
import { DoorEvent } from './event-summary';
import { operations } from './operation';
import { pageOf } from './schemas';

// Apart from the rest of `analytics` and `door`, so that Home loads no more than this.

export const Queue = z.enum([
  'applications',
  'verifications',
  'submissions',
  'questions',
  'reports',
  'claims',
  'bills',
  'overpayments',
  'renewals',
  'deliveries',
]);
export type Queue = z.infer<typeof Queue>;

export const { work: waitingWork } = operations('analytics', {
  work: {
    method: 'GET',
    path: '/c/:slug/work',
    summary: 'How much waits in each queue that my duties cover',
    output: pageOf(z.object({ id: Queue, count: z.number() })),
  },
});

export const { events: openDoors } = operations('door', {
  events: {
    method: 'GET',
    path: '/c/:slug/doors',
    summary: 'The events within a day of now whose door I may keep, with their counts',
    output: pageOf(DoorEvent),
  },
});
