import { applyToShift, getConversationId, postShift } from '../../dev/fixtures/shifts';
import type { Account, OfficeAccount } from '../../dev/fixtures/accounts';
import { NEXT_MONDAY } from './test-server';

/** Posts a shift and applies to it, which opens the conversation. */
export async function openConversation(office: OfficeAccount, provider: Account) {
  const shiftId = await postShift(office, NEXT_MONDAY);
  await applyToShift(provider, shiftId);
  return { shiftId, conversationId: await getConversationId(provider, shiftId) };
}
