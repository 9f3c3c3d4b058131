import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { registerPushDevice } from '../../api/notifications';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';
import { openSubject } from './subjectRoutes';

/** Registers once for each launch, because the system can replace the token between launches. */
function usePushRegistration() {
  const { api, device } = useServices();
  const isGranted = usePermission('notifications').status === 'granted';
  const isOnline = !useIsReadOnly();
  const needsRegistration = useRef(true);

  useEffect(() => {
    async function registerDevice() {
      needsRegistration.current = false;
      try {
        const { platform, token } = await device.push.getToken();
        await registerPushDevice(api, { platform, deviceToken: token });
      } catch (error) {
        // Repeating a 5xx after each recovery would keep the app read-only.
        needsRegistration.current = !error.isServerError;
      }
    }

    if (isGranted && isOnline && needsRegistration.current) {
      registerDevice();
    }
  }, [api, device, isGranted, isOnline]);
}

/** Receives this account's push notifications, and opens the subject of a tapped one. */
export function usePushNotifications() {
  const { device } = useServices();
  const navigation = useNavigation();

  usePushRegistration();
  useEffect(
    () => device.push.subscribeToTaps((data) => openSubject(navigation, data ?? {})),
    [device, navigation],
  );
}
