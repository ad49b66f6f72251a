import { configure, fireEventAsync, screen } from '@testing-library/react-native';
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

/** Launches the app and signs in a new provider, as far as the Marketplace. */
export async function launchAsProvider(device: Device, options?: { staySignedIn: boolean }) {
  const provider = await server.createProvider();
  await launchApp(device);
  await submitSignIn(provider, options);
  await findHeading('Marketplace');
  return provider;
}
