import { z } from 'zod';
import { formatCount } from '../plural';

/** Null when there are no ratings. */
export const ratingSummarySchema = z.object({ average: z.number(), count: z.number() }).nullable();

export type RatingSummary = z.infer<typeof ratingSummarySchema>;

export function summarizeRatings({
  ratingSum,
  ratingCount,
}: {
  ratingSum: number;
  ratingCount: number;
}): RatingSummary {
  return ratingCount === 0 ? null : { average: ratingSum / ratingCount, count: ratingCount };
}

export function formatRating(rating: RatingSummary): string {
  return rating ? rating.average.toFixed(1) : 'No ratings yet';
}

/** "4.9 from 8 ratings". */
export function formatRatingWithCount(rating: RatingSummary): string {
  return rating ? `${formatRating(rating)} from ${formatCount(rating.count, 'rating')}` : formatRating(rating);
}
