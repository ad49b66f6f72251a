import { accountsApi } from '@dental-shifts/domain/accounts/api';
import { loadPage } from '../../core/paging';
import { defineRoute } from '../../core/route';

export const listStaffActions = defineRoute(accountsApi.listStaffActions, ({ db }, { cursor }) => {
  const query = db
    .selectFrom('staffActions')
    .innerJoin('users', 'users.id', 'staffUserId')
    .selectAll('staffActions')
    .select('email as staffEmail');
  return loadPage(
    query,
    { columns: ['staffActions.createdAt', 'staffActions.id'], direction: 'desc', cursor },
    (row) => ({ ...row, createdAt: row.createdAt.toISOString() }),
  );
});
