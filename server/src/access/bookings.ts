import { createNotFoundError } from '@dental-shifts/domain/errors';
import type { Transaction } from '../core/context';
import type { Database, Row } from '../core/database';
import type { Actor } from './actor';
import { getParty } from './party';
import { lockProvider } from './providers';
import { lockShift } from './shifts';

/** A booking with its provider and shift, each read under the locks that guard the booking. */
export interface LockedBooking {
  provider: Row<'providers'>;
  shift: Row<'shifts'>;
  booking: Row<'bookings'>;
}

/** Checks no entitlement. */
export function loadBooking(db: Database, bookingId: string): Promise<Row<'bookings'>> {
  return db
    .selectFrom('bookings')
    .selectAll()
    .where('id', '=', bookingId)
    .executeTakeFirstOrThrow(() => createNotFoundError('booking'));
}

export function findLiveBooking(db: Database, shiftId: string): Promise<Row<'bookings'> | undefined> {
  return db
    .selectFrom('bookings')
    .selectAll()
    .where('shiftId', '=', shiftId)
    .where('status', '<>', 'cancelled')
    .executeTakeFirst();
}

export async function loadOwnBooking(db: Database, actor: Actor, bookingId: string): Promise<Row<'bookings'>> {
  const party = getParty(actor);
  const booking = await loadBooking(db, bookingId);
  if (booking[party.column] !== party.id) throw createNotFoundError('booking');
  return booking;
}

/** Takes a booking that was read without locks, locks in order, and reads it again. */
export async function lockBooking(
  tx: Transaction,
  { id, providerId, shiftId }: Row<'bookings'>,
): Promise<LockedBooking> {
  return {
    provider: await lockProvider(tx, providerId),
    shift: await lockShift(tx, shiftId),
    booking: await loadBooking(tx.db, id),
  };
}

export async function lockOwnBooking(tx: Transaction, actor: Actor, bookingId: string): Promise<LockedBooking> {
  return lockBooking(tx, await loadOwnBooking(tx.db, actor, bookingId));
}
