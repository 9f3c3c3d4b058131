import { act, screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '../../../../test-support/renderScreen';

const REGISTRATION_ROUTE = 'PUT /push-registration';
const responses = {
  [REGISTRATION_ROUTE]: null,
  'GET /notifications': { items: [], nextCursor: null },
};

function expectOneRegistration(server) {
  return waitFor(() =>
    expect(server.getRequests(REGISTRATION_ROUTE)).toMatchObject([
      { body: { platform: 'android', deviceToken: 'fake-device-push-token' } },
    ]),
  );
}

test('registers only after the permission is granted', async () => {
  const { user, server } = await renderScreen('Notifications', {
    responses,
    preset: { permissions: { notifications: 'undetermined' } },
  });
  const permissionButton = await screen.findByRole('button', { name: 'Permitir avisos' });
  expect(server.getRequests(REGISTRATION_ROUTE)).toEqual([]);

  await user.press(permissionButton);

  await expectOneRegistration(server);
});

test('registers when the connection returns after an offline launch', async () => {
  const { server, setOnline } = await renderScreen('Home', { responses, isOnline: false });

  await setOnline(true);

  await expectOneRegistration(server);
});

test.each([
  ['fuel_reservation', { name: 'FuelCode', params: { reservationId: 'subject-1' } }],
  ['account', { name: 'AccountStatus' }],
  ['security', { name: 'Support' }],
  ['unknown_type', { name: 'Notifications' }],
])('a tapped %s push opens %j', async (subjectType, expectedRoute) => {
  const { device, getCurrentRoute } = await renderScreen('Home', { responses });

  await act(() => device.controls.tapNotification({ subjectType, subjectId: 'subject-1' }));

  expect(getCurrentRoute()).toMatchObject(expectedRoute);
});

test('opens the subject of the push that launched the app', async () => {
  const { device, restart } = await renderScreen('Home', { responses });
  device.push.subscribeToTaps = (listener) => {
    listener({ subjectType: 'account', subjectId: 'account-1' });
  };

  await restart();

  expect(await screen.findByRole('heading', { name: 'Conta aprovada' })).toBeOnTheScreen();
});
