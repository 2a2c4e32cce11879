import { IMPORT_LIMITS, imports, ImportSettings } from '@rollbook/contract/imports';
import { receiveUnreadFile, recordFile } from '#features/files';
import { designsCategories, keepsTheRoll } from '#features/members';
import { isOwner, read, write } from '#platform';
import { applyImport, createImport, discardImport, rehearseAgain, undoImport } from './commands';
import { downloadCommunity, prepareCommunity } from './community/download';
import { exportRoll } from './export-roll';
import { rehearsing } from './jobs';
import { downloadRefused, getImport, listImports, listRows } from './queries';

/** An import reaches every chapter, and may make categories and fields. */
const mayImport = designsCategories;

export const routes = [
  read(imports.list, mayImport, listImports),
  write(imports.upload, mayImport, {
    prepare: receiveUnreadFile(IMPORT_LIMITS.bytes),
    async run(tx, _, file) {
      const fileId = await recordFile(tx, file, { isOwn: false });
      const { id } = await createImport(tx, {
        fileId,
        fileName: file.name,
        settings: ImportSettings.parse({}),
      });
      await rehearsing.enqueue(tx, { id });
      return { id };
    },
  }),
  read(imports.get, mayImport, getImport),
  write(imports.rehearse, mayImport, rehearseAgain),
  read(imports.rows, mayImport, listRows),
  read(imports.refused, mayImport, downloadRefused),
  write(imports.apply, mayImport, (tx, input) => applyImport(tx, input)),
  write(imports.undo, mayImport, undoImport),
  write(imports.discard, mayImport, discardImport),
  read(imports.exportRoll, keepsTheRoll, exportRoll),
  read(imports.prepareCommunity, isOwner, prepareCommunity),
  read(imports.community, isOwner, downloadCommunity),
];
