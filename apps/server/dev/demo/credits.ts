import { addToDay } from '@rollbook/contract/calendar';
import { IN_ALL } from '@rollbook/contract/credits';
import { DOCUMENTS } from '@rollbook/contract/files';
import { grantCredits } from '#features/credits';
import { storeFile } from '#features/files';
import { submitClaim } from '../../src/features/credits/commands/claim';
import { createKind, setRequirement, setStatement } from '../../src/features/credits/commands/design';
import type { Runtime } from '../../src/platform/runtime';
import { drawPdf } from '../pictures';
import type { Demo } from './roll';
import { visitsTo } from './visit';

export async function seedCredits({ ctx, categories, people, crowd }: Demo, runtime: Runtime) {
  const technical = await ctx.transaction(async (tx) => {
    const [{ id: technical }, { id: ethics }] = [
      await createKind(tx, { name: 'Technical' }),
      await createKind(tx, { name: 'Ethics' }),
    ];
    const startsOn = `${addToDay(tx.today, { years: -1 }).slice(0, 4)}-01-01`;
    const needs = [
      { kindId: IN_ALL, hours: 60 },
      { kindId: ethics, hours: 4 },
    ];
    for (const categoryId of [categories.chartered, categories.fellow])
      await setRequirement(tx, { categoryId, years: 3, startsOn, needs });
    await setStatement(tx, {
      statement:
        'The Institute recognises these hours toward the continuing professional development that its bylaws ask of Chartered Members and Fellows.',
    });
    await grantCredits(
      tx,
      { source: 'import', sourceId: 'paper log', title: 'Hours from the paper log' },
      [people.member.id, ...crowd].map((membershipId, index) => ({
        membershipId,
        earnedOn: addToDay(tx.today, { days: -200 }),
        awards: [
          { kindId: technical, hours: 1 + ((38 + index * 17) % 66) },
          { kindId: ethics, hours: 1 + ((2 + index) % 5) },
        ],
      })),
    );
    return technical;
  });

  const colleague = await visitsTo(ctx, runtime)(people.colleague.userId, 2);
  const claim = {
    title: 'Scour at river piers',
    provider: 'Northern Rivers Authority',
    kindId: technical,
    hours: 5.5,
  };
  const proof = await storeFile(colleague, 'attendance.pdf', drawPdf('Record of attendance', claim.title), {
    kinds: DOCUMENTS,
  });
  await colleague.transaction((tx) =>
    submitClaim(tx, { ...claim, earnedOn: addToDay(tx.today, { days: -12 }) }, proof),
  );
}
