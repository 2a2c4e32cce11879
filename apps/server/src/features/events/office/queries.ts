import { Channel } from '@rollbook/contract/channels';
import { publicEventPath } from '@rollbook/contract/events';
import { toDecimal } from '@rollbook/contract/money';
import type { Input } from '@rollbook/contract/operation';
import type { Attendee, organizing } from '@rollbook/contract/organizing';
import { nameAwards } from '#features/credits';
import {
  dayCell,
  exportTable,
  numberCell,
  presentPerson,
  searchFor,
  selectPeople,
  type Columns,
} from '#features/members';
import { channelsSetUp } from '#features/notifications';
import { reachOf, readPage, unindexed, type Member, type Reader, type RequestContext } from '#platform';
import { isOnPublicPage } from '../access';
import { openToManage } from '../open';
import { awaitsHours, hasDoorClosed, hasDoorOpened } from '../rules';
import { earliestStartOfCurrent, toVenueTimes } from '../times';
import { whyNotCallOff } from './save-event';

export function listManaged({ db, actor, now }: Reader<Member>, input: Input<typeof organizing.list>) {
  const reach = reachOf(actor.membership, 'events');
  const isPast = input.when === 'past';
  let query = db.selectFrom('events').selectAll();
  if (reach !== 'everywhere') query = query.where('chapterId', 'in', reach);
  query = isPast
    ? query.where('startsAt', '<', now).where('endsAt', '<=', now)
    : query.where('startsAt', '>=', earliestStartOfCurrent(now)).where('endsAt', '>', now);
  return readPage(query, input, { order: ['startsAt', 'id'], descending: isPast });
}

export const exportEvents = exportTable('Events', listManaged, (ctx) => ({
  Event: ({ title }) => title,
  Status: ({ status }) => status,
  Day: ({ startsAt }) => dayCell(ctx, startsAt),
  Place: ({ isOnline, location }) => (isOnline ? 'Online' : location),
  Seats: ({ capacity }) => numberCell(capacity),
  Registered: ({ registeredCount }) => numberCell(registeredCount),
  Waiting: ({ waitingCount }) => numberCell(waitingCount),
  'Checked in': ({ checkedInCount }) => numberCell(checkedInCount),
}));

export async function getManaged(ctx: Reader<Member>, { id }: { id: string }) {
  const event = await openToManage(ctx, id);
  const [setUp, checkIn] = [await channelsSetUp(ctx), hasDoorOpened(event, ctx.now)];
  const publicUrl = ctx.settings.PUBLIC_URL + publicEventPath(ctx.community.slug, id);
  return {
    ...event,
    plan: { ...event, ...toVenueTimes(event) },
    credits: await nameAwards(ctx, event.credits),
    publicUrl: isOnPublicPage(ctx.actor, event) ? publicUrl : null,
    channels: Channel.options.filter((channel) => setUp[channel]),
    can: { cancel: !whyNotCallOff(event), checkIn, scan: checkIn && !hasDoorClosed(event, ctx.now) },
  };
}

export async function listAttendees(ctx: Reader<Member>, input: Input<typeof organizing.attendees>) {
  const { only, q } = input;
  const event = await openToManage(ctx, input.id);
  let query = selectPeople(ctx.db)
    .innerJoin('registrations', 'registrations.membershipId', 'memberships.id')
    .select(['registrations.id', 'status', 'ticket', 'price', 'discountCode', 'answers'])
    .select(['registeredAt', 'checkedInAt', 'isCredited', 'email', 'stage', 'userId'])
    .where('eventId', '=', event.id);
  if (only === 'checked_in') query = query.where('checkedInAt', 'is not', null);
  else query = only ? query.where('status', '=', only) : query.where('status', '!=', 'cancelled');
  const search = await searchFor(ctx, q);
  if (search) query = query.where(search.condition);
  return readPage(query, input, {
    order: ['registrations.position'],
    present: (row): Attendee => ({
      ...row,
      person: presentPerson(ctx, row),
      email: row.stage === 'guest' && row.role === 'member' && !row.userId ? row.email : null,
      can: { declare: awaitsHours(event, row, ctx.now) },
    }),
  });
}

export async function exportAttendees(
  ctx: RequestContext<Member>,
  input: Input<typeof organizing.exportAttendees>,
) {
  const { questions } = await openToManage(ctx, input.id);
  const labels = questions.map(({ label }) => label);
  const columns: Columns<Attendee> = {
    Name: ({ person }) => person.name,
    Category: ({ person }) => person.category,
    Chapter: ({ person }) => person.chapter,
    'Guest’s e-mail': ({ email }) => email,
    Status: ({ status }) => status,
    Ticket: ({ ticket }) => ticket,
    Price: ({ price }) => ({ decimal: toDecimal(price, ctx.community.currency) }),
    Code: ({ discountCode }) => discountCode,
    Registered: ({ registeredAt }) => dayCell(ctx, registeredAt),
    'Checked in': ({ checkedInAt }) => dayCell(ctx, checkedInAt),
  };
  for (const label of labels)
    columns[`Answer: ${label}`] = ({ answers }) =>
      answers.find(({ question }) => question === label)?.answer ?? null;
  // To questions that have since been reworded or removed.
  columns['Other answers'] = ({ answers }) =>
    answers
      .filter(({ question }) => !labels.includes(question))
      .map(({ question, answer }) => `${question}: ${answer}`)
      .join('\n');
  return exportTable('Attendees', listAttendees, () => columns)(ctx, input);
}

/** All that was paid for a cancelled event is owed, even before the job has reached its bill. */
export async function listRefunds(ctx: Reader<Member>, input: Input<typeof organizing.refunds>) {
  const { id, status } = await openToManage(ctx, input.id);
  const isOff = status === 'cancelled';
  const payers = ctx.db.selectFrom('registrations').select('membershipId').where('eventId', '=', id);
  const bills = ctx.db
    .selectFrom('bills')
    .select(['id', 'number', 'payerName as name', 'received', 'balance'])
    .where(unindexed('subjectId'), '=', id)
    .where((eb) =>
      isOff ? eb('membershipId', 'in', payers).and('received', '>', 0) : eb('isOverpaid', '=', true),
    );
  return readPage(bills, input, {
    order: [unindexed('id')],
    present: (bill) => ({ ...bill, amount: isOff ? bill.received : -bill.balance }),
  });
}
