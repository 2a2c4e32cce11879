import { communityPath } from '@rollbook/contract/links';
import { inboxTopic } from '@rollbook/contract/notifications';
import { newId, type Tx } from '#platform';
import { mailNotification } from '../jobs';

interface News {
  /** `feature.event`, such as `application.approved`. */
  type: string;
  title: string;
  body: string;
  /** The screen it opens, below the community's path. */
  path: string[];
  byMail?: boolean;
}

/** The one way in which any feature tells a person something. */
export async function notify(tx: Tx, membershipId: string, { path, byMail = false, ...news }: News) {
  const id = newId();
  const deepLink = communityPath(tx.community.slug, ...path);
  await tx.db
    .insertInto('notifications')
    .values({ ...news, id, membershipId, deepLink, read: false, at: tx.now })
    .execute();
  tx.hint(inboxTopic(membershipId));
  if (byMail && (await tx.mail.isSetUp(tx))) await mailNotification.enqueue(tx, { membershipId, id });
}
