import { bookingsApi, type ReliabilityChange } from '@dental-shifts/domain/bookings/api';
import type { Page } from '@dental-shifts/domain/paging';
import type { Database } from '../../core/database';
import { loadPage } from '../../core/paging';
import { defineRoute } from '../../core/route';

function loadChangePage(
  db: Database,
  providerId: string,
  cursor: string | undefined,
): Promise<Page<ReliabilityChange>> {
  const query = db
    .selectFrom('reliabilityChanges as changes')
    .innerJoin('bookings', 'bookings.id', 'changes.bookingId')
    .innerJoin('shifts', 'shifts.id', 'bookings.shiftId')
    .innerJoin('offices', 'offices.id', 'bookings.officeId')
    .selectAll('changes')
    .select(['localDate', 'offices.name as officeName'])
    .where('changes.providerId', '=', providerId);
  return loadPage(query, { columns: ['changes.createdAt', 'changes.id'], direction: 'desc', cursor }, (row) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
  }));
}

export const listReliabilityChanges = defineRoute(bookingsApi.listReliabilityChanges, ({ db, actor }, { cursor }) =>
  loadChangePage(db, actor.userId, cursor),
);

export const listProviderReliabilityChanges = defineRoute(
  bookingsApi.listProviderReliabilityChanges,
  ({ db }, { providerId, cursor }) => loadChangePage(db, providerId, cursor),
);
