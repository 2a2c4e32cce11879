import type { Feature } from '#platform';
import { assigningChapter, fillingField } from './bulk/actions';
import { followAddress } from './commands/follow-address';
import { recordValueGuards } from './fields/guard-values';
import createMembers from './migrations/0005-members';
import createFields from './migrations/0050-fields';
import createRoll from './migrations/0051-roll';
import createMarks from './migrations/0160-marks';
import addInvited from './migrations/0201-invited';
import addRunStart from './migrations/0255-run-start';
import { recordData } from './personal-data';
import { routes, topics } from './routes';
import { mergingChapter } from './set-up/chapters';
import { mergingCategory } from './set-up/delete-category';

export const membersFeature: Feature = {
  migrations: [createMembers, createFields, createRoll, createMarks, addInvited, addRunStart],
  routes,
  topics,
  jobs: [assigningChapter, fillingField, mergingChapter, mergingCategory],
  provides: [recordData, followAddress, ...recordValueGuards],
};

export { designsCategories, keepsTheRoll, takesPart, withinReach } from './access';
export { logActivities, logActivity } from './activity-log';
export { bulkAction } from './bulk/bulk-action';
export { admitMember } from './commands/admit-member';
export { grantDuty } from './commands/grant-duty';
export { keepAnOwner, lastingOwners } from './commands/keep-an-owner';
export { recordDeparture } from './commands/record-departure';
export {
  createMembership,
  createMemberships,
  deleteMemberships,
  hintAbout,
  lockMembership,
  updateMembership,
} from './commands/save-membership';
export { setPosition } from './commands/set-position';
export { addTerm, followTerms, monthsOfGrace, removeTerm, termsOf } from './commands/terms';
export { describeDuties, dutiesOf, holdersOf } from './duties';
export {
  changingField,
  deletingCategory,
  deletingField,
  emailReplaced,
  memberDeparted,
  memberMoved,
  memberRenamed,
  suspensionChanged,
} from './facts';
export { dayCell, exportTable, numberCell, sendTable, tableOf, type Columns } from './export-table';
export { lockCommunity } from './commands/lock-community';
export { criteriaOf } from './list/filter';
export { pageOfRoll } from './list/list-members';
export { criterion, filterCriteria, setMarks } from './list/marks';
export { getPattern, settleNumbers, spellNumber } from './set-up/numbering';
export { createField, fieldsOf } from './fields/definitions';
export { acceptValues, readValues, saveValues, valueRowsOf } from './fields/values';
export { lastDayOfGrace } from './grace';
export { isWithinReach, personFields } from './list/catalogue';
export { firstTerms } from './list/choices';
export { listSavedLists } from './list/saved-lists';
export { countSelected, isSelected } from './list/selection';
export { loadActor, loadMember } from './load-actor';
export { isCurrentOn, nameOf, namesOf, takesPartOn } from './participants';
export { personalData } from './personal-data';
export { FORMER_MEMBER, presentPerson, presentStanding, selectPeople, selectStandings } from './present';
export { getMember, listCategories, listChapters, ownMemberships, standingOf } from './queries';
export { readFound, searchFor } from './list/search';
export { wordRowsOf, wordsOf } from './list/words';
export { sentDocuments } from './record/documents';
export { withAudiences } from './set-up/audiences';
export { createChapter } from './set-up/chapters';
export { createCategory } from './set-up/create-category';
export { dayOrNull, FOR_LIFE, getsMessages, NO_DAY, statusOn } from './status';
export type { MembershipRow } from './tables';
export { changeOf, spellDay } from './words';
