import { browseApi } from '@dental-shifts/domain/browse/api';
import { PAGE_SIZE } from '@dental-shifts/domain/paging';
import { loadOwnBranch } from '../../access/branches';
import { decodeCursor, toPage } from '../../core/paging';
import { defineRoute } from '../../core/route';
import { HAS_VERIFIED_LICENSE, buildFavoriteIds, selectReachableProviders } from '../../views/provider-conditions';
import { loadProviderSummaries } from '../../views/provider-summary';
import { findNearestProviders } from './find-nearest-providers';

export const searchProviders = defineRoute(
  browseApi.searchProviders,
  async ({ db, actor }, { branchId, role, maxMiles, list, cursor }) => {
    const branch = await loadOwnBranch(db, actor, branchId);
    let candidates = selectReachableProviders(db, actor.officeId).where(HAS_VERIFIED_LICENSE);
    if (role) candidates = candidates.where('role', '=', role);
    const rows = await findNearestProviders(db, {
      candidates,
      center: branch,
      maxMiles,
      limit: PAGE_SIZE + 1,
      after: cursor === undefined ? undefined : decodeCursor(cursor),
      providerIds: list === 'favorites' ? buildFavoriteIds(actor.officeId) : undefined,
    });

    const getSummary = await loadProviderSummaries(
      db,
      branch,
      rows.map(({ id }) => id),
    );
    return toPage(
      rows,
      (row) => [row.miles, row.id],
      (row) => getSummary(row.id),
    );
  },
);
