import type { Duty } from '@rollbook/contract/roles';
import type { Actor, Member, Membership, SignedIn } from './actor';

/** Decides from the actor alone. `admits` only carries a type: what a handler may assume of those let in. */
export type Rule<Admitted extends Actor = Actor> = ((actor: Actor) => boolean) & { admits?: Admitted };

export const anyone: Rule = () => true;
export const signedIn: Rule<SignedIn> = ({ user }) => user !== null;
export const isOperator: Rule<SignedIn> = ({ user }) => user?.isOperator ?? false;

export const memberWho =
  (test: (membership: Membership) => boolean): Rule<Member> =>
  ({ membership }) =>
    membership !== null && test(membership);

export const either =
  <Admitted extends Actor>(...rules: Rule<Admitted>[]): Rule<Admitted> =>
  (actor) =>
    rules.some((rule) => rule(actor));

export const onRecord = memberWho(() => true);
export const isFaculty = memberWho(({ role, status }) => role === 'faculty' && status !== 'suspended');

/** An owner holds every duty. */
const grantsOf = ({ duties }: Membership, wanted: Duty) =>
  duties.filter(({ duty }) => duty === wanted || duty === 'owner');

/** In the whole community or in some chapter. Queries narrow to the chapter with `reachOf`. */
export const hasDuty = (duty: Duty) => memberWho((membership) => grantsOf(membership, duty).length > 0);
export const hasDutyEverywhere = (duty: Duty) =>
  memberWho((membership) => reachOf(membership, duty) === 'everywhere');
export const isOwner = hasDuty('owner');

/** The chapters in which a duty is held. */
export function reachOf(membership: Membership, duty: Duty): 'everywhere' | string[] {
  const chapterIds = grantsOf(membership, duty).map(({ chapterId }) => chapterId);
  return chapterIds.every((id) => id !== null) ? chapterIds : 'everywhere';
}

/** What belongs to no chapter lies only within a reach that is everywhere. */
export const covers = (reach: ReturnType<typeof reachOf>, chapterId: string | null) =>
  reach === 'everywhere' || (chapterId !== null && reach.includes(chapterId));
