import { memberTopics } from '@rollbook/contract/members';
import { onRecord, ownTopic, topic } from '#platform';
import { keepsTheRoll } from './access';
import { bulkRoutes } from './bulk/routes';
import { fieldRoutes } from './fields/routes';
import { listRoutes } from './list/routes';
import { recordRoutes } from './record/routes';
import { setUpRoutes } from './set-up/routes';

export const routes = [...listRoutes, ...recordRoutes, ...bulkRoutes, ...fieldRoutes, ...setUpRoutes];

export const topics = [
  topic(memberTopics.roll, keepsTheRoll),
  ownTopic('member', onRecord),
  ownTopic('runs', onRecord),
];
