import { browseApi } from '@dental-shifts/domain/browse/api';
import { createNotFoundError } from '@dental-shifts/domain/errors';
import { sql } from 'kysely';
import { loadOwnBranch } from '../../access/branches';
import type { Database } from '../../core/database';
import { defineRoute } from '../../core/route';
import { HAS_VERIFIED_LICENSE, selectReachableProviders } from '../../views/provider-conditions';
import { loadProviderSummaries } from '../../views/provider-summary';

/** An office sees verified providers, and those whom it has dealt with. */
export async function assertProviderVisible(db: Database, officeId: string, providerId: string): Promise<void> {
  const hasDealtWith = sql<boolean>`EXISTS (SELECT FROM conversations WHERE provider_id = providers.id AND office_id = ${officeId})`;
  await selectReachableProviders(db, officeId)
    .select('providers.id')
    .where('providers.id', '=', providerId)
    .where((eb) => eb.or([HAS_VERIFIED_LICENSE, hasDealtWith]))
    .executeTakeFirstOrThrow(() => createNotFoundError('professional'));
}

export const getProvider = defineRoute(browseApi.getProvider, async ({ db, actor }, { branchId, providerId }) => {
  const branch = await loadOwnBranch(db, actor, branchId);
  await assertProviderVisible(db, actor.officeId, providerId);
  const getSummary = await loadProviderSummaries(db, branch, [providerId]);
  return getSummary(providerId);
});
