import { formatCount } from '@dental-shifts/domain/plural';
import { getAppUrl } from '../../config';
import { defineJob } from '../../core/jobs';
import { queueMail } from './queue-mail';

export const emailNotifications = defineJob<{ batchKey: string }>('email-notifications', ({ transact }, { batchKey }) =>
  transact(async (tx) => {
    const notifications = await tx.db
      .updateTable('notifications')
      .from('users')
      .set({ emailedAt: tx.now })
      .whereRef('users.id', '=', 'notifications.userId')
      .where('batchKey', '=', batchKey)
      .where('emailedAt', 'is', null)
      .returning(['email', 'title', 'body', 'shiftCount', 'shiftId'])
      .execute();

    for (const { email, title, body, shiftCount, shiftId } of notifications) {
      const laterDates = shiftCount > 1 ? `, and ${formatCount(shiftCount - 1, 'more date')}` : '';
      const link = getAppUrl(tx.config) + (shiftId ? `/shifts/${shiftId}` : '');
      if (email)
        await queueMail(tx, { to: email, subject: title, text: `${title}\n${body}${laterDates}\n\n${link}\n` });
    }
  }),
);
