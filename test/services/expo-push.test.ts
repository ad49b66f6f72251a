import { createExpoPush } from '@dental-shifts/server/services/push';
import { expect } from 'vitest';
import { test as standInTest } from '../support/stand-in-test';

const test = standInTest.extend({
  push: ({ standIns }, provide) => provide(createExpoPush(standIns.settings.EXPO_PUSH_URL!, undefined)),
});

function createMessages(messageCount: number) {
  return Array.from({ length: messageCount }, (_, index) => ({
    token: `ExponentPushToken[device-${index}]`,
    title: 'A shift is open',
    body: 'Monday',
    data: { type: 'shiftPosted' },
  }));
}

test('250 messages arrive in order, in requests of at most 100', async ({ standIns, push }) => {
  const messages = createMessages(250);

  await push.sendPushes(messages);

  expect(standIns.expoPush.pushes).toMatchObject(messages.map(({ token, ...content }) => ({ to: token, ...content })));
});

test("a ticket's error is matched to its token, also in a later request", async ({ standIns, push }) => {
  const messages = createMessages(150);
  const { token } = messages[120];
  standIns.expoPush.unregisteredTokens.add(token);

  const results = await push.sendPushes(messages);

  expect(results.filter(({ error }) => error)).toEqual([{ token, ticketId: null, error: 'DeviceNotRegistered' }]);
});

test('a failed request becomes an error on each of its messages', async ({ standIns, push }) => {
  standIns.expoPush.isDown = true;

  expect(await push.sendPushes(createMessages(2))).toMatchObject(Array(2).fill({ error: 'RequestFailed' }));
});

test("a receipt's error is matched to its token", async ({ standIns, push }) => {
  const [deliveredTicket, failedTicket] = await push.sendPushes(createMessages(2));
  standIns.expoPush.unregisteredTokens.add(failedTicket.token);

  expect(await push.readReceipts([deliveredTicket, failedTicket])).toEqual([
    { ...deliveredTicket, error: null },
    { ...failedTicket, error: 'DeviceNotRegistered' },
  ]);
});

test('a receipt that is not ready is left out', async ({ push }) => {
  expect(await push.readReceipts([{ ticketId: 'not-ready', token: 'ExponentPushToken[device]' }])).toEqual([]);
});
