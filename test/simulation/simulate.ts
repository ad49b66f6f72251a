import { inspect } from 'node:util';
import { checkCalendars } from './checker/check-calendars';
import { checkHistory } from './checker/check-history';
import { checkState } from './checker/check-state';
import { checkWrites } from './checker/check-writes';
import { incrementCount, type Counts } from './counts';
import { startEnvironment, type Environment } from './environment';
import { listDueFaults } from './faults';
import { createNetwork } from './network';
import { createRandom } from './random';
import { recoverFromFaults } from './recover';
import { createWorkloadContext } from './workload/context';
import { createOutcomeCounts, populateMarket, runRandomOperation } from './workload/workload';

const CONCURRENT_CLIENT_COUNT = 16;
/** The state is also checked while the faults last, because a later operation can undo a violation. */
const STATE_CHECK_INTERVAL = 250;

interface SimulationOptions {
  /** Seeds every choice. The interleaving of real processes still differs from run to run. */
  seed: number;
  operationCount: number;
}

interface Report {
  outcomeCounts: Record<string, Counts>;
  faultCounts: Counts;
  violations: string[];
}

async function runPhases(environment: Environment, { seed, operationCount }: SimulationOptions, report: Report) {
  const { outcomeCounts, faultCounts, violations } = report;
  const random = createRandom(seed);
  const network = createNetwork(environment.cluster, random, faultCounts);
  const context = createWorkloadContext(environment, network, random);
  let nextIndex = 0;

  async function runClient() {
    while (nextIndex < operationCount && violations.length === 0) {
      const operationIndex = nextIndex++;
      for (const [faultName, fault] of listDueFaults(environment, operationIndex)) {
        incrementCount(faultCounts, faultName);
        await fault.inject(environment, random);
      }
      const { name, outcome } = await runRandomOperation(context);
      incrementCount(outcomeCounts[name]!, outcome);
      if (operationIndex % STATE_CHECK_INTERVAL === 0) violations.push(...(await checkState(environment.pool)));
    }
  }

  await populateMarket(context);
  await Promise.all(
    Array.from({ length: CONCURRENT_CLIENT_COUNT }, () =>
      runClient().catch((error) => violations.push(inspect(error))),
    ),
  );
  if (violations.length === 0) {
    await recoverFromFaults(environment, context);
    violations.push(
      ...(await checkHistory(environment.pool)),
      ...(await checkWrites(environment.pool, context.expectedRows)),
      ...(await checkCalendars(environment.db, environment.standIns.googleCalendar)),
      ...(await checkState(environment.pool)),
    );
  }
  violations.push(...network.internalErrors.map((request) => `no request gets a 500: ${request}`));
}

/** After a violation, the database and the servers' log are kept for inspection. */
export async function runSimulation(options: SimulationOptions) {
  const report: Report = { outcomeCounts: createOutcomeCounts(), faultCounts: {}, violations: [] };
  const environment = await startEnvironment();
  await runPhases(environment, options, report).catch((error) => report.violations.push(inspect(error)));
  await environment.stop();
  if (report.violations.length === 0) await environment.deleteData();
  return {
    ...report,
    violations: [...new Set(report.violations)],
    databaseName: environment.databaseName,
    logPath: environment.logPath,
  };
}
