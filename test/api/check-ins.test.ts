import { checkInsApi } from '@dental-shifts/domain/check-ins/api';
import { DAY_MS } from '@dental-shifts/domain/duration';
import { expect } from 'vitest';
import { sharedServerTest as test } from '../support/api-test';

test('the check-in is first due 30 days after sign-up', async ({ server, office }) => {
  server.clock.advanceBy(30 * DAY_MS - 1);
  expect(await office.call(checkInsApi.getCheckInStatus, {})).toEqual({ isDue: false });

  server.clock.advanceBy(1);
  expect(await office.call(checkInsApi.getCheckInStatus, {})).toEqual({ isDue: true });
});

test('showing the check-in starts the next 30 days', async ({ server, office }) => {
  server.clock.advanceBy(40 * DAY_MS);
  await office.call(checkInsApi.claimCheckInPrompt, {});

  server.clock.advanceBy(30 * DAY_MS - 1);
  expect(await office.call(checkInsApi.claimCheckInPrompt, {})).toEqual({ shouldShow: false });

  server.clock.advanceBy(1);
  expect(await office.call(checkInsApi.claimCheckInPrompt, {})).toEqual({ shouldShow: true });
});

test('one of several devices gets to show the check-in', async ({ server, office }) => {
  server.clock.advanceBy(30 * DAY_MS);

  const claims = await Promise.all(Array.from({ length: 5 }, () => office.call(checkInsApi.claimCheckInPrompt, {})));

  expect(claims.filter(({ shouldShow }) => shouldShow)).toHaveLength(1);
});

test('staff can read an entry', async ({ server, office }) => {
  const entry = { type: 'idea', body: 'Show the weather.' } as const;

  await office.call(checkInsApi.submitCheckIn, entry);

  const { items } = await server.staff.call(checkInsApi.listCheckIns, {});
  expect(items).toContainEqual(expect.objectContaining({ ...entry, email: office.email }));
});
