import Big from 'big.js';
import { z } from 'zod';
import { clockTimeSchema } from '../clock-time';
import { formatMoney, formatRate, rateCentsSchema } from '../money';
import { applyOffer, calculateTotalCents, countPaidMinutes, type Offer, type Terms } from '../shifts/terms';

const MIN_COUNTER_PERCENT = 50;
const MAX_COUNTER_PERCENT = 200;

export const offerSchema = z.object({
  rateCents: rateCentsSchema,
  startTime: clockTimeSchema,
  endTime: clockTimeSchema,
});

interface CounterViolation {
  field: keyof Offer;
  message: string;
}

function calculatePercentOf(cents: number, percent: number): number {
  return new Big(cents).times(percent).div(100).round(0, Big.roundUp).toNumber();
}

/** Both rate limits are inclusive. Null means that the counter is valid. */
export function findCounterViolation(posted: Terms, counter: Offer): CounterViolation | null {
  const minRateCents = calculatePercentOf(posted.rateCents, MIN_COUNTER_PERCENT);
  const maxRateCents = calculatePercentOf(posted.rateCents, MAX_COUNTER_PERCENT);
  if (counter.rateCents < minRateCents) {
    return {
      field: 'rateCents',
      message: `That's under ${MIN_COUNTER_PERCENT}% of the posted rate. Ask for at least ${formatRate(minRateCents)}.`,
    };
  }
  if (counter.rateCents > maxRateCents) {
    return {
      field: 'rateCents',
      message: `That's over ${MAX_COUNTER_PERCENT}% of the posted rate. Ask for at most ${formatRate(maxRateCents)}.`,
    };
  }
  if (counter.endTime <= counter.startTime) return { field: 'endTime', message: 'The end must be after the start.' };
  if (countPaidMinutes(applyOffer(posted, counter)) <= 0) {
    return {
      field: 'endTime',
      message: `The hours must be longer than the ${posted.breakMinutes}-minute unpaid break.`,
    };
  }
  return null;
}

/** "$16 more for the day". */
export function describeTotalChange(posted: Terms, counter: Offer): string {
  const changeCents = calculateTotalCents(applyOffer(posted, counter)) - calculateTotalCents(posted);
  if (changeCents === 0) return 'same total for the day';
  return `${formatMoney(Math.abs(changeCents))} ${changeCents > 0 ? 'more' : 'less'} for the day`;
}
