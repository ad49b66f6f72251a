import type { TestServer } from '../../support/test-server';
import type * as NodeExports from './node-exports';

declare const nodeExports: typeof NodeExports;

/** The app's `EXPO_PUBLIC_API_URL`. The network mock routes it to the test server, and refuses every other origin. */
export const APP_ORIGIN = 'https://dental-shifts.test';

export const backend = nodeExports;

/** One server for each test file. */
export let server: TestServer;

export async function startServer() {
  server = await backend.startTestServer({ APP_URL: APP_ORIGIN });
}
