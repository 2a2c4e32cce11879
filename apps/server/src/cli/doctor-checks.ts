import { access, constants, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { LIMITS } from '@rollbook/contract/limits';
import {
  ageOfData,
  freeBytesAt,
  migrationsIn,
  nearestExisting,
  originIn,
  secretOf,
  spellSize,
  surveyBackups,
  type Installation,
  type Release,
} from '#features/backups';
import { NAMED_FILES } from '#features/files';
import { reachOfLinks } from '#features/setup';
import { backupFolderOf, HOLD, Refusal, textsIn, withDeadline, withSnapshot, type Snapshot } from '#platform';
import { MAIL_SERVER, unsealMailServer } from '../platform/mail';
import { keysFrom } from '../platform/secret';
import { ON_HOLD, spellInstant } from './confirm-restore';

const PATIENCE_SECONDS = 10;
const LITTLE_ROOM_BYTES = 2 * 1024 ** 3;

export interface Finding {
  verdict: 'ok' | 'warning' | 'failure';
  words: string;
}
const ok = (words: string): Finding => ({ verdict: 'ok', words });
const warn = (words: string): Finding => ({ verdict: 'warning', words });
export const failed = (words: string): Finding => ({ verdict: 'failure', words });

const UNCHECKED = [warn('This cannot be checked until the database is mended.')];

type Patient = Installation & Release;
/** Nothing where the database cannot be read. */
type Facts = Awaited<ReturnType<typeof readFacts>> | undefined;

/** The checks run together, each for a limited time, and are reported in order. */
export async function* examine(patient: Patient): AsyncGenerator<[string, Finding]> {
  const { settings } = patient;
  const reading = withDeadline(
    PATIENCE_SECONDS,
    withSnapshot(settings, (snapshot) => readFacts(patient, snapshot)),
  );
  const facts = await reading.catch(() => undefined);
  const mendDatabase = settings.DATABASE_URL
    ? 'Check DATABASE_URL, and that PostgreSQL is running.'
    : 'Check that this user may open it. If it is damaged, restore a backup.';
  const checks = {
    Settings: [checkAddress(patient)],
    Disk: attempt(checkDisk(patient), 'Check ROLLBOOK_DATA and BACKUP_FOLDER.'),
    Database: attempt(
      reading.then((read) => checkDatabase(patient, read)),
      mendDatabase,
    ),
    Mail: attempt(
      checkMail(patient, facts),
      `Mend it ${settings.SMTP_URL ? 'in SMTP_URL' : 'under Account → Server'}.`,
    ),
    Storage: attempt(
      checkStorage(patient, facts),
      `Check ${settings.S3_BUCKET ? 'the settings S3_*' : 'the folder "files"'}.`,
    ),
    Backups: attempt(checkBackups(patient, facts), 'Check the settings BACKUP_*.'),
  };
  for (const [subject, check] of Object.entries(checks))
    for (const finding of await check) yield [subject, finding];

  // Last and with no limit, since it reads every page.
  const damage = facts && (await withSnapshot(settings, (snapshot) => snapshot.findDamage()).catch(String));
  if (damage) yield ['Database', failed(`It is damaged (${damage.replace(/\s+/g, ' ')}). Restore a backup.`)];
}

const attempt = (check: Promise<Finding[]>, advice: string) =>
  withDeadline(PATIENCE_SECONDS, check).catch((error: unknown) => {
    const cause = (error as Error).message.replace(/[^.)]$/, '$&.');
    return [failed(error instanceof Refusal && error.code === 'conflict' ? cause : `${cause} ${advice}`)];
  });

async function readFacts({ settings }: Patient, snapshot: Snapshot) {
  const values = new Map((await textsIn(snapshot, 'server_values', ['name', 'value'])) as [string, string][]);
  const secret = values.size > 0 && (await secretOf(settings, snapshot));
  const sealed = values.get(MAIL_SERVER);
  const mailServer = secret && sealed && unsealMailServer(keysFrom(settings, secret), sealed);
  const origin = await originIn(snapshot);
  const someFiles: string[][] = [];
  if (origin)
    for await (const part of snapshot.read(`${NAMED_FILES} order by key desc limit 5`, ['key']))
      someFiles.push(...(JSON.parse(part) as string[][]));
  const [applied, sizeBytes] = [await migrationsIn(snapshot), await snapshot.sizeBytes()];
  return { values, mailServer, origin, applied, sizeBytes, someFiles: someFiles.flat() };
}

