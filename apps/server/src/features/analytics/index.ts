import { analytics } from '@rollbook/contract/analytics';
import { filterCriteria, keepsTheRoll } from '#features/members';
import { read, type Feature } from '#platform';
import { seesFigures, worksInTheHub } from './access';
import { exportMayLeave, listMayLeave, markingWhoTookPart, riskCriteria } from './may-leave';
import { getOverview } from './overview';
import { exportRecords, listRecords, totalOfRecords } from './records';
import { downloadReport } from './report';
import { countWork } from './work';

export const analyticsFeature: Feature = {
  routes: [
    read(analytics.work, worksInTheHub, countWork),
    read(analytics.get, seesFigures, getOverview),
    read(analytics.records, seesFigures, listRecords),
    read(analytics.total, seesFigures, totalOfRecords),
    read(analytics.exportRecords, seesFigures, exportRecords),
    read(analytics.report, seesFigures, downloadReport),
    read(analytics.mayLeave, keepsTheRoll, listMayLeave),
    read(analytics.exportMayLeave, keepsTheRoll, exportMayLeave),
  ],
  jobs: [markingWhoTookPart],
  provides: [filterCriteria.provide(riskCriteria)],
};
