import { test } from './support/camera';
import { setUp } from './year/01-set-up';
import { importTheRoll } from './year/02-roll';
import { admitAnApplicant } from './year/03-applicant';
import { chaseDues } from './year/04-dues';
import { runACourse } from './year/05-course';
import { holdTheConference } from './year/06-conference';
import { moderateAQuarrel } from './year/07-quarrel';
import { verifyAgain } from './year/08-verification';
import { renew } from './year/09-renewals';
import { reportToTheBoard } from './year/10-board';
import { beginYear, FIRST_DAY } from './year/cast';

const CHAPTERS = [
  setUp,
  importTheRoll,
  admitAnApplicant,
  chaseDues,
  runACourse,
  holdTheConference,
  moderateAQuarrel,
  verifyAgain,
  renew,
  reportToTheBoard,
];

test.use({ serverOptions: { now: FIRST_DAY }, permissions: ['camera'] });

test('an association lives a year, from an empty server to the board’s report, by its screens alone', async ({
  server,
  open,
  holdUp,
}, { project }) => {
  test.skip(project.name !== 'desktop', 'Each person brings their own screen, so it runs once.');
  test.setTimeout(600_000);
  const year = beginYear({ server, open, holdUp });
  for (const chapter of CHAPTERS) await test.step(chapter.name, () => chapter(year));
});
