import { settingsApi } from '@dental-shifts/domain/settings/api';
import type { Feature } from '../../core/feature';
import { defineRoute } from '../../core/route';

export const settingsFeature: Feature = {
  routes: [
    defineRoute(settingsApi.getPublicSettings, ({ config, services }) => ({
      termsUrl: config.TERMS_URL ?? null,
      privacyUrl: config.PRIVACY_URL ?? null,
      isSmsAvailable: services.sms !== null,
    })),
  ],
};
