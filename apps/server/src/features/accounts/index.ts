import type { Feature } from '#platform';
import { sendCode } from './codes';
import createAccounts from './migrations/0003-accounts';
import { routes } from './routes';

export const accountsFeature: Feature = { migrations: [createAccounts], routes, jobs: [sendCode] };

export { createUser } from './commands/create-user';
export { deleteUser } from './commands/delete-user';
export { makeOperator } from './commands/make-operator';
export { resetPassword } from './commands/reset-password';
export { startSignIn } from './commands/sign-in';
export { addressProven } from './facts';
export { checkPassword, hashPassword } from './passwords';
export { findUserByEmail } from './queries';
export { issueTokens } from './tokens';
