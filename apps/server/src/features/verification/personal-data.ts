import { deleteFiles } from '#features/files';
import { memberDeparted, personalData, sentDocuments } from '#features/members';
import { moveTo } from './commands/move-to';
import { isOpen } from './moves';
import { verificationOf } from './queries';

export const verificationData = [
  personalData.provide({
    tables: ['verifications'],
    export: async (ctx, id) => ({ verification: await verificationOf(ctx, id) }),
    async erase(tx, id) {
      const row = await tx.db
        .deleteFrom('verifications')
        .where('membershipId', '=', id)
        .returningAll()
        .executeTakeFirst();
      await deleteFiles(tx, [row?.draftId, row?.documentId]);
    },
  }),

  sentDocuments.provide(async ({ db }, id) => {
    const files = await db
      .selectFrom('verifications')
      .innerJoin('files', 'files.id', 'verifications.documentId')
      .selectAll('files')
      .where('membershipId', '=', id)
      .execute();
    return files.map((file) => ({ ...file, source: 'Verification' }));
  }),

  memberDeparted.handle(async (tx, { membershipId }) => {
    if (isOpen((await verificationOf(tx, membershipId))?.status))
      await moveTo(tx, 'withdrawn', [membershipId]);
  }),
];
