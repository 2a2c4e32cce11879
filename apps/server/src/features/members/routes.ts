import { memberTopics } from '@rollbook/contract/members';
import { onRecord, topic } from '#platform';
import { keepsTheRoll } from './access';
import { bulkRoutes } from './bulk/routes';
import { fieldRoutes } from './fields/routes';
import { listRoutes } from './list/routes';
import { recordRoutes } from './record/routes';
import { setUpRoutes } from './set-up/routes';

export const routes = [...listRoutes, ...recordRoutes, ...bulkRoutes, ...fieldRoutes, ...setUpRoutes];

export const topics = [
  topic(memberTopics.roll, keepsTheRoll),
  topic('member', onRecord, ({ actor }, id) => id === actor.membership.id),
  topic('runs', onRecord, ({ actor }, id) => id === actor.membership.id),
];
