import { act, screen, waitFor } from '@testing-library/react-native';

import { buildCardOverview } from '../../../../test-support/cardFixtures';
import { enterPin } from '../../../../test-support/enterPin';
import { pressButton } from '../../../../test-support/pressButton';
import { readStoredText } from '../../../../test-support/readStoredText';
import { renderScreen } from '../../../../test-support/renderScreen';
import { createProblem } from '../../../../test-support/stubServer';

const DETAILS = { number: '9999310577264821', expiry: '01/32', securityCode: '739' };
const DISPLAYED_NUMBER = '9999 3105 7726 4821';

afterEach(() => {
  jest.useRealTimers();
  jest.spyOn(Date, 'now').mockRestore();
});

async function requestDetails(response) {
  const app = await renderScreen('Card', {
    responses: { 'GET /cards': buildCardOverview(), 'POST /card/details': response },
  });
  await pressButton(app.user, /Ver dados do cartão/);
  await enterPin(app.user, '284617');
  return app;
}

async function revealDetails() {
  const app = await requestDetails(DETAILS);
  await screen.findByText(DISPLAYED_NUMBER);
  return app;
}

test('copies the number without spaces', async () => {
  const { device, user } = await revealDetails();

  await pressButton(user, 'Copiar número');

  expect(device.controls.state.clipboardText).toBe('9999310577264821');
});

test('blocks screenshots until the details are hidden', async () => {
  const { device, user } = await revealDetails();
  expect(device.controls.state.isCaptureBlocked).toBe(true);

  await pressButton(user, 'Esconder dados');

  expect(device.controls.state.isCaptureBlocked).toBe(false);
});

test('hides the details after 60 seconds', async () => {
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  await revealDetails();

  await act(() => jest.advanceTimersByTime(50_000));
  expect(screen.getByText(DISPLAYED_NUMBER)).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTime(10_000));
  expect(screen.queryByText(DISPLAYED_NUMBER)).not.toBeOnTheScreen();
});

async function returnFromBackground({ controls }, elapsedSeconds) {
  await act(() => controls.setForeground(false));
  const returnTime = Date.now() + elapsedSeconds * 1000;
  jest.spyOn(Date, 'now').mockReturnValue(returnTime);
  await act(() => controls.setForeground(true));
}

test('the number can still be copied after 20 seconds in another app', async () => {
  const { device, user } = await revealDetails();

  await returnFromBackground(device, 20);
  await pressButton(user, 'Copiar número');

  expect(screen.getByText(DISPLAYED_NUMBER)).toBeOnTheScreen();
});

test('hides the details after 60 seconds in another app', async () => {
  const { device } = await revealDetails();

  await returnFromBackground(device, 60);

  await waitFor(() => expect(screen.queryByText(DISPLAYED_NUMBER)).not.toBeOnTheScreen());
});

test('hides the details when another screen opens', async () => {
  const { user } = await revealDetails();

  await pressButton(user, /Gerar novo cartão/);

  expect(screen.queryByText(DISPLAYED_NUMBER, { includeHiddenElements: true })).toBeNull();
});

test('does not store the number', async () => {
  const { device, refreshData } = await revealDetails();

  await refreshData();

  expect(readStoredText(device)).not.toContain(DETAILS.number);
});

test('shows why the details are unavailable', async () => {
  await requestDetails(createProblem(424, 'gateway_unavailable', 'Serviço fora do ar.'));

  expect(await screen.findByText('Serviço fora do ar.')).toBeOnTheScreen();
});
