import { Accuracy, getCurrentPositionAsync, getLastKnownPositionAsync } from 'expo-location';

// A truck covers under 3 km in this time, and a first GPS fix with no signal can take a minute.
const MAX_POSITION_AGE_MS = 2 * 60 * 1000;

export const location = {
  /**
   * Returns `{lat, lng}`. Rejects without the permission, or with location services off. With
   * `canPrompt`, Android first offers to turn them on.
   */
  async getPosition({ canPrompt }) {
    const { coords } =
      (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await getCurrentPositionAsync({
        accuracy: Accuracy.High,
        mayShowUserSettingsDialog: canPrompt,
      }));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
