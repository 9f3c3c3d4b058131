import {
  AndroidHaptics,
  NotificationFeedbackType,
  notificationAsync,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

export const haptics = {
  // On Android, `selectionAsync` runs the vibration motor even with touch feedback turned off.
  playTap: Platform.select({
    ios: () => selectionAsync(),
    android: () => performAndroidHapticsAsync(AndroidHaptics.Virtual_Key),
  }),
  playSuccess: () => notificationAsync(NotificationFeedbackType.Success),
  playError: () => notificationAsync(NotificationFeedbackType.Error),
};
