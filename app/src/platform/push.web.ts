import type { Push } from './types';

/** Expo push does not reach browsers. The bell updates live there instead. */
export const push: Push = {
  ensurePermission: () => Promise.resolve('unsupported'),
  getToken: () => Promise.reject(new Error('push is unsupported in browsers')),
  unregisterDevice: () => Promise.resolve(),
  subscribeToTaps: () => () => undefined,
};
