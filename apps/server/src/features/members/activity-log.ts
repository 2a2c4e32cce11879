import type { Change, members } from '@rollbook/contract/members';
import type { Input } from '@rollbook/contract/operation';
import { insertAll, newId, readPage, type Member, type Reader, type Tx } from '#platform';
import { getMember } from './queries';

interface Entry {
  membershipId: string;
  detail?: string;
  changes?: Change[];
  /** Left out, whoever is acting. */
  actorId?: string | null;
}

/** `action` is shown as it is, so it is a short phrase in the past tense: "Suspended", "Card scanned". */
export const logActivity = (
  tx: Tx,
  membershipId: string,
  action: string,
  more?: Omit<Entry, 'membershipId'>,
) => logActivities(tx, action, [{ membershipId, ...more }]);

export async function logActivities({ db, actor, now }: Tx, action: string, entries: Entry[]) {
  const rows = entries.map(
    ({ membershipId, detail, changes = [], actorId = actor.membership?.id ?? null }) => ({
      id: newId(),
      membershipId,
      actorId,
      action,
      detail: detail || null,
      changes,
      at: now,
    }),
  );
  await insertAll(db, 'activityLog', rows);
}

export async function listActivity(ctx: Reader<Member>, input: Input<typeof members.activity>) {
  const { id } = await getMember(ctx, input);
  const entries = ctx.db
    .selectFrom('activityLog')
    .leftJoin('memberships as actor', 'actor.id', 'activityLog.actorId')
    .select(['activityLog.id', 'action', 'detail', 'changes', 'at', 'actor.name as actor'])
    .where('membershipId', '=', id);
  return readPage(entries, input, { order: ['activityLog.id'], descending: true });
}
