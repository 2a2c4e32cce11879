import { resolve } from 'node:path';
import type { Command } from 'commander';
import {
  backUpToFile,
  placesIn,
  spellMissing,
  spellSize,
  takeCopies,
  type Installation,
} from '#features/backups';
import { backupFolderOf, conflict } from '#platform';
import { findInstallation } from '../app';
import { PASSPHRASE_LENGTH } from '../platform/backup-settings';
import { readSettings } from '../platform/settings';
import { readNewPassword } from './read-password';
import { keepHeapSmall } from './with-app';

interface Options {
  encrypt?: boolean;
  replace?: boolean;
  nightly?: boolean;
}

export function addBackup(program: Command) {
  program
    .command('backup')
    .description('Back up the database, the files and the keys. It works beside a running server')
    .argument('[file]', 'one file to hold it all; without it, a copy is kept beside the nightly ones')
    .option('--encrypt', 'read a passphrase from standard input (default: BACKUP_PASSPHRASE, if it is set)')
    .option('--replace', 'write over the file if it exists')
    .option('--nightly', "count the copy as tonight's, for a schedule of your own")
    .action(async (file: string | undefined, options: Options, command: Command) => {
      if (file ? options.nightly : (options.encrypt ?? options.replace))
        command.error(`error: ${file ? '--nightly takes no file' : '--encrypt and --replace need a file'}`);
      keepHeapSmall();
      const installation = await findInstallation(readSettings(process.env));
      const missing = await (file
        ? toFile(installation, resolve(file), options)
        : toShelves(installation, options));
      if (missing.length > 0) console.error(spellMissing(missing));
    });
}

async function toFile(installation: Installation, path: string, { encrypt, replace }: Options) {
  const passphrase = encrypt ? await readNewPassphrase() : installation.settings.BACKUP_PASSPHRASE;
  const { sizeBytes, missing } = await backUpToFile(installation, path, { passphrase, replace });
  console.log(`Backed up to ${path} (${spellSize(sizeBytes)}, ${passphrase ? '' : 'not '}encrypted).`);
  return missing;
}

async function toShelves(installation: Installation, { nightly }: Options) {
  const { settings } = installation;
  if (placesIn(settings).length === 0)
    throw conflict('BACKUP_KEEP is 0, so no copies are kept. Name a file.');
  const places = {
    folder: backupFolderOf(settings),
    bucket: `the bucket ${settings.BACKUP_S3_BUCKET ?? ''}`,
  };
  const copies = await takeCopies(installation, nightly ? 'nightly' : 'asked');
  for (const { name, place } of copies) console.log(`Backed up to ${places[place]} as ${name}.`);
  if (copies.length === 0) console.log("Tonight's copy has been taken already.");
  return copies[0]?.missing ?? [];
}

async function readNewPassphrase() {
  const passphrase = await readNewPassword('passphrase');
  if (passphrase.length < PASSPHRASE_LENGTH)
    throw conflict(`Use a passphrase of at least ${PASSPHRASE_LENGTH} characters.`);
  return passphrase;
}
