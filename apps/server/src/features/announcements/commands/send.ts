import {
  AnnouncementAudience,
  type communications,
  type Composition,
} from '@rollbook/contract/announcements';
import { CHANNELS } from '@rollbook/contract/channels';
import type { Selection } from '@rollbook/contract/members';
import type { Input } from '@rollbook/contract/operation';
import { channelsSetUp, notify } from '#features/notifications';
import {
  conflict,
  found,
  invalid,
  job,
  Refusal,
  rowLimit,
  type Member,
  type Reader,
  type Tx,
} from '#platform';
import { isTargeted, targetOf } from '../audience';
import { queueRecipients, senderOf, stopSending } from '../delivery/queue';
import { channelsOf, selectManaged, statusOf } from '../queries';
import type { Target } from '../tables';
import { createDraft, lockDraft } from './save-draft';
import { returnToDrafts, updateAnnouncement } from './update-announcement';

async function checkSendable(ctx: Reader<Member>, id: string, target: Target) {
  const setUp = await channelsSetUp(ctx);
  const missing = (await channelsOf(ctx, id)).find(({ channel }) => !setUp[channel]);
  if (missing) throw invalid({ channels: `${CHANNELS[missing.channel].label} is not set up.` });
  const someone = await ctx.db
    .selectFrom('memberships')
    .select('id')
    .where(await isTargeted(ctx, target))
    .limit(rowLimit(1))
    .executeTakeFirst();
  if (!someone) throw invalid({ audience: 'Nobody is in this audience.' });
}

async function begin(tx: Tx, id: string) {
  await updateAnnouncement(tx, id, { box: 'sent', sentAt: tx.now, reachedId: '' });
  await queueRecipients.enqueue(tx, { id });
}

async function dispatch(tx: Tx<Member>, id: string, target: Target, sendAt?: string) {
  await checkSendable(tx, id, target);
  const authorId = tx.actor.membership.id;
  await updateAnnouncement(tx, id, { box: 'scheduled', authorId, target, sendAt, problem: null });
  await (sendAt ? sendScheduled.enqueue(tx, { id }, sendAt) : begin(tx, id));
}

export async function sendDraft(tx: Tx<Member>, { id, sendAt }: Input<typeof communications.send>) {
  const { body, audience } = await lockDraft(tx, id);
  if (!body) throw invalid({ body: 'Write the message first.' });
  if (sendAt && sendAt <= tx.now) throw invalid({ sendAt: 'Choose a time that is still to come.' });
  await dispatch(tx, id, await targetOf(tx, audience), sendAt);
}

/** For a feature that writes to its own people, such as an event's attendees. It joins the office's sent items. */
export async function announceTo(
  tx: Tx<Member>,
  { selection, ...target }: Omit<Target, 'groups'> & { selection: Selection },
  composition: Composition,
) {
  const { id } = await createDraft(tx, { ...composition, audience: AnnouncementAudience.parse({}) });
  await dispatch(tx, id, { ...target, groups: [[selection]] });
  return { id };
}

export async function cancel(tx: Tx<Member>, { id }: { id: string }) {
  const row = found(await selectManaged(tx, id).forUpdate().executeTakeFirst());
  const status = statusOf(row, await channelsOf(tx, id));
  if (status === 'scheduled') return returnToDrafts(tx, id, null);
  if (status !== 'sending') throw conflict('Nothing of this announcement is waiting to go out.');
  await stopSending(tx, id, null);
}

/** What held when it was scheduled may hold no longer, so all is checked again. */
export const sendScheduled = job('send scheduled announcement', {}, async (ctx, { id }: { id: string }) => {
  const selectDue = ({ db }: Reader) =>
    db
      .selectFrom('announcements')
      .selectAll()
      .where((eb) => eb.and({ id, box: 'scheduled' }))
      .where('sendAt', '<=', ctx.now);
  const row = await selectDue(ctx).executeTakeFirst();
  if (!row?.target) return;
  let problem: string | undefined;
  try {
    await checkSendable(ctx.as(await senderOf(ctx, row.authorId, row.target)), id, row.target);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    problem = error.message;
  }

  await ctx.transaction(async (tx) => {
    if (!(await selectDue(tx).forUpdate().executeTakeFirst())) return;
    if (!problem) return begin(tx, id);
    await returnToDrafts(tx, id, problem);
    await notify(tx, row.authorId, {
      type: 'announcement.waiting',
      title: `“${row.title}” was not sent`,
      body: `${problem} It is among the drafts again.`,
      path: ['admin', 'communications', id],
      byMail: true,
    });
  });
});
