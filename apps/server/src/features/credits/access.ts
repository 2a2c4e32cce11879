import type { Duty } from '@rollbook/contract/roles';
import { withinReach } from '#features/members';
import { found, hasDuty, hasDutyEverywhere, memberWho, type Member, type Reader } from '#platform';

export const designsCredits = hasDutyEverywhere('learning');
export const reviewsClaims = hasDuty('learning');
export const hasTranscript = memberWho(({ status }) => status !== 'applicant');
export const mayClaim = memberWho(({ status, inGrace }) => status === 'active' || inGrace);

const SEE_TRANSCRIPTS: Duty[] = ['membership', 'learning'];

/** The actor, or someone over whom they hold a duty that sees credits. */
export async function findHolder({ db, actor }: Reader<Member>, id = actor.membership.id) {
  const person = db
    .selectFrom('memberships')
    .select(['id', 'name', 'number', 'categoryId', 'stage'])
    .where('id', '=', id);
  const visible =
    id === actor.membership.id
      ? person
      : person.where((eb) => eb.or(SEE_TRANSCRIPTS.map((duty) => withinReach(actor, duty))));
  return found(await visible.executeTakeFirst());
}