function checkAddress({ settings }: Patient) {
  const reach = reachOfLinks({ settings });
  if (reach === 'this computer')
    return warn('Links work only on this computer. Set PUBLIC_URL to the address that members use.');
  if (reach === 'http')
    return warn('PUBLIC_URL is not HTTPS, so passwords travel unencrypted. Put a proxy in front.');
  return settings.TRUST_PROXY
    ? ok(`Links begin with ${settings.PUBLIC_URL}.`)
    : warn(
        'Every visitor seems to come from the proxy, and they share its limits. Set TRUST_PROXY to its address.',
      );
}

async function checkDisk({ settings }: Patient) {
  const folders = [settings.ROLLBOOK_DATA, ...(settings.BACKUP_FOLDER ? [backupFolderOf(settings)] : [])];
  return Promise.all(
    folders.map(async (folder) => {
      if (!(await isWritable(folder)))
        return failed(`This user may not write to ${folder}. Change its owner.`);
      const free = await freeBytesAt(folder);
      const room = `${folder} has ${spellSize(free)} free.`;
      if (free < LIMITS.diskReserveBytes)
        return failed(`${room} Uploads and backups have stopped. Make room.`);
      return free < LITTLE_ROOM_BYTES ? warn(`${room} Make room soon.`) : ok(room);
    }),
  );
}

async function isWritable(folder: string) {
  const existing = nearestExisting(folder);
  const refusal = await access(existing, constants.W_OK).catch(() => true);
  return !refusal && (await stat(existing)).isDirectory();
}

function checkDatabase(patient: Patient, { applied, values, sizeBytes }: NonNullable<Facts>) {
  if (applied.length === 0) return [warn('There is no data yet. "rollbook serve" begins it.')];
  const age = {
    newer: failed('This data was written by a newer release of Rollbook. Install that release.'),
    older: warn('An older release wrote this data. The next start backs it up and upgrades it.'),
    current: ok(`${patient.settings.DATABASE_URL ? 'PostgreSQL' : 'SQLite'} holds ${spellSize(sizeBytes)}.`),
  }[ageOfData(applied, patient)];
  return values.has(HOLD) ? [age, warn(ON_HOLD)] : [age];
}

async function checkMail({ settings, adapters }: Patient, facts: Facts) {
  const { SMTP_URL: url, MAIL_FROM: from } = settings;
  const server = url && from ? { url, from } : facts?.mailServer;
  if (!server)
    return facts ? [warn('Nothing is e-mailed. Connect a mail server under Account → Server.')] : UNCHECKED;
  await adapters.connectMail(server).check();
  return [ok(`${new URL(server.url).host} answers, and lets Rollbook in.`)];
}

async function checkStorage({ settings, adapters: { fileStore } }: Patient, facts: Facts) {
  const folder = join(settings.ROLLBOOK_DATA, 'files');
  const place = settings.S3_BUCKET ? `The bucket ${settings.S3_BUCKET}` : folder;
  if (!settings.S3_BUCKET && !(await isWritable(folder)))
    return [failed(`This user may not write to ${folder}. Change its owner.`)];
  await fileStore.list()[Symbol.asyncIterator]().next();
  for (const key of facts?.someFiles ?? []) {
    try {
      (await fileStore.read(key)).destroy();
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
      return [
        failed(
          `${place} lacks ${key}. If the uploads were moved, bring them here. Otherwise restore a backup.`,
        ),
      ];
    }
  }
  return [ok(`${place} ${facts?.someFiles.length ? 'has the uploads that were tried' : 'can be read'}.`)];
}

async function checkBackups(patient: Patient, facts: Facts) {
  if (!facts) return UNCHECKED;
  if (!facts.origin) return [ok('There is nothing to back up yet.')];
  const { lastAt, warnings } = await surveyBackups(patient, facts.origin);
  const last = lastAt
    ? ok(`The last backup was taken on ${spellInstant(lastAt)}.`)
    : warn('There is no backup yet. Run "rollbook backup" to take one now.');
  const concerns = warnings.map(({ text, isGrave }) => (isGrave ? failed(text) : warn(text)));
  return warnings.some(({ isGrave }) => isGrave) ? concerns : [last, ...concerns];
}
