import { CLAIMS_TOPIC, credits } from '@rollbook/contract/credits';
import { DOCUMENTS } from '@rollbook/contract/files';
import { deleteFiles, receiveFile } from '#features/files';
import { filterCriteria, personalData } from '#features/members';
import { onRecord, read, topic, write, type Feature } from '#platform';
import { designsCredits, hasTranscript, mayClaim, reviewsClaims } from './access';
import { exportClaims, getClaim, listClaims, listOwnClaims } from './claims';
import { approveClaim, rejectClaim, submitClaim, withdrawClaim } from './commands/claim';
import { createKind, removeKind, renameKind, setRequirement, setStatement } from './commands/design';
import createCredits from './migrations/0161-credits';
import { getProgress, getScheme, listCredits, selectCredits } from './queries';
import { markingEveryone, standingCriteria } from './standings';
import { downloadTranscript } from './transcript';

export const creditsFeature: Feature = {
  section: 'credits',
  migrations: [createCredits],
  routes: [
    read(credits.scheme, onRecord, getScheme),
    write(credits.createKind, designsCredits, createKind),
    write(credits.renameKind, designsCredits, renameKind),
    write(credits.removeKind, designsCredits, removeKind),
    write(credits.setRequirement, designsCredits, setRequirement),
    write(credits.setStatement, designsCredits, setStatement),

    read(credits.progress, hasTranscript, getProgress),
    read(credits.list, hasTranscript, listCredits),
    read(credits.transcript, hasTranscript, downloadTranscript),

    write(credits.claim, mayClaim, { prepare: receiveFile({ kinds: DOCUMENTS }), run: submitClaim }),
    read(credits.myClaims, hasTranscript, listOwnClaims),
    write(credits.withdrawClaim, hasTranscript, withdrawClaim),
    read(credits.claims, reviewsClaims, listClaims),
    read(credits.exportClaims, reviewsClaims, exportClaims),
    read(credits.getClaim, reviewsClaims, getClaim),
    write(credits.approveClaim, reviewsClaims, approveClaim),
    write(credits.rejectClaim, reviewsClaims, rejectClaim),
  ],
  topics: [topic(CLAIMS_TOPIC, reviewsClaims)],
  jobs: [markingEveryone],
  provides: [
    filterCriteria.provide(standingCriteria),
    personalData.provide({
      tables: ['credits', 'creditClaims'],
      export: async (ctx, id) => ({
        credits: await selectCredits(ctx, id).execute(),
        claims: await ctx.db.selectFrom('creditClaims').selectAll().where('membershipId', '=', id).execute(),
      }),
      async erase(tx, id) {
        const claims = await tx.db
          .deleteFrom('creditClaims')
          .where('membershipId', '=', id)
          .returning('fileId')
          .execute();
        await deleteFiles(
          tx,
          claims.map(({ fileId }) => fileId),
        );
      },
    }),
  ],
};

export { designsCredits } from './access';
export { grantCredits, takeBackCredits } from './commands/grant';
export { checkAwards, nameAwards, readKinds, statementOf } from './kinds';
export { selectReviewable } from './claims';
