import { z } from 'zod';

const MAX_RATE_CENTS = 500_00;

/** "$58", "$52.50", "$1,664". */
export function formatMoney(cents: number): string {
  const dollars = (cents / 100).toFixed(cents % 100 === 0 ? 0 : 2);
  return `$${dollars.replace(/\B(?=(\d{3})+(?!\d))/g, ',')}`;
}

export function formatRate(rateCents: number): string {
  return `${formatMoney(rateCents)}/h`;
}

export const rateCentsSchema = z
  .int()
  .min(1, 'The rate must be more than $0.')
  .max(MAX_RATE_CENTS, `The rate can be at most ${formatRate(MAX_RATE_CENTS)}.`);
