import { pickAddress } from '@dental-shifts/domain/address';
import { providersApi } from '@dental-shifts/domain/providers/api';
import { summarizeRatings } from '@dental-shifts/domain/ratings/rating-summary';
import { loadOwnProfile } from '../../access/providers';
import { defineRoute } from '../../core/route';

export const getProfile = defineRoute(providersApi.getProfile, async ({ db, actor }) => {
  const profile = await loadOwnProfile(db, actor.userId);
  return { ...profile, address: pickAddress(profile), rating: summarizeRatings(profile) };
});
