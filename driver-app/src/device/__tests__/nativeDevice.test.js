import NetInfo from '@react-native-community/netinfo';
import * as Notifications from 'expo-notifications';
import { AppState } from 'react-native';

import { createFakeDevice } from '../../../../dev/fakes/createFakeDevice';
import { nativeDevice } from '../nativeDevice';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('react-native-view-shot', () => ({}));
jest.mock('../apiUrl', () => ({ getApiUrl: () => 'https://api.trecho.test' }));

function listMembers({ controls, storage, secureStorage, ...services }) {
  const listNames = (service) => (typeof service === 'object' ? Object.keys(service).sort() : []);
  return Object.fromEntries(
    Object.entries(services).map(([name, service]) => [name, listNames(service)]),
  );
}

test('the fake device has the members of the native one', () => {
  expect(listMembers(createFakeDevice({ apiUrl: '' }))).toEqual(listMembers(nativeDevice));
});

test.each([
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'blocked'],
  [{ status: 'granted', canAskAgain: true }, 'granted'],
])('reads the notification permission %j as %s', async (permission, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);

  expect(await nativeDevice.permissions.getStatus('notifications')).toBe(expectedStatus);
});

test.each([
  ['APNs', { content: { data: null }, trigger: { payload: { aps: {}, subjectId: 'order-1' } } }],
  ['FCM', { content: { data: { subjectId: 'order-1' } }, trigger: { type: 'push' } }],
])('reads the subject of the %s push that launched the app', (_service, request) => {
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request } });
  const listener = jest.fn();

  nativeDevice.push.subscribeToTaps(listener);

  expect(listener.mock.calls).toMatchObject([[{ subjectId: 'order-1' }]]);
});

test('reads the connection again on the return to the foreground', () => {
  nativeDevice.network.subscribe(jest.fn());
  const [, reportAppState] = AppState.addEventListener.mock.lastCall;

  reportAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
