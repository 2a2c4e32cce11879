import type { Feature } from '#platform';
import createMembers from './migrations/0005-members';
import { recordData } from './personal-data';
import { routes, topics } from './routes';

export const membersFeature: Feature = {
  migrations: [createMembers],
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
export { narrowest } from './criteria';
export { describeDuties, dutiesOf } from './duties';
export { deletingCategory, memberDeparted, suspensionChanged } from './facts';
export { lastDayOfGrace } from './grace';
export { loadActor } from './load-actor';
export { personalData } from './personal-data';
export { FORMER_MEMBER, presentPerson, presentStanding, selectPeople, selectStandings } from './present';
export { getMember, listChapters, ownMemberships, standingOf } from './queries';
export { searchFor, wordRowsOf, type Search } from './search';
export { statusOn } from './status';
export type { MembershipRow } from './tables';
