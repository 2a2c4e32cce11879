import type { Scope } from '@rollbook/contract/analytics';
import type { FigureId } from '@rollbook/contract/figures';
import { either, hasDuty, isFaculty, memberWho, reachOf, type Member, type Reader } from '#platform';
import { SOURCES } from './sources';

export const worksInTheHub = either(
  isFaculty,
  memberWho(({ duties }) => duties.length > 0),
);

export const seesFigures = either(
  ...[...new Set(Object.values(SOURCES).flatMap(({ duties }) => duties))].map(hasDuty),
);

/** The chapters for which the actor sees a figure. */
export function reachFor({ membership }: Member, id: FigureId) {
  const reaches = SOURCES[id].duties.map((duty) => reachOf(membership, duty));
  return reaches.includes('everywhere') ? 'everywhere' : reaches.flat();
}

export function maySee({ actor, community }: Reader<Member>, id: FigureId, scope: Scope) {
  const { section, listedFor } = SOURCES[id];
  const reach = reachFor(actor, id);
  if (section && community.sectionsOff.includes(section)) return false;
  // The count for a small chapter or category would say who it was.
  if (listedFor === 'nobody') return reach === 'everywhere' && !scope.chapterId && !scope.categoryId;
  return reach.length > 0;
}

export function mayList(actor: Member, id: FigureId) {
  const { listedFor } = SOURCES[id];
  return !listedFor || (listedFor !== 'nobody' && reachFor(actor, id) === 'everywhere');
}
