import { test as baseTest } from 'vitest';
import { startStandIns, type StandIns } from '../../dev/stand-ins/start-stand-ins';

/** Each test gets its own stand-ins, with no server or database. */
export const test = baseTest.extend<{ standIns: StandIns }>({
  standIns: async ({}, provide) => {
    const standIns = await startStandIns();
    await provide(standIns);
    await standIns.stop();
  },
});
