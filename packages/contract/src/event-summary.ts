import { z } from 'zod';
import { Id, Instant } from './schemas';

// Apart from `events`, so that Home loads no more than this.

export const EventStatus = z.enum(['draft', 'published', 'cancelled']);
export type EventStatus = z.infer<typeof EventStatus>;

export const RegistrationStatus = z
  .enum(['registered', 'unpaid', 'offered', 'waitlisted', 'cancelled'])
  .describe('`unpaid` and `offered` hold a seat while its bill is open.');
export type RegistrationStatus = z.infer<typeof RegistrationStatus>;

export const EventSummary = z.object({
  id: Id,
  title: z.string(),
  startsAt: Instant,
  endsAt: Instant,
  timeZone: z.string(),
  isOnline: z.boolean(),
  location: z.string(),
  capacity: z.number().nullable(),
  registeredCount: z.number().nullable().describe('Seats taken or held. Null where there is a public page.'),
  isFull: z.boolean(),
  myStatus: RegistrationStatus.nullable(),
});
export type EventSummary = z.infer<typeof EventSummary>;

export const OfficeEvent = EventSummary.omit({ myStatus: true, isFull: true }).extend({
  status: EventStatus,
  registeredCount: z.number().describe('Seats taken or held. Speakers take none.'),
  waitingCount: z.number(),
  speakerCount: z.number(),
  checkedInCount: z.number(),
});
export type OfficeEvent = z.infer<typeof OfficeEvent>;

export const WalkInTicket = z.object({ name: z.string(), price: z.number() });
export type WalkInTicket = z.infer<typeof WalkInTicket>;

export const DoorEvent = OfficeEvent.extend({ guestTicket: WalkInTicket });
export type DoorEvent = z.infer<typeof DoorEvent>;
