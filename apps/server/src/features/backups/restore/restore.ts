import { endEverySignIn } from '#features/accounts';
import { dropUnfinishedUploads } from '#features/files';
import {
  conflict,
  finishRestore,
  openDiskSet,
  putOnHold,
  unlessOutage,
  wholeDatabase,
  withBackupLock,
  withSnapshot,
} from '#platform';
import { checkRoom, unlessMissing } from '../disk';
import { newerRelease, type Header } from '../format/archive';
import { Damaged } from '../format/damaged';
import { measure, toStream } from '../format/envelope';
import { ageOfData, originIn, type Installation, type Release, type Settings } from '../installation';
import type { Backup } from './open';

type OnFile = (key: string, content: { size: number; digest: string }) => Promise<void>;

/** Reads all of it, and changes nothing. */
export async function checkBackup(release: Release, backup: Backup, onFile?: OnFile) {
  let header: Header | undefined;
  for await (const piece of backup()) {
    if (piece.kind === 'header') ({ header } = piece);
    if (piece.kind !== 'file') continue;
    const content = await measure(piece.bytes);
    await onFile?.(piece.key, content);
  }
  if (!header) throw new Damaged();
  if (ageOfData(header.migrations, release) === 'newer') throw newerRelease();
  return header;
}

export async function restore(
  installation: Installation & Release,
  backup: Backup,
  { replace = false } = {},
) {
  const { settings, adapters } = installation;
  await finishRestore(settings);
  if (!replace) await refuseIfInhabited(settings);

  // A file that the store has whole is not written again, so a restore that is killed cannot spoil one.
  const wanted = await openDiskSet();
  try {
    let neededBytes = 0;
    const header = await checkBackup(installation, backup, async (key, { size, digest }) => {
      const stored = await adapters.fileStore.read(key).then(measure, unlessMissing);
      if (stored?.digest !== digest && wanted.add(key) && !settings.S3_BUCKET) neededBytes += size;
    });
    if (settings.ROLLBOOK_SECRET && settings.ROLLBOOK_SECRET !== header.secret)
      throw conflict('Set ROLLBOOK_SECRET to the secret in this backup. To see it, add --show-secret.');
    if (!settings.DATABASE_URL) neededBytes += header.databaseBytes;
    if (neededBytes > 0) await checkRoom(settings.ROLLBOOK_DATA, neededBytes);

    await withoutServers(settings, () =>
      withBackupLock(settings, async () => {
        if (!replace) await refuseIfInhabited(settings);
        for await (const piece of backup())
          if (piece.kind === 'file' && wanted.has(piece.key))
            await adapters.fileStore.put(piece.key, toStream(piece.bytes));
        await replaceDatabase(installation, backup, header);
      }),
    );
    return header;
  } finally {
    wanted.close();
  }
}

async function refuseIfInhabited(settings: Settings) {
  // A database that cannot be read may still be worth something to someone.
  if ((await withSnapshot(settings, originIn).catch(unlessOutage)) !== undefined) {
    const place = settings.DATABASE_URL ? 'The database in DATABASE_URL' : settings.ROLLBOOK_DATA;
    throw conflict(`${place} already holds data. To replace it, stop the server and add --replace.`);
  }
}

export async function withoutServers(settings: Settings, work: () => Promise<void>) {
  const claim = await (await wholeDatabase(settings)).tryClaim();
  if (!claim) throw conflict('A Rollbook server or command is running on this data. Stop it first.');
  try {
    await work();
  } finally {
    await claim.release();
  }
}

async function replaceDatabase(installation: Installation & Release, backup: Backup, header: Header) {
  const { settings, migrations, log } = installation;
  async function* parts() {
    for await (const piece of backup()) {
      if (piece.kind === 'file') return;
      if (piece.kind === 'rows') yield { table: piece.table, rows: await piece.rows() };
    }
  }
  const database = await wholeDatabase(settings);
  await database.replace(
    {
      secret: header.secret,
      madeBy: migrations.filter(({ name }) => header.migrations.includes(name)),
      migrations,
      parts: parts(),
      async settle(db) {
        await endEverySignIn(db);
        await dropUnfinishedUploads(db);
        await putOnHold(db, header.takenAt);
      },
    },
    log,
  );
}
