import { readValues } from '#features/members';
import { CARRIED_OVER } from '#features/payments';
import { groupBy, unindexed, type Reader } from '#platform';
import type { Surroundings } from './surroundings';

type Around = Pick<Surroundings, 'fields' | 'categories' | 'chapters'>;

export type Listed = Awaited<ReturnType<typeof readListed>>[number];
export type Known = Awaited<ReturnType<typeof readKnown>>[number];

const byPerson = async <Row extends { membershipId: string }>(query: { execute: () => Promise<Row[]> }) => {
  const rows = groupBy(await query.execute(), ({ membershipId }) => membershipId);
  return (id: string): Row[] => rows.get(id) ?? [];
};

/** All that an export says of these people, of whom there is at least one. */
export async function readListed(ctx: Reader, { fields, categories, chapters }: Around, ids: string[]) {
  const { db } = ctx;
  const people = await db
    .selectFrom('memberships')
    .select(['id', 'userId', 'role', 'stage', 'suspended', 'departure', 'erased', 'number', 'name', 'email'])
    .select(['phone', 'address', 'categoryId', 'chapterId', 'joinedOn', 'expiresOn'])
    .where('id', 'in', ids)
    .execute();
  const notesOf = await byPerson(
    db
      .selectFrom('notes')
      .select(['membershipId', 'text'])
      .where('membershipId', 'in', ids)
      .orderBy('membershipId')
      .orderBy('id'),
  );
  const optOutsOf = await byPerson(
    db
      .selectFrom('optOuts')
      .select(['membershipId', 'kind'])
      .where('membershipId', 'in', ids)
      .where('channel', '=', 'email'),
  );
  const valuesOf = await readValues(ctx, fields, ids);
  const names = new Map<string | null, string>(
    [...categories, ...chapters].map(({ id, name }) => [id, name]),
  );
  return people.map((person) =>
    Object.assign(person, {
      category: names.get(person.categoryId) ?? null,
      chapter: names.get(person.chapterId) ?? null,
      notes: notesOf(person.id).map(({ text }) => text),
      optOuts: optOutsOf(person.id).map(({ kind }) => kind),
      values: valuesOf(person.id),
    }),
  );
}

/** The same, with what else an import compares. */
export async function readKnown(ctx: Reader, around: Around, ids: string[]) {
  if (ids.length === 0) return [];
  const { db } = ctx;
  const termsOf = await byPerson(
    db
      .selectFrom('terms')
      .select(['id', 'membershipId', 'categoryId', 'startsOn', 'endsOn', 'graceEndsOn'])
      .where('membershipId', 'in', ids)
      .orderBy('startsOn'),
  );
  const billsOf = await byPerson(
    db
      .selectFrom('bills')
      .select(['membershipId', 'subjectId'])
      .where('membershipId', 'in', ids)
      .where((eb) => eb('subjectId', '=', CARRIED_OVER).or(unindexed('state'), '=', 'open')),
  );
  const creditsOf = await byPerson(
    db
      .selectFrom('credits')
      .select('membershipId')
      .where('membershipId', 'in', ids)
      .where('sourceId', '=', CARRIED_OVER),
  );
  return (await readListed(ctx, around, ids)).map((person) => ({
    ...person,
    hasCarriedCredits: creditsOf(person.id).length > 0,
    terms: termsOf(person.id),
    isBilled: billsOf(person.id).length > 0,
    hasCarriedBalance: billsOf(person.id).some(({ subjectId }) => subjectId === CARRIED_OVER),
  }));
}
