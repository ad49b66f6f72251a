import { accountsApi } from '@dental-shifts/domain/accounts/api';
import { paginateQuery, toPage } from '../../core/paging';
import { defineRoute } from '../../core/route';

export const listStaffActions = defineRoute(accountsApi.listStaffActions, async ({ db }, { cursor }) => {
  const query = db
    .selectFrom('staffActions')
    .innerJoin('users', 'users.id', 'staffUserId')
    .selectAll('staffActions')
    .select('email as staffEmail');
  const rows = await paginateQuery(query, {
    columns: ['staffActions.createdAt', 'staffActions.id'],
    direction: 'desc',
    cursor,
  }).execute();
  return toPage(
    rows,
    (row) => [row.createdAt, row.id],
    (row) => ({ ...row, createdAt: row.createdAt.toISOString() }),
  );
});
