import { isInAudience } from '@rollbook/contract/audience';
import { perRevision } from '#features/communities';
import { takesPart } from '#features/members';
import { either, found, hasDutyEverywhere, type Member, type Reader } from '#platform';

/** They make video spaces, watch all of them, and publish. */
export const keepsTheVideos = either(hasDutyEverywhere('communications'), hasDutyEverywhere('learning'));

export const allSpaces = ({ db }: Reader) =>
  db.selectFrom('videoSpaces').select(['id', 'name', 'audience']).orderBy('id').execute();

const currentSpaces = perRevision(allSpaces);

/** Every way to a video leads through this, its stream and its comments included. */
export async function watchableSpaces(ctx: Reader<Member>) {
  const { actor, community } = ctx;
  if (community.sectionsOff.includes('videos') || !takesPart(actor)) return [];
  const spaces = await currentSpaces(ctx);
  return keepsTheVideos(actor)
    ? spaces
    : spaces.filter(({ audience }) => isInAudience(audience, actor.membership));
}

export const openSpace = async (ctx: Reader<Member>, id: string) =>
  found((await watchableSpaces(ctx)).find((space) => space.id === id));
