import { screen, waitFor } from '@testing-library/react-native';
import { parse as parseOfx } from 'ofx-js';

import { pressButton } from '../../test-support/pressButton';
import { renderApp } from '../../test-support/renderApp';
import { setUpApi } from '../../test-support/setUpApi';

const api = setUpApi();

const toCents = (decimalText) => Math.round(Number(decimalText) * 100);

async function buyDiesel({ token, pin }, { litresMilli, finalCents }) {
  const { pumpCodes } = await api.control.createStation({ name: 'Posto Tuiuiú' });
  const order = await api.createClient(token).post('/fuel/authorise', {
    pumpCode: pumpCodes[0],
    fuelType: 'diesel_s10',
    maxCents: finalCents,
    pin,
  });
  await api.control.settleFuelOrder(order.id, { litresMilli, finalCents });
  return order;
}

/** Opens only Home while online, then restarts the app in airplane mode. */
async function restartOffline({ token }) {
  const app = await renderApp({ apiUrl: api.apiUrl, token });
  await waitFor(async () =>
    expect(await app.device.storage.getItem('queries')).toContain('recentReceipts'),
  );
  await app.setOnline(false);
  await app.restart();
  return app;
}

async function exportOfx({ token }) {
  const { user, device } = await renderApp({ apiUrl: api.apiUrl, token });
  await user.press(await screen.findByRole('tab', { name: 'Extrato' }));
  await pressButton(user, 'Exportar extrato');
  await user.press(screen.getByRole('radio', { name: /OFX/ }));
  await pressButton(user, 'Gerar e enviar');
  await waitFor(() => expect(device.controls.state.sharedItems).toHaveLength(1));

  const [{ content }] = device.controls.state.sharedItems;
  const { OFX } = await parseOfx(Buffer.from(content).toString('latin1'));
  return OFX.BANKMSGSRSV1.STMTTRNRS.STMTRS;
}

test('a statement that was never opened shows offline, with its age', async () => {
  const driver = await api.control.createDriver({ balanceCents: 100_000 });
  const { user } = await restartOffline(driver);

  await user.press(await screen.findByRole('tab', { name: 'Extrato' }));

  expect(await screen.findByText('Saldo R$ 1.000,00')).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/Atualizado .* às \d\d:\d\d/);
});

test('a receipt that was never opened shows whole offline, with its age', async () => {
  const driver = await api.control.createDriver({ balanceCents: 100_000 });
  await buyDiesel(driver, { litresMilli: 120_500, finalCents: 75_000 });
  const { user } = await restartOffline(driver);

  await user.press(await screen.findByText('Posto Tuiuiú'));

  expect((await screen.findByText('Preço por litro')).parent).toHaveTextContent(/R\$ 6,22/);
  expect(screen.getByRole('alert')).toHaveTextContent(/Atualizado .* às \d\d:\d\d/);
});

test('an independent parser reads OFX entries that add up across a reversal', async () => {
  const driver = await api.control.createDriver({ balanceCents: 100_000 });
  const order = await buyDiesel(driver, { litresMilli: 100_000, finalCents: 61_900 });
  await api.control.reverseFuelOrder(order.id);
  await buyDiesel(driver, { litresMilli: 10_000, finalCents: 6_190 });

  const { BANKTRANLIST, LEDGERBAL } = await exportOfx(driver);

  const amounts = BANKTRANLIST.STMTTRN.map((entry) => toCents(entry.TRNAMT));
  expect(amounts).toEqual([100_000, -61_900, 61_900, -6_190]);
  expect(toCents(LEDGERBAL.BALAMT)).toBe(93_810);
});

test('an independent parser reads accents and markup in an OFX name as text', async () => {
  const driver = await api.control.createDriver({ balanceCents: 100 });
  const payerName = '<b>João & Filhos';
  await api.control.sendIncomingPix({ cpf: driver.cpf, amountCents: 100, payerName });

  const { BANKTRANLIST } = await exportOfx(driver);

  expect(BANKTRANLIST.STMTTRN[1].NAME).toBe(payerName);
});
