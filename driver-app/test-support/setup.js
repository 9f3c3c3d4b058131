import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

Object.assign(globalThis, globalThis.nodeGlobals);

configure({ asyncUtilTimeout: 10_000 });

// Every test runs under both presets, so it covers the regular and the large-text layout.
const fontScale = Platform.select({ android: 1, ios: 2 });
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

// A pending timer of the query cache keeps Jest from exiting, and its test file in memory.
const queryTimers = [];

function trackTimer(timer) {
  queryTimers.push(timer);
  return timer.unref();
}

timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => trackTimer(setTimeout(callback, delayMs)),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => trackTimer(setInterval(callback, delayMs)),
  clearInterval: (timer) => clearInterval(timer),
});

afterAll(() => queryTimers.forEach((timer) => clearTimeout(timer)));

// Responses and events reach the app outside `act`, as on a phone. Tests wait with `findBy`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
