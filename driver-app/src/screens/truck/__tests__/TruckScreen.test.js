import { screen, waitFor } from '@testing-library/react-native';

import { fillField } from '../../../../test-support/fillField';
import { TRUCK } from '../../../../test-support/fuelFixtures';
import { pressButton } from '../../../../test-support/pressButton';
import { renderScreen } from '../../../../test-support/renderScreen';
import { createProblem } from '../../../../test-support/stubServer';

const TANK_LABEL = 'Tamanho do tanque';

async function renderTruck({ truck = null, saveResponse = TRUCK } = {}) {
  const app = await renderScreen('Truck', {
    responses: {
      'GET /truck': () => Response.json(truck),
      'PUT /truck': saveResponse,
      'DELETE /truck': null,
    },
  });
  await screen.findByLabelText(TANK_LABEL);
  return app;
}

async function submitTruck(user, { tank, plate = '' }) {
  await fillField(user, TANK_LABEL, tank);
  await fillField(user, 'Placa (opcional)', plate);
  await pressButton(user, 'Salvar');
}

test('saves a plate and a tank size as people write them', async () => {
  const { user, server, getCurrentRoute } = await renderTruck();

  await submitTruck(user, { tank: '1.200 L', plate: 'rtd-4e19' });
  await waitFor(() => expect(getCurrentRoute().name).toBe('Home'));

  expect(server.getRequests('PUT /truck')[0].body).toEqual({
    plate: 'RTD4E19',
    tankLitres: 1200,
    fuelType: 'diesel_s10',
  });
});

test.each([
  [{ tank: '' }, 'Informe quantos litros cabem.'],
  [{ tank: '3001' }, 'Informe de 20 a 3.000 litros.'],
  [{ tank: 'cheio' }, 'Use só números.'],
  [{ tank: '600', plate: 'RTD4' }, /Confira a placa/],
])('refuses %j', async (values, expectedMessage) => {
  const { user } = await renderTruck();

  await submitTruck(user, values);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('keeps the typed values when the save fails', async () => {
  const { user } = await renderTruck({
    saveResponse: createProblem(429, 'rate_limited', 'Aguarde'),
  });

  await submitTruck(user, { tank: '600' });
  await screen.findByText('Aguarde');

  expect(screen.getByLabelText(TANK_LABEL)).toHaveDisplayValue('600');
});

test('asks before discarding changes', async () => {
  const { user } = await renderTruck();

  await fillField(user, TANK_LABEL, '600');
  await pressButton(user, 'Voltar');

  expect(screen.getByRole('heading', { name: 'Sair sem salvar?' })).toBeOnTheScreen();
});

test('removes the truck after a confirmation', async () => {
  const { user, server } = await renderTruck({ truck: TRUCK });

  await pressButton(user, 'Remover caminhão');
  await pressButton(user, 'Sim, remover');
  await screen.findByText('Caminhão removido.');

  expect(server.getRequests('DELETE /truck')).toHaveLength(1);
});
