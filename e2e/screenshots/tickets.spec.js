import { createHttpClient } from '@trecho/dev';

import { test } from '../support/fixtures.js';

async function openTicketList(app) {
  await app.selectTab('Perfil');
  await app.pressButton(/Meus chamados/);
}

test('from a report to a closed ticket', async ({ api, app, driver }) => {
  const { cookie } = await api.control.createStaff();
  const staffClient = createHttpClient(api.apiUrl, { Cookie: cookie });
  await app.open(driver);
  await app.pressButton(/Transportadora/);
  await app.pressButton('Tive um problema');
  await app.expectText('O que aconteceu?');
  await app.capture('report');

  await app.pressButton('Enviar');
  await app.expectText('Escolha o que aconteceu.');
  await app.capture('report-invalid');

  await app.getText('O valor está errado').click();
  await app.fillField(/Detalhes/, 'O combinado para este frete era R$ 7.400,00.');
  await app.setOnline(false);
  await app.expectText('Pode escrever agora');
  await app.capture('report-offline');

  await app.setOnline(true);
  await app.pressButton('Enviar');
  await app.expectText('Recebemos sua mensagem.');
  await app.capture('open');

  const { items } = await driver.client.get('/tickets');
  const staffPath = `/staff/tickets/${items[0].id}`;
  const message =
    'Conferimos com o banco de origem: este foi o valor enviado, sem nenhum desconto.';
  await staffClient.post(`${staffPath}/answer`, { message });
  await app.expectText(message);
  await app.capture('answered');

  await app.pressButton('Responder');
  await app.fillField('Mensagem', 'Obrigada. Vou falar com a transportadora.');
  await app.capture('reply');

  await app.pressButton('Enviar');
  await app.expectText('Recebemos sua mensagem.');
  await staffClient.post(`${staffPath}/close`, { reason: 'Dúvida esclarecida' });
  await app.expectText('Chamado encerrado.');
  await app.capture('closed');

  await app.restart();
  await openTicketList(app);
  await app.expectText('Encerrado');
  await app.capture('list');
});

test('ticket list without tickets', async ({ app, driver }) => {
  const endFailure = await app.failRequests('GET /tickets');
  const releaseRequests = await app.holdRequests('GET /tickets');
  await app.open(driver);
  await openTicketList(app);
  await app.capture('list-loading');

  releaseRequests();
  await app.expectText('Não deu para carregar');
  await app.capture('list-error');

  await endFailure();
  await app.pressButton('Tentar de novo');
  await app.expectText('Nenhum chamado');
  await app.capture('list-empty');
});
