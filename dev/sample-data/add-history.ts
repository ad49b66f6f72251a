import { browseApi } from '@dental-shifts/domain/browse/api';
import { addDays, getWeekday, listDates } from '@dental-shifts/domain/local-date';
import { ratingsApi } from '@dental-shifts/domain/ratings/api';
import type { Account, OfficeAccount } from '../fixtures/accounts';
import { bookShift, postShift } from '../fixtures/shifts';
import type { Market } from './create-market';

export const HISTORY_DAYS = 21;

interface PastBooking {
  office: OfficeAccount;
  provider: Account;
  bookingId: string;
}

export function listWorkdays(firstDate: string, lastDate: string): string[] {
  return listDates(firstDate, lastDate).filter((date) => ![0, 6].includes(getWeekday(date)));
}

/** Run with the clock set `HISTORY_DAYS` back. The sample hygienist gets nine shifts, one short of a reward. */
export async function bookPastShifts(market: Market, today: string): Promise<PastBooking[]> {
  const workdays = listWorkdays(addDays(today, 2 - HISTORY_DAYS), addDays(today, -1)).reverse();
  const officeRotation = [market.lakeview, market.lakeview, ...market.otherOffices];
  const bookings: PastBooking[] = [];
  for (const [providerIndex, provider] of [market.hygienist, ...market.otherHygienists.slice(0, 4)].entries()) {
    for (const [dateIndex, date] of workdays.slice(0, 9 - providerIndex * 2).entries()) {
      const office = officeRotation[(providerIndex + dateIndex) % officeRotation.length] ?? market.lakeview;
      const shiftId = await postShift(office, date, {
        rateCents: 49_00 + ((providerIndex + dateIndex) % 6) * 2_00,
        recareMinutes: 60,
      });
      bookings.push({ office, provider, bookingId: await bookShift(office, provider, shiftId) });
    }
  }
  return bookings;
}

/** Leaves the latest booking unrated, so that there is one to try. */
export async function ratePastShifts(market: Market, bookings: PastBooking[]): Promise<void> {
  for (const [index, { office, provider, bookingId }] of bookings.slice(1).entries()) {
    await office.call(ratingsApi.rateCounterpart, { bookingId, stars: index % 5 === 4 ? 4 : 5 });
    await provider.call(ratingsApi.rateCounterpart, { bookingId, stars: index % 4 === 1 ? 4 : 5 });
  }
  await market.lakeview.call(browseApi.setFavorite, { providerId: market.hygienist.id, isFavorite: true });
}
