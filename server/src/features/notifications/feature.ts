import type { Feature } from '../../core/feature';
import { countUnread } from './count-unread';
import { emailNotifications } from './email-notifications';
import { listNotifications } from './list-notifications';
import { markNotificationsRead } from './mark-read';
import { checkPushReceipts, pushNotifications } from './push-notifications';
import { sendMail } from './queue-mail';
import { sendText } from './queue-text';
import { registerPushToken } from './register-push-token';

export const notificationsFeature: Feature = {
  routes: [listNotifications, countUnread, markNotificationsRead, registerPushToken],
  jobs: [emailNotifications, pushNotifications, sendMail, sendText],
  sweeps: [checkPushReceipts],
};
