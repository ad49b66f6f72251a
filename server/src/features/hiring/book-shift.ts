import type { Offer } from '@dental-shifts/domain/shifts/terms';
import type { Transaction } from '../../core/context';
import type { Row } from '../../core/database';
import { describeShift } from '../../views/describe-shift';
import { acceptApplication } from '../applications/accept-application';
import { createBooking } from '../bookings/create-booking';
import { requestCalendarSync } from '../calendar/request-sync';
import { notifyOffice, notifyUser } from '../notifications/notify';
import { fillShift } from '../shifts/transitions';

/** The rows that a booking involves, each read under its lock. */
export interface LockedParties {
  office: Row<'offices'>;
  provider: Row<'providers'>;
  shift: Row<'shifts'>;
}

/** The one booking transaction, behind Confirm, Accept counter and instant booking. Returns the booking's id. */
export async function bookShift(
  tx: Transaction,
  { office, provider, shift }: LockedParties,
  offer: Offer,
  actorUserId: string,
): Promise<string> {
  await fillShift(tx, shift);
  const booking = await createBooking(tx, shift, provider, offer);
  await acceptApplication(tx, shift, provider, booking);
  await requestCalendarSync(tx, booking);

  const confirmation = { type: 'bookingConfirmed', body: describeShift(shift, booking), shift, actorUserId } as const;
  await notifyUser(tx, provider.id, { ...confirmation, title: `You're confirmed at ${office.name}` });
  await notifyOffice(tx, office.id, {
    ...confirmation,
    title: `${provider.fullName} is booked`,
    namedUserId: provider.id,
  });
  return booking.id;
}
