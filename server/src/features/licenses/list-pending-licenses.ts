import { licensesApi } from '@dental-shifts/domain/licenses/api';
import { paginateQuery, toPage } from '../../core/paging';
import { defineRoute } from '../../core/route';

export const listPendingLicenses = defineRoute(licensesApi.listPendingLicenses, async ({ db }, { cursor }) => {
  const query = db.selectFrom('licenses').selectAll().where('status', '=', 'pending');
  const rows = await paginateQuery(query, { columns: ['submittedAt', 'id'], direction: 'asc', cursor }).execute();
  return toPage(
    rows,
    (row) => [row.submittedAt, row.id],
    (row) => ({ ...row, submittedAt: row.submittedAt.toISOString() }),
  );
});
