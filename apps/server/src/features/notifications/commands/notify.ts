import { communityPath } from '@rollbook/contract/links';
import { inboxTopic } from '@rollbook/contract/notifications';
import { sql, type Expression, type SqlBool } from 'kysely';
import { getsMessages } from '#features/members';
import { later, newId, prepared, type Tx } from '#platform';
import { mailNotification, pushNotification } from '../jobs';
import { devicesOfMember } from '../reach';

interface News {
  /** `feature.event`, such as `application.approved`. `kinds.ts` says which choice of the member's governs it. */
  type: string;
  title: string;
  body: string;
  /** The screen it opens, below the community's path. */
  path: string[];
  /** The other person whose name or words it holds. It is erased with their account. */
  aboutId?: string;
  byMail?: boolean;
  /** What several are called, such as `new comments`. Unread ones that open the same screen then become one. */
  burst?: string;
}

/** The first of a burst is pushed at once, and the rest together when there is a pause this long. */
const BURST_PAUSE = { seconds: 20 };
/** Spelled as its index is, or neither database would use that. */
const IS_OPEN_BURST = sql<boolean>`burst is not null and not read`;

const readReachable = prepared((db, { ids }: { ids: string[] }) =>
  db
    .selectFrom('memberships')
    .select((eb) => ['id', eb.exists(devicesOfMember).as('hasDevice')])
    .where('id', 'in', ids)
    .where(getsMessages)
    // Two bursts to the same people must lock their rows in the same order.
    .orderBy('id'),
);

type Rows = Record<'ids' | 'membershipIds', string[]> &
  Record<'type' | 'title' | 'body' | 'deepLink' | 'at', string> &
  Record<'aboutId' | 'burst', string | null>;

const insert = prepared((db, { ids, membershipIds, deepLink, burst, ...news }: Rows) =>
  db
    .insertInto('notifications')
    .values(
      ids.map((id, index) => ({
        ...news,
        deepLink,
        burst,
        id,
        membershipId: membershipIds[index] ?? '',
        read: false,
      })),
    )
    .onConflict((open) =>
      open
        .columns(['communityId', 'membershipId', 'deepLink', 'burst'])
        .where(IS_OPEN_BURST)
        // Its new id moves it to the top, and leaves the pushes that wait under the old one nothing to send.
        .doUpdateSet((eb) => ({
          ...news,
          id: eb.ref('excluded.id'),
          count: eb('notifications.count', '+', 1),
        })),
    )
    .returning(['id', 'membershipId', 'count']),
);

/** The one way in which any feature tells a person, or a few people, something. */
export async function notify(tx: Tx, to: string | string[], { path, byMail = false, ...news }: News) {
  const ids = [to].flat();
  const readers = ids.length > 0 ? await readReachable(tx, { ids }) : [];
  if (readers.length === 0) return;
  const told = await insert(tx, {
    type: news.type,
    title: news.title,
    body: news.body,
    aboutId: news.aboutId ?? null,
    burst: news.burst ?? null,
    ids: readers.map(() => newId()),
    membershipIds: readers.map(({ id }) => id),
    deepLink: communityPath(tx.community.slug, ...path),
    at: tx.now,
  });
  const withDevices = new Set(readers.filter(({ hasDevice }) => hasDevice).map(({ id }) => id));
  const pushed = told.filter(({ membershipId }) => withDevices.has(membershipId));
  const [firsts, repeats] = [
    pushed.filter(({ count }) => count === 1),
    pushed.filter(({ count }) => count > 1),
  ];
  await pushNotification.enqueueAll(tx, firsts);
  if (repeats.length > 0) await pushNotification.enqueueAll(tx, repeats, later(tx.now, BURST_PAUSE));
  if (byMail && (await tx.mail.isSetUp(tx))) await mailNotification.enqueueAll(tx, told);
  for (const { membershipId } of told) tx.hint(inboxTopic(membershipId));
}

type Notice = Pick<News, 'type' | 'path'> & { id: string } & Record<'title' | 'body', Expression<string>>;

/**
 * Puts one notice in the list of each of thousands of people, and says how many. `who`, the title and the body are
 * expressions on `memberships`. The caller does the pushing and the mailing.
 */
export async function listForEach(tx: Tx, who: Expression<SqlBool>, { id, type, path, title, body }: Notice) {
  const deepLink = communityPath(tx.community.slug, ...path);
  const listed = await tx.db
    .insertInto('notifications')
    .columns(['membershipId', 'id', 'type', 'deepLink', 'at', 'title', 'body', 'read'])
    .expression((eb) =>
      eb
        .selectFrom('memberships')
        .select('id')
        .select(
          [id, type, deepLink, tx.now, title, body, eb.lit(false)].map((value, at) =>
            sql`${value}`.as(`v${at}`),
          ),
        )
        .where(who),
    )
    .executeTakeFirstOrThrow();
  return Number(listed.numInsertedOrUpdatedRows);
}
