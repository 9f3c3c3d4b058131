import { screen } from '@testing-library/react-native';

import { enterPin } from '../../../../test-support/enterPin';
import { buildFuelOrder, buildPump, TRUCK } from '../../../../test-support/fuelFixtures';
import { pressButton } from '../../../../test-support/pressButton';
import { renderScreen } from '../../../../test-support/renderScreen';
import { createProblem } from '../../../../test-support/stubServer';

const getButton = (name) => screen.getByRole('button', { name });

async function renderFuelAmount({ station, truck = TRUCK, account } = {}) {
  const pump = buildPump(station);
  const app = await renderScreen('FuelAmount', {
    params: { pump },
    account,
    responses: {
      'GET /truck': () => Response.json(truck),
      'GET /fuel/pumps/:pumpCode': pump,
      'GET /fuel/:id': buildFuelOrder(),
      'POST /fuel/authorise': buildFuelOrder(),
    },
  });
  await app.refreshData();
  return app;
}

async function authorisePreset(user, presetLabel) {
  await pressButton(user, presetLabel);
  await pressButton(user, 'Liberar bomba');
  await enterPin(user, '481629');
}

test('authorises the chosen fuel at the price shown', async () => {
  const { user, server } = await renderFuelAmount({ station: { dieselS500Cents: 605 } });

  await user.press(screen.getByRole('radio', { name: /S500/ }));
  await authorisePreset(user, 'R$ 1.000');
  await screen.findByRole('heading', { name: 'Bomba liberada' });

  expect(server.getRequests('POST /fuel/authorise')[0].body).toEqual({
    pumpCode: '12345674',
    fuelType: 'diesel_s500',
    maxCents: 100_000,
    shownPriceCents: 605,
    pin: '481629',
  });
});

test('estimates the litres and the cashback', async () => {
  const { user } = await renderFuelAmount({
    station: { dieselS10Cents: 625, cashbackCentsPerLitre: 10 },
  });

  await pressButton(user, 'R$ 2.000');

  expect(screen.getByText('Cerca de 320 L · até R$ 32,00 de volta')).toBeOnTheScreen();
});

test('"Completar" enters the price of a full tank', async () => {
  const { user } = await renderFuelAmount({
    station: { dieselS10Cents: 619 },
    truck: { ...TRUCK, tankLitres: 600 },
  });

  await pressButton(user, 'Completar');

  expect(screen.getByText('R$ 3.714,00')).toBeOnTheScreen();
});

test('"Completar" is capped at the available balance', async () => {
  const { user } = await renderFuelAmount({ account: { availableCents: 91_250 } });

  await pressButton(user, 'Completar');

  expect(screen.getByText('R$ 912,50')).toBeOnTheScreen();
});

test('"Completar" leads to the truck form when no truck is registered', async () => {
  const { user, getCurrentRoute } = await renderFuelAmount({ truck: null });

  await pressButton(user, 'Completar');
  await pressButton(user, 'Cadastrar caminhão');

  expect(getCurrentRoute().name).toBe('Truck');
});

test('refuses an amount above the available balance before the PIN', async () => {
  const { user } = await renderFuelAmount({ account: { availableCents: 99_999 } });

  await pressButton(user, 'R$ 1.000');

  expect(screen.getByText('Saldo insuficiente')).toBeOnTheScreen();
  expect(getButton('Liberar bomba')).toBeDisabled();
});

test.each([
  ['the station is disconnected', { station: { isOnline: false } }],
  ['another order is authorised', { account: { openFuelOrders: [buildFuelOrder()] } }],
])('cannot authorise while %s', async (_condition, options) => {
  const { user } = await renderFuelAmount(options);

  await pressButton(user, 'R$ 1.000');

  expect(getButton('Liberar bomba')).toBeDisabled();
});

test('shows the new price after a price_changed refusal', async () => {
  const { user, server } = await renderFuelAmount();
  server.setResponse('POST /fuel/authorise', createProblem(409, 'price_changed', 'O preço mudou'));
  server.setResponse('GET /fuel/pumps/:pumpCode', buildPump({ dieselS10Cents: 649 }));

  await authorisePreset(user, 'R$ 1.000');

  expect(await screen.findByText('O preço mudou')).toBeOnTheScreen();
  expect(await screen.findByText('R$ 6,49/L')).toBeOnTheScreen();
});
