import { createNotFoundError } from '@dental-shifts/domain/errors';
import { sql, type RawBuilder } from 'kysely';
import type { Database, Row } from '../core/database';
import { isBlockedPair } from '../views/provider-conditions';
import type { Viewer } from './actor';
import { getParty } from './party';

/** SQL on `conversations`. A blocked pair keeps only the conversation of a booking that has not finished. */
export function isConversationVisible(viewer: Viewer): RawBuilder<boolean> {
  const party = getParty(viewer);
  // The viewer's id and the scalar subquery keep the planner from hashing every block and booking in the database.
  const isBlocked =
    party.side === 'office'
      ? isBlockedPair(sql.ref('conversations.providerId'), party.id)
      : isBlockedPair(party.id, sql.ref('conversations.officeId'));
  return sql`(${sql.ref(`conversations.${party.column}`)} = ${party.id} AND (NOT ${isBlocked} OR (
    SELECT count(*) > 0 FROM bookings AS held
    WHERE held.shift_id = conversations.shift_id AND held.provider_id = conversations.provider_id
      AND held.status IN ('confirmed', 'disputed')
  )))`;
}

export function loadOwnConversation(
  db: Database,
  viewer: Viewer,
  conversationId: string,
): Promise<Row<'conversations'>> {
  return db
    .selectFrom('conversations')
    .selectAll()
    .where('id', '=', conversationId)
    .where(isConversationVisible(viewer))
    .executeTakeFirstOrThrow(() => createNotFoundError('conversation'));
}
