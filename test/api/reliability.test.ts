import { bookingsApi } from '@dental-shifts/domain/bookings/api';
import { expect } from 'vitest';
import { sharedServerTest as test } from '../support/api-test';
import { listBellItems } from '../support/bell-items';
import { bookSeries, cancelAsProvider, getProfile, runSweepsAt } from '../support/booking-steps';
import { collectErrorMessages } from '../support/results';
import { NEXT_MONDAY, TODAY, TOMORROW } from '../support/test-server';

test('the history lists every change with its reason, newest first', async ({
  server,
  office,
  provider,
  bookingId,
}) => {
  await bookSeries(office, provider, [TODAY, TOMORROW, '2027-03-03']);
  await cancelAsProvider(provider, bookingId);

  await runSweepsAt(server, '2027-03-03', '19:00');

  const { items } = await provider.call(bookingsApi.listReliabilityChanges, {});
  expect(items).toMatchObject([
    { reason: 'completed', points: 2, reliabilityAfter: 96, localDate: '2027-03-03' },
    { reason: 'completed', points: 2, reliabilityAfter: 94, localDate: TOMORROW },
    { reason: 'completed', points: 2, reliabilityAfter: 92, localDate: TODAY },
    { reason: 'cancelled', points: -10, reliabilityAfter: 90, localDate: NEXT_MONDAY },
  ]);
});

test('staff can waive a penalty once', async ({ server: { staff }, provider, bookingId }) => {
  await cancelAsProvider(provider, bookingId);
  const { items } = await staff.call(bookingsApi.listProviderReliabilityChanges, { providerId: provider.id });
  const waivePenalty = () => staff.call(bookingsApi.waivePenalty, { changeId: items[0]!.id });

  const errorMessages = await collectErrorMessages([waivePenalty(), waivePenalty()]);

  expect(errorMessages).toEqual(['This penalty was already waived.']);
  expect(await getProfile(provider)).toMatchObject({ reliability: 100 });
  expect(await listBellItems(provider, 'reliabilityChanged')).toHaveLength(1);
});
