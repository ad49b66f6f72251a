import { CODE_LIFETIME_MINUTES } from '@dental-shifts/domain/auth/credentials';
import { getAppUrl } from '../../config';
import type { Transaction } from '../../core/context';
import type { Row } from '../../core/database';
import { queueMail } from '../notifications/queue-mail';
import { queueText } from '../notifications/queue-text';

const ACTIONS: Record<Row<'challenges'>['purpose'], string> = {
  signUp: 'finish signing up',
  passwordReset: 'reset your password',
  phone: 'verify your mobile number',
};

export async function queueCode(
  tx: Transaction,
  { purpose, email, phone }: Row<'challenges'>,
  code: string,
): Promise<void> {
  const subject = `${code} is your Dental Shifts code`;
  const text = `${subject}. Enter it within ${CODE_LIFETIME_MINUTES} minutes to ${ACTIONS[purpose]}.`;
  if (phone) await queueText(tx, { to: phone, body: text });
  else
    await queueMail(tx, {
      to: email,
      subject,
      text: `${text}\n\nIf you didn't ask for it, you can ignore this email.\n`,
    });
}

/** Only the owner of the address learns whether it has an account. */
export async function queueDecoyNotice(tx: Transaction, { purpose, email }: Row<'challenges'>): Promise<void> {
  const appUrl = getAppUrl(tx.config);
  const notice =
    purpose === 'signUp'
      ? {
          subject: 'You already have a Dental Shifts account',
          text: `Someone tried to sign up with this address, which already has an account.\n\nSign in: ${appUrl}/sign-in\nForgot your password? ${appUrl}/reset-password\n`,
        }
      : {
          subject: 'No Dental Shifts account uses this address',
          text: `Someone asked to reset a password for this address, but it has no account. You may have signed up with another one.\n\nCreate an account: ${appUrl}\n`,
        };
  await queueMail(tx, { to: email, ...notice });
}
