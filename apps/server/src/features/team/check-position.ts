import type { Grant, Position } from '@rollbook/contract/team';
import { listChapters } from '#features/members';
import { invalid, type Reader } from '#platform';

const isSame = (a: Grant, b: Grant) => a.duty === b.duty && a.chapterId === b.chapterId;

/** A duty that is `held` may stay after it has ended. None can be given that way. */
export async function checkPosition(ctx: Reader, { role, duties }: Position, held: Grant[]) {
  const refuse = (message: string) => invalid({ duties: message });
  if (role === 'staff' && duties.length === 0) throw refuse('Choose at least one duty.');
  if (role === 'faculty' && duties.length > 0) throw refuse('Only staff hold duties.');

  const chapters = (await listChapters(ctx)).items;
  for (const grant of duties) {
    const { duty, chapterId, endsOn } = grant;
    if (chapterId && duty === 'owner') throw refuse('An owner cannot be limited to a chapter.');
    if (chapterId && !chapters.some(({ id }) => id === chapterId))
      throw refuse(`The chapter of the ${duty} duty does not exist. Choose another.`);
    if (duties.some((other) => other !== grant && isSame(other, grant)))
      throw refuse(`The ${duty} duty is given twice for the same place.`);
    if (endsOn && endsOn < ctx.today && !held.some((old) => isSame(old, grant) && old.endsOn === endsOn))
      throw refuse(`The last day of the ${duty} duty has already passed.`);
  }
}
