import type { Feature } from '#platform';
import { sendCode } from './codes';
import createAccounts from './migrations/0003-accounts';
import addCredentials from './migrations/0070-credentials';
import { sendNotice } from './notices';
import { routes } from './routes';
import { ssoRoutes } from './sso/routes';
import { tidyAccounts } from './tidy';
import { twoStepRoutes } from './two-step/routes';

export const accountsFeature: Feature = {
  migrations: [createAccounts, addCredentials],
  routes: [...routes, ...twoStepRoutes, ...ssoRoutes],
  jobs: [sendCode, sendNotice, tidyAccounts],
};

export { createUser } from './commands/create-user';
export { deleteUser } from './commands/delete-user';
export { endEverySignIn } from './commands/end-sign-ins';
export { lockOwnAccount } from './commands/lock-account';
export { makeOperator } from './commands/make-operator';
export { resetPassword } from './commands/reset-password';
export { startSignIn } from './commands/sign-in';
export { confirmHolder, confirmPassword } from './confirm';
export { addressChanged, addressProven, turningOffTwoStep } from './facts';
export { hashPassword } from './passwords';
export { findUserByEmail, identitiesOf } from './queries';
export { issueTokens } from './tokens';
export { resetTwoStep } from './two-step/commands';
