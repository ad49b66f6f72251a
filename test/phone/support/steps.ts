import { authApi } from '@dental-shifts/domain/auth/api';
import { configure, fireEventAsync, screen } from '@testing-library/react-native';
import type { Account } from '../../../dev/fixtures/accounts';
import { backend, server } from './backend';
import type { Device } from './device';
import { launchApp } from './launch-app';

configure({ asyncUtilTimeout: 20_000 });

export function findHeading(name: string | RegExp) {
  return screen.findByRole('heading', { name });
}

export async function pressControl(role: 'button' | 'tab' | 'switch', name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false, busy: false }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function fillField(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** From the welcome screen. */
export async function submitSignIn({ email }: { email: string }, { staySignedIn = true } = {}) {
  await pressButton('Sign in');
  await fillField('Email', email);
  await fillField('Password', backend.SAMPLE_PASSWORD);
  if (!staySignedIn) await pressControl('switch', /Stay signed in/);
  await pressButton('Sign in');
}

export async function signOut() {
  await pressControl('tab', 'Profile');
  await pressButton('Sign out');
  await findHeading('Dental Shifts');
}

/** Launches the app with the session that an earlier sign-in would have stored. */
async function launchSignedIn(device: Device, account: Account, launchUrl?: string) {
  const user = await account.call(authApi.getCurrentUser, {});
  device.secureStore.set('session', JSON.stringify({ token: account.token, user, isPersistent: true }));
  await launchApp(device, launchUrl);
  await screen.findAllByRole('heading');
}

/** Launches the app as a new provider, at the Marketplace or at `path`. */
export async function launchAsProvider(device: Device, path?: string) {
  const provider = await server.createProvider();
  await launchSignedIn(device, provider, path && `dentalshifts://${path}`);
  return provider;
}
