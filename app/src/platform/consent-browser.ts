import { APP_SCHEME, CALENDAR_RETURN_PATH } from '@dental-shifts/domain/calendar/api';
import { parse } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import type { ConsentBrowser } from './types';

export const consentBrowser: ConsentBrowser = {
  returnTo: 'phone',
  /** Uses the system browser, because Google refuses to show its consent page in a web view. */
  async openConsentPage(consentUrl) {
    const result = await openAuthSessionAsync(consentUrl, `${APP_SCHEME}://${CALENDAR_RETURN_PATH}`);
    return result.type === 'success' ? (parse(result.url).queryParams ?? {}) : null;
  },
};
