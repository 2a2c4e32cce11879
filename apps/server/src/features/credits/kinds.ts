import { IN_ALL, type Awards } from '@rollbook/contract/credits';
import { perRevision } from '#features/communities';
import { invalid, type Reader } from '#platform';

export const readKinds = ({ db }: Reader) =>
  db.selectFrom('creditKinds').select(['id', 'name']).orderBy('id').execute();
export const kindsOf = perRevision(readKinds);

export const requirementsOf = ({ db }: Reader) => db.selectFrom('creditRequirements').selectAll().execute();

export const statementOf = async ({ db }: Reader) =>
  (await db.selectFrom('accreditation').select('statement').executeTakeFirst())?.statement ?? '';

/** Adds each kind's name. A kind that has since been deleted is left out. */
export async function nameAwards<Award extends { kindId: string }>(ctx: Reader, awards: Award[]) {
  const kinds = awards.length > 0 ? [{ id: IN_ALL, name: 'In all' }, ...(await kindsOf(ctx))] : [];
  return awards.flatMap((award) =>
    kinds.filter(({ id }) => id === award.kindId).map(({ name }) => ({ ...award, kind: name })),
  );
}

/** For whoever saves what a course or an event gives. */
export async function checkAwards(ctx: Reader, awards: Awards, input = 'credits') {
  const kinds = awards.length > 0 ? await readKinds(ctx) : [];
  if (!awards.every(({ kindId }) => kinds.some(({ id }) => id === kindId)))
    throw invalid({ [input]: 'This kind of credit no longer exists.' });
}
