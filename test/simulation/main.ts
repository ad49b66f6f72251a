import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { runSimulation } from './simulate';

const argumentsSchema = z.object({
  seed: z.coerce.number().pipe(z.int32()).default(randomInt(1_000_000)),
  operations: z.coerce.number().int().positive().default(5000),
});

const { values } = parseArgs({ options: { seed: { type: 'string' }, operations: { type: 'string' } } });
const parsed = argumentsSchema.safeParse(values);
if (!parsed.success) {
  console.error(`${z.prettifyError(parsed.error)}\nUsage: npm run simulate -- --seed N --operations N`);
  process.exit(2);
}

const { seed, operations: operationCount } = parsed.data;
console.log(`Simulating ${operationCount} operations with seed ${seed}`);
const { outcomeCounts, faultCounts, violations, databaseName, logPath } = await runSimulation({ seed, operationCount });
console.table(outcomeCounts);
console.table(faultCounts);

for (const violation of violations) console.error(`Violated: ${violation}`);
console.log(`seed=${seed} violations=${violations.length} seconds=${Math.round(process.uptime())}`);
if (violations.length > 0) {
  console.error(`Kept for inspection: the database ${databaseName} and ${logPath}`);
  process.exitCode = 1;
}
