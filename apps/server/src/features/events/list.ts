import type { EventSummary } from '@rollbook/contract/event-summary';
import type { events } from '@rollbook/contract/events';
import type { Input } from '@rollbook/contract/operation';
import { sql, type SqlBool } from 'kysely';
import { takesPart } from '#features/members';
import { decodeCursor, encodeCursor, prepared, rowLimit, type Db, type Member, type Reader } from '#platform';
import { seatsShown } from './rules';
import { earliestStartOfCurrent } from './times';

const ON_HOME = 3;
const SUMMARY = [
  ...['events.id', 'title', 'startsAt', 'endsAt', 'timeZone', 'isOnline', 'location'],
  ...['capacity', 'registeredCount', 'waitingCount', 'isPublic', 'registrations.status as myStatus'],
] as const;

type View = Record<'membershipId' | 'startsAt' | 'id' | 'now', string> &
  Record<'takesPart' | 'limit', number> &
  Record<'chapterId', string | null>;

const isBeyond = (direction: '<' | '>', { startsAt, id }: View) =>
  sql<SqlBool>`(${sql.ref('startsAt')}, ${sql.ref('events.id')}) ${sql.raw(direction)} (${startsAt}, ${id})`;

const selectVisible = (db: Db, view: View) =>
  db
    .selectFrom('events')
    .leftJoin('registrations', (join) =>
      join.on('membershipId', '=', view.membershipId).onRef('eventId', '=', 'events.id'),
    )
    .select(SUMMARY)
    .where('events.status', '=', 'published')
    .where((eb) =>
      eb.or([
        eb.and([
          sql<SqlBool>`${view.takesPart} = 1`,
          eb('chapterId', 'is', null).or('chapterId', '=', view.chapterId),
        ]),
        eb('isPublic', '=', true),
        eb('registrations.status', '!=', 'cancelled'),
      ]),
    )
    .limit(rowLimit(view.limit));

const TABS = {
  upcoming: prepared((db, view: View) =>
    selectVisible(db, view)
      .where(isBeyond('>', view))
      .where('endsAt', '>', view.now)
      .orderBy('startsAt')
      .orderBy('events.id'),
  ),
  past: prepared((db, view: View) =>
    selectVisible(db, view)
      .where(isBeyond('<', view))
      .where('endsAt', '<=', view.now)
      .orderBy('startsAt', 'desc')
      .orderBy('events.id', 'desc'),
  ),
  mine: prepared((db, view: View) =>
    db
      .selectFrom('registrations')
      .innerJoin('events', 'events.id', 'eventId')
      .select(SUMMARY)
      .where('membershipId', '=', view.membershipId)
      .where('registrations.status', '!=', 'cancelled')
      .where('events.status', '=', 'published')
      .where(isBeyond('>', view))
      .where('endsAt', '>', view.now)
      .orderBy('startsAt')
      .orderBy('events.id')
      .limit(rowLimit(view.limit)),
  ),
};

export async function listEvents(ctx: Reader<Member>, { tab, limit, after }: Input<typeof events.list>) {
  const { actor, now } = ctx;
  const [startsAt, id] = after
    ? decodeCursor(after, 2)
    : [tab === 'past' ? now : earliestStartOfCurrent(now), ''];
  const rows = await TABS[tab](ctx, {
    membershipId: actor.membership.id,
    chapterId: actor.membership.chapterId,
    takesPart: Number(takesPart(actor)),
    startsAt: String(startsAt),
    id: String(id),
    now,
    limit: limit + 1,
  });
  const last = rows.length > limit && rows[limit - 1];
  const items = rows.slice(0, limit).map((row): EventSummary => Object.assign(row, seatsShown(row)));
  return { items, next: last ? encodeCursor([last.startsAt, last.id]) : null };
}

export const upcomingEvents = async (ctx: Reader<Member>) =>
  ctx.community.sectionsOff.includes('events')
    ? []
    : (await listEvents(ctx, { tab: 'upcoming', limit: ON_HOME })).items;
