import type { OutputOf } from '@dental-shifts/domain/endpoint';
import { settingsApi } from '@dental-shifts/domain/settings/api';
import { useApiQuery } from './queries';

/** The operator's settings. Empty until they have loaded. */
export function usePublicSettings(): Partial<OutputOf<typeof settingsApi.getPublicSettings>> {
  return useApiQuery(settingsApi.getPublicSettings, {}, { changesRarely: true }).data ?? {};
}
