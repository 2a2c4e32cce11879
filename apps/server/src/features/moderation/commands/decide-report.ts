import { reportsTopic, type moderation } from '@rollbook/contract/moderation';
import type { Input } from '@rollbook/contract/operation';
import { logActivity } from '#features/members';
import { notify } from '#features/notifications';
import { conflict, found, invalid, type Member, type Tx } from '#platform';
import { mute } from '../mutes';
import { selectReports } from '../queries';
import { reportableOf } from '../reportable';

/** One decision closes every open report of the same thing. */
export async function decideReport(tx: Tx<Member>, { id, ...decision }: Input<typeof moderation.decide>) {
  const { kind, targetId, authorId } = found(
    await selectReports(tx).where('reports.id', '=', id).executeTakeFirst(),
  );
  const closed = await tx.db
    .updateTable('reports')
    .set({ open: false, decision: { ...decision, byId: tx.actor.membership.id, at: tx.now } })
    .where('targetId', '=', targetId)
    .where('open', '!=', false)
    .returning('id')
    .execute();
  if (!closed.some((report) => report.id === id)) throw conflict('This report has already been decided.');
  tx.hint(reportsTopic);

  async function tellAuthor(action: string, type: string, title: string) {
    await logActivity(tx, authorId, action, { detail: decision.reason });
    await notify(tx, authorId, { type, title, body: decision.reason, path: ['notifications'], byMail: true });
  }

  if (decision.remove) {
    const { remove } = reportableOf(tx, kind);
    if (!remove) throw invalid({ remove: `A ${kind} cannot be removed.` });
    await remove(tx, targetId);
    await tellAuthor(`A ${kind} was removed`, 'moderation.removed', `A moderator removed your ${kind}`);
  }
  if (decision.muteDays > 0) {
    await tellAuthor(
      'Muted',
      'moderation.muted',
      `You cannot post, comment or chat until ${await mute(tx, authorId, decision.muteDays)}`,
    );
  }
}
