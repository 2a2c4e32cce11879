import type { Duty } from '@rollbook/contract/roles';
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

/** The ids of those who can sign in and use a duty today, over someone of this chapter. */
export async function holdersOf({ db, today }: Reader, duty: Duty, chapterId: string | null) {
  const inForce = db
    .selectFrom('duties')
    .select('membershipId')
    .where('duty', 'in', ['owner', duty])
    .where((eb) => eb('endsOn', 'is', null).or('endsOn', '>=', today))
    .where((eb) => eb('duties.chapterId', 'is', null).or('duties.chapterId', '=', chapterId));
  const holders = await db
    .selectFrom('memberships')
    .select('id')
    .where('id', 'in', inForce)
    .where('suspended', '!=', true)
    .where('userId', 'is not', null)
    .execute();
  return holders.map(({ id }) => id);
}
