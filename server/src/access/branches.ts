import { createNotFoundError } from '@dental-shifts/domain/errors';
import type { Database, Row } from '../core/database';
import type { OfficeActor } from './actor';

export function loadOwnBranch(db: Database, actor: OfficeActor, branchId: string): Promise<Row<'branches'>> {
  return db
    .selectFrom('branches')
    .selectAll()
    .where('id', '=', branchId)
    .where('officeId', '=', actor.officeId)
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow(() => createNotFoundError('branch'));
}

/** Oldest first, without the deleted ones. */
export function listBranches(db: Database, officeId: string): Promise<Row<'branches'>[]> {
  return db
    .selectFrom('branches')
    .selectAll()
    .where('officeId', '=', officeId)
    .where('deletedAt', 'is', null)
    .orderBy('createdAt')
    .orderBy('name')
    .execute();
}
