import { act, screen } from '@testing-library/react-native';

import { fillField } from '../../../../test-support/fillField';
import { buildPump, TRUCK } from '../../../../test-support/fuelFixtures';
import { pressButton } from '../../../../test-support/pressButton';
import { renderScreen } from '../../../../test-support/renderScreen';
import { createProblem, NETWORK_ERROR } from '../../../../test-support/stubServer';

const LOOKUP_ROUTE = 'GET /fuel/pumps/:pumpCode';

function renderLookupScreen(routeName, { lookupResponse = buildPump(), preset } = {}) {
  const responses = { [LOOKUP_ROUTE]: lookupResponse, 'GET /truck': TRUCK };
  return renderScreen(routeName, { responses, preset });
}

async function scanFrames(device, texts) {
  await screen.findByTestId('scanner-view');
  await act(() => texts.forEach(device.controls.scanCode));
}

async function submitTypedCode(user, text) {
  await fillField(user, 'Código da bomba', text);
  await pressButton(user, 'Continuar');
}

test('looks a pump up once when the camera reports it on several frames', async () => {
  const { device, server } = await renderLookupScreen('PumpScanner');

  await scanFrames(device, ['12345674', '12345674', '12345674']);
  await screen.findByRole('heading', { name: 'Bomba 4' });

  expect(server.getRequests(LOOKUP_ROUTE)).toHaveLength(1);
});

test('explains a QR that holds no pump code', async () => {
  const { device } = await renderLookupScreen('PumpScanner');

  await scanFrames(device, ['https://example.com/12345674']);

  expect(screen.getByRole('alert')).toHaveTextContent(/não é de uma bomba parceira/);
});

test('retries a lookup that failed in transport', async () => {
  const { device, server, user } = await renderLookupScreen('PumpScanner', {
    lookupResponse: NETWORK_ERROR,
  });
  await scanFrames(device, ['12345674']);
  const retryButton = await screen.findByRole('button', { name: 'Tentar de novo' });

  server.setResponse(LOOKUP_ROUTE, buildPump());
  await user.press(retryButton);

  expect(await screen.findByRole('heading', { name: 'Bomba 4' })).toBeOnTheScreen();
});

test('takes a typed code with separators when the camera is blocked', async () => {
  const { user, server } = await renderLookupScreen('PumpScanner', {
    preset: { permissions: { camera: 'blocked' } },
  });

  await pressButton(user, 'Digitar o código');
  await submitTypedCode(user, ' 1234-5674 ');
  await screen.findByRole('heading', { name: 'Bomba 4' });

  expect(server.getRequests(LOOKUP_ROUTE)[0].path).toBe('/fuel/pumps/12345674');
});

test.each(['1234567', '123456745'])('refuses the typed code %s for its length', async (text) => {
  const { user } = await renderLookupScreen('PumpCode');

  await submitTypedCode(user, text);

  expect(await screen.findByRole('alert')).toHaveTextContent('O código da bomba tem 8 números.');
});

test("shows the server's refusal of a typed code", async () => {
  const { user } = await renderLookupScreen('PumpCode', {
    lookupResponse: createProblem(404, 'not_found', 'Bomba não encontrada'),
  });

  await submitTypedCode(user, '12345674');

  expect(await screen.findByRole('alert')).toHaveTextContent('Bomba não encontrada');
});
