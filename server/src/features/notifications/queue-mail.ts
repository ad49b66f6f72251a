import type { Transaction } from '../../core/context';
import { defineJob, enqueueJob } from '../../core/jobs';
import { decryptText, encryptText } from '../../core/secrets';
import type { Mail } from '../../services/mailer';

export const sendMail = defineJob<{ encryptedMail: string }>(
  'send-mail',
  async ({ config, services, log }, { encryptedMail }) => {
    const outcome = await services.mailer.sendMail(JSON.parse(decryptText(config, encryptedMail)) as Mail);
    if (outcome === 'rejected') log.warn('the SMTP server rejected a mail permanently');
  },
);

/** Sends `mail` after the transaction commits. It waits encrypted, because it can hold a code or an invite link. */
export async function queueMail(tx: Transaction, mail: Mail): Promise<void> {
  await enqueueJob(tx, sendMail, { encryptedMail: encryptText(tx.config, JSON.stringify(mail)) });
}

/** Tells staff of new work. */
export async function queueStaffMail(tx: Transaction, mail: Omit<Mail, 'to'>): Promise<void> {
  await queueMail(tx, { ...mail, to: tx.config.SUPPORT_EMAIL ?? tx.config.MAIL_FROM });
}
