import { APP_SCHEME, CALENDAR_RETURN_PATH } from '@dental-shifts/domain/calendar/api';
import { openAuthSessionAsync } from 'expo-web-browser';
import type { ConsentBrowser } from './types';

const RETURN_URL = `${APP_SCHEME}://${CALENDAR_RETURN_PATH}`;

let isSessionOpen = false;

export const consentBrowser: ConsentBrowser = {
  returnTo: 'phone',
  isAwaitingLink: (url) => isSessionOpen && url.startsWith(RETURN_URL),
  /** Uses the system browser, because Google refuses to show its consent page in a web view. */
  async openConsentPage(consentUrl) {
    isSessionOpen = true;
    try {
      const result = await openAuthSessionAsync(consentUrl, RETURN_URL);
      return result.type === 'success' ? Object.fromEntries(new URL(result.url).searchParams) : null;
    } finally {
      isSessionOpen = false;
    }
  },
};
