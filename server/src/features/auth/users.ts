import type { UserKind } from '@dental-shifts/domain/auth/api';
import { ApiError } from '@dental-shifts/domain/errors';
import { sql, type NotNull } from 'kysely';
import type { Transaction } from '../../core/context';
import type { Database, Row } from '../../core/database';
import { publishEvent } from '../../core/events';
import { deleteChallenges } from './challenges';
import { endAllSessions } from './sessions';

interface NewUser {
  kind: UserKind;
  email: string;
  passwordHash: string;
  officeId?: string;
}

/** SQL on `users`: a provider's name, or the practice of an office's member. Null before sign-up reaches that step. */
export const DISPLAY_NAME = sql<string | null>`coalesce(
  (SELECT full_name FROM providers WHERE providers.id = users.id),
  (SELECT name FROM offices WHERE offices.id = users.office_id)
)`;

export function findUserByEmail(db: Database, email: string): Promise<Row<'users'> | undefined> {
  return db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

/** Call only once the caller has proved control of the address, because the error reveals that it has an account. */
export async function createUser(tx: Transaction, user: NewUser): Promise<string> {
  const created = await tx.db
    .insertInto('users')
    .values({ ...user, createdAt: tx.now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError('conflict', 'This email already has an account. Sign in instead.'));
  return created.id;
}

export async function assignUserToOffice(tx: Transaction, userId: string, officeId: string): Promise<void> {
  await tx.db.updateTable('users').set({ officeId }).where('id', '=', userId).execute();
  await publishEvent(tx, { type: 'accessChanged', userId });
}

export async function setUserSuspended(
  tx: Transaction,
  userId: string,
  isSuspended: boolean,
): Promise<Row<'users'> & { email: string }> {
  await publishEvent(tx, { type: 'accessChanged', userId });
  return tx.db
    .updateTable('users')
    .set({ suspendedAt: isSuspended ? tx.now : null })
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .where('suspendedAt', isSuspended ? 'is' : 'is not', null)
    .returningAll()
    .$narrowType<{ email: NotNull }>()
    .executeTakeFirstOrThrow(
      () => new ApiError('notFound', `This user is ${isSuspended ? 'already' : 'not'} suspended, or does not exist.`),
    );
}

export async function anonymizeUser(tx: Transaction, userId: string, email: string): Promise<void> {
  await deleteChallenges(tx, email);
  await tx.db
    .updateTable('users')
    .set({ email: null, passwordHash: null, phone: null, officeId: null, deletedAt: tx.now })
    .where('id', '=', userId)
    .execute();
  await endAllSessions(tx, userId);
}
