import { expressionBuilder } from 'kysely';
import { hasDuty, hasDutyEverywhere, type Member, type Tables } from '#platform';

export const announces = hasDuty('communications');

/** A condition on `announcements`. A chapter's officer has only their own. */
export function isManagedBy(actor: Member) {
  const eb = expressionBuilder<Tables, 'announcements'>();
  return hasDutyEverywhere('communications')(actor)
    ? eb.lit(true)
    : eb('announcements.authorId', '=', actor.membership.id);
}
