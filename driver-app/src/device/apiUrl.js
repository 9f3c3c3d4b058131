import Constants from 'expo-constants';

const DEFAULT_API_PORT = 4000;

/** Returns `EXPO_PUBLIC_API_URL`. In development it defaults to the host that serves the bundle. */
export function getApiUrl() {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (__DEV__) {
    return configuredUrl || getBundlerHostApiUrl();
  }
  if (!configuredUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https URL in a release, got ${configuredUrl}`);
  }
  return configuredUrl;
}

function getBundlerHostApiUrl() {
  const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);
  return `http://${hostname}:${DEFAULT_API_PORT}`;
}
