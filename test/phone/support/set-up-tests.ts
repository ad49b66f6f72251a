import { APP_ORIGIN, server, startServer } from './backend';
import { Device } from './device';
import { launchApp, quitApp } from './launch-app';

process.env.EXPO_PUBLIC_API_URL = APP_ORIGIN;
// Responses and socket frames from a real server arrive outside `act`.
Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
// React captures a stack for every element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;

const consoleSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];

beforeAll(async () => {
  // The first launch compiles the app, which would block the server's thread until its timeouts expire.
  await launchApp(new Device());
  await startServer();
});
afterAll(() => server.stop());

beforeEach(() => jest.clearAllMocks());
afterEach(async () => {
  await quitApp();
  expect(consoleSpies.flatMap(({ mock }) => mock.calls)).toEqual([]);
});
