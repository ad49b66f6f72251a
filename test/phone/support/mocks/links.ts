import { Linking, Platform } from 'react-native';
import { backend } from '../backend';
import type { Device } from '../device';

/** Follows the redirects from the Google stand-in through the server to the app's return link. */
async function runAuthSession(device: Device, consentUrl: string, returnUrl: string) {
  device.authSessionCount += 1;
  const decision = device.consentDecision;
  if (decision === 'close') return { type: Platform.OS === 'ios' ? 'cancel' : 'dismiss' };

  const callbackUrl = await backend.submitConsent(consentUrl, { account: 'sample@example.com', decision });
  const url = (await backend.fetch(callbackUrl, { redirect: 'manual' })).headers.get('location')!;
  if (!url.startsWith(returnUrl)) throw new Error(`url=${url} does not start with returnUrl=${returnUrl}`);
  // Android has no native auth session: the library listens for the same link event as the navigator.
  if (Platform.OS === 'android') device.openLink(url);
  return { type: 'success', url };
}

export function mockLinks(device: Device, launchUrl: string | null) {
  Object.assign(Linking, {
    getInitialURL: async () => launchUrl,
    addEventListener: (_type: 'url', listener: () => void) => device.addListener('url', listener),
  });
  jest.doMock('expo-web-browser', () => ({
    openAuthSessionAsync: (consentUrl: string, returnUrl: string) => runAuthSession(device, consentUrl, returnUrl),
  }));
}
