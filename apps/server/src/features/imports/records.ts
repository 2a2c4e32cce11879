import { readValues } from '#features/members';
import { CARRIED_OVER } from '#features/payments';
import { groupBy, prepared, unindexed, type Reader } from '#platform';
import type { Surroundings } from './surroundings';

type Around = Pick<Surroundings, 'fields' | 'categories' | 'chapters'>;

export type Listed = Awaited<ReturnType<typeof readListed>>[number];
export type Known = Awaited<ReturnType<typeof readKnown>>[number];

const byPerson = async <Row extends { membershipId: string }>(reading: Promise<Row[]>) => {
  const rows = groupBy(await reading, ({ membershipId }) => membershipId);
  return (id: string): Row[] => rows.get(id) ?? [];
};

type People = Record<'ids', string[]>;

const readPeople = prepared((db, { ids }: People) =>
  db
    .selectFrom('memberships')
    .select(['id', 'stage', 'suspended', 'departure', 'number', 'name', 'email'])
    .select(['phone', 'address', 'categoryId', 'chapterId', 'joinedOn', 'expiresOn'])
    .where('id', 'in', ids),
);
const readNotes = prepared((db, { ids }: People) =>
  db
    .selectFrom('notes')
    .select(['membershipId', 'text'])
    .where('membershipId', 'in', ids)
    .orderBy('membershipId')
    .orderBy('id'),
);
const readOptOuts = prepared((db, { ids }: People) =>
  db
    .selectFrom('optOuts')
    .select(['membershipId', 'kind'])
    .where('membershipId', 'in', ids)
    .where('channel', '=', 'email'),
);

/** All that an export says of these people, of whom there is at least one. */
export async function readListed(ctx: Reader, { fields, categories, chapters }: Around, ids: string[]) {
  const [people, valuesOf, optOutsOf, notesOf] = await Promise.all([
    readPeople(ctx, { ids }),
    readValues(ctx, fields, ids),
    byPerson(readOptOuts(ctx, { ids })),
    byPerson(readNotes(ctx, { ids })),
  ]);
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
  const accountsOf = await byPerson(
    db
      .selectFrom('memberships')
      .select(['id as membershipId', 'userId', 'role', 'erased'])
      .where('id', 'in', ids)
      .execute(),
  );
  const termsOf = await byPerson(
    db
      .selectFrom('terms')
      .select(['id', 'membershipId', 'categoryId', 'startsOn', 'endsOn', 'graceEndsOn'])
      .where('membershipId', 'in', ids)
      .orderBy('startsOn')
      .execute(),
  );
  const billsOf = await byPerson(
    db
      .selectFrom('bills')
      .select(['membershipId', 'subjectId'])
      .where('membershipId', 'in', ids)
      .where((eb) => eb('subjectId', '=', CARRIED_OVER).or(unindexed('state'), '=', 'open'))
      .execute(),
  );
  const creditsOf = await byPerson(
    db
      .selectFrom('credits')
      .select('membershipId')
      .where('membershipId', 'in', ids)
      .where('sourceId', '=', CARRIED_OVER)
      .execute(),
  );
  return (await readListed(ctx, around, ids)).flatMap((person) =>
    accountsOf(person.id).map(({ userId, role, erased }) => ({
      ...person,
      userId,
      role,
      erased,
      hasCarriedCredits: creditsOf(person.id).length > 0,
      terms: termsOf(person.id),
      isBilled: billsOf(person.id).length > 0,
      hasCarriedBalance: billsOf(person.id).some(({ subjectId }) => subjectId === CARRIED_OVER),
    })),
  );
}
