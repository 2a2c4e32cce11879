import { isInAudience, type Audience } from '@rollbook/contract/audience';
import { hasDutyEverywhere, type Member } from '#platform';

export const keepsTheLibrary = hasDutyEverywhere('communications');

export const mayRead = (actor: Member, { audience }: { audience: Audience }) =>
  isInAudience(audience, actor.membership) || keepsTheLibrary(actor);
