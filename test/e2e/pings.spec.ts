import { expect } from '@playwright/test';
import { postShift } from '../../dev/fixtures/shifts';
import { NEXT_MONDAY } from '../support/test-server';
import { getBell } from './support/booking-locators';
import { test } from './support/booking-test';
import { getButton, getScreen } from './support/locators';

test('a ping leads from Browse to a booking', async ({ office, provider, openApp }) => {
  await postShift(office, NEXT_MONDAY);
  const officePage = await openApp(office, '/browse');
  const providerPage = await openApp(provider);
  const shiftRow = officePage.getByRole('group', { name: 'Monday, March 8' });
  const pingCard = officePage.getByRole('group', { name: 'Hana Sample' });

  await getButton(officePage, /^Hana Sample/).click();
  await getButton(shiftRow, 'Ping').click();
  await expect(shiftRow).toContainText('Waiting');
  await getButton(officePage, 'Back').click();
  await officePage.getByRole('tab', { name: 'Pings' }).click();
  await expect(pingCard).toContainText('Waiting');

  await getBell(providerPage).click();
  await getButton(providerPage, /^Lakeview Dental invited you/).click();
  await getButton(providerPage, 'Apply').click();
  await expect(pingCard).toContainText('Applied');

  await getButton(pingCard, 'Review application').click();
  await getButton(officePage, 'Confirm').click();
  await expect(getScreen(providerPage)).toContainText('Confirmed');
});
