import { z } from 'zod';
import { MAX_QR_LENGTH } from './cards';
import { RegistrationStatus, WalkInTicket } from './event-summary';
import { Person } from './members';
import { operations } from './operation';
import { Newcomer } from './organizing';
import { Id, Instant, PageInput, pageOf, Search } from './schemas';
import { openDoors } from './todays-work';

/** Every change to an event's registrations, for its staff. */
export const doorTopic = (eventId: string) => `door:${eventId}`;

export const DoorFinding = z.enum([
  'checked_in',
  'already_in',
  'unpaid',
  'waitlisted',
  'not_registered',
  'suspended',
  'old_code',
  'other_event',
  'unknown_code',
]);
export type DoorFinding = z.infer<typeof DoorFinding>;

export const Arrival = Person.extend({
  status: RegistrationStatus.nullable(),
  ticket: z.string().nullable(),
  checkedInAt: Instant.nullable(),
});
export type Arrival = z.infer<typeof Arrival>;

export const DoorAnswer = z.object({
  finding: DoorFinding,
  person: Arrival.nullable(),
  walkInTicket: WalkInTicket.nullable().describe('What someone with no seat is billed for if admitted.'),
});
export type DoorAnswer = z.infer<typeof DoorAnswer>;

export const door = operations('door', {
  events: openDoors,
  find: {
    method: 'GET',
    path: '/c/:slug/doors/:id/people',
    summary: 'Find an attendee or a current member by name',
    input: PageInput.extend({ q: Search }),
    output: pageOf(Arrival),
  },
  check: {
    method: 'POST',
    path: '/c/:slug/doors/:id/check-ins',
    summary: 'Check someone in by their card, their ticket or their id, if they are registered',
    input: z
      .object({ code: z.string().max(MAX_QR_LENGTH).optional(), membershipId: Id.optional() })
      .refine(({ code, membershipId }) => (code === undefined) !== (membershipId === undefined), {
        path: ['code'],
        error: 'Send either a code or a person.',
      }),
    output: DoorAnswer,
  },
  admit: {
    method: 'POST',
    path: '/c/:slug/doors/:id/admissions',
    summary: 'Check someone in all the same. A walk-in takes a seat, and is billed for it',
    input: Newcomer,
    output: DoorAnswer,
  },
  undo: {
    method: 'DELETE',
    path: '/c/:slug/doors/:id/check-ins/:membershipId',
    summary: 'Undo a check-in, and take back its credits and certificate',
  },
});
