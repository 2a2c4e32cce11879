import { conflict, readServerValue, writeServerValue } from '#platform';
import { DEMO_MARK } from '../../src/cli/serve';
import type { Runtime } from '../../src/platform/runtime';
import { seedAnnouncements } from './announcements';
import { seedApplications } from './applications';
import { seedScans } from './cards';
import { seedCourses } from './courses';
import { seedCredits } from './credits';
import { seedEvents } from './events';
import { seedLibrary } from './library';
import { seedMoney } from './money';
import { backdateNotifications } from './notifications';
import { seedPastActivity } from './past-activity';
import { seedPastRoll } from './past-roll';
import { seedProfiles } from './profiles';
import { seedRecords } from './records';
import { seedRoll, type Demo } from './roll';
import { seedTalk } from './talk';
import { seedTeam } from './team';
import { seedVerification } from './verification';
import { seedVideos } from './videos';

/** Each feature's sample data, from the lowest floor to the highest. */
const PARTS: ((demo: Demo, runtime: Runtime) => Promise<void>)[] = [
  seedRecords,
  seedProfiles,
  seedScans,
  seedTeam,
  seedVerification,
  seedPastRoll,
  seedMoney,
  seedCredits,
  seedLibrary,
  seedAnnouncements,
  seedApplications,
  seedTalk,
  seedCourses,
  seedEvents,
  seedVideos,
  seedPastActivity,
  backdateNotifications,
];

/** Fills an empty database once, and refuses one that holds anything else. */
export async function seedDemo(runtime: Runtime, leftOut: typeof PARTS = []) {
  const ctx = runtime.context();
  const mark = await readServerValue(ctx, DEMO_MARK);
  if (mark === 'ready') return;
  if (mark)
    throw conflict(
      `The demo was interrupted while it was being made. Delete ${ctx.settings.ROLLBOOK_DATA} and start it again.`,
    );
  if (await ctx.db.selectFrom('users').select('id').executeTakeFirst()) {
    throw conflict('This data folder holds real data. Point ROLLBOOK_DATA at another folder for the demo.');
  }

  await ctx.transaction((tx) => writeServerValue(tx, DEMO_MARK, 'seeding'));
  const demo = await seedRoll(ctx);
  for (const seed of PARTS) if (!leftOut.includes(seed)) await seed(demo, runtime);
  await ctx.transaction((tx) => writeServerValue(tx, DEMO_MARK, 'ready'));
}
