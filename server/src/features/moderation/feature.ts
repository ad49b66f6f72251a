import type { Feature } from '../../core/feature';
import { blockCounterpart, listBlocks, unblockCounterpart } from './blocks';
import { closeReport, listOpenReports, reportCounterpart } from './reports';

export const moderationFeature: Feature = {
  routes: [blockCounterpart, unblockCounterpart, listBlocks, reportCounterpart, listOpenReports, closeReport],
};
