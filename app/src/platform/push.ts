import * as Notifications from 'expo-notifications';
import type { Push } from './types';

// Without a handler, a push that arrives in the foreground shows nothing.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
});

export const push: Push = {
  async ensurePermission() {
    // Android shows the permission prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync('default', {
      name: 'Shifts and messages',
      importance: Notifications.AndroidImportance.HIGH,
    });
    const current = await Notifications.getPermissionsAsync();
    const { granted } =
      current.status === Notifications.PermissionStatus.UNDETERMINED
        ? await Notifications.requestPermissionsAsync()
        : current;
    return granted ? 'granted' : 'denied';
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
