import type { Transaction } from '../../core/context';
import { defineJob, enqueueJob } from '../../core/jobs';
import { decryptText, encryptText } from '../../core/secrets';
import type { TextMessage } from '../../services/sms';

export const sendText = defineJob<{ encryptedMessage: string }>(
  'send-text',
  async ({ config, services, log }, { encryptedMessage }) => {
    const outcome = await services.sms?.sendText(JSON.parse(decryptText(config, encryptedMessage)) as TextMessage);
    if (outcome !== 'sent') log.warn({ outcome }, 'an SMS was not confirmed as sent');
  },
);

/** Sends an SMS after the transaction commits. It waits encrypted, because it holds a code. */
export async function queueText(tx: Transaction, message: TextMessage): Promise<void> {
  await enqueueJob(tx, sendText, { encryptedMessage: encryptText(tx.config, JSON.stringify(message)) });
}
