import { screen } from '@testing-library/react-native';

import { buildCardOverview, buildPhysicalCard } from '../../../../test-support/cardFixtures';
import { enterPin } from '../../../../test-support/enterPin';
import { fillField } from '../../../../test-support/fillField';
import { pressButton } from '../../../../test-support/pressButton';
import { PROFILE } from '../../../../test-support/profileFixtures';
import { renderScreen } from '../../../../test-support/renderScreen';
import { createProblem, NETWORK_ERROR } from '../../../../test-support/stubServer';

const PIN = '284617';
const ACTIVE_CARD = buildPhysicalCard();
const DELIVERED_CARD = buildPhysicalCard({ status: 'inactive', last4: null });
const STATION_ADDRESS = { cep: '78550-000', street: 'BR-163', city: 'Sinop', uf: 'MT' };

function renderPhysicalCard(physicalCard, responses) {
  return renderScreen('Card', {
    params: { kind: 'physical' },
    responses: {
      'GET /cards': buildCardOverview({ physicalCard }),
      'GET /profile': PROFILE,
      'GET /addresses/:cep': STATION_ADDRESS,
      'POST /card/:action': ACTIVE_CARD,
      'PUT /card/pin': null,
      ...responses,
    },
  });
}

/** Waits until the flow has returned to the card screen, and returns the body of its last call. */
async function findSubmittedBody(server, route) {
  await screen.findByRole('tab', { name: 'Físico', selected: true });
  return server.getRequests(route).at(-1).body;
}

async function enterCodes(user, codes) {
  for (const code of codes) await enterPin(user, code);
}

async function openAddressForm(user) {
  await pressButton(user, 'Pedir cartão físico');
  await user.press(await screen.findByRole('radio', { name: /Em outro lugar/ }));
}

async function enterStationAddress(user) {
  await openAddressForm(user);
  await fillField(user, 'CEP', STATION_ADDRESS.cep);
  await screen.findByDisplayValue(STATION_ADDRESS.city);
  await fillField(user, 'Número', 'S/N');
}

test("orders the card to the profile's address", async () => {
  const { server, user } = await renderPhysicalCard();
  await pressButton(user, 'Pedir cartão físico');

  await pressButton(user, 'Confirmar pedido');

  expect(await findSubmittedBody(server, 'POST /card/request')).toEqual({
    address: PROFILE.address,
  });
});

test('orders the card to another address', async () => {
  const { server, user } = await renderPhysicalCard();
  await enterStationAddress(user);

  await pressButton(user, 'Confirmar pedido');

  const { address } = await findSubmittedBody(server, 'POST /card/request');
  expect(address).toMatchObject({ ...STATION_ADDRESS, number: 'S/N' });
});

test('does not send an incomplete address', async () => {
  const { server, user } = await renderPhysicalCard();
  await openAddressForm(user);

  await pressButton(user, 'Confirmar pedido');

  await screen.findByText('Digite o CEP.');
  expect(server.getRequests('POST /card/request')).toHaveLength(0);
});

test("shows the server's address error at its field", async () => {
  const fieldErrors = { 'address.number': 'Confira o número.' };
  const { user } = await renderPhysicalCard(null, {
    'POST /card/request': createProblem(422, 'validation_failed', 'Confira os dados.', {
      fieldErrors,
    }),
  });
  await enterStationAddress(user);

  await pressButton(user, 'Confirmar pedido');

  expect(await screen.findByText('Confira o número.')).toBeOnTheScreen();
});

test('copies the tracking code', async () => {
  const shipment = { status: 'shipped', shippingStatus: 'shipped', trackingCode: 'TR163364116BR' };
  const { device, user } = await renderPhysicalCard(buildPhysicalCard(shipment));

  await pressButton(user, /Rastreio/);

  expect(device.controls.state.clipboardText).toBe('TR163364116BR');
});

test('activates the card with its last digits, a card PIN and the PIN', async () => {
  const { server, user } = await renderPhysicalCard(DELIVERED_CARD);
  await pressButton(user, 'Ativar cartão');

  await enterCodes(user, ['7305', '3058', '3058', PIN]);

  expect(await findSubmittedBody(server, 'POST /card/activate')).toEqual({
    cardId: 'physical-1',
    last4: '7305',
    cardPin: '3058',
    pin: PIN,
  });
});

test('keeps the card PIN after incorrect last digits', async () => {
  const fieldErrors = { last4: 'Final incorreto.' };
  const { server, user } = await renderPhysicalCard(DELIVERED_CARD, {
    'POST /card/activate': createProblem(422, 'validation_failed', 'Confira os dados.', {
      fieldErrors,
    }),
  });
  await pressButton(user, 'Ativar cartão');
  await enterCodes(user, ['7350', '3058', '3058', PIN]);
  await screen.findByText('Final incorreto.');
  server.setResponse('POST /card/activate', ACTIVE_CARD);

  await enterCodes(user, ['7305', PIN]);

  expect(await findSubmittedBody(server, 'POST /card/activate')).toMatchObject({
    last4: '7305',
    cardPin: '3058',
  });
});

test('changes the card PIN', async () => {
  const { server, user } = await renderPhysicalCard(ACTIVE_CARD);
  await pressButton(user, /Trocar senha do cartão/);

  await enterCodes(user, ['9173', '9173', PIN]);

  expect(await findSubmittedBody(server, 'PUT /card/pin')).toEqual({
    cardId: 'physical-1',
    cardPin: '9173',
    pin: PIN,
  });
});

test('refuses a sequence as the card PIN', async () => {
  const { user } = await renderPhysicalCard(ACTIVE_CARD);
  await pressButton(user, /Trocar senha do cartão/);

  await enterPin(user, '1234');

  expect(await screen.findByText('Não use números em sequência.')).toBeOnTheScreen();
});

test('asks to repeat a card PIN change that got no response', async () => {
  const { user } = await renderPhysicalCard(ACTIVE_CARD, { 'PUT /card/pin': NETWORK_ERROR });
  await pressButton(user, /Trocar senha do cartão/);

  await enterCodes(user, ['9173', '9173', PIN]);

  expect(await screen.findByText(/A senha pode ter mudado/)).toBeOnTheScreen();
});

test('replaces a lost card after the PIN', async () => {
  const { server, user } = await renderPhysicalCard(ACTIVE_CARD);
  await pressButton(user, /Pedir outro cartão/);
  await pressButton(user, 'Confirmar pedido');

  await enterPin(user, PIN);

  expect(await findSubmittedBody(server, 'POST /card/replace')).toEqual({
    cardId: 'physical-1',
    address: PROFILE.address,
    pin: PIN,
  });
});
