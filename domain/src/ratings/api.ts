import { z } from 'zod';
import { bookingIdInput } from '../bookings/api';
import { defineEndpoint, noOutput } from '../endpoint';

export const MAX_STARS = 5;

export const ratingsApi = {
  rateCounterpart: defineEndpoint({
    method: 'POST',
    path: '/bookings/:bookingId/rating',
    summary: 'Rate the other side of a completed booking, once',
    access: 'party',
    input: bookingIdInput.extend({ stars: z.int().min(1).max(MAX_STARS) }),
    output: noOutput,
  }),
};
