import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../../test-support/pressButton';
import { PROFILE } from '../../../../test-support/profileFixtures';
import { renderScreen } from '../../../../test-support/renderScreen';
import { NETWORK_ERROR } from '../../../../test-support/stubServer';

const SAVE_ROUTE = 'PUT /profile/notification-preferences';

function renderPreferences({ saveResponse = null, preset } = {}) {
  return renderScreen('NotificationPreferences', {
    preset,
    responses: {
      'GET /profile': { ...PROFILE, mutedCategories: ['card'] },
      [SAVE_ROUTE]: saveResponse,
    },
  });
}

test.each([
  ['Pix', ['card', 'pix']],
  ['Cartão', []],
])('toggling %s mutes %j', async (name, mutedCategories) => {
  const { user, server } = await renderPreferences();

  await user.press(await screen.findByRole('switch', { name }));

  await waitFor(() => expect(server.getRequests(SAVE_ROUTE)[0].body).toEqual({ mutedCategories }));
});

test('restores the switch when the save fails', async () => {
  const { user } = await renderPreferences({ saveResponse: NETWORK_ERROR });

  await user.press(await screen.findByRole('switch', { name: 'Pix' }));
  await screen.findByText(/Não deu para salvar/);

  expect(screen.getByRole('switch', { name: 'Pix' })).toBeChecked();
});

test('leads to Settings when the permission is blocked', async () => {
  const { user, device } = await renderPreferences({
    preset: { permissions: { notifications: 'blocked' } },
  });

  await pressButton(user, 'Abrir ajustes');

  expect(device.controls.state.settingsOpenCount).toBe(1);
});
