import type { Command } from 'commander';
import { originIn, secretOf, withoutServers } from '#features/backups';
import { rotateSecret } from '#features/secret';
import { conflict, finishRestore, unlessOutage, withSnapshot } from '#platform';
import { readSettings, type Settings } from '../platform/settings';
import { readNewPassword } from './read-password';
import { withApp } from './with-app';

const WHAT_ENDS = `It ends every sign-in, with its push registration, and every ID card code, invitation, pay link, ticket and
badge. Guests of coming events are mailed new tickets. Passwords, two-step sign-in and certificates stay as they are.`;

export function addRotateSecret(program: Command) {
  program
    .command('rotate-secret')
    .description('Replace the secret, and encrypt the stored keys afresh. Every server must be stopped')
    .addHelpText(
      'after',
      `\nWhere ROLLBOOK_SECRET is set, the new one is read from standard input.\n\n${WHAT_ENDS}`,
    )
    .action(async () => {
      const settings = readSettings(process.env);
      await finishRestore(settings);
      if (!(await withSnapshot(settings, originIn)))
        throw conflict('There is no community here. Check ROLLBOOK_DATA and DATABASE_URL.');
      const secret = settings.ROLLBOOK_SECRET && (await readNewSecret(settings));
      // A run that was killed may have got as far as its commit.
      if (!secret || !(await isInForce(settings, secret)))
        await withoutServers(settings, () => withApp((runtime) => rotateSecret(runtime.context(), secret)));
      console.log(`The secret is replaced. ${WHAT_ENDS}

${secret ? 'Set ROLLBOOK_SECRET to the new one on every server. Then start' : 'Start'} Rollbook and take a backup: earlier ones hold the old secret.`);
    });
}

/** The operator makes it, so that no kill can leave the data under a secret that nobody has seen. */
async function readNewSecret({ ROLLBOOK_SECRET }: Settings) {
  const secret = (await readNewPassword('new secret')).trim();
  // Any other sign could be lost on its way through a shell or a .env file.
  if (!/^[\w+/=-]{32,}$/.test(secret))
    throw conflict('A secret is at least 32 letters and digits. Make one with "openssl rand -hex 32".');
  if (secret === ROLLBOOK_SECRET)
    throw conflict(
      'ROLLBOOK_SECRET holds this secret already. Leave the old one there until this command has finished.',
    );
  return secret;
}

const isInForce = (settings: Settings, ROLLBOOK_SECRET: string) =>
  withSnapshot(settings, (snapshot) => secretOf({ ...settings, ROLLBOOK_SECRET }, snapshot)).catch(
    unlessOutage,
  );
