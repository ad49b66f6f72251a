import { officesApi } from '@dental-shifts/domain/offices/api';
import { lockOfficeExclusive } from '../../access/locks';
import { defineRoute } from '../../core/route';
import { lockUnfinishedShifts } from '../bookings/unfinished-shifts';
import { requestCalendarSync } from '../calendar/request-sync';

export const renameOffice = defineRoute(officesApi.renameOffice, ({ actor: { officeId }, transact }, { name }) =>
  transact(async (tx) => {
    const office = await lockOfficeExclusive(tx, officeId);
    if (office.name === name) return;
    await tx.db.updateTable('offices').set({ name }).where('id', '=', officeId).execute();

    // Calendar events name the practice.
    for (const { booking } of await lockUnfinishedShifts(tx, { 'shifts.officeId': officeId }))
      if (booking && booking.endsAt > tx.now) await requestCalendarSync(tx, booking);
  }),
);
