import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import {
  allowScreenCaptureAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Platform } from 'react-native';

// iOS shows its last snapshot in the app switcher and on return, before the app lock can render.
if (Platform.OS === 'ios') {
  enableAppSwitcherProtectionAsync();
}

/** Each function returns its own cleanup, so it can be passed to `useFocusEffect` as it is. */
export const display = {
  preventCapture() {
    const tag = randomUUID();
    preventScreenCaptureAsync(tag);
    return () => {
      allowScreenCaptureAsync(tag);
    };
  },

  keepAwake() {
    const tag = randomUUID();
    activateKeepAwakeAsync(tag);
    return () => {
      deactivateKeepAwake(tag);
    };
  },

  lockLandscape() {
    lockAsync(OrientationLock.LANDSCAPE);
    return () => {
      lockAsync(OrientationLock.PORTRAIT_UP);
    };
  },
};
