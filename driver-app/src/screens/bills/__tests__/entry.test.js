import { act, screen } from '@testing-library/react-native';

import { BILL_BARCODE, BILL_LINE, buildBillLookup } from '../../../../test-support/billFixtures';
import { fillField } from '../../../../test-support/fillField';
import { pressButton } from '../../../../test-support/pressButton';
import { renderScreen } from '../../../../test-support/renderScreen';
import { createProblem, NETWORK_ERROR } from '../../../../test-support/stubServer';
import { maskBoletoCode } from '../entry/boletoCode';

const LOOKUP = 'GET /bills/lookup';
const responses = { [LOOKUP]: buildBillLookup() };

const listRequestedCodes = (server) =>
  server.getRequests(LOOKUP).map(({ query }) => query.boletoCode);

async function scanCodes(device, codes) {
  await screen.findByTestId('scanner-view');
  for (const code of codes) await act(() => device.controls.scanCode(code));
}

test.each([
  ['34199', '34199'],
  ['341993308440', '34199.33084 40'],
  ['34199330844043736125209429301774716970000148750', BILL_LINE],
  ['878000000016', '87800000001-6'],
  ['87800000001695', '87800000001-6 95'],
  [`${BILL_LINE}9`, `${BILL_LINE}9`],
])('masks %s as %s', (text, expected) => {
  expect(maskBoletoCode(text)).toBe(expected);
});

test('sends a pasted message whole and opens the review', async () => {
  const clipboardText = `Parcela 7 de 48: ${BILL_LINE}`;
  const { user, server } = await renderScreen('BillHome', { responses, preset: { clipboardText } });

  await pressButton(user, 'Colar código');

  expect(await screen.findByText('Total a pagar')).toBeOnTheScreen();
  expect(listRequestedCodes(server)).toEqual([clipboardText]);
});

test.each([
  ['empty', '', /^Nada para colar/],
  ['oversized', 'a'.repeat(2001), /^O texto é longo demais/],
])('explains an %s clipboard without a request', async (_name, clipboardText, message) => {
  const { user, server } = await renderScreen('BillHome', { preset: { clipboardText } });

  await pressButton(user, 'Colar código');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(listRequestedCodes(server)).toEqual([]);
});

test('keeps a refused code beside its cause', async () => {
  const refusal = createProblem(409, 'bill_already_paid', 'Esta conta já foi paga.');
  const { user } = await renderScreen('BillHome', { responses: { [LOOKUP]: refusal } });

  await fillField(user, 'Código do boleto', BILL_LINE);
  await pressButton(user, 'Continuar');

  expect(await screen.findByText('Esta conta já foi paga.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Código do boleto')).toHaveDisplayValue(BILL_LINE);
});

test('disables the scanner while offline', async () => {
  await renderScreen('BillHome', { isOnline: false });

  expect(screen.getByRole('button', { name: 'Ler código de barras' })).toBeDisabled();
});

test('looks up only a 44-digit barcode that is read twice in a row', async () => {
  const { device, server } = await renderScreen('BillScanner', { responses });
  const misread = BILL_BARCODE.replace('341', '347');

  await scanCodes(device, ['34197169', '34197169', misread, BILL_BARCODE, BILL_BARCODE]);

  await screen.findByText('Total a pagar');
  expect(listRequestedCodes(server)).toEqual([BILL_BARCODE]);
});

test('scans in landscape and reviews in portrait', async () => {
  const { device } = await renderScreen('BillScanner', { responses });
  await scanCodes(device, [BILL_BARCODE]);
  expect(device.controls.state.isLandscape).toBe(true);

  await scanCodes(device, [BILL_BARCODE]);

  await screen.findByText('Total a pagar');
  expect(device.controls.state.isLandscape).toBe(false);
});

test('retries a scanned barcode after a connection failure', async () => {
  const { device, server, user } = await renderScreen('BillScanner', {
    responses: { [LOOKUP]: NETWORK_ERROR },
  });
  await scanCodes(device, [BILL_BARCODE, BILL_BARCODE]);
  await screen.findByText(/^Sem conexão/);
  server.setResponse(LOOKUP, buildBillLookup());

  await pressButton(user, 'Tentar de novo');

  expect(await screen.findByText('Total a pagar')).toBeOnTheScreen();
});

test('offers typing when the camera is blocked', async () => {
  const preset = { permissions: { camera: 'blocked' } };
  const { user, getCurrentRoute } = await renderScreen('BillScanner', { preset });

  await pressButton(user, 'Digitar ou colar');

  expect(getCurrentRoute().name).toBe('BillHome');
});
