import type { Feature } from './core/feature';
import { accountsFeature } from './features/accounts/feature';
import { applicationsFeature } from './features/applications/feature';
import { authFeature } from './features/auth/feature';
import { bookingsFeature } from './features/bookings/feature';
import { browseFeature } from './features/browse/feature';
import { calendarFeature } from './features/calendar/feature';
import { callsFeature } from './features/calls/feature';
import { checkInsFeature } from './features/check-ins/feature';
import { delegatesFeature } from './features/delegates/feature';
import { hiringFeature } from './features/hiring/feature';
import { licensesFeature } from './features/licenses/feature';
import { marketplaceFeature } from './features/marketplace/feature';
import { messagingFeature } from './features/messaging/feature';
import { moderationFeature } from './features/moderation/feature';
import { notificationsFeature } from './features/notifications/feature';
import { officesFeature } from './features/offices/feature';
import { pingsFeature } from './features/pings/feature';
import { providersFeature } from './features/providers/feature';
import { ratingsFeature } from './features/ratings/feature';
import { rewardsFeature } from './features/rewards/feature';
import { scheduleFeature } from './features/schedule/feature';
import { settingsFeature } from './features/settings/feature';
import { shiftsFeature } from './features/shifts/feature';
import { supportFeature } from './features/support/feature';
import { uploadsFeature } from './features/uploads/feature';

export const features: Feature[] = [
  accountsFeature,
  applicationsFeature,
  authFeature,
  bookingsFeature,
  browseFeature,
  calendarFeature,
  callsFeature,
  checkInsFeature,
  delegatesFeature,
  hiringFeature,
  licensesFeature,
  marketplaceFeature,
  messagingFeature,
  moderationFeature,
  notificationsFeature,
  officesFeature,
  pingsFeature,
  providersFeature,
  ratingsFeature,
  rewardsFeature,
  scheduleFeature,
  settingsFeature,
  shiftsFeature,
  supportFeature,
  uploadsFeature,
];
