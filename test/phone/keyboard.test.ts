/** Jest has no layout engine, so each test states where the control is. */
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { Device } from './support/device';
import { launchApp } from './support/launch-app';
import { launchAsProvider, pressButton } from './support/steps';

function createHostView(top: number, bottom: number) {
  return { getBoundingClientRect: () => ({ top, bottom }) };
}

/** Lays out every scroll view from y=100 to y=500, scrolled by 1000. Returns the mock of `scrollTo`. */
function mockViewport() {
  const viewport = { ...createHostView(100, 500), scrollTop: 1000 };
  return Object.assign(ScrollView.prototype, { getNativeScrollRef: () => viewport, scrollTo: jest.fn() }).scrollTo;
}

async function openKeyboard(device: Device, label: string, input: object) {
  let element = await screen.findByLabelText(label);
  // The test library calls only the nearest handler, where a phone bubbles the event up to the scroll view.
  while (element.type !== ScrollView) element = element.parent!;
  await fireEventAsync(element, 'focus', { target: input, stopPropagation: jest.fn() });
  device.events.emit('keyboardDidShow');
}

test.each([
  { position: 'under the keyboard', top: 600, bottom: 650, expectedCalls: [[{ y: 1198 }]] },
  { position: 'under the header', top: 80, bottom: 130, expectedCalls: [[{ y: 932 }]] },
  { position: 'in view', top: 200, bottom: 250, expectedCalls: [] },
])(
  'opening the keyboard scrolls no further than needed for a field $position',
  async ({ top, bottom, expectedCalls }) => {
    const device = new Device();
    await launchApp(device, 'dentalshifts://sign-in');
    const scrollTo = mockViewport();

    await openKeyboard(device, 'Password', createHostView(top, bottom));

    expect(scrollTo.mock.calls).toEqual(expectedCalls);
  },
);

test('a failed submission scrolls to an invalid field that cannot take the focus', async () => {
  await launchAsProvider(new Device(), 'profile/licenses');
  await pressButton('Add a document');
  const scrollTo = mockViewport();
  Object.assign(View.prototype, createHostView(600, 650));

  await pressButton('Save document');

  await waitFor(() => expect(scrollTo).toHaveBeenCalledWith({ y: 1198 }));
});
