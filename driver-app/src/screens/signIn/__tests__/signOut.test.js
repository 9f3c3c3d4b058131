import { act, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../../test-support/pressButton';
import { readStoredText } from '../../../../test-support/readStoredText';
import { renderComponent, renderScreen } from '../../../../test-support/renderScreen';
import { createProblem } from '../../../../test-support/stubServer';
import SignOutButton from '../SignOutButton';

async function signOut(user) {
  await pressButton(user, 'Sair da conta');
  await pressButton(user, 'Sair');
}

test('ends the session on the server', async () => {
  const { user, server } = await renderComponent(<SignOutButton />);

  await signOut(user);

  await waitFor(() =>
    expect(server.getRequests('DELETE /auth/session')).toMatchObject([
      { headers: { authorization: 'Bearer test-token' } },
    ]),
  );
});

test('wipes the token, the account and the fuel code while offline', async () => {
  const { user, device, services } = await renderComponent(<SignOutButton />, {
    account: { name: 'Marta Prado' },
    isOnline: false,
  });
  await services.stores.fuelCode.setState({ reservation: { fuelCode: '482915730266' } });

  await signOut(user);

  expect(readStoredText(device)).not.toMatch(/test-token|Marta Prado|482915730266/);
});

describe('the push token', () => {
  async function signOutRegisteredPhone({ isOnline }) {
    const app = await renderComponent(<SignOutButton />, { isOnline });
    await app.device.push.getToken();
    await signOut(app.user);
    return app;
  }

  test('is revoked at sign-out', async () => {
    const { device } = await signOutRegisteredPhone({ isOnline: true });

    expect(device.controls.state.isPushRegistered).toBe(false);
  });

  test('is revoked when the connection returns after an offline sign-out', async () => {
    const { device, setOnline } = await signOutRegisteredPhone({ isOnline: false });
    expect(device.controls.state.isPushRegistered).toBe(true);

    await setOnline(true);

    expect(device.controls.state.isPushRegistered).toBe(false);
  });

  test('is revoked at the first online launch after an offline sign-out', async () => {
    const { device, restart } = await signOutRegisteredPhone({ isOnline: false });
    device.controls.state.isConnected = true;

    await restart();

    await waitFor(() => expect(device.controls.state.isPushRegistered).toBe(false));
  });
});

test('keeps the session after a 401 that is not from the server', async () => {
  const { server, refreshData } = await renderScreen('Home');
  server.setResponse('GET /account', () => new Response('<html>Proxy</html>', { status: 401 }));

  await refreshData();

  expect(screen.getByText('Saldo disponível')).toBeOnTheScreen();
});

test('warns first while a payment is processing', async () => {
  const { user, services } = await renderComponent(<SignOutButton />, { isOnline: false });
  await act(() => services.stores.payments.setState({ attempts: [{ status: 'unknown' }] }));

  await pressButton(user, 'Sair da conta');

  expect(screen.getByText('Há um pagamento processando.')).toBeOnTheScreen();
});

test.each([
  ['replaced', 'Sua conta foi aberta em outro celular.'],
  ['reported_stolen', 'Este celular foi desconectado.'],
  [undefined, 'Seu acesso expirou.'],
])('explains a session that the server ended with endReason %s', async (endReason, notice) => {
  const { server, refreshData } = await renderScreen('Home');
  server.setResponse('GET /account', createProblem(401, 'invalid_token', '', { endReason }));

  await refreshData();

  expect(await screen.findByText(notice)).toBeOnTheScreen();
  expect(screen.queryByText('Saldo disponível')).not.toBeOnTheScreen();
});
