import { isInAudience } from '@rollbook/contract/audience';
import { mentionedIn } from '@rollbook/contract/mentions';
import { nameOf, takesPartOn } from '#features/members';
import { hasNotBlocked } from '#features/moderation';
import { notify } from '#features/notifications';
import { prepared, type Member, type Tx } from '#platform';
import type { Setting } from './threads';

const readListeners = prepared(
  (db, { ids, aboutId, today }: { ids: string[]; aboutId: string; today: string }) =>
    db
      .selectFrom('memberships')
      .select(['id', 'chapterId', 'categoryId'])
      .where('id', 'in', ids)
      .where(takesPartOn(today))
      .where((eb) => hasNotBlocked(eb.ref('memberships.id'), aboutId)),
);

/** Tells those of these people who may read it, and have not blocked the actor. It quotes nothing, so a removal leaves no copy. */
export async function tellReaders(
  tx: Tx<Member>,
  ids: string[],
  setting: Setting,
  { deed, ...news }: { type: string; deed: string; burst: string },
) {
  const aboutId = tx.actor.membership.id;
  const others = ids.filter((id) => id !== aboutId);
  if (others.length === 0) return;
  const people = await readListeners(tx, { ids: others, aboutId, today: tx.today });
  const readers = people.filter((person) => isInAudience(setting.audience, person)).map(({ id }) => id);
  if (readers.length === 0) return;
  await notify(tx, (await setting.narrow?.(readers)) ?? readers, {
    ...news,
    aboutId,
    title: `${await nameOf(tx, aboutId)} ${deed}`,
    body: `On ${setting.description}`,
    path: setting.path,
  });
}

/** Whoever the text mentioned before an edit is not told again. */
export function tellMentioned(tx: Tx<Member>, setting: Setting, text: string, before = '') {
  const ids = mentionedIn(text).filter((id) => !before.includes(id));
  return tellReaders(tx, ids, setting, {
    type: 'comment.mention',
    deed: 'mentioned you',
    burst: 'new mentions',
  });
}
