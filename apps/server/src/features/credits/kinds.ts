import { IN_ALL, type Awards } from '@rollbook/contract/credits';
import { perRevision } from '#features/communities';
import { invalid, prepared, type Reader } from '#platform';

const selectKinds = prepared((db) => db.selectFrom('creditKinds').select(['id', 'name']).orderBy('id'));
const selectRequirements = prepared((db) => db.selectFrom('creditRequirements').selectAll());
const selectStatement = prepared((db) => db.selectFrom('accreditation').select('statement'));

export const readKinds = (ctx: Reader) => selectKinds(ctx, {});
export const kindsOf = perRevision(readKinds);

export const requirementsOf = (ctx: Reader) => selectRequirements(ctx, {});

export const statementOf = async (ctx: Reader) => (await selectStatement(ctx, {}))[0]?.statement ?? '';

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
