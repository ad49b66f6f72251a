import Big from 'big.js';
import { z } from 'zod';
import { formatHours, toClockTime, toMinutes } from '../clock-time';
import { formatMoney, formatRate } from '../money';
import { formatCount } from '../plural';

export const termsSchema = z.object({
  rateCents: z.number(),
  arrivalTime: z.string(),
  startTime: z.string(),
  endTime: z.string(),
  breakMinutes: z.number(),
});

export type Terms = z.infer<typeof termsSchema>;

/** The negotiable part of the terms. */
export type Offer = Pick<Terms, 'rateCents' | 'startTime' | 'endTime'>;

type WorkingHours = Pick<Terms, 'startTime' | 'endTime' | 'breakMinutes'>;

export function pickOffer({ rateCents, startTime, endTime }: Offer): Offer {
  return { rateCents, startTime, endTime };
}

export function isSameOffer(first: Offer, second: Offer): boolean {
  return (
    first.rateCents === second.rateCents && first.startTime === second.startTime && first.endTime === second.endTime
  );
}

/** Arrival keeps its lead over the start, within the same date. */
export function moveArrivalWithStart(posted: Pick<Terms, 'arrivalTime' | 'startTime'>, startTime: string): string {
  const leadMinutes = toMinutes(posted.startTime) - toMinutes(posted.arrivalTime);
  return toClockTime(Math.max(0, toMinutes(startTime) - leadMinutes));
}

/** The terms that result from accepting `offer`. */
export function applyOffer(posted: Terms, offer: Offer): Terms {
  const arrivalTime = moveArrivalWithStart(posted, offer.startTime);
  return { ...pickOffer(offer), arrivalTime, breakMinutes: posted.breakMinutes };
}

export function countPaidMinutes({ startTime, endTime, breakMinutes }: WorkingHours): number {
  return toMinutes(endTime) - toMinutes(startTime) - breakMinutes;
}

export function calculateTotalCents(terms: WorkingHours & Offer): number {
  return new Big(terms.rateCents).times(countPaidMinutes(terms)).div(60).round().toNumber();
}

/** "$464 a day". */
export function formatDayTotal(terms: WorkingHours & Offer): string {
  return `${formatMoney(calculateTotalCents(terms))} a day`;
}

/** "8 paid hours", "7.5 paid hours". */
export function formatPaidHours(hours: WorkingHours): string {
  return formatCount(Number((countPaidMinutes(hours) / 60).toFixed(2)), 'paid hour');
}

/** "$58/h, 8:00 AM – 5:00 PM". */
export function formatOffer(offer: Offer): string {
  return `${formatRate(offer.rateCents)}, ${formatHours(offer)}`;
}
