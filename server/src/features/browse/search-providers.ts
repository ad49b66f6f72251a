import { browseApi } from '@dental-shifts/domain/browse/api';
import { PAGE_SIZE } from '@dental-shifts/domain/paging';
import { sql } from 'kysely';
import { loadOwnBranch } from '../../access/branches';
import { decodeCursor, toPage } from '../../core/paging';
import { defineRoute } from '../../core/route';
import { buildMilesFrom, isWithinMiles } from '../../geo/grid';
import {
  HAS_VERIFIED_LICENSE,
  PROVIDER_ID,
  isFavorite,
  selectReachableProviders,
} from '../../views/provider-conditions';
import { loadProviderSummaries } from '../../views/provider-summary';

export const searchProviders = defineRoute(
  browseApi.searchProviders,
  async ({ db, actor }, { branchId, role, maxMiles, list, cursor }) => {
    const branch = await loadOwnBranch(db, actor, branchId);
    const wholeMiles = sql<number>`round(${buildMilesFrom('provider_profiles.zip_', branch)})`;

    let query = selectReachableProviders(db, actor.officeId)
      .select(['providers.id', wholeMiles.as('miles')])
      .where(HAS_VERIFIED_LICENSE)
      .where(isWithinMiles('provider_profiles.zip_', branch, maxMiles));
    if (role) query = query.where('role', '=', role);
    if (list === 'favorites') query = query.where(isFavorite(PROVIDER_ID, actor.officeId));
    if (cursor !== undefined)
      query = query.where(sql<boolean>`(${wholeMiles}, providers.id) > (${sql.join(decodeCursor(cursor))})`);
    const rows = await query
      .orderBy('miles')
      .orderBy('providers.id')
      .limit(PAGE_SIZE + 1)
      .execute();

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
