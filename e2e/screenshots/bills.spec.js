import { test } from '../support/fixtures.js';

const selectRadio = (app, name) =>
  app.page.getByRole('radio', { name, disabled: false }).last().click();

async function submitCode(app, code) {
  await app.fillField('Código do boleto', code);
  await app.pressButton('Continuar');
}

async function createBill(api, { client, pin }, { isScheduled = true, ...terms }) {
  const { barcode, dueDate } = await api.control.post('/bills', terms);
  const { lookupId } = await client.get('/bills/lookup', { boletoCode: barcode });
  return client.post('/bills/pay', { lookupId, scheduledFor: isScheduled ? dueDate : null, pin });
}

async function getDateInNextMonth(api, dayOfMonth) {
  const date = new Date((await api.control.get('/clock')).currentTime);
  date.setUTCMonth(date.getUTCMonth() + 1, dayOfMonth);
  return date.toISOString().slice(0, 10);
}

const getTerms = ({ sample, isStress }) =>
  isStress ? { payee: sample.name, amountCents: 112_345_678 } : {};

test('entry', async ({ api, app, driver }) => {
  const { digitableLine, barcode } = await api.control.post('/bills', { kind: 'paid' });
  const releaseRequests = await app.holdRequests('GET /bills/scheduled');
  await app.open(driver, { permissions: { camera: 'undetermined' } });
  await app.pressButton('Pagar');
  await app.expectText('Agendadas');
  await app.capture('home-loading');
  releaseRequests();
  await app.expectText('Vai pegar a estrada?');
  await app.capture('home-empty');

  await app.pressButton('Ler código de barras');
  await app.expectText('Ela lê o código de barras');
  await app.capture('scanner-permission');
  await app.pressButton(/^Permitir/);
  await app.scanCode(barcode);
  await app.capture('scanner');
  await app.scanCode(barcode);
  await app.expectText('Esta conta já foi paga.');
  await app.capture('scanner-paid-bill');

  await app.pressButton('Digitar ou colar');
  await submitCode(app, digitableLine.replace('341', '347'));
  await app.expectText('Há um número errado');
  await app.capture('home-incorrect-digit');
  await app.pressButton('Apagar');
  await app.setOnline(false);
  await app.expectText('Sem internet.');
  await app.capture('home-offline');
});

test('overdue bill', async ({ api, app, driver, sample, isStress }) => {
  const terms = { kind: 'overdue', ...getTerms({ sample, isStress }) };
  const { digitableLine } = await api.control.post('/bills', terms);
  const mockClearingDate = (clearingDate) =>
    app.editResponses('GET /bills/lookup', (lookup) => ({
      ...lookup,
      dueDate: '2027-01-05',
      paymentDeadline: '2027-01-05',
      lookupDate: '2027-01-08',
      clearingDate,
    }));
  await mockClearingDate('2027-01-11');
  await app.open(driver);
  await app.pressButton('Pagar');
  await submitCode(app, digitableLine);
  await app.expectText('Compensa depois do vencimento.');
  await app.capture('review-late-clearing');

  await mockClearingDate('2027-01-08');
  await app.pressButton('Voltar');
  await app.pressButton('Continuar');
  await app.expectText('Compensa hoje');
  await app.capture('review-overdue');
  await app.pressButton(/^Pagar R\$/);
  await app.enterPin(driver.pin);
  await app.expectText('Confira este comprovante');
  await app.capture('receipt');
});

test('open amount', async ({ api, app, driver, sample }) => {
  const range = { minCents: 9500, maxCents: sample.amountCents * 2 };
  const { barcode } = await api.control.post('/bills', { kind: 'open_amount', ...range });
  await app.open(driver);
  await app.pressButton('Pagar');
  await submitCode(app, barcode);
  await app.enterAmount(5000);
  await app.capture('amount');
  await app.pressButton('Revisar conta');
  await app.expectText('O mínimo desta conta');
  await app.capture('amount-below-minimum');

  await app.pressButton('Voltar');
  await app.pressButton('Continuar');
  await app.enterAmount(range.maxCents);
  await app.pressButton('Revisar conta');
  await app.expectText('Saldo insuficiente');
  await app.capture('review-insufficient');
});

test('schedule', async ({ api, app, driver, sample, isStress }) => {
  const terms = { ...getTerms({ sample, isStress }), dueDate: await getDateInNextMonth(api, 19) };
  const { barcode } = await api.control.post('/bills', terms);
  await app.open(driver);
  await app.pressButton('Pagar');
  await submitCode(app, barcode);
  await selectRadio(app, /^Agendar/);
  await app.capture('calendar');
  await selectRadio(app, /não é dia útil/);
  await app.capture('calendar-moved');
  await app.pressButton('Usar este dia');
  await app.capture('review-scheduled');
  await app.pressButton(/^Agendar R\$/);
  await app.enterPin(driver.pin);
  await app.expectText('Conta agendada');
  await app.capture('schedule');

  await app.pressButton('Cancelar agendamento');
  await app.capture('schedule-cancellation');
  await app.pressButton('Sim, cancelar');
  await app.expectText('Agendamento cancelado');
  await app.capture('schedule-cancelled');
});

test('list', async ({ api, app, driver, sample, isStress }) => {
  const endOutage = await app.abortRequests('GET /bills/scheduled');
  await app.open(driver);
  await app.pressButton('Pagar');
  await app.pressButton('Ver contas');
  await app.expectText('Tentar de novo');
  await app.capture('list-error');
  await endOutage();
  await app.selectTab('Todas');
  await app.selectTab('Agendadas');
  await app.expectText('Nenhuma conta agendada');
  await app.capture('list-empty');

  await createBill(api, driver, {
    payee: 'Telecom Rota Norte',
    amountCents: 7990,
    isScheduled: false,
  });
  await createBill(api, driver, { payee: 'Seguradora Boa Viagem', amountCents: 68_940 });
  const bill = await createBill(api, driver, getTerms({ sample, isStress }));
  await app.selectTab('Todas');
  await app.expectText(bill.payee);
  await app.capture('list');
  await app.pressButton('Voltar');
  await app.capture('home');

  for (const [name, status, failureReason] of [
    ['schedule-delayed', 'scheduled', 'Saldo insuficiente. Tentamos de hora em hora até as 18h.'],
    ['schedule-failed', 'failed', 'O valor subiu para R$ 1.276,25.'],
  ]) {
    await app.stubResponses(`GET /bills/${bill.id}`, { ...bill, status, failureReason });
    await app.pressButton(new RegExp(`^${bill.payee}`));
    await app.expectText(failureReason);
    await app.capture(name);
    await app.pressButton('Fechar');
  }

  await submitCode(app, bill.digitableLine);
  await app.expectText('Se pagar agora');
  await app.capture('review-already-scheduled');
});
