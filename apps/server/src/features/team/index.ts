import { team } from '@rollbook/contract/team';
import { turningOffTwoStep } from '#features/accounts';
import { isOwner, read, write, type Feature } from '#platform';
import { appoint, inviteTeammate, removeTeammate } from './commands';
import { getTeammate, listTeam } from './queries';
import { getTwoStepRule, keepTwoStep, setTwoStepRule } from './two-step-rule';

export const teamFeature: Feature = {
  routes: [
    read(team.list, isOwner, listTeam),
    write(team.invite, isOwner, inviteTeammate),
    read(team.get, isOwner, getTeammate),
    write(team.appoint, isOwner, appoint),
    write(team.remove, isOwner, removeTeammate),
    read(team.twoStepRule, isOwner, getTwoStepRule),
    write(team.setTwoStepRule, isOwner, setTwoStepRule),
  ],
  provides: [turningOffTwoStep.handle(keepTwoStep)],
};

export { appoint, inviteTeammate } from './commands';
