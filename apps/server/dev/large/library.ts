import { createFolder } from '#features/library';
import { insertRows } from './insert-rows';
import type { Part } from './roll';
import { inventSentence } from './sentences';

const DOCUMENTS = 10_000;
const FOLDERS = 30;

/** Rows alone: no bytes stand behind these files. */
export const generateLibrary: Part = async ({ ctx, random, scaled, instantIn, chapterIds }) => {
  const folderIds: string[] = [];
  for (let index = 0; index < FOLDERS; index++) {
    const audience = { chapterIds: index < FOLDERS / 2 ? [] : [random.pick(chapterIds)], categoryIds: [] };
    folderIds.push(
      (await ctx.transaction((tx) => createFolder(tx, { name: `Folder ${index}`, audience }))).id,
    );
  }
  const uploadedAt = instantIn(-30);
  const documents = Array.from({ length: scaled(DOCUMENTS) }, () => {
    const id = random.idAt(uploadedAt);
    const title = inventSentence(random, 5);
    const description = inventSentence(random, 15);
    return {
      id,
      fileId: id,
      folderId: random.popular(folderIds),
      title,
      description,
    };
  });
  const file = {
    mime: 'application/pdf',
    sizeBytes: 250_000,
    byStranger: false,
    isPublic: false,
    uploadedAt,
  };
  await insertRows(
    ctx,
    'files',
    documents.map(({ id, title }) => ({ ...file, id, name: title, storagePath: id })),
  );
  await insertRows(ctx, 'libraryDocuments', documents);
};
