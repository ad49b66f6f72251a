import { authApi } from '@dental-shifts/domain/auth/api';
import { screen, waitFor } from '@testing-library/react-native';
import { backend, server } from './support/backend';
import { Device } from './support/device';
import { launchApp } from './support/launch-app';
import { findHeading, launchAsProvider, pressButton, pressControl, signOut, submitSignIn } from './support/steps';

function readCache(device: Device) {
  return device.sqliteStore.get('query-cache') ?? '';
}

function readSessionToken(device: Device): string {
  return JSON.parse(device.secureStore.get('session')!).token;
}

function waitUntilCached(device: Device, text: string) {
  return waitFor(() => expect(readCache(device)).toContain(text));
}

describe('secure storage', () => {
  test('keeps the user signed in after a restart, without the SQLite cache', async () => {
    const device = new Device();
    await launchApp(device);
    await submitSignIn(await server.createProvider());
    await findHeading('Marketplace');
    device.sqliteStore.clear();

    await launchApp(device);

    expect(await findHeading('Marketplace')).toBeOnTheScreen();
  });

  test('stores no session without "Stay signed in"', async () => {
    const device = new Device();
    await launchApp(device);

    await submitSignIn(await server.createProvider(), { staySignedIn: false });
    await findHeading('Marketplace');

    expect([...device.secureStore.keys()]).toEqual([]);
  });

  test('starts signed out when the stored session cannot be decrypted', async () => {
    const device = new Device();
    device.secureStore.set('session', 'ciphertext');
    device.isSecureStoreReadable = false;

    await launchApp(device);

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe('the SQLite cache', () => {
  test('shows a booked shift that was never opened, after a restart offline', async () => {
    const device = new Device();
    const [office, provider] = await Promise.all([server.createOffice(), server.createProvider()]);
    const shiftId = await backend.postShift(office, backend.NEXT_MONDAY, { notes: 'Use the side door' });
    await backend.bookShift(office, provider, shiftId);
    await launchApp(device);
    await submitSignIn(provider);
    await waitUntilCached(device, 'Use the side door');

    device.setOnline(false);
    await launchApp(device);
    await pressControl('tab', 'My Schedule');
    await pressButton(/Lakeview Dental/);

    expect(await screen.findByText('Use the side door')).toBeOnTheScreen();
    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  });

  test('does not hold the session token', async () => {
    const device = new Device();
    await launchAsProvider(device);

    await waitUntilCached(device, 'Hana Sample');

    expect(readCache(device)).not.toContain(readSessionToken(device));
  });
});

describe('signing out offline', () => {
  test('leaves nothing of the account for the next user', async () => {
    const device = new Device();
    const nextProvider = await server.createProvider({ fullName: 'Noor Example' });
    await launchAsProvider(device);
    await waitUntilCached(device, 'Hana Sample');

    device.setOnline(false);
    await signOut();
    expect(readCache(device)).toBe('');
    device.setOnline(true);
    await submitSignIn(nextProvider);
    await waitUntilCached(device, 'Noor Example');

    expect(readCache(device)).not.toContain('Hana Sample');
  });

  test('ends the session on the server at the next launch online', async () => {
    const device = new Device();
    await launchAsProvider(device);
    const client = backend.createApiClient(server.url, readSessionToken(device));
    device.setOnline(false);
    await signOut();

    device.isOnline = true;
    await launchApp(device);

    await waitFor(() =>
      expect(client.call(authApi.getCurrentUser, {})).rejects.toMatchObject({ code: 'unauthenticated' }),
    );
  });
});
