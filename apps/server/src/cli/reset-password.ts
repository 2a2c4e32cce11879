import { NewOwner } from '@rollbook/contract/setup';
import type { Command } from 'commander';
import { findUserByEmail, hashPassword, resetPassword } from '#features/accounts';
import { notFound, parseInput } from '#platform';
import { readPassword } from './read-password';
import { withApp } from './with-app';

const Credentials = NewOwner.omit({ name: true });

export function addResetPassword(program: Command) {
  program
    .command('reset-password')
    .description("Set an account's password from standard input, and sign it out everywhere")
    .argument('<address>', "the account's e-mail address")
    .action(async (address: string) => {
      const { email, password } = parseInput(Credentials, { email: address, password: await readPassword() });
      await withApp(async (runtime) => {
        const ctx = runtime.context();
        const user = await findUserByEmail(ctx, email);
        if (!user) throw notFound(`No account has the address ${email}.`);
        const passwordHash = await hashPassword(password);
        await ctx.transaction((tx) => resetPassword(tx, user.id, passwordHash));
        console.log(`${email} has a new password, and is signed out everywhere.`);
      });
    });
}
