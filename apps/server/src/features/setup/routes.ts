import { operator, setup } from '@rollbook/contract/setup';
import { issueTokens } from '#features/accounts';
import { anyone, isOperator, isOwner, read, write } from '#platform';
import { listChoices } from './choices';
import { checkFirstRun, completeFirstRun, firstRunStatus } from './first-run';
import { foundCommunity } from './found-community';
import { removeMailServer, sendTestMail, setMailServer } from './mail-server';
import { getProgress, tickOff } from './progress';
import { describeServer, listAllCommunities } from './queries';

export const routes = [
  read(setup.status, anyone, firstRunStatus),
  read(setup.choices, anyone, listChoices),
  write(setup.complete, anyone, { prepare: checkFirstRun, run: completeFirstRun, reply: issueTokens }),
  read(setup.progress, isOwner, getProgress),
  write(setup.tickOff, isOwner, tickOff),

  read(operator.server, isOperator, describeServer),
  write(operator.setMail, isOperator, setMailServer),
  write(operator.removeMail, isOperator, removeMailServer),
  read(operator.testMail, isOperator, sendTestMail),
  read(operator.communities, isOperator, listAllCommunities),
  write(operator.addCommunity, isOperator, (tx, community) => foundCommunity(tx, community, tx.actor.user)),
];
