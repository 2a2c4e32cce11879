import { EventEmitter } from 'node:events';
import type { Logger } from 'pino';
import type { Actor, Community } from './actor';
import type { Adapters } from './adapters';
import type { Clock } from './clock';
import type { Context, Reader } from './context';
import { createContext } from './create-context';
import { openDatabase, type Database } from './database/database';
import type { Feature } from './feature';
import { forgetOldKeys } from './http/idempotency';
import type { Route } from './http/route';
import type { AnyJob, Lane } from './jobs/job';
import { forgetFailedJobs } from './jobs/failed';
import type { Keys } from './keys';
import type { Hub } from './live/hub';
import { relayedHub } from './live/relay';
import type { Topic } from './live/topic';
import { Mail } from './mail';
import platformTables from './migrations/0001-platform';
import noteFailures from './migrations/0231-failed-jobs';
import { openKeys } from './secret';
import type { Settings } from './settings';
import type { Provision } from './slots';
import { forgetOldThrottles } from './throttle';

/** What the platform must be told, since it knows no feature. */
export interface Wiring {
  settings: Settings;
  clock: Clock;
  log: Logger;
  adapters: Adapters;
  features: Feature[];
  /** Null where the sign-in has ended. */
  loadActor: (
    ctx: Reader,
    signInId: string,
    slug: string | undefined,
  ) => Promise<{ actor: Actor; community: Community | null } | null>;
  loadCommunity: (ctx: Reader, by: 'id' | 'slug', value: string) => Promise<Community | null>;
}

/** An open database with everything that works on it. The server and the command line both start from this. */
export interface Runtime extends Wiring {
  database: Database;
  keys: Keys;
  mail: Mail;
  hub: Hub;
  routes: Route[];
  jobs: AnyJob[];
  topics: Topic[];
  provisions: Provision[];
  events: EventEmitter<{ jobDue: [lane?: Lane] }>;
  stopping: AbortController;
  isServing: boolean;
  context(actor?: Actor, community?: Community | null): Context;
  close(): Promise<void>;
}

const NOBODY: Actor = { user: null, membership: null };
const platform: Feature = {
  migrations: [platformTables, noteFailures],
  jobs: [forgetOldKeys, forgetOldThrottles, forgetFailedJobs],
};

export const migrationsOf = (features: Feature[]) =>
  [platform, ...features].flatMap(({ migrations = [] }) => migrations);

export async function openRuntime(wiring: Wiring): Promise<Runtime> {
  const features = [platform, ...wiring.features];
  const database = await openDatabase(wiring.settings, migrationsOf(wiring.features), wiring.log);
  const keys = await openKeys(wiring.settings, database).catch(async (error: unknown) => {
    await database.engine.close();
    throw error;
  });

  const { hub, relaying } = relayedHub({ database, log: wiring.log }, () => runtime);
  const runtime: Runtime = {
    ...wiring,
    database,
    keys,
    mail: new Mail(wiring.adapters.connectMail),
    hub,
    routes: features.flatMap(({ routes = [], section }) => routes.map((route) => ({ ...route, section }))),
    jobs: [relaying, ...features.flatMap(({ jobs = [] }) => jobs)],
    topics: features.flatMap(({ topics = [] }) => topics),
    provisions: features.flatMap(({ provides = [] }) => provides),
    events: new EventEmitter(),
    stopping: new AbortController(),
    isServing: false,
    context: (actor = NOBODY, community = null) => createContext(runtime, actor, community),
    async close() {
      await runtime.hub.flush();
      runtime.mail.close();
      await database.engine.close();
    },
  };
  return runtime;
}
