import { createNotFoundError } from '@dental-shifts/domain/errors';
import { marketplaceApi } from '@dental-shifts/domain/marketplace/api';
import { summarizeRatings } from '@dental-shifts/domain/ratings/rating-summary';
import { sql } from 'kysely';
import { getSearchProfile } from '../../access/providers';
import { defineRoute } from '../../core/route';
import { checkEligibility } from '../../views/eligibility';
import { isBlockedPair, isFavorite } from '../../views/provider-conditions';
import { chooseOrigin, selectProviderShifts, toProviderShift } from '../../views/provider-shift';

export const getShift = defineRoute(marketplaceApi.getShift, async ({ db, actor, now }, input) => {
  const profile = getSearchProfile(actor);
  const officeId = sql.ref<string>('shifts.officeId');
  const isOwn = sql`shift_id = shifts.id AND provider_id = ${profile.id}`;
  const row = await selectProviderShifts(db, profile.id)
    .innerJoin('officeRecords', 'officeRecords.officeId', 'shifts.officeId')
    .select(['recareMinutes', 'notes', 'software', 'parkingNotes', 'dressNotes'])
    .select(['ratingCount', 'ratingSum', 'completedShiftCount', 'lateCancellationCount'])
    .select([
      sql<boolean>`shifts.allows_instant_booking AND ${isFavorite(profile.id, officeId)}`.as('canBookInstantly'),
      sql<boolean>`EXISTS (SELECT FROM pings WHERE ${isOwn} AND status = 'sent')`.as('hasUnansweredPing'),
      sql<string | null>`(SELECT id FROM conversations WHERE ${isOwn})`.as('conversationId'),
    ])
    .where('shifts.id', '=', input.shiftId)
    .where((eb) => eb.or([eb('bookings.id', 'is not', null), eb.not(isBlockedPair(profile.id, officeId))]))
    .executeTakeFirstOrThrow(() => createNotFoundError('shift'));

  return {
    ...row,
    ...toProviderShift(row, chooseOrigin(profile, input), now),
    branch: row,
    officeRecord: { ...row, rating: summarizeRatings(row) },
    ineligibility: await checkEligibility(db, profile, row),
  };
});
