import { communityPath } from '@rollbook/contract/links';
import { inboxTopic } from '@rollbook/contract/notifications';
import { getsMessages } from '#features/members';
import { newId, prepared, type Tx } from '#platform';
import { mailNotification } from '../jobs';

interface News {
  /** `feature.event`, such as `application.approved`. */
  type: string;
  title: string;
  body: string;
  /** The screen it opens, below the community's path. */
  path: string[];
  /** The other person whose name or words it holds. It is erased with their account. */
  aboutId?: string;
  byMail?: boolean;
}

const readReachable = prepared((db, { ids }: { ids: string[] }) =>
  db.selectFrom('memberships').select('id').where('id', 'in', ids).where(getsMessages),
);

type Rows = Record<'ids' | 'membershipIds', string[]> &
  Record<'type' | 'title' | 'body' | 'deepLink' | 'at', string> & { aboutId: string | null };

const insert = prepared((db, { ids, membershipIds, ...shared }: Rows) =>
  db
    .insertInto('notifications')
    .values(
      ids.map((id, index) => ({ ...shared, id, membershipId: membershipIds[index] ?? '', read: false })),
    ),
);

/** The one way in which any feature tells a person, or a few people, something. */
export async function notify(tx: Tx, to: string | string[], { path, byMail = false, ...news }: News) {
  const ids = [to].flat();
  if (ids.length === 0) return;
  const readers = await readReachable(tx, { ids });
  const keys = readers.map(({ id }) => ({ membershipId: id, id: newId() }));
  if (keys.length === 0) return;
  const deepLink = communityPath(tx.community.slug, ...path);
  const columns = { ids: keys.map(({ id }) => id), membershipIds: readers.map(({ id }) => id) };
  await insert(tx, { ...news, ...columns, aboutId: news.aboutId ?? null, deepLink, at: tx.now });
  for (const { membershipId } of keys) tx.hint(inboxTopic(membershipId));
  if (byMail && (await tx.mail.isSetUp(tx))) for (const key of keys) await mailNotification.enqueue(tx, key);
}
