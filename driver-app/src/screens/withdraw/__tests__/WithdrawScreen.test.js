import { screen } from '@testing-library/react-native';

import { buildCardOverview, buildPhysicalCard } from '../../../../test-support/cardFixtures';
import { pressButton } from '../../../../test-support/pressButton';
import { renderScreen } from '../../../../test-support/renderScreen';

const ATM = {
  id: 'atm-1',
  name: 'Caixa 24h Posto Serra Azul',
  address: 'Loja de conveniência',
  highway: 'BR-163',
  highwayKm: 118,
  city: 'Rondonópolis',
  uf: 'MT',
  lat: -16.4668,
  lng: -54.6379,
};

function renderWithdraw({ physicalCard = buildPhysicalCard(), ...options } = {}) {
  return renderScreen('Withdraw', {
    responses: {
      'GET /atms': { items: [ATM], nextCursor: null },
      'GET /cards': buildCardOverview({ physicalCard }),
    },
    ...options,
  });
}

test('opens an ATM in the maps app', async () => {
  const { device, user } = await renderWithdraw();

  await pressButton(user, /Posto Serra Azul/);

  expect(device.controls.state.openedMaps).toEqual([
    { lat: -16.4668, lng: -54.6379, label: ATM.name },
  ]);
});

test('searches by highway when location is denied', async () => {
  const { server, user } = await renderWithdraw({
    preset: { permissions: { location: 'denied' } },
  });

  await user.paste(await screen.findByPlaceholderText('Cidade ou rodovia'), 'BR-163');

  await screen.findByText(ATM.name);
  expect(server.getRequests('GET /atms').map(({ query }) => query)).toEqual([{ query: 'BR-163' }]);
});

test('lists the bundled ATMs with their age while offline', async () => {
  const locationSnapshot = { exportedAt: '2027-01-07T15:00:00Z', stations: [], atms: [ATM] };
  await renderWithdraw({ isOnline: false, preset: { locationSnapshot } });

  expect(await screen.findByText(ATM.name)).toBeOnTheScreen();
  expect(screen.getByText(/Atualizado ontem às 12:00/)).toBeOnTheScreen();
});

test('explains the steps of a withdrawal', async () => {
  const { user } = await renderWithdraw();

  await pressButton(user, 'Como funciona');

  expect(screen.getByText('Sai do seu saldo, sem tarifa')).toBeOnTheScreen();
});

test.each([
  ['missing', null, 'Pedir cartão físico', 'CardRequest'],
  [
    'shipped',
    buildPhysicalCard({ status: 'shipped', shippingStatus: 'shipped' }),
    'Ver a entrega',
    'Card',
  ],
  ['delivered', buildPhysicalCard({ status: 'inactive' }), 'Ativar cartão', 'CardActivation'],
  ['frozen', buildPhysicalCard({ status: 'frozen' }), 'Ver o cartão', 'Card'],
])('leads to the next step for a %s card', async (_state, physicalCard, label, routeName) => {
  const { getCurrentRoute, user } = await renderWithdraw({ physicalCard });

  await pressButton(user, label);

  expect(getCurrentRoute().name).toBe(routeName);
});
