import { hiringApi } from '@dental-shifts/domain/hiring/api';
import { expect } from 'vitest';
import { type Account, type OfficeAccount } from '../../dev/fixtures/accounts';
import { postShift } from '../../dev/fixtures/shifts';
import { sharedServerTest as test } from '../support/api-test';
import { listNotifiedNames } from '../support/bell-items';
import { addFavorite, getOfficeShift, getProviderShift } from '../support/booking-steps';
import { collectErrorMessages } from '../support/results';
import { NEXT_MONDAY } from '../support/test-server';

function postInstantShift(office: OfficeAccount) {
  return postShift(office, NEXT_MONDAY, { allowsInstantBooking: true });
}

function bookInstantly(provider: Account, shiftId: string, fields = {}) {
  return provider.call(hiringApi.applyToShift, { shiftId, shiftVersion: 1, acceptsInstantBooking: true, ...fields });
}

test("a favorite's application at the posted terms books the shift at once", async ({ office, provider }) => {
  await addFavorite(office, provider);
  const shiftId = await postInstantShift(office);
  expect(await getProviderShift(provider, shiftId)).toMatchObject({ canBookInstantly: true });

  const { bookingId } = await bookInstantly(provider, shiftId);

  expect(await getOfficeShift(office, shiftId)).toMatchObject({ status: 'filled', booking: { id: bookingId } });
  expect(await listNotifiedNames({ office, provider }, 'bookingConfirmed')).toEqual(['office', 'provider']);
});

test('a provider who is not a favorite only applies', async ({ office, provider }) => {
  const shiftId = await postInstantShift(office);

  await bookInstantly(provider, shiftId);

  expect(await getProviderShift(provider, shiftId)).toMatchObject({
    canBookInstantly: false,
    application: { status: 'pending' },
  });
});

test('a favorite only applies unless both sides agreed to book at the posted terms', async ({
  office,
  provider,
  shiftId,
}) => {
  await addFavorite(office, provider);
  const instantShiftId = await postInstantShift(office);
  const counter = { rateCents: 51_00, startTime: '08:00', endTime: '17:00' };

  expect(await bookInstantly(provider, shiftId)).toMatchObject({ bookingId: null });
  expect(await bookInstantly(provider, instantShiftId, { counter })).toMatchObject({ bookingId: null });
  expect(await bookInstantly(provider, instantShiftId, { acceptsInstantBooking: false })).toMatchObject({
    bookingId: null,
  });
});

test('an ineligible favorite cannot book', async ({ server, office }) => {
  const provider = await server.createProvider({ license: { state: 'OK' } });
  await addFavorite(office, provider);

  await expect(bookInstantly(provider, await postInstantShift(office))).rejects.toThrow('Add your Texas license');
});

test('two favorites who book at the same moment give one booking', async ({ server, office }) => {
  const favorites = await Promise.all([server.createProvider(), server.createProvider()]);
  for (const favorite of favorites) await addFavorite(office, favorite);
  const shiftId = await postInstantShift(office);

  const errorMessages = await collectErrorMessages(favorites.map((favorite) => bookInstantly(favorite, shiftId)));

  expect(errorMessages).toEqual(['Shift already filled']);
  expect(await server.db.selectFrom('bookings').select('id').where('shiftId', '=', shiftId).execute()).toHaveLength(1);
});
