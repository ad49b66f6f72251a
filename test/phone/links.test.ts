import { delegatesApi } from '@dental-shifts/domain/delegates/api';
import { screen, waitFor } from '@testing-library/react-native';
import { backend, server } from './support/backend';
import { Device } from './support/device';
import { launchApp } from './support/launch-app';
import { fillField, findHeading, launchAsProvider, pressButton, pressControl, submitSignIn } from './support/steps';

async function createInviteUrl() {
  const office = await server.createOffice();
  const email = `delegate-of-${office.email}`;
  await office.call(delegatesApi.inviteDelegate, { email });
  const [mail] = await server.readMails(email);
  return /https:\S+/.exec(mail!.text)![0];
}

async function acceptInvite() {
  await fillField('Password', backend.SAMPLE_PASSWORD);
  await pressButton('Join the office');
}

async function connectCalendar(device: Device) {
  await launchAsProvider(device, 'profile');
  await pressControl('switch', /Google Calendar/);
}

function findCalendarSwitch(checked: boolean) {
  return screen.findByRole('switch', { name: /Google Calendar/, checked, disabled: false });
}

describe('an invite link', () => {
  test('that starts the app leads to the Dashboard, and is not opened again', async () => {
    await launchApp(new Device(), await createInviteUrl());

    await acceptInvite();

    expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeOnTheScreen();
  });

  test('replaces the account that is signed in to the running app', async () => {
    const device = new Device();
    await launchAsProvider(device);

    device.openLink(await createInviteUrl());
    await acceptInvite();

    expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeOnTheScreen();
  });
});

test('a shift link that starts the app signed out opens after sign-in', async () => {
  const [office, provider] = await Promise.all([server.createOffice(), server.createProvider()]);
  await launchApp(new Device(), `dentalshifts://shifts/${await backend.postShift(office, backend.NEXT_MONDAY)}`);

  await submitSignIn(provider);

  expect(await findHeading('Hygienist shift')).toBeOnTheScreen();
});

describe("the calendar's return link", () => {
  test('completes the connection with one request', async () => {
    const device = new Device();

    await connectCalendar(device);
    await findCalendarSwitch(true);

    expect(device.requestLines.filter((line) => line === 'PUT /api/calendar')).toHaveLength(1);
  });

  test('completes the connection when the system ended the app during consent', async () => {
    const device = new Device();
    const { appUrl } = await backend.getConsentResult(await launchAsProvider(device));

    await launchApp(device, appUrl);

    expect(await findCalendarSwitch(true)).toBeOnTheScreen();
  });

  test('reports refused consent', async () => {
    const device = new Device();
    device.consentDecision = 'deny';

    await connectCalendar(device);

    expect(await screen.findByText('Google Calendar was not connected')).toBeOnTheScreen();
  });

  test('still works after the consent page was once closed', async () => {
    const device = new Device();
    device.consentDecision = 'close';
    await connectCalendar(device);
    await waitFor(() => expect(device.authSessionCount).toBe(1));

    device.consentDecision = 'allow';
    await pressControl('switch', /Google Calendar/);

    expect(await findCalendarSwitch(true)).toBeOnTheScreen();
  });
});
