import { screen, waitFor } from '@testing-library/react-native';

import { enterPin } from '../../../../test-support/enterPin';
import { renderScreen } from '../../../../test-support/renderScreen';

const getCloseButton = () => screen.getByRole('button', { name: 'Encerrar minha conta' });

async function renderClosure(blockers) {
  const app = await renderScreen('CloseAccount', {
    responses: { 'GET /account/closure': { blockers }, 'POST /account/closure': null },
  });
  await waitFor(getCloseButton);
  return app;
}

test('lists each blocker with its amount', async () => {
  await renderClosure([
    { kind: 'balance', amountCents: 1 },
    { kind: 'pending_cashback', amountCents: 1205 },
  ]);

  for (const text of ['Saldo na conta', 'R$ 0,01', 'Cashback a receber', 'R$ 12,05']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('allows closure only once the last blocker is gone', async () => {
  const { server, refreshData } = await renderClosure([{ kind: 'holds', amountCents: 80_000 }]);
  expect(getCloseButton()).toBeDisabled();

  server.setResponse('GET /account/closure', { blockers: [] });
  await refreshData();

  await waitFor(() => expect(getCloseButton()).toBeEnabled());
});

test('signs out with a notice after closure', async () => {
  const { user, services } = await renderClosure([]);

  await user.press(getCloseButton());
  await enterPin(user, '481629');

  expect(await screen.findByText(/Sua conta foi encerrada/)).toBeOnTheScreen();
  expect(services.stores.session.getState().token).toBeNull();
});
