import { activateCard, getCardId, shipPhysicalCard } from '../support/cards.js';
import { expect, test } from '../support/fixtures.js';

const GATEWAY_OUTAGE = {
  status: 424,
  code: 'gateway_unavailable',
  title: 'Este serviço está fora do ar. Tente de novo em instantes.',
};

async function openCard(app, driver) {
  await app.open(driver);
  await app.pressButton('Cartão');
}

test('virtual card', async ({ api, app, driver, page }) => {
  await shipPhysicalCard(api, driver, 'shipped');
  const releaseRequests = await app.holdRequests('GET /cards');
  await openCard(app, driver);
  await app.capture('loading');
  releaseRequests();
  await app.expectText('A caminho');
  await app.capture('virtual');

  await app.pressButton(/Ver dados do cartão/);
  await app.enterPin(driver.pin);
  await app.expectText('Copiar número');
  await app.capture('details');

  await app.pressButton(/Gerar novo cartão/);
  await app.capture('replacement');
  await app.pressButton('Voltar');

  await app.setOnline(false);
  await app.expectText('Perdeu o cartão?');
  await app.capture('offline');
  await app.setOnline(true);

  await page.getByRole('switch').click();
  await app.expectText('Recusa compras e saques');
  await app.failRequests('POST /card/details', GATEWAY_OUTAGE);
  await app.pressButton(/Ver dados do cartão/);
  await app.enterPin(driver.pin);
  await app.expectText(GATEWAY_OUTAGE.title);
  await app.capture('frozen-with-details-error');
});

test('physical card', async ({ api, app, driver, page }) => {
  await openCard(app, driver);
  await app.selectTab('Físico');
  await app.capture('physical-offer');
  await app.pressButton('Pedir cartão físico');
  await page.getByRole('radio', { name: 'Em outro lugar' }).click();
  await app.pressButton('Confirmar pedido');
  await app.expectText('Digite o CEP');
  await app.capture('request-address-errors');

  await page.getByRole('radio', { name: 'No meu endereço' }).click();
  await app.pressButton('Confirmar pedido');
  await app.expectText('Pedido recebido');
  await expect(app.getText('Cartão pedido')).toBeInViewport();
  await expect(app.getText('Cartão pedido')).not.toBeInViewport();
  await app.capture('physical-requested');
  const cardId = await getCardId(driver, 'physical');
  const { last4 } = await api.control.post('/card-shipments', { cardId, status: 'delivered' });
  await app.expectText('Falta ativar');
  await app.capture('physical-delivered');

  await app.pressButton('Ativar cartão');
  await app.enterPin(last4 === '0000' ? '0001' : '0000');
  await app.capture('activation-card-pin');
  for (const code of ['3058', '3058', driver.pin]) await app.enterPin(code);
  await app.expectText('Esses não são');
  await app.capture('activation-incorrect-digits');

  await activateCard(driver, { id: cardId, last4 });
  await app.pressButton('Voltar');
  await app.expectText('Trocar senha do cartão');
  await app.capture('physical-active');
  await app.pressButton(/Trocar senha do cartão/);
  await app.capture('card-pin-change');
  await app.pressButton('Voltar');
  await app.pressButton(/Pedir outro cartão/);
  await app.capture('physical-replacement');
});

test('card activity', async ({ api, app, driver }) => {
  const { post } = api.control;
  const cardId = await getCardId(driver, 'virtual');
  const authorise = (merchantName, amountCents) =>
    post('/card-purchases', { cardId, merchantName, amountCents, isCaptured: false });
  const reversed = await authorise('Farmácia Santa Luzia', 8735);
  await post('/card-reversals', { authorisationId: reversed.authorisationId });
  const { authorisationId } = await authorise('Pneus Planalto', driver.balanceCents - 20_000);
  await authorise('Hotel Parada Certa', 14_000);
  await post('/card-captures', { authorisationId, amountCents: driver.balanceCents - 9000 });
  await post('/card-refunds', { authorisationId, amountCents: 1500 });
  await authorise('Restaurante Boa Viagem', 4890);

  await openCard(app, driver);
  await app.expectText('a devolver');
  await app.capture('decline-and-receivable');
  await app.getButton(/Pneus Planalto/).scrollIntoViewIfNeeded();
  await app.capture('activity');
  await app.pressButton(/Pneus Planalto/);
  await app.expectText('Virtual, final');
  await app.capture('receipt');
});

test('card screen without a usable card', async ({ app, driver }) => {
  const [card] = (await driver.client.get('/cards')).items;
  const states = [
    ['issuing', 'Estamos gerando', [{ ...card, status: 'requested', last4: null }]],
    ['before-approval', 'Seu cartão vem com a conta', []],
  ];
  await app.failRequests('GET /cards');
  await openCard(app, driver);
  await app.expectText('Não deu para carregar');
  await app.capture('error');

  for (const [name, expectedText, items] of states) {
    await app.stubResponses('GET /cards', { items, authorisations: [] });
    await openCard(app, driver);
    await app.expectText(expectedText);
    await app.capture(name);
  }
});
