import { ApiError } from '@dental-shifts/domain/errors';
import type { Transaction } from '../core/context';
import type { Row } from '../core/database';
import { lockOfficeShared } from './locks';

/** Takes the shared lock. A request that was authorized just before the office closed is refused here. */
export async function lockOpenOffice(tx: Transaction, officeId: string): Promise<Row<'offices'>> {
  const office = await lockOfficeShared(tx, officeId);
  if (office.closedAt) throw new ApiError('conflict', 'This office is no longer taking bookings.');
  return office;
}
