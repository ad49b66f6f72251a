import { applicationsApi } from '@dental-shifts/domain/applications/api';
import { bookingsApi } from '@dental-shifts/domain/bookings/api';
import { browseApi } from '@dental-shifts/domain/browse/api';
import { calendarApi } from '@dental-shifts/domain/calendar/api';
import { hiringApi } from '@dental-shifts/domain/hiring/api';
import { marketplaceApi } from '@dental-shifts/domain/marketplace/api';
import { messagingApi } from '@dental-shifts/domain/messaging/api';
import { pingsApi } from '@dental-shifts/domain/pings/api';
import { ratingsApi } from '@dental-shifts/domain/ratings/api';
import { rewardsApi } from '@dental-shifts/domain/rewards/api';
import { scheduleApi } from '@dental-shifts/domain/schedule/api';
import { shiftsApi } from '@dental-shifts/domain/shifts/api';
import { DEFAULT_POSTING } from '../../../dev/fixtures/shifts';
import { NEXT_MONDAY } from '../../support/test-server';
import {
  ALL_CALLERS,
  ANY_OFFICE,
  ANY_PARTY,
  ANY_PROVIDER,
  BOTH_PARTIES,
  OFFICE,
  PROVIDER,
  defineCase,
} from './endpoint-case';

export const SHIFT_CASES = [
  defineCase(shiftsApi.postShifts, OFFICE, () => ({ ...DEFAULT_POSTING, dates: [NEXT_MONDAY] })),
  defineCase(shiftsApi.editShift, OFFICE, ({ openShift }) => ({
    ...DEFAULT_POSTING,
    ...openShift,
    localDate: NEXT_MONDAY,
  })),
  defineCase(shiftsApi.editShiftNotes, OFFICE, ({ openShift }) => ({ ...openShift, notes: 'Bring loupes' })),
  defineCase(shiftsApi.deleteShifts, OFFICE, ({ openShift }) => ({ shifts: [{ shiftId: openShift.shiftId }] })),
  defineCase(shiftsApi.listOfficeShifts, ANY_OFFICE, () => ({ list: 'booked' })),
  defineCase(shiftsApi.countOfficeShifts, ANY_OFFICE),
  defineCase(shiftsApi.getOfficeShift, OFFICE, ({ bookedShiftId }) => ({ shiftId: bookedShiftId })),
  defineCase(shiftsApi.listSeriesShifts, ANY_OFFICE),
  defineCase(shiftsApi.listLastPostings, OFFICE),
  defineCase(shiftsApi.getRateRange, ANY_PARTY, () => ({ role: 'hygienist' })),

  defineCase(marketplaceApi.searchShifts, ANY_PROVIDER, () => ({ latitude: 30.27, longitude: -97.74 })),
  defineCase(marketplaceApi.getShift, ANY_PROVIDER, ({ application }) => ({
    ...application,
    latitude: 30.27,
    longitude: -97.74,
  })),
  defineCase(marketplaceApi.listSeriesDates, ANY_PROVIDER),
  defineCase(scheduleApi.listMonthShifts, ANY_PROVIDER, () => ({ date: NEXT_MONDAY })),
  defineCase(scheduleApi.listUpcomingShifts, ANY_PROVIDER, () => ({ list: 'booked' })),

  defineCase(browseApi.searchProviders, OFFICE, () => ({ maxMiles: 25 })),
  defineCase(browseApi.getProvider, OFFICE),
  defineCase(browseApi.suggestProviders, OFFICE, ({ openShift }) => openShift),
  defineCase(browseApi.setFavorite, ANY_OFFICE, () => ({ isFavorite: true })),
  defineCase(pingsApi.sendPings, OFFICE, ({ openShift, providerId }) => ({ ...openShift, providerIds: [providerId] })),
  defineCase(pingsApi.declinePing, PROVIDER, ({ pingedShiftId }) => ({ shiftId: pingedShiftId })),
  defineCase(pingsApi.listPings, ANY_OFFICE),

  defineCase(hiringApi.applyToShift, ANY_PROVIDER, ({ openShift }) => ({
    ...openShift,
    counter: { rateCents: 55_00, startTime: '08:00', endTime: '17:00' },
  })),
  defineCase(hiringApi.applyToShifts, ANY_PROVIDER, ({ openShift }) => ({ shifts: [openShift] })),
  defineCase(hiringApi.confirmApplicant, OFFICE, ({ application }) => application),
  defineCase(hiringApi.confirmApplicants, OFFICE, ({ application }) => ({ shifts: [application] })),
  defineCase(applicationsApi.withdrawApplication, PROVIDER, ({ application }) => application, {
    conflictCallers: ['otherProvider'],
  }),
  defineCase(
    applicationsApi.withdrawApplications,
    PROVIDER,
    ({ application }) => ({ shifts: [{ shiftId: application.shiftId }] }),
    { conflictCallers: ['otherProvider'] },
  ),
  defineCase(applicationsApi.declineApplicant, OFFICE, ({ application }) => application),
  defineCase(applicationsApi.listApplicants, OFFICE, ({ application }) => application),
  defineCase(applicationsApi.listSeriesApplicants, ANY_OFFICE),

  defineCase(bookingsApi.getBooking, BOTH_PARTIES, ({ bookings }) => ({ bookingId: bookings.futureId })),
  defineCase(bookingsApi.previewCancellation, PROVIDER, ({ bookings }) => ({ bookingId: bookings.futureId })),
  defineCase(bookingsApi.cancelBooking, PROVIDER, ({ bookings }) => ({
    bookingId: bookings.futureId,
    acceptedPenaltyPoints: 100,
  })),
  defineCase(bookingsApi.cancelShifts, OFFICE, ({ openShift }) => ({ shifts: [openShift] })),
  defineCase(bookingsApi.reportProblem, BOTH_PARTIES, ({ bookings }) => ({
    bookingId: bookings.startedId,
    body: 'Late',
  })),
  defineCase(bookingsApi.listReliabilityChanges, ANY_PROVIDER),
  defineCase(ratingsApi.rateCounterpart, BOTH_PARTIES, ({ bookings }) => ({
    bookingId: bookings.completedId,
    stars: 5,
  })),
  defineCase(rewardsApi.getRewards, ANY_PROVIDER),
  defineCase(rewardsApi.redeemReward, PROVIDER, ({ earnedRewardId }) => ({ rewardId: earnedRewardId, brand: 'Uber' })),

  defineCase(messagingApi.listConversations, ANY_PARTY),
  defineCase(messagingApi.getConversation, BOTH_PARTIES),
  defineCase(messagingApi.listMessages, BOTH_PARTIES),
  defineCase(messagingApi.sendMessage, BOTH_PARTIES, () => ({ body: 'Hello' })),
  defineCase(messagingApi.markConversationRead, BOTH_PARTIES),

  defineCase(calendarApi.getCalendarStatus, ANY_PROVIDER),
  defineCase(calendarApi.startCalendarConnection, ANY_PROVIDER, () => ({ returnTo: 'web' })),
  defineCase(calendarApi.returnFromConsent, ALL_CALLERS, ({ calendarConsent }) => calendarConsent),
  defineCase(calendarApi.completeCalendarConnection, PROVIDER, ({ calendarConsent }) => calendarConsent, {
    conflictCallers: ['otherProvider'],
  }),
  defineCase(calendarApi.disconnectCalendar, ANY_PROVIDER),
  defineCase(calendarApi.retryCalendarSync, ANY_PROVIDER),
  defineCase(calendarApi.downloadCalendarFile, PROVIDER, ({ bookings }) => ({ bookingId: bookings.futureId })),
];
