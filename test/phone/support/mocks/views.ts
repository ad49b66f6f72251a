import { AppState } from 'react-native';
import type { Device } from '../device';

const LIST_LAYOUT = { x: 0, y: 0, width: 390, height: 700 };

export function mockViews(device: Device) {
  Object.assign(AppState, {
    addEventListener: (_type: 'change', listener: () => void) => device.addListener('appStateChange', listener),
  });

  jest.doMock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
  );

  jest.doMock('react-native-keyboard-controller', () => ({
    ...jest.requireActual('react-native-keyboard-controller/jest'),
    KeyboardEvents: { addListener: (name: string, listener: () => void) => device.addListener(name, listener) },
  }));

  // FlashList's own jestSetup.js mocks these too, but also replaces the list with an export that does not exist.
  jest.doMock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => LIST_LAYOUT,
    measureFirstChildLayout: () => LIST_LAYOUT,
    measureItemLayout: () => ({ ...LIST_LAYOUT, height: 100 }),
  }));
}
