import { createNotFoundError } from '@dental-shifts/domain/errors';
import type { Database } from '../core/database';

export function loadPartyNames(
  db: Database,
  { officeId, providerId }: { officeId: string; providerId: string },
): Promise<{ office: string; provider: string }> {
  return db
    .selectFrom(['offices', 'providers'])
    .select(['offices.name as office', 'providers.fullName as provider'])
    .where('offices.id', '=', officeId)
    .where('providers.id', '=', providerId)
    .executeTakeFirstOrThrow(() => createNotFoundError('account'));
}
