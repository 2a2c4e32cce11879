import { valueInWords } from '@rollbook/contract/fields';
import { personalData } from '#features/members';
import type { Reader, Tx } from '#platform';
import { removeDocuments } from './commands/attach-document';
import { hintChange } from './commands/save-application';
import { contentsOf, logOf } from './contents';
import { isDecided } from './moves';
import { toldToApplicant } from './present';
import type { ApplicationRow } from './tables';

const applicationsOf = ({ db }: Reader, membershipId: string) =>
  db.selectFrom('applications').selectAll().where('membershipId', '=', membershipId).orderBy('id').execute();

async function describe(ctx: Reader, application: ApplicationRow) {
  const { questions, declaration } = await contentsOf(ctx, application);
  return {
    status: application.status,
    createdAt: application.createdAt,
    declaration,
    answers: questions.map((field) => ({
      question: field.label,
      answer: valueInWords(field, application.answers, String),
    })),
    log: (await logOf(ctx, application.id)).map(toldToApplicant),
  };
}

async function remove(tx: Tx, applications: ApplicationRow[]) {
  for (const application of applications) {
    await removeDocuments(tx, application.id, () => true);
    await tx.db.deleteFrom('applications').where('id', '=', application.id).execute();
    hintChange(tx, application);
  }
}

export const applicationData = personalData.provide({
  tables: ['applications', 'applicationLog'],
  export: async (ctx, id) => ({
    applications: await Promise.all((await applicationsOf(ctx, id)).map((row) => describe(ctx, row))),
  }),
  erase: async (tx, id) => remove(tx, await applicationsOf(tx, id)),
});

/** Leaving withdraws an application that is not decided yet. */
export async function withdrawApplication(tx: Tx, { membershipId }: { membershipId: string }) {
  const undecided = (await applicationsOf(tx, membershipId)).filter(({ status }) => !isDecided(status));
  await remove(tx, undecided);
}
