import { addressProven } from '#features/accounts';
import { emailReplaced, memberDeparted, personalData } from '#features/members';
import type { Feature } from '#platform';
import { attachByAddress } from './commands/attach-account';
import { dropInvitation, voidInvitation } from './commands/invite';
import { inviting } from './commands/invite-many';
import { mailInvitation } from './jobs';
import createInvitations from './migrations/0030-invitations';
import { routes } from './routes';
import { tidyInvitations } from './tidy';

export const invitationsFeature: Feature = {
  migrations: [createInvitations],
  routes,
  jobs: [mailInvitation, inviting, tidyInvitations],
  provides: [
    addressProven.handle(attachByAddress),
    emailReplaced.handle(voidInvitation),
    memberDeparted.handle(voidInvitation),
    personalData.provide({ tables: ['invitations'], erase: dropInvitation }),
  ],
};

export { dropInvitation, expireInvitations, invite } from './commands/invite';
