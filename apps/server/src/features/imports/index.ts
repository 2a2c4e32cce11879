import { personalData } from '#features/members';
import type { Feature } from '#platform';
import { carryingOn, droppingRows, rehearsing, tidyImports } from './jobs';
import createImports from './migrations/0200-imports';
import { routes } from './routes';

export const importsFeature: Feature = {
  migrations: [createImports],
  routes,
  jobs: [rehearsing, carryingOn, droppingRows, tidyImports],
  provides: [
    personalData.provide({
      tables: ['imports', 'importRows'],
      erase: ({ db }, id) => db.deleteFrom('importRows').where('membershipId', '=', id).execute(),
    }),
  ],
};

export { asOperator, importFile } from './by-command';
export { wholeRoll } from './export-roll';
export { importKept } from './facts';
