import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

// Without a handler, a notification that arrives in the foreground is discarded.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Android 13 shows its permission prompt only once a channel exists. `app.json` names this id. */
export async function createNotificationChannel() {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync('account', {
      name: 'Avisos da conta',
      // eslint-disable-next-line import/namespace -- The rule does not see re-exported enums.
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

export const push = {
  /** Returns the APNs or FCM token. Rejects offline, and in a build with no push credentials. */
  async getToken() {
    await createNotificationChannel();
    const { type, data } = await Notifications.getDevicePushTokenAsync();
    return { platform: type, token: data };
  },

  /** Removes the delivered notifications, and returns whether the token was revoked. */
  async unregister() {
    const [revocation] = await Promise.allSettled([
      // Android rejects this offline.
      Notifications.unregisterForNotificationsAsync(),
      Notifications.dismissAllNotificationsAsync(),
    ]);
    return revocation.status === 'fulfilled';
  },

  /** Calls `listener(data)` once for each tap, including the one that launched the app. */
  subscribeToTaps(listener) {
    function handleResponse(response) {
      Notifications.clearLastNotificationResponse();
      // On iOS, `content.data` holds only the payload's `body` key, which Expo's service sets.
      const { content, trigger } = response.notification.request;
      listener(trigger?.payload ?? content.data);
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
      handleResponse(launchResponse);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
