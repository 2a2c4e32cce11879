import { team } from '@rollbook/contract/team';
import { isOwner, read, write, type Feature } from '#platform';
import { appoint, inviteTeammate, removeTeammate } from './commands';
import { getTeammate, listTeam } from './queries';

export const teamFeature: Feature = {
  routes: [
    read(team.list, isOwner, listTeam),
    write(team.invite, isOwner, inviteTeammate),
    read(team.get, isOwner, getTeammate),
    write(team.appoint, isOwner, appoint),
    write(team.remove, isOwner, removeTeammate),
  ],
};

export { appoint, inviteTeammate } from './commands';
