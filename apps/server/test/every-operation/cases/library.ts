import { EVERYONE } from '@rollbook/contract/audience';
import { library } from '@rollbook/contract/library';
import { drawPdf, times } from '#test';
import { TAKING_PART } from '../personas';

const KEEPERS = ['owner', 'communications'];
const file = { name: 'Minutes.pdf', bytes: drawPdf('Minutes') };

const details = () => ({ name: crypto.randomUUID(), audience: EVERYONE });
const newFolder = async ({ owner }) => ({
  ...(await owner.call(library.createFolder, details())),
  ...details(),
});
const newDocument = ({ owner, folderId }) => owner.call(library.publish, { folderId, file });

export const cases = [
  { operation: library.folders, allowed: TAKING_PART },
  { operation: library.folder, allowed: TAKING_PART, input: ({ folderId }) => ({ id: folderId }) },
  { operation: library.folder, allowed: KEEPERS, input: ({ closedFolder }) => closedFolder },
  { operation: library.createFolder, allowed: KEEPERS, input: details },
  { operation: library.updateFolder, allowed: KEEPERS, input: newFolder },
  { operation: library.deleteFolder, allowed: KEEPERS, input: newFolder },
  { operation: library.list, allowed: TAKING_PART, input: () => ({ limit: 100 }) },
  { operation: library.list, allowed: TAKING_PART, input: () => ({ q: 'minutes' }) },
  { operation: library.list, allowed: KEEPERS, input: ({ closedFolder }) => ({ folderId: closedFolder.id }) },
  { operation: library.get, allowed: TAKING_PART, input: newDocument },
  { operation: library.get, allowed: KEEPERS, input: ({ closedDocument }) => closedDocument },
  { operation: library.publish, allowed: KEEPERS, input: ({ folderId }) => ({ folderId, file }) },
  {
    operation: library.edit,
    allowed: KEEPERS,
    input: async (world) => ({ ...(await newDocument(world)), title: 'Agenda' }),
  },
  {
    operation: library.replaceFile,
    allowed: KEEPERS,
    input: async (world) => ({ ...(await newDocument(world)), file }),
  },
  { operation: library.remove, allowed: KEEPERS, input: newDocument },
];

export async function seed(world) {
  const { owner, guild, secret } = world;
  world.folderId = (await newFolder(world)).id;
  world.closedFolder = await owner.call(library.createFolder, {
    name: secret('folder', KEEPERS),
    audience: { chapterIds: [await guild.chapter()], categoryIds: [] },
  });
  world.closedDocument = await owner.call(library.publish, {
    folderId: world.closedFolder.id,
    file: { ...file, name: `${secret('closed', KEEPERS)} minutes.pdf` },
  });
}

export const grow = (world, rows) => times(rows, () => Promise.all([newFolder(world), newDocument(world)]));
