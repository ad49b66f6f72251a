import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createApiClient } from '@dental-shifts/server/api-client';
import { loadConfig, type Settings } from '@dental-shifts/server/config';
import { startServer } from '@dental-shifts/server/server';
import { createServices } from '@dental-shifts/server/services/services';
import { dropDatabase, getDatabaseUrl } from '../../dev/databases';
import { drainJobs } from '../../dev/drain-jobs';
import { createAccountFactory } from '../../dev/fixtures/accounts';
import { createManualClock } from '../../dev/stand-ins/manual-clock';
import { startStandIns } from '../../dev/stand-ins/start-stand-ins';
import { createTemporaryDatabase } from './temporary-database';

/** Monday, 6:00 AM in Austin. */
export const START_TIME = '2027-03-01T06:00:00-06:00';
export const TODAY = '2027-03-01';
export const TOMORROW = '2027-03-02';
export const NEXT_MONDAY = '2027-03-08';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server on its own database, with the real adapters pointed at loopback stand-ins and a manual clock. */
export async function startTestServer(overrides: Settings = {}) {
  const databaseName = await createTemporaryDatabase(process.env.TEST_TEMPLATE_DATABASE);
  const uploadDirectory = await mkdtemp(join(tmpdir(), 'dental-shifts-'));
  const standIns = await startStandIns();
  const clock = createManualClock(START_TIME);

  const settings: Settings = {
    ...standIns.settings,
    DATABASE_URL: getDatabaseUrl(databaseName),
    HOST: '127.0.0.1',
    PORT: '0',
    PUBLIC_URL: 'http://127.0.0.1',
    SECRET_KEY: 'test-only-secret-key-0123456789-0123456789',
    UPLOAD_DIR: uploadDirectory,
    LOG_LEVEL: 'error',
    BCRYPT_COST: '4',
    RATE_LIMIT_MULTIPLIER: '1000',
    JOB_POLL_INTERVAL_MS: '100',
    // February 31: sweeps run only when a test asks.
    SWEEP_CRON: '0 0 31 2 *',
    ...overrides,
  };
  const config = loadConfig(settings);
  const server = await startServer(config, createServices(config, clock));
  // The port is known only now. Reserving one beforehand would race with other test processes.
  config.PUBLIC_URL = server.url;

  return {
    ...(await createAccountFactory(server)),
    url: server.url,
    context: server.context,
    db: server.context.db,
    settings,
    uploadDirectory,
    standIns,
    clock,
    /** A client that is signed out. */
    anonymous: createApiClient(server.url),
    drainJobs: () => drainJobs(server.context.pool),
    async runSweeps() {
      await server.enqueueSweeps();
      await drainJobs(server.context.pool);
    },
    /** The mails to `email` so far, oldest first, including those that were still queued. */
    async readMails(email: string) {
      await drainJobs(server.context.pool);
      return standIns.smtp.mails.filter(({ to }) => to === email);
    },
    async stop() {
      await server.stop();
      await standIns.stop();
      await dropDatabase(databaseName);
      await rm(uploadDirectory, { recursive: true });
    },
  };
}

export async function readLatestCode(server: TestServer, email: string) {
  const mails = await server.readMails(email);
  const code = mails.flatMap(({ subject }) => /\b\d{6}\b/.exec(subject) ?? []).at(-1);
  if (!code) throw new Error(`no mail to email=${email} has a code`);
  return code;
}
