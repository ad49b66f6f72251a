import { fireEventAsync, screen } from '@testing-library/react-native';
import { Modal, RefreshControl } from 'react-native';
import { server } from './support/backend';
import { Device } from './support/device';
import { launchApp } from './support/launch-app';
import { fillField, findHeading, launchAsProvider, pressButton } from './support/steps';

test("the system's Back closes a sheet and keeps its screen", async () => {
  await launchAsProvider(new Device(), 'profile/licenses');
  await pressButton('Add a document');

  await fireEventAsync(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(screen.queryByText('Save document')).not.toBeOnTheScreen();
  expect(await findHeading('Licenses and documents')).toBeOnTheScreen();
});

test('a swipe back from a form with typed text asks before discarding it', async () => {
  await launchApp(new Device(), 'dentalshifts://support/new');
  await fillField('Subject', 'A question');

  const [guardedScreen] = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true });
  await fireEventAsync(guardedScreen!, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });

  expect(await findHeading('Discard your changes?')).toBeOnTheScreen();
});

test('pulling a screen down shows a change that no socket frame announced', async () => {
  const provider = await launchAsProvider(new Device(), 'profile');
  await screen.findByText('Hana Sample');
  await server.db.updateTable('providers').set({ fullName: 'Hana Renamed' }).where('id', '=', provider.id).execute();

  await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByText('Hana Renamed')).toBeOnTheScreen();
});
