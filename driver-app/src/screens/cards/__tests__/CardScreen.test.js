import { act, screen, waitFor } from '@testing-library/react-native';

import {
  buildAuthorisation,
  buildCardOverview,
  buildPhysicalCard,
  buildVirtualCard,
} from '../../../../test-support/cardFixtures';
import { enterPin } from '../../../../test-support/enterPin';
import { SERVER_TIME } from '../../../../test-support/fixtures';
import { pressButton } from '../../../../test-support/pressButton';
import { readStoredText } from '../../../../test-support/readStoredText';
import { renderScreen } from '../../../../test-support/renderScreen';
import { buildReceipt } from '../../../../test-support/statementFixtures';
import { createProblem, NETWORK_ERROR } from '../../../../test-support/stubServer';

const FROZEN_CARD = buildVirtualCard({ status: 'frozen' });

function renderCards(overview, { responses, ...options } = {}) {
  return renderScreen('Card', {
    responses: { 'GET /cards': buildCardOverview(overview), ...responses },
    ...options,
  });
}

const findFreezeSwitch = (state) =>
  screen.findByRole('switch', { name: 'Bloqueio temporário', ...state });

test('freezes the card during a PIN lock', async () => {
  const { server, user } = await renderCards(
    {},
    {
      account: { pinLockedUntil: '2027-01-08T13:00:00Z' },
      responses: { 'POST /card/freeze': FROZEN_CARD },
    },
  );
  const freezeSwitch = await findFreezeSwitch();
  server.setResponse('GET /cards', buildCardOverview({ virtualCard: FROZEN_CARD }));

  await user.press(freezeSwitch);

  await findFreezeSwitch({ checked: true });
  expect(server.getRequests('POST /card/freeze')[0].body).toEqual({ cardId: 'virtual-1' });
});

test('does not show a freeze that got no response as done', async () => {
  const { user } = await renderCards({}, { responses: { 'POST /card/freeze': NETWORK_ERROR } });

  await user.press(await findFreezeSwitch());

  expect(await screen.findByText(/Bloqueio não confirmado/)).toBeOnTheScreen();
  expect(await findFreezeSwitch()).not.toBeChecked();
});

test('disables unfreezing on a blocked account', async () => {
  await renderCards({ virtualCard: FROZEN_CARD }, { account: { status: 'blocked' } });

  expect(await findFreezeSwitch()).toBeDisabled();
});

test('shows the stored card after an offline restart', async () => {
  const { device, restart, setOnline, user } = await renderCards();
  await waitFor(() => expect(readStoredText(device)).toContain('virtual-1'));
  await setOnline(false);
  await restart();

  await user.press(await screen.findByRole('tab', { name: 'Perfil' }));
  await pressButton(user, 'Meu cartão');

  expect(await screen.findByRole('img', { name: 'Cartão virtual, final 4821' })).toBeOnTheScreen();
  expect(await findFreezeSwitch()).toBeDisabled();
});

test('replaces the virtual card after the PIN', async () => {
  const newCard = buildVirtualCard({ id: 'virtual-2', last4: '9042' });
  const { server, user } = await renderCards({}, { responses: { 'POST /card/replace': newCard } });
  await pressButton(user, /Gerar novo cartão/);
  await pressButton(user, 'Trocar de cartão');
  server.setResponse('GET /cards', buildCardOverview({ virtualCard: newCard }));

  await enterPin(user, '284617');

  await screen.findByRole('img', { name: 'Cartão virtual, final 9042' });
  expect(server.getRequests('POST /card/replace')[0].body).toEqual({
    cardId: 'virtual-1',
    pin: '284617',
  });
});

test('offers no control for a card that is not yet issued', async () => {
  await renderCards({ virtualCard: buildVirtualCard({ status: 'requested', last4: null }) });

  await screen.findByText(/Estamos gerando seu cartão/);
  expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
});

test('tells an applicant that the card comes with approval', async () => {
  await renderCards({ virtualCard: null }, { account: { kycStatus: 'pending_review' } });

  expect(await screen.findByText('Seu cartão vem com a conta')).toBeOnTheScreen();
});

test('loads the card on retry', async () => {
  const { server, user } = await renderCards(
    {},
    { responses: { 'GET /cards': createProblem(429, 'rate_limited') } },
  );
  await screen.findByText('Tentar de novo');
  server.setResponse('GET /cards', buildCardOverview());

  await pressButton(user, 'Tentar de novo');

  expect(await findFreezeSwitch()).toBeOnTheScreen();
});

test("lists yesterday's decline with its reason and no alert", async () => {
  await renderCards({
    authorisations: [
      buildAuthorisation({ status: 'declined', declineReason: 'incorrect_card_pin' }),
    ],
  });

  expect(await screen.findByText(/Senha do cartão errada/)).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('alerts to a decline that has just happened', async () => {
  const decline = {
    status: 'declined',
    declineReason: 'insufficient_funds',
    amountCents: 4890,
    createdAt: SERVER_TIME,
  };
  await renderCards({ authorisations: [buildAuthorisation(decline)] });

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Compra recusada: R$ 48,90. Saldo insuficiente.',
  );
});

test('shows when a hold expires', async () => {
  await renderCards({
    authorisations: [buildAuthorisation({ status: 'held', expiresAt: '2027-01-14T15:30:00Z' })],
  });

  expect(await screen.findByText(/até 14\/01\/2027/)).toBeOnTheScreen();
});

test('shows the receivable', async () => {
  await renderCards({}, { account: { receivableCents: 1250 } });

  expect(await screen.findByText(/R\$ 12,50 a devolver/)).toBeOnTheScreen();
});

test("a purchase opens its receipt, with the card's last digits and the refunded part", async () => {
  const card = { kind: 'virtual', last4: '4821', merchantCity: 'Jaciara', refundedCents: 900 };
  const purchase = buildAuthorisation({
    status: 'captured',
    capturedCents: 4890,
    transactionId: 'transaction-1',
  });
  const { user } = await renderCards(
    { authorisations: [purchase] },
    { responses: { 'GET /transactions/transaction-1': buildReceipt({ type: 'card', card }) } },
  );

  await pressButton(user, /Restaurante Boa Viagem/);

  expect(await screen.findByText('Virtual, final 4821')).toBeOnTheScreen();
  expect(screen.getByText('R$ 9,00')).toBeOnTheScreen();
});

test('a notification about the physical card selects its tab', async () => {
  const { device } = await renderCards({ physicalCard: buildPhysicalCard({ id: 'physical-1' }) });

  await act(() =>
    device.controls.tapNotification({ subjectType: 'card', subjectId: 'physical-1' }),
  );

  expect(await screen.findByRole('tab', { name: 'Físico' })).toBeSelected();
});
