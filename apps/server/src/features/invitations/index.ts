import { addressProven } from '#features/accounts';
import type { Feature } from '#platform';
import { attachByAddress } from './commands/attach-account';
import { mailInvitation } from './jobs';
import createInvitations from './migrations/0030-invitations';
import { routes } from './routes';

export const invitationsFeature: Feature = {
  migrations: [createInvitations],
  routes,
  jobs: [mailInvitation],
  provides: [addressProven.handle(attachByAddress)],
};

export { dropInvitation, invite } from './commands/invite';
