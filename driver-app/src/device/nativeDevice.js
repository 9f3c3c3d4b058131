import AsyncStorage from '@react-native-async-storage/async-storage';
import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { loadAsync } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';

import locationSnapshot from '../../assets/location-snapshot.json';
import { getApiUrl } from './apiUrl';
import { appState } from './appState';
import { display } from './display';
import { haptics } from './haptics';
import { links } from './links';
import { location } from './location';
import { createNetwork } from './network';
import { permissions } from './permissions';
import { photos } from './photos';
import PhotoView from './PhotoView';
import { push } from './push';
import ScannerView from './ScannerView';
import { screenLock } from './screenLock';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';

// Must run before the first render, which otherwise hides the splash screen.
preventAutoHideAsync();

const apiUrl = getApiUrl();

/** Every hardware and OS service that the app uses. Screens get it from `useDevice()`. */
export const nativeDevice = {
  apiUrl,
  appState,
  camera: { PhotoView, ScannerView },
  clipboard: { getText: () => getStringAsync(), setText: (text) => setStringAsync(text) },
  createUuid: randomUUID,
  display,
  haptics,
  hideSplash: hide,
  links,
  loadFonts: loadAsync,
  location,
  locationSnapshot,
  network: createNetwork(apiUrl),
  permissions,
  photos,
  push,
  screenLock,
  secureStorage,
  sharing,
  storage: AsyncStorage,
};
