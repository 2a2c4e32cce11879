import { existsSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import type { Command } from 'commander';
import {
  checkBackup,
  headerOf,
  listCopies,
  openBackupFile,
  openCopy,
  restore,
  spellSize,
} from '#features/backups';
import { conflict, notFound, type FileStore } from '#platform';
import { diskFileStore } from '../adapters/disk';
import { findInstallation } from '../app';
import { readSettings } from '../platform/settings';
import { ON_HOLD, spellInstant } from './confirm-restore';
import { keepHeapSmall } from './with-app';
import { readPassword } from './read-password';

type Options = Partial<Record<'offSite' | 'replace' | 'list' | 'check' | 'showSecret', boolean>> & {
  copy?: string;
};

export function addRestore(program: Command) {
  program
    .command('restore')
    .description('Check a backup, and then make it the data of this server, which must be stopped')
    .argument('[file]', 'a file that "backup" wrote, or a folder of nightly copies')
    .option('--off-site', 'take the copy from the bucket that BACKUP_S3_* names')
    .option('--copy <name>', 'which copy of the folder or the bucket (default: the newest)')
    .option('--replace', 'replace the data that is here')
    .option('--list', 'only list the copies')
    .option('--check', 'only check the backup')
    .option('--show-secret', "only print the backup's ROLLBOOK_SECRET")
    .action((file: string | undefined, options: Options, command: Command) => {
      if (!file === !options.offSite) command.error('error: give either a file, a folder or --off-site');
      keepHeapSmall();
      return run(resolve(file ?? ''), options);
    });
}

async function run(path: string, options: Options) {
  const { env } = process;
  // DATABASE_URL needs the secret, which may be nowhere but in the backup.
  const reader = await findInstallation(readSettings({ ...env, DATABASE_URL: undefined }));
  const askPassphrase = async () => reader.settings.BACKUP_PASSPHRASE ?? (await readPassword('passphrase'));
  const shelf = options.offSite ? await reader.adapters.backupStore('bucket') : shelfAt(path);
  if (!shelf && (options.list ?? options.copy))
    throw conflict(`${path} is one backup, not a folder of copies.`);
  if (shelf && options.list) return printCopies(shelf);

  const backup = await (shelf
    ? openCopy(shelf, options.copy, askPassphrase)
    : openBackupFile(path, askPassphrase));
  if (options.showSecret) {
    console.log((await headerOf(backup)).secret);
  } else if (options.check) {
    console.log(`The backup of ${spellInstant((await checkBackup(reader, backup)).takenAt)} is whole.`);
  } else {
    if (env.DATABASE_URL && !env.ROLLBOOK_SECRET)
      throw conflict('Set ROLLBOOK_SECRET to the secret in this backup. To see it, add --show-secret.');
    const { takenAt } = await restore(await findInstallation(readSettings(env)), backup, options);
    console.log(`Restored the backup of ${spellInstant(takenAt)}. Everyone is signed out.\n${ON_HOLD}`);
  }
}

function shelfAt(path: string) {
  if (!existsSync(path)) throw notFound(`There is no file or folder ${path}.`);
  return statSync(path).isDirectory() ? diskFileStore(path) : undefined;
}

async function printCopies(shelf: FileStore) {
  const copies = await listCopies(shelf);
  if (copies.length === 0) throw notFound('No backup is kept there.');
  for (const { name, sizeBytes, owner } of copies)
    console.log(`${name.padEnd(30)}${spellSize(sizeBytes).padStart(8)}  of server ${owner}`);
}
