import { screen } from '@testing-library/react-native';

import { enterAmount } from '../../../../test-support/enterAmount';
import { enterPin } from '../../../../test-support/enterPin';
import { buildLimit } from '../../../../test-support/pixFixtures';
import { pressButton } from '../../../../test-support/pressButton';
import { renderScreen } from '../../../../test-support/renderScreen';

const PIN = '481629';
const PENDING_INCREASE = { limitCents: 800_000, effectiveAt: '2027-01-09T12:30:00Z' };

function renderLimits(dailyOverrides) {
  const limits = {
    daily: buildLimit(dailyOverrides),
    night: buildLimit({ period: 'night', limitCents: 100_000, isInForce: false }),
  };
  return renderScreen('PixLimits', {
    responses: { 'GET /pix/limits': limits, 'PUT /pix/limits/:period': limits },
  });
}

test('shows what is used and what is left', async () => {
  await renderLimits({ usedCents: 18_000, remainingCents: 482_000 });

  expect(await screen.findByText('Usado: R$ 180,00')).toBeOnTheScreen();
  expect(screen.getByText('Livre: R$ 4.820,00')).toBeOnTheScreen();
});

test('shows when a pending increase takes effect', async () => {
  await renderLimits({ pendingIncrease: PENDING_INCREASE });

  expect(await screen.findByText('Sobe para R$ 8.000,00 amanhã às 09:30.')).toBeOnTheScreen();
});

test('cancelling an increase asks for the current limit', async () => {
  const { user, server } = await renderLimits({ pendingIncrease: PENDING_INCREASE });

  await pressButton(user, 'Cancelar aumento');
  await enterPin(user, PIN);

  await screen.findByText('Aumento cancelado.');
  expect(server.getRequests('PUT /pix/limits/daily')[0].body.limitCents).toBe(500_000);
});

test('a lower night limit is saved with the PIN', async () => {
  const { user, server } = await renderLimits();

  await pressButton(user, 'Alterar limite noturno');
  await enterAmount(user, 20_000);
  await pressButton(user, 'Salvar limite');
  await enterPin(user, PIN);

  await screen.findByText('Limite alterado.');
  const [request] = server.getRequests('PUT /pix/limits/night');
  expect(request.body).toEqual({ limitCents: 20_000, pin: PIN });
});

test('a higher limit says that it takes 24 hours', async () => {
  const { user } = await renderLimits();

  await pressButton(user, 'Alterar limite diário');
  await enterAmount(user, 500_001);

  expect(screen.getByText('Vale daqui a 24 horas')).toBeOnTheScreen();
});
