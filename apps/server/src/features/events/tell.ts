import { brandForMail } from '#features/communities';
import { getsMessages } from '#features/members';
import { notify } from '#features/notifications';
import { job, letter, prepared, type Tx } from '#platform';
import type { EventRow, RegistrationRow } from './tables';
import { ticketUrlOf } from './tickets';
import { spellTime } from './times';

type News = Record<'type' | 'title' | 'body', string>;

export const whenAndWhere = (event: EventRow) =>
  `${spellTime(event, event.startsAt)}, ${event.isOnline ? 'online' : `at ${event.location}`}`;

const readAccounts = prepared((db, { ids }: { ids: string[] }) =>
  db.selectFrom('memberships').select(['id', 'userId']).where('id', 'in', ids),
);

/** Those with no account get a mail that leads to their ticket. */
export async function tell(tx: Tx, event: EventRow, people: RegistrationRow[], news: News) {
  if (people.length === 0) return;
  const records = await readAccounts(tx, { ids: people.map(({ membershipId }) => membershipId) });
  const inTheApp = records.filter(({ userId }) => userId).map(({ id }) => id);
  await notify(tx, inTheApp, { ...news, path: ['events', event.id], byMail: true });
  await mailGuest.enqueueAll(
    tx,
    people.filter(({ membershipId }) => !inTheApp.includes(membershipId)).map(({ id }) => ({ ...news, id })),
  );
}

/** For when their links have stopped working: a guest has no other way to their ticket. */
export async function mailTicketsAgain(tx: Tx) {
  const tickets = await tx.db
    .selectFrom('events')
    .innerJoin('registrations', 'eventId', 'events.id')
    .innerJoin('memberships', 'memberships.id', 'membershipId')
    .select(['registrations.id', 'title'])
    .where('endsAt', '>', tx.now)
    .where('events.status', '=', 'published')
    .where('registrations.status', '!=', 'cancelled')
    .where('userId', 'is', null)
    .execute();
  const body = 'Its link and its code have changed, so use this one from now on. Nothing else is different.';
  await mailGuest.enqueueAll(
    tx,
    tickets.map(({ id, title }) => ({
      id,
      type: 'event.received',
      title: `Your new ticket for ${title}`,
      body,
    })),
  );
}

export const mailGuest = job(
  'mail an event’s guest',
  { needs: 'mail' },
  async (ctx, news: News & { id: string }) => {
    const channel = await ctx.mail.channel(ctx);
    const guest = await ctx.db
      .selectFrom('registrations')
      .innerJoin('memberships', 'memberships.id', 'membershipId')
      .selectAll('registrations')
      .select('email')
      .where('registrations.id', '=', news.id)
      .where(getsMessages)
      .executeTakeFirst();
    if (!channel || !guest?.email) return;
    await channel.send(
      letter({
        to: guest.email,
        from: brandForMail(ctx),
        subject: news.title,
        paragraphs: [news.body],
        link: { label: 'Open your ticket', url: ticketUrlOf(ctx, guest) },
      }),
    );
  },
);
