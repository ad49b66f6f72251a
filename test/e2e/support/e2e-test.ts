import { authApi } from '@dental-shifts/domain/auth/api';
import { test as baseTest, expect, type BrowserContext, type BrowserContextOptions, type Page } from '@playwright/test';
import type { Account } from '../../../dev/fixtures/accounts';
import { startTestServer, type TestServer } from '../../support/test-server';

export const DESKTOP = { viewport: { width: 1280, height: 800 } };

interface Fixtures {
  server: TestServer;
  /** Opens `path` on a device of its own, signed in as `account` unless that is null. */
  openApp: (account: Account | null, path?: string, options?: BrowserContextOptions) => Promise<Page>;
}

async function createStorageState(server: TestServer, account: Account) {
  const session = { token: account.token, user: await account.call(authApi.getCurrentUser, {}), isPersistent: true };
  return {
    cookies: [],
    origins: [{ origin: server.url, localStorage: [{ name: 'session', value: JSON.stringify(session) }] }],
  };
}

/** Each test gets its own server and database, and fails on any uncaught error in a page. */
export const test = baseTest.extend<Fixtures>({
  server: async ({}, provide) => {
    const server = await startTestServer();
    await provide(server);
    await server.stop();
  },

  openApp: async ({ browser, server }, provide) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];
    await provide(async (account, path = '/', options = {}) => {
      const storageState = account ? await createStorageState(server, account) : undefined;
      const context = await browser.newContext({ baseURL: server.url, storageState, ...options });
      contexts.push(context);
      await context.clock.install({ time: server.clock.now() });
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(String(error.stack)));
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
