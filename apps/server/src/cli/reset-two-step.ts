import { Email } from '@rollbook/contract/schemas';
import type { Command } from 'commander';
import { findUserByEmail, resetTwoStep } from '#features/accounts';
import { conflict, notFound, parseInput } from '#platform';
import { withApp } from './with-app';

export function addResetTwoStep(program: Command) {
  program
    .command('reset-two-step')
    .description('Turn off two-step sign-in for someone who has lost their app and their recovery codes')
    .argument('<address>', "the account's e-mail address")
    .action((address: string) =>
      withApp(async (runtime) => {
        const email = parseInput(Email, address);
        await runtime.context().transaction(async (tx) => {
          const user = await findUserByEmail(tx, email);
          if (!user) throw notFound(`No account has the address ${email}.`);
          if (!user.authenticatorKey) throw conflict(`${email} does not use two-step sign-in.`);
          await resetTwoStep(tx, user);
        });
        console.log(`${email} no longer needs a second step, and is signed out everywhere.`);
      }),
    );
}
