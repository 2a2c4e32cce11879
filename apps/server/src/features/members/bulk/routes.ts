import { roll } from '@rollbook/contract/roll';
import { memberWho, read, write } from '#platform';
import { keepsTheRoll } from '../access';
import { assignChapter, fillField } from './actions';
import { dismissRun, listRuns, stopRun } from './runs';

const holdsADuty = memberWho(({ duties }) => duties.length > 0);

export const bulkRoutes = [
  write(roll.assignChapter, keepsTheRoll, assignChapter),
  write(roll.fillField, keepsTheRoll, fillField),
  read(roll.runs, holdsADuty, listRuns),
  write(roll.stopRun, holdsADuty, stopRun),
  write(roll.dismissRun, holdsADuty, dismissRun),
];
