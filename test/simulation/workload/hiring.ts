import { applicationsApi } from '@dental-shifts/domain/applications/api';
import { browseApi } from '@dental-shifts/domain/browse/api';
import { hiringApi } from '@dental-shifts/domain/hiring/api';
import { messagingApi } from '@dental-shifts/domain/messaging/api';
import { pingsApi } from '@dental-shifts/domain/pings/api';
import { pickOffer, type Offer } from '@dental-shifts/domain/shifts/terms';
import { sql } from 'kysely';
import { defineOperation, expectBellItem, expectRow } from './operation';
import {
  listProviderIds,
  pickProviderId,
  selectApplications,
  selectBranches,
  selectOpenShifts,
  selectShifts,
  takeBatch,
  type ShiftTarget,
} from './targets';

function expectApplication({ shiftId, ownerId }: ShiftTarget, providerId: string) {
  return [
    expectRow('applications', { shift_id: shiftId, provider_id: providerId, status: 'pending' }),
    expectBellItem(ownerId, 'applicationReceived'),
  ];
}

function expectBooking(
  { shiftId, ownerId, providerId, rateCents }: ShiftTarget & Offer & { providerId: string },
  id?: string,
) {
  return [
    expectRow('bookings', { id, shift_id: shiftId, provider_id: providerId, rate_cents: rateCents }),
    expectBellItem(providerId, 'bookingConfirmed'),
    expectBellItem(ownerId, 'bookingConfirmed'),
  ];
}

function addOffer<Application extends Offer>(application: Application) {
  return { ...application, offer: pickOffer(application) };
}

export const hiringOperations = {
  applyToShift: defineOperation(140, selectOpenShifts, async (context, shift) => {
    const providerId = await pickProviderId(context);
    await context.sendWrite(providerId, hiringApi.applyToShift, shift, () => expectApplication(shift, providerId));
  }),

  sendCounter: defineOperation(60, selectOpenShifts, async (context, shift) => {
    const providerId = await pickProviderId(context);
    const counter = { rateCents: shift.rateCents + 5_00, startTime: shift.arrivalTime, endTime: shift.endTime };
    await context.sendWrite(providerId, hiringApi.applyToShift, { ...shift, counter }, ({ applicationId }) => [
      expectRow('applications', { id: applicationId, status: 'countered', rate_cents: counter.rateCents }),
      expectBellItem(shift.ownerId, 'counterReceived'),
    ]);
  }),

  applyToSeries: defineOperation(
    50,
    (now) => selectShifts(sql`status = 'open' AND ends_at > ${now} AND series_id IS NOT NULL`),
    async (context, shift, shifts) => {
      const providerId = await pickProviderId(context);
      await context.sendBatch(providerId, hiringApi.applyToShifts, takeBatch(shift, shifts), (item) =>
        expectApplication(item, providerId),
      );
    },
  ),

  bookInstantly: defineOperation(
    35,
    (now) => sql<ShiftTarget & Offer & { providerId: string }>`
      SELECT open_shifts.*, provider_id FROM (${selectOpenShifts(now)}) AS open_shifts
      JOIN shifts ON shifts.id = shift_id JOIN favorites USING (office_id) JOIN provider_profiles USING (provider_id)
      WHERE allows_instant_booking AND member_id = owner_id`,
    ({ sendWrite }, shift) =>
      sendWrite(shift.providerId, hiringApi.applyToShift, { ...shift, acceptsInstantBooking: true }, ({ bookingId }) =>
        // There is no booking if the office has just unmarked the favorite.
        bookingId ? expectBooking(shift, bookingId) : expectApplication(shift, shift.providerId),
      ),
  ),

  withdrawApplication: defineOperation(
    25,
    selectApplications,
    ({ sendWrite }, { providerId, shiftId, applicationId }) =>
      sendWrite(providerId, applicationsApi.withdrawApplication, { shiftId }, () => [
        expectRow('applications', { id: applicationId, status: 'withdrawn' }),
      ]),
  ),

  declineApplicant: defineOperation(20, selectApplications, ({ sendWrite }, application) =>
    sendWrite(application.memberId, applicationsApi.declineApplicant, application, () => [
      expectRow('applications', { id: application.applicationId, status: 'declined' }),
      expectBellItem(application.providerId, 'applicationDeclined'),
    ]),
  ),

  confirmApplicant: defineOperation(90, selectApplications, ({ sendWrite }, application) =>
    sendWrite(application.memberId, hiringApi.confirmApplicant, addOffer(application), ({ bookingId }) =>
      expectBooking(application, bookingId),
    ),
  ),

  confirmApplicants: defineOperation(35, selectApplications, ({ sendBatch }, application, applications) => {
    const ownApplications = applications.filter(({ providerId }) => providerId === application.providerId);
    const batch = takeBatch(application, ownApplications).map(addOffer);
    return sendBatch(application.memberId, hiringApi.confirmApplicants, batch, expectBooking);
  }),

  // Setting the current value writes no row, so there is none to expect.
  setFavorite: defineOperation(25, selectBranches, async (context, { memberId }) => {
    const providerId = await pickProviderId(context);
    await context.call(memberId, browseApi.setFavorite, { providerId, isFavorite: context.random.pickBoolean() });
  }),

  sendPings: defineOperation(30, selectOpenShifts, async (context, { memberId, shiftId }) => {
    const candidateIds = await listProviderIds(context);
    const providerIds = [...new Set(Array.from({ length: 5 }, () => context.random.pickItem(candidateIds)))];
    await context.sendWrite(memberId, pingsApi.sendPings, { shiftId, providerIds }, ({ results }) =>
      results
        .filter(({ error }) => error === null)
        .flatMap(({ providerId }) => [
          expectRow('pings', { shift_id: shiftId, provider_id: providerId }),
          expectBellItem(providerId, 'pingReceived'),
        ]),
    );
  }),

  declinePing: defineOperation(
    15,
    () => sql<{ id: string; shiftId: string; providerId: string }>`
      SELECT id, shift_id, provider_id FROM pings WHERE status = 'sent' LIMIT 20`,
    ({ sendWrite }, { id, shiftId, providerId }) =>
      sendWrite(providerId, pingsApi.declinePing, { shiftId }, () => [expectRow('pings', { id, is_declined: true })]),
  ),

  sendMessage: defineOperation(
    20,
    (now) => sql<{ conversationId: string; providerId: string; ownerId: string }>`
      SELECT id AS conversation_id, provider_id, owner_id
      FROM (${selectApplications(now)}) AS applications JOIN conversations USING (shift_id, provider_id)`,
    ({ sendWrite, random }, { conversationId, providerId, ownerId }) =>
      sendWrite(
        random.pickItem([providerId, ownerId]),
        messagingApi.sendMessage,
        { conversationId, body: 'Hello' },
        () => [expectRow('messages', { conversation_id: conversationId })],
      ),
  ),
};
