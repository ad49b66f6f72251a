import { bookingsApi } from '@dental-shifts/domain/bookings/api';
import { calendarApi } from '@dental-shifts/domain/calendar/api';
import { ratingsApi } from '@dental-shifts/domain/ratings/api';
import { rewardsApi } from '@dental-shifts/domain/rewards/api';
import { sql } from 'kysely';
import { defineOperation, expectBellItem, expectRow } from './operation';
import { selectBookings } from './targets';

function selectRewards(status: 'earned' | 'requested') {
  return sql<{ rewardId: string; providerId: string }>`
    SELECT id AS reward_id, provider_id FROM rewards JOIN provider_profiles USING (provider_id) WHERE status = ${status}`;
}

export const bookingOperations = {
  cancelBooking: defineOperation(
    25,
    (now) => selectBookings(sql`bookings.status = 'confirmed' AND bookings.ends_at > ${now}`),
    ({ sendWrite }, { bookingId, providerId, ownerId }) =>
      sendWrite(providerId, bookingsApi.cancelBooking, { bookingId, acceptedPenaltyPoints: 20 }, () => [
        expectRow('bookings', { id: bookingId, status: 'cancelled' }),
        expectRow('reliability_changes', { booking_id: bookingId }),
        expectBellItem(ownerId, 'bookingCancelled'),
      ]),
  ),

  reportProblem: defineOperation(
    15,
    (now) => selectBookings(sql`bookings.status = 'confirmed' AND bookings.arrives_at <= ${now}`),
    ({ sendWrite, random }, { bookingId, providerId, ownerId }) => {
      const isNoShow = random.pickBoolean();
      const [reporterId, recipientId] = isNoShow ? [ownerId, providerId] : [providerId, ownerId];
      const input = { bookingId, isNoShow, body: 'Nobody was there.' };
      return sendWrite(reporterId, bookingsApi.reportProblem, input, ({ ticketId }) => [
        expectRow('disputes', { booking_id: bookingId, ticket_id: ticketId }),
        expectBellItem(recipientId, 'problemReported'),
      ]);
    },
  ),

  ruleDispute: defineOperation(
    20,
    () => selectBookings(sql`bookings.status = 'disputed'`),
    ({ sendWrite, random, staffId }, { bookingId, providerId, ownerId }) => {
      const ruling = random.pickItem(['worked', 'noShow', 'officeFault'] as const);
      return sendWrite(staffId, bookingsApi.ruleDispute, { bookingId, ruling }, () => [
        expectRow('disputes', { booking_id: bookingId, ruling }),
        expectRow('bookings', { id: bookingId, status: ruling === 'worked' ? 'completed' : 'cancelled' }),
        expectBellItem(providerId, 'disputeRuled'),
        expectBellItem(ownerId, 'disputeRuled'),
      ]);
    },
  ),

  waivePenalty: defineOperation(
    15,
    () => sql<{ changeId: string; bookingId: string; providerId: string }>`
      SELECT id AS change_id, booking_id, provider_id FROM reliability_changes
      WHERE points < 0 ORDER BY created_at DESC LIMIT 5`,
    ({ sendWrite, staffId }, { changeId, bookingId, providerId }) =>
      sendWrite(staffId, bookingsApi.waivePenalty, { changeId }, () => [
        expectRow('reliability_changes', { booking_id: bookingId, reason: 'waived' }),
        expectBellItem(providerId, 'reliabilityChanged'),
      ]),
  ),

  rateCounterpart: defineOperation(
    50,
    // These are the bookings that completed in the last two days.
    () => selectBookings(sql`rating_reminder_at IS NOT NULL`),
    ({ sendWrite, random }, { bookingId, providerId, memberId }) => {
      const raterId = random.pickItem([providerId, memberId]);
      const stars = random.pickInteger(1, 5);
      return sendWrite(raterId, ratingsApi.rateCounterpart, { bookingId, stars }, () => [
        expectRow('ratings', { booking_id: bookingId, rater_id: raterId, stars }),
      ]);
    },
  ),

  redeemReward: defineOperation(
    10,
    () => selectRewards('earned'),
    ({ sendWrite }, { rewardId, providerId }) =>
      sendWrite(providerId, rewardsApi.redeemReward, { rewardId, brand: 'Target' }, () => [
        expectRow('rewards', { id: rewardId, status: 'requested' }),
      ]),
  ),

  markRewardSent: defineOperation(
    10,
    () => selectRewards('requested'),
    ({ sendWrite, staffId }, { rewardId, providerId }) =>
      sendWrite(staffId, rewardsApi.markRewardSent, { rewardId }, () => [
        expectRow('rewards', { id: rewardId, status: 'sent' }),
        expectBellItem(providerId, 'rewardSent'),
      ]),
  ),

  retryCalendarSync: defineOperation(
    5,
    () => sql<{ providerId: string }>`
      SELECT provider_id FROM calendar_events JOIN provider_profiles USING (provider_id) WHERE status = 'failed'`,
    ({ call }, { providerId }) => call(providerId, calendarApi.retryCalendarSync, {}),
  ),
};
