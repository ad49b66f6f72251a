import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { MAX_QUEUE_LENGTH, enqueueConversion } from './conversion-queue';

const JPEG = Buffer.from('converted');

test('conversions run one at a time', async () => {
  const events: string[] = [];
  async function convertImage() {
    events.push('start');
    await setImmediate();
    events.push('end');
    return JPEG;
  }

  await Promise.all([enqueueConversion(convertImage), enqueueConversion(convertImage)]);

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});

test('a full queue refuses the next conversion', async () => {
  const results = await Promise.allSettled(
    Array.from({ length: MAX_QUEUE_LENGTH + 1 }, () => enqueueConversion(async () => JPEG)),
  );

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([{ reason: { code: 'rateLimited' } }]);
});

test('failed conversions leave the queue', async () => {
  await Promise.allSettled(
    Array.from({ length: MAX_QUEUE_LENGTH }, () => enqueueConversion(() => Promise.reject(new Error('damaged')))),
  );

  expect(await enqueueConversion(async () => JPEG)).toBe(JPEG);
});
