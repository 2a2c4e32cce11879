import { applications, LOGO_SLOT, queueTopic } from '@rollbook/contract/applications';
import { DOCUMENTS, PICTURES } from '@rollbook/contract/files';
import { receiveFile } from '#features/files';
import { designsCategories } from '#features/members';
import { anyone, onRecord, read, signedIn, topic, write } from '#platform';
import { reviews } from './access';
import { attachDocument, detachDocument } from './commands/attach-document';
import { decide, startReview } from './commands/decide-step';
import { saveAnswers } from './commands/save-answers';
import { saveDetails } from './commands/save-details';
import { replyToRequest, submitApplication, turnToStep } from './commands/submit-application';
import { listForms, saveForm } from './forms';
import { listOffers } from './offers';
import { getOwnApplication } from './own';
import { exportApplications, getApplication, listApplications } from './queue';

export const routes = [
  read(applications.forms, reviews, listForms),
  write(applications.saveForm, designsCategories, saveForm),

  read(applications.offers, anyone, listOffers),
  read(applications.mine, signedIn, getOwnApplication),
  write(applications.saveDetails, signedIn, saveDetails),
  write(applications.saveAnswers, onRecord, saveAnswers),
  write(applications.attach, onRecord, {
    prepare: (ctx, { slotId }) =>
      receiveFile(slotId === LOGO_SLOT ? { kinds: PICTURES, shape: 'logo' } : { kinds: DOCUMENTS })(ctx),
    run: attachDocument,
  }),
  write(applications.detach, onRecord, detachDocument),
  write(applications.turnTo, onRecord, turnToStep),
  write(applications.submit, onRecord, submitApplication),
  write(applications.reply, onRecord, replyToRequest),

  read(applications.list, reviews, listApplications),
  read(applications.export, reviews, exportApplications),
  read(applications.get, reviews, getApplication),
  write(applications.startReview, reviews, startReview),
  write(applications.approve, reviews, decide('approved')),
  write(applications.reject, reviews, decide('rejected')),
  write(applications.requestInfo, reviews, decide('info_requested')),
];

export const topics = [topic(queueTopic, reviews)];
