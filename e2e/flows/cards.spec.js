import { getCardId } from '../support/cards.js';
import { expect, test } from '../support/fixtures.js';

// The sandbox page lists every card of its server.
test.use({ hasOwnServer: true });

test('a card is requested, delivered, activated and used at an ATM', async ({
  api,
  app,
  context,
  driver,
}) => {
  await app.open(driver);
  await app.pressButton('Sacar');
  await app.pressButton('Pedir cartão físico');
  await app.pressButton('Confirmar pedido');
  await app.expectText('Pedido recebido');

  const sandboxPage = await context.newPage();
  await sandboxPage.goto(api.sandboxUrl);
  const deliveries = sandboxPage.getByRole('region', { name: 'Card deliveries' });
  await deliveries.getByRole('button', { name: 'Ship' }).click();
  await deliveries.getByRole('button', { name: 'Deliver' }).click();
  const last4 = await deliveries.getByTitle('Copy').textContent();

  await app.pressButton('Ativar cartão');
  for (const code of [last4, '3058', '3058', driver.pin]) await app.enterPin(code);
  await app.expectText('Trocar senha do cartão');
  await sandboxPage.getByRole('button', { name: 'Withdraw cash' }).click();

  await app.pressButton(/Caixa 24h/);
  await app.expectText(`Físico, final ${last4}`);
  const { balanceCents } = await driver.client.get('/account');
  expect(balanceCents).toBe(driver.balanceCents - 20_000);
});

test('a purchase on a replaced card is declined, and the app says why', async ({
  api,
  app,
  driver,
}) => {
  const cardId = await getCardId(driver, 'virtual');
  await app.open(driver);
  await app.pressButton('Cartão');
  await app.pressButton(/Gerar novo cartão/);
  await app.pressButton('Trocar de cartão');
  await app.enterPin(driver.pin);
  await app.expectText('Cartão trocado');

  await api.control.post('/card-purchases', { cardId, amountCents: 4890 });

  await app.expectText('O cartão foi cancelado');
});
