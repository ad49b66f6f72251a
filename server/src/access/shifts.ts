import { createNotFoundError } from '@dental-shifts/domain/errors';
import type { Transaction } from '../core/context';
import type { Database, Row } from '../core/database';
import type { OfficeActor } from './actor';
import { lockShifts } from './locks';

/** Checks no entitlement: the caller decides what its user may learn of the shift. */
export function loadShift(db: Database, shiftId: string): Promise<Row<'shifts'>> {
  return db
    .selectFrom('shifts')
    .selectAll()
    .where('id', '=', shiftId)
    .executeTakeFirstOrThrow(() => createNotFoundError('shift'));
}

export async function lockShift(tx: Transaction, shiftId: string): Promise<Row<'shifts'>> {
  const [shift] = await lockShifts(tx, [shiftId]);
  if (!shift) throw createNotFoundError('shift');
  return shift;
}

export async function loadOwnShift(db: Database, actor: OfficeActor, shiftId: string): Promise<Row<'shifts'>> {
  const shift = await loadShift(db, shiftId);
  if (shift.officeId !== actor.officeId) throw createNotFoundError('shift');
  return shift;
}

export async function lockOwnShift(tx: Transaction, actor: OfficeActor, shiftId: string): Promise<Row<'shifts'>> {
  const shift = await lockShift(tx, shiftId);
  if (shift.officeId !== actor.officeId) throw createNotFoundError('shift');
  return shift;
}
