import type { Transaction } from '../../core/context';
import { defineJob, enqueueJob } from '../../core/jobs';
import { decryptText, encryptText } from '../../core/secrets';
import type { Mail } from '../../services/mailer';

interface StaffMail {
  subject: string;
  details: string;
  /** The staff command that shows the work. Staff paste it into a shell, so it must hold no text from a user. */
  command?: string;
}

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
export async function queueStaffMail(tx: Transaction, { subject, details, command }: StaffMail): Promise<void> {
  const text = command ? `${details}\n\nnpm run staff -- ${command}\n` : `${details}\n`;
  await queueMail(tx, { to: tx.config.SUPPORT_EMAIL ?? tx.config.MAIL_FROM, subject, text });
}
