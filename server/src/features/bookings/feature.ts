import type { Feature } from '../../core/feature';
import { cancelBooking, previewCancellation } from './cancel-booking';
import { cancelShifts } from './cancel-shifts';
import { completeBookings } from './complete-bookings';
import { getBooking } from './get-booking';
import { listProviderReliabilityChanges, listReliabilityChanges } from './list-reliability-changes';
import { sendRatingReminders } from './rating-reminders';
import { reportProblem } from './report-problem';
import { listOpenDisputes, ruleDispute } from './rule-dispute';
import { waivePenalty } from './waive-penalty';

export const bookingsFeature: Feature = {
  routes: [
    getBooking,
    previewCancellation,
    cancelBooking,
    cancelShifts,
    reportProblem,
    listReliabilityChanges,
    listProviderReliabilityChanges,
    waivePenalty,
    listOpenDisputes,
    ruleDispute,
  ],
  sweeps: [completeBookings, sendRatingReminders],
};
