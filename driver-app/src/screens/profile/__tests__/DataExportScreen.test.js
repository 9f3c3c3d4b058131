import { screen } from '@testing-library/react-native';

import { enterPin } from '../../../../test-support/enterPin';
import { pressButton } from '../../../../test-support/pressButton';
import { PROFILE } from '../../../../test-support/profileFixtures';
import { renderScreen } from '../../../../test-support/renderScreen';

test('shares a file named for the Brasília date', async () => {
  const driverData = { exportedAt: '2027-01-09T01:00:00Z', profile: PROFILE };
  const { user, device } = await renderScreen('DataExport', {
    responses: { 'POST /profile/export': driverData },
  });

  await pressButton(user, 'Gerar arquivo');
  await enterPin(user, '481629');
  await pressButton(user, 'Salvar ou enviar');

  const [{ fileName, content }] = device.controls.state.sharedItems;
  expect(fileName).toBe('trecho-meus-dados-2027-01-08.json');
  expect(JSON.parse(content)).toEqual(driverData);
});

test('disables the export offline', async () => {
  await renderScreen('DataExport', { isOnline: false });

  expect(screen.getByRole('button', { name: 'Gerar arquivo' })).toBeDisabled();
});
