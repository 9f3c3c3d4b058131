import { test } from '../support/fixtures.js';
import { authoriseFuel } from '../support/fuel.js';
import { createStaffMember, reportProblem } from '../support/staff.js';

test.use({ hasOwnServer: true });

/** Replaces a day's figures with those of a growing network that has a weekly cycle. */
function simulateActivity(day, index) {
  const litres = 52_000 + index * 900 + [0, 14, 19, 16, 21, 12, -9][index % 7] * 1000;
  return {
    ...day,
    litresMilli: litres * 1000,
    cashbackCents: litres * 8,
    fuelCents: litres * 619,
    pixInCents: litres * 1100,
    pixOutCents: litres * (180 + (index % 5) * 20),
    billCents: litres * (index % 10 === 4 ? 210 : 70),
    cardCents: litres * 85,
    atmCents: litres * 30,
  };
}

test('drivers, reconciliation and audit', async ({ api, driver, opsConsole }) => {
  await api.control.createDriver({
    name: 'Maria Aparecida Albuquerque de Vasconcellos Cavalcanti Prado',
    balanceCents: 123_456_789,
  });
  const station = await api.control.createStation({ name: 'Posto Serra Azul' });
  const order = await authoriseFuel(driver, station, 300_000);
  await api.control.settleFuelOrder(order.id, { litresMilli: 412_380 });
  await reportProblem(driver, 'O cupom veio com 2 litros a menos do que o comprovante.');
  const admin = await createStaffMember(api);
  await admin.client.put(`/staff/stations/${station.id}/prices`, {
    dieselS10Cents: 625,
    cashbackCentsPerLitre: 7,
  });
  await opsConsole.open('/drivers', admin);
  await opsConsole.capture('drivers');

  await opsConsole.openLink(driver.name);
  await opsConsole.expectText('Linha do tempo');
  await opsConsole.capture('driver');
  await opsConsole.captureDialog('Trocar contato perdido…', 'driver-contact');
  await opsConsole.pressButton('Bloquear…');
  await opsConsole.pressButton('Bloquear conta');
  await opsConsole.capture('driver-block-invalid');
  await opsConsole.fillField('Motivo', 'A motorista relatou um golpe');
  await opsConsole.pressButton('Bloquear conta');
  await opsConsole.pressButton('Mostrar…');
  await opsConsole.fillField('Motivo', 'Retornar a ligação');
  await opsConsole.pressButton('Mostrar dados');
  await opsConsole.expectText('Ocultar');
  await opsConsole.capture('driver-blocked-revealed');

  await opsConsole.open('/audit');
  await opsConsole.capture('audit');
  await opsConsole.pressButton(`Filtrar por ${driver.name}`);
  await opsConsole.expectText(`Sobre: ${driver.name}`);
  await opsConsole.capture('audit-filtered');

  await opsConsole.editResponses('GET /staff/reconciliation/daily-activity', ({ items }) => ({
    items: items.map(simulateActivity),
  }));
  await opsConsole.open('/reconciliation');
  await opsConsole.capture('reconciliation');
  const violation = {
    accountId: order.accountId,
    invariant: 'balance',
    storedCents: 393_127,
    computedCents: 393_027,
  };
  await opsConsole.editResponses('GET /staff/reconciliation/ledger-check', (check) => ({
    ...check,
    isConsistent: false,
    violations: [violation],
  }));
  await opsConsole.pressButton('7 dias');
  await opsConsole.getText('Ver em tabela').click();
  await opsConsole.pressButton('Conferir de novo');
  await opsConsole.expectText('Há saldos que não conferem');
  await opsConsole.capture('reconciliation-violation');
});
