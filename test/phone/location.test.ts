import { screen, waitFor } from '@testing-library/react-native';
import { Device } from './support/device';
import { launchAsProvider, pressButton } from './support/steps';

async function requestLocation(device: Device) {
  await launchAsProvider(device);
  await pressButton(/^Distance/);
  await pressButton('Use my location');
}

test('the Marketplace does not prompt for the location by itself', async () => {
  const device = new Device();
  await launchAsProvider(device);

  await screen.findByText(/No shifts match/);

  expect(device.locationPermission.promptCount).toBe(0);
});

test('a search sends the position rounded to two decimals', async () => {
  const device = new Device();
  device.coordinates = { latitude: 30.508255, longitude: -97.678896 };

  await requestLocation(device);

  await waitFor(() =>
    expect(device.requestLines).toContainEqual(expect.stringMatching(/latitude=30\.51&longitude=-97\.68(&|$)/)),
  );
});

test.each([
  ['permission is denied', 'denied'],
  ['location services are off', 'granted'],
] as const)('distances stay measured from home when %s', async (_condition, answer) => {
  const device = new Device();
  device.locationPermission.answer = answer;

  await requestLocation(device);

  expect(await screen.findByText(/We couldn't get your location/)).toBeOnTheScreen();
  expect(screen.getByText('Measured from home')).toBeOnTheScreen();
});
