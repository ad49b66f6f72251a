import { expect, test } from 'vitest';
import { runSimulation } from './simulate';

test('a short simulation with every fault violates no invariant', { timeout: 240_000 }, async () => {
  const { violations, outcomeCounts, databaseName, logPath } = await runSimulation({ seed: 1, operationCount: 400 });

  expect(violations, `databaseName=${databaseName} logPath=${logPath}`).toEqual([]);
  expect(outcomeCounts.confirmApplicant!.acknowledged).toBeGreaterThan(0);
});
