import type { Party } from '../../access/party';
import type { Transaction } from '../../core/context';

export async function eraseSentMessages(tx: Transaction, userId: string): Promise<void> {
  await tx.db.deleteFrom('messages').where('senderId', '=', userId).execute();
}

/** The other side's messages go too, because they can name the party that is leaving. */
export async function eraseConversations(tx: Transaction, party: Party): Promise<void> {
  await tx.db.deleteFrom('conversations').where(party.column, '=', party.id).execute();
}
