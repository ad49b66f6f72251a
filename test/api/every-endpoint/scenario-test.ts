import type { Endpoint } from '@dental-shifts/domain/endpoint';
import { createApiClient } from '@dental-shifts/server/api-client';
import { test as baseTest, vi } from 'vitest';
import { createSampleImage } from '../../../dev/fixtures/accounts';
import { startTestServer, type TestServer } from '../../support/test-server';
import { createDatabaseSnapshot } from './database-snapshot';
import { createScenario, type Caller, type Scenario } from './scenario';

export interface RecordedResponse {
  status: number;
  text: string;
}

interface Fixtures {
  server: TestServer;
  scenario: Scenario & { undoWrites: () => Promise<void> };
  /** Sends one request, and undoes its writes. */
  sendRequest: (caller: Caller, endpoint: Endpoint, input: Record<string, unknown>) => Promise<RecordedResponse>;
}

async function createRestorableScenario(server: TestServer) {
  const scenario = await createScenario(server);
  const restoreSnapshot = await createDatabaseSnapshot(server.context.pool);
  // SMTP takes over 100 ms per mail, and each restore has to wait for the queued jobs.
  vi.spyOn(server.context.services.mailer, 'sendMail').mockResolvedValue('sent');
  // The snapshot restores an upload's row, so its file must remain.
  vi.spyOn(server.context.services.fileStore, 'deleteFile').mockResolvedValue();
  return {
    ...scenario,
    async undoWrites() {
      await server.drainJobs();
      await restoreSnapshot();
    },
  };
}

/** The tests of a file share one server and one scenario. */
export const test = baseTest.extend<Fixtures>({
  server: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'file' },
  ],
  scenario: [async ({ server }, provide) => provide(await createRestorableScenario(server)), { scope: 'file' }],
  sendRequest: ({ server, scenario }, provide) =>
    provide(async (caller, endpoint, input) => {
      const content = endpoint.isUpload && (await createSampleImage());
      const response = await createApiClient(server.url, scenario.tokens[caller]).send(endpoint, input, { content });
      const text = await response.text();
      if (response.ok && endpoint.method !== 'GET') await scenario.undoWrites();
      return { status: response.status, text };
    }),
});
