import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { loadConfig, type Settings } from '@dental-shifts/server/config';
import { connectDatabase } from '@dental-shifts/server/core/database';
import { createServices } from '@dental-shifts/server/services/services';
import { fastify } from 'fastify';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../../dev/databases';
import { createAccountFactory } from '../../dev/fixtures/accounts';
import { createManualClock } from '../../dev/stand-ins/manual-clock';
import { startStandIns } from '../../dev/stand-ins/start-stand-ins';
import { installJournal } from './checker/journal';
import { startCluster } from './cluster';

/** Marks the servers' database connections, so that a fault can cut them and spare the simulation's own. */
export const SERVER_APPLICATION_NAME = 'simulated-server';

const CHECKER_TIMEOUT_MS = 300_000;
/** Two weeks before daylight saving time begins, so that a long run crosses the change. */
const START_TIME = '2027-03-01T06:00:00-06:00';

export type Environment = Awaited<ReturnType<typeof startEnvironment>>;

/** A new database, the stand-ins and two servers. */
export async function startEnvironment() {
  const databaseName = `dental_shifts_simulation_${randomUUID().slice(0, 8)}`;
  await createDatabase(databaseName);
  const outputDirectory = await mkdtemp(join(tmpdir(), 'dental-shifts-simulation-'));
  const logPath = join(outputDirectory, 'servers.log');
  const standIns = await startStandIns();
  const clock = createManualClock(START_TIME);

  const settings: Settings & { PGAPPNAME: string } = {
    ...standIns.settings,
    DATABASE_URL: getDatabaseUrl(databaseName),
    DATABASE_POOL_SIZE: '8',
    PGAPPNAME: SERVER_APPLICATION_NAME,
    HOST: '127.0.0.1',
    PORT: '0',
    PUBLIC_URL: 'http://127.0.0.1',
    SECRET_KEY: randomUUID(),
    UPLOAD_DIR: join(outputDirectory, 'uploads'),
    LOG_LEVEL: 'error',
    BCRYPT_COST: '4',
    RATE_LIMIT_MULTIPLIER: '1000',
    JOB_POLL_INTERVAL_MS: '200',
    // February 31: sweeps run only when the clock moves.
    SWEEP_CRON: '0 0 31 2 *',
  };
  const cluster = await startCluster(settings, clock, logPath);

  const config = loadConfig({ ...settings, DATABASE_TIMEOUT_MS: String(CHECKER_TIMEOUT_MS) });
  const { log } = fastify();
  const context = { config, log, services: createServices(config, clock), ...connectDatabase(config, console.error) };
  await installJournal(context.pool);
  const { staff, createAccount } = await createAccountFactory({ url: cluster.listUrls()[0]!, context });

  return {
    databaseName,
    logPath,
    db: context.db,
    pool: context.pool,
    standIns,
    clock,
    cluster,
    staff,
    createAccount,
    async stop() {
      await cluster.stop();
      await Promise.all([standIns.stop(), context.pool.end()]);
    },
    async deleteData() {
      await dropDatabase(databaseName);
      await rm(outputDirectory, { recursive: true });
    },
  };
}
