import { sentDocuments } from '#features/members';

/** A draft's documents have not been sent to anyone yet. */
export const applicationDocuments = sentDocuments.provide(async ({ db }, membershipId) => {
  const rows = await db
    .selectFrom('applications')
    .innerJoin('applicationDocuments', 'applicationDocuments.applicationId', 'applications.id')
    .innerJoin('files', 'files.id', 'applicationDocuments.fileId')
    .selectAll('files')
    .select(['form', 'slotId'])
    .where('membershipId', '=', membershipId)
    .where('status', '!=', 'draft')
    .execute();
  return rows.map(({ form, slotId, ...file }) => ({
    ...file,
    source: `Application: ${form?.documents.find(({ id }) => id === slotId)?.label ?? 'further document'}`,
  }));
});
