import type { Reader } from '#platform';
import { spellDay } from './words';

/** The duties of these people, ended ones too. */
export async function dutiesOf({ db }: Reader, membershipIds: string[]) {
  if (membershipIds.length === 0) return [];
  return db
    .selectFrom('duties')
    .leftJoin('chapters', 'chapters.id', 'duties.chapterId')
    .select(['membershipId', 'duty', 'chapterId', 'chapters.name as chapter', 'endsOn'])
    .where('membershipId', 'in', membershipIds)
    .orderBy('duties.id')
    .execute();
}

export const describeDuties = (duties: Awaited<ReturnType<typeof dutiesOf>>) =>
  duties
    .map(({ duty, chapter, endsOn }) =>
      [duty, chapter && `in ${chapter}`, endsOn && `until ${spellDay(endsOn)}`].filter(Boolean).join(' '),
    )
    .join(', ');
