import { addressProven } from '#features/accounts';
import { personalData } from '#features/members';
import type { Feature } from '#platform';
import { attachByAddress } from './commands/attach-account';
import { dropInvitation } from './commands/invite';
import { mailInvitation } from './jobs';
import createInvitations from './migrations/0030-invitations';
import { routes } from './routes';

export const invitationsFeature: Feature = {
  migrations: [createInvitations],
  routes,
  jobs: [mailInvitation],
  provides: [
    addressProven.handle(attachByAddress),
    personalData.provide({ tables: ['invitations'], erase: dropInvitation }),
  ],
};

export { dropInvitation, invite } from './commands/invite';
