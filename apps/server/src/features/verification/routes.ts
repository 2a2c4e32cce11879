import { DOCUMENTS } from '@rollbook/contract/files';
import { verification, VERIFICATIONS_TOPIC } from '@rollbook/contract/verification';
import { receiveFile } from '#features/files';
import { designsCategories, keepsTheRoll } from '#features/members';
import { onRecord, read, topic, write } from '#platform';
import { asking, withdrawing } from './commands/ask-many';
import { setDraft, submit } from './commands/respond';
import { askMember, decide, withdrawRequest } from './commands/review';
import { getOwnVerification, getPolicy } from './queries';
import { exportVerifications, getReview, listVerifications } from './queue';
import { previewPolicy, setPolicy } from './schedule';

export const routes = [
  read(verification.mine, onRecord, getOwnVerification),
  write(verification.attach, onRecord, {
    prepare: receiveFile({ kinds: DOCUMENTS }),
    run: (tx, _, file) => setDraft(tx, file),
  }),
  write(verification.detach, onRecord, (tx) => setDraft(tx, null)),
  write(verification.submit, onRecord, submit),

  read(verification.list, keepsTheRoll, listVerifications),
  read(verification.export, keepsTheRoll, exportVerifications),
  read(verification.get, keepsTheRoll, getReview),
  write(verification.ask, keepsTheRoll, askMember),
  write(verification.withdraw, keepsTheRoll, withdrawRequest),
  write(verification.pass, keepsTheRoll, decide('verified')),
  write(verification.fail, keepsTheRoll, decide('failed')),
  write(verification.askMany, keepsTheRoll, (tx, { selection, note }) =>
    asking.start(tx, 'Ask to verify', selection, { note }),
  ),
  write(verification.withdrawMany, keepsTheRoll, (tx, { selection }) =>
    withdrawing.start(tx, 'Withdraw requests to verify', selection, {}),
  ),

  read(verification.policy, keepsTheRoll, getPolicy),
  read(verification.previewPolicy, designsCategories, previewPolicy),
  write(verification.setPolicy, designsCategories, setPolicy),
];

export const topics = [topic(VERIFICATIONS_TOPIC, keepsTheRoll)];
