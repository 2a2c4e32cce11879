import { communityPath } from '@rollbook/contract/links';
import { inboxTopic } from '@rollbook/contract/notifications';
import { getsMessages } from '#features/members';
import { newId, type Tx } from '#platform';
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

/** The one way in which any feature tells a person, or a few people, something. */
export async function notify(tx: Tx, to: string | string[], { path, byMail = false, ...news }: News) {
  const ids = [to].flat();
  if (ids.length === 0) return;
  const readers = await tx.db
    .selectFrom('memberships')
    .select('id')
    .where('id', 'in', ids)
    .where(getsMessages)
    .execute();
  const keys = readers.map(({ id }) => ({ membershipId: id, id: newId() }));
  if (keys.length === 0) return;
  const deepLink = communityPath(tx.community.slug, ...path);
  await tx.db
    .insertInto('notifications')
    .values(keys.map((key) => ({ ...news, ...key, deepLink, read: false, at: tx.now })))
    .execute();
  for (const { membershipId } of keys) tx.hint(inboxTopic(membershipId));
  if (byMail && (await tx.mail.isSetUp(tx))) for (const key of keys) await mailNotification.enqueue(tx, key);
}
