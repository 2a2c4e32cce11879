import { memberTopics } from '@rollbook/contract/members';
import { reportsTopic } from '@rollbook/contract/moderation';
import { DateTime } from 'luxon';
import { logActivity, withinReach } from '#features/members';
import { requireVerified } from '#features/verification';
import { forbidden, found, later, prepared, type Member, type Reader, type Tx } from '#platform';

const readMute = prepared((db, { id, now }: { id: string; now: string }) =>
  db.selectFrom('mutes').select('mutedUntil').where('mutedId', '=', id).where('mutedUntil', '>', now),
);

const inWords = ({ community }: Reader, instant: string) =>
  DateTime.fromISO(instant, { zone: community.timeZone, locale: 'en' }).toFormat('d LLLL yyyy, HH:mm');

export async function endOfMute(ctx: Reader, id: string) {
  const [mute] = await readMute(ctx, { id, now: ctx.now });
  return mute?.mutedUntil ?? null;
}

/** Refuses someone who may read, but for now may not post, comment or chat. */
export async function requireVoice(ctx: Reader<Member>) {
  await requireVerified(ctx);
  const until = await endOfMute(ctx, ctx.actor.membership.id);
  if (until) throw forbidden(`A moderator has muted you until ${inWords(ctx, until)}.`);
}

/** Never shortens a mute. Gives its end, in words. */
export async function mute(tx: Tx, mutedId: string, days: number) {
  const asked = later(tx.now, { days });
  const [longer] = await readMute(tx, { id: mutedId, now: asked });
  const mutedUntil = longer?.mutedUntil ?? asked;
  await tx.db
    .insertInto('mutes')
    .values({ mutedId, mutedUntil })
    .onConflict((existing) => existing.columns(['communityId', 'mutedId']).doUpdateSet({ mutedUntil }))
    .execute();
  tx.hint(memberTopics.member(mutedId));
  return inWords(tx, mutedUntil);
}

export async function unmute(tx: Tx<Member>, { id }: { id: string }) {
  const others = tx.db.selectFrom('memberships').select('id').where('id', '!=', tx.actor.membership.id);
  found(await others.where('id', '=', id).where(withinReach(tx.actor, 'moderation')).executeTakeFirst());
  const ended = await tx.db
    .deleteFrom('mutes')
    .where('mutedId', '=', id)
    .returning('mutedId')
    .executeTakeFirst();
  if (ended) await logActivity(tx, id, 'Mute lifted');
  tx.hint(memberTopics.member(id));
  tx.hint(reportsTopic);
}
