import { isInAudience } from '@rollbook/contract/audience';
import { either, hasDutyEverywhere, type Member } from '#platform';
import type { SpaceRow } from './tables';

/** They make spaces, read all of them, and pin. */
export const keepsTheSpaces = either(hasDutyEverywhere('communications'), hasDutyEverywhere('moderation'));

export const readableOf = (actor: Member, spaces: SpaceRow[]) =>
  keepsTheSpaces(actor) ? spaces : spaces.filter(({ audience }) => isInAudience(audience, actor.membership));

export const mayPostIn = ({ membership }: Member, { staffPostsOnly }: SpaceRow) =>
  !staffPostsOnly || membership.duties.length > 0;
