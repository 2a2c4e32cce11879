import { IN_ALL } from '@rollbook/contract/credits';
import { createKind, setRequirement } from '../../src/features/credits/commands/design';
import { markStandings } from '../../src/features/credits/standings';
import { insertRows } from './insert-rows';
import type { Association } from './roll';

export async function generateCredits({
  ctx,
  random,
  scaled,
  dayIn,
  instantIn,
  people,
  categoryIds,
}: Association) {
  const kinds = await ctx.transaction(async (tx) => {
    const made = [(await createKind(tx, { name: 'CPD' })).id, (await createKind(tx, { name: 'Ethics' })).id];
    for (const categoryId of categoryIds.slice(0, 2))
      await setRequirement(tx, {
        categoryId,
        years: 3,
        startsOn: dayIn(-500),
        needs: [{ kindId: IN_ALL, hours: 20 }],
      });
    await tx.db.deleteFrom('jobs').where('name', 'like', 'measure everyone%').execute();
    return made;
  });
  const earned = Array.from({ length: scaled(150_000) }, () => {
    const [{ id: membershipId, name }, age] = [random.pick(people), -random.below(700)];
    return {
      name,
      common: {
        membershipId,
        source: 'course' as const,
        sourceId: random.idAt(instantIn(age)),
        title: 'Assessing old beams',
      },
      day: dayIn(age),
    };
  });
  await insertRows(
    ctx,
    'credits',
    earned.map(({ common, day }) => ({
      ...common,
      kindId: random.popular(kinds),
      quarters: 4 + random.below(60),
      earnedOn: day,
    })),
  );
  const blank = { issuer: ctx.community.name, credits: [], statement: '', reason: '' };
  await insertRows(
    ctx,
    'certificates',
    earned.slice(0, scaled(40_000)).map(({ common, name, day }) => ({
      ...common,
      ...blank,
      id: common.sourceId,
      code: common.sourceId,
      name,
      issuedOn: day,
    })),
  );
  for (const ids = people.map(({ id }) => id); ids.length > 0;)
    await ctx.transaction((tx) => markStandings(tx, ids.splice(0, 2000)));
}
