import { ApiError } from '@dental-shifts/domain/errors';
import type { NotificationType } from '@dental-shifts/domain/notifications/notification-type';
import type { RawBuilder } from 'kysely';
import type { RowPattern } from '../checker/check-writes';
import type { WorkloadContext } from './context';

/** Something that a user does. Its target is read without locks, so concurrent operations race for it. */
export interface Operation<Target = unknown> {
  /** How often the operation is chosen, relative to the others. */
  weight: number;
  selectTargets: (now: Date) => RawBuilder<Target>;
  /** `target` is one of `targets`, from which a batch command takes more. Throws `ApiError` when it is refused. */
  run(context: WorkloadContext, target: Target, targets: Target[]): Promise<unknown>;
}

export function defineOperation<Target>(
  weight: number,
  selectTargets: Operation<Target>['selectTargets'],
  run: Operation<Target>['run'],
): Operation<Target> {
  return { weight, selectTargets, run };
}

export async function listTargets({ db, clock }: WorkloadContext, operation: Operation) {
  const { rows } = await operation.selectTargets(clock.now()).execute(db);
  return rows;
}

/** A refusal is the normal result of losing a race. */
export async function awaitOutcome(runningOperation: Promise<unknown>) {
  try {
    await runningOperation;
    return 'acknowledged';
  } catch (error) {
    if (error instanceof ApiError) return 'refused';
    throw error;
  }
}

export async function runOnEveryTarget(context: WorkloadContext, operation: Operation) {
  const targets = await listTargets(context, operation);
  await Promise.all(targets.map((target) => awaitOutcome(operation.run(context, target, targets))));
}

export function expectRow(table: RowPattern['table'], fields: RowPattern['fields']): RowPattern {
  return { table, fields };
}

export function expectBellItem(userId: string, type: NotificationType) {
  return expectRow('notifications', { user_id: userId, type });
}
