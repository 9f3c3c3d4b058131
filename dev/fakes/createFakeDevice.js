import { createEmitter } from './createEmitter';
import { createFakeCamera } from './createFakeCamera';
import { createMemoryStorage } from './createMemoryStorage';

const POSTO_SERRA_AZUL_POSITION = { lat: -16.4673, lng: -54.6372 };

function createState(preset) {
  return {
    // Inputs: what the phone and its owner answer.
    isConnected: true,
    permissionAnswer: 'granted',
    position: POSTO_SERRA_AZUL_POSITION,
    hasScreenLock: false,
    passesScreenLock: true,
    clipboardText: '',
    ...preset,
    permissions: {
      camera: 'granted',
      location: 'granted',
      notifications: 'granted',
      ...preset.permissions,
    },

    // Outputs: what the app asked the phone to do.
    openedMaps: [],
    openedUrls: [],
    photoIds: [],
    sharedItems: [],
    locationPromptCount: 0,
    settingsOpenCount: 0,
    isPushRegistered: false,
    isCaptureBlocked: false,
    isKeptAwake: false,
    isLandscape: false,
  };
}

function createFakePermissions(state) {
  return {
    getStatus: async (name) => state.permissions[name],
    async request(name) {
      if (['undetermined', 'denied'].includes(state.permissions[name])) {
        state.permissions[name] = state.permissionAnswer;
      }
      return state.permissions[name];
    },
    async openSettings() {
      state.settingsOpenCount += 1;
    },
  };
}

function createFakeDisplay(state) {
  function enableFlag(flagName) {
    state[flagName] = true;
    return () => {
      state[flagName] = false;
    };
  }
  return {
    preventCapture: () => enableFlag('isCaptureBlocked'),
    keepAwake: () => enableFlag('isKeptAwake'),
    lockLandscape: () => enableFlag('isLandscape'),
  };
}

function createFakeSharing(state) {
  async function recordItem(item) {
    state.sharedItems.push(item);
  }
  return {
    shareText: (message) => recordItem({ message }),
    shareFile: recordItem,
    sharePdf: recordItem,
    shareView: ({ fileName }) => recordItem({ fileName }),
    deleteFiles() {
      state.sharedItems = [];
    },
  };
}

/**
 * Returns a stand-in for `driver-app/src/device/nativeDevice.js`. `preset` overrides the inputs in
 * `createState`. The extra `controls` member plays the part of the phone and its owner.
 */
export function createFakeDevice({ apiUrl, photoFiles, preset = {} }) {
  const state = createState(preset);
  const connectionChanges = createEmitter();
  const foregroundChanges = createEmitter();
  const notificationTaps = createEmitter();
  const scans = createEmitter();

  return {
    ...createFakeCamera({ photoFiles, scans, state }),
    apiUrl,
    appState: { subscribe: foregroundChanges.subscribe },
    clipboard: {
      getText: async () => state.clipboardText,
      async setText(text) {
        state.clipboardText = text;
      },
    },
    createUuid: () => crypto.randomUUID(),
    display: createFakeDisplay(state),
    haptics: { playTap() {}, playSuccess() {}, playError() {} },
    hideSplash() {},
    links: {
      openUrl: async (url) => state.openedUrls.push(url),
      openMap: async (destination) => state.openedMaps.push(destination),
    },
    async loadFonts() {},
    location: {
      async getPosition({ canPrompt }) {
        if (!state.position) {
          if (canPrompt) state.locationPromptCount += 1;
          throw new Error('position is null: location services are off');
        }
        return state.position;
      },
    },
    locationSnapshot: preset.locationSnapshot ?? { exportedAt: null, stations: [], atms: [] },
    network: {
      subscribe(listener) {
        listener(state.isConnected);
        return connectionChanges.subscribe(listener);
      },
    },
    permissions: createFakePermissions(state),
    push: {
      async getToken() {
        state.isPushRegistered = true;
        return { platform: 'android', token: 'fake-device-push-token' };
      },
      async unregister() {
        if (state.isConnected) state.isPushRegistered = false;
        return state.isConnected;
      },
      subscribeToTaps: notificationTaps.subscribe,
    },
    screenLock: {
      isEnrolled: async () => state.hasScreenLock,
      authenticate: async () => state.passesScreenLock,
    },
    secureStorage: createMemoryStorage(),
    sharing: createFakeSharing(state),
    storage: createMemoryStorage(),

    controls: {
      state,
      scanCode: scans.emit,
      setConnected(isConnected) {
        state.isConnected = isConnected;
        connectionChanges.emit(isConnected);
      },
      setForeground: foregroundChanges.emit,
      tapNotification: notificationTaps.emit,
    },
  };
}
