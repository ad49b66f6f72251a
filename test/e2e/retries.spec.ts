import { REQUEST_ID_HEADER } from '@dental-shifts/domain/endpoint';
import { supportApi } from '@dental-shifts/domain/support/api';
import { expect, type Route } from '@playwright/test';
import { getTitle, signInAs } from './support/account-steps';
import { test } from './support/booking-test';
import { getScreen, getButton, getField } from './support/locators';

const FAULTS = {
  'a 503': (route: Route) => route.fulfill({ status: 503 }),
  'a lost reply': async (route: Route) => {
    await route.fetch();
    await route.abort();
  },
};

for (const [faultName, injectFault] of Object.entries(FAULTS)) {
  test(`after ${faultName}, a write is retried with the same request id`, async ({ provider, openApp }) => {
    const page = await openApp(provider, '/support/new');
    const requestIds: unknown[] = [];
    await page.route('/api/tickets', (route) => {
      requestIds.push(route.request().headers()[REQUEST_ID_HEADER]);
      return requestIds.length === 1 ? injectFault(route) : route.continue();
    });

    await getField(page, 'Subject').fill('A question');
    await getField(page, 'What happened?').fill('How do rewards work?');
    await getButton(page, 'Send request').click();

    await expect(page.getByRole('heading', { name: 'A question' })).toBeVisible();
    expect(requestIds).toEqual([expect.any(String), requestIds[0]]);
    const { items } = await provider.call(supportApi.listTickets, {});
    expect(items).toHaveLength(1);
  });
}

test('when a script fails to load, Retry recovers', async ({ provider, openApp }) => {
  const page = await openApp(null);
  await page.route('**/signed-in-app-*.js', (route) => route.abort());
  await signInAs(page, provider.email);
  await expect(getScreen(page)).toContainText('Something went wrong');
  await page.unrouteAll();

  await getButton(page, 'Retry').click();

  await expect(getTitle(page)).toHaveText('Marketplace');
});
