import { backups } from '@rollbook/contract/backups';
import { describeRestore } from '#features/backups';
import { liftHold, putOnHold } from '#platform';
import { afterwards } from '../tidy';

async function holdServer({ server: { runtime } }) {
  await runtime.context().transaction(({ db, now }) => putOnHold(db, now));
  afterwards(() => runtime.context().transaction(({ db }) => liftHold(db)));
  return describeRestore(runtime.context());
}

async function forgetEarlierRequest({ server: { runtime } }) {
  await runtime
    .context()
    .transaction(({ db }) => db.deleteFrom('jobs').where('name', '=', 'take a backup').execute());
}

export const cases = [
  { operation: backups.status },
  { operation: backups.take, input: forgetEarlierRequest },
  { operation: backups.confirmRestore, input: holdServer },
].map((entry) => ({ ...entry, allowed: ['operator'] }));
