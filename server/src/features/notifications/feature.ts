import type { Feature } from '../../core/feature';
import { emailNotifications } from './email-notifications';
import { sendMail } from './queue-mail';
import { sendText } from './queue-text';

export const notificationsFeature: Feature = {
  routes: [],
  jobs: [emailNotifications, sendMail, sendText],
};
