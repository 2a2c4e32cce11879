import { personalData } from '#features/members';
import type { Feature } from '#platform';
import { erasePersonalData } from './commands/delete-account';
import createPrivacy from './migrations/0040-privacy';
import { forgetNames } from './retention';
import { routes } from './routes';

export const privacyFeature: Feature = {
  migrations: [createPrivacy],
  routes,
  jobs: [erasePersonalData, forgetNames],
  // This feature itself exports and erases what lies on the floors below the roll.
  provides: [
    personalData.provide({
      tables: ['keptRecords', 'files', 'signIns', 'codes', 'recoveryCodes', 'identities', 'idempotencyKeys'],
    }),
  ],
};
