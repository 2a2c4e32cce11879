import type { Awards } from '@rollbook/contract/credits';
import type { RegistrationStatus } from '@rollbook/contract/event-summary';
import type { Answers, EventStatus, Question } from '@rollbook/contract/events';
import type { DiscountCode, EventPlan, TicketKind } from '@rollbook/contract/organizing';
import type { Selectable } from 'kysely';
import type { CommunityRow, Json, Tables } from '#platform';

export type EventRow = Selectable<Tables['events']>;
export type RegistrationRow = Omit<Selectable<Tables['registrations']>, 'communityId'>;

declare module '#platform' {
  interface Tables {
    events: CommunityRow & {
      id: string;
      status: EventStatus;
      title: string;
      description: string;
      startsAt: string;
      endsAt: string;
      timeZone: string;
      isOnline: boolean;
      location: string;
      joinUrl: string;
      chapterId: string | null;
      isPublic: boolean;
      capacity: number | null;
      opensAt: string | null;
      closesAt: string | null;
      earlyUntil: string | null;
      refundUntil: string | null;
      tickets: Json<TicketKind[]>;
      codes: Json<DiscountCode[]>;
      questions: Json<Question[]>;
      credits: Json<Awards>;
      creditRule: EventPlan['creditRule'];
      /** Goes up when it is moved or cancelled. Calendars then replace their copy, and earlier timers do nothing. */
      sequence: number;
      /** When a job next looks at its seats. */
      reviewAt: string | null;
      /** These follow from the registrations. `saveRegistration` keeps them, under the event's lock. */
      registeredCount: number;
      waitingCount: number;
      speakerCount: number;
      checkedInCount: number;
      lastPosition: number;
    };
    /** One for each person and event: cancelling and coming back use the same row. */
    registrations: CommunityRow & {
      id: string;
      eventId: string;
      membershipId: string;
      status: RegistrationStatus;
      /** The order in which people asked. */
      position: number;
      registeredAt: string;
      /** The ticket's name and price when it was asked for. */
      ticket: string;
      price: number;
      discountCode: string;
      answers: Json<Answers>;
      isSpeaker: boolean;
      /** The door made it, and its holder never asked for a seat. */
      isWalkIn: boolean;
      /** As typed on the public page. Its ticket shows this, whatever becomes of the record. */
      guestName: string | null;
      billId: string | null;
      heldUntil: string | null;
      checkedInAt: string | null;
      /** Their credits and certificate have been given. */
      isCredited: boolean;
    };
  }
}
