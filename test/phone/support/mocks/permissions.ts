import { Platform } from 'react-native';
import type { Device, Permission } from '../device';

/** iOS shows a prompt once. Android shows it again after one denial. */
const MAX_PROMPT_COUNT = Platform.OS === 'ios' ? 1 : 2;

function toResponse(status: Permission['status']) {
  return { status, granted: status === 'granted' };
}

function requestPermission(permission: Permission) {
  if (permission.status !== 'granted' && permission.promptCount < MAX_PROMPT_COUNT) {
    permission.promptCount += 1;
    permission.status = permission.answer;
  }
  return toResponse(permission.status);
}

export function mockNotifications(device: Device) {
  jest.doMock('expo-notifications', () => ({
    AndroidImportance: { HIGH: 6 },
    PermissionStatus: { GRANTED: 'granted', DENIED: 'denied', UNDETERMINED: 'undetermined' },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    dismissAllNotificationsAsync: jest.fn(),
    async getPermissionsAsync() {
      const { status } = device.pushPermission;
      // On Android 13 notifications are disabled until granted, which the library reports as `denied`.
      return toResponse(Platform.OS === 'android' && status === 'undetermined' ? 'denied' : status);
    },
    requestPermissionsAsync: async () => requestPermission(device.pushPermission),
    async getExpoPushTokenAsync() {
      if (!device.isOnline) throw new Error('the device is offline');
      device.isRegisteredForPush = true;
      return { type: 'expo', data: device.pushToken };
    },
    async unregisterForNotificationsAsync() {
      if (Platform.OS === 'android' && !device.isOnline) throw new Error('Firebase cannot delete a token offline');
      device.isRegisteredForPush = false;
    },
    getLastNotificationResponse: () => device.lastNotificationResponse,
    clearLastNotificationResponse: () => void (device.lastNotificationResponse = null),
    addNotificationResponseReceivedListener: (listener: () => void) =>
      device.addListener('notificationResponse', listener),
  }));
}

export function mockLocation(device: Device) {
  jest.doMock('expo-location', () => ({
    Accuracy: { Low: 2 },
    getForegroundPermissionsAsync: async () => toResponse(device.locationPermission.status),
    requestForegroundPermissionsAsync: async () => requestPermission(device.locationPermission),
    async getCurrentPositionAsync() {
      if (!device.coordinates) throw new Error('location services are off');
      return { coords: device.coordinates };
    },
  }));
}
