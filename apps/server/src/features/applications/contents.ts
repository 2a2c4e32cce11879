import type { Application } from '@rollbook/contract/applications';
import { presentDocument } from '#features/files';
import type { Reader } from '#platform';
import { formOfCategory } from './forms';
import type { ApplicationRow, Asked } from './tables';

const NOTHING_ASKED: Asked = { questions: [], documents: [], declaration: '' };

/** Room for whatever a request for information asks for. */
const FURTHER_SLOTS = Array.from({ length: 10 }, (_, index) => ({
  id: `further-${index + 1}`,
  label: `Further document ${index + 1}`,
  hint: '',
  required: false,
}));

type Contents = Pick<Application, 'questions' | 'documents' | 'declaration'>;

/** What an application asks, with each uploaded file in its place. */
export async function contentsOf(ctx: Reader, application: ApplicationRow): Promise<Contents> {
  const asked = application.form ?? (await formOfCategory(ctx, application.categoryId)) ?? NOTHING_ASKED;
  const files = await ctx.db
    .selectFrom('applicationDocuments')
    .innerJoin('files', 'files.id', 'applicationDocuments.fileId')
    .select(['slotId', 'id', 'name', 'mime', 'sizeBytes'])
    .where('applicationId', '=', application.id)
    .execute();

  const withFile = (slot: Asked['documents'][number]) => {
    const file = files.find(({ slotId }) => slotId === slot.id);
    return { ...slot, file: file ? presentDocument(ctx, file) : null };
  };
  const further = FURTHER_SLOTS.map(withFile);
  const spare = application.status === 'info_requested' && further.find(({ file }) => !file);
  return {
    questions: asked.questions,
    declaration: asked.declaration,
    documents: [...asked.documents.map(withFile), ...further.filter((slot) => slot.file ?? slot === spare)],
  };
}

export const logOf = ({ db }: Reader, applicationId: string) =>
  db
    .selectFrom('applicationLog')
    .leftJoin('memberships', 'memberships.id', 'applicationLog.actorId')
    .select(['event', 'step', 'note', 'at', 'name as by'])
    .where('applicationId', '=', applicationId)
    .orderBy('applicationLog.id')
    .execute();
