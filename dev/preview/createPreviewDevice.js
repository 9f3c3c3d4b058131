import { loadAsync } from 'expo-font';

import { createFakeDevice } from '../fakes/createFakeDevice';
import documentPhoto from '../fakes/photos/document.png';
import selfiePhoto from '../fakes/photos/selfie.png';
import { browserClipboard, browserSharing, createBrowserStorage } from './browserServices';
import ScannerPicker from './ScannerPicker';

const API_URL = process.env.EXPO_PUBLIC_API_URL || 'http://127.0.0.1:4000';
const SANDBOX_URL = process.env.EXPO_PUBLIC_SANDBOX_URL || 'http://127.0.0.1:4010';
const PHOTO_ASSETS = { 'document.png': documentPhoto, 'selfie.png': selfiePhoto };

const photoFiles = {
  getUri: (fileName) => PHOTO_ASSETS[fileName].uri,
  readBlob: async (fileName) => (await fetch(photoFiles.getUri(fileName))).blob(),
};

/** Returns the services that a person needs in a browser and that a test reads from `controls`. */
function createInteractiveServices({ camera, sharing }) {
  function ScannerView({ format, onScan, style }) {
    return (
      <>
        <camera.ScannerView onScan={onScan} style={style} />
        <ScannerPicker format={format} onScan={onScan} sandboxUrl={SANDBOX_URL} />
      </>
    );
  }

  return {
    camera: { ...camera, ScannerView },
    clipboard: browserClipboard,
    links: {
      openUrl: async (url) => window.open(url),
      openMap: async ({ lat, lng, label }) => window.alert(`Maps app: ${label} (${lat}, ${lng})`),
    },
    sharing: { ...sharing, ...browserSharing },
  };
}

/** Returns the demo stations and ATMs as a release would bundle them. */
async function fetchLocationSnapshot() {
  return (await fetch(`${SANDBOX_URL}/control/location-snapshot`)).json();
}

/** Returns the fake device on the browser's storage and network. Only tests pass a `preset`. */
export async function createPreviewDevice(preset) {
  const device = createFakeDevice({
    apiUrl: preset?.apiUrl ?? API_URL,
    photoFiles,
    preset: preset ?? { locationSnapshot: await fetchLocationSnapshot() },
  });
  const { setConnected, setForeground } = device.controls;
  window.addEventListener('online', () => setConnected(true));
  window.addEventListener('offline', () => setConnected(false));
  document.addEventListener('visibilitychange', () => setForeground(!document.hidden));

  return {
    ...device,
    ...(preset ? {} : createInteractiveServices(device)),
    loadFonts: loadAsync,
    secureStorage: createBrowserStorage('secureStorage'),
    storage: createBrowserStorage('storage'),
  };
}
