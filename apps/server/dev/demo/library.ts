import { EVERYONE } from '@rollbook/contract/audience';
import { DOCUMENTS } from '@rollbook/contract/files';
import { storeFile } from '#features/files';
import { createFolder, editDocument, publishDocument } from '#features/library';
import { drawPdf } from '../pictures';
import type { Demo } from './roll';

/** Each folder's titles, with their descriptions. */
const FOLDERS: Record<string, Record<string, string>> = {
  Governance: {
    Bylaws: 'As amended at the last annual general meeting.',
    'Code of conduct': 'What every member undertakes on admission.',
    'Code de déontologie': 'The code of conduct in French.',
  },
  'Practice guidelines': {
    'Guideline 1: Inspecting bridges': 'Intervals, access and what to record.',
    'Guideline 2: Temporary works': 'Who designs, who checks and who signs.',
    'Guideline 10: Expert witnesses': 'Your duty to the court, and how to write a report.',
  },
  'Council minutes': {
    'Meeting 41': 'The budget, and the venue of the conference.',
    'Meeting 42': 'Student dues, and the mentoring scheme.',
  },
};
const OF_A_CHAPTER = { 'Programme of site visits': 'Dates, meeting points and what to wear.' };

export async function seedLibrary({ ctx }: Demo) {
  async function fill(name: string, documents: Record<string, string>, audience = EVERYONE) {
    const { id: folderId } = await ctx.transaction((tx) => createFolder(tx, { name, audience }));
    for (const [title, description] of Object.entries(documents)) {
      const file = await storeFile(ctx, `${title}.pdf`, drawPdf(name, description), { kinds: DOCUMENTS });
      await ctx.transaction(async (tx) =>
        editDocument(tx, { ...(await publishDocument(tx, { folderId }, file)), description }),
      );
    }
  }
  for (const [name, documents] of Object.entries(FOLDERS)) await fill(name, documents);
  const chapter = await ctx.db.selectFrom('chapters').select(['id', 'name']).executeTakeFirstOrThrow();
  await fill(`${chapter.name} papers`, OF_A_CHAPTER, { chapterIds: [chapter.id], categoryIds: [] });
}
