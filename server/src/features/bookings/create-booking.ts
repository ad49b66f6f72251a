import { ApiError } from '@dental-shifts/domain/errors';
import { applyOffer, type Offer } from '@dental-shifts/domain/shifts/terms';
import type { Transaction } from '../../core/context';
import type { Row } from '../../core/database';
import { isConstraintViolation } from '../../core/database-errors';
import { toInstants } from '../shifts/derived-columns';

/** Records the agreed terms. The database refuses a second live booking of the shift, and any overlap for the provider. */
export async function createBooking(
  tx: Transaction,
  shift: Row<'shifts'>,
  provider: Row<'providers'>,
  offer: Offer,
): Promise<Row<'bookings'>> {
  const { rateCents, arrivalTime, startTime, endTime } = applyOffer(shift, offer);
  const terms = { rateCents, arrivalTime, startTime, endTime };
  try {
    return await tx.db
      .insertInto('bookings')
      .values({
        ...terms,
        ...toInstants(shift, terms),
        shiftId: shift.id,
        officeId: shift.officeId,
        providerId: provider.id,
        confirmedAt: tx.now,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
  } catch (error) {
    throw isConstraintViolation(error, 'bookings_no_overlap') ? createProviderBusyError(provider) : error;
  }
}

export function createProviderBusyError(provider: Row<'providers'>): ApiError {
  return new ApiError('conflict', `${provider.fullName} is no longer free: they were just booked for those hours.`);
}
