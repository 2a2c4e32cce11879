import type { Duty } from '@rollbook/contract/roles';
import { takesPart } from '#features/members';
import { covers, either, hasDuty, notFound, reachOf, type Actor } from '#platform';
import type { EventRow } from './tables';

export const DOOR_DUTIES = ['door', 'events'] as const;

export const runsEvents = hasDuty('events');
export const keepsDoors = either(...DOOR_DUTIES.map(hasDuty));

type Placed = Pick<EventRow, 'chapterId'>;

/** A duty that is limited to a chapter covers that chapter's events alone. */
const holdsOver = ({ membership }: Actor, duty: Duty, { chapterId }: Placed) =>
  membership !== null && covers(reachOf(membership, duty), chapterId);

export const mayManage = (actor: Actor, event: Placed) => holdsOver(actor, 'events', event);
export const mayKeepDoor = (actor: Actor, event: Placed) =>
  DOOR_DUTIES.some((duty) => holdsOver(actor, duty, event));

/** One of the members whom the event is for. Anyone else comes as a guest, if at all. */
export const isInvited = (actor: Actor, { chapterId }: Placed) =>
  takesPart(actor) && (chapterId === null || chapterId === actor.membership?.chapterId);

export const isOnPublicPage = (_: Actor, { status, isPublic }: EventRow) => isPublic && status !== 'draft';

export const maySee = (actor: Actor, event: EventRow) =>
  (event.status !== 'draft' && (event.isPublic || isInvited(actor, event))) || mayManage(actor, event);

/** An event that the rule keeps from the actor is not there. */
export function allowed(actor: Actor, rule: (actor: Actor, event: EventRow) => boolean, event: EventRow) {
  if (!rule(actor, event)) throw notFound();
  return event;
}
