import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

export const haptics = {
  playTap: () => selectionAsync(),
  playSuccess: () => notificationAsync(NotificationFeedbackType.Success),
  playError: () => notificationAsync(NotificationFeedbackType.Error),
};
