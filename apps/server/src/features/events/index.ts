import type { Feature } from '#platform';
import { followBills } from './commands/follow-bills';
import { reviewingSeats } from './commands/seats';
import createEvents from './migrations/0170-events';
import addWalkIns from './migrations/0215-walk-ins';
import { provisions } from './provisions';
import { rounds } from './rounds';
import { routes, topics } from './routes';
import { mailGuest } from './tell';

export const eventsFeature: Feature = {
  section: 'events',
  migrations: [createEvents, addWalkIns],
  routes,
  topics,
  jobs: [reviewingSeats, mailGuest, ...rounds],
  provides: [...provisions, ...followBills],
};

export { attendanceUndone, attended } from './facts';
export { upcomingEvents } from './list';
export { mailTicketsAgain } from './tell';
