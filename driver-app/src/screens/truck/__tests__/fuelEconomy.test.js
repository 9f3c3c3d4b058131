import { screen } from '@testing-library/react-native';

import { fillField } from '../../../../test-support/fillField';
import { buildFillUp } from '../../../../test-support/fuelFixtures';
import { pressButton } from '../../../../test-support/pressButton';
import { renderScreen } from '../../../../test-support/renderScreen';
import { createProblem } from '../../../../test-support/stubServer';

const SAVE_ROUTE = 'PUT /fuel/:id/odometer';
const MONTHS = [
  {
    month: '2026-12',
    fillUpCount: 6,
    litresMilli: 2_400_000,
    spentCents: 1_485_600,
    kmPerLitre: 2.38,
  },
  { month: '2027-01', fillUpCount: 1, litresMilli: 412_380, spentCents: 255_263, kmPerLitre: null },
];

function renderEconomy(overrides) {
  return renderScreen('FuelEconomy', {
    responses: {
      'GET /fuel/economy': {
        months: MONTHS,
        items: [buildFillUp()],
        nextCursor: null,
        ...overrides,
      },
      'GET /fuel/:id/odometer': buildFillUp(),
      [SAVE_ROUTE]: buildFillUp(),
    },
  });
}

async function submitReading(user, text) {
  await user.press(await screen.findByText('Anotar km'));
  await fillField(user, 'Km no painel', text);
  await pressButton(user, 'Salvar');
}

test('shows the average and the cost of a kilometre', async () => {
  await renderEconomy({ kmPerLitre: 2.412, centsPerKm: 257 });

  expect(await screen.findByText('2,41 km/L')).toBeOnTheScreen();
  expect(screen.getByText('R$ 2,57/km')).toBeOnTheScreen();
});

test('explains what an average needs', async () => {
  await renderEconomy({ kmPerLitre: null });

  expect(await screen.findByText(/dois abastecimentos de tanque cheio/)).toBeOnTheScreen();
});

test('charts the selected metric', async () => {
  const { user } = await renderEconomy();

  await user.press(await screen.findByRole('tab', { name: 'km/L' }));

  expect(screen.getByLabelText('dezembro: 2,38 km/L')).toBeOnTheScreen();
  expect(screen.getByLabelText('janeiro: sem dados')).toBeOnTheScreen();
});

test("a bar opens its month's figures", async () => {
  const { user } = await renderEconomy();

  await user.press(await screen.findByRole('radio', { name: /dezembro/ }));

  expect(screen.getByText('R$ 14.856,00')).toBeOnTheScreen();
});

test('saves a reading with a thousands separator', async () => {
  const { user, server } = await renderEconomy();

  await submitReading(user, '482.310');
  await screen.findByRole('heading', { name: 'Consumo' });

  expect(server.getRequests(SAVE_ROUTE)[0].body).toEqual({ odometerKm: 482_310, isFullTank: true });
});

test('resends a questioned reading once the driver confirms it', async () => {
  const { user, server } = await renderEconomy();
  server.setResponse(
    SAVE_ROUTE,
    createProblem(422, 'odometer_out_of_order', 'Menor que a anterior'),
  );
  await submitReading(user, '1200');
  await screen.findByText('Menor que a anterior');

  server.setResponse(SAVE_ROUTE, buildFillUp());
  await pressButton(user, 'Sim, está certo');
  await screen.findByText('Quilometragem salva.');

  expect(server.getRequests(SAVE_ROUTE)[1].body).toMatchObject({
    odometerKm: 1200,
    isConfirmed: true,
  });
});
