import { notificationsApi } from '@dental-shifts/domain/notifications/api';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import type { Account } from '../../dev/fixtures/accounts';
import { backend, server } from './support/backend';
import { Device } from './support/device';
import { launchApp, quitApp } from './support/launch-app';
import { findHeading, launchAsProvider, pressButton, signOut, submitSignIn } from './support/steps';

const DENIED_BANNER = /Push notifications are off/;

async function findTokenOwnerId({ pushToken }: Device) {
  const row = await server.db
    .selectFrom('pushTokens')
    .select('userId')
    .where('token', '=', pushToken)
    .executeTakeFirst();
  return row?.userId;
}

/** Books the provider, and returns the data of the push that the server sends to the device about it. */
async function receiveBookingPush(device: Device, provider: Account) {
  await waitFor(async () => expect(await findTokenOwnerId(device)).toBe(provider.id));
  const office = await server.createOffice();
  await backend.bookShift(office, provider, await backend.postShift(office, backend.NEXT_MONDAY));
  await server.drainJobs();
  const { pushes } = server.standIns.expoPush;
  return pushes.find(({ to, data }) => to === device.pushToken && data.type === 'bookingConfirmed')!.data;
}

async function launchByTap(device: Device) {
  const provider = await launchAsProvider(device);
  const data = await receiveBookingPush(device, provider);
  await quitApp();
  device.tapPush(data);
  await launchApp(device);
  return provider;
}

async function launchWithDenial(device: Device) {
  device.pushPermission.answer = 'denied';
  const provider = await launchAsProvider(device, 'profile');
  await screen.findByText(DENIED_BANNER);
  return provider;
}

describe('registration', () => {
  test('prompts after the first sign-in, and registers the token', async () => {
    const device = new Device();

    const provider = await launchAsProvider(device);

    await waitFor(async () => expect(await findTokenOwnerId(device)).toBe(provider.id));
    expect(device.pushPermission.promptCount).toBe(1);
  });

  test('moves the token to the next user after a sign-out offline', async () => {
    const device = new Device();
    const nextProvider = await server.createProvider();
    await launchAsProvider(device);
    await waitFor(async () => expect(await findTokenOwnerId(device)).toBeDefined());
    device.setOnline(false);
    await signOut();

    device.setOnline(true);
    await submitSignIn(nextProvider);

    await waitFor(async () => expect(await findTokenOwnerId(device)).toBe(nextProvider.id));
    expect(device.isRegisteredForPush).toBe(true);
  });
});

describe('after a denial', () => {
  test('a restart shows the banner without a second prompt', async () => {
    const device = new Device();
    await launchWithDenial(device);

    await launchApp(device, 'dentalshifts://profile');

    expect(await screen.findByText(DENIED_BANNER)).toBeOnTheScreen();
    expect(device.pushPermission.promptCount).toBe(1);
  });

  test("granting permission in the phone's Settings registers the token and hides the banner", async () => {
    const device = new Device();
    const provider = await launchWithDenial(device);

    await pressButton('Turn on');
    expect(Linking.openSettings).toHaveBeenCalled();
    device.setAppState('background');
    device.pushPermission.status = 'granted';
    device.setAppState('active');

    await waitFor(async () => expect(await findTokenOwnerId(device)).toBe(provider.id));
    expect(screen.queryByText(DENIED_BANNER)).not.toBeOnTheScreen();
  });
});

describe('a tap', () => {
  test('opens the shift in the running app, and marks the notification as read', async () => {
    const device = new Device();
    const provider = await launchAsProvider(device);

    device.tapPush(await receiveBookingPush(device, provider));

    expect(await findHeading('Hygienist shift')).toBeOnTheScreen();
    await waitFor(async () => {
      const { items } = await provider.call(notificationsApi.listNotifications, {});
      expect(items).toContainEqual(expect.objectContaining({ type: 'bookingConfirmed', isRead: true }));
    });
  });

  test('hides the sheet of the screen that it covers', async () => {
    const device = new Device();
    const provider = await launchAsProvider(device);
    await pressButton(/^Distance/);
    await findHeading('Distance');

    device.tapPush(await receiveBookingPush(device, provider));
    await findHeading('Hygienist shift');

    expect(screen.queryByText('Maximum commute', { includeHiddenElements: true })).not.toBeOnTheScreen();
  });

  test('that starts the app opens the shift once', async () => {
    await launchByTap(new Device());

    await findHeading('Hygienist shift');
    await pressButton('Back');

    expect(await findHeading('Marketplace')).toBeOnTheScreen();
  });

  test('that started the app does not open again after the next sign-in', async () => {
    const provider = await launchByTap(new Device());
    await pressButton('Back');
    await signOut();

    await submitSignIn(provider);

    expect(await screen.findByRole('button', { name: /^Distance/ })).toBeOnTheScreen();
  });
});
