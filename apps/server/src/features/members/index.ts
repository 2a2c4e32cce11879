import type { Feature } from '#platform';
import createMembers from './migrations/0005-members';
import createFields from './migrations/0050-fields';
import { recordData } from './personal-data';
import { routes, topics } from './routes';

export const membersFeature: Feature = {
  migrations: [createMembers, createFields],
  routes,
  topics,
  provides: [recordData],
};

export { designsCategories, keepsTheRoll, takesPart, withinReach } from './access';
export { logActivity } from './activity-log';
export { admitMember } from './commands/admit-member';
export { createCategory } from './commands/create-category';
export { createChapter } from './commands/create-chapter';
export { grantDuty } from './commands/grant-duty';
export { keepAnOwner, lastingOwners } from './commands/keep-an-owner';
export { recordDeparture } from './commands/record-departure';
export { createMembership, lockMembership, updateMembership } from './commands/save-membership';
export { setPosition } from './commands/set-position';
export { describeDuties, dutiesOf } from './duties';
export { changingField, deletingCategory, deletingField, memberDeparted, suspensionChanged } from './facts';
export { fieldsOf } from './fields/definitions';
export { lastDayOfGrace } from './grace';
export { narrowest, type Criterion } from './list/criteria';
export { filterCriteria } from './list/filter';
export { isSelected } from './list/selection';
export { loadActor } from './load-actor';
export { personalData } from './personal-data';
export { FORMER_MEMBER, presentPerson, presentStanding, selectPeople, selectStandings } from './present';
export { getMember, listChapters, ownMemberships, standingOf } from './queries';
export { searchFor, wordRowsOf, type Search } from './list/search';
export { statusOn } from './status';
export type { MembershipRow } from './tables';
