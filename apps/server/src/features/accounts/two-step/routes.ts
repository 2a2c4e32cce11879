import { security } from '@rollbook/contract/security';
import { read, signedIn, write } from '#platform';
import { confirmHolder } from '../confirm';
import { beginTwoStep, renewRecoveryCodes, turnOffTwoStep, turnOnTwoStep } from './commands';
import { spellRecoveryCodes } from './recovery-codes';

export const twoStepRoutes = [
  read(security.beginTwoStep, signedIn, beginTwoStep),
  write(security.turnOnTwoStep, signedIn, { run: turnOnTwoStep, reply: spellRecoveryCodes }),
  write(security.renewRecoveryCodes, signedIn, {
    prepare: confirmHolder,
    run: renewRecoveryCodes,
    reply: spellRecoveryCodes,
  }),
  write(security.turnOffTwoStep, signedIn, { prepare: confirmHolder, run: turnOffTwoStep }),
];
