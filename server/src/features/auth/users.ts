import type { UserKind } from '@dental-shifts/domain/auth/api';
import { ApiError } from '@dental-shifts/domain/errors';
import type { Transaction } from '../../core/context';
import type { Database, Row } from '../../core/database';
import { publishEvent } from '../../core/events';

interface NewUser {
  kind: UserKind;
  email: string;
  passwordHash: string;
  officeId?: string;
}

export function findUserByEmail(db: Database, email: string): Promise<Row<'users'> | undefined> {
  return db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

/** Call only once the caller has proved control of the address, because the error reveals that it has an account. */
export async function createUser(tx: Transaction, user: NewUser): Promise<string> {
  const created = await tx.db
    .insertInto('users')
    .values({ ...user, createdAt: tx.now })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError('conflict', 'This email already has an account. Sign in instead.'));
  return created.id;
}

export async function assignUserToOffice(tx: Transaction, userId: string, officeId: string): Promise<void> {
  await tx.db.updateTable('users').set({ officeId }).where('id', '=', userId).execute();
  await publishEvent(tx, { type: 'accessChanged', userId });
}
