import { z } from 'zod';
import { DAY_MS } from '../duration';

export const reliabilityReasonSchema = z.enum(['completed', 'cancelled', 'cancelledLate', 'noShow', 'waived']);

export type ReliabilityReason = z.infer<typeof reliabilityReasonSchema>;

/** A no-show costs more than any cancellation, so that cancelling is always the better choice. */
export const RELIABILITY_POINTS = { completed: 2, cancelled: -10, cancelledLate: -20, noShow: -30 } as const;

export const MAX_RELIABILITY = 100;

export function addReliabilityPoints(reliability: number, points: number): number {
  return Math.min(MAX_RELIABILITY, Math.max(0, reliability + points));
}

/** By elapsed time. Exactly 24 hours before the start is late. */
export function classifyCancellation(startsAt: Date, now: Date): 'cancelled' | 'cancelledLate' {
  return startsAt.getTime() - now.getTime() <= DAY_MS ? 'cancelledLate' : 'cancelled';
}

/** The points that a provider loses by cancelling at `now`, as a positive number. */
export function calculatePenaltyPoints(startsAt: Date, now: Date): number {
  return -RELIABILITY_POINTS[classifyCancellation(startsAt, now)];
}
