import { Camera } from 'expo-camera';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { createNotificationChannel } from './push';

/** Android 13 reports notifications as `denied` before it has ever asked. */
async function getNotificationPermission() {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  return { status: status === 'denied' && canAskAgain ? 'undetermined' : status, canAskAgain };
}

const PERMISSION_APIS = {
  camera: {
    get: Camera.getCameraPermissionsAsync,
    request: Camera.requestCameraPermissionsAsync,
  },
  location: {
    get: Location.getForegroundPermissionsAsync,
    request: Location.requestForegroundPermissionsAsync,
  },
  notifications: {
    get: getNotificationPermission,
    async request() {
      await createNotificationChannel();
      return Notifications.requestPermissionsAsync();
    },
  },
};

/** @returns {'undetermined' | 'granted' | 'denied' | 'blocked'} Only Settings undoes `blocked`. */
function toPermissionStatus({ status, canAskAgain }) {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}

/** `name` is `camera`, `location` or `notifications`. */
export const permissions = {
  getStatus: async (name) => toPermissionStatus(await PERMISSION_APIS[name].get()),
  request: async (name) => toPermissionStatus(await PERMISSION_APIS[name].request()),
  openSettings: () => Linking.openSettings(),
};
