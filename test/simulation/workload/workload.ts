import { accountOperations } from './accounts';
import { bookingOperations } from './bookings';
import type { WorkloadContext } from './context';
import { hiringOperations } from './hiring';
import { onboardingOperations } from './onboarding';
import { awaitOutcome, listTargets, runOnEveryTarget, type Operation } from './operation';
import { shiftOperations } from './shifts';

const OPERATIONS: Record<string, Operation> = {
  ...onboardingOperations,
  ...shiftOperations,
  ...hiringOperations,
  ...bookingOperations,
  ...accountOperations,
};

const WEIGHTED_NAMES = Object.entries(OPERATIONS).flatMap(([name, { weight }]) => Array<string>(weight).fill(name));

export function createOutcomeCounts() {
  return Object.fromEntries(Object.keys(OPERATIONS).map((name) => [name, { acknowledged: 0, refused: 0 }]));
}

export async function populateMarket(context: WorkloadContext) {
  for (const operation of Object.values(onboardingOperations)) await runOnEveryTarget(context, operation);
}

/** Draws operations until one has a target, and runs that one. */
export async function runRandomOperation(context: WorkloadContext) {
  for (;;) {
    const name = context.random.pickItem(WEIGHTED_NAMES);
    const operation = OPERATIONS[name]!;
    const targets = await listTargets(context, operation);
    if (targets.length > 0)
      return { name, outcome: await awaitOutcome(operation.run(context, context.random.pickItem(targets), targets)) };
  }
}
