import { SOCKET_PATH } from '@dental-shifts/domain/channels';
import { messagingApi } from '@dental-shifts/domain/messaging/api';
import { PAGE_SIZE } from '@dental-shifts/domain/paging';
import { expect } from '@playwright/test';
import { getThread, sendMessage } from './support/account-steps';
import { test } from './support/conversation-test';
import { DESKTOP } from './support/e2e-test';
import { getButton, getScreen } from './support/locators';

test('a bell item and a message arrive live for two people at once', async ({
  office,
  provider,
  conversationId,
  openApp,
}) => {
  const providerPage = await openApp(provider);
  const officePage = await openApp(office, `/messages/${conversationId}`);
  await expect(getButton(providerPage, 'Notifications, 1 unread')).toBeVisible();

  await sendMessage(officePage, 'Can you bring your loupes?');
  await getButton(providerPage, 'Notifications, 2 unread').click();
  await getButton(providerPage, /New message from Lakeview Dental/).click();
  await expect(getThread(providerPage)).toContainText('Can you bring your loupes?');

  await sendMessage(providerPage, 'Of course.');
  await expect(getThread(officePage)).toContainText('Of course.');
});

test('with the socket blocked, a message arrives by polling within 30 s', async ({
  office,
  provider,
  conversationId,
  openApp,
}) => {
  // The socket can be routed only before the app loads.
  const page = await openApp(provider, '/healthz');
  let blockedSocketCount = 0;
  await page.routeWebSocket(SOCKET_PATH, (socket) => {
    blockedSocketCount++;
    return socket.close();
  });
  await page.goto(`/messages/${conversationId}`);
  await expect(getThread(page)).toContainText('Say hello');
  await office.call(messagingApi.sendMessage, { conversationId, body: 'See you Monday.' });

  await page.clock.fastForward(30_000);

  await expect(getThread(page)).toContainText('See you Monday.');
  expect(blockedSocketCount).toBeGreaterThan(0);
});

test('a message that arrives while the thread is loading is shown', async ({
  office,
  provider,
  conversationId,
  openApp,
}) => {
  const page = await openApp(provider, '/messages', DESKTOP);
  await page.route(
    '/api/conversations/*/messages',
    async (route) => {
      const staleResponse = await route.fetch();
      await office.call(messagingApi.sendMessage, { conversationId, body: 'See you Monday.' });
      await expect(getButton(page, /Lakeview Dental.*See you Monday/)).toBeVisible();
      await route.fulfill({ response: staleResponse });
    },
    { times: 1 },
  );
  // Marking the thread as read would cause a refetch of its own.
  await page.route('/api/conversations/*/read', (route) => route.abort());

  await getButton(page, /Lakeview Dental/).click();

  await expect(getThread(page)).toContainText('See you Monday.');
});

test('retrying a message whose replies were all lost sends it once', async ({ provider, conversationId, openApp }) => {
  const page = await openApp(provider, `/messages/${conversationId}`);
  await page.route('/api/conversations/*/messages', async (route) => {
    if (route.request().method() === 'GET') return route.continue();
    await route.fetch();
    await route.abort();
  });
  await sendMessage(page, 'Running late');
  await expect(page.getByRole('alert')).toContainText('Not sent');

  await page.unrouteAll({ behavior: 'wait' });
  await getButton(page, 'Retry').click();

  await expect(getThread(page).getByText('Running late')).toHaveCount(1);
  const { items } = await provider.call(messagingApi.listMessages, { conversationId });
  expect(items).toHaveLength(1);
});

test('a thread opens at its newest message and loads older pages on scrolling up', async ({
  office,
  provider,
  conversationId,
  openApp,
}) => {
  const messageCount = 2 * PAGE_SIZE + 5;
  for (let number = 1; number <= messageCount; number++)
    await office.call(messagingApi.sendMessage, { conversationId, body: `Message ${number}` });
  const page = await openApp(provider, `/messages/${conversationId}`);
  await expect(getButton(page, `Message ${messageCount}`)).toBeInViewport();

  await getThread(page).hover();

  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(getButton(page, 'Message 1')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 20_000 });
});

test('on a desktop, the chosen conversation stays open after a reload', async ({
  office,
  provider,
  conversationId,
  openApp,
}) => {
  await provider.call(messagingApi.sendMessage, { conversationId, body: 'Where do I park?' });
  const page = await openApp(office, '/messages', DESKTOP);
  await getButton(page, /Hana Sample/).click();
  await expect(getThread(page)).toBeVisible();

  await page.reload();

  await expect(getThread(page)).toContainText('Where do I park?');
});

test('blocking from a thread removes the conversation', async ({ provider, conversationId, openApp }) => {
  const page = await openApp(provider, `/messages/${conversationId}`);

  await getButton(page, 'Report or block').click();
  await getButton(page, 'Block').click();
  await getButton(page, 'Yes, block').click();

  await page.getByRole('tab', { name: 'Messages' }).click();
  await expect(getScreen(page)).toContainText('No conversations yet');
});
