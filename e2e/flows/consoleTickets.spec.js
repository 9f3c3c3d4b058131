import { expect, test } from '../support/fixtures.js';
import { authoriseFuel } from '../support/fuel.js';
import {
  createAnalyst,
  createSecondAdmin,
  createStaffMember,
  reportLateFillUp,
  reportProblem,
} from '../support/staff.js';

test('an analyst answers and closes a report', async ({ api, driver, opsConsole }) => {
  const ticket = await reportProblem(driver, 'O valor veio errado.');
  await opsConsole.open(`/tickets?protocol=${ticket.protocolNumber}`, await createAnalyst(api));

  await opsConsole.fillField('Resposta ao motorista', 'Este foi o valor enviado.');
  await opsConsole.pressButton('Enviar resposta');
  await opsConsole.pressButton('Encerrar…');
  await opsConsole.fillField('Motivo', 'Dúvida esclarecida');
  await opsConsole.pressButton('Encerrar ocorrência');

  await opsConsole.expectText('Ocorrência encerrada.');
  expect(await driver.client.get(`/tickets/${ticket.id}`)).toMatchObject({
    status: 'closed',
    messages: [{ text: 'Este foi o valor enviado.' }],
  });
});

test('an admin reverses a reported fill-up', async ({ api, driver, opsConsole }) => {
  const order = await authoriseFuel(driver, await api.control.createStation(), 80_000);
  await api.control.settleFuelOrder(order.id, { litresMilli: 100_000 });
  const ticket = await reportProblem(driver, 'Não fui eu que abasteci.');
  await opsConsole.open(`/tickets/${ticket.id}`, await createStaffMember(api));

  await opsConsole.pressButton('Estornar…');
  await opsConsole.fillField('Motivo', 'O posto confirmou o engano');
  await opsConsole.pressButton('Estornar abastecimento');

  await opsConsole.expectText('Abastecimento estornado.');
  expect((await driver.client.get('/account')).balanceCents).toBe(driver.balanceCents);
});

test('an adjustment that two admins make pays for a late report', async ({
  api,
  driver,
  opsConsole,
}) => {
  const [station, requester] = [await api.control.createStation(), await createStaffMember(api)];
  await reportLateFillUp(api, driver, station);
  await opsConsole.open('/tickets?kind=late_settlement', requester);

  await opsConsole.pressButton('Pedir ajuste…');
  await opsConsole.fillField('Valor', '619 reais');
  await opsConsole.fillField('Texto do extrato', 'Abastecimento de 100 L');
  await opsConsole.fillField('Motivo', 'Cupom fiscal conferido');
  await opsConsole.pressButton('Enviar para aprovação');
  await opsConsole.expectText('Outro administrador precisa aprovar.');
  await opsConsole.open('/adjustments', await createSecondAdmin(api));
  await opsConsole.pressButton('Aprovar…');
  await opsConsole.pressButton('Aprovar e lançar');

  await opsConsole.expectText('Ajuste lançado.');
  expect((await driver.client.get('/account')).balanceCents).toBe(driver.balanceCents - 61_900);
  expect((await requester.client.get(`/staff/stations/${station.id}`)).owedCents).toBe(61_900);
});
