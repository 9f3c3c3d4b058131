import { Linking, Platform } from 'react-native';

/** Both functions reject when no installed app handles the URL. */
export const links = {
  openUrl: (url) => Linking.openURL(url),

  openMap({ lat, lng, label }) {
    const encodedLabel = encodeURIComponent(label);
    return Linking.openURL(
      Platform.select({
        ios: `maps://?ll=${lat},${lng}&q=${encodedLabel}`,
        android: `geo:${lat},${lng}?q=${lat},${lng}(${encodedLabel})`,
      }),
    );
  },
};
