import { backups } from '@rollbook/contract/backups';
import { isOperator, read, write, type Feature } from '#platform';
import { askForBackup, takeBackup, watchForNight } from './jobs';
import { confirmRestore } from './restore/confirm';
import { describeBackups } from './status';

export const backupsFeature: Feature = {
  routes: [
    read(backups.status, isOperator, describeBackups),
    write(backups.take, isOperator, askForBackup),
    write(backups.confirmRestore, isOperator, confirmRestore),
  ],
  jobs: [takeBackup, watchForNight],
};

export { freeBytesAt, nearestExisting, spellSize } from './disk';
export { ageOfData, migrationsIn, originIn, placesIn, type Installation, type Release } from './installation';
export { confirmRestore, describeRestore } from './restore/confirm';
export { headerOf, openBackupFile, openCopy } from './restore/open';
export { checkBackup, restore, withoutServers } from './restore/restore';
export { listCopies } from './shelf/copies';
export { secretOf } from './source';
export { riskInSettings, spellMissing, surveyBackups } from './status';
export { afterBackupIfOlder, takeCopies } from './take';
export { backUpToFile } from './to-file';
