import { cleanupAsync, renderAsync } from '@testing-library/react-native';
import React from 'react';
import type { Device } from './device';
import { mockFiles } from './mocks/files';
import { mockLinks } from './mocks/links';
import { mockNetwork } from './mocks/network';
import { mockLocation, mockNotifications } from './mocks/permissions';
import { mockStorage } from './mocks/storage';
import { mockSystemEvents } from './mocks/system-events';
import { mockViews } from './mocks/views';

/** Loaded once: the test renderer keeps its first instance of React, and the rest are large and hold no app state. */
const RETAINED_PACKAGES = [
  'react',
  'react-native-safe-area-context',
  '@react-navigation/native',
  '@react-navigation/native-stack',
  '@react-navigation/bottom-tabs',
  '@shopify/flash-list',
  '@tanstack/react-form',
  'zod',
];

mockViews();
for (const packageName of RETAINED_PACKAGES) {
  const packageExports: unknown = require(packageName); // eslint-disable-line @typescript-eslint/no-require-imports
  jest.doMock(packageName, () => packageExports);
}

const timers = new Set<ReturnType<typeof setTimeout>>();
const { setTimeout: startTimer } = globalThis;

// A quit app runs no timers, such as the cache's delayed write, and none of them may keep Jest from exiting.
globalThis.setTimeout = ((...parameters: Parameters<typeof setTimeout>) => {
  const timer = startTimer(...parameters).unref();
  timers.add(timer);
  return timer;
}) as typeof setTimeout;

export async function quitApp() {
  await cleanupAsync();
  for (const timer of timers) clearTimeout(timer);
  timers.clear();
}

/** A cold start: the app's modules are loaded anew, so only what `device` holds remains from an earlier launch. */
export async function launchApp(device: Device, launchUrl: string | null = null) {
  await quitApp();
  device.events.removeAllListeners();
  // `resetModules` reads every global, which binds Expo's lazy `fetch` to the native module that is installed then.
  mockNetwork(device);
  jest.resetModules();

  mockStorage(device);
  mockFiles(device);
  mockNotifications(device);
  mockLocation(device);
  mockLinks(device, launchUrl);
  mockSystemEvents(device);

  // Installs Expo's globals, as it does in the app's entry point.
  jest.requireActual('expo');
  const { App } = jest.requireActual('../../../app/src/shell/app');
  // The app loads this lazily, where compiling it would count against the timeout of a `findBy` query.
  jest.requireActual('../../../app/src/shell/signed-in-app');
  await renderAsync(React.createElement(App));
}
