import { getAppUrl } from '../../config';
import { defineJob } from '../../core/jobs';
import { formatNotificationBody } from './list-notifications';
import { selectLockedNotificationIds } from './lock-notifications';
import { queueMail } from './queue-mail';

export const emailNotifications = defineJob<{ batchKey: string }>('email-notifications', ({ transact }, { batchKey }) =>
  transact(async (tx) => {
    const unsentIds = selectLockedNotificationIds(tx.db)
      .where('batchKey', '=', batchKey)
      .where('emailedAt', 'is', null);
    const notifications = await tx.db
      .updateTable('notifications')
      .from('users')
      .set({ emailedAt: tx.now })
      .whereRef('users.id', '=', 'notifications.userId')
      .where('notifications.id', 'in', unsentIds)
      .returning(['email', 'title', 'body', 'shiftCount', 'shiftId'])
      .execute();

    for (const { email, title, body, shiftCount, shiftId } of notifications) {
      const details = formatNotificationBody({ body, shiftCount });
      const link = getAppUrl(tx.config) + (shiftId ? `/shifts/${shiftId}` : '');
      if (email) await queueMail(tx, { to: email, subject: title, text: `${title}\n${details}\n\n${link}\n` });
    }
  }),
);
