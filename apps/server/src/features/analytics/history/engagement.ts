import type { Db, Reader } from '#platform';
import type { History } from './history';
import { daysIn, eachRow } from './reading';

export const checkIns = (db: Db) =>
  db
    .selectFrom('registrations')
    .innerJoin('events', 'events.id', 'eventId')
    .where('checkedInAt', 'is not', null);

export async function readEngagement({ db, community }: Reader, history: History) {
  const dayOf = daysIn(community.timeZone);
  await eachRow(db.selectFrom('posts').select(['id', 'authorId', 'createdAt']), ['id'], (post) =>
    history.add('posted', { day: dayOf(post.createdAt), personId: post.authorId, subjectId: post.id }),
  );
  await eachRow(db.selectFrom('comments').select(['id', 'authorId', 'createdAt']), ['id'], (comment) =>
    history.add('commented', { day: dayOf(comment.createdAt), personId: comment.authorId }),
  );
  await eachRow(
    db.selectFrom('reactions').select(['targetId', 'reactorId', 'givenOn']),
    ['targetId', 'reactorId'],
    ({ givenOn, reactorId }) => history.add('reacted', { day: givenOn, personId: reactorId }),
  );
  await eachRow(
    db.selectFrom('videoViews').select(['videoId', 'membershipId', 'day']),
    ['videoId', 'membershipId', 'day'],
    ({ day, membershipId }) => history.add('watched', { day, personId: membershipId }),
  );
  await eachRow(
    checkIns(db).select(['registrations.id', 'membershipId', 'startsAt', 'title']),
    ['registrations.id'],
    ({ startsAt, membershipId, title }) =>
      history.add('attended', { day: dayOf(startsAt), personId: membershipId, group: title }),
  );
  // Who wrote a message is never read.
  await eachRow(
    db.selectFrom('messages').select(['conversationId', 'position', 'createdAt']),
    ['conversationId', 'position'],
    ({ createdAt }) => history.add('messaged', { day: dayOf(createdAt) }),
  );
}
