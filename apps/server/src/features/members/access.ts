import type { Duty } from '@rollbook/contract/roles';
import { expressionBuilder } from 'kysely';
import {
  either,
  hasDuty,
  hasDutyEverywhere,
  isFaculty,
  isOwner,
  memberWho,
  reachOf,
  unindexed,
  type Member,
  type Tables,
} from '#platform';
import type { MembershipRow } from './tables';

export const keepsTheRoll = hasDuty('membership');
/** Also chapters, fields and numbers: whatever holds for the whole community. */
export const designsCategories = hasDutyEverywhere('membership');

/** May use what the community offers: members in term or in grace, and staff and faculty, who need no term. */
export const takesPart = either(
  isFaculty,
  memberWho(({ status, inGrace, duties }) => status === 'active' || inGrace || duties.length > 0),
);

/** A condition on `memberships`: the people over whom the actor holds this duty. */
export function withinReach({ membership }: Member, duty: Duty) {
  const eb = expressionBuilder<Tables, 'memberships'>();
  const reach = reachOf(membership, duty);
  return reach === 'everywhere'
    ? eb.lit(true)
    : eb.or(reach.map((chapterId) => eb(unindexed('memberships.chapterId'), '=', chapterId)));
}

/** Nobody suspends or reinstates themselves, and only an owner does so to other staff. */
export const maySuspend = (actor: Member, person: { id: string; role: string }) =>
  person.id !== actor.membership.id && (person.role !== 'staff' || isOwner(actor));

/** What the actor may do to a record within their reach. Only an owner decides on their own standing. */
export function permissionsOver(actor: Member, person: MembershipRow) {
  const { erased, stage, departure } = person;
  const mayDecide = !erased && (person.id !== actor.membership.id || isOwner(actor));
  const mayEnd = !erased && maySuspend(actor, person);
  const isOnRoll = stage === 'admitted' && !departure;
  return {
    edit: !erased,
    changeStanding: mayDecide && isOnRoll,
    admit: mayDecide && !isOnRoll && stage !== 'applicant' && departure !== 'died',
    recordResignation: mayEnd && isOnRoll,
    recordDeath: mayEnd && departure !== 'died',
    takeBackDeparture: mayDecide && (departure === 'resigned' || departure === 'died'),
  };
}
