import * as Notifications from 'expo-notifications';
import { cacheStore } from './cache-store';
import type { Push } from './types';

// Without a handler, a push that arrives in the foreground shows nothing.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
});

/** Android 13 reports `denied` before the first prompt too, and allows a second one, so the app records the first. */
const HAS_PROMPTED_KEY = 'has-prompted-for-push';

async function promptForPermission(): Promise<Notifications.NotificationPermissionsStatus> {
  // Android shows the prompt only once a channel exists.
  await Notifications.setNotificationChannelAsync('default', {
    name: 'Shifts and messages',
    importance: Notifications.AndroidImportance.HIGH,
  });
  const permission = await Notifications.requestPermissionsAsync();
  await cacheStore.setItem(HAS_PROMPTED_KEY, 'true');
  return permission;
}

export const push: Push = {
  async ensurePermission() {
    const hasPrompted = (await cacheStore.getItem(HAS_PROMPTED_KEY)) !== null;
    const { status } = hasPrompted ? await Notifications.getPermissionsAsync() : await promptForPermission();
    return status === Notifications.PermissionStatus.GRANTED ? 'granted' : 'denied';
  },

  getToken: async () => (await Notifications.getExpoPushTokenAsync()).data,

  async unregisterDevice() {
    Notifications.clearLastNotificationResponse();
    await Promise.allSettled([
      Notifications.unregisterForNotificationsAsync(),
      Notifications.dismissAllNotificationsAsync(),
    ]);
  },

  subscribeToTaps(onTap) {
    function handleResponse(response: Notifications.NotificationResponse): void {
      // Otherwise the next subscriber would open the same notification again.
      Notifications.clearLastNotificationResponse();
      onTap(response.notification.request.content.data);
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
