import type { Section } from '@rollbook/contract/sections';
import type { Migration } from './database/migrate';
import type { PlainRoute } from './http/plain-route';
import type { Route } from './http/route';
import type { AnyJob } from './jobs/job';
import type { Topic } from './live/topic';
import type { Provision } from './slots';

/** All that a feature hands to the platform. */
export interface Feature {
  /** Its routes are closed while an owner has this section switched off. */
  section?: Section;
  migrations?: Migration[];
  routes?: Route[];
  plainRoutes?: PlainRoute[];
  jobs?: AnyJob[];
  topics?: Topic[];
  /** Handlers of facts, and values for the slots of lower features. */
  provides?: Provision[];
}
