import type { ConsentBrowser } from './types';

export const consentBrowser: ConsentBrowser = {
  returnTo: 'web',
  /** Leaves the page, which no popup blocker can stop. The result arrives as the URL of the next page load. */
  openConsentPage(consentUrl) {
    location.assign(consentUrl);
    return Promise.resolve(null);
  },
};
