import { AppState } from 'react-native';
import type { Device } from '../device';

export function mockSystemEvents(device: Device) {
  Object.assign(AppState, {
    addEventListener: (_type: 'change', listener: () => void) => device.addListener('appStateChange', listener),
  });

  jest.doMock('react-native-keyboard-controller', () => ({
    ...jest.requireActual('react-native-keyboard-controller/jest'),
    KeyboardEvents: { addListener: (name: string, listener: () => void) => device.addListener(name, listener) },
  }));
}
