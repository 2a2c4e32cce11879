import type { Tx } from '#platform';
import { logActivity } from '../activity-log';
import { memberDeparted } from '../facts';
import { NO_DAY } from '../status';
import { spellDay } from '../words';
import { lockMembership, updateMembership } from './save-membership';
import { setPosition } from './set-position';

const ACTIONS = { resigned: 'Resigned', left: 'Left', died: 'Died' };

/** Ends someone's terms and duties on that day, with no grace. */
export async function recordDeparture(tx: Tx, id: string, departure: keyof typeof ACTIONS, day = tx.today) {
  const before = await lockMembership(tx, id);
  const noLaterThanDay = (date: string) => (date < day ? date : day);

  await tx.db.deleteFrom('terms').where('membershipId', '=', id).where('startsOn', '>', day).execute();
  for (const end of ['endsOn', 'graceEndsOn'] as const) {
    await tx.db
      .updateTable('terms')
      .set(end, day)
      .where('membershipId', '=', id)
      .where(end, '>', day)
      .execute();
  }
  await updateMembership(tx, id, {
    departure,
    stage: before.joinedOn === NO_DAY ? 'guest' : 'admitted',
    expiresOn: noLaterThanDay(before.expiresOn),
    graceEndsOn: noLaterThanDay(before.graceEndsOn),
  });
  await setPosition(tx, id, { role: 'member', duties: [] }, 'Duties ended');
  await logActivity(tx, id, ACTIONS[departure], { detail: day < tx.today ? `On ${spellDay(day)}` : '' });
  await memberDeparted.publish(tx, { membershipId: id });
}
