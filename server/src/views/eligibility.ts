import {
  findIneligibility,
  type Ineligibility,
  type ShiftRequirements,
} from '@dental-shifts/domain/licenses/eligibility';
import type { Database, Row } from '../core/database';
import { selectReachableProviders } from './provider-conditions';

/** Null means that the provider may work the shift. */
export async function checkEligibility(
  db: Database,
  provider: Pick<Row<'providers'>, 'id' | 'role'>,
  shift: ShiftRequirements,
): Promise<Ineligibility | null> {
  const licenses = await db
    .selectFrom('licenses')
    .select(['role', 'state', 'status', 'expiresOn'])
    .where('providerId', '=', provider.id)
    .orderBy('submittedAt', 'desc')
    .execute();
  return findIneligibility({ role: provider.role, licenses }, shift);
}

export async function isProviderReachable(db: Database, providerId: string, officeId: string): Promise<boolean> {
  const provider = await selectReachableProviders(db, officeId)
    .select('providers.id')
    .where('providers.id', '=', providerId)
    .executeTakeFirst();
  return provider !== undefined;
}
