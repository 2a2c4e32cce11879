import { invitations } from '@rollbook/contract/invitations';
import { keepsTheRoll } from '#features/members';
import { anyone, read, signedIn, write } from '#platform';
import { acceptInvitation } from './commands/accept-invitation';
import { detachAccount } from './commands/detach-account';
import { inviteMember, withdrawInvitation } from './commands/invite';
import { inviteMany } from './commands/invite-many';
import { countAsking, findRecord } from './commands/find-record';
import { exportLinks } from './export-links';
import { describeInvitation, getClaim } from './queries';

export const routes = [
  read(invitations.claim, keepsTheRoll, getClaim),
  write(invitations.detach, keepsTheRoll, detachAccount),
  write(invitations.invite, keepsTheRoll, inviteMember),
  write(invitations.inviteMany, keepsTheRoll, inviteMany),
  read(invitations.exportLinks, keepsTheRoll, exportLinks),
  write(invitations.findRecord, anyone, { prepare: countAsking, run: findRecord }),
  write(invitations.withdraw, keepsTheRoll, withdrawInvitation),
  read(invitations.open, anyone, describeInvitation),
  write(invitations.accept, signedIn, acceptInvitation),
];
