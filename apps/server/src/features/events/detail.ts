import { events, guests, type EventDetail } from '@rollbook/contract/events';
import { communityPath } from '@rollbook/contract/links';
import { toRequest } from '@rollbook/contract/request';
import { nameAwards } from '#features/credits';
import { describeDownload } from '#features/files';
import { nameOf } from '#features/members';
import { payUrlOf } from '#features/payments';
import {
  addressWithPass,
  CALENDAR_MIME,
  prepared,
  toICalendar,
  type Member,
  type Reader,
  type RequestContext,
} from '#platform';
import { allowed, isInvited, isOnPublicPage, mayManage } from './access';
import { findEvent, ownRegistration } from './open';
import {
  awaitsHours,
  declaresHours,
  IS_SUSPENDED,
  isLive,
  OWING,
  refundDeadline,
  SEATED,
  seatsShown,
  ticketsFor,
  whyClosed,
  whyNotCancel,
  type Buyer,
} from './rules';
import type { EventRow, RegistrationRow } from './tables';
import { codeOf, openTicket, ticketUrlOf, type TicketKey } from './tickets';

type Key = Record<'id', string>;

interface Viewer {
  buyer: Buyer;
  own?: RegistrationRow | undefined;
  calendarUrl: string | null;
  manages?: boolean;
  isSuspended?: boolean;
}

const countAhead = prepared((db, { eventId, position }: Pick<RegistrationRow, 'eventId' | 'position'>) =>
  db
    .selectFrom('registrations')
    .select(db.fn.countAll<number>().as('ahead'))
    .where('eventId', '=', eventId)
    .where('status', '=', 'waitlisted')
    .where('position', '<', position),
);

const joinUrlFor = (event: EventRow, own?: RegistrationRow) =>
  event.isOnline && event.status === 'published' && own?.status === 'registered' ? event.joinUrl : null;

async function presentOwn(ctx: Reader, own: RegistrationRow, buyer: Buyer) {
  const { eventId, position, status, ticket, answers, billId, heldUntil, checkedInAt } = own;
  // A guest could count the registrations between two of their own.
  const [queue] = buyer && status === 'waitlisted' ? await countAhead(ctx, { eventId, position }) : [];
  const code = SEATED.includes(status) ? codeOf(ctx, own) : null;
  return {
    status,
    ticket,
    answers,
    billId,
    heldUntil,
    checkedInAt,
    code,
    place: queue ? queue.ahead + 1 : null,
  };
}

async function present(ctx: Reader, event: EventRow, viewer: Viewer): Promise<EventDetail> {
  const { now } = ctx;
  const { buyer, own } = viewer;
  const closedBecause = viewer.isSuspended ? IS_SUSPENDED : whyClosed(event, buyer, now);
  return {
    ...event,
    joinUrl: viewer.isSuspended ? null : joinUrlFor(event, own),
    calendarUrl: viewer.calendarUrl,
    closesAt: event.closesAt ?? event.startsAt,
    refundUntil: refundDeadline(event),
    ...seatsShown(event),
    tickets: ticketsFor(event, buyer, now),
    takesCodes: event.codes.length > 0,
    credits: await nameAwards(ctx, event.credits),
    declaresHours: declaresHours(event),
    closedBecause,
    registration: own ? await presentOwn(ctx, own, buyer) : null,
    can: {
      register: !closedBecause && !isLive(own),
      cancel: event.status === 'published' && !whyNotCancel(event, own, now),
      declare: own !== undefined && awaitsHours(event, own, now),
      manage: viewer.manages ?? false,
    },
  };
}

export async function getEvent(ctx: Reader<Member>, { id }: Key) {
  const { actor } = ctx;
  const event = await findEvent(ctx, id);
  return present(ctx, event, {
    own: await ownRegistration(ctx, event),
    buyer: isInvited(actor, event) ? actor.membership : null,
    calendarUrl: addressWithPass(ctx, events.calendar, { id }),
    manages: mayManage(actor, event),
    isSuspended: actor.membership.status === 'suspended',
  });
}

export async function getPublicEvent(ctx: Reader, { id }: Key) {
  const event = allowed(ctx.actor, isOnPublicPage, await findEvent(ctx, id));
  return present(ctx, event, { buyer: null, calendarUrl: null });
}

export async function getTicket(ctx: Reader, key: TicketKey) {
  const own = await openTicket(ctx, key);
  const calendarUrl = toRequest(guests.calendar, key, { slug: ctx.community.slug }).path;
  return {
    name: own.guestName ?? (await nameOf(ctx, own.membershipId)),
    payUrl: own.billId && OWING.includes(own.status) ? payUrlOf(ctx, own.billId) : null,
    event: await present(ctx, await findEvent(ctx, own.eventId), { buyer: null, own, calendarUrl }),
  };
}

function sendCalendar(
  ctx: RequestContext,
  event: EventRow,
  own: RegistrationRow | undefined,
  pageUrl: string,
) {
  describeDownload(ctx, { name: `${event.title}.ics`, mime: CALENDAR_MIME });
  const location = joinUrlFor(event, own) ?? (event.location || 'Online');
  return toICalendar(ctx, [
    { ...event, location, description: pageUrl, cancelled: event.status === 'cancelled' },
  ]);
}

export async function downloadCalendar(ctx: RequestContext<Member>, { id }: Key) {
  const event = await findEvent(ctx, id);
  const own = await ownRegistration(ctx, event);
  const pageUrl = ctx.settings.PUBLIC_URL + communityPath(ctx.community.slug, 'events', id);
  return sendCalendar(ctx, event, ctx.actor.membership.status === 'suspended' ? undefined : own, pageUrl);
}

export async function downloadGuestCalendar(ctx: RequestContext, key: TicketKey) {
  const own = await openTicket(ctx, key);
  return sendCalendar(ctx, await findEvent(ctx, own.eventId), own, ticketUrlOf(ctx, own));
}
