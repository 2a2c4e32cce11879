import { criterion, filterCriteria, memberDeparted, personalData, withAudiences } from '#features/members';
import type { Tx } from '#platform';
import { giveUp } from './commands/register';
import { lockEvent, registrationOf } from './open';
import { SEATED, whyNotCancel } from './rules';

/** Frees the seats of someone who has gone, as if they had cancelled. */
async function giveUpAll(tx: Tx, membershipId: string) {
  const ahead = await tx.db
    .selectFrom('registrations')
    .innerJoin('events', 'events.id', 'eventId')
    .select('eventId')
    .where('membershipId', '=', membershipId)
    .where('endsAt', '>', tx.now)
    .orderBy('eventId')
    .execute();
  for (const { eventId } of ahead) {
    const event = await lockEvent(tx, eventId);
    const registration = await registrationOf(tx, event, membershipId);
    if (!whyNotCancel(event, registration, tx.now)) await giveUp(tx, event, registration);
  }
}

export const provisions = [
  memberDeparted.handle((tx, { membershipId }) => giveUpAll(tx, membershipId)),

  filterCriteria.provide(({ db }, { eventId }) => {
    if (!eventId) return [];
    const attendees = db
      .selectFrom('registrations')
      .select('membershipId as id')
      .where('eventId', '=', eventId)
      .where('status', 'in', SEATED);
    return [criterion.isAmong(attendees)];
  }),

  withAudiences.provide({
    noun: 'event',
    async list({ db, now }) {
      const ahead = await db
        .selectFrom('events')
        .select(['title', 'chapterId', 'tickets'])
        .where('endsAt', '>', now)
        .where('status', '!=', 'cancelled')
        .execute();
      return ahead.map(({ title, chapterId, tickets }) => ({
        name: title,
        audience: {
          chapterIds: chapterId ? [chapterId] : [],
          categoryIds: tickets.flatMap(({ categoryIds }) => categoryIds),
        },
      }));
    },
  }),

  personalData.provide({
    tables: ['registrations'],
    export: async ({ db }, id) => ({
      events: await db
        .selectFrom('registrations')
        .innerJoin('events', 'events.id', 'eventId')
        .select([
          'title',
          'startsAt',
          'registrations.status',
          'ticket',
          'answers',
          'registeredAt',
          'checkedInAt',
        ])
        .where('membershipId', '=', id)
        .execute(),
    }),
    // That they came stays with the office. What they said of their diet or their needs does not.
    async erase(tx, id) {
      await giveUpAll(tx, id);
      await tx.db
        .updateTable('registrations')
        .set({ answers: [], guestName: null })
        .where('membershipId', '=', id)
        .execute();
    },
  }),
];
