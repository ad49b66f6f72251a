import type { Feature } from './core/feature';
import { applicationsFeature } from './features/applications/feature';
import { authFeature } from './features/auth/feature';
import { hiringFeature } from './features/hiring/feature';
import { licensesFeature } from './features/licenses/feature';
import { marketplaceFeature } from './features/marketplace/feature';
import { notificationsFeature } from './features/notifications/feature';
import { officesFeature } from './features/offices/feature';
import { providersFeature } from './features/providers/feature';
import { settingsFeature } from './features/settings/feature';
import { shiftsFeature } from './features/shifts/feature';
import { uploadsFeature } from './features/uploads/feature';

export const features: Feature[] = [
  applicationsFeature,
  authFeature,
  hiringFeature,
  licensesFeature,
  marketplaceFeature,
  notificationsFeature,
  officesFeature,
  providersFeature,
  settingsFeature,
  shiftsFeature,
  uploadsFeature,
];
