import { toClockTime, toMinutes } from '@dental-shifts/domain/clock-time';
import { hiringApi } from '@dental-shifts/domain/hiring/api';
import { addDays, getWeekday } from '@dental-shifts/domain/local-date';
import { messagingApi } from '@dental-shifts/domain/messaging/api';
import { pingsApi } from '@dental-shifts/domain/pings/api';
import { providersApi } from '@dental-shifts/domain/providers/api';
import {
  applyToShift,
  bookShift,
  getConversationId,
  postSeries,
  postShift,
  type PostingFields,
} from '../fixtures/shifts';
import { listWorkdays } from './add-history';
import type { Market } from './create-market';

type GetWorkday = (index: number) => string;

/** Hours that are still ahead at any time of day, so that there is always a short-notice shift. */
function chooseHoursForToday(currentTime: string): PostingFields {
  const startHour = Math.min(23, Math.max(8, Math.floor(toMinutes(currentTime) / 60) + 3));
  const endMinutes = Math.min(24 * 60 - 1, Math.max(17, startHour + 4) * 60);
  return {
    arrivalTime: toClockTime(startHour * 60 - 15),
    startTime: toClockTime(startHour * 60),
    endTime: toClockTime(endMinutes),
    breakMinutes: startHour < 11 ? 60 : 0,
  };
}

async function addShortNoticeShift(
  { lakeview, otherHygienists }: Market,
  today: string,
  currentTime: string,
): Promise<void> {
  const notes = 'Our hygienist is out sick. Full column, Dentrix, digital X-rays.';
  const shiftId = await postShift(lakeview, today, {
    ...chooseHoursForToday(currentTime),
    rateCents: 58_00,
    recareMinutes: 60,
    notes,
  });
  for (const [index, applicant] of otherHygienists.slice(0, 3).entries())
    await applyToShift(applicant, shiftId, index === 1 ? { rateCents: 64_00 } : undefined);
}

async function addBookingWithConversation({ lakeview, hygienist }: Market, date: string): Promise<void> {
  const shiftId = await postShift(lakeview, date, { rateCents: 55_00, recareMinutes: 60 });
  await bookShift(lakeview, hygienist, shiftId, { rateCents: 57_00 });
  const conversationId = await getConversationId(hygienist, shiftId);
  await lakeview.call(messagingApi.sendMessage, { conversationId, body: 'Thank you for taking this so quickly!' });
  await hygienist.call(messagingApi.sendMessage, { conversationId, body: 'Happy to. Should I bring my own loupes?' });
  await lakeview.call(messagingApi.sendMessage, {
    conversationId,
    body: 'Yes please. If the door is locked, call 512-555-0142 or knock at the side.',
  });
}

async function addOtherOfficesShifts({ otherOffices, hygienist }: Market, getWorkday: GetWorkday): Promise<void> {
  for (const [index, office] of otherOffices.entries()) {
    const isHalfDay = index % 3 === 1;
    const hours = isHalfDay
      ? { arrivalTime: '08:45', startTime: '09:00', endTime: '13:00', breakMinutes: 0 }
      : { arrivalTime: '07:15', startTime: '07:30', endTime: '15:30', breakMinutes: 30 };
    const shiftId = await postShift(office, getWorkday(index), {
      ...hours,
      rateCents: 52_00 + index * 1_00,
      recareMinutes: 50,
      payrollType: isHalfDay ? '1099' : 'W2',
      isNegotiable: index % 2 === 0,
    });
    if (index === 1) await applyToShift(hygienist, shiftId);
    await postShift(
      office,
      getWorkday(index + 1),
      index % 2 === 0
        ? { role: 'assistant', rateCents: 24_00 + index * 1_00 }
        : { role: 'dentist', rateCents: 105_00, payrollType: '1099' },
    );
  }
}

async function addLakeviewShifts({ lakeview, assistant, dentist }: Market, getWorkday: GetWorkday): Promise<void> {
  const assistantShiftId = await postShift(lakeview, getWorkday(3), {
    role: 'assistant',
    arrivalTime: '08:45',
    startTime: '09:00',
    endTime: '15:00',
    breakMinutes: 30,
    rateCents: 27_00,
  });
  await lakeview.call(pingsApi.sendPings, { shiftId: assistantShiftId, providerIds: [assistant.id] });
  await applyToShift(
    dentist,
    await postShift(lakeview, getWorkday(9), {
      role: 'dentist',
      endTime: '14:00',
      breakMinutes: 0,
      rateCents: 110_00,
      payrollType: '1099',
    }),
  );
}

/** One of the pinged hygienists applies, and the other is not interested. */
async function addPingedShift({ lakeview, oakBranchId, otherHygienists }: Market, date: string): Promise<void> {
  const shiftId = await postShift(lakeview, date, {
    branchId: oakBranchId,
    rateCents: 56_00,
    recareMinutes: 60,
    allowsInstantBooking: true,
  });
  for (const [index, hygienist] of otherHygienists.slice(5, 7).entries()) {
    await lakeview.call(pingsApi.sendPings, { shiftId, providerIds: [hygienist.id] });
    if (index === 0) await applyToShift(hygienist, shiftId);
    else await hygienist.call(pingsApi.declinePing, { shiftId });
  }
}

async function addSeries({ lakeview, otherHygienists }: Market, workdays: string[]): Promise<void> {
  const dates = workdays
    .slice(5)
    .filter((date) => [1, 2].includes(getWeekday(date)))
    .slice(0, 6);
  const shiftIds = await postSeries(lakeview, dates, {
    rateCents: 55_00,
    recareMinutes: 60,
    notes: 'Covering a parental leave.',
  });
  for (const [index, applicant] of otherHygienists.slice(3, 5).entries()) {
    const shifts = shiftIds.slice(index * 4).map((shiftId) => ({ shiftId, shiftVersion: 1 }));
    await applicant.call(hiringApi.applyToShifts, { shifts });
  }
}

export async function addUpcomingShifts(market: Market, today: string, currentTime: string): Promise<void> {
  const workdays = listWorkdays(addDays(today, 1), addDays(today, 42));
  const getWorkday: GetWorkday = (index) => workdays[index] ?? today;

  await addOtherOfficesShifts(market, getWorkday);
  await addSeries(market, workdays);
  await addPingedShift(market, getWorkday(5));
  await addLakeviewShifts(market, getWorkday);
  await addShortNoticeShift(market, today, currentTime);
  await addBookingWithConversation(market, getWorkday(0));
  await market.hygienist.call(providersApi.setAvailability, {
    workWeekdays: [1, 2, 3, 4, 5],
    daysOff: [getWorkday(8)],
    minRateCents: 50_00,
    alertsOnEveryMatch: true,
  });
}
