import { communityPath } from '@rollbook/contract/links';
import { reportsTopic, type moderation } from '@rollbook/contract/moderation';
import type { Input } from '@rollbook/contract/operation';
import { holdersOf, lockMembership } from '#features/members';
import { notify } from '#features/notifications';
import { conflict, newId, type Member, type Tx } from '#platform';
import { reportableOf } from '../reportable';

export async function fileReport(
  tx: Tx<Member>,
  { kind, targetId, reason }: Input<typeof moderation.report>,
) {
  const reporterId = tx.actor.membership.id;
  const { authorId, excerpt, imageIds = [], path } = await reportableOf(tx, kind).show(tx, targetId);
  if (authorId === reporterId) throw conflict('You cannot report yourself.');

  const { chapterId } = await lockMembership(tx, authorId);
  const earlier = await tx.db
    .selectFrom('reports')
    .select('reporterId')
    .where('targetId', '=', targetId)
    .where('open', '!=', false)
    .execute();
  if (earlier.some((report) => report.reporterId === reporterId))
    throw conflict('You have already reported this, and a moderator will look at it.');

  const link = path && communityPath(tx.community.slug, ...path);
  await tx.db
    .insertInto('reports')
    .values({
      id: newId(),
      kind,
      targetId,
      authorId,
      reporterId,
      reason,
      excerpt,
      imageIds,
      link,
      at: tx.now,
      open: true,
    })
    .execute();
  tx.hint(reportsTopic);
  if (earlier.length > 0) return;

  const moderators = (await holdersOf(tx, 'moderation', chapterId)).filter(
    (id) => id !== authorId && id !== reporterId,
  );
  await notify(tx, moderators, {
    type: 'report.waiting',
    title: `A ${kind} was reported`,
    body: 'It is waiting for a moderator.',
    path: ['admin', 'reports'],
  });
}
